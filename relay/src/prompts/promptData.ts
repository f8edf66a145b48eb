import type { LiveRequest, TranscriptTurn } from '@forthright/core';

export interface PromptData {
  scenario: Omit<LiveRequest, 'hiddenConcern' | 'transcript'>;
  transcript: (TranscriptTurn & { index: number })[];
}

/** Omits hiddenConcern: a model cannot disclose what it was not given. */
export function buildPromptData(request: LiveRequest): PromptData {
  const { persona, scenarioBrief, facts, goal, notes, difficulty, transcript } = request;
  return {
    scenario: { persona, scenarioBrief, facts, goal, notes, difficulty },
    transcript: transcript.map(({ speaker, phase, text, choiceTag }, index) => ({
      index,
      speaker,
      phase,
      text,
      choiceTag,
    })),
  };
}
