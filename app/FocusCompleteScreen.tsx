import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { Celebration } from '@/components/artwork/Celebration';
import { Button } from '@/components/Button';
import { CenteredContent } from '@/components/CenteredContent';
import { DIFFICULTY_DESCRIPTIONS } from '@/components/focus/difficulties';
import { Headline } from '@/components/Headline';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Screen } from '@/components/Screen';
import { StatTiles } from '@/components/StatTiles';
import { colors } from '@/constants/colors';
import { selectWeekSummary } from '@/store/selectors';
import { formatDuration, formatShortDuration } from '@/utils/formatDuration';

import type { RootScreenProps } from './routes';

export function FocusCompleteScreen({
  navigation,
  route,
}: RootScreenProps<'FocusComplete'>): ReactElement {
  const { durationMin, difficulty } = route.params.session;
  const { focusedMin } = useSelector(selectWeekSummary);
  const stats = [
    { label: DIFFICULTY_DESCRIPTIONS[difficulty].title, minutes: durationMin },
    { label: 'Last 7 days', minutes: focusedMin },
  ].map(({ label, minutes }) => ({
    label,
    value: formatShortDuration(minutes),
    accessibilityValue: formatDuration(minutes),
  }));

  return (
    <Screen glowColor={colors.success} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <CenteredContent gap={32}>
        <Celebration color={colors.success}>
          <ProgressRing size={180} strokeWidth={10} progress={1} color={colors.success}>
            <Icon name="check" size={80} color={colors.label} />
          </ProgressRing>
        </Celebration>
        <Headline
          title="Session complete"
          size={52}
          message={`${formatDuration(durationMin)}, start to finish. That time was all yours.`}
        />
        <StatTiles stats={stats} />
      </CenteredContent>
    </Screen>
  );
}
