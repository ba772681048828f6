import type { ReactElement } from 'react';

import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import { CenteredContent } from '../CenteredContent';
import { Headline } from '../Headline';
import { IconBadge } from '../IconBadge';
import { SelectionGuide } from './SelectionGuide';

export function SelectionIntro(): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <CenteredContent>
      {!isShortScreen && <IconBadge name="grid" shape="circle" />}
      <Headline
        title="Pick your apps."
        size={56}
        message="Start with the ones you open without thinking. They lock when you save."
      />
      <SelectionGuide />
    </CenteredContent>
  );
}
