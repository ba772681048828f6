import { assertPlatformLimits } from '@/domain/platformLimits';
import type { Schedule } from '@/domain/records';
import { applyPick } from '@/domain/selection';

import { matchViolation } from '../support/matchViolation';
import {
  APP_A,
  buildCollections,
  buildSchedule,
  buildSelection,
  buildTokens,
  NOW,
} from '../support/records';

const EMPTY_SELECTION = buildSelection([]);
const OWN_SELECTION = { appSelectionToken: JSON.stringify([APP_A]) };

function pickFirstSelection(tokens: string[], schedules: Schedule[] = []) {
  return applyPick(buildCollections({ selection: EMPTY_SELECTION, schedules }), tokens, NOW);
}

function matchExcess(excessAppCount: number, excessWebsiteCount: number) {
  return matchViolation('tokenLimit', { excessAppCount, excessWebsiteCount });
}

/** Returns schedules with distinct time ranges, unless `overrides` sets `endMin`. */
function buildSchedules(scheduleCount: number, overrides: Partial<Schedule>) {
  return Array.from({ length: scheduleCount }, (_, index) =>
    buildSchedule('09:00', '10:00', { endMin: 600 + index, ...overrides }),
  );
}

test('accepts 50 apps together with 50 websites', () => {
  const tokens = [...buildTokens('app', 50), ...buildTokens('web', 50)];

  expect(pickFirstSelection(tokens).entries).toHaveLength(100);
});

test.each([
  [51, 0, 1, 0],
  [1, 53, 0, 3],
  [60, 52, 10, 2],
])(
  'refuses %i apps and %i websites, with %i and %i to remove',
  (appCount, websiteCount, excessAppCount, excessWebsiteCount) => {
    const tokens = [...buildTokens('app', appCount), ...buildTokens('web', websiteCount)];

    expect(() => pickFirstSelection(tokens)).toThrow(
      matchExcess(excessAppCount, excessWebsiteCount),
    );
  },
);

test('counts pending removals toward the limit', () => {
  expect(() => applyPick(buildCollections(), buildTokens('app', 50), NOW)).toThrow(
    matchExcess(3, 0),
  );
});

test('counts the own selection of a disabled schedule toward the limit', () => {
  const schedules = buildSchedules(1, { ...OWN_SELECTION, enabled: false });

  expect(() => pickFirstSelection(buildTokens('app', 50), schedules)).toThrow(matchExcess(1, 0));
});

test('counts an app in both the selection and a schedule once', () => {
  const tokens = [APP_A, ...buildTokens('app', 49)];

  expect(pickFirstSelection(tokens, buildSchedules(1, OWN_SELECTION)).appCount).toBe(50);
});

test.each([
  [16, 'own selections in distinct time ranges', OWN_SELECTION],
  [50, 'own selections in one time range', { ...OWN_SELECTION, endMin: 600 }],
  [50, 'the default selection', {}],
])('accepts %i schedules with %s', (scheduleCount, _description, overrides) => {
  expect(() =>
    assertPlatformLimits(EMPTY_SELECTION, buildSchedules(scheduleCount, overrides)),
  ).not.toThrow();
});

test('refuses a 17th time range with an own selection', () => {
  expect(() => assertPlatformLimits(EMPTY_SELECTION, buildSchedules(17, OWN_SELECTION))).toThrow(
    matchViolation('timeRangeLimit'),
  );
});
