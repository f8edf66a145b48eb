import type { ChoiceTag, Outcome, Phase, Tactic } from '@forthright/core';

export interface ScriptChoice {
  text: string;
  tag: ChoiceTag;
  next: string;
  explanation: string;
}

export interface ScriptNode {
  id: string;
  scriptId: string;
  counterpartLine: string;
  phase: Phase;
  choices: ScriptChoice[];
  isEnd: boolean;
  /** Present where the counterpart resists. */
  tactic?: Tactic;
  /** A second clear wording. Present on every non-final node. */
  alternativeLine?: string;
  /** Present on every final node. */
  outcome?: Outcome;
  /** Present on every final node. */
  counterpartConclusion?: string;
}

export interface Script {
  id: string;
  startNodeId: string;
  phaseNotes: Record<Phase, string>;
  nodes: ScriptNode[];
}
