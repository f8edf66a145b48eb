import { CHOICE_TAGS, type ChoiceTag } from '@forthright/core';

import { getChoice, getNextScriptedTurn, traceScriptPath } from '@/features/conversation/scripted/scriptGraph';
import { createUserTurn } from '@/features/conversation/turnRules';
import type { TurnContent } from '@/types/attempt';
import type { Script } from '@/types/script';

/** Parses one initial per tag: "csvb" is clear, soft, vague, blaming. */
export function parseTagInitials(initials: string): ChoiceTag[] {
  return Array.from(initials, (initial) => {
    const tag = CHOICE_TAGS.find((candidate) => candidate.startsWith(initial));
    if (!tag) throw new Error(`"${initials}" contains "${initial}"; expected c, s, v or b`);
    return tag;
  });
}

/** Returns the transcript of a user who selects the choice with each of `tags` in order. */
export function playScript(script: Script, tags: readonly ChoiceTag[]): TurnContent[] {
  const turns = [getNextScriptedTurn(script, [])];
  for (const tag of tags) {
    const choice = getChoice(traceScriptPath(script, turns).currentNode, tag);
    turns.push(createUserTurn(turns, choice.text, tag));
    turns.push(getNextScriptedTurn(script, turns));
  }
  return turns;
}
