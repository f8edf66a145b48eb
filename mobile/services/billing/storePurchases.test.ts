import { FREE_ENTITLEMENT } from '@/types/subscription';

import { PRODUCT_IDS } from './storeProducts';
import { deriveEntitlement, getUnacknowledgedTokens } from './storePurchases';

const STOREKIT_PURCHASE = {
  productId: PRODUCT_IDS.yearly,
  state: 'purchased',
  isFreeTrial: true,
  isUpgraded: false,
  expirationTimeMs: Date.parse('2099-01-15T10:00:00Z'),
};
const PLAY_PURCHASE = {
  productId: PRODUCT_IDS.monthly,
  state: 'purchased',
  purchaseToken: 'purchase-token',
  isAcknowledged: false,
};

describe('deriveEntitlement', () => {
  it('reports the plan, trial and expiry of a StoreKit purchase', () => {
    expect(deriveEntitlement([STOREKIT_PURCHASE])).toEqual({
      isPro: true,
      plan: 'yearly',
      inTrial: true,
      expiresAt: '2099-01-15T10:00:00.000Z',
    });
  });

  it('reports only the plan of a Play Billing purchase', () => {
    expect(deriveEntitlement([PLAY_PURCHASE])).toEqual({
      isPro: true,
      plan: 'monthly',
      inTrial: false,
      expiresAt: null,
    });
  });

  it('is Pro in a grace period, when the expiry is in the past', () => {
    const purchase = { ...STOREKIT_PURCHASE, expirationTimeMs: Date.parse('2020-01-01T00:00:00Z') };

    expect(deriveEntitlement([purchase]).isPro).toBe(true);
  });

  it('reports the new plan after an upgrade', () => {
    const replacedPurchase = { ...STOREKIT_PURCHASE, productId: PRODUCT_IDS.monthly, isUpgraded: true };

    expect(deriveEntitlement([replacedPurchase, STOREKIT_PURCHASE]).plan).toBe('yearly');
  });

  it.each([
    ['no purchase', []],
    ['a pending purchase', [{ ...PLAY_PURCHASE, state: 'pending' }]],
    ['an unknown product', [{ ...PLAY_PURCHASE, productId: 'other.product' }]],
  ])('is free with %s', (_description, purchases) => {
    expect(deriveEntitlement(purchases)).toEqual(FREE_ENTITLEMENT);
  });

  it('throws when the only purchase is unverified', () => {
    expect(() => deriveEntitlement([{ productId: PRODUCT_IDS.yearly, state: 'unverified' }])).toThrow('is unverified');
  });

  it('ignores an unverified purchase beside a verified one', () => {
    const purchases = [{ productId: PRODUCT_IDS.monthly, state: 'unverified' }, STOREKIT_PURCHASE];

    expect(deriveEntitlement(purchases).plan).toBe('yearly');
  });
});

describe('getUnacknowledgedTokens', () => {
  it('returns the token of a completed Play Billing purchase', () => {
    expect(getUnacknowledgedTokens([PLAY_PURCHASE])).toEqual(['purchase-token']);
  });

  it.each([
    ['an acknowledged purchase', { ...PLAY_PURCHASE, isAcknowledged: true }],
    ['a pending purchase', { ...PLAY_PURCHASE, state: 'pending' }],
    ['an unknown product', { ...PLAY_PURCHASE, productId: 'other.product' }],
    ['a StoreKit purchase', STOREKIT_PURCHASE],
  ])('omits %s', (_description, purchase) => {
    expect(getUnacknowledgedTokens([purchase])).toEqual([]);
  });
});
