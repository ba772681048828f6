import type { Entitlement } from '@/domain/records';
import type { NativeBilling, Ownership } from '@/modules/billing';
import { type Billing, BILLING_ERROR_CODES, BillingError } from '@/services/billing';

import { createErrorConverter } from './nativeError';

const convertErrors = createErrorConverter(BillingError, BILLING_ERROR_CODES);

export function createBilling(nativeModule: NativeBilling, premiumProductId: string): Billing {
  async function getEntitlement(): Promise<Entitlement | null> {
    const ownership = await convertErrors(nativeModule.getOwnership(premiumProductId));
    return ownership === 'notFound' ? null : createEntitlement(premiumProductId, ownership);
  }

  return {
    getEntitlement,
    getProducts: () => convertErrors(nativeModule.getProducts([premiumProductId])),
    purchase: async (productId) => {
      const status = await convertErrors(nativeModule.purchase(productId));
      if (status !== 'verified') return { status };
      return { status, entitlement: createEntitlement(productId, 'owned') };
    },
    restore: async () => {
      const isSynced = await convertErrors(nativeModule.syncPurchases());
      if (!isSynced) return { status: 'cancelled' };
      const entitlement = await getEntitlement();
      return entitlement?.premium ? { status: 'verified', entitlement } : { status: 'notFound' };
    },
    onEntitlementChange: (listener) => {
      const subscription = nativeModule.addListener('onOwnershipChange', (event) => {
        if (event.productId !== premiumProductId) return;
        listener(createEntitlement(event.productId, event.ownership));
      });
      return () => subscription.remove();
    },
  };
}

function createEntitlement(productId: string, ownership: Ownership): Entitlement {
  return { premium: ownership === 'owned', productId, verifiedAt: new Date().toISOString() };
}
