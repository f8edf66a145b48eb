import { screen } from '@testing-library/react-native';

import { allowConsoleError } from '../support/consoleGuard';
import {
  CLEAR_LINE,
  getBubbles,
  getBubbleTexts,
  getComposer,
  getScriptedReply,
  leaveConversation,
  renderLiveConversation,
  renderScriptedConversation,
  resumeSavedRun,
  selectChoice,
  sendLine,
  typeLine,
} from '../support/conversationSteps';
import { playTurns, runSql, sendUserTurn, startAttempt } from '../support/databaseBuilders';
import { FREE_SCENARIO } from '../support/databaseRecords';
import { getHistoryRows, openLatestTranscript, storeHistory } from '../support/historySteps';
import { getButton, getHeading, pressButton, selectTab } from '../support/interactions';
import { emitAppState, getAnnouncements } from '../support/phoneEvents';
import { relaunchApp, renderApp, type TestApp } from '../support/renderApp';
import { waitForDuration, waitUntilIdle } from '../support/timers';

const RELAY_LATENCY_MS = 5000;
const SAVE_FAILED_MESSAGE = "Couldn't save that. Check your phone's free space and try again.";

/** Makes each call of the spied method reject, until `mockRestore`. */
function injectFault(spy: jest.SpyInstance) {
  const error = new Error('injected SQLITE_IOERR');
  allowConsoleError(error.message);
  return spy.mockRejectedValue(error);
}

function failWrites({ connection }: TestApp) {
  return injectFault(jest.spyOn(connection, 'runAsync'));
}

function failReads({ connection }: TestApp) {
  return injectFault(jest.spyOn(connection, 'getAllAsync'));
}

function renderWithOneAttempt() {
  return renderApp({ beforeLaunch: ({ database }) => storeHistory(database, ['c']) });
}

describe('the app is killed', () => {
  it('after a send: the run is counted once and resumes where it was', async () => {
    const app = await renderScriptedConversation();
    await sendLine();
    const bubbleTexts = getBubbleTexts();

    await relaunchApp(app);

    expect(screen.getByText('4 of 5 free runs left this week')).toBeOnTheScreen();
    await resumeSavedRun();
    expect(getBubbleTexts()).toEqual(bubbleTexts);
    expect(getComposer()).toHaveDisplayValue('');
  });

  it.each([
    ['after a pause in typing', waitUntilIdle],
    ['in the background', () => emitAppState('background')],
  ])('%s: the draft is restored', async (_description, triggerDraftWrite) => {
    const app = await renderScriptedConversation();
    typeLine('What I meant was');
    await triggerDraftWrite();

    await relaunchApp(app);
    await resumeSavedRun();

    expect(getComposer()).toHaveDisplayValue('What I meant was');
  });

  it('between a scripted line and its reply: the reply appears on resume', async () => {
    await renderApp({ beforeLaunch: async ({ database }) => sendUserTurn(database, await startAttempt(database)) });

    await resumeSavedRun();

    expect(getBubbles()).toHaveLength(3);
  });

  it('during a live request: Resend gets the reply', async () => {
    const app = await renderLiveConversation({ relayLatencyMs: RELAY_LATENCY_MS });
    await sendLine(CLEAR_LINE);

    await relaunchApp(app);
    await resumeSavedRun();
    await pressButton('Resend');
    await waitForDuration(RELAY_LATENCY_MS);

    expect(getBubbleTexts().slice(1)).toEqual([CLEAR_LINE, expect.any(String)]);
  });

  it('during a debrief: History requests it again', async () => {
    const app = await renderLiveConversation({ relayLatencyMs: RELAY_LATENCY_MS });
    await sendLine();
    await waitForDuration(RELAY_LATENCY_MS);
    await pressButton('End conversation');
    expect(screen.getByText('Building your debrief…')).toBeOnTheScreen();

    await relaunchApp(app);
    await openLatestTranscript();
    await pressButton('Get the debrief');
    await waitForDuration(RELAY_LATENCY_MS);

    expect(getHeading('The four phases')).toBeOnTheScreen();
  });
});

describe('a write fails', () => {
  it('on Send: the error is shown and announced, and the kept text can be sent later', async () => {
    const fault = failWrites(await renderScriptedConversation());

    await sendLine(CLEAR_LINE);
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(getAnnouncements()).toContain(SAVE_FAILED_MESSAGE);
    expect(getComposer()).toHaveDisplayValue(CLEAR_LINE);
    expect(getBubbles()).toHaveLength(1);

    fault.mockRestore();
    await pressButton('Send');
    expect(getBubbleTexts().slice(1)).toEqual([CLEAR_LINE, expect.any(String)]);
  });

  it('on "Save and leave": the conversation stays open with its draft', async () => {
    failWrites(await renderScriptedConversation());
    typeLine('What I meant was');

    await leaveConversation('Save and leave');

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('What I meant was');
  });
});

describe('a stored node id is missing from the script', () => {
  it('continues the run to its debrief', async () => {
    await renderApp({
      async beforeLaunch({ database, connection }) {
        await playTurns(database, await startAttempt(database), 'c');
        await connection.execAsync("UPDATE turns SET script_node_id = 'removed' WHERE speaker = 'counterpart'");
      },
    });
    await resumeSavedRun();

    const choice = await selectChoice('clear');
    expect(getBubbleTexts().slice(3)).toEqual([choice.text, getScriptedReply(choice)]);

    await pressButton('End conversation');
    expect(screen.getByLabelText('Opening: 74 of 100')).toBeOnTheScreen();
  });
});

describe('the database', () => {
  it('cannot be opened: "Try again" opens it with its data', async () => {
    const app = await renderWithOneAttempt();
    const fault = injectFault(jest.spyOn(app, 'openSqlConnection'));

    await relaunchApp(app);
    expect(screen.getByText("Couldn't open your practice")).toBeOnTheScreen();

    fault.mockRestore();
    await pressButton('Try again');
    expect(screen.getByText('4 of 5 free runs left this week')).toBeOnTheScreen();
  });

  it('comes from a newer version: the app asks for an update and changes nothing', async () => {
    allowConsoleError('user_version is 999');
    const app = await renderWithOneAttempt();
    await app.connection.execAsync('PRAGMA user_version = 999');

    await relaunchApp(app);

    expect(screen.getByText('Update Forthright to continue')).toBeOnTheScreen();
    expect(await runSql(app.database, 'PRAGMA user_version')).toEqual([{ user_version: 999 }]);
    expect(await runSql(app.database, 'SELECT id FROM attempts')).toHaveLength(1);
  });
});

// A failed first read throws during the render of its screen.
describe('a screen throws while rendering', () => {
  it('renders after "Try again"', async () => {
    const fault = failReads(await renderApp());

    await pressButton(FREE_SCENARIO.title);
    expect(screen.getByText("Couldn't show this screen")).toBeOnTheScreen();

    fault.mockRestore();
    await pressButton('Try again');
    expect(getButton('Start')).toBeOnTheScreen();
  });

  it('leaves the other tabs usable', async () => {
    const fault = failReads(await renderWithOneAttempt());
    await selectTab('History');
    expect(screen.getByText("Couldn't show this screen")).toBeOnTheScreen();

    await selectTab('Home');
    expect(getButton(FREE_SCENARIO.title)).toBeOnTheScreen();

    fault.mockRestore();
    await selectTab('History');
    expect(getHistoryRows()).toHaveLength(1);
  });
});
