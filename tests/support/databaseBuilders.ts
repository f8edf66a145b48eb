import type { ChoiceTag } from '@forthright/core';

import { createAttempt, planFirstAttempt, planRetryAttempt } from '@/features/conversation/attemptCreation';
import { computeScriptedDebrief } from '@/features/conversation/scripted/scriptedDebrief';
import { getNextScriptedTurn } from '@/features/conversation/scripted/scriptGraph';
import { storeCounterpartReply, storeUserTurn } from '@/features/conversation/turnStorage';
import { storeDebrief } from '@/features/debrief/debriefStorage';
import { getAttemptDetail } from '@/features/history/attemptQueries';
import { deleteAttempt } from '@/features/history/deletion';
import { loadScript } from '@/features/scenarios/scriptCatalog';
import { markAttemptEnded } from '@/services/database/attemptRepository';
import { findCustomScenario, insertCustomScenario } from '@/services/database/customScenarioRepository';
import type { Database } from '@/services/database/Database';
import { replaceCachedEntitlement } from '@/services/database/entitlementRepository';
import type { AttemptMode, DebriefedAttemptDetail } from '@/types/attempt';
import type { Entitlement } from '@/types/subscription';

import { buildDebrief, buildTurn, CUSTOM_SCENARIO_FIELDS, FREE_SCENARIO, NOW } from './databaseRecords';
import { parseTagInitials } from '../../dev/content/playScript';

export function readDetail(database: Database, attemptId: string) {
  return database.read((connection) => getAttemptDetail(connection, attemptId));
}

export function runSql(database: Database, sql: string) {
  return database.read((connection) => connection.getAllAsync(sql, []));
}

export function cacheEntitlement(database: Database, entitlement: Entitlement, now = NOW) {
  const cache = { ...entitlement, checkedAt: now.toISOString() };
  return database.write((connection) => replaceCachedEntitlement(connection, cache));
}

export function storeCustomScenario(database: Database, overrides = {}) {
  return database.write(async (connection) => {
    const scenarioId = await insertCustomScenario(connection, { ...CUSTOM_SCENARIO_FIELDS, ...overrides }, NOW);
    return (await findCustomScenario(connection, scenarioId))!;
  });
}

export function startAttempt(
  database: Database,
  { scenario = FREE_SCENARIO, mode = 'scripted' as AttemptMode, now = NOW } = {},
) {
  return database.write((connection) => createAttempt(connection, planFirstAttempt(scenario, mode), now));
}

/** Returns the ids, oldest first. */
export function startAttempts(database: Database, attemptCount: number, now = NOW) {
  return Promise.all(Array.from({ length: attemptCount }, () => startAttempt(database, { now })));
}

export async function startRetry(database: Database, parentId: string, branchFromTurnIndex: number, now = NOW) {
  const parent = (await readDetail(database, parentId)) as DebriefedAttemptDetail;
  return database.write((connection) => createAttempt(connection, planRetryAttempt(parent, branchFromTurnIndex), now));
}

export async function sendUserTurn(
  database: Database,
  attemptId: string,
  { text = 'A typed line.', choiceTag = 'clear' as ChoiceTag | null, now = NOW } = {},
) {
  const key = { attemptId, index: (await readDetail(database, attemptId)).turns.length };
  await database.write((connection) => storeUserTurn(connection, key, { text, choiceTag, remainingDraft: '' }, now));
}

/** A scripted attempt receives its script's next line, and a live attempt receives `liveReply`. */
export async function receiveReply(database: Database, attemptId: string, liveReply = { turn: buildTurn() }) {
  const { attempt, scenario, turns } = await readDetail(database, attemptId);
  const reply =
    attempt.mode === 'live' ? liveReply : { turn: getNextScriptedTurn(loadScript(scenario.scriptId), turns) };
  const key = { attemptId, index: turns.length };
  await database.write((connection) => storeCounterpartReply(connection, key, reply, NOW));
}

/** Sends one user turn per tag initial, and stores the reply to each. */
export async function playTurns(database: Database, attemptId: string, tagInitials: string, now = NOW) {
  for (const choiceTag of parseTagInitials(tagInitials)) {
    await sendUserTurn(database, attemptId, { choiceTag, now });
    await receiveReply(database, attemptId);
  }
}

/** Stores attempts in progress with one answered user turn each, and returns their ids. The user must be free. */
export async function storeCountedAttempts(database: Database, attemptCount: number, now = NOW) {
  const attemptIds = await startAttempts(database, attemptCount, now);
  for (const attemptId of attemptIds) await playTurns(database, attemptId, 'c', now);
  return attemptIds;
}

export function endAttempt(database: Database, attemptId: string) {
  return database.write((connection) => markAttemptEnded(connection, attemptId, NOW));
}

/** Ends the attempt. A scripted attempt receives its computed debrief, and a live attempt receives `liveDebrief`. */
export async function debriefAttempt(database: Database, attemptId: string, liveDebrief = buildDebrief()) {
  await endAttempt(database, attemptId);
  const { attempt, scenario, turns } = await readDetail(database, attemptId);
  const debrief = attempt.mode === 'live' ? liveDebrief : computeScriptedDebrief(loadScript(scenario.scriptId), turns);
  await database.write((connection) => storeDebrief(connection, attemptId, debrief));
}

export async function storeDebriefedAttempt(
  database: Database,
  tagInitials: string,
  options: Parameters<typeof startAttempt>[1] = {},
) {
  const attemptId = await startAttempt(database, options);
  await playTurns(database, attemptId, tagInitials, options.now);
  await debriefAttempt(database, attemptId);
  return attemptId;
}

export function deleteStoredAttempt(database: Database, attemptId: string, now = NOW) {
  return database.write((connection) => deleteAttempt(connection, attemptId, now));
}
