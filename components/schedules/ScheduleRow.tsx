import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { Schedule } from '@/domain/records';
import { isOwnSelectionVoid } from '@/domain/schedule';
import type { ScheduleChange } from '@/domain/scheduleChange';
import { useRegion } from '@/hooks/useRegion';
import { formatWeekdays } from '@/utils/formatDate';
import { formatMinuteOfDay } from '@/utils/formatTime';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';
import { getScheduleIcon } from './scheduleIcon';
import { SwipeToDelete } from './SwipeToDelete';
import { VOID_SELECTION_MESSAGE } from './voidSelectionMessage';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ScheduleRowProps {
  schedule: Schedule;
  isActive: boolean;
  isDisabled: boolean;
  onEdit: (scheduleId: string) => void;
  onChange: (change: ScheduleChange) => void;
}

export const ScheduleRow = memo(function ScheduleRow({
  schedule,
  isActive,
  isDisabled,
  onEdit,
  onChange,
}: ScheduleRowProps): ReactElement {
  const region = useRegion();
  const { id, name, days, startMin, endMin } = schedule;
  const times = `${formatMinuteOfDay(startMin, region)} – ${formatMinuteOfDay(endMin, region)}`;
  const summary = `${formatWeekdays(days, region)} · ${times}`;
  const isSelectionVoid = isOwnSelectionVoid(schedule);

  function deleteSchedule(): void {
    onChange({ type: 'delete', id });
  }

  return (
    <SwipeToDelete itemName={name} isDisabled={isDisabled} onDelete={deleteSchedule}>
      {(isOpen) => (
        <Card isHighlighted={isActive} style={styles.card}>
          <Touchable
            accessibilityLabel={`${name}, ${summary}`}
            accessibilityHint={isSelectionVoid ? VOID_SELECTION_MESSAGE : undefined}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={deleteSchedule}
            disabled={isDisabled}
            onPress={() => {
              if (!isOpen) onEdit(id);
            }}
            style={styles.details}
          >
            <Row icon={getScheduleIcon(startMin)} title={name} subtitle={summary} />
            {isSelectionVoid && (
              <AppText variant="captionStrong" color={colors.warning}>
                {VOID_SELECTION_MESSAGE}
              </AppText>
            )}
          </Touchable>
          <Toggle
            accessibilityLabel={name}
            isOn={schedule.enabled}
            isDisabled={isDisabled}
            onChange={(enabled) => onChange({ type: 'setEnabled', id, enabled })}
          />
        </Card>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, paddingVertical: 0 },
  details: { flex: 1, gap: spacing.small, paddingVertical: spacing.cardPadding },
});
