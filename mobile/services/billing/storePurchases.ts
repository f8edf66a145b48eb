import type { StorePurchase } from '@/modules/store-billing';
import { FREE_ENTITLEMENT, type Entitlement } from '@/types/subscription';

import { findPlanId } from './storeProducts';

/** Throws when the only subscription is unverified, which proves neither Pro nor free. */
export function deriveEntitlement(purchases: StorePurchase[]): Entitlement {
  const [activePurchase] = filterProPurchases(purchases, 'purchased');
  if (activePurchase) return createProEntitlement(activePurchase);

  const [unverifiedPurchase] = filterProPurchases(purchases, 'unverified');
  if (unverifiedPurchase) throw new Error(`The purchase of productId ${unverifiedPurchase.productId} is unverified`);
  return FREE_ENTITLEMENT;
}

/** Returns null when `purchases` has neither an active nor a pending subscription. */
export function derivePurchaseResult(purchases: StorePurchase[]): 'success' | 'pending' | null {
  if (filterProPurchases(purchases, 'purchased').length > 0) return 'success';
  if (filterProPurchases(purchases, 'pending').length > 0) return 'pending';
  return null;
}

/** Play Billing forbids acknowledging a pending purchase. */
export function getUnacknowledgedTokens(purchases: StorePurchase[]): string[] {
  return filterProPurchases(purchases, 'purchased')
    .filter((purchase) => !purchase.isAcknowledged)
    .flatMap((purchase) => purchase.purchaseToken ?? []);
}

function filterProPurchases(purchases: StorePurchase[], state: StorePurchase['state']): StorePurchase[] {
  return purchases.filter(
    (purchase) => purchase.state === state && !purchase.isUpgraded && findPlanId(purchase.productId) !== null,
  );
}

function createProEntitlement({ productId, isFreeTrial, expirationTimeMs }: StorePurchase): Entitlement {
  return {
    isPro: true,
    plan: findPlanId(productId),
    inTrial: isFreeTrial ?? false,
    expiresAt: expirationTimeMs === undefined ? null : new Date(expirationTimeMs).toISOString(),
  };
}
