import type { Entitlement } from '@/domain/records';
import type { Product, PurchaseResult, RestoreResult } from '@/services/billing';

import { applyTimeout } from '../billingTimeout';
import type { AppThunk } from '../createAppStore';
import { updateCollection } from '../writePath';

type BillingResult = PurchaseResult | RestoreResult;
export type BillingStatus = BillingResult['status'];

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

/** Saves the App Store's verified entitlement. An error or an empty answer keeps the cached one. */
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
