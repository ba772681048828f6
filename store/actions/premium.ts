import type { Entitlement } from '@/domain/records';
import type { Product, PurchaseResult, RestoreResult } from '@/services/billing';
import type { Clock } from '@/services/clock';

import type { AppThunk } from '../createAppStore';
import { updateCollection } from '../writePath';

const BILLING_TIMEOUT_MS = 30_000;

type BillingResult = PurchaseResult | RestoreResult;
export type BillingStatus = BillingResult['status'];

export class BillingTimeoutError extends Error {
  override readonly name = 'BillingTimeoutError';
}

export function loadProducts(): AppThunk<Product[]> {
  return (_dispatch, _getState, { billing, clock }) => applyTimeout(billing.getProducts(), clock);
}

export function purchasePremium(productId: string): AppThunk<BillingStatus> {
  return (dispatch, _getState, { billing, clock }) =>
    applyTimeout(dispatch(saveVerifiedResult(billing.purchase(productId))), clock);
}

export function restorePremium(): AppThunk<BillingStatus> {
  return (dispatch, _getState, { billing, clock }) =>
    applyTimeout(dispatch(saveVerifiedResult(billing.restore())), clock);
}

/** Adopts the store's verified entitlement. An error or an empty answer keeps the cached one. */
export function refreshEntitlement(): AppThunk {
  return async (dispatch, getState, { billing }) => {
    const entitlement = await billing.getEntitlement().catch(() => null);
    const cached = getState().data?.collections.entitlement;
    if (entitlement && entitlement.premium !== cached?.premium) {
      await dispatch(receiveEntitlement(entitlement));
    }
  };
}

/** Stores an entitlement that no user action awaits. The next refresh repeats a failed write. */
export function receiveEntitlement(entitlement: Entitlement): AppThunk {
  return (dispatch) =>
    dispatch(updateCollection('entitlement', () => entitlement)).catch(() => undefined);
}

function saveVerifiedResult(request: Promise<BillingResult>): AppThunk<BillingStatus> {
  return async (dispatch) => {
    const result = await request;
    if (result.status === 'verified') {
      await dispatch(updateCollection('entitlement', () => result.entitlement));
    }
    return result.status;
  };
}

/** The timeout ends only the wait: a purchase that is verified later is still saved. */
function applyTimeout<Result>(request: Promise<Result>, clock: Clock): Promise<Result> {
  return new Promise((resolve, reject) => {
    const deadline = new Date(clock.getNow().getTime() + BILLING_TIMEOUT_MS);
    const cancelTimer = clock.setTimer(deadline, () =>
      reject(new BillingTimeoutError(`Billing request exceeded ${BILLING_TIMEOUT_MS} ms`)),
    );
    request.then(resolve, reject).finally(cancelTimer);
  });
}
