import { isSameLine, type Phase, type Tactic } from '@forthright/core';

import type { DebriefedAttemptDetail, Turn } from '@/types/attempt';

import { getReviewedTurns } from './reviewedTurns';

export interface PrepCardEntry {
  /** The counterpart line that `text` answers. */
  pushback?: string;
  text: string;
}

export interface PrepCardSection {
  title: string;
  entries: PrepCardEntry[];
}

export interface PrepCard {
  title: string;
  goal: string;
  sections: PrepCardSection[];
}

interface PreparedLine {
  text: string;
  phase: Phase;
  answeredTurn: Turn | undefined;
}

/** Keeps each clear line, replaces any other with its suggested line, and omits a line that has none. */
function getPreparedLines({ debrief, turns }: DebriefedAttemptDetail): PreparedLine[] {
  return getReviewedTurns(debrief, turns).flatMap(({ turn, answeredTurn, suggestedLine }) => {
    const text = turn.choiceTag === 'clear' ? turn.text : suggestedLine;
    return text === undefined ? [] : { text, phase: turn.phase, answeredTurn };
  });
}

function selectFirstAnswerPerTactic(lines: readonly PreparedLine[]): PreparedLine[] {
  const answerByTactic = new Map<Tactic, PreparedLine>();
  for (const line of lines) {
    const tactic = line.answeredTurn?.tactic;
    if (tactic && !answerByTactic.has(tactic)) answerByTactic.set(tactic, line);
  }
  return [...answerByTactic.values()];
}

function removeRepeatedLines(lines: readonly PreparedLine[]): PreparedLine[] {
  return lines.filter((line) => lines.find(({ text }) => isSameLine(text, line.text)) === line);
}

/** No line appears twice. Any line but the opening, a fact, and the first and last request can move to the pushback. */
export function buildPrepCard(detail: DebriefedAttemptDetail): PrepCard {
  const lines = getPreparedLines(detail);
  const openingLines = lines.filter((line) => line.phase === 'opening').slice(0, 1);
  const factLines = lines.filter((line) => line.phase === 'facts');
  const requestLines = lines.filter((line) => line.phase === 'agreement');
  const fixedLines = [...openingLines, ...factLines, requestLines.at(0), requestLines.at(-1)];
  const answers = selectFirstAnswerPerTactic(lines.filter((line) => !fixedLines.includes(line)));

  const createEntries = (phaseLines: PreparedLine[]): PrepCardEntry[] =>
    removeRepeatedLines(phaseLines)
      .filter((line) => !answers.includes(line))
      .map(({ text }) => ({ text }));

  const sections: PrepCardSection[] = [
    { title: 'My opening', entries: createEntries(openingLines) },
    { title: 'My facts', entries: createEntries(factLines) },
    {
      title: 'Pushback to expect',
      entries: answers.map(({ text, answeredTurn }) => ({ pushback: answeredTurn?.text, text })),
    },
    { title: "What I'm asking for", entries: createEntries(requestLines) },
  ];
  return {
    title: detail.scenario.title,
    goal: detail.scenario.goal,
    sections: sections.filter((section) => section.entries.length > 0),
  };
}

function formatEntry({ pushback, text }: PrepCardEntry): string {
  return pushback === undefined ? `- ${text}` : `- They say: ${pushback}\n  I say: ${text}`;
}

export function formatPrepCard({ title, goal, sections }: PrepCard): string {
  const sectionTexts = sections.map((section) => [section.title, ...section.entries.map(formatEntry)].join('\n'));
  return [title, `My goal\n${goal}`, ...sectionTexts].join('\n\n');
}
