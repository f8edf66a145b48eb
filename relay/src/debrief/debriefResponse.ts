import {
  CHOICE_TAGS,
  computeLiveScores,
  isSameLine,
  mapPhases,
  OUTCOMES,
  SWING_BY_TAG,
  type DebriefContent,
  type Outcome,
  type TaggedTurn,
  type TranscriptTurn,
  type TurnReview,
} from '@forthright/core';
import { z } from 'zod';

import { AGREEMENT_LEVEL, computeCounterpartState, type Conversation } from '../conversation/resistance';
import { HttpError } from '../HttpError';
import { getFirstSentence } from '../sentences';

export const MAX_REVIEW_COUNT = 5;

const reviewSchema = z.object({
  turnIndex: z.number(),
  explanation: z.string().trim(),
  suggestedLine: z.string().trim(),
});
export type ReviewOutput = z.infer<typeof reviewSchema>;

export const debriefOutputSchema = z.object({
  tags: z.array(z.object({ turnIndex: z.number(), choiceTag: z.enum(CHOICE_TAGS) })),
  keyTurn: reviewSchema,
  reviews: z.array(reviewSchema),
  phaseNotes: z.object(mapPhases(() => z.string().trim())),
  outcome: z.enum([...OUTCOMES, 'none']).catch('none'),
  counterpartConclusion: z.string().trim(),
});
export type DebriefOutput = z.infer<typeof debriefOutputSchema>;

type TaggedUserTurn = TaggedTurn & TranscriptTurn;

/** A tag in the transcript wins, so that a retry's delta reflects only the lines that changed. */
function tagUserTurns(transcript: readonly TranscriptTurn[], tags: DebriefOutput['tags']): TaggedUserTurn[] {
  const userTurns: TaggedUserTurn[] = [];
  for (const [index, { speaker, text, phase, choiceTag: storedTag }] of transcript.entries()) {
    if (speaker !== 'user') continue;
    const choiceTag = storedTag ?? tags.find((tag) => tag.turnIndex === index)?.choiceTag;
    if (!choiceTag) throw new HttpError(502, `model output has no tag for user turn ${index}`);
    userTurns.push({ index, speaker, text, phase, choiceTag });
  }
  return userTurns;
}

/** Returns the first complete review of `turn` that suggests something other than the user's own line. */
function findReview(turn: TaggedUserTurn, reviews: readonly ReviewOutput[]): ReviewOutput | undefined {
  return reviews.find(
    ({ turnIndex, explanation, suggestedLine }) =>
      turnIndex === turn.index && explanation !== '' && suggestedLine !== '' && !isSameLine(suggestedLine, turn.text),
  );
}

/** Returns a tag for every user turn. Of the reviewed turns, those that lost the most points keep their texts. */
function buildTurnReviews(userTurns: readonly TaggedUserTurn[], reviews: readonly ReviewOutput[]): TurnReview[] {
  const selectedReviews = [...userTurns]
    .sort((first, second) => SWING_BY_TAG[first.choiceTag] - SWING_BY_TAG[second.choiceTag])
    .map((turn) => findReview(turn, reviews))
    .filter((review) => review !== undefined)
    .slice(0, MAX_REVIEW_COUNT);
  return userTurns.map(({ index, choiceTag }) => ({
    turnIndex: index,
    choiceTag,
    ...selectedReviews.find((review) => review.turnIndex === index),
  }));
}

/** A user can concede or escalate in any phase. The other outcomes require that the agreement phase was reached. */
function resolveOutcome(conversation: Conversation, outcome: DebriefOutput['outcome']): Outcome | undefined {
  if (outcome === 'conceded' || outcome === 'escalated') return outcome;
  if (outcome === 'none' || !conversation.transcript.some((turn) => turn.phase === 'agreement')) return undefined;
  const isAgreementUnearned =
    outcome === 'agreed' && computeCounterpartState(conversation).resistanceLevel > AGREEMENT_LEVEL;
  return isAgreementUnearned ? 'partial' : outcome;
}

/** Combines the model's tags and texts with scores that are computed from the tags. */
export function buildDebriefResponse({ difficulty, transcript }: Conversation, output: DebriefOutput): DebriefContent {
  const userTurns = tagUserTurns(transcript, output.tags);
  const keyTurn = userTurns.find((turn) => turn.index === output.keyTurn.turnIndex);
  if (!keyTurn) {
    throw new HttpError(502, `model output keyTurn.turnIndex ${output.keyTurn.turnIndex} is not a user turn`);
  }
  const reviews = [output.keyTurn, ...output.reviews];
  const keyReview = findReview(keyTurn, reviews);
  if (!keyReview) {
    throw new HttpError(502, `model output has no explanation with a new suggestedLine for turn ${keyTurn.index}`);
  }

  return {
    keyTurnIndex: keyTurn.index,
    keyTurnDirection: keyTurn.choiceTag === 'clear' ? 'won' : 'lost',
    explanation: keyReview.explanation,
    suggestedLine: keyReview.suggestedLine,
    phaseNotes: output.phaseNotes,
    outcome: resolveOutcome({ difficulty, transcript: userTurns }, output.outcome),
    counterpartConclusion: getFirstSentence(output.counterpartConclusion) || undefined,
    turnReviews: buildTurnReviews(userTurns, reviews),
    ...computeLiveScores(userTurns),
  };
}
