import { getReviewedTurns } from './reviewedTurns';
import { buildDebrief, buildTurns } from '../../../tests/support/databaseRecords';

const TURNS = buildTurns([{}, {}, {}], 'user');

const reviewTurns = (overrides) => getReviewedTurns(buildDebrief({ keyTurnIndex: 0, ...overrides }), TURNS);

describe('getReviewedTurns', () => {
  it('pairs each user turn with the turn that it answered', () => {
    expect(reviewTurns()).toMatchObject([
      { turn: TURNS[0], answeredTurn: undefined },
      { turn: TURNS[2], answeredTurn: TURNS[1] },
    ]);
  });

  it('reviews the key turn when the debrief has no turnReviews', () => {
    const review = { explanation: 'Too soft.', suggestedLine: 'No.' };
    expect(reviewTurns({ ...review, turnReviews: undefined })[0]).toMatchObject(review);
  });

  it('reviews any other turn from turnReviews', () => {
    const review = { explanation: 'No date.', suggestedLine: 'By Friday.' };
    expect(reviewTurns({ turnReviews: [{ turnIndex: 2, choiceTag: 'vague', ...review }] })[1]).toMatchObject(review);
  });

  it('omits a suggested line that repeats the line of the user', () => {
    expect(reviewTurns({ suggestedLine: 'line 0!' })[0].suggestedLine).toBeUndefined();
  });
});
