import { createRegion } from '@/services/ios/region';

test.each([
  ['US', false, 1, { locale: 'en-US', uses24HourClock: false, firstWeekday: 0 }],
  ['DE', true, 2, { locale: 'en-DE', uses24HourClock: true, firstWeekday: 1 }],
  [null, null, null, { locale: 'en', uses24HourClock: false, firstWeekday: 0 }],
])('converts the settings of region %s', (regionCode, uses24hourClock, firstWeekday, expected) => {
  expect(createRegion({ regionCode }, { uses24hourClock, firstWeekday })).toEqual(expected);
});
