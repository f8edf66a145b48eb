import { PURCHASE_ERROR_MESSAGES } from '@/services/billing/purchaseErrors';
import type { Offer, PlanId } from '@/types/subscription';
import { formatDate, joinLabels } from '@/utils/formatting';

import type { Access } from './access';
import { FREE_RUNS_PER_WEEK, getQuotaWeek } from './quota';

export const STORE_UNREACHABLE_MESSAGE = PURCHASE_ERROR_MESSAGES.unreachable;

export const PLAN_LABELS: Record<PlanId, string> = { yearly: 'Yearly', monthly: 'Monthly' };
const PERIOD_NOUNS: Record<PlanId, string> = { yearly: 'year', monthly: 'month' };

export function formatRemainingRuns({ remainingRunCount }: Access): string {
  return `${remainingRunCount} of ${FREE_RUNS_PER_WEEK} free runs left this week`;
}

export function describeQuotaReset(now: Date): string {
  const resetDate = formatDate(getQuotaWeek(now).end.toISOString(), now);
  return `You've used this week's ${FREE_RUNS_PER_WEEK} free runs. They return on Monday, ${resetDate}.`;
}

export function formatOfferPrice({ planId, priceText }: Offer): string {
  return `${priceText} a ${PERIOD_NOUNS[planId]}`;
}

export function describeOfferTerms(offer: Offer): string {
  const price = formatOfferPrice(offer);
  return `${offer.trialText ? `${offer.trialText}, then ${price}` : price}. Renews automatically until you cancel.`;
}

export function describeSubscription(access: Access, now: Date): string {
  const { isPro, plan, inTrial, expiresAt } = access;
  if (!isPro) return formatRemainingRuns(access);
  const status = inTrial ? 'Free trial' : 'Active';
  // expiresAt is in the past during a billing grace period.
  const hasFutureExpiry = expiresAt !== null && new Date(expiresAt) > now;
  const period = hasFutureExpiry ? `${status} through ${formatDate(expiresAt, now)}` : status;
  return joinLabels([plan !== null && PLAN_LABELS[plan], period], ' · ');
}
