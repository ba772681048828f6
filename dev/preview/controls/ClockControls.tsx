import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { subHours } from 'date-fns/subHours';
import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ControlGroup } from './ControlGroup';
import type { ControlsProps } from './controlsProps';
import { getNextDailyTime, MIDNIGHT_MIN } from '../../screenTime/activityMonitor.fake';

export function ClockControls({ controller, state }: ControlsProps): ReactElement {
  const { clock } = controller.services;

  function advancePastMidnight(): void {
    const now = clock.getNow();
    const midnight = getNextDailyTime(MIDNIGHT_MIN, now);
    clock.advance(midnight.getTime() - now.getTime() + millisecondsInMinute);
  }

  return (
    <ControlGroup title="Clock" status={format(state.time, 'EEE, MMM d, h:mm a')}>
      <Chip label="+1 min" onPress={() => clock.advance(millisecondsInMinute)} />
      <Chip label="+5 min" onPress={() => clock.advance(5 * millisecondsInMinute)} />
      <Chip label="+1 hour" onPress={() => clock.advance(millisecondsInHour)} />
      <Chip label="Past midnight" onPress={advancePastMidnight} />
      <Chip label="Back 1 hour" onPress={() => clock.setTime(subHours(clock.getNow(), 1))} />
    </ControlGroup>
  );
}
