import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { showNotice } from '@/store/noticeStore';
import { rejectAfterTimeout } from '@/utils/rejectAfterTimeout';

import { STORE_UNREACHABLE_MESSAGE } from '../subscriptionText';
import { useEntitlementCache } from './useEntitlementSync';

/** Includes the time that the user takes to sign in to the store. */
const RESTORE_TIMEOUT_MS = 120_000;

export function useRestore(): Action {
  const { billing } = useServices();
  const cacheRead = useEntitlementCache();
  return useAction(async () => {
    // The result counts as read on arrival, so that a foreground read during the sign-in prompt does not supersede it.
    const restoredEntitlement = billing.restore().then((entitlement) => cacheRead(Promise.resolve(entitlement)));
    const { isPro } = await rejectAfterTimeout(restoredEntitlement, RESTORE_TIMEOUT_MS);
    if (isPro) showNotice('Your Pro subscription is restored.', 'success');
    else showNotice('This store account has no active subscription.', 'accent');
  }, STORE_UNREACHABLE_MESSAGE);
}
