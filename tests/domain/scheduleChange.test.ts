import type { Collections } from '@/domain/records';
import { applyScheduleChange, type ScheduleChange } from '@/domain/scheduleChange';

import { matchViolation } from '../support/matchViolation';
import { buildCollections, buildSchedule, buildTokens, NOW, PREMIUM } from '../support/records';

const VALUES = {
  name: 'Reading',
  days: [1],
  startMin: 1200,
  endMin: 1260,
  appSelectionToken: null,
};
const ADDITION: ScheduleChange = { type: 'save', id: 'new', values: VALUES };
const ACTIVE = buildSchedule('09:00', '17:00');
const DISABLED_SCHEDULES = ['first', 'second'].map((id) => ({ ...ACTIVE, id, enabled: false }));
const updatedAt = NOW.toISOString();

function applyChange(
  change: ScheduleChange,
  overrides: Partial<Collections>,
  { isChallengePassed = false } = {},
) {
  return applyScheduleChange(buildCollections(overrides), change, isChallengePassed, NOW);
}

test('adds an enabled schedule with a trimmed name', () => {
  const change = { ...ADDITION, values: { ...VALUES, name: ' Reading ' } };

  expect(applyChange(change, {})).toEqual([
    { id: 'new', ...VALUES, enabled: true, createdAt: updatedAt, updatedAt },
  ]);
});

test('rejects invalid values', () => {
  expect(() => applyChange({ ...ADDITION, values: { ...VALUES, days: [] } }, {})).toThrow(
    'Choose at least one day',
  );
});

test('counts disabled schedules toward the free limit of 2', () => {
  expect(() => applyChange(ADDITION, { schedules: DISABLED_SCHEDULES })).toThrow(
    matchViolation('premiumRequired'),
  );
});

test('adds a third schedule with premium', () => {
  expect(
    applyChange(ADDITION, { schedules: DISABLED_SCHEDULES, entitlement: PREMIUM }),
  ).toHaveLength(3);
});

test('keeps an edited schedule disabled', () => {
  const [edited] = applyChange({ ...ADDITION, id: 'first' }, { schedules: DISABLED_SCHEDULES });

  expect(edited).toMatchObject({ name: 'Reading', enabled: false });
});

test('enables a schedule above the free limit without a challenge', () => {
  const schedules = [...DISABLED_SCHEDULES, ACTIVE];

  const [changed] = applyChange({ type: 'setEnabled', id: 'first', enabled: true }, { schedules });

  expect(changed?.enabled).toBe(true);
});

describe.each<[string, ScheduleChange, object[]]>([
  [
    'disabling',
    { type: 'setEnabled', id: 'work', enabled: false },
    [{ enabled: false, updatedAt }],
  ],
  [
    'editing',
    { type: 'save', id: 'work', values: VALUES },
    [{ ...VALUES, createdAt: ACTIVE.createdAt }],
  ],
  ['deleting', { type: 'delete', id: 'work' }, []],
])('%s a schedule', (_description, change, expectedSchedules) => {
  test('requires a challenge while it is active', () => {
    expect(() => applyChange(change, { schedules: [ACTIVE] })).toThrow(
      matchViolation('challengeRequired'),
    );
  });

  test('succeeds after the challenge', () => {
    expect(applyChange(change, { schedules: [ACTIVE] }, { isChallengePassed: true })).toMatchObject(
      expectedSchedules,
    );
  });

  test('needs no challenge while it is inactive', () => {
    expect(applyChange(change, { schedules: [buildSchedule('11:00', '17:00')] })).toMatchObject(
      expectedSchedules,
    );
  });
});

test('reports the token limit before it asks for a challenge', () => {
  const values = { ...VALUES, appSelectionToken: JSON.stringify(buildTokens('app', 48)) };

  expect(() => applyChange({ type: 'save', id: 'work', values }, { schedules: [ACTIVE] })).toThrow(
    matchViolation('tokenLimit', { excessAppCount: 1, excessWebsiteCount: 0 }),
  );
});
