import type { Entitlement } from '@/domain/records';
import {
  type Billing,
  BillingError,
  type Product,
  type PurchaseResult,
  type RestoreResult,
} from '@/services/billing';
import type { Clock } from '@/services/clock';
import type { Unsubscribe } from '@/services/subscription';

import { Emitter } from './emitter';

export type BillingOutcome =
  | 'succeed'
  | 'fail'
  | 'cancel'
  /** `purchase` and `restore` do not settle. */
  | 'hang'
  /** `getProducts` does not settle until the outcome changes. */
  | 'hangProducts'
  | 'pending'
  | 'offline'
  | 'noProducts';

/** What the store keeps across a reset and a reinstall. */
export interface BillingState {
  outcome: BillingOutcome;
  entitlement: Entitlement | null;
}

export const SAMPLE_PRODUCT: Product = {
  id: 'thrice.premium',
  displayPrice: '$9.99',
};

export class FakeBilling implements Billing {
  private state: BillingState = { outcome: 'succeed', entitlement: null };
  private readonly entitlementChanges = new Emitter<Entitlement>();
  private readonly changes = new Emitter();

  readonly onChange = this.changes.subscribe;

  constructor(private readonly clock: Clock) {}

  async getProducts(): Promise<Product[]> {
    while (this.state.outcome === 'hangProducts') await this.waitForChange();
    this.assertOnline('getProducts');
    return this.state.outcome === 'noProducts' ? [] : [SAMPLE_PRODUCT];
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    this.assertOnline('purchase');
    const { outcome } = this.state;
    if (outcome === 'noProducts' || productId !== SAMPLE_PRODUCT.id) {
      throw new BillingError('productUnavailable', `productId ${productId} is not in the store`);
    }
    if (outcome === 'fail') throw new BillingError('unknown', 'Injected failure in purchase');
    if (outcome === 'hang') return new Promise(() => {});
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome === 'pending') return { status: 'pending' };
    return { status: 'verified', entitlement: this.recordTransaction({ premium: true }) };
  }

  async restore(): Promise<RestoreResult> {
    this.assertOnline('restore');
    const { outcome, entitlement } = this.state;
    if (outcome === 'fail') throw new BillingError('unknown', 'Injected failure in restore');
    if (outcome === 'hang') return new Promise(() => {});
    if (outcome === 'cancel') return { status: 'cancelled' };
    return entitlement?.premium ? { status: 'verified', entitlement } : { status: 'notFound' };
  }

  async getEntitlement(): Promise<Entitlement | null> {
    return this.state.outcome === 'offline' ? null : this.state.entitlement;
  }

  onEntitlementChange(listener: (entitlement: Entitlement) => void): Unsubscribe {
    return this.entitlementChanges.subscribe(listener);
  }

  // The methods below control the fake and are not part of `Billing`.

  setOutcome(outcome: BillingOutcome): void {
    this.setState({ outcome });
  }

  /** Verifies a purchase outside a `purchase` call: one that was pending, or that hung. */
  completePurchase(): void {
    this.entitlementChanges.emit(this.recordTransaction({ premium: true }));
  }

  refund(): void {
    this.entitlementChanges.emit(this.recordTransaction({ premium: false }));
  }

  removeAppListeners(): void {
    this.entitlementChanges.removeListeners();
  }

  getState(): BillingState {
    return this.state;
  }

  setState(changes: Partial<BillingState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  private recordTransaction({ premium }: { premium: boolean }): Entitlement {
    const verifiedAt = this.clock.getNow().toISOString();
    const entitlement = { premium, productId: SAMPLE_PRODUCT.id, verifiedAt };
    this.setState({ entitlement });
    return entitlement;
  }

  private assertOnline(methodName: keyof Billing): void {
    if (this.state.outcome === 'offline') {
      throw new BillingError('offline', `${methodName} requires a network connection`);
    }
  }

  private waitForChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.onChange(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
