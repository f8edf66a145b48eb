import {
  canUserSpeak,
  createUserTurn,
  getRemainingUserTurnCount,
  hasNewUserTurn,
  isAwaitingReply,
  isConversationOver,
  validateUserText,
} from './turnRules';
import { buildTurns } from '../../../tests/support/databaseRecords';

const buildTranscript = (turnCount, firstSpeaker) => buildTurns(Array(turnCount).fill({}), firstSpeaker);

describe('validateUserText', () => {
  it.each([
    ['1 character', 'a'],
    ['600 emoji', '😀'.repeat(600)],
    ['600 characters between spaces', ` ${'a'.repeat(600)} `],
  ])('accepts %s', (_, text) => {
    expect(validateUserText(text)).toBeNull();
  });

  it.each(['', ' \n\t\u00A0'])('rejects the blank text %j', (text) => {
    expect(validateUserText(text)).toBe('Type what you would say first.');
  });

  it('rejects 601 code points and gives their count', () => {
    expect(validateUserText('😀'.repeat(601))).toBe('Too long to send: 601 of 600 characters.');
  });
});

describe('createUserTurn', () => {
  it('trims the text', () => {
    expect(createUserTurn([], ' No.\n', null).text).toBe('No.');
  });

  it('takes the phase of the turn that it answers', () => {
    expect(createUserTurn(buildTurns([{}, {}, { phase: 'facts' }]), 'No.', null).phase).toBe('facts');
  });

  it('takes the opening phase when the user speaks first', () => {
    expect(createUserTurn([], 'No.', null).phase).toBe('opening');
  });
});

describe('hasNewUserTurn', () => {
  it.each([
    [false, 1, null],
    [true, 2, null],
    [false, 3, 3],
    [true, 4, 3],
  ])('returns %s for %i turns and branchFromTurnIndex %s', (expectedResult, turnCount, branchFromTurnIndex) => {
    const turns = buildTranscript(turnCount, 'counterpart');
    expect(hasNewUserTurn({ attempt: { branchFromTurnIndex }, turns })).toBe(expectedResult);
  });
});

describe('canUserSpeak', () => {
  it('returns true for an empty transcript', () => {
    expect(canUserSpeak([])).toBe(true);
  });

  it('returns false while a user turn is unanswered', () => {
    expect(canUserSpeak(buildTranscript(1, 'user'))).toBe(false);
  });

  it('returns false after a closing counterpart turn', () => {
    expect(canUserSpeak(buildTurns([{}, {}, { isEnd: true }]))).toBe(false);
  });
});

describe('the 40-turn cap', () => {
  it.each(['counterpart', 'user'])('ends the conversation at 40 turns when the %s opens', (firstSpeaker) => {
    expect(isConversationOver(buildTranscript(39, firstSpeaker))).toBe(false);
    expect(isConversationOver(buildTranscript(40, firstSpeaker))).toBe(true);
  });

  it('awaits no reply to a user turn at index 39', () => {
    expect(isAwaitingReply(buildTranscript(40, 'counterpart'))).toBe(false);
  });

  it('awaits a reply to a user turn at index 38', () => {
    expect(isAwaitingReply(buildTranscript(39, 'user'))).toBe(true);
  });

  it.each([
    [20, 1, 'counterpart'],
    [3, 34, 'counterpart'],
    [3, 35, 'counterpart'],
    [1, 39, 'counterpart'],
    [0, 40, 'counterpart'],
    [20, 0, 'user'],
    [3, 34, 'user'],
    [2, 35, 'user'],
    [0, 39, 'user'],
    [0, 40, 'user'],
  ])('leaves %i user turns after %i turns when the %s opens', (expectedCount, turnCount, firstSpeaker) => {
    expect(getRemainingUserTurnCount(buildTranscript(turnCount, firstSpeaker))).toBe(expectedCount);
  });
});
