import type { ReactElement } from 'react';

import { CenteredContent } from '@/components/CenteredContent';
import { FeatureList } from '@/components/FeatureList';
import { Headline } from '@/components/Headline';
import { IconBadge } from '@/components/IconBadge';
import type { RowProps } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import type { RootScreenProps } from './routes';

const PRIVACY_POLICY: RowProps[] = [
  {
    icon: 'smartphone',
    title: 'Stored on this iPhone',
    subtitle: 'Your app list, unlocks, sessions, schedules and checks are never sent to anyone.',
  },
  {
    icon: 'eye-off',
    title: 'Thrice can’t see your apps',
    subtitle: 'iOS hands over a sealed code for each one, and draws its name and icon itself.',
  },
  {
    icon: 'credit-card',
    title: 'Apple handles purchases',
    subtitle: 'Thrice only learns if you own Premium.',
  },
  {
    icon: 'trash-2',
    title: 'Erase it when you like',
    subtitle: 'Reset all data, or delete Thrice, and it’s gone. There’s no copy to restore.',
  },
];

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Privacy" onBack={navigation.goBack} />}>
      <CenteredContent>
        <IconBadge name="shield" shape="circle" />
        <Headline
          title="We collect nothing."
          size={44}
          message="No account, server, analytics or ads."
        />
        <FeatureList features={PRIVACY_POLICY} />
      </CenteredContent>
    </Screen>
  );
}
