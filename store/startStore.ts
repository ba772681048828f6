import { getNextLockChange } from '@/domain/lockChange';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/subscription';

import { receiveEntitlement, refreshEntitlement } from './actions/premium';
import { loadState } from './actions/storage';
import type { AppStore } from './createAppStore';
import type { ReconciledData } from './dataSlice';
import { selectIsLoaded } from './selectors';
import { reconcileState } from './writePath';

const RETRY_DELAY_MS = 10_000;

/** Loads the storage and keeps the store reconciled until the returned function is called. */
export function startStore(store: AppStore, services: Services): Unsubscribe {
  async function refreshState(): Promise<void> {
    if (!selectIsLoaded(store.getState())) return store.dispatch(loadState());
    await store.dispatch(reconcileState());
    await store.dispatch(refreshEntitlement());
  }

  const subscriptions = [
    startDeadlineTimer(store, services),
    services.screenTime.onDayEnd(() => store.dispatch(reconcileState())),
    services.billing.onEntitlementChange((value) => store.dispatch(receiveEntitlement(value))),
    services.device.onForegroundChange((isForeground) => {
      if (isForeground) void refreshState();
    }),
  ];
  void refreshState();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Keeps one timer set to the next lock change, or to an earlier retry after a failure. */
function startDeadlineTimer(store: AppStore, { clock }: Services): Unsubscribe {
  let timer: { data: ReconciledData; isRetry: boolean; cancel: Unsubscribe } | undefined;

  const unsubscribe = store.subscribe(() => {
    const { data, status } = store.getState();
    const isRetry = status.hasSaveFailed || status.hasSyncFailed;
    if (!data || (timer?.data === data && timer.isRetry === isRetry)) return;

    const changeMs = getNextLockChange(data.collections, new Date(data.nowMs)).time.getTime();
    const retryMs = isRetry ? clock.getNow().getTime() + RETRY_DELAY_MS : Infinity;
    timer?.cancel();
    const cancel = clock.setTimer(new Date(Math.min(changeMs, retryMs)), () =>
      store.dispatch(reconcileState()),
    );
    timer = { data, isRetry, cancel };
  });

  return () => {
    unsubscribe();
    timer?.cancel();
  };
}
