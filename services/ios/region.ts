import type { Calendar, Locale } from 'expo-localization';

import type { Region } from '@/services/device';

/** expo-localization numbers the weekdays from 1. */
const SUNDAY = 1;

export function createRegion({ regionCode }: Locale, calendar: Calendar): Region {
  return {
    locale: regionCode ? `en-${regionCode}` : 'en',
    uses24HourClock: calendar.uses24hourClock === true,
    firstWeekday: (calendar.firstWeekday ?? SUNDAY) - SUNDAY,
  };
}
