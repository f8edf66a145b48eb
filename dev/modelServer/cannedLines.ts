import type { ChoiceTag, Phase } from '@forthright/core';

import type { ClosingOutcome } from '../../relay/src/conversation/resistance';
import type { TurnOutput } from '../../relay/src/conversation/turnResponse';

export type CannedLine = Pick<TurnOutput, 'tactic' | 'line'>;
/** At least two, so that no line has to follow itself. */
export type CannedLines = readonly [CannedLine, CannedLine, ...CannedLine[]];

/** Replies by the phase and the tag of the user turn that they answer. None names a scenario's people or facts. */
export const CANNED_LINES: Record<Phase, Record<ChoiceTag, CannedLines>> = {
  opening: {
    clear: [
      { tactic: 'minimizing', line: 'Okay. That sounds more serious than I expected. Is it really that big a deal?' },
      { tactic: 'denial', line: "I hear you, but I don't see it that way. What exactly are you basing this on?" },
    ],
    soft: [
      { tactic: 'minimizing', line: "Oh, good. You had me worried. If it's nothing major, can we keep it quick?" },
      { tactic: 'flattery', line: "See, that's what I like about you. You never make a thing out of stuff like this." },
    ],
    vague: [
      { tactic: 'deflection', line: "Sure, it's been a strange few weeks for everybody. Is this about the workload?" },
      { tactic: 'denial', line: "I'm not sure what you're getting at. From where I sit, things are going fine." },
    ],
    blaming: [
      { tactic: 'counterAttack', line: "Wow. I've barely sat down, and you've already made up your mind about me." },
      { tactic: 'counterAttack', line: "If you're going to talk to me like that, you'd better be able to back it up." },
    ],
  },
  facts: {
    clear: [
      { tactic: 'comparison', line: "All right, I can't argue with that part. But would you say this to anyone else?" },
      { tactic: 'deflection', line: "That's how it looks from your side. You haven't asked how it looks from mine." },
    ],
    soft: [
      { tactic: 'minimizing', line: "Right, so even you don't think it's a real problem. Why change anything?" },
      { tactic: 'guilt', line: "Thanks for saying that. With all I've got going on, it stung that you brought it up." },
    ],
    vague: [
      { tactic: 'sourceChallenge', line: 'Is that coming from you, or from someone else? Give me one real example.' },
      { tactic: 'deflection', line: 'That could describe half the people here. It sounds like a process thing to me.' },
    ],
    blaming: [
      {
        tactic: 'denial',
        line: "That's not fair, and it's not true. You're skipping every time I came through for you.",
      },
      { tactic: 'counterAttack', line: "Do you want to go over your record too? Because I've been keeping quiet." },
    ],
  },
  listening: {
    clear: [
      { tactic: 'deflection', line: "There's a bit more to it than I've said. I'm not sure telling you would help." },
      { tactic: 'none', line: "Honestly? I said yes to more than I can deliver, and I didn't want anyone to see it." },
    ],
    soft: [
      {
        tactic: 'exceptionRequest',
        line: "I knew you'd understand. So we can leave things as they are, just for now?",
      },
      { tactic: 'guilt', line: 'It has been a lot. If you could take this one on yourself, that would really help.' },
    ],
    vague: [
      { tactic: 'silence', line: "I don't know what you want me to say. It's fine. Everything's fine." },
      { tactic: 'falseAgreement', line: 'Yeah, totally. We could all communicate better. Was there anything else?' },
    ],
    blaming: [
      { tactic: 'silence', line: "I was about to tell you what's going on. Forget it." },
      { tactic: 'counterAttack', line: "You're not asking, you're telling. This is why people don't come to you." },
    ],
  },
  agreement: {
    clear: [
      {
        tactic: 'bargaining',
        line: 'I could live with part of that. What if we hold off on the rest until next month?',
      },
      { tactic: 'exceptionRequest', line: "And if something urgent comes up? You'd make an exception then, right?" },
      {
        tactic: 'bargaining',
        line: "You're really not moving on this. Do we need the check-in, or is my word enough?",
      },
    ],
    soft: [
      { tactic: 'bargaining', line: "Great, so it's more of a nice-to-have. And you'll cover it if I can't?" },
      { tactic: 'flattery', line: "You're the best. Let's not put a date on it, then. No need for the pressure." },
    ],
    vague: [
      { tactic: 'falseAgreement', line: "Absolutely. I'll keep it in mind, and we'll see how things go." },
      { tactic: 'falseAgreement', line: 'Sounds good in principle. We can work out the details sometime.' },
    ],
    blaming: [
      { tactic: 'escalation', line: 'Is that a threat? Because if it is, I want someone else in the room.' },
      { tactic: 'silence', line: 'Whatever you say. Put it in an email.' },
    ],
  },
};

export const CLOSING_LINES: Record<ClosingOutcome, string> = {
  agreed: "Okay. I don't love it, but it's fair. We'll do it the way you said, and look at it again when we check in.",
  conceded: "Perfect, so we'll keep things the way they are. I'm glad we talked. I've got to run.",
  unresolved: "Sure. Good chat. Let's pick it up again at some point. I'm late for my next thing.",
  escalated: "I'm done here. If we talk about this again, it'll be with HR in the room.",
};
