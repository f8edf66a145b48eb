import { readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import * as fc from 'fast-check';

import { deleteAllData } from '@/features/history/deletion';
import { updateDraft } from '@/services/database/attemptRepository';
import { deleteCustomScenario, updateCustomScenario } from '@/services/database/customScenarioRepository';
import { MAX_IMMEDIATE_VACUUM_BYTES } from '@/services/database/Database';
import { getSettings } from '@/services/database/settingsRepository';
import { DATABASE_FILE_NAME } from '@/services/database/SqlConnection';

import {
  cacheEntitlement,
  debriefAttempt,
  deleteStoredAttempt,
  receiveReply,
  runSql,
  sendUserTurn,
  startAttempt,
  storeCustomScenario,
} from '../support/databaseBuilders';
import { createDatabasePath, openTestDatabase } from '../support/databaseConnections';
import { buildDebrief, buildTurn, NOW, PRO_ENTITLEMENT } from '../support/databaseRecords';

jest.setTimeout(180_000);

let filePath, database;
beforeEach(async () => {
  filePath = createDatabasePath();
  database = await openTestDatabase(filePath);
  await runSql(database, 'PRAGMA synchronous = OFF');
  await cacheEntitlement(database, PRO_ENTITLEMENT);
});

/** Stored text repeats a marker, such as "<a7>" or "<s7>", so that a fragment identifies its attempt or scenario. */
function readMarkers() {
  return new Set(readFileSync(filePath, 'latin1').match(/<[as]\d+>/g));
}

async function createScenarioWithAttempt(number) {
  const scenarioMarker = `<s${number}>`;
  const scenario = await storeCustomScenario(database, { goal: scenarioMarker });
  const attemptId = await startAttempt(database, { scenario, mode: 'live' });
  return { scenario, scenarioMarker, attemptId, attemptMarker: `<a${number}>` };
}

/** The reply tags the user turn, which enlarges a stored row. */
async function writeExchange({ attemptId, attemptMarker }, repeatCount) {
  const text = attemptMarker.repeat(repeatCount);
  await sendUserTurn(database, attemptId, { text, choiceTag: null });
  await receiveReply(database, attemptId, { turn: buildTurn({ text: text.slice(0, 200) }), userChoiceTag: 'blaming' });
}

function writeDraft({ attemptId, attemptMarker }, repeatCount) {
  return database.write((connection) => updateDraft(connection, attemptId, attemptMarker.repeat(repeatCount)));
}

function writeGoal({ scenario, scenarioMarker }, repeatCount) {
  const fields = { ...scenario, goal: scenarioMarker.repeat(repeatCount) };
  return database.write((connection) => updateCustomScenario(connection, scenario.id, fields, NOW));
}

function writeDebrief({ attemptId, attemptMarker }, repeatCount) {
  return debriefAttempt(database, attemptId, buildDebrief({ explanation: attemptMarker.repeat(repeatCount) }));
}

function deleteScenario({ scenario }) {
  return database.write((connection) => deleteCustomScenario(connection, scenario.id));
}

describe.each([
  ['with an immediate VACUUM', 0],
  ['before a deferred VACUUM', MAX_IMMEDIATE_VACUUM_BYTES],
])('the database file %s', (_, paddingBytes) => {
  let debriefed, inProgress;
  beforeEach(async () => {
    await runSql(database, `CREATE TABLE padding AS SELECT zeroblob(${paddingBytes})`);
    debriefed = await createScenarioWithAttempt(1);
    inProgress = await createScenarioWithAttempt(2);
    await writeExchange(debriefed, 150);
    await writeDebrief(debriefed, 250);
    await writeExchange(inProgress, 150);
    await writeDraft(inProgress, 2000);
  });

  it('holds no turn or debrief of a deleted attempt', async () => {
    await deleteStoredAttempt(database, debriefed.attemptId);
    expect(readMarkers()).toEqual(new Set(['<s1>', '<s2>', '<a2>']));
  });

  it('holds no turn or draft of a discarded attempt', async () => {
    await deleteStoredAttempt(database, inProgress.attemptId);
    expect(readMarkers()).toEqual(new Set(['<s1>', '<a1>', '<s2>']));
  });

  it('holds no text of a deleted custom scenario or of its attempt', async () => {
    await deleteScenario(debriefed);
    expect(readMarkers()).toEqual(new Set(['<s2>', '<a2>']));
  });

  it('holds no text after deleteAllData', async () => {
    await database.write(deleteAllData);
    expect(readMarkers()).toEqual(new Set());
  });

  it('does not hold the previous installId after deleteAllData', async () => {
    const { installId } = await database.read(getSettings);
    await database.write(deleteAllData);
    expect(readFileSync(filePath).includes(installId)).toBe(false);
  });

  it('has no journal file beside it after a deletion', async () => {
    await deleteScenario(debriefed);
    expect(readdirSync(dirname(filePath))).toEqual([DATABASE_FILE_NAME]);
  });
});

// Without VACUUM, each seed leaves a copy of deleted text on SQLite 3.50, the version that expo-sqlite bundles.
describe.each([1, 7])('the database file after the interleaved writes of seed %i', (seed) => {
  const SCENARIO_COUNT = 60;
  const writeArbitrary = fc.record({
    writeText: fc.constantFrom(writeExchange, writeDraft, writeGoal),
    targetIndex: fc.nat(SCENARIO_COUNT - 1),
    repeatCount: fc.integer({ min: 1, max: 120 }),
  });

  it('holds no deleted text after any deletion', async () => {
    const targets = await Promise.all(
      Array.from({ length: SCENARIO_COUNT }, (_, index) => createScenarioWithAttempt(index)),
    );
    const writes = fc.sample(fc.noBias(writeArbitrary), { seed, numRuns: 600 });
    for (const { writeText, targetIndex, repeatCount } of writes) await writeText(targets[targetIndex], repeatCount);

    for (const target of new Set(writes.map(({ targetIndex }) => targets[targetIndex]))) {
      await deleteStoredAttempt(database, target.attemptId);
      expect(readMarkers()).not.toContain(target.attemptMarker);
      await deleteScenario(target);
      expect(readMarkers()).not.toContain(target.scenarioMarker);
    }
  });
});
