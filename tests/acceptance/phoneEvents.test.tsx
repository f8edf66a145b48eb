import { LIVE_DEBRIEF_PATH, LIVE_TURN_PATH } from '@forthright/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { BackHandler, Platform } from 'react-native';

import {
  CLEAR_LINE,
  getBubbles,
  getBubbleTexts,
  getChoiceTexts,
  getComposer,
  renderLiveConversation,
  renderScriptedConversation,
  selectChoice,
  sendLine,
  startRun,
  typeLine,
} from '../support/conversationSteps';
import { runSql } from '../support/databaseBuilders';
import { FREE_SCENARIO, NOW } from '../support/databaseRecords';
import { exhaustQuota, getHistoryRows, openLatestDebrief, storeHistory } from '../support/historySteps';
import {
  DOUBLE_TAP_INTERVALS_MS,
  doubleTapButton,
  getButton,
  getHeading,
  getLabel,
  pressButton,
  queryHeading,
  selectTab,
} from '../support/interactions';
import { pressAndroidBack, reopenAppAt, swipeBack } from '../support/phoneEvents';
import { renderApp } from '../support/renderApp';
import { waitUntilIdle } from '../support/timers';

const LEAVE_TITLE = 'Leave this conversation?';
const isAndroid = Platform.OS === 'android';

describe(isAndroid ? 'Android back' : 'the iOS swipe', () => {
  const navigateBack = isAndroid ? pressAndroidBack : swipeBack;

  it('returns from Scenario Detail to Home', async () => {
    await renderApp();
    await pressButton(FREE_SCENARIO.title);

    await navigateBack();

    expect(getHeading('Forthright')).toBeOnTheScreen();
  });

  it('leaves a conversation only after the user answers the dialog', async () => {
    await renderApp();
    await startRun();

    await navigateBack();
    await pressButton('Close');
    expect(getComposer()).toBeOnTheScreen();

    await navigateBack();
    await pressButton('Save and leave');
    expect(getHeading('Scenario')).toBeOnTheScreen();
  });

  if (isAndroid) {
    it('returns from another tab to Home before it exits the app', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await renderApp();
      await selectTab('Settings');

      await pressAndroidBack();
      expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
      expect(exitApp).not.toHaveBeenCalled();

      await pressAndroidBack();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });

    it('closes an open sheet, and stays on the screen', async () => {
      await renderScriptedConversation();
      await pressButton('Back');

      // Android delivers the back action to an open modal as requestClose.
      fireEvent(getHeading(LEAVE_TITLE), 'requestClose');
      await waitUntilIdle();

      expect(queryHeading(LEAVE_TITLE)).not.toBeOnTheScreen();
      expect(getComposer()).toBeOnTheScreen();
    });
  }
});

describe('modals', () => {
  it('opens no second sheet until the first has closed', async () => {
    await renderScriptedConversation();

    fireEvent.press(getButton('Brief, goal and facts'));
    await pressButton('Back');
    expect(getHeading('Your brief')).toBeOnTheScreen();
    expect(queryHeading(LEAVE_TITLE)).not.toBeOnTheScreen();

    await pressButton('Close');
    await pressButton('Back');
    expect(getHeading(LEAVE_TITLE)).toBeOnTheScreen();
  });
});

describe.each(DOUBLE_TAP_INTERVALS_MS)('a second tap after %i ms', (intervalMs) => {
  it('on Start creates one attempt', async () => {
    const { database } = await renderApp();
    await pressButton(FREE_SCENARIO.title);

    await doubleTapButton('Start', intervalMs);

    expect(getComposer()).toBeOnTheScreen();
    expect(await runSql(database, 'SELECT id FROM attempts')).toHaveLength(1);
  });

  it('on a retry creates one child attempt', async () => {
    const { database } = await renderApp({ beforeLaunch: (app) => storeHistory(app.database, ['s']) });
    await openLatestDebrief();

    await doubleTapButton('Retry from start', intervalMs);

    expect(await runSql(database, 'SELECT id FROM attempts')).toHaveLength(2);
  });

  it('on Send sends one turn', async () => {
    const { relay } = await renderLiveConversation();
    typeLine(CLEAR_LINE);
    await waitUntilIdle();

    await doubleTapButton('Send', intervalMs);

    expect(getBubbleTexts().slice(1)).toEqual([CLEAR_LINE, expect.any(String)]);
    expect(relay.requests).toHaveLength(1);
  });

  it('on a choice sends one turn', async () => {
    await renderScriptedConversation();

    await doubleTapButton(getChoiceTexts()[0], intervalMs);

    expect(getBubbles()).toHaveLength(3);
  });

  it('on End requests one debrief', async () => {
    const { relay } = await renderLiveConversation();
    await sendLine();

    await doubleTapButton('End conversation', intervalMs);

    expect(getHeading('Where it turned')).toBeOnTheScreen();
    expect(relay.requests.map(({ path }) => path)).toEqual([LIVE_TURN_PATH, LIVE_DEBRIEF_PATH]);
  });
});

describe('the device clock', () => {
  it('restores the free runs when the app returns from the background on Monday', async () => {
    await renderApp({ beforeLaunch: ({ database }) => exhaustQuota(database) });

    await reopenAppAt(new Date('2026-06-14T23:59'));
    expect(screen.getByText('0 of 5 free runs left this week')).toBeOnTheScreen();

    await reopenAppAt(new Date('2026-06-15T00:00'));
    expect(screen.getByText('5 of 5 free runs left this week')).toBeOnTheScreen();
  });

  it('changes neither the run count nor the order of History when it moves backward', async () => {
    await renderApp({ beforeLaunch: ({ database }) => storeHistory(database, ['s']) });
    await reopenAppAt(subDays(NOW, 1));

    await startRun();
    await selectChoice('clear');
    await pressButton('End conversation');
    await pressButton('Done');

    expect(screen.getByText('3 of 5 free runs left this week')).toBeOnTheScreen();
    await selectTab('History');
    expect(getHistoryRows().map(getLabel)).toEqual([
      expect.stringMatching(/Score 53$/),
      expect.stringMatching(/Score 48$/),
    ]);
  });
});
