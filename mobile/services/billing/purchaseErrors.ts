import type { StoreError } from '@/modules/store-billing';

import type { PurchaseResult } from './Billing';

export const PURCHASE_ERROR_MESSAGES = {
  unreachable: "Couldn't reach the store. Check your connection and try again.",
  billingUnavailable: "The store couldn't take the payment. Check your store account and payment method.",
  productUnavailable: "This plan isn't available right now. Try again later.",
  unverified: "The store couldn't confirm this purchase. If you were charged, tap Restore purchases.",
  unknown: "The purchase didn't go through. Try again.",
};

export function getResultForStoreError({ code, localizedMessage }: StoreError): PurchaseResult {
  if (code === 'userCancelled') return 'cancelled';
  // The caller reads the entitlement after a success, which restores the subscription.
  if (code === 'alreadyOwned') return 'success';
  return { error: localizedMessage || PURCHASE_ERROR_MESSAGES[code] };
}
