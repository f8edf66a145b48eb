import type { ChoiceTag, DebriefContent, Phase, Scores, Speaker, Tactic } from '@forthright/core';

import type { Scenario } from './scenario';

export type AttemptMode = 'scripted' | 'live';
export type AttemptStatus = 'inProgress' | 'ended' | 'debriefed' | 'abandoned';

export interface Attempt {
  id: string;
  scenarioId: string;
  mode: AttemptMode;
  status: AttemptStatus;
  /** Null for a first attempt, and after the parent is deleted. */
  parentAttemptId: string | null;
  /** Turns below this index are copies of the parent's. Null unless the attempt is a retry. */
  branchFromTurnIndex: number | null;
  /** A copy, so that the delta table survives the parent's deletion. Null unless the attempt is a retry. */
  parentScores: Scores | null;
  startedAt: string;
  endedAt: string | null;
  countsTowardQuota: boolean;
  draft: string;
}

export interface Turn {
  attemptId: string;
  index: number;
  speaker: Speaker;
  text: string;
  phase: Phase;
  /** Null on a counterpart turn, and on a live user turn that the relay has not tagged. */
  choiceTag: ChoiceTag | null;
  scriptNodeId: string | null;
  tactic: Tactic | null;
  /** True on the counterpart turn that closes the conversation. */
  isEnd: boolean;
  createdAt: string;
}

/** The fields of a turn that do not depend on where and when it is stored. */
export type TurnContent = Omit<Turn, 'attemptId' | 'index' | 'createdAt'>;

export interface Debrief extends DebriefContent {
  attemptId: string;
}

/** An attempt with everything that belongs to it. */
export interface AttemptDetail {
  attempt: Attempt;
  scenario: Scenario;
  turns: Turn[];
  debrief: Debrief | null;
}

export interface DebriefedAttemptDetail extends AttemptDetail {
  debrief: Debrief;
}

/** The fields of an attempt that a list row displays. */
export interface AttemptSummary extends Pick<
  Attempt,
  'id' | 'scenarioId' | 'mode' | 'status' | 'startedAt' | 'branchFromTurnIndex'
> {
  /** Creation order, and the paging cursor. Unlike startedAt, it does not depend on the device clock. */
  sequenceNumber: number;
  overall: number | null;
}
