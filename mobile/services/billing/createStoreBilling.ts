import type { StoreBillingModule, StoreError, StoreOffer, StorePurchase, StoreResponse } from '@/modules/store-billing';
import { PLAN_IDS, type Entitlement, type Offer, type PlanId } from '@/types/subscription';
import { rejectAfterTimeout } from '@/utils/rejectAfterTimeout';

import { STORE_READ_TIMEOUT_MS, type Billing, type PurchaseResult } from './Billing';
import { getResultForStoreError, PURCHASE_ERROR_MESSAGES } from './purchaseErrors';
import { selectOffer } from './storeOffers';
import { PRODUCT_IDS } from './storeProducts';
import { deriveEntitlement, derivePurchaseResult, getUnacknowledgedTokens } from './storePurchases';

class StoreRequestError extends Error {
  constructor(readonly storeError: StoreError) {
    super(`Store request failed with code ${storeError.code}: ${storeError.debugMessage}`);
  }
}

export function createStoreBilling(storeModule: StoreBillingModule): Billing {
  /**
   * Google refunds a purchase that is not acknowledged within three days. Nothing waits for the result: a failed
   * acknowledgement must not withhold Pro, and the next read retries it.
   */
  function acknowledgePurchases(purchases: StorePurchase[]): void {
    for (const purchaseToken of getUnacknowledgedTokens(purchases)) {
      storeModule.acknowledgePurchase?.(purchaseToken).catch(() => undefined);
    }
  }

  async function readPurchases(): Promise<StorePurchase[]> {
    const purchases = unwrapResponse(await rejectAfterTimeout(storeModule.getPurchases(), STORE_READ_TIMEOUT_MS));
    acknowledgePurchases(purchases);
    return purchases;
  }

  async function readOffers(productIds: string[]): Promise<StoreOffer[]> {
    return unwrapResponse(await rejectAfterTimeout(storeModule.getOffers(productIds), STORE_READ_TIMEOUT_MS));
  }

  async function getOffers(): Promise<Offer[]> {
    const productIds = Object.values(PRODUCT_IDS);
    const storeOffers = await readOffers(productIds);
    const offers = PLAN_IDS.flatMap((planId) => selectOffer(storeOffers, planId)?.offer ?? []);
    if (offers.length === 0) throw new Error(`The store returned no offer for productIds ${productIds.join(', ')}`);
    return offers;
  }

  async function getEntitlement(): Promise<Entitlement> {
    return deriveEntitlement(await readPurchases());
  }

  async function runPurchaseFlow(planId: PlanId): Promise<PurchaseResult> {
    // Google Play treats the two plans as unrelated products, and would bill a subscriber for both.
    const existingResult = derivePurchaseResult(await readPurchases());
    if (existingResult) return existingResult;

    // Play Billing can reject stale product details, so the offer is queried again.
    const productId = PRODUCT_IDS[planId];
    const selectedOffer = selectOffer(await readOffers([productId]), planId);
    if (!selectedOffer) return { error: PURCHASE_ERROR_MESSAGES.productUnavailable };

    const purchases = unwrapResponse(await storeModule.purchase(productId, selectedOffer.offerToken));
    acknowledgePurchases(purchases);
    return derivePurchaseResult(purchases) ?? { error: PURCHASE_ERROR_MESSAGES.unverified };
  }

  async function purchase(planId: PlanId): Promise<PurchaseResult> {
    try {
      return await runPurchaseFlow(planId);
    } catch (error) {
      if (error instanceof StoreRequestError) return getResultForStoreError(error.storeError);
      return { error: PURCHASE_ERROR_MESSAGES.unknown };
    }
  }

  async function restore(): Promise<Entitlement> {
    const response = await storeModule.syncPurchases?.();
    // After a dismissed sign-in prompt, the transactions that are already on the device remain readable.
    if (response && 'error' in response && response.error.code !== 'userCancelled') {
      throw new StoreRequestError(response.error);
    }
    return getEntitlement();
  }

  async function manage(): Promise<void> {
    unwrapResponse(await storeModule.openSubscriptionPage());
  }

  function addEntitlementListener(listener: () => void): () => void {
    const subscription = storeModule.addListener('onPurchasesChanged', () => listener());
    return () => subscription.remove();
  }

  return { getOffers, getEntitlement, purchase, restore, manage, addEntitlementListener };
}

function unwrapResponse<Value>(response: StoreResponse<Value>): Value {
  if ('error' in response) throw new StoreRequestError(response.error);
  return response.value;
}
