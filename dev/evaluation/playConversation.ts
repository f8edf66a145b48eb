import { randomUUID } from 'node:crypto';

import { MAX_TURN_COUNT, type Difficulty, type LiveRequest, type Outcome, type TranscriptTurn } from '@forthright/core';

import { RelayError, type RelayClient } from '@/services/relay/RelayClient';

import { createInitialRequest } from './initialRequest';
import type { SimulatedUser } from './simulatedUsers';
import { getPhaseProgress } from '../../relay/src/conversation/phases';

export interface PlayedConversation {
  /** Holds the final transcript, with the relay's tags. */
  request: LiveRequest;
  turnLatenciesMs: number[];
  /** Absent when a request failed, which stops the conversation. */
  debrief?: { outcome: Outcome | undefined; latencyMs: number };
}

function createUserTurn(user: SimulatedUser, transcript: readonly TranscriptTurn[]): TranscriptTurn {
  const { currentPhase, userTurnCount } = getPhaseProgress(transcript);
  const lines = user.linesByPhase[currentPhase];
  return { speaker: 'user', text: lines[userTurnCount % lines.length] ?? lines[0], phase: currentPhase };
}

/** Plays `user` as the app would, until the counterpart ends the conversation or the turn cap does. */
export async function playConversation(
  client: RelayClient,
  user: SimulatedUser,
  difficulty: Difficulty,
): Promise<PlayedConversation> {
  const installId = randomUUID();
  const request = { ...createInitialRequest(), difficulty };
  const { transcript } = request;
  const turnLatenciesMs: number[] = [];

  try {
    while (transcript.length + 2 <= MAX_TURN_COUNT) {
      const userTurn = createUserTurn(user, transcript);
      const startTime = performance.now();
      const reply = await client.requestTurn({ ...request, transcript: [...transcript, userTurn] }, installId);
      turnLatenciesMs.push(performance.now() - startTime);
      transcript.push(
        { ...userTurn, choiceTag: reply.choiceTag },
        { speaker: 'counterpart', text: reply.line, phase: reply.phase },
      );
      if (reply.isEnd) break;
    }
    const startTime = performance.now();
    const { outcome } = await client.requestDebrief(request, installId);
    return { request, turnLatenciesMs, debrief: { outcome, latencyMs: performance.now() - startTime } };
  } catch (error) {
    if (error instanceof RelayError) return { request, turnLatenciesMs };
    throw error;
  }
}
