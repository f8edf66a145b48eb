import type { ChoiceTag, LiveRequest, Phase, Speaker } from '@forthright/core';

/** A row, because field names would be repeated in up to 40 turns of every model request. */
type TranscriptRow = [index: number, speaker: Speaker, phase: Phase, text: string, choiceTag?: ChoiceTag];

export interface PromptData {
  scenario: Omit<LiveRequest, 'hiddenConcern' | 'transcript'>;
  transcript: TranscriptRow[];
}

/** Omits hiddenConcern: a model cannot disclose what it was not given. */
export function buildPromptData(request: LiveRequest): PromptData {
  const { persona, scenarioBrief, facts, goal, notes, difficulty, transcript } = request;
  return {
    scenario: { persona, scenarioBrief, facts, goal, notes, difficulty },
    transcript: transcript.map(({ speaker, phase, text, choiceTag }, index) =>
      choiceTag ? [index, speaker, phase, text, choiceTag] : [index, speaker, phase, text],
    ),
  };
}
