import { CHOICE_TAGS, PHASES, TACTICS, type LiveTurnResponse } from '@forthright/core';
import { z } from 'zod';

import { resolvePhase } from './phases';
import { getPermittedOutcome, type TurnPlan } from './turnPlan';
import { truncateLine } from '../sentences';

/** A model generates the fields in this order, so it commits to the tag and the tactic before it words the line. */
export const turnOutputSchema = z.object({
  choiceTag: z.enum(CHOICE_TAGS),
  // The tactic is only a label: an unknown one does not invalidate the line.
  tactic: z.enum([...TACTICS, 'none']).catch('none'),
  line: z.string(),
  phase: z.enum(PHASES),
  isEnd: z.boolean().catch(false),
});
export type TurnOutput = z.infer<typeof turnOutputSchema>;

/** Applies the rules that the model cannot override: the word limit, the phase order and the earliest end. */
export function buildTurnResponse(plan: TurnPlan, output: TurnOutput): LiveTurnResponse {
  const choiceTag = plan.storedTag ?? output.choiceTag;
  return {
    line: truncateLine(output.line),
    phase: resolvePhase(plan.allowedPhases, output.phase),
    choiceTag,
    tactic: output.tactic === 'none' ? undefined : output.tactic,
    isEnd: output.isEnd && getPermittedOutcome(plan, choiceTag) !== null,
  };
}
