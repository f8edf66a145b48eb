import { LIVE_DEBRIEF_PATH } from '@forthright/core';
import { screen } from '@testing-library/react-native';

import {
  CLEAR_LINE,
  getBubbleTexts,
  getComposer,
  leaveConversation,
  renderLiveConversation,
  renderScriptedConversation,
  selectChoice,
  selectChoicesUntilEnd,
  sendLine,
  START_NODE,
  startRun,
} from '../support/conversationSteps';
import { storeCustomScenario } from '../support/databaseBuilders';
import { CUSTOM_SCENARIO_FIELDS } from '../support/databaseRecords';
import { deleteRow, exhaustQuota, getHistoryRows, openLatestTranscript, storeHistory } from '../support/historySteps';
import {
  fillSituationForm,
  getButton,
  getHeading,
  getLabel,
  pressButton,
  queryButton,
  selectTab,
} from '../support/interactions';
import { renderApp, renderProApp } from '../support/renderApp';
import { setRelayMode } from '../support/serviceModes';

describe('check 1: a fresh install', () => {
  it('shows 10 scenarios, 3 of them unlocked, and 5 free runs after onboarding', async () => {
    await renderApp({ settings: { onboardingDone: false } });

    await pressButton('Start');

    const labels = screen.getAllByRole('button', { name: /Difficulty \d of 3/ }).map(getLabel);
    expect(labels).toHaveLength(10);
    expect(labels.filter((label) => !label.endsWith('Locked'))).toHaveLength(3);
    expect(screen.getByText('5 of 5 free runs left this week')).toBeOnTheScreen();
  });
});

describe('check 2: a free user with 5 counted runs this week', () => {
  it('gets the Paywall from Start on an unlocked scenario', async () => {
    await renderApp({ beforeLaunch: ({ database }) => exhaustQuota(database) });

    await startRun();

    expect(getHeading('Forthright Pro')).toBeOnTheScreen();
    expect(screen.getByText(/They return on Monday, Jun 15/)).toBeOnTheScreen();
  });
});

describe('check 3: a free run discarded before its first line', () => {
  it('leaves the run count unchanged', async () => {
    await renderApp();
    await startRun();

    await leaveConversation('Discard');

    expect(screen.getByText('5 of 5 free runs left this week')).toBeOnTheScreen();
  });
});

