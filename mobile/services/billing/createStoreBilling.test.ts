import { FREE_ENTITLEMENT } from '@/types/subscription';

import { STORE_READ_TIMEOUT_MS } from './Billing';
import { createStoreBilling } from './createStoreBilling';
import { PURCHASE_ERROR_MESSAGES } from './purchaseErrors';
import { PRODUCT_IDS } from './storeProducts';

const MONTHLY_OFFER = {
  productId: PRODUCT_IDS.monthly,
  offerToken: 'monthly-token',
  pricingPhases: [{ priceText: '$9.99', isFree: false, period: 'P1M', periodCount: 0 }],
};
const YEARLY_TRIAL_OFFER = {
  productId: PRODUCT_IDS.yearly,
  offerToken: 'trial-token',
  pricingPhases: [
    { priceText: 'Free', isFree: true, period: 'P1W', periodCount: 1 },
    { priceText: '$59.99', isFree: false, period: 'P1Y', periodCount: 0 },
  ],
};
const PURCHASE = { productId: PRODUCT_IDS.yearly, state: 'purchased', purchaseToken: 'token-1', isAcknowledged: false };

const mockValue = (value) => jest.fn().mockResolvedValue({ value });
const mockError = (code, localizedMessage?) =>
  jest.fn().mockResolvedValue({ error: { code, debugMessage: 'debug text', localizedMessage } });
const mockUnsettledRequest = () => jest.fn().mockReturnValue(new Promise(() => undefined));

function createFixture(overrides = {}) {
  const storeModule = {
    getOffers: mockValue([MONTHLY_OFFER, YEARLY_TRIAL_OFFER]),
    getPurchases: mockValue([]),
    purchase: mockValue([PURCHASE]),
    acknowledgePurchase: mockValue(null),
    openSubscriptionPage: mockValue(null),
    ...overrides,
  };
  return { storeModule, billing: createStoreBilling(storeModule) };
}

jest.useFakeTimers();

describe('getOffers', () => {
  it('returns the yearly offer, then the monthly offer', async () => {
    expect(await createFixture().billing.getOffers()).toEqual([
      { planId: 'yearly', priceText: '$59.99', trialText: '7 days free' },
      { planId: 'monthly', priceText: '$9.99', trialText: null },
    ]);
  });

  it('omits a plan that the store does not return', async () => {
    const { billing } = createFixture({ getOffers: mockValue([MONTHLY_OFFER]) });
    expect(await billing.getOffers()).toMatchObject([{ planId: 'monthly' }]);
  });

  it('rejects when the store returns no offer', async () => {
    const { billing } = createFixture({ getOffers: mockValue([]) });
    await expect(billing.getOffers()).rejects.toThrow('no offer');
  });
});

