import type { Collections, LockedEntry } from '@/domain/records';
import { applyPendingRemovals, applyPick, getLockedTokens } from '@/domain/selection';

import { matchViolation } from '../support/matchViolation';
import {
  APP_A,
  APP_B,
  APP_C,
  buildCollections,
  buildEntry,
  buildFocusSession,
  buildSchedule,
  buildSelection,
  buildSettings,
  getIsoToday,
  NOW,
  WEBSITE,
} from '../support/records';

/** Returns collections with `APP_A` locked long ago and `APP_B` as described by `entry`. */
function buildCollectionsWithEntry(
  entry: Partial<LockedEntry>,
  overrides: Partial<Collections> = {},
) {
  const selection = buildSelection([buildEntry(APP_A), buildEntry(APP_B, entry)]);
  return buildCollections({ selection, ...overrides });
}

describe('a pick', () => {
  test('appends added entries after the existing ones, each once', () => {
    const selection = applyPick(buildCollectionsWithEntry({}), [APP_C, APP_B, APP_C, APP_A], NOW);

    expect(selection.entries).toEqual([
      buildEntry(APP_A),
      buildEntry(APP_B),
      buildEntry(APP_C, { addedAt: NOW.toISOString() }),
    ]);
  });

  test('counts neither websites nor pending removals as selected apps', () => {
    expect(applyPick(buildCollectionsWithEntry({}), [APP_A, WEBSITE], NOW)).toMatchObject({
      appCount: 1,
      selectionToken: JSON.stringify([APP_A, WEBSITE]),
    });
  });

  test.each([[[]], [[WEBSITE]]])('of %j is rejected as empty', (tokens) => {
    expect(() => applyPick(buildCollections(), tokens, NOW)).toThrow(
      matchViolation('emptySelection'),
    );
  });

  test('is rejected without authorization', () => {
    const settings = buildSettings({ authorizationStatus: 'notDetermined' });

    expect(() => applyPick(buildCollections({ settings }), [APP_A], NOW)).toThrow(
      matchViolation('unauthorized'),
    );
  });

  test('keeps a deselected app as a pending removal', () => {
    expect(applyPick(buildCollectionsWithEntry({}), [APP_A], NOW).entries[1]).toEqual(
      buildEntry(APP_B, { deselectedDate: '2026-03-11' }),
    );
  });

  test('does not postpone an earlier pending removal', () => {
    const collections = buildCollectionsWithEntry({ deselectedDate: '2026-03-10' });

    expect(applyPick(collections, [APP_A], NOW).entries[1]?.deselectedDate).toBe('2026-03-10');
  });

  test('cancels the removal of a reselected app and keeps its addedAt', () => {
    const collections = buildCollectionsWithEntry({ deselectedDate: '2026-03-11' });

    expect(applyPick(collections, [APP_A, APP_B], NOW).entries[1]).toEqual(buildEntry(APP_B));
  });
});

describe('deselecting at 10:00', () => {
  function deselectApp(addedTime: string, overrides: Partial<Collections>) {
    const collections = buildCollectionsWithEntry({ addedAt: getIsoToday(addedTime) }, overrides);
    return getLockedTokens(applyPick(collections, [APP_A], NOW));
  }

  const startedAt = getIsoToday('09:55');

  test.each([
    ['10:00', 'just now', {}],
    ['09:45:01', 'under 15 minutes ago', {}],
    [
      '09:56',
      'during the running focus session',
      { focusSessions: [buildFocusSession({ startedAt })] },
    ],
    ['09:50', 'during the active schedule', { schedules: [buildSchedule('09:00', '17:00')] }],
    ['09:50', 'before a schedule that has ended', { schedules: [buildSchedule('09:55', '10:00')] }],
  ])('removes an app added at %s, %s', (addedTime, _description, overrides) => {
    expect(deselectApp(addedTime, overrides)).toEqual([APP_A]);
  });

  test.each([
    ['09:45', '15 minutes ago', {}],
    ['10:01', 'ahead of a clock that was moved back', {}],
    [
      '09:50',
      'before the focus session started',
      { focusSessions: [buildFocusSession({ startedAt })] },
    ],
    ['09:50', 'before the schedule started', { schedules: [buildSchedule('09:55', '17:00')] }],
    [
      '09:50',
      'before the schedule started again',
      { schedules: [buildSchedule('09:55', '09:54')] },
    ],
    [
      '09:50',
      'before the schedule was enabled',
      { schedules: [buildSchedule('09:00', '17:00', { updatedAt: startedAt })] },
    ],
  ])('keeps locked an app added at %s, %s', (addedTime, _description, overrides) => {
    expect(deselectApp(addedTime, overrides)).toEqual([APP_A, APP_B]);
  });
});

describe('a pending removal on 2026-03-11', () => {
  test('is applied when it was deselected yesterday', () => {
    const collections = buildCollectionsWithEntry({ deselectedDate: '2026-03-10' });

    expect(getLockedTokens(applyPendingRemovals(collections, NOW))).toEqual([APP_A]);
  });

  test.each([
    ['on the date of the deselection', '2026-03-11', {}],
    ['after the clock was moved back', '2026-03-12', {}],
    ['during a focus session', '2026-03-10', { focusSessions: [buildFocusSession()] }],
    ['during a schedule', '2026-03-10', { schedules: [buildSchedule('21:30', '11:00')] }],
  ])('stays locked %s', (_description, deselectedDate, overrides) => {
    const collections = buildCollectionsWithEntry({ deselectedDate }, overrides);

    expect(getLockedTokens(applyPendingRemovals(collections, NOW))).toEqual([APP_A, APP_B]);
  });
});