describe('check 4: a scripted run in airplane mode', () => {
  it('ends in a debrief with four phase scores and two tells', async () => {
    const app = await renderApp({ billingMode: 'unreachable', beforeLaunch: ({ relay }) => relay.setMode('offline') });
    await startRun();

    await selectChoicesUntilEnd('clear');
    await pressButton('See your debrief');

    for (const phase of ['Opening', 'Facts', 'Listening', 'Agreement']) {
      expect(screen.getByLabelText(`${phase}: 86 of 100`)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText(/^People-pleasing: 0 of 100/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Clarity: 100 of 100/)).toBeOnTheScreen();
    expect(app.relay.requests).toEqual([]);
  });
});

describe('check 5: a scripted run of soft choices', () => {
  it('has people-pleasing 100 and a lost key turn', async () => {
    await renderScriptedConversation();

    await selectChoicesUntilEnd('soft');
    await pressButton('See your debrief');

    expect(screen.getByLabelText(/^People-pleasing: 100 of 100/)).toBeOnTheScreen();
    expect(screen.getByText('You lost ground')).toBeOnTheScreen();
  });
});

describe('check 6: "Retry from this line"', () => {
  it('pre-fills the turns before the key turn, and ends in a delta table', async () => {
    await renderScriptedConversation();
    await selectChoice('clear');
    const earlierTexts = getBubbleTexts();
    await selectChoice('blaming');
    await pressButton('End conversation');

    await pressButton('Retry from this line');
    expect(earlierTexts).toHaveLength(3);
    expect(getBubbleTexts()).toEqual(earlierTexts);
    expect(getComposer()).toHaveDisplayValue('');

    await selectChoice('clear');
    await pressButton('End conversation');
    expect(getHeading('Compared with last time')).toBeOnTheScreen();
    expect(screen.getByLabelText('Opening: 47 to 74, ↑ 27 better')).toBeOnTheScreen();
  });
});

describe('check 7: a new custom situation', () => {
  it('is rejected with a goal of 10 characters, and saved with one of 30', async () => {
    await renderProApp();
    await pressButton('New situation');

    fillSituationForm('Skipped standups', 'x'.repeat(10));
    await pressButton('Save');
    expect(screen.getByText('Use 20 to 1000 characters. You have 10.')).toBeOnTheScreen();

    fillSituationForm('Skipped standups', 'x'.repeat(30));
    await pressButton('Save');
    await pressButton('Back');
    expect(getHeading('My situations')).toBeOnTheScreen();
    expect(getButton('Skipped standups')).toBeOnTheScreen();
  });
});

describe('check 8: a live run', () => {
  it('gets a reply to a typed line', async () => {
    await renderProApp();
    await startRun();

    await sendLine(CLEAR_LINE);

    expect(getBubbleTexts()).toEqual([START_NODE.counterpartLine, CLEAR_LINE, expect.any(String)]);
  });

  it('keeps the text and offers Resend after the network drops', async () => {
    const app = await renderLiveConversation();
    await sendLine();

    setRelayMode(app, 'offline');
    await sendLine('What got in the way?');

    expect(getBubbleTexts().at(-1)).toBe('What got in the way?');
    expect(getButton('Resend')).toBeEnabled();
  });
});

describe('check 9: a live debrief with a score of 150', () => {
  it('shows the error after one retry, and keeps the transcript in History', async () => {
    const app = await renderLiveConversation();
    await sendLine(CLEAR_LINE);
    setRelayMode(app, 'invalidScore');

    await pressButton('End conversation');
    expect(screen.getByText("Couldn't build the debrief. Try again.")).toBeOnTheScreen();
    expect(app.relay.requests.filter(({ path }) => path === LIVE_DEBRIEF_PATH)).toHaveLength(2);

    await pressButton('Done');
    await openLatestTranscript();
    expect(getBubbleTexts()).toEqual([START_NODE.counterpartLine, CLEAR_LINE, expect.any(String)]);
  });
});

describe('check 10: History with 3 attempts', () => {
  beforeEach(async () => {
    await renderProApp({ beforeLaunch: ({ database }) => storeHistory(database, ['c', 's', 'b']) });
    await selectTab('History');
  });

  it('has the other 2 after a swipe deletes one', async () => {
    const [newestLabel, , oldestLabel] = getHistoryRows().map(getLabel);

    await deleteRow(getHistoryRows()[1]);

    expect(getHistoryRows().map(getLabel)).toEqual([newestLabel, oldestLabel]);
  });

  it('is empty after "Delete all data", and the user is still Pro', async () => {
    await selectTab('Settings');
    await pressButton('Delete all data');
    await pressButton('Delete everything');
    expect(getHeading('Forthright Pro')).toBeOnTheScreen();

    await selectTab('History');
    expect(getHistoryRows()).toHaveLength(0);
    expect(screen.getByText('No practice yet. Pick a scenario.')).toBeOnTheScreen();
  });
});

describe('check 11: a custom situation after Pro has lapsed', () => {
  it('opens read-only, and Start leads to the Paywall', async () => {
    await renderApp({ billingMode: 'lapsed', beforeLaunch: ({ database }) => storeCustomScenario(database) });

    await pressButton(CUSTOM_SCENARIO_FIELDS.title);
    expect(screen.getByText(CUSTOM_SCENARIO_FIELDS.goal)).toBeOnTheScreen();
    expect(screen.getByText('Read-only until you renew Pro.')).toBeOnTheScreen();
    expect(queryButton('Edit situation')).not.toBeOnTheScreen();

    await pressButton('Start');
    expect(getHeading('Forthright Pro')).toBeOnTheScreen();
  });
});
