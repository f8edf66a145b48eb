import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import * as fc from 'fast-check';

import { hasNewUserTurn } from '@/features/conversation/turnRules';
import { retagUserTurn } from '@/features/conversation/turnStorage';
import { purgeExpiredAttempts } from '@/features/history/deletion';
import { AccessDeniedError, getAccess, isRunAllowed } from '@/features/subscription/access';
import { updateDraft } from '@/services/database/attemptRepository';
import { listAttemptSummaries } from '@/services/database/attemptSummaryRepository';
import { deleteCustomScenario, listCustomScenarios } from '@/services/database/customScenarioRepository';
import { FREE_ENTITLEMENT } from '@/types/subscription';

import {
  cacheEntitlement,
  debriefAttempt,
  deleteStoredAttempt,
  readDetail,
  receiveReply,
  runSql,
  sendUserTurn,
  startAttempt,
  startRetry,
  storeCustomScenario,
} from '../support/databaseBuilders';
import { openTestDatabase } from '../support/databaseConnections';
import { FREE_SCENARIO, NOW, PRO_ENTITLEMENT } from '../support/databaseRecords';

jest.setTimeout(180_000);

/** Each query returns the rows that violate one invariant. */
const VIOLATION_QUERIES = {
  turnIndexGap: 'SELECT attempt_id FROM turns GROUP BY attempt_id HAVING MAX(turn_index) <> COUNT(*) - 1',
  repeatedSpeaker:
    'SELECT attempt_id FROM turns GROUP BY attempt_id, speaker HAVING COUNT(DISTINCT turn_index % 2) > 1',
  orphanedRow: `
    SELECT attempt_id FROM turns
    UNION SELECT attempt_id FROM debriefs
    UNION SELECT parent_attempt_id FROM attempts WHERE parent_attempt_id IS NOT NULL
    EXCEPT SELECT id FROM attempts WHERE status <> 'abandoned'`,
  orphanedAttempt: `
    SELECT scenario_id FROM attempts WHERE scenario_id <> '${FREE_SCENARIO.id}'
    EXCEPT SELECT id FROM custom_scenarios`,
  statusMismatch: "SELECT id FROM attempts WHERE (status = 'debriefed') <> (id IN (SELECT attempt_id FROM debriefs))",
};

let database, now;
/** The test's own record of the quota: the ISO week of each attempt's first send, or null when the user was Pro. */
let quotaWeekByAttemptId;

const getCurrentWeek = () => format(now, 'RRRR-II');
const countFreeRunsThisWeek = () =>
  [...quotaWeekByAttemptId.values()].filter((week) => week === getCurrentWeek()).length;
const readAccess = () => database.read((connection) => getAccess(connection, now));
const selectItem = (items, selector) => items[selector % items.length];

/** Returns an action that runs on one of the newest attempts with `status`, if there is one. */
function createAttemptAction(status, runAction) {
  return async (selector) => {
    const summaries = await database.read((connection) => listAttemptSummaries(connection, { status }, 4));
    if (summaries.length > 0) await runAction(await readDetail(database, selectItem(summaries, selector).id), selector);
  };
}

const ACTIONS = {
  start: () => startAttempt(database, { now }),
  startCustom: async () => startAttempt(database, { scenario: await storeCustomScenario(database), mode: 'live', now }),
  send: createAttemptAction('inProgress', async ({ attempt }, selector) => {
    const { isPro } = await readAccess();
    await sendUserTurn(database, attempt.id, { now });
    if (!quotaWeekByAttemptId.has(attempt.id)) quotaWeekByAttemptId.set(attempt.id, isPro ? null : getCurrentWeek());
    // One send in five stays unanswered, as after the app is killed.
    if (selector % 5 > 0) await receiveReply(database, attempt.id);
  }),
  retag: createAttemptAction('inProgress', ({ attempt, turns }, selector) => {
    const key = { attemptId: attempt.id, index: selector % (turns.length + 1) };
    return database.write((connection) => retagUserTurn(connection, key, 'soft'));
  }),
  save: createAttemptAction('inProgress', ({ attempt }) =>
    database.write((connection) => updateDraft(connection, attempt.id, 'A draft')),
  ),
  resume: createAttemptAction('inProgress', async ({ attempt, scenario }) => {
    if (isRunAllowed(await readAccess(), scenario, attempt)) await receiveReply(database, attempt.id);
  }),
  end: createAttemptAction('inProgress', async (detail) => {
    if (hasNewUserTurn(detail)) await debriefAttempt(database, detail.attempt.id);
  }),
  retry: createAttemptAction('debriefed', ({ attempt, turns }, selector) => {
    const userTurnIndices = turns.filter((turn) => turn.speaker === 'user').map((turn) => turn.index);
    return startRetry(database, attempt.id, selectItem([0, ...userTurnIndices], selector), now);
  }),
  discard: createAttemptAction('inProgress', ({ attempt }) => deleteStoredAttempt(database, attempt.id, now)),
  delete: createAttemptAction('debriefed', ({ attempt }) => deleteStoredAttempt(database, attempt.id, now)),
  async deleteScenario(selector) {
    const scenario = selectItem(await database.read(listCustomScenarios), selector);
    if (scenario) await database.write((connection) => deleteCustomScenario(connection, scenario.id));
  },
  advanceClock(selector) {
    now = addHours(now, selector);
    return database.write((connection) => purgeExpiredAttempts(connection, now));
  },
  changeEntitlement: (selector) =>
    cacheEntitlement(database, selectItem([FREE_ENTITLEMENT, PRO_ENTITLEMENT], selector), now),
};

const actionNameArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constant('start') },
  { weight: 3, arbitrary: fc.constant('send') },
  { weight: 1, arbitrary: fc.constantFrom('end', 'retry') },
  { weight: 5, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
);
const sequenceArbitrary = fc.array(fc.tuple(actionNameArbitrary, fc.nat(99)), { maxLength: 120, size: 'max' });

function ignoreAccessDenial(error) {
  if (!(error instanceof AccessDeniedError)) throw error;
}

function assertAfterEveryAction(assertInvariant) {
  const property = fc.asyncProperty(fc.noBias(sequenceArbitrary), async (sequence) => {
    database = await openTestDatabase();
    now = NOW;
    quotaWeekByAttemptId = new Map();
    for (const [actionName, selector] of sequence) {
      await ACTIONS[actionName](selector).catch(ignoreAccessDenial);
      await assertInvariant();
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 40 });
}

describe('any sequence of user actions', () => {
  it('gives a free user at most 5 runs in a week', async () => {
    const observedCounts = new Set();
    await assertAfterEveryAction(async () => {
      observedCounts.add(countFreeRunsThisWeek());
      expect((await readAccess()).remainingRunCount).toBe(5 - countFreeRunsThisWeek());
    });
    expect(Math.max(...observedCounts)).toBe(5);
  });

  it('leaves no gap in the turn indices and no orphaned row', async () => {
    await assertAfterEveryAction(async () => {
      for (const [violation, sql] of Object.entries(VIOLATION_QUERIES)) {
        expect({ violation, rows: await runSql(database, sql) }).toEqual({ violation, rows: [] });
      }
    });
  });
});
