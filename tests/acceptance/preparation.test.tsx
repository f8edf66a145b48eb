import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, Share } from 'react-native';

import { getChoice } from '@/features/conversation/scripted/scriptGraph';
import type { Database } from '@/services/database/Database';
import { formatQuote } from '@/utils/formatting';

import { getBubbleTexts, getScriptedReply, START_NODE } from '../support/conversationSteps';
import { debriefAttempt, receiveReply, sendUserTurn, startAttempt, startRetry } from '../support/databaseBuilders';
import { FREE_SCENARIO } from '../support/databaseRecords';
import { deleteRow, exhaustQuota, getHistoryRows, openLatestDebrief, storeHistory } from '../support/historySteps';
import {
  getButton,
  getHeading,
  pressButton,
  pressElement,
  queryButton,
  queryHeading,
  selectTab,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const LINES = { clear: 'My clear line.', soft: 'My soft line.', vague: 'My vague line.' };

async function completeAttempt(database: Database, attemptId: string, tags: (keyof typeof LINES)[]) {
  for (const choiceTag of tags) {
    await sendUserTurn(database, attemptId, { text: LINES[choiceTag], choiceTag });
    await receiveReply(database, attemptId);
  }
  await debriefAttempt(database, attemptId);
}

function renderWithAttempt(tags: (keyof typeof LINES)[]) {
  return renderApp({
    beforeLaunch: async ({ database }) => completeAttempt(database, await startAttempt(database), tags),
  });
}

describe('Line by line', () => {
  function pressRetryButton(lineIndex: number) {
    return pressElement(screen.getAllByRole('button', { name: 'Retry from this line' })[lineIndex]);
  }

  it('shows each user line with its tag, its effect and a better line', async () => {
    await renderWithAttempt(['soft', 'clear']);
    await openLatestDebrief();

    await pressButton('Line by line');

    const expectedTexts = [
      formatQuote(LINES.soft),
      'You softened',
      getChoice(START_NODE, 'soft').explanation,
      formatQuote(getChoice(START_NODE, 'clear').text),
      formatQuote(LINES.clear),
      'Clear and kind',
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('scrolls to the costliest line when that row opens it', async () => {
    await renderWithAttempt(['clear', 'soft', 'vague']);
    await openLatestDebrief();
    await pressButton(`The line that cost you most, ${formatQuote(LINES.vague)}`);
    const layoutEvent = { nativeEvent: { layout: { x: 0, y: 900, width: 390, height: 200 } } };

    fireEvent(screen.getByText(formatQuote(LINES.soft)), 'layout', layoutEvent);
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();

    fireEvent(screen.getByText(formatQuote(LINES.vague)), 'layout', layoutEvent);
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
  });

  it('retries from a line that is not the key turn', async () => {
    await renderWithAttempt(['clear', 'soft', 'vague']);
    await openLatestDebrief();
    await pressButton('Line by line');

    await pressRetryButton(2);

    const counterpartLine = expect.any(String);
    expect(getBubbleTexts()).toEqual([counterpartLine, LINES.clear, counterpartLine, LINES.soft, counterpartLine]);
  });

  it('opens the Paywall for a retry when no free run is left', async () => {
    await renderApp({ beforeLaunch: ({ database }) => exhaustQuota(database) });
    await openLatestDebrief();
    await pressButton('Line by line');
    expect(screen.getByText('A retry uses a free run. 0 left this week.')).toBeOnTheScreen();

    await pressRetryButton(0);

    expect(getHeading('Forthright Pro')).toBeOnTheScreen();
  });
});

describe('Before and after', () => {
  beforeEach(async () => {
    await renderApp({
      async beforeLaunch({ database }) {
        const parentId = await startAttempt(database);
        await completeAttempt(database, parentId, ['soft']);
        await completeAttempt(database, await startRetry(database, parentId, 1), ['clear']);
      },
    });
  });

  it('shows the old and the new line, each with its reaction', async () => {
    await openLatestDebrief();

    expect(getHeading('Before and after')).toBeOnTheScreen();
    expect(screen.getByText(formatQuote(LINES.soft))).toBeOnTheScreen();
    for (const tag of ['soft', 'clear'] as const) {
      const reaction = formatQuote(getScriptedReply(getChoice(START_NODE, tag)));
      expect(screen.getByText(`${FREE_SCENARIO.personaName}: ${reaction}`)).toBeOnTheScreen();
    }
  });

  it("is absent after the parent's deletion, and the delta table stays", async () => {
    await selectTab('History');
    await deleteRow(getHistoryRows()[1]);

    await openLatestDebrief();

    expect(queryHeading('Before and after')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('People-pleasing: 100 to 0, ↓ 100 better')).toBeOnTheScreen();
  });
});

describe('the Prep card', () => {
  beforeEach(() => renderWithAttempt(['soft', 'soft', 'soft', 'clear']));

  it('opens from the debrief, keeps a clear line and replaces a soft one', async () => {
    await openLatestDebrief();

    await pressButton('Prep card');

    expect(screen.getByText(LINES.clear)).toBeOnTheScreen();
    expect(screen.getByText(getChoice(START_NODE, 'clear').text)).toBeOnTheScreen();
    expect(screen.queryByText(LINES.soft)).not.toBeOnTheScreen();
  });

  it('opens from Scenario Detail, and is shared as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await pressButton(FREE_SCENARIO.title);
    await pressButton('Prep card');

    await pressButton('Share');

    const [[{ message }]] = share.mock.calls;
    expect(message).toContain(`My goal\n${FREE_SCENARIO.goal}`);
    expect(message).toContain(`My facts\n- ${LINES.clear}`);
  });

  it('is absent from Scenario Detail after its attempt is deleted', async () => {
    await pressButton(FREE_SCENARIO.title);
    await pressButton('Scripted run');

    await pressButton('Delete attempt');
    await pressButton('Delete');

    expect(getHeading('Scenario')).toBeOnTheScreen();
    expect(queryButton('Prep card')).not.toBeOnTheScreen();
  });
});

describe('progress', () => {
  async function renderProgress(tagInitialsList: string[]) {
    await renderApp({ beforeLaunch: ({ database }) => storeHistory(database, tagInitialsList) });
    await selectTab('History');
    await pressButton('Your progress');
  }

  it('makes no claim from two attempts', async () => {
    await renderProgress(['ssss', 'ssss']);

    expect(screen.getByText('Too early to see a pattern')).toBeOnTheScreen();
  });

  it('names the weakest phase and the people-pleasing trend', async () => {
    await renderProgress(['ssss', 'ssss', 'sssc', 'sssc']);

    expect(screen.getByLabelText('Opening: 26 of 100')).toBeOnTheScreen();
    expect(screen.getByText("You're softening less: from 100 to 75 on average")).toBeOnTheScreen();
  });

  it('names the softening tactic, and opens a scenario that trains it', async () => {
    await renderProgress(['ssss', 'ssss', 'ssss']);
    expect(screen.getByText(/^You softened (\d) of \1 times when someone used /)).toBeOnTheScreen();

    await pressButton('Practice against it');

    expect(getButton('Start')).toBeOnTheScreen();
  });

  it('shows the best score on Home, and charts all scores on Scenario Detail', async () => {
    await renderApp({ beforeLaunch: ({ database }) => storeHistory(database, ['s', 'cc', 'c']) });

    await pressButton(/Best score 56/);

    expect(screen.getByLabelText('Overall scores, oldest first: 48, 56, 53')).toBeOnTheScreen();
  });
});
