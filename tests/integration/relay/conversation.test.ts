import { BEST_OVERALL_SCORE, MAX_TURN_COUNT, PHASES } from '@forthright/core';

import { createLiveCounterpart } from '@/features/conversation/live/liveCounterpart';
import { BUILTIN_SCENARIOS } from '@/features/scenarios/builtinScenarios';

import { COUNTERPART_TURN, INSTALL_ID, REQUEST, startRelay, TURN_OUTPUT, USER_TURN } from './relayFixture';
import { serializeCompletion } from '../../../dev/modelServer/fakeModelServer';

it("delivers the model's turn to the app's client", async () => {
  const { client } = await startRelay({
    respond: (_request, response) => response.end(serializeCompletion(JSON.stringify(TURN_OUTPUT))),
  });
  await expect(client.requestTurn(REQUEST, INSTALL_ID)).resolves.toEqual(TURN_OUTPUT);
});

it("delivers a debrief with scores from the transcript's tags", async () => {
  const { client } = await startRelay();
  const transcript = PHASES.flatMap((phase) => Array(2).fill({ ...USER_TURN, phase, choiceTag: 'clear' }));
  await expect(client.requestDebrief({ ...REQUEST, transcript }, INSTALL_ID)).resolves.toMatchObject({
    overall: BEST_OVERALL_SCORE,
    keyTurnDirection: 'won',
    outcome: 'agreed',
  });
});

it.each(BUILTIN_SCENARIOS)('answers the request that the app builds for scenario $id', async (scenario) => {
  const { client } = await startRelay();
  const reply = await createLiveCounterpart(client, scenario, INSTALL_ID).getNextTurn([COUNTERPART_TURN, USER_TURN]);
  expect(reply.turn).toMatchObject({ speaker: 'counterpart', phase: 'opening', isEnd: false });
});

it('debriefs 40 turns of 600 four-byte code points each', async () => {
  const { client } = await startRelay();
  const transcript = Array(MAX_TURN_COUNT).fill({ ...USER_TURN, text: '😅'.repeat(600) });
  const debrief = await client.requestDebrief({ ...REQUEST, transcript }, INSTALL_ID);
  expect(debrief.turnReviews).toHaveLength(MAX_TURN_COUNT);
});

it("reports a reached limit to the app's client as rateLimited", async () => {
  const { client } = await startRelay({ config: { RATE_LIMIT_INSTALL_PER_MINUTE: 1 } });
  await client.requestTurn(REQUEST, INSTALL_ID);
  await expect(client.requestDebrief(REQUEST, INSTALL_ID)).rejects.toMatchObject({ kind: 'rateLimited' });
});

it("reports a model failure to the app's client as errorStatus", async () => {
  const { client } = await startRelay({ respond: (_request, response) => response.writeHead(500).end() });
  await expect(client.requestTurn(REQUEST, INSTALL_ID)).rejects.toMatchObject({ kind: 'errorStatus' });
});
