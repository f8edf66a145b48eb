import {
  countCodePoints,
  DIFFICULTIES,
  MAX_GOAL_CODE_POINTS,
  MAX_PERSONA_NAME_CODE_POINTS,
  MAX_PUSHBACK_NOTES_CODE_POINTS,
} from '@forthright/core';
import { z } from 'zod';

import { CATEGORIES } from '@/types/scenario';

interface LengthRange {
  min: number;
  max: number;
}

/** In code points, after trimming. */
export const TEXT_FIELD_RANGES = {
  title: { min: 3, max: 60 },
  personaName: { min: 2, max: MAX_PERSONA_NAME_CODE_POINTS },
  personaBrief: { min: 2, max: 100 },
  goal: { min: 20, max: MAX_GOAL_CODE_POINTS },
  pushbackNotes: { min: 0, max: MAX_PUSHBACK_NOTES_CODE_POINTS },
} satisfies Record<string, LengthRange>;

export function formatLengthRange({ min, max }: LengthRange): string {
  return min === 0 ? `up to ${max} characters` : `${min} to ${max} characters`;
}

function createTextFieldSchema(range: LengthRange): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const codePointCount = countCodePoints(text);
      if (codePointCount < range.min || codePointCount > range.max) {
        context.addIssue({ code: 'custom', message: `Use ${formatLengthRange(range)}. You have ${codePointCount}.` });
      }
    });
}

export const customScenarioSchema = z.object({
  title: createTextFieldSchema(TEXT_FIELD_RANGES.title),
  personaName: createTextFieldSchema(TEXT_FIELD_RANGES.personaName),
  personaBrief: createTextFieldSchema(TEXT_FIELD_RANGES.personaBrief),
  goal: createTextFieldSchema(TEXT_FIELD_RANGES.goal),
  pushbackNotes: createTextFieldSchema(TEXT_FIELD_RANGES.pushbackNotes).transform((text) => text || null),
  category: z.enum(CATEGORIES),
  difficulty: z.literal(DIFFICULTIES),
});

export type CustomScenarioFormValues = z.input<typeof customScenarioSchema>;
