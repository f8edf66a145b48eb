import type { ChoiceTag, DebriefContent } from '@forthright/core';

import type { TurnContent } from '@/types/attempt';

export interface CounterpartReply {
  turn: TurnContent;
  /** The tag of the user turn that `turn` answers, where the counterpart assigns it. */
  userChoiceTag?: ChoiceTag;
}

/** The other side of a conversation, scripted or live. */
export interface Counterpart {
  getNextTurn(turns: readonly TurnContent[]): Promise<CounterpartReply>;
  buildDebrief(turns: readonly TurnContent[]): Promise<DebriefContent>;
}
