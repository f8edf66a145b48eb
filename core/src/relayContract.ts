import { z } from 'zod';

import {
  CHOICE_TAGS,
  DIFFICULTIES,
  KEY_TURN_DIRECTIONS,
  mapPhases,
  OUTCOMES,
  PHASES,
  SPEAKERS,
  TACTICS,
} from './domain';
import {
  MAX_COUNTERPART_LINE_WORDS,
  MAX_GOAL_CODE_POINTS,
  MAX_PERSONA_NAME_CODE_POINTS,
  MAX_PUSHBACK_NOTES_CODE_POINTS,
  MAX_TURN_COUNT,
  MAX_USER_TURN_CODE_POINTS,
} from './limits';
import { MAX_SCORE, MIN_SCORE } from './scoring';
import { countCodePoints, countWords } from './text';

export const INSTALL_ID_HEADER = 'x-install-id';
export const LIVE_TURN_PATH = '/live/turn';
export const LIVE_DEBRIEF_PATH = '/live/debrief';
export const PRIVACY_PAGE_PATH = '/privacy';
export const TERMS_PAGE_PATH = '/terms';

/** Bounds every text field that has no product limit of its own. */
const MAX_TEXT_CODE_POINTS = 1000;
const MAX_FACT_COUNT = 5;

/** A string has no more code points than UTF-16 code units, so most texts need no counting. */
function isWithinLimit(text: string, maxCodePoints: number): boolean {
  return text.length <= maxCodePoints || countCodePoints(text) <= maxCodePoints;
}

function createTextSchema(maxCodePoints: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .refine((text) => isWithinLimit(text, maxCodePoints), `expected at most ${maxCodePoints} code points`);
}

const textSchema = createTextSchema(MAX_TEXT_CODE_POINTS);
const phaseSchema = z.enum(PHASES);
const choiceTagSchema = z.enum(CHOICE_TAGS);
const scoreSchema = z.int().min(MIN_SCORE).max(MAX_SCORE);
const turnIndexSchema = z.int().min(0);

const transcriptTurnSchema = z
  .object({ speaker: z.enum(SPEAKERS), text: textSchema, phase: phaseSchema, choiceTag: choiceTagSchema.optional() })
  .refine((turn) => turn.speaker !== 'user' || isWithinLimit(turn.text, MAX_USER_TURN_CODE_POINTS), {
    path: ['text'],
    error: `expected at most ${MAX_USER_TURN_CODE_POINTS} code points in a user turn`,
  });
export type TranscriptTurn = z.infer<typeof transcriptTurnSchema>;

/** The body of both relay calls. */
export const liveRequestSchema = z.object({
  persona: z.object({ name: createTextSchema(MAX_PERSONA_NAME_CODE_POINTS), brief: textSchema }),
  goal: createTextSchema(MAX_GOAL_CODE_POINTS),
  notes: createTextSchema(MAX_PUSHBACK_NOTES_CODE_POINTS).or(z.literal('')).optional(),
  difficulty: z.literal(DIFFICULTIES).optional(),
  scenarioBrief: textSchema.optional(),
  facts: z.array(textSchema).max(MAX_FACT_COUNT).optional(),
  hiddenConcern: textSchema.optional(),
  transcript: z.array(transcriptTurnSchema).max(MAX_TURN_COUNT),
});
export type LiveRequest = z.infer<typeof liveRequestSchema>;

export const liveTurnRequestSchema = liveRequestSchema.refine(
  ({ transcript }) => transcript.at(-1)?.speaker === 'user',
  {
    path: ['transcript'],
    error: 'expected the last turn to be a user turn',
  },
);

export const liveDebriefRequestSchema = liveRequestSchema.refine(
  ({ transcript }) => transcript.some((turn) => turn.speaker === 'user'),
  { path: ['transcript'], error: 'expected at least one user turn' },
);

export const liveTurnResponseSchema = z.object({
  line: textSchema.refine(
    (line) => countWords(line) <= MAX_COUNTERPART_LINE_WORDS,
    `expected at most ${MAX_COUNTERPART_LINE_WORDS} words`,
  ),
  phase: phaseSchema,
  /** The tag of the last user turn in the request's transcript. */
  choiceTag: choiceTagSchema.optional(),
  tactic: z.enum(TACTICS).optional(),
  isEnd: z.boolean().optional(),
});
export type LiveTurnResponse = z.infer<typeof liveTurnResponseSchema>;

const turnReviewSchema = z.object({
  turnIndex: turnIndexSchema,
  choiceTag: choiceTagSchema,
  explanation: textSchema.optional(),
  suggestedLine: textSchema.optional(),
});
export type TurnReview = z.infer<typeof turnReviewSchema>;

export const debriefContentSchema = z.object({
  overall: scoreSchema,
  phaseScores: z.object(mapPhases(() => scoreSchema)),
  peoplePleasing: scoreSchema,
  clarity: scoreSchema,
  keyTurnIndex: turnIndexSchema,
  keyTurnDirection: z.enum(KEY_TURN_DIRECTIONS),
  explanation: textSchema,
  suggestedLine: textSchema,
  phaseNotes: z.object(mapPhases(() => z.string())),
  outcome: z.enum(OUTCOMES).optional(),
  counterpartConclusion: textSchema.optional(),
  turnReviews: z.array(turnReviewSchema).optional(),
});
/** A Debrief without its attemptId. */
export type DebriefContent = z.infer<typeof debriefContentSchema>;

/** Returns the debrief schema for one transcript: keyTurnIndex must refer to one of its user turns. */
export function createLiveDebriefResponseSchema(transcript: readonly TranscriptTurn[]): z.ZodType<DebriefContent> {
  return debriefContentSchema.superRefine(({ keyTurnIndex }, context) => {
    if (transcript[keyTurnIndex]?.speaker !== 'user') {
      context.addIssue({
        code: 'custom',
        path: ['keyTurnIndex'],
        message: `keyTurnIndex ${keyTurnIndex} does not refer to a user turn`,
      });
    }
  });
}

/** Names the first invalid field and its constraint. Zod's messages never quote the value, so the result can be logged. */
export function formatSchemaError({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.') || 'body'}: ${issue?.message}`;
}
