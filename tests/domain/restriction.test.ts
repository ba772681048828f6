import type { FocusSession, Schedule } from '@/domain/records';
import { findRestriction } from '@/domain/restriction';

import { buildFocusSession, buildSchedule, getIsoToday, NOW } from '../support/records';

function findCurrentRestriction(schedules: Schedule[], focusSessions: FocusSession[] = []) {
  return findRestriction({ schedules, focusSessions }, NOW);
}

describe('findRestriction at 10:00', () => {
  test('is null with only a finished focus session and an inactive schedule', () => {
    const sessions = [buildFocusSession({ state: 'completed' })];

    expect(findCurrentRestriction([buildSchedule('11:00', '12:00')], sessions)).toBeNull();
  });

  test('describes an active schedule', () => {
    expect(findCurrentRestriction([buildSchedule('09:00', '17:00')])).toEqual({
      type: 'schedule',
      name: 'Work',
      endsAt: getIsoToday('17:00'),
      unlocksResumeAt: getIsoToday('17:00'),
    });
  });

  test('names the focus session although a schedule ends later', () => {
    expect(
      findCurrentRestriction([buildSchedule('09:00', '17:00')], [buildFocusSession()]),
    ).toEqual({
      type: 'focusSession',
      name: 'Focus session',
      endsAt: getIsoToday('10:30'),
      unlocksResumeAt: getIsoToday('17:00'),
    });
  });

  test('names the overlapping schedule that ends last', () => {
    const schedules = [
      buildSchedule('09:00', '23:00', { name: 'Day' }),
      buildSchedule('09:30', '01:00', { name: 'Overnight' }),
      buildSchedule('08:00', '11:00', { name: 'Morning' }),
    ];

    expect(findCurrentRestriction(schedules)?.name).toBe('Overnight');
  });

  test.each([
    ['11:00', '14:00'],
    ['12:00', '14:00'],
    ['12:01', '12:00'],
  ])('after 09:00 to 12:00 and %s to 14:00, resumes unlocks at %s', (secondStart, expectedTime) => {
    const schedules = [buildSchedule('09:00', '12:00'), buildSchedule(secondStart, '14:00')];

    expect(findCurrentRestriction(schedules)?.unlocksResumeAt).toBe(getIsoToday(expectedTime));
  });

  test('resumes unlocks after a schedule that directly follows the focus session', () => {
    const restriction = findCurrentRestriction(
      [buildSchedule('10:30', '11:00')],
      [buildFocusSession()],
    );

    expect(restriction?.unlocksResumeAt).toBe(getIsoToday('11:00'));
  });

  test('gives no resume time when schedules cover the whole week', () => {
    const schedules = [buildSchedule('06:00', '18:00'), buildSchedule('18:00', '06:00')];

    expect(findCurrentRestriction(schedules)?.unlocksResumeAt).toBeNull();
  });
});
