import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';
import { getDateKey } from '@/domain/dateKey';
import { getFocusedMinutes } from '@/domain/focusSession';
import type { FocusSession } from '@/domain/records';
import { useDateLabel } from '@/hooks/useDateLabel';
import { useRegion } from '@/hooks/useRegion';
import { formatDuration, formatShortDuration } from '@/utils/formatDuration';
import { formatTime } from '@/utils/formatTime';

import { Card } from '../Card';
import { DisplayText } from '../DisplayText';
import { Row } from '../Row';
import { DIFFICULTY_DESCRIPTIONS } from './difficulties';

const STATE_DESCRIPTIONS = {
  running: { label: 'Running', icon: 'clock', color: colors.accentText },
  completed: { label: 'Completed', icon: 'check', color: colors.success },
  cancelled: { label: 'Left early', icon: 'x', color: colors.labelSecondary },
} as const;

interface FocusSessionRowProps {
  session: FocusSession;
}

export function FocusSessionRow({ session }: FocusSessionRowProps): ReactElement {
  const region = useRegion();
  const startedAt = new Date(session.startedAt);
  const dateLabel = useDateLabel(getDateKey(startedAt));
  const { label, icon, color } = STATE_DESCRIPTIONS[session.state];
  const focusedMin = getFocusedMinutes(session);

  return (
    <Card accessible>
      <Row
        icon={icon}
        iconColor={color}
        title={`${dateLabel} · ${formatTime(startedAt, region)}`}
        subtitle={`${DIFFICULTY_DESCRIPTIONS[session.difficulty].title} · ${label}`}
      >
        <DisplayText accessibilityLabel={formatDuration(focusedMin)} size={26}>
          {formatShortDuration(focusedMin)}
        </DisplayText>
      </Row>
    </Card>
  );
}
