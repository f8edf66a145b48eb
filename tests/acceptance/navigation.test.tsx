import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { startAttempts } from '../support/databaseBuilders';
import { FREE_SCENARIO } from '../support/databaseRecords';
import { getLabel, pressButton, selectRadio, selectTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

describe('Home', () => {
  it('filters the scenarios by category', async () => {
    await renderApp();

    await selectRadio('Boundaries');

    const labels = screen.getAllByRole('button', { name: /Difficulty \d of 3/ }).map(getLabel);
    expect(labels).toEqual([expect.stringContaining('Boundaries'), expect.stringContaining('Boundaries')]);
  });
});

describe('Scenario Detail with more attempts than it lists', () => {
  it('opens History filtered to the scenario', async () => {
    await renderApp({ beforeLaunch: ({ database }) => startAttempts(database, 11) });
    await pressButton(FREE_SCENARIO.title);

    await pressButton('See all in History');

    expect(screen.getByRole('radio', { name: `${FREE_SCENARIO.title}, 11` })).toBeChecked();
  });
});

describe('Settings', () => {
  it('shows the privacy summary offline', async () => {
    await renderApp({ beforeLaunch: ({ relay }) => relay.setMode('offline') });
    await selectTab('Settings');

    await pressButton('Privacy');

    expect(screen.getByText(/through Forthright's relay to Example AI/)).toBeOnTheScreen();
  });

  it("opens the relay's privacy page", async () => {
    const { buildConfig } = await renderApp();
    await selectTab('Settings');
    await pressButton('Privacy');

    await pressButton('Read the full privacy page');

    expect(openBrowserAsync).toHaveBeenCalledWith(`${buildConfig.relayUrl}/privacy`);
  });

  it("opens the store's subscription page", async () => {
    const { billing } = await renderApp();
    jest.spyOn(billing, 'manage');
    await selectTab('Settings');

    await pressButton('Manage subscription');

    expect(billing.manage).toHaveBeenCalledTimes(1);
  });
});

describe('the Paywall', () => {
  it.each([
    ['Terms', '/terms'],
    ['Privacy', '/privacy'],
  ])('links %s to %s', async (label, path) => {
    const { buildConfig } = await renderApp();
    await pressButton('Rehearse your own situation with Pro');

    await pressButton(label);

    expect(openBrowserAsync).toHaveBeenCalledWith(`${buildConfig.relayUrl}${path}`);
  });
});
