import type { Entitlement, Offer, PlanId } from '@/types/subscription';

export const STORE_READ_TIMEOUT_MS = 15_000;

/** `error` is the store's message, which the Paywall displays. */
export type PurchaseResult = 'success' | 'cancelled' | 'pending' | { error: string };

export interface Billing {
  /** Rejects when the store is unreachable or returns no offer. */
  getOffers(): Promise<Offer[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Synchronizes with the store, which can prompt for a sign-in, then reads the entitlement. */
  restore(): Promise<Entitlement>;
  /** Rejects when the store is unreachable; a failed read never resolves as a free entitlement. */
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's subscription page. */
  manage(): Promise<void>;
  /** Calls `listener` when the store reports a change. Returns the function that removes the listener. */
  addEntitlementListener(listener: () => void): () => void;
}
