export const PLAN_IDS = ['yearly', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface Offer {
  planId: PlanId;
  /** The store's localized price for one billing period, such as "$59.99". */
  priceText: string;
  /** Such as "7 days free". Null when the store offers this user no trial. */
  trialText: string | null;
}

export interface Entitlement {
  isPro: boolean;
  plan: PlanId | null;
  inTrial: boolean;
  /** For display only: it is in the past during a billing grace period, while isPro is still true. */
  expiresAt: string | null;
}

export interface CachedEntitlement extends Entitlement {
  checkedAt: string;
}

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, plan: null, inTrial: false, expiresAt: null };
