import type { ChoiceTag } from '@forthright/core';

import { findAttemptDetail } from '@/features/history/attemptQueries';
import { assertRunAllowed } from '@/features/subscription/access';
import { markAttemptCounted, updateDraft } from '@/services/database/attemptRepository';
import type { SqlConnection } from '@/services/database/SqlConnection';
import { deleteTurnsAfter, insertTurn, updateChoiceTag } from '@/services/database/turnRepository';
import type { AttemptDetail, Turn } from '@/types/attempt';

import type { CounterpartReply } from './Counterpart';
import { canRetagTurn, canUserSpeak, createUserTurn, hasNewUserTurn, isAwaitingReply } from './turnRules';

type TurnKey = Pick<Turn, 'attemptId' | 'index'>;

export interface UserInput {
  text: string;
  choiceTag: ChoiceTag | null;
  /** The text that stays in the composer after this turn. */
  remainingDraft: string;
}

/** Returns null unless `key` identifies the next turn of an attempt in progress. */
async function findAppendTarget(connection: SqlConnection, key: TurnKey): Promise<AttemptDetail | null> {
  const detail = await findAttemptDetail(connection, key.attemptId);
  return detail?.attempt.status === 'inProgress' && detail.turns.length === key.index ? detail : null;
}

/**
 * Stores a user turn; a repeated call with the same `key` has no effect. The first new user turn
 * checks access, which can reject with AccessDeniedError, and counts the run of a free user.
 */
export async function storeUserTurn(
  connection: SqlConnection,
  key: TurnKey,
  input: UserInput,
  now: Date,
): Promise<void> {
  const detail = await findAppendTarget(connection, key);
  if (!detail || !canUserSpeak(detail.turns)) return;

  if (!hasNewUserTurn(detail)) {
    const access = await assertRunAllowed(connection, detail.scenario, detail.attempt, now);
    if (!access.isPro) await markAttemptCounted(connection, key.attemptId, now);
  }
  const turn = createUserTurn(detail.turns, input.text, input.choiceTag);
  await insertTurn(connection, { ...turn, ...key, createdAt: now.toISOString() });
  await updateDraft(connection, key.attemptId, input.remainingDraft);
}

/** Stores a reply. Drops one that arrives after the attempt was ended, discarded or answered. */
export async function storeCounterpartReply(
  connection: SqlConnection,
  key: TurnKey,
  reply: CounterpartReply,
  now: Date,
): Promise<void> {
  const detail = await findAppendTarget(connection, key);
  if (!detail || !isAwaitingReply(detail.turns)) return;

  if (reply.userChoiceTag) await updateChoiceTag(connection, key.attemptId, key.index - 1, reply.userChoiceTag);
  await insertTurn(connection, { ...reply.turn, ...key, createdAt: now.toISOString() });
}

/** Changes the tag of the user turn at `key` and deletes its reply, so that the turn awaits a new one. */
export async function retagUserTurn(connection: SqlConnection, key: TurnKey, choiceTag: ChoiceTag): Promise<void> {
  const detail = await findAttemptDetail(connection, key.attemptId);
  if (!detail || !canRetagTurn(detail, key.index)) return;

  await updateChoiceTag(connection, key.attemptId, key.index, choiceTag);
  await deleteTurnsAfter(connection, key.attemptId, key.index);
}
