import type { Entitlement } from '@/domain/records';

import type { Unsubscribe } from './subscription';

export const BILLING_ERROR_CODES = [
  'offline',
  'notAllowed',
  'productUnavailable',
  'unverified',
  'unknown',
] as const;

export type BillingErrorCode = (typeof BILLING_ERROR_CODES)[number];

export class BillingError extends Error {
  override readonly name = 'BillingError';

  constructor(
    readonly code: BillingErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export interface Product {
  id: string;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
}

export type PurchaseResult =
  { status: 'verified'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' };

export type RestoreResult =
  { status: 'verified'; entitlement: Entitlement } | { status: 'notFound' | 'cancelled' };

/** The app store's billing. Methods reject with `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /**
   * Returns null when the store has no verified transaction, which also happens offline.
   * `premium: false` means a verified refund.
   */
  getEntitlement(): Promise<Entitlement | null>;
  /** Reports verified purchases and refunds that do not come from a `purchase` call. */
  onEntitlementChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
