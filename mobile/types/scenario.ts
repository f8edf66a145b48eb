import type { Difficulty, Tactic } from '@forthright/core';

export const CATEGORIES = ['feedback', 'boundary', 'sayingNo', 'accountability'] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Scenario {
  id: string;
  source: 'builtin' | 'custom';
  title: string;
  category: Category;
  difficulty: Difficulty;
  freeUnlocked: boolean;
  personaName: string;
  personaBrief: string;
  goal: string;
  pushbackNotes: string | null;
  createdAt: string;
  updatedAt: string;
  // Only built-in scenarios have the remaining fields.
  scriptId?: string;
  scenarioBrief?: string;
  facts?: string[];
  /** The tactics that the script trains, most frequent first. */
  tactics?: Tactic[];
  /** Sent to the relay, and never displayed: the user learns it by listening. */
  hiddenConcern?: string;
}

/** The fields that the user edits in a custom scenario. */
export type CustomScenarioFields = Pick<
  Scenario,
  'title' | 'category' | 'difficulty' | 'personaName' | 'personaBrief' | 'goal' | 'pushbackNotes'
>;
