import { scheduleSchema } from '@/domain/scheduleSchema';

const VALUES = { name: 'Work', days: [1], startMin: 540, endMin: 1020, appSelectionToken: null };
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function validateValues(overrides: object) {
  return scheduleSchema.validateSync({ ...VALUES, ...overrides });
}

test.each([
  ['one letter', 'a'],
  ['30 letters', 'a'.repeat(30)],
  ['30 emoji of several code points', FAMILY_EMOJI.repeat(30)],
  ['30 flags', '🇯🇵'.repeat(30)],
  ['30 letters with combining accents', 'e\u0301'.repeat(30)],
  ['Japanese text', '朝の集中'],
  ['Arabic text', 'وقت العمل'],
])('accepts a name of %s', (_description, name) => {
  expect(validateValues({ name }).name).toBe(name);
});

test('trims the name before it counts the characters', () => {
  expect(validateValues({ name: `\u3000 ${'a'.repeat(30)}\u00A0\n` }).name).toBe('a'.repeat(30));
});

test.each([
  [{ name: '' }, 'Give this schedule a name'],
  [{ name: ' \t ' }, 'Give this schedule a name'],
  [{ name: 'a'.repeat(31) }, 'Use 30 characters or fewer'],
  [{ name: 'a'.repeat(30) + FAMILY_EMOJI }, 'Use 30 characters or fewer'],
  [{ days: [] }, 'Choose at least one day'],
  [{ startMin: 540, endMin: 540 }, 'Start and end can’t be the same time'],
  [{ startMin: 0, endMin: 0 }, 'Start and end can’t be the same time'],
])('rejects %j with "%s"', (overrides, expectedMessage) => {
  expect(() => validateValues(overrides)).toThrow(expectedMessage);
});

test.each([
  [{ days: [7] }, 'days[0]'],
  [{ days: [-1] }, 'days[0]'],
  [{ startMin: -1 }, 'startMin'],
  [{ startMin: 0.5 }, 'startMin'],
  [{ endMin: 1440 }, 'endMin'],
])('rejects %j as out of range', (overrides, path) => {
  expect(() => validateValues(overrides)).toThrow(expect.objectContaining({ path }));
});

test.each([
  { startMin: 1320, endMin: 360 },
  { startMin: 1439, endMin: 0 },
  { startMin: 0, endMin: 1 },
])('accepts the time range %j', (timeRange) => {
  expect(validateValues(timeRange)).toMatchObject(timeRange);
});
