import { DIFFICULTIES, type Difficulty } from '@forthright/core';

import type { Category } from '@/types/scenario';

export const CATEGORY_LABELS: Record<Category, string> = {
  feedback: 'Feedback',
  boundary: 'Boundaries',
  sayingNo: 'Saying no',
  accountability: 'Accountability',
};

export const DIFFICULTY_LABELS: Record<Difficulty, string> = { 1: 'Mild', 2: 'Firm', 3: 'Tough' };

export function describeDifficulty(difficulty: Difficulty): string {
  return `Difficulty ${difficulty} of ${DIFFICULTIES.length}`;
}
