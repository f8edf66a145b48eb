import { daysInWeek } from 'date-fns/constants';
import { formatDuration } from 'date-fns/formatDuration';

import type { StoreOffer, StorePricingPhase } from '@/modules/store-billing';
import type { Offer, PlanId } from '@/types/subscription';

import { PRODUCT_IDS } from './storeProducts';

export interface SelectedOffer {
  offer: Offer;
  offerToken: string | null;
}

const ISO_PERIOD_PATTERN = /^P(?=\d)(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

/** Selects the plan's free trial if the user is eligible for one, and otherwise its regular price. */
export function selectOffer(storeOffers: StoreOffer[], planId: PlanId): SelectedOffer | null {
  const candidates = storeOffers
    .filter(({ productId }) => productId === PRODUCT_IDS[planId])
    .flatMap((storeOffer) => parseStoreOffer(storeOffer, planId) ?? []);
  return candidates.find(({ offer }) => offer.trialText !== null) ?? candidates[0] ?? null;
}

/** Returns null for terms that an Offer cannot state: a discounted phase, or a trial of unknown length. */
function parseStoreOffer({ pricingPhases, offerToken }: StoreOffer, planId: PlanId): SelectedOffer | null {
  const recurringPhase = pricingPhases.at(-1);
  const introductoryPhases = pricingPhases.slice(0, -1);
  if (!recurringPhase || introductoryPhases.some((phase) => !phase.isFree)) return null;

  const [trialPhase] = introductoryPhases;
  const trialText = trialPhase ? formatTrialText(trialPhase) : null;
  if (trialPhase && !trialText) return null;

  return { offer: { planId, priceText: recurringPhase.priceText, trialText }, offerToken: offerToken ?? null };
}

/** Weeks become days, because the stores report the same trial as either P1W or P7D. */
function formatTrialText({ period, periodCount }: StorePricingPhase): string | null {
  const match = ISO_PERIOD_PATTERN.exec(period);
  if (!match) return null;

  const [years = 0, months = 0, weeks = 0, days = 0] = match
    .slice(1)
    .map((digits = '0') => Number(digits) * Math.max(periodCount, 1));
  return `${formatDuration({ years, months, days: weeks * daysInWeek + days })} free`;
}
