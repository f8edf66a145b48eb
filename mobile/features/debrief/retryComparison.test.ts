import { findRetryComparison } from './retryComparison';
import { buildTurns } from '../../../tests/support/databaseRecords';

const buildTranscript = (texts) => buildTurns(texts.map((text) => ({ text })));

const PARENT_TEXTS = ['Hi.', 'Sorry.', 'For what?', 'Never mind.', 'Great.'];

function compareRetry(texts, branchFromTurnIndex) {
  return findRetryComparison(buildTranscript(PARENT_TEXTS), {
    attempt: { branchFromTurnIndex },
    turns: buildTranscript(texts),
  });
}

describe('findRetryComparison', () => {
  it('pairs the old line and the new line with their reactions', () => {
    expect(compareRetry(['Hi.', 'Sorry.', 'For what?', 'It was late.', 'Oh.'], 3)).toMatchObject({
      before: { userTurn: { text: 'Never mind.' }, reaction: { text: 'Great.' } },
      after: { userTurn: { text: 'It was late.' }, reaction: { text: 'Oh.' } },
    });
  });

  it('skips a new line that repeats the line of the parent', () => {
    expect(compareRetry(['Hi.', 'sorry', 'For what?', 'It was late.', 'Oh.'], 0).after.userTurn.index).toBe(3);
  });

  it('compares the first new line when none differs', () => {
    expect(compareRetry([...PARENT_TEXTS, 'One more thing.'], 0).after.userTurn.index).toBe(1);
  });

  it('has no reaction for an unanswered line', () => {
    expect(compareRetry(['Hi.', 'It was late.'], 1).after.reaction).toBeUndefined();
  });

  it('returns undefined when the retry has only copied turns', () => {
    expect(compareRetry(PARENT_TEXTS.slice(0, 3), 3)).toBeUndefined();
  });
});
