import type { NativeScreenTime } from '@/modules/screen-time';
import { SCREEN_TIME_ERROR_CODES, type ScreenTime, ScreenTimeError } from '@/services/screenTime';

import { createErrorConverter } from './nativeError';

const convertErrors = createErrorConverter(ScreenTimeError, SCREEN_TIME_ERROR_CODES);

export function createScreenTime(nativeModule: NativeScreenTime): ScreenTime {
  let authorizationRequest: Promise<void> | null = null;

  return {
    getAuthorizationStatus: () => convertErrors(nativeModule.getAuthorizationStatus()),
    requestAuthorization: () => {
      // iOS fails a second request that overlaps the first.
      authorizationRequest ??= convertErrors(nativeModule.requestAuthorization()).finally(() => {
        authorizationRequest = null;
      });
      return authorizationRequest;
    },
    presentPicker: (initialTokens) => convertErrors(nativeModule.presentPicker(initialTokens)),
    applyLocks: (tokens) => convertErrors(nativeModule.applyLocks(tokens)),
    scheduleRelock: (token, endsAt, startedAt) =>
      convertErrors(nativeModule.scheduleRelock(token, endsAt.getTime(), startedAt.getTime())),
    lift: (token) => convertErrors(nativeModule.lift(token)),
    endUnlock: () => convertErrors(nativeModule.endUnlock()),
    publishFocusSession: (endsAt) =>
      convertErrors(nativeModule.publishFocusSession(endsAt?.getTime() ?? null)),
    publishSchedules: (schedules) =>
      convertErrors(nativeModule.publishSchedules(JSON.stringify(schedules))),
    publishLives: (date, livesUsed, livesTotal) =>
      convertErrors(nativeModule.publishLives(date, livesUsed, livesTotal)),
    getShieldedCount: () => convertErrors(nativeModule.getShieldedCount()),
    clearAll: () => convertErrors(nativeModule.clearAll()),
    onDayEnd: (listener) => {
      const subscription = nativeModule.addListener('onDayEnd', listener);
      return () => subscription.remove();
    },
  };
}
