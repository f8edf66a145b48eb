import type { LiveRequest } from '@forthright/core';

import { RelayError, type RelayClient } from '@/services/relay/RelayClient';
import type { TurnContent } from '@/types/attempt';
import type { Scenario } from '@/types/scenario';

import type { Counterpart } from '../Counterpart';

/** The relay receives these fields and the install id, and nothing else. */
function createLiveRequest(scenario: Scenario, turns: readonly TurnContent[]): LiveRequest {
  return {
    persona: { name: scenario.personaName, brief: scenario.personaBrief },
    goal: scenario.goal,
    notes: scenario.pushbackNotes ?? undefined,
    difficulty: scenario.difficulty,
    scenarioBrief: scenario.scenarioBrief,
    facts: scenario.facts,
    hiddenConcern: scenario.hiddenConcern,
    transcript: turns.map(({ speaker, text, phase, choiceTag }) => ({
      speaker,
      text,
      phase,
      choiceTag: choiceTag ?? undefined,
    })),
  };
}

/**
 * Invalid model output arrives as an invalid body or as status 502, and a second request can succeed.
 * After a timeout or a rate limit, a second request would only prolong the wait.
 */
function isRetryable(error: unknown): boolean {
  return error instanceof RelayError && (error.kind === 'invalidResponse' || error.kind === 'errorStatus');
}

export function createLiveCounterpart(relayClient: RelayClient, scenario: Scenario, installId: string): Counterpart {
  return {
    async getNextTurn(turns) {
      const response = await relayClient.requestTurn(createLiveRequest(scenario, turns), installId);
      return {
        userChoiceTag: response.choiceTag,
        turn: {
          speaker: 'counterpart',
          text: response.line,
          phase: response.phase,
          choiceTag: null,
          scriptNodeId: null,
          tactic: response.tactic ?? null,
          isEnd: response.isEnd ?? false,
        },
      };
    },

    async buildDebrief(turns) {
      const request = createLiveRequest(scenario, turns);
      try {
        return await relayClient.requestDebrief(request, installId);
      } catch (error) {
        if (!isRetryable(error)) throw error;
        return relayClient.requestDebrief(request, installId);
      }
    },
  };
}
