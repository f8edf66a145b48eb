import { PLAN_IDS, type PlanId } from '@/types/subscription';

/** Each plan is its own product because a Play Billing purchase does not identify its base plan. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'app.forthright.pro.yearly',
  monthly: 'app.forthright.pro.monthly',
};

export function findPlanId(productId: string): PlanId | null {
  return PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId) ?? null;
}
