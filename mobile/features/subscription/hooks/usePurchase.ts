import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { InlineMessageProps } from '@/components/ui/InlineMessage';
import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { STORE_READ_TIMEOUT_MS, type PurchaseResult } from '@/services/billing/Billing';
import { showNotice } from '@/store/noticeStore';
import type { Offer, PlanId } from '@/types/subscription';
import { rejectAfterTimeout } from '@/utils/rejectAfterTimeout';

import { STORE_UNREACHABLE_MESSAGE } from '../subscriptionText';
import { useEntitlementCache } from './useEntitlementSync';

const PENDING_MESSAGE =
  'Your purchase is waiting for approval or payment. Pro unlocks as soon as the store confirms it.';
const UNCONFIRMED_MESSAGE = "The store hasn't confirmed your subscription yet. Try Restore purchases in a moment.";

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offers'],
    queryFn: () => rejectAfterTimeout(billing.getOffers(), STORE_READ_TIMEOUT_MS),
    throwOnError: false,
  });
}

interface Purchase extends Action<[PlanId]> {
  /** Why the latest purchase did not unlock Pro. Null after a success or a cancellation. */
  resultMessage: InlineMessageProps | null;
}

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const cacheRead = useEntitlementCache();
  const [resultMessage, setResultMessage] = useState<InlineMessageProps | null>(null);

  async function confirmPro(): Promise<boolean> {
    const entitlementRead = rejectAfterTimeout(cacheRead(billing.getEntitlement()), STORE_READ_TIMEOUT_MS);
    return entitlementRead.then(({ isPro }) => isPro).catch(() => false);
  }

  async function handleResult(result: PurchaseResult): Promise<void> {
    if (result === 'cancelled') return;
    if (result === 'pending') setResultMessage({ tone: 'accent', message: PENDING_MESSAGE });
    else if (result !== 'success') setResultMessage({ tone: 'danger', message: result.error });
    else if (await confirmPro()) showNotice('Welcome to Pro. Everything is unlocked.', 'success');
    else setResultMessage({ tone: 'warning', message: UNCONFIRMED_MESSAGE });
  }

  const purchaseAction = useAction(async (planId: PlanId) => {
    setResultMessage(null);
    // The call has no timeout, because it lasts as long as the user keeps the store's sheet open.
    await handleResult(await billing.purchase(planId));
  }, STORE_UNREACHABLE_MESSAGE);

  return { ...purchaseAction, resultMessage };
}
