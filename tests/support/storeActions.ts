import { SAMPLE_PRODUCT } from '@/dev/billing.fake';
import type { Difficulty } from '@/domain/records';
import { startFocusSession } from '@/store/actions/focusSession';
import { purchasePremium } from '@/store/actions/premium';
import { changeSchedule } from '@/store/actions/schedule';
import { endUnlock, startUnlock } from '@/store/actions/unlock';
import type { AppThunk } from '@/store/createAppStore';

import { APP_A, buildTimeRange, EVERY_DAY } from './records';

export function unlockApp(appToken = APP_A, durationMin = 5) {
  return startUnlock({ appToken, durationMin, challengeType: 'math' });
}

/** Spends `lifeCount` lives and leaves every app locked. */
export function spendLives(lifeCount: number): AppThunk {
  return async (dispatch) => {
    for (let lifeIndex = 0; lifeIndex < lifeCount; lifeIndex += 1) {
      await dispatch(unlockApp());
      await dispatch(endUnlock());
    }
  };
}

export function startSession(durationMin = 30, difficulty: Difficulty = 'easy') {
  return startFocusSession({ durationMin, difficulty });
}

/** Saves a schedule for every day, with `name` as its id. `tokens` is its own selection. */
export function saveDailySchedule(name: string, start: string, end: string, tokens?: string[]) {
  const appSelectionToken = tokens ? JSON.stringify(tokens) : null;
  const values = { name, days: EVERY_DAY, ...buildTimeRange(start, end), appSelectionToken };
  return changeSchedule({ type: 'save', id: name, values });
}

export function buyPremium() {
  return purchasePremium(SAMPLE_PRODUCT.id);
}
