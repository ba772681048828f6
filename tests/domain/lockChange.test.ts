import { getNextLockChange } from '@/domain/lockChange';

import {
  buildCollections,
  buildFocusSession,
  buildSchedule,
  buildUnlock,
  getTimeToday,
  NOW,
} from '../support/records';

describe('getNextLockChange at 10:00', () => {
  const schedules = [buildSchedule('12:00', '13:00')];

  test.each([
    ['relock', '10:10', { schedules, unlocks: [buildUnlock()] }],
    ['focusSessionEnd', '10:30', { schedules, focusSessions: [buildFocusSession()] }],
    ['scheduleStart', '12:00', { schedules }],
    [
      'scheduleEnd',
      '11:00',
      { schedules: [buildSchedule('09:00', '17:00'), buildSchedule('09:00', '11:00')] },
    ],
  ])('returns the %s at %s when it is first', (type, expectedTime, overrides) => {
    expect(getNextLockChange(buildCollections(overrides), NOW)).toMatchObject({
      type,
      time: getTimeToday(expectedTime),
    });
  });

  test('returns midnight when nothing changes earlier', () => {
    const collections = buildCollections({ schedules: [buildSchedule('06:00', '09:00')] });

    expect(getNextLockChange(collections, NOW)).toEqual({
      type: 'midnight',
      time: new Date('2026-03-12T00:00'),
    });
  });
});
