import type { CookedCheck, Verdict } from './records';

export const QUESTION_COUNT = 5;
export const VERDICTS: readonly Verdict[] = ['fine', 'slipping', 'cooked'];
export const TREND_CHECK_COUNT = 14;

/** The smallest change of the mean score that counts as a trend. */
const TREND_THRESHOLD = 0.5;

const SUGGESTED_FOCUS_MIN: Record<Verdict, number> = { fine: 15, slipping: 30, cooked: 60 };

export type Trend = 'improving' | 'steady' | 'worsening';

export function getScore(answers: boolean[]): number {
  return answers.filter(Boolean).length;
}

export function getVerdict(score: number): Verdict {
  if (score <= 1) return 'fine';
  return score <= 3 ? 'slipping' : 'cooked';
}

/** Returns the length of the focus session to suggest after a check. */
export function getSuggestedFocusMin(score: number): number {
  return SUGGESTED_FOCUS_MIN[getVerdict(score)];
}

export function createCookedCheck(answers: boolean[], id: string, now: Date): CookedCheck {
  if (answers.length !== QUESTION_COUNT) {
    throw new RangeError(`answers must have ${QUESTION_COUNT} items; received ${answers.length}`);
  }
  const score = getScore(answers);
  return { id, date: now.toISOString(), answers, score, verdict: getVerdict(score) };
}

export function getMeanScore(checks: CookedCheck[]): number {
  return checks.reduce((sum, check) => sum + check.score, 0) / checks.length;
}

/** Compares the newer half of `checks` with the older half. Returns null for fewer than two. */
export function getTrend(checks: CookedCheck[]): Trend | null {
  const halfCount = Math.floor(checks.length / 2);
  if (halfCount === 0) return null;
  const change = getMeanScore(checks.slice(-halfCount)) - getMeanScore(checks.slice(0, halfCount));
  if (Math.abs(change) < TREND_THRESHOLD) return 'steady';
  return change < 0 ? 'improving' : 'worsening';
}
