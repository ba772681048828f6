import { BILLING_ERROR_CODES, BillingError } from '@/services/billing';
import { createBilling } from '@/services/ios/billing';

import { createNativeError, createNativeEvents } from './nativeModule';

const PRODUCT_ID = 'premium';
const NOW = '2027-01-11T15:00:00.000Z';
const GRANTED = { premium: true, productId: PRODUCT_ID, verifiedAt: NOW };
const REFUNDED = { premium: false, productId: PRODUCT_ID, verifiedAt: NOW };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

test.each(BILLING_ERROR_CODES)('keeps the native error code %s', async (code) => {
  const billing = createBilling(
    { purchase: () => Promise.reject(createNativeError(code)) },
    PRODUCT_ID,
  );

  await expect(billing.purchase(PRODUCT_ID)).rejects.toMatchObject({ code });
});

test.each([
  ['getProducts', 'getProducts'],
  ['purchase', 'purchase'],
  ['restore', 'syncPurchases'],
  ['getEntitlement', 'getOwnership'],
])('%s rejects with a BillingError when %s fails', async (methodName, nativeName) => {
  const billing = createBilling(
    { [nativeName]: () => Promise.reject(createNativeError('offline')) },
    PRODUCT_ID,
  );

  await expect(billing[methodName](PRODUCT_ID)).rejects.toBeInstanceOf(BillingError);
});

test('requests only the premium product', async () => {
  const getProducts = jest.fn().mockResolvedValue([]);

  await createBilling({ getProducts }, PRODUCT_ID).getProducts();

  expect(getProducts).toHaveBeenCalledWith([PRODUCT_ID]);
});

test.each([
  ['verified', { status: 'verified', entitlement: GRANTED }],
  ['pending', { status: 'pending' }],
  ['cancelled', { status: 'cancelled' }],
])('reports a %s purchase', async (outcome, expectedResult) => {
  const billing = createBilling({ purchase: async () => outcome }, PRODUCT_ID);

  await expect(billing.purchase(PRODUCT_ID)).resolves.toEqual(expectedResult);
});

test.each([
  ['owned', GRANTED],
  ['refunded', REFUNDED],
  ['notFound', null],
])('returns the entitlement for the ownership %s', async (ownership, expectedEntitlement) => {
  const billing = createBilling({ getOwnership: async () => ownership }, PRODUCT_ID);

  await expect(billing.getEntitlement()).resolves.toEqual(expectedEntitlement);
});

test.each([
  ['owned', { status: 'verified', entitlement: GRANTED }],
  ['refunded', { status: 'notFound' }],
  ['notFound', { status: 'notFound' }],
])('returns the restore result for the ownership %s', async (ownership, expectedResult) => {
  const billing = createBilling(
    { syncPurchases: async () => true, getOwnership: async () => ownership },
    PRODUCT_ID,
  );

  await expect(billing.restore()).resolves.toEqual(expectedResult);
});

test('reports a cancelled sign-in as a cancelled restore', async () => {
  const billing = createBilling({ syncPurchases: async () => false }, PRODUCT_ID);

  await expect(billing.restore()).resolves.toEqual({ status: 'cancelled' });
});

test.each([
  ['reports an approved purchase', { productId: PRODUCT_ID, ownership: 'owned' }, [[GRANTED]]],
  ['reports a refund', { productId: PRODUCT_ID, ownership: 'refunded' }, [[REFUNDED]]],
  ["ignores another product's update", { productId: 'other', ownership: 'owned' }, []],
])('%s', (_, event, expectedCalls) => {
  const events = createNativeEvents();
  const listener = jest.fn();
  createBilling(events, PRODUCT_ID).onEntitlementChange(listener);

  events.emit('onOwnershipChange', event);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
