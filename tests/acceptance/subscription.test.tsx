import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { FAKE_PURCHASE_FAILED_MESSAGE } from '../../dev/fakes/fakeBilling';
import { allowConsoleError } from '../support/consoleGuard';
import { startRun } from '../support/conversationSteps';
import { LOCKED_SCENARIO, NOW, PRO_ENTITLEMENT } from '../support/databaseRecords';
import {
  DOUBLE_TAP_INTERVALS_MS,
  doubleTapButton,
  getButton,
  getHeading,
  pressButton,
  selectRadio,
  selectTab,
} from '../support/interactions';
import { getAnnouncements, reopenAppAt } from '../support/phoneEvents';
import { renderApp, renderProApp, type AppOptions, type TestApp } from '../support/renderApp';
import { setBillingMode } from '../support/serviceModes';
import { waitForDuration } from '../support/timers';

const STALE_MESSAGE = /^Your subscription couldn't be checked/;

async function renderPaywall(options?: AppOptions) {
  const app = await renderApp(options);
  await startRun(LOCKED_SCENARIO.title);
  return app;
}

function expectUnlockedScenario() {
  expect(getHeading(LOCKED_SCENARIO.title)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Live' })).toBeChecked();
}

describe('the Paywall', () => {
  it("shows both offers with the store's price and trial wording", async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { name: 'Yearly, $59.99 a year, 7 days free' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $9.99 a month, 7 days free' })).not.toBeChecked();
  });

  it('buys the selected plan, and returns to the unlocked scenario', async () => {
    const { billing } = await renderPaywall();
    await selectRadio(/^Monthly/);

    await pressButton('Continue');

    expectUnlockedScenario();
    expect(await billing.getEntitlement()).toMatchObject({ plan: 'monthly' });
  });

  it.each(DOUBLE_TAP_INTERVALS_MS)(
    'starts one purchase when Continue is tapped again after %i ms',
    async (intervalMs) => {
      const { billing } = await renderPaywall();
      const purchase = jest.spyOn(billing, 'purchase');

      await doubleTapButton('Continue', intervalMs);

      expect(purchase).toHaveBeenCalledTimes(1);
      expectUnlockedScenario();
    },
  );

  it('is silent after a cancelled purchase', async () => {
    await renderPaywall({ billingMode: 'cancelled' });

    await pressButton('Continue');

    expect(getButton('Continue')).not.toBeBusy();
    expect(getAnnouncements()).toEqual([]);
  });

  it("shows the store's message after a failed purchase", async () => {
    await renderPaywall({ billingMode: 'failed' });

    await pressButton('Continue');

    expect(screen.getByText(FAKE_PURCHASE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  it('explains a pending purchase, and closes when the store approves it', async () => {
    const app = await renderPaywall({ billingMode: 'pending' });

    await pressButton('Continue');
    expect(screen.getByText(/waiting for approval or payment/)).toBeOnTheScreen();

    await setBillingMode(app, 'pro');
    expectUnlockedScenario();
  });

  it('loads the offers again after a failure', async () => {
    const app = await renderPaywall({ billingMode: 'unreachable' });
    expect(screen.getByText("Couldn't load the plans")).toBeOnTheScreen();
    await setBillingMode(app, 'free');

    await pressButton('Try again');

    expect(getButton('Continue')).toBeEnabled();
  });
});

describe('"Restore purchases"', () => {
  it('unlocks Pro from the Paywall', async () => {
    const { billing } = await renderPaywall();
    jest.spyOn(billing, 'restore').mockResolvedValue(PRO_ENTITLEMENT);

    await pressButton('Restore purchases');

    expect(screen.getByText('Your Pro subscription is restored.')).toBeOnTheScreen();
    expectUnlockedScenario();
  });

  it('says in Settings that the account has no subscription', async () => {
    await renderApp();
    await selectTab('Settings');

    await pressButton('Restore purchases');

    expect(screen.getByText('This store account has no active subscription.')).toBeOnTheScreen();
  });
});

describe('a cached Pro entitlement, while the store is unreachable', () => {
  beforeEach(async () => {
    await renderProApp({ billingMode: 'unreachable' });
    await selectTab('Settings');
  });

  it('is in effect after 71 hours', async () => {
    await reopenAppAt(addHours(NOW, 71));

    expect(getHeading('Forthright Pro')).toBeOnTheScreen();
    expect(screen.queryByText(STALE_MESSAGE)).not.toBeOnTheScreen();
  });

  it.each([
    ['after 73 hours', 73],
    ['when the clock moves backward', -1],
  ])('expires with a message %s', async (_description, offsetHours) => {
    await reopenAppAt(addHours(NOW, offsetHours));

    expect(getHeading('Free plan')).toBeOnTheScreen();
    expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a cached Pro entitlement, while the store is reachable', () => {
  it('is read again within a minute after the clock moves backward in the foreground', async () => {
    await renderProApp();

    jest.setSystemTime(addHours(NOW, -1));
    await waitForDuration(60_000);

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  it('is read again when it denies a Start, so that the next Start succeeds', async () => {
    await renderProApp();
    jest.setSystemTime(addHours(NOW, -1));

    await startRun();
    await pressButton('Start');

    expect(screen.getByText('Live practice')).toBeOnTheScreen();
  });
});

describe('a store that never answers', () => {
  function blockStoreReads({ billing }: TestApp) {
    for (const method of ['getEntitlement', 'getOffers', 'restore'] as const) {
      jest.spyOn(billing, method).mockReturnValue(new Promise<never>(() => undefined));
    }
  }

  it('does not delay the launch', async () => {
    await renderProApp({ beforeLaunch: blockStoreReads });

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  it('times out the offers after 15 s', async () => {
    await renderPaywall({ beforeLaunch: blockStoreReads });
    expect(screen.getByText('Loading plans…')).toBeOnTheScreen();

    await waitForDuration(15_000);

    expect(screen.getByText("Couldn't load the plans")).toBeOnTheScreen();
  });

  it('times out a restore after 120 s', async () => {
    allowConsoleError('promise did not settle');
    await renderApp({ beforeLaunch: blockStoreReads });
    await selectTab('Settings');

    await pressButton('Restore purchases');
    await waitForDuration(120_000);

    expect(screen.getByText(/^Couldn't reach the store/)).toBeOnTheScreen();
  });
});
