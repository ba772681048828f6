import { minutesInHour } from 'date-fns/constants';

import type { IconName } from '../Icon';

/** Returns the icon for the time of day at which a schedule starts. */
export function getScheduleIcon(startMin: number): IconName {
  const hour = startMin / minutesInHour;
  if (hour < 4 || hour >= 20) return 'moon';
  if (hour < 8) return 'sunrise';
  return hour < 17 ? 'briefcase' : 'sunset';
}
