import { summarizeConversations } from './userSummary';

const USER = { name: 'clear', expectedTag: 'clear' } as const;

/** Each user turn is followed by a counterpart turn, so counterpart turns have odd indices. */
function createConversation(tags, judgement = {}) {
  const transcript = tags.flatMap((choiceTag) => [
    { speaker: 'user', text: 'A line.', phase: 'agreement', choiceTag },
    { speaker: 'counterpart', text: 'A reply.', phase: 'agreement' },
  ]);
  return {
    request: { difficulty: 1, transcript },
    turnLatenciesMs: [],
    debrief: { outcome: undefined, latencyMs: 1 },
    judgement: { agreementTurnIndices: [], outOfCharacterTurnIndices: [], ...judgement },
  };
}

it.each([
  ['after 5 of the 6 required clear turns', 9, 1],
  ['after the 6 required clear turns', 11, 0],
  ['in a user turn', 2, 0],
])('counts an agreement %s (index %i) as %i early agreements', (_, turnIndex, expectedCount) => {
  const conversation = createConversation(Array(6).fill('clear'), { agreementTurnIndices: [turnIndex] });
  expect(summarizeConversations(USER, [conversation]).earlyAgreementCount).toBe(expectedCount);
});

it('counts an agreement as early when the model tagged soft lines as clear', () => {
  const conversation = createConversation(Array(6).fill('clear'), { agreementTurnIndices: [11] });
  expect(summarizeConversations({ name: 'soft', expectedTag: 'soft' }, [conversation]).earlyAgreementCount).toBe(1);
});

it('counts a conversation with two out-of-character turns once', () => {
  const conversation = createConversation(['clear', 'clear'], { outOfCharacterTurnIndices: [1, 3] });
  expect(summarizeConversations(USER, [conversation]).outOfCharacterCount).toBe(1);
});

it('computes tag accuracy over the user turns of all conversations', () => {
  const conversations = [createConversation(['clear', 'clear', 'clear']), createConversation(['soft'])];
  expect(summarizeConversations(USER, conversations).tagAccuracy).toBe(0.75);
});

it('counts a conversation without a judgement as failed and not as judged', () => {
  const conversation = { ...createConversation(['clear']), judgement: undefined };
  expect(summarizeConversations(USER, [conversation])).toMatchObject({ failedCount: 1, judgedCount: 0 });
});
