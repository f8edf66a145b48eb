import { screen } from '@testing-library/react-native';

import { CLEAR_LINE, getBubbles, getBubbleTexts, sendLine, startRun } from '../support/conversationSteps';
import { debriefAttempt, playTurns, startAttempt, storeCustomScenario } from '../support/databaseBuilders';
import { buildDebrief, CUSTOM_SCENARIO_FIELDS } from '../support/databaseRecords';
import { openLatestDebrief } from '../support/historySteps';
import {
  doubleTapButton,
  fillField,
  fillSituationForm,
  getButton,
  getHeading,
  MID_TRANSITION_DELAY_MS,
  pressButton,
  selectTab,
} from '../support/interactions';
import { renderProApp, type TestApp } from '../support/renderApp';
import { setRelayMode } from '../support/serviceModes';

const { title, goal } = CUSTOM_SCENARIO_FIELDS;

let app: TestApp;

beforeEach(async () => {
  app = await renderProApp({
    async beforeLaunch({ database }) {
      const attemptId = await startAttempt(database, { scenario: await storeCustomScenario(database), mode: 'live' });
      await playTurns(database, attemptId, 's');
      await debriefAttempt(database, attemptId, buildDebrief({ keyTurnIndex: 0 }));
    },
  });
});

describe('running a custom situation', () => {
  it('lets the user open, and sends the goal to the relay', async () => {
    await startRun(title);

    await sendLine(CLEAR_LINE);

    expect(getBubbleTexts()).toEqual([CLEAR_LINE, expect.any(String)]);
    expect(app.relay.requests[0].body.goal).toBe(goal);
  });

  it.each(['Retry from this line', 'Retry from start'])('ends in a delta table after "%s"', async (buttonName) => {
    await openLatestDebrief();

    await pressButton(buttonName);
    expect(getBubbles()).toHaveLength(0);

    await sendLine();
    await pressButton('End conversation');
    expect(screen.getByLabelText(/^Overall: 50 to \d+/)).toBeOnTheScreen();
  });

  it('stays on the debrief when a retry has no connection', async () => {
    await openLatestDebrief();
    setRelayMode(app, 'offline');

    await pressButton('Retry from start');

    expect(screen.getByText('Live practice needs a connection')).toBeOnTheScreen();
    expect(getHeading('Debrief')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('shows an edit on Scenario Detail and on Home', async () => {
    await pressButton(title);
    await pressButton('Edit situation');
    expect(screen.getByLabelText('What you need to say')).toHaveDisplayValue(goal);

    fillField('Title', 'Saturday shifts');
    await pressButton('Save');
    expect(getHeading('Saturday shifts')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getButton('Saturday shifts')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await pressButton('New situation');
    fillField('Title', 'Saturday shifts');

    await pressButton('Back');
    expect(getHeading('Discard your changes?')).toBeOnTheScreen();

    await pressButton('Cancel');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Saturday shifts');
  });

  it('creates one situation when Save is tapped twice', async () => {
    await pressButton('New situation');
    fillSituationForm('Skipped standups', goal);

    await doubleTapButton('Save', MID_TRANSITION_DELAY_MS);
    await pressButton('Back');

    expect(screen.getAllByRole('button', { name: 'Skipped standups' })).toHaveLength(1);
  });
});

describe('deleting a custom situation', () => {
  it('deletes its attempts, after a confirmation that gives their number', async () => {
    await pressButton(title);

    await pressButton('Delete situation');
    expect(screen.getByText(/the situation and its 1 attempt,/)).toBeOnTheScreen();

    await pressButton('Delete');
    expect(screen.getByText('Describe a conversation you need to have.')).toBeOnTheScreen();
    await selectTab('History');
    expect(screen.getByText('No practice yet. Pick a scenario.')).toBeOnTheScreen();
  });
});
