import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { AnimatedFlame } from '@/components/artwork/AnimatedFlame';
import { Celebration } from '@/components/artwork/Celebration';
import { Button } from '@/components/Button';
import { CenteredContent } from '@/components/CenteredContent';
import { FeatureList } from '@/components/FeatureList';
import { Headline } from '@/components/Headline';
import { PurchasePanel } from '@/components/premium/PurchasePanel';
import type { RowProps } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { selectIsPremium } from '@/store/selectors';

import type { RootScreenProps } from './routes';

const PREMIUM_FEATURES: RowProps[] = [
  {
    icon: 'anchor',
    title: 'Medium and Deep Focus',
    subtitle: 'Sessions you can’t talk yourself out of',
  },
  { icon: 'calendar', title: 'Unlimited schedules', subtitle: 'Free includes two' },
  { icon: 'thermometer', title: 'Are You Cooked? history', subtitle: 'See how your habits change' },
];

export function UpgradeScreen({ navigation, route }: RootScreenProps<'Upgrade'>): ReactElement {
  const isPremium = useSelector(selectIsPremium);
  const isShortScreen = useIsShortScreen();

  function continueFlow(): void {
    if (route.params) navigation.replace(route.params.nextRoute);
    else navigation.goBack();
  }

  if (isPremium) {
    return (
      <Screen footer={<Button label="Continue" onPress={continueFlow} />}>
        <CenteredContent gap={28}>
          <Celebration color={colors.accentText}>
            <AnimatedFlame tierName="Inferno" size={150} />
          </Celebration>
          <Headline title="You’re Premium" size={56} message="All of this is yours, for good." />
          <FeatureList features={PREMIUM_FEATURES} />
        </CenteredContent>
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader onClose={navigation.goBack} />} footer={<PurchasePanel />}>
      <CenteredContent gap={spacing.medium}>
        {!isShortScreen && <AnimatedFlame tierName="Inferno" size={96} />}
        <Headline
          title="Thrice Premium"
          size={52}
          message="Stricter tools. The same three unlocks."
        />
      </CenteredContent>
      <CenteredContent>
        <FeatureList features={PREMIUM_FEATURES} />
      </CenteredContent>
    </Screen>
  );
}
