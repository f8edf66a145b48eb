import { describeOfferTerms, describeQuotaReset, describeSubscription } from './subscriptionText';
import { FREE_ACCESS, NOW, PRO_ACCESS } from '../../../tests/support/databaseRecords';

describe('describeQuotaReset', () => {
  it.each(['2026-06-08T00:00', '2026-06-14T23:59'])('names the next Monday at %s', (localTime) => {
    expect(describeQuotaReset(new Date(localTime))).toContain('Monday, Jun 15');
  });
});

describe('describeOfferTerms', () => {
  it.each([
    ['7 days free', '7 days free, then $9.99 a month. Renews automatically until you cancel.'],
    [null, '$9.99 a month. Renews automatically until you cancel.'],
  ])('describes an offer with trialText %j', (trialText, expectedText) => {
    expect(describeOfferTerms({ planId: 'monthly', priceText: '$9.99', trialText })).toBe(expectedText);
  });
});

describe('describeSubscription', () => {
  it.each([
    ['a free user', { ...FREE_ACCESS, remainingRunCount: 2 }, '2 of 5 free runs left this week'],
    ['a subscription', { ...PRO_ACCESS, expiresAt: '2027-06-01T16:00:00.000Z' }, 'Yearly · Active through Jun 1, 2027'],
    ['a trial', { ...PRO_ACCESS, inTrial: true, expiresAt: null }, 'Yearly · Free trial'],
    ['a grace period', { ...PRO_ACCESS, expiresAt: '2026-06-01T16:00:00.000Z' }, 'Yearly · Active'],
  ])('describes %s', (_, access, expectedText) => {
    expect(describeSubscription(access, NOW)).toBe(expectedText);
  });
});
