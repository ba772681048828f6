import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';

import type { IsoDateTime } from '@/domain/records';
import type { Restriction } from '@/domain/restriction';
import { useCountdown } from '@/hooks/useCountdown';
import { useRegion } from '@/hooks/useRegion';
import { formatShortDuration } from '@/utils/formatDuration';
import { formatTime } from '@/utils/formatTime';

import { DisplayText } from '../DisplayText';
import { LinkRow } from '../LinkRow';

interface RestrictionBannerProps {
  restriction: Restriction;
  onPress: () => void;
}

export function RestrictionBanner({ restriction, onPress }: RestrictionBannerProps): ReactElement {
  const region = useRegion();
  return (
    <LinkRow
      icon={restriction.type === 'focusSession' ? 'crosshair' : 'calendar'}
      title={`Locked by ${restriction.name}`}
      subtitle={`Until ${formatTime(new Date(restriction.endsAt), region)}`}
      isHighlighted
      onPress={onPress}
    >
      <RemainingTime endsAt={restriction.endsAt} />
    </LinkRow>
  );
}

function RemainingTime({ endsAt }: { endsAt: IsoDateTime }): ReactElement {
  const remainingMin = useCountdown(endsAt, millisecondsInMinute);
  return <DisplayText size={28}>{formatShortDuration(remainingMin)}</DisplayText>;
}