describe('getEntitlement', () => {
  it('is free when the store reports no purchase', async () => {
    expect(await createFixture().billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });
});

describe.each([
  ['getOffers', 'getOffers'],
  ['getEntitlement', 'getPurchases'],
])('a failed read in %s', (billingMethod, storeMethod) => {
  it('rejects on a store error', async () => {
    const { billing } = createFixture({ [storeMethod]: mockError('unreachable') });
    await expect(billing[billingMethod]()).rejects.toThrow('code unreachable');
  });

  it('rejects when the store does not respond within the timeout', async () => {
    const { billing } = createFixture({ [storeMethod]: mockUnsettledRequest() });
    const read = billing[billingMethod]();
    jest.advanceTimersByTime(STORE_READ_TIMEOUT_MS);
    await expect(read).rejects.toThrow('did not settle');
  });
});

describe('purchase', () => {
  it("passes the plan's product and offer token to the store", async () => {
    const { billing, storeModule } = createFixture();
    await billing.purchase('yearly');
    expect(storeModule.purchase).toHaveBeenCalledWith(PRODUCT_IDS.yearly, 'trial-token');
  });

  it.each([
    ['purchased', 'success'],
    ['pending', 'pending'],
    ['unverified', { error: PURCHASE_ERROR_MESSAGES.unverified }],
  ])('maps purchase state %s to %j', async (state, expectedResult) => {
    const { billing } = createFixture({ purchase: mockValue([{ ...PURCHASE, state }]) });
    expect(await billing.purchase('yearly')).toEqual(expectedResult);
  });

  it.each([
    ['userCancelled', 'cancelled'],
    ['alreadyOwned', 'success'],
    ['unreachable', { error: PURCHASE_ERROR_MESSAGES.unreachable }],
    ['billingUnavailable', { error: PURCHASE_ERROR_MESSAGES.billingUnavailable }],
    ['productUnavailable', { error: PURCHASE_ERROR_MESSAGES.productUnavailable }],
    ['unknown', { error: PURCHASE_ERROR_MESSAGES.unknown }],
  ])('maps error code %s to %j', async (code, expectedResult) => {
    const { billing } = createFixture({ purchase: mockError(code) });
    expect(await billing.purchase('yearly')).toEqual(expectedResult);
  });

  it("prefers the store's localized message", async () => {
    const { billing } = createFixture({ purchase: mockError('billingUnavailable', 'Purchases are restricted.') });
    expect(await billing.purchase('yearly')).toEqual({ error: 'Purchases are restricted.' });
  });

  it('returns a generic message when the native call rejects', async () => {
    const { billing } = createFixture({ purchase: jest.fn().mockRejectedValue(new Error('MissingActivity')) });
    expect(await billing.purchase('yearly')).toEqual({ error: PURCHASE_ERROR_MESSAGES.unknown });
  });

  it('returns an error when the plan is no longer offered', async () => {
    const { billing } = createFixture({ getOffers: mockValue([]) });
    expect(await billing.purchase('yearly')).toEqual({ error: PURCHASE_ERROR_MESSAGES.productUnavailable });
  });

  it('waits for the purchase sheet without a timeout', async () => {
    const { billing } = createFixture({ purchase: mockUnsettledRequest() });
    const onSettled = jest.fn();
    billing.purchase('yearly').finally(onSettled);
    await jest.runAllTimersAsync();
    expect(onSettled).not.toHaveBeenCalled();
  });

  it.each([
    ['the other plan is active', mockValue([PURCHASE]), 'success'],
    ['the other plan is pending', mockValue([{ ...PURCHASE, state: 'pending' }]), 'pending'],
    ['existing purchases cannot be read', mockError('unreachable'), { error: PURCHASE_ERROR_MESSAGES.unreachable }],
  ])('does not start a second subscription when %s', async (_description, getPurchases, expectedResult) => {
    const { billing, storeModule } = createFixture({ getPurchases });
    expect(await billing.purchase('monthly')).toEqual(expectedResult);
    expect(storeModule.purchase).not.toHaveBeenCalled();
  });
});

describe('acknowledgement', () => {
  it('acknowledges a new purchase', async () => {
    const { billing, storeModule } = createFixture();
    await billing.purchase('yearly');
    expect(storeModule.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  it('acknowledges a purchase that completed while the app was closed', async () => {
    const { billing, storeModule } = createFixture({ getPurchases: mockValue([PURCHASE]) });
    await billing.getEntitlement();
    expect(storeModule.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  it.each([
    ['rejects', jest.fn().mockRejectedValue(new Error('ReactContextLost'))],
    ['never settles', mockUnsettledRequest()],
  ])('grants Pro when the acknowledgement %s', async (_description, acknowledgePurchase) => {
    const { billing } = createFixture({ getPurchases: mockValue([PURCHASE]), acknowledgePurchase });
    expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
  });

  it('retries a failed acknowledgement on the next read', async () => {
    const acknowledgePurchase = mockError('unreachable');
    const { billing } = createFixture({ getPurchases: mockValue([PURCHASE]), acknowledgePurchase });
    await billing.getEntitlement();
    await billing.getEntitlement();
    expect(acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('restore', () => {
  it('reads the purchases on Android, which has no synchronization', async () => {
    const { billing } = createFixture({ getPurchases: mockValue([PURCHASE]) });
    expect(await billing.restore()).toMatchObject({ isPro: true });
  });

  it('returns a purchase that the App Store synchronization delivers', async () => {
    const { billing, storeModule } = createFixture({
      async syncPurchases() {
        storeModule.getPurchases = mockValue([PURCHASE]);
        return { value: null };
      },
    });
    expect(await billing.restore()).toMatchObject({ isPro: true });
  });

  it('returns the purchases on the device when the user dismisses the sign-in', async () => {
    const syncPurchases = mockError('userCancelled');
    const { billing } = createFixture({ getPurchases: mockValue([PURCHASE]), syncPurchases });
    expect(await billing.restore()).toMatchObject({ isPro: true });
  });

  it('rejects when the synchronization fails', async () => {
    const { billing } = createFixture({ syncPurchases: mockError('unreachable') });
    await expect(billing.restore()).rejects.toThrow('code unreachable');
  });
});

describe('manage', () => {
  it('opens the subscription page', async () => {
    const { billing, storeModule } = createFixture();
    await billing.manage();
    expect(storeModule.openSubscriptionPage).toHaveBeenCalledTimes(1);
  });

  it('rejects when the page cannot be opened', async () => {
    const { billing } = createFixture({ openSubscriptionPage: mockError('unknown') });
    await expect(billing.manage()).rejects.toThrow('code unknown');
  });
});

describe('addEntitlementListener', () => {
  it('calls the listener on onPurchasesChanged', () => {
    const nativeListeners = new Map();
    const { billing } = createFixture({ addListener: (name, listener) => nativeListeners.set(name, listener) });
    const listener = jest.fn();
    billing.addEntitlementListener(listener);
    nativeListeners.get('onPurchasesChanged')({});
    expect(listener.mock.calls).toEqual([[]]);
  });

  it('returns a function that removes the native subscription', () => {
    const subscription = { remove: jest.fn() };
    const { billing } = createFixture({ addListener: () => subscription });
    const removeListener = billing.addEntitlementListener(jest.fn());
    removeListener();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
