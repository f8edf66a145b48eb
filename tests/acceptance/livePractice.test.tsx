import { LIVE_DEBRIEF_PATH, LIVE_TURN_PATH } from '@forthright/core';
import { screen } from '@testing-library/react-native';

import { RELAY_TIMEOUT_MS } from '@/services/relay/createRelayClient';

import {
  CLEAR_LINE,
  getBubbles,
  getBubbleTexts,
  leaveConversation,
  renderLiveConversation,
  resumeSavedRun,
  selectChoice,
  sendLine,
  startRun,
} from '../support/conversationSteps';
import { playTurns, runSql, startAttempt, storeCustomScenario } from '../support/databaseBuilders';
import { FREE_SCENARIO } from '../support/databaseRecords';
import { openLatestTranscript } from '../support/historySteps';
import { getButton, getHeading, pressButton, queryButton, selectRadio, selectTab } from '../support/interactions';
import { getAnnouncements } from '../support/phoneEvents';
import { renderApp, renderProApp } from '../support/renderApp';
import { setBillingMode, setRelayMode } from '../support/serviceModes';
import { waitForDuration } from '../support/timers';

describe('consent', () => {
  it('is requested once, with the name of the provider, before any request', async () => {
    const { relay } = await renderApp({ billingMode: 'pro' });

    await startRun();
    expect(screen.getByText(/relay to Example AI/)).toBeOnTheScreen();
    expect(relay.requests).toHaveLength(0);

    await pressButton('Agree and continue');
    await sendLine();
    expect(relay.requests).toHaveLength(1);
  });

  it('starts no run when it is declined', async () => {
    const { database } = await renderApp({ billingMode: 'pro' });
    await startRun();

    await pressButton('Not now');

    expect(getButton('Start')).toBeEnabled();
    expect(await runSql(database, 'SELECT id FROM attempts')).toEqual([]);
  });

  it('blocks the requests of a saved run after its withdrawal', async () => {
    const { relay } = await renderProApp({ beforeLaunch: ({ database }) => startAttempt(database, { mode: 'live' }) });
    await selectTab('Settings');
    await pressButton('Withdraw live consent');
    await selectTab('Home');
    await resumeSavedRun();

    await sendLine();
    await pressButton('Not now');

    expect(screen.getByText('Nothing is sent until you agree.')).toBeOnTheScreen();
    expect(relay.requests).toHaveLength(0);
  });
});

describe('Start for a Pro user', () => {
  it('is disabled in live mode until the connection returns', async () => {
    const app = await renderProApp({ beforeLaunch: ({ relay }) => relay.setMode('offline') });

    await pressButton(FREE_SCENARIO.title);
    expect(getButton('Start')).toBeDisabled();
    expect(screen.getByText('Live practice needs a connection')).toBeOnTheScreen();

    setRelayMode(app, 'working');
    expect(getButton('Start')).toBeEnabled();
  });

  it('reaches a debrief in scripted mode without consent or a request', async () => {
    const { relay } = await renderApp({ billingMode: 'pro' });
    await pressButton(FREE_SCENARIO.title);
    await selectRadio('Scripted');
    await pressButton('Start');

    await selectChoice('clear');
    await pressButton('End conversation');

    expect(getHeading('Where it turned')).toBeOnTheScreen();
    expect(relay.requests).toHaveLength(0);
  });
});

describe('a failed turn', () => {
  it.each([
    ['offline', 'Nothing came back. Check your connection.'],
    ['timeout', 'Nothing came back. Check your connection.'],
    ['rateLimited', 'Too many requests right now. Wait a minute.'],
    ['failing', 'Live practice is having a problem.'],
  ] as const)('is announced, and Resend gets its reply, after relay mode "%s"', async (mode, message) => {
    const app = await renderLiveConversation();
    setRelayMode(app, mode);

    await sendLine(CLEAR_LINE);
    await waitForDuration(RELAY_TIMEOUT_MS);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getAnnouncements()).toContain(message);

    setRelayMode(app, 'working');
    await pressButton('Resend');
    expect(getBubbleTexts().slice(1)).toEqual([CLEAR_LINE, expect.any(String)]);
    expect(queryButton('Resend')).not.toBeOnTheScreen();
  });
});

