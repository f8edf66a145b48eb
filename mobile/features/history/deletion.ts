import { getQuotaWeek } from '@/features/subscription/quota';
import { abandonAttempt, deleteAllAttempts, purgeAbandonedAttempts } from '@/services/database/attemptRepository';
import { deleteAllCustomScenarios } from '@/services/database/customScenarioRepository';
import { resetSettings } from '@/services/database/settingsRepository';
import type { SqlConnection } from '@/services/database/SqlConnection';

/** Deletes the abandoned rows that the quota of the week containing `now` does not count. */
export async function purgeExpiredAttempts(connection: SqlConnection, now: Date): Promise<void> {
  await purgeAbandonedAttempts(connection, getQuotaWeek(now).start);
}

/** Deletes or discards an attempt. One that counts toward this week's quota leaves a bare row, so no run is refunded. */
export async function deleteAttempt(connection: SqlConnection, attemptId: string, now: Date): Promise<void> {
  await abandonAttempt(connection, attemptId);
  await purgeExpiredAttempts(connection, now);
}

/** Only the entitlement and onboardingDone remain. */
export async function deleteAllData(connection: SqlConnection): Promise<void> {
  await deleteAllAttempts(connection);
  await deleteAllCustomScenarios(connection);
  await resetSettings(connection);
}
