import { findCachedEntitlement } from '@/services/database/entitlementRepository';
import type { SqlConnection } from '@/services/database/SqlConnection';
import type { Attempt, AttemptMode } from '@/types/attempt';
import type { Scenario } from '@/types/scenario';
import { FREE_ENTITLEMENT, type Entitlement } from '@/types/subscription';

import { isEntitlementCacheFresh } from './entitlementCache';
import { getRemainingRunCount } from './quota';

/** The entitlement in effect, and the quota. */
export interface Access extends Entitlement {
  /** True when a cached entitlement exists but is no longer trusted, so that the user is treated as free. */
  isEntitlementStale: boolean;
  remainingRunCount: number;
}

type RunState = Pick<Attempt, 'mode' | 'countsTowardQuota'>;

/** The run requires Pro or a free run; the interface responds by opening the Paywall. */
export class AccessDeniedError extends Error {
  override name = 'AccessDeniedError';
}

export async function getAccess(connection: SqlConnection, now: Date): Promise<Access> {
  const cache = await findCachedEntitlement(connection);
  const isEntitlementStale = cache !== null && !isEntitlementCacheFresh(cache, now);
  const { isPro, plan, inTrial, expiresAt } = cache === null || isEntitlementStale ? FREE_ENTITLEMENT : cache;
  const remainingRunCount = await getRemainingRunCount(connection, now);
  return { isPro, plan, inTrial, expiresAt, isEntitlementStale, remainingRunCount };
}

export function isScenarioLocked(access: Access, scenario: Scenario): boolean {
  return !access.isPro && !scenario.freeUnlocked;
}

export function isProRequired(scenario: Scenario, mode: AttemptMode): boolean {
  return mode === 'live' || !scenario.freeUnlocked;
}

/** Decides whether a run may start or continue. Start, Resume, both retries and the first send depend on it. */
export function isRunAllowed(access: Access, scenario: Scenario, run: RunState): boolean {
  if (access.isPro || run.countsTowardQuota) return true;
  return !isProRequired(scenario, run.mode) && access.remainingRunCount > 0;
}

export async function assertRunAllowed(
  connection: SqlConnection,
  scenario: Scenario,
  run: RunState,
  now: Date,
): Promise<Access> {
  const access = await getAccess(connection, now);
  if (!isRunAllowed(access, scenario, run)) {
    throw new AccessDeniedError(
      `a ${run.mode} run of scenario "${scenario.id}" is denied; isPro is false and remainingRunCount is ${access.remainingRunCount}`,
    );
  }
  return access;
}