describe('a slow reply', () => {
  const RELAY_LATENCY_MS = 10_000;

  async function renderPendingReply() {
    const app = await renderLiveConversation({ relayLatencyMs: RELAY_LATENCY_MS });
    await sendLine();
    return app;
  }

  it('shows the typing indicator until it arrives', async () => {
    await renderPendingReply();
    expect(screen.getByLabelText(/ is typing$/)).toBeOnTheScreen();

    await waitForDuration(RELAY_LATENCY_MS);

    expect(screen.queryByLabelText(/ is typing$/)).not.toBeOnTheScreen();
    expect(getBubbles()).toHaveLength(3);
  });

  it('is dropped when the run has been discarded', async () => {
    const { database } = await renderPendingReply();
    await leaveConversation('Discard');

    await waitForDuration(RELAY_LATENCY_MS);

    expect(queryButton(/^Continue with /)).not.toBeOnTheScreen();
    expect(await runSql(database, 'SELECT text FROM turns')).toEqual([]);
  });

  it('appears in the open transcript of a saved run', async () => {
    await renderPendingReply();
    await leaveConversation('Save and leave');
    await openLatestTranscript();
    expect(getBubbles()).toHaveLength(2);

    await waitForDuration(RELAY_LATENCY_MS);

    expect(getBubbles()).toHaveLength(3);
  });
});

describe('the cap of 40 turns', () => {
  it.each([
    { opener: 'counterpart', expectedReplyCount: 3 },
    { opener: 'user', expectedReplyCount: 4 },
  ])('warns at 3 lines, then forces the debrief, when the $opener opens', async ({ opener, expectedReplyCount }) => {
    const app = await renderProApp({
      async beforeLaunch({ database }) {
        const scenario = opener === 'user' ? await storeCustomScenario(database) : FREE_SCENARIO;
        await playTurns(database, await startAttempt(database, { scenario, mode: 'live' }), 'c'.repeat(16));
      },
    });
    await resumeSavedRun();
    expect(screen.queryByText(/left before the debrief/)).not.toBeOnTheScreen();

    await sendLine();
    expect(screen.getByText('3 lines left before the debrief.')).toBeOnTheScreen();

    for (let lineCount = 0; lineCount < 3; lineCount += 1) await sendLine();
    expect(getHeading('Where it turned')).toBeOnTheScreen();
    expect(await runSql(app.database, 'SELECT text FROM turns')).toHaveLength(40);
    expect(app.relay.requests.filter(({ path }) => path === LIVE_TURN_PATH)).toHaveLength(expectedReplyCount);
  });
});

describe('a live debrief', () => {
  it('leads to a live retry with a delta table', async () => {
    const { relay } = await renderLiveConversation();
    await sendLine("Sorry, it's probably nothing.");
    await pressButton('End conversation');

    await pressButton('Retry from this line');
    await sendLine(CLEAR_LINE);
    await pressButton('End conversation');

    expect(screen.getByLabelText(/^Overall: .* better$/)).toBeOnTheScreen();
    expect(relay.requests.filter(({ path }) => path === LIVE_DEBRIEF_PATH)).toHaveLength(2);
  });

  it('can be requested again from History after a failure', async () => {
    const app = await renderLiveConversation();
    await sendLine();
    setRelayMode(app, 'failing');
    await pressButton('End conversation');
    await pressButton('Done');
    setRelayMode(app, 'working');

    await openLatestTranscript();
    await pressButton('Get the debrief');

    expect(getHeading('The four phases')).toBeOnTheScreen();
  });
});

describe('when Pro lapses', () => {
  it('lets the live run on the screen finish', async () => {
    const app = await renderLiveConversation();
    await sendLine();
    await setBillingMode(app, 'lapsed');

    await sendLine();
    expect(getBubbles()).toHaveLength(5);

    await pressButton('End conversation');
    expect(screen.getByText('Retrying this one needs Pro.')).toBeOnTheScreen();
  });

  it('gives a saved live run its debrief, but does not resume it', async () => {
    await renderProApp({
      billingMode: 'lapsed',
      beforeLaunch: async ({ database }) => playTurns(database, await startAttempt(database, { mode: 'live' }), 'c'),
    });
    await openLatestTranscript();

    await pressButton('Resume');
    expect(getHeading('Forthright Pro')).toBeOnTheScreen();

    await pressButton('Close');
    await pressButton('End and get the debrief');
    expect(getHeading('The four phases')).toBeOnTheScreen();
  });
});
