import { fireEvent, screen } from '@testing-library/react-native';

import { HISTORY_PAGE_SIZE } from '@/features/history/attemptQueries';
import { MAX_IMMEDIATE_VACUUM_BYTES } from '@/services/database/Database';
import { PALETTES } from '@/theme';

import { getBubbles, getComposer } from '../support/conversationSteps';
import { playTurns, runSql, startAttempt, startAttempts, storeDebriefedAttempt } from '../support/databaseBuilders';
import { FREE_SCENARIO, LOCKED_SCENARIO } from '../support/databaseRecords';
import { deleteRow, getHistoryRows, openLatestTranscript, storeHistory, swipeRow } from '../support/historySteps';
import { getHeading, getLabel, pressButton, selectRadio, selectTab } from '../support/interactions';
import { emitAppState } from '../support/phoneEvents';
import { relaunchApp, renderApp, renderProApp } from '../support/renderApp';
import { waitUntilIdle } from '../support/timers';

function expectHistoryTitles(titles: string[]) {
  expect(getHistoryRows().map(getLabel)).toEqual(titles.map((title) => expect.stringContaining(title)));
}

describe('the History filter', () => {
  beforeEach(async () => {
    await renderProApp({
      async beforeLaunch({ database }) {
        await storeHistory(database, ['c', 's']);
        await storeDebriefedAttempt(database, 'c', { scenario: LOCKED_SCENARIO });
      },
    });
    await selectTab('History');
  });

  it('lists all attempts newest first, then only those of the selected scenario', async () => {
    expectHistoryTitles([LOCKED_SCENARIO.title, FREE_SCENARIO.title, FREE_SCENARIO.title]);

    await selectRadio(`${FREE_SCENARIO.title}, 2`);

    expectHistoryTitles([FREE_SCENARIO.title, FREE_SCENARIO.title]);
  });

  it("returns to All after the scenario's last attempt is deleted", async () => {
    await selectRadio(`${LOCKED_SCENARIO.title}, 1`);

    await deleteRow(getHistoryRows()[0]);

    expect(screen.getByRole('radio', { name: 'All, 2' })).toBeChecked();
    expectHistoryTitles([FREE_SCENARIO.title, FREE_SCENARIO.title]);
  });
});

describe('History paging', () => {
  // Rows have no height under Jest, so the end of the list is in view without scrolling.
  it('loads the second page at the end of the first', async () => {
    await renderProApp({
      async beforeLaunch({ database }) {
        await startAttempt(database, { scenario: LOCKED_SCENARIO });
        await startAttempts(database, HISTORY_PAGE_SIZE);
      },
    });
    await selectTab('History');

    expectHistoryTitles([...Array(HISTORY_PAGE_SIZE).fill(FREE_SCENARIO.title), LOCKED_SCENARIO.title]);
  });
});

describe('a debriefed attempt in History', () => {
  beforeEach(async () => {
    await renderApp({ beforeLaunch: ({ database }) => storeHistory(database, ['c']) });
    await selectTab('History');
  });

  it('opens as a read-only transcript with its debrief', async () => {
    await pressButton(FREE_SCENARIO.title);

    expect(getBubbles()).toHaveLength(3);
    expect(screen.getByLabelText('Overall score: 53 of 100')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your line')).not.toBeOnTheScreen();
  });

  it('stays when the confirmation after a swipe is cancelled', async () => {
    await swipeRow(getHistoryRows()[0]);

    await pressButton('Cancel');

    expect(getHistoryRows()).toHaveLength(1);
  });

  it('is deleted through its accessibility action', async () => {
    const [row] = getHistoryRows();
    expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await waitUntilIdle();
    await pressButton('Delete');

    expect(screen.getByText('No practice yet. Pick a scenario.')).toBeOnTheScreen();
  });

  it('refunds no free run when it is deleted', async () => {
    await deleteRow(getHistoryRows()[0]);

    await pressButton('See scenarios');

    expect(screen.getByText('4 of 5 free runs left this week')).toBeOnTheScreen();
  });
});

describe('a deletion from a large database', () => {
  it('gets its deferred VACUUM when the app enters the background', async () => {
    const { database } = await renderApp({ beforeLaunch: (app) => storeHistory(app.database, ['c']) });
    await runSql(database, `CREATE TABLE padding AS SELECT zeroblob(${MAX_IMMEDIATE_VACUUM_BYTES})`);
    await selectTab('History');
    await deleteRow(getHistoryRows()[0]);
    expect(await runSql(database, 'SELECT id FROM vacuum_request')).toHaveLength(1);

    await emitAppState('background');

    expect(await runSql(database, 'SELECT id FROM vacuum_request')).toHaveLength(0);
  });
});

describe('a saved run in History', () => {
  it('resumes from its transcript', async () => {
    await renderApp({ beforeLaunch: async ({ database }) => playTurns(database, await startAttempt(database), 'c') });
    await openLatestTranscript();

    await pressButton('Resume');

    expect(getBubbles()).toHaveLength(3);
    expect(getComposer()).toBeOnTheScreen();
  });
});

describe('the appearance setting', () => {
  it('applies at once and after a relaunch', async () => {
    const app = await renderApp();
    await selectTab('Settings');
    expect(getHeading('Settings')).toHaveStyle({ color: PALETTES.light.text.primary });

    await selectRadio('Dark');
    expect(getHeading('Settings')).toHaveStyle({ color: PALETTES.dark.text.primary });

    await relaunchApp(app);
    expect(getHeading('Forthright')).toHaveStyle({ color: PALETTES.dark.text.primary });
  });
});
