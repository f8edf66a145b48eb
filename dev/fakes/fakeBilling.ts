import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import type { Billing, PurchaseResult } from '@/services/billing/Billing';
import { FREE_ENTITLEMENT, type Entitlement, type Offer, type PlanId } from '@/types/subscription';

/** In `cancelled`, `failed` and `pending` the user is free, and the mode names the result of every purchase. */
export const FAKE_BILLING_MODES = [
  'free',
  'pro',
  'trial',
  'lapsed',
  'cancelled',
  'failed',
  'unreachable',
  'pending',
] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export type FakeBilling = Billing & {
  getMode(): FakeBillingMode;
  /** Notifies the entitlement listeners. */
  setMode(mode: FakeBillingMode): void;
};

export const FAKE_PURCHASE_FAILED_MESSAGE = 'Your payment method was declined.';
const FAKE_STORE_UNREACHABLE_MESSAGE = 'Cannot connect to the store.';

const TRIAL_DAY_COUNT = 7;
const PERIOD_MONTH_COUNTS: Record<PlanId, number> = { yearly: 12, monthly: 1 };

export function createFakeBilling(initialMode: FakeBillingMode, getNow: () => Date): FakeBilling {
  const listeners = new Set<() => void>();
  let mode = initialMode;
  let plan: PlanId = 'yearly';

  function setMode(nextMode: FakeBillingMode): void {
    mode = nextMode;
    listeners.forEach((listener) => listener());
  }

  function assertReachable(): void {
    if (mode === 'unreachable') throw new Error(FAKE_STORE_UNREACHABLE_MESSAGE);
  }

  /** As in both stores, only a user who has never subscribed gets a trial. */
  function isEligibleForTrial(): boolean {
    return mode !== 'pro' && mode !== 'trial' && mode !== 'lapsed';
  }

  async function getOffers(): Promise<Offer[]> {
    assertReachable();
    const trialText = isEligibleForTrial() ? `${TRIAL_DAY_COUNT} days free` : null;
    return [
      { planId: 'yearly', priceText: '$59.99', trialText },
      { planId: 'monthly', priceText: '$9.99', trialText },
    ];
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertReachable();
    if (mode !== 'pro' && mode !== 'trial') return FREE_ENTITLEMENT;
    const inTrial = mode === 'trial';
    const expiryDate = inTrial ? addDays(getNow(), TRIAL_DAY_COUNT) : addMonths(getNow(), PERIOD_MONTH_COUNTS[plan]);
    return { isPro: true, plan, inTrial, expiresAt: expiryDate.toISOString() };
  }

  async function purchase(planId: PlanId): Promise<PurchaseResult> {
    if (mode === 'cancelled' || mode === 'pending') return mode;
    if (mode === 'failed') return { error: FAKE_PURCHASE_FAILED_MESSAGE };
    if (mode === 'unreachable') return { error: FAKE_STORE_UNREACHABLE_MESSAGE };
    plan = planId;
    setMode(isEligibleForTrial() ? 'trial' : 'pro');
    return 'success';
  }

  return {
    getOffers,
    getEntitlement,
    purchase,
    restore: getEntitlement,
    manage: async () => assertReachable(),
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    getMode: () => mode,
    setMode,
  };
}
