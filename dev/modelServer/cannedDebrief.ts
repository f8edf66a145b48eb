import { findKeyTurn, isSameLine, type ChoiceTag, type Phase, type TaggedTurn } from '@forthright/core';

import { getChoiceTag } from './cannedTurn';
import type { ClosingOutcome, Conversation } from '../../relay/src/conversation/resistance';
import { getPermittedOutcome, planTurn } from '../../relay/src/conversation/turnPlan';
import type { DebriefOutput, ReviewOutput } from '../../relay/src/debrief/debriefResponse';

const EXPLANATIONS: Record<ChoiceTag, string> = {
  clear: 'You said it plainly and without an attack, so they had to answer the point itself.',
  soft: 'You softened the message until it sounded optional, and they took the way out that you offered.',
  vague: 'With no example, owner or date, they got to decide for themselves what you meant.',
  blaming: 'This was about who they are, so they defended themselves and stopped hearing the point.',
};

const SUGGESTED_LINES: Record<Phase, readonly [string, string]> = {
  opening: [
    "There's something that isn't working for me, and I'd like us to leave with a plan for it.",
    "This matters, so I'm going to say it directly, and then I want to hear your side.",
  ],
  facts: [
    'Let me give you the most recent example, and what it cost the team.',
    "I'll stick to what I saw myself this week, and why it's a problem.",
  ],
  listening: [
    "What's going on for you that I'm not seeing?",
    'My point still stands, and I want to understand. What makes this hard?',
  ],
  agreement: [
    "Let's start on Monday and sit down again on Friday to see how it went. Can you commit to that?",
    "I'll write down what we each do and by when, and we'll review it in two weeks.",
  ],
};

const PHASE_NOTES: Record<Phase, string> = {
  opening: 'Name the topic and why it matters in your first two sentences.',
  facts: 'One dated example and its effect is harder to argue with than a pattern.',
  listening: 'Ask an open question, then say back what you heard without dropping your point.',
  agreement: 'Close on who does what by when, and when you will look at it again.',
};

const CONCLUSIONS: Record<ClosingOutcome | 'none', string> = {
  agreed: 'They know what you expect and believe that you will follow up.',
  conceded: 'They believe that nothing has to change.',
  unresolved: 'They think it was a general chat that asked nothing of them.',
  escalated: 'They believe that you are against them.',
  none: 'They are still waiting to hear what happens next.',
};

function reviewTurn({ index, phase, choiceTag, text }: TaggedTurn & { text: string }): ReviewOutput {
  const [firstLine, secondLine] = SUGGESTED_LINES[phase];
  return {
    turnIndex: index,
    explanation: EXPLANATIONS[choiceTag],
    suggestedLine: isSameLine(firstLine, text) ? secondLine : firstLine,
  };
}

/** Returns what a model would output for the debrief of `conversation`. */
export function createCannedDebriefOutput({ difficulty, transcript }: Conversation): DebriefOutput {
  const userTurns = transcript.flatMap((turn, index) =>
    turn.speaker === 'user' ? { ...turn, index, choiceTag: getChoiceTag(turn) } : [],
  );
  const reviews = userTurns.map(reviewTurn);
  const keyTurnIndex = findKeyTurn(userTurns).index;
  const keyTurn = reviews.find((review) => review.turnIndex === keyTurnIndex);
  const lastTurn = userTurns.at(-1);
  if (!keyTurn || !lastTurn) throw new Error('transcript has no user turn');

  const outcome = getPermittedOutcome(planTurn({ difficulty, transcript: userTurns }), lastTurn.choiceTag) ?? 'none';
  return {
    tags: userTurns.map(({ index, choiceTag }) => ({ turnIndex: index, choiceTag })),
    keyTurn,
    reviews,
    phaseNotes: PHASE_NOTES,
    outcome,
    counterpartConclusion: CONCLUSIONS[outcome],
  };
}
