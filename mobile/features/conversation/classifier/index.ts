import type { ChoiceTag, Phase } from '@forthright/core';

export interface TurnClassification {
  /** All four tags, nearest first. */
  rankedTags: ChoiceTag[];
  /** When false, the caller asks the user which choice is closest. */
  isConfident: boolean;
}

const CUE_PATTERNS: [ChoiceTag, RegExp][] = [
  ['clear', /\b(i need|i want|i cant|by \w+day|on \w+day|tell me|what happened|the answer is no|sounds like)\b/g],
  ['soft', /\b(sorry|my fault|dont worry|no worries|never mind|big deal|no pressure|ill do it|if thats ok)\b/g],
  ['vague', /\b(things|stuff|people|generally|in general|sometime|at some point|going forward|step up)\b/g],
  ['blaming', /\b(you always|you never|your fault|lazy|careless|excuses|dont care|sick of|wrong with you)\b/g],
];

export function classifyUserTurn(text: string, _phase: Phase): TurnClassification {
  const normalizedText = text.toLowerCase().replace(/['‘’]/g, '').replace(/\s+/g, ' ');
  const matches = CUE_PATTERNS.map(([tag, pattern]) => ({ tag, count: normalizedText.match(pattern)?.length ?? 0 }));
  matches.sort((left, right) => right.count - left.count);
  return {
    rankedTags: matches.map(({ tag }) => tag),
    isConfident: matches.filter(({ count }) => count > 0).length === 1,
  };
}
