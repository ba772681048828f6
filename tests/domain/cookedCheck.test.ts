import { createCookedCheck, getTrend } from '@/domain/cookedCheck';

import { NOW } from '../support/records';

function createCheck(yesCount: number) {
  const answers = Array.from({ length: 5 }, (_, index) => index < yesCount);
  return createCookedCheck(answers, 'check', NOW);
}

test.each([
  [0, 'fine'],
  [1, 'fine'],
  [2, 'slipping'],
  [3, 'slipping'],
  [4, 'cooked'],
  [5, 'cooked'],
])('scores %i yes answers as %s', (score, verdict) => {
  expect(createCheck(score)).toMatchObject({ score, verdict });
});

test('records the answers in order with the time', () => {
  const answers = [false, true, false, false, true];

  expect(createCookedCheck(answers, 'check', NOW)).toEqual({
    id: 'check',
    date: NOW.toISOString(),
    answers,
    score: 2,
    verdict: 'slipping',
  });
});

test.each([0, 4, 6])('rejects %i answers', (answerCount) => {
  expect(() => createCookedCheck(Array(answerCount).fill(true), 'check', NOW)).toThrow(RangeError);
});

test.each([
  [[], null],
  [[3], null],
  [[4, 2], 'improving'],
  [[1, 1, 2, 1], 'worsening'],
  [[2, 5, 2], 'steady'],
  [[2, 2, 2, 2, 2, 3], 'steady'],
])('gives the scores %j the trend %s', (scores, expectedTrend) => {
  expect(getTrend(scores.map(createCheck))).toBe(expectedTrend);
});
