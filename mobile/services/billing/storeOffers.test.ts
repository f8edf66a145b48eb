import { selectOffer } from './storeOffers';
import { PRODUCT_IDS } from './storeProducts';

const RECURRING_PHASE = { priceText: '59,99 €', isFree: false, period: 'P1Y', periodCount: 0 };
const TRIAL_PHASE = { priceText: 'Free', isFree: true, period: 'P1W', periodCount: 1 };
const DISCOUNTED_PHASE = { priceText: '29,99 €', isFree: false, period: 'P1Y', periodCount: 1 };

const REGULAR_OFFER = createYearlyOffer('regular-token', []);
const REGULAR_SELECTION = {
  offer: { planId: 'yearly', priceText: '59,99 €', trialText: null },
  offerToken: 'regular-token',
};

function createYearlyOffer(offerToken, introductoryPhases) {
  return { productId: PRODUCT_IDS.yearly, offerToken, pricingPhases: [...introductoryPhases, RECURRING_PHASE] };
}

describe('selectOffer', () => {
  it("returns the store's price text unchanged when there is no trial", () => {
    expect(selectOffer([REGULAR_OFFER], 'yearly')).toEqual(REGULAR_SELECTION);
  });

  it('prefers the trial, with the price that follows it', () => {
    expect(selectOffer([REGULAR_OFFER, createYearlyOffer('trial-token', [TRIAL_PHASE])], 'yearly')).toEqual({
      offer: { planId: 'yearly', priceText: '59,99 €', trialText: '7 days free' },
      offerToken: 'trial-token',
    });
  });

  it.each([
    ['P1D', 1, '1 day free'],
    ['P7D', 1, '7 days free'],
    ['P2W', 1, '14 days free'],
    ['P4W2D', 1, '30 days free'],
    ['P1M', 1, '1 month free'],
    ['P1M', 3, '3 months free'],
    ['P1Y', 1, '1 year free'],
    ['P1W', 0, '7 days free'],
  ])('formats period %s with periodCount %i as "%s"', (period, periodCount, expectedText) => {
    const trialOffer = createYearlyOffer('trial-token', [{ ...TRIAL_PHASE, period, periodCount }]);

    expect(selectOffer([trialOffer], 'yearly').offer.trialText).toBe(expectedText);
  });

  it.each([
    ['a discounted phase', [DISCOUNTED_PHASE]],
    ['a trial followed by a discounted phase', [TRIAL_PHASE, DISCOUNTED_PHASE]],
    ['a trial whose period is not ISO 8601', [{ ...TRIAL_PHASE, period: '1 fortnight' }]],
  ])('skips an offer with %s', (_description, introductoryPhases) => {
    const storeOffers = [createYearlyOffer('skipped-token', introductoryPhases), REGULAR_OFFER];

    expect(selectOffer(storeOffers, 'yearly')).toEqual(REGULAR_SELECTION);
  });

  it('returns a null offerToken for a StoreKit offer', () => {
    expect(selectOffer([createYearlyOffer(undefined, [])], 'yearly').offerToken).toBeNull();
  });

  it('returns null when only the other plan has an offer', () => {
    expect(selectOffer([REGULAR_OFFER], 'monthly')).toBeNull();
  });
});
