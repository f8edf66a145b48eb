import { screen } from '@testing-library/react-native';

import { getChoice } from '@/features/conversation/scripted/scriptGraph';

import {
  CLEAR_LINE,
  getBubbles,
  getBubbleTexts,
  getChoiceTexts,
  getComposer,
  getScriptedReply,
  leaveConversation,
  renderScriptedConversation,
  resumeSavedRun,
  selectChoice,
  sendLine,
  START_NODE,
  typeLine,
} from '../support/conversationSteps';
import { FREE_SCENARIO } from '../support/databaseRecords';
import { getButton, getHeading, pressButton, queryButton } from '../support/interactions';
import { getAnnouncements } from '../support/phoneEvents';
import { relaunchApp, type TestApp } from '../support/renderApp';
import { waitUntilIdle } from '../support/timers';

const GIBBERISH_LINE = 'qzx vvkj plorft wmm';

let app: TestApp;

beforeEach(async () => {
  app = await renderScriptedConversation();
});

describe('the composer', () => {
  it.each([
    ['blank', '   ', 'Type what you would say first.'],
    ['over-long', 'x'.repeat(601), 'Too long to send: 601 of 600 characters.'],
  ])('keeps %s text in the field, with the reason', async (_description, text, reason) => {
    await sendLine(text);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(getComposer().props.value).toBe(text);
    expect(getBubbles()).toHaveLength(1);
  });

  it("sends a typed line in the user's words, and follows the nearest choice", async () => {
    await sendLine(` ${CLEAR_LINE} `);

    expect(getBubbleTexts().slice(1)).toEqual([CLEAR_LINE, getScriptedReply(getChoice(START_NODE, 'clear'))]);
    expect(getComposer()).toHaveDisplayValue('');
  });
});

describe('the controls', () => {
  it('enables "End conversation" after the first user turn', async () => {
    expect(getButton('End conversation')).toBeDisabled();

    await selectChoice('clear');

    expect(getButton('End conversation')).toBeEnabled();
  });

  it('keeps an unsent line when the user cancels "End conversation"', async () => {
    await selectChoice('clear');
    typeLine(CLEAR_LINE);

    await pressButton('End conversation');
    await pressButton('Cancel');

    expect(getComposer()).toHaveDisplayValue(CLEAR_LINE);
  });

  it('ends without an unsent line after a confirmation', async () => {
    await selectChoice('clear');
    typeLine(CLEAR_LINE);

    await pressButton('End conversation');
    await pressButton('End anyway');

    expect(getHeading('Where it turned')).toBeOnTheScreen();
  });

  it('shows the brief, the goal and the facts after one tap', async () => {
    await pressButton('Brief, goal and facts');

    for (const text of [FREE_SCENARIO.scenarioBrief!, FREE_SCENARIO.goal, ...FREE_SCENARIO.facts!]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('keeps the choices hidden after a relaunch', async () => {
    await pressButton('Hide replies');

    await relaunchApp(app);
    await resumeSavedRun();

    expect(screen.queryByLabelText('Suggested replies')).not.toBeOnTheScreen();
    expect(getButton('Show replies')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('restores the turns, the draft and the choice order of a saved run', async () => {
    await selectChoice('soft');
    const bubbleTexts = getBubbleTexts();
    const choiceTexts = getChoiceTexts();
    typeLine('What I meant was');

    await leaveConversation('Save and leave');
    await resumeSavedRun();

    expect(getBubbleTexts()).toEqual(bubbleTexts);
    expect(getChoiceTexts()).toEqual(choiceTexts);
    expect(getComposer()).toHaveDisplayValue('What I meant was');
  });

  it('does not refund a discarded run that has a user turn', async () => {
    await selectChoice('clear');

    await leaveConversation('Discard');

    expect(screen.getByText('4 of 5 free runs left this week')).toBeOnTheScreen();
    expect(queryButton(/^Continue with /)).not.toBeOnTheScreen();
  });
});

describe('"Which is closest?"', () => {
  it('stores and counts nothing before the user answers', async () => {
    await sendLine(GIBBERISH_LINE);
    expect(getHeading('Which is closest?')).toBeOnTheScreen();

    await relaunchApp(app);
    expect(screen.getByText('5 of 5 free runs left this week')).toBeOnTheScreen();
    await resumeSavedRun();
    expect(getBubbles()).toHaveLength(1);
  });

  it('keeps the text in the field when it is dismissed', async () => {
    await sendLine(GIBBERISH_LINE);

    await pressButton('Close');

    expect(getComposer()).toHaveDisplayValue(GIBBERISH_LINE);
    expect(getBubbles()).toHaveLength(1);
  });

  it('sends the typed line, and follows the selected choice', async () => {
    await sendLine(GIBBERISH_LINE);

    const choice = await selectChoice('vague', 'Closest replies');

    expect(getBubbleTexts().slice(1)).toEqual([GIBBERISH_LINE, getScriptedReply(choice)]);
  });
});

describe('"Not what I meant"', () => {
  it('replaces the reply and the score of the latest typed line', async () => {
    await sendLine(CLEAR_LINE);

    await pressButton('Not what I meant');
    const choice = await selectChoice('soft', 'Closest replies');
    expect(getBubbleTexts().slice(1)).toEqual([CLEAR_LINE, getScriptedReply(choice)]);

    await pressButton('End conversation');
    expect(screen.getByLabelText(/^People-pleasing: 100 of 100/)).toBeOnTheScreen();
  });

  it('is absent when the latest line is an authored choice', async () => {
    await sendLine();

    await selectChoice('clear');

    expect(queryButton('Not what I meant')).not.toBeOnTheScreen();
  });
});

describe('the screen reader', () => {
  it('announces each counterpart line once', async () => {
    const choice = await selectChoice('vague');

    expect(getAnnouncements()).toEqual([
      `${FREE_SCENARIO.personaName}: ${START_NODE.counterpartLine}`,
      `${FREE_SCENARIO.personaName}: ${getScriptedReply(choice)}`,
    ]);
  });

  it('announces why a line cannot be sent', () => {
    typeLine('x'.repeat(601));

    expect(getAnnouncements().at(-1)).toMatch(/^Too long to send/);
  });
});

describe('bubble rendering', () => {
  /** Each render of a bubble gives its text element a new props object. */
  async function getRenderedBubbleIndices(action: () => unknown) {
    const previousProps = getBubbles().map((bubble) => bubble.props);
    await action();
    await waitUntilIdle();
    return getBubbles().flatMap((bubble, index) => (bubble.props === previousProps[index] ? [] : index));
  }

  it('renders no bubble after a keystroke', async () => {
    expect(getBubbles()).toHaveLength(1);

    expect(await getRenderedBubbleIndices(() => typeLine('a'))).toEqual([]);
  });

  it('renders only the two new bubbles after a turn', async () => {
    await sendLine();

    expect(await getRenderedBubbleIndices(() => selectChoice('clear'))).toEqual([3, 4]);
  });
});
