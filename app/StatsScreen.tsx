import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { AppText } from '@/components/AppText';
import { LinkRow } from '@/components/LinkRow';
import { PremiumStatus } from '@/components/premium/PremiumStatus';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { CurrentTier } from '@/components/stats/CurrentTier';
import { ResetRow } from '@/components/stats/ResetRow';
import { TierLadder } from '@/components/stats/TierLadder';
import { WeekStats } from '@/components/stats/WeekStats';
import { TabHeader } from '@/components/TabHeader';
import { colors } from '@/constants/colors';
import { getTierColor } from '@/constants/tierArtwork';
import { useServices } from '@/context/ServicesContext';
import { getTierName } from '@/domain/focusFire';
import { selectFocusFire, selectHasLives, selectSelection } from '@/store/selectors';
import { formatCount } from '@/utils/formatCount';

import type { TabScreenProps } from './routes';
import { useOpenCookedHistory } from './useOpenCookedHistory';

export function StatsScreen({ navigation }: TabScreenProps<'Stats'>): ReactElement {
  const { device } = useServices();
  const { level } = useSelector(selectFocusFire);
  const hasLives = useSelector(selectHasLives);
  const { appCount } = useSelector(selectSelection);
  const openCookedHistory = useOpenCookedHistory();

  return (
    <Screen header={<TabHeader title="Stats" />} glowColor={getTierColor(getTierName(level))}>
      <CurrentTier level={level} hasLives={hasLives} />
      <TierLadder level={level} />
      <WeekStats />
      <Section title="History">
        <LinkRow
          icon="calendar"
          title="Daily history"
          subtitle="Every day since you started"
          onPress={() => navigation.navigate('DailyHistory')}
        />
        <LinkRow
          icon="thermometer"
          title="Are You Cooked? history"
          subtitle="Your checks and their trend"
          onPress={openCookedHistory}
        />
      </Section>
      <Section title="Your locks">
        <LinkRow
          icon="grid"
          title="Edit locked apps"
          subtitle={`${formatCount(appCount, 'app')} selected`}
          onPress={() => navigation.navigate('AppPicker')}
        />
        <LinkRow
          icon="activity"
          title="Check my locks"
          subtitle="See that everything is working"
          onPress={() => navigation.navigate('Diagnostics')}
        />
      </Section>
      <Section title="Premium">
        <PremiumStatus onUpgrade={() => navigation.navigate('Upgrade')} />
      </Section>
      <Section title="Your data">
        <LinkRow
          icon="shield"
          title="Privacy"
          subtitle="Everything stays on this iPhone"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ResetRow onConfirm={() => navigation.navigate('ResetChallenge')} />
      </Section>
      <AppText variant="caption" color={colors.labelTertiary} align="center">
        {`Thrice ${device.getAppVersion()}`}
      </AppText>
    </Screen>
  );
}
