import { formatTokenCounts } from '@/utils/formatCount';
import { formatDate, formatWeekdays } from '@/utils/formatDate';
import { formatCountdown, formatDuration, formatShortDuration } from '@/utils/formatDuration';
import { formatMinuteOfDay, formatUpcomingTime } from '@/utils/formatTime';

const US_REGION = { locale: 'en-US', uses24HourClock: false, firstWeekday: 0 };
const UK_REGION = { locale: 'en-GB', uses24HourClock: true, firstWeekday: 1 };

test.each([
  [0, US_REGION, '12:00 AM'],
  [725, US_REGION, '12:05 PM'],
  [1439, US_REGION, '11:59 PM'],
  [65, UK_REGION, '01:05'],
])('formats minute %i for %j as %s', (minuteOfDay, region, expected) => {
  expect(formatMinuteOfDay(minuteOfDay, region)).toBe(expected);
});

test.each([
  ['2026-03-11T17:00', '5:00 PM'],
  ['2026-03-12T00:00', 'midnight'],
  ['2026-03-12T06:00', '6:00 AM tomorrow'],
  ['2026-03-16T06:00', '6:00 AM on Monday'],
])('formats the upcoming time %s as %s', (time, expected) => {
  expect(formatUpcomingTime(new Date(time), '2026-03-11', US_REGION)).toBe(expected);
});

test.each([
  ['2026-03-10', 'Yesterday'],
  ['2026-03-09', 'Mon, Mar 9'],
  ['2025-12-31', 'Wed, Dec 31, 2025'],
])('formats the date %s as %s', (date, expected) => {
  expect(formatDate(date, '2026-03-11', US_REGION)).toBe(expected);
});

test.each([
  [[6, 0], 'Weekends'],
  [[0, 1], 'Mon, Sun'],
])('formats the days %j of a week that starts on Monday as %s', (days, expected) => {
  expect(formatWeekdays(days, UK_REGION)).toBe(expected);
});

test.each([
  [5, '0:05'],
  [3599, '59:59'],
  [3600, '1:00:00'],
])('formats a countdown of %i seconds as %s', (durationSec, expected) => {
  expect(formatCountdown(durationSec)).toBe(expected);
});

describe.each([
  [0, '0 min', '0 minutes'],
  [60, '1h', '1 hour'],
  [121, '2h 1m', '2 hours 1 minute'],
])('a duration of %i minutes', (durationMin, expectedShort, expectedLong) => {
  test(`has the short form ${expectedShort}`, () => {
    expect(formatShortDuration(durationMin)).toBe(expectedShort);
  });

  test(`has the long form ${expectedLong}`, () => {
    expect(formatDuration(durationMin)).toBe(expectedLong);
  });
});

test.each([
  [1, 0, '1 app'],
  [0, 2, '2 websites'],
  [6, 1, '6 apps and 1 website'],
])('formats %i apps and %i websites as %s', (appCount, websiteCount, expected) => {
  expect(formatTokenCounts({ appCount, websiteCount })).toBe(expected);
});
