import type { ReactElement } from 'react';

import { CenteredContent } from '../CenteredContent';
import { Headline } from '../Headline';
import { IconBadge } from '../IconBadge';
import { SelectionGuide } from './SelectionGuide';

export function SelectionIntro(): ReactElement {
  return (
    <CenteredContent>
      <IconBadge name="grid" shape="circle" />
      <Headline
        title="Pick your apps."
        size={56}
        message="Start with the ones you open without thinking. They lock when you save."
      />
      <SelectionGuide />
    </CenteredContent>
  );
}
