import { BEST_OVERALL_SCORE, MAX_TURN_COUNT, PHASES, type ChoiceTag, type LiveRequest } from '@forthright/core';

import { createRelayClient, RELAY_TIMEOUT_MS } from '@/services/relay/createRelayClient';

import { createFakeRelay, type FakeRelayMode } from './fakeRelay';

const INSTALL_ID = '5f0c7d52-3b0e-4c53-9a55-0d5c8a1f7e21';
const SCENARIO = { persona: { name: 'My report', brief: 'Two years on my team.' }, goal: 'Be on time.' };
const REQUEST: LiveRequest = {
  ...SCENARIO,
  transcript: [{ speaker: 'user', text: "Sorry, it's probably nothing, don't worry about it.", phase: 'opening' }],
};

function createFixture(mode: FakeRelayMode = 'working', latencyMs = 0) {
  const relay = createFakeRelay({ latencyMs });
  relay.setMode(mode);
  return { relay, client: createRelayClient({ baseUrl: 'https://relay.example', adapter: relay.adapter }) };
}

async function playConversation(choiceTag: ChoiceTag) {
  const { client } = createFixture();
  const request: LiveRequest = { ...SCENARIO, transcript: [] };
  const replies = [];
  while (request.transcript.length < MAX_TURN_COUNT && !replies.at(-1)?.isEnd) {
    request.transcript.push({ speaker: 'user', text: 'A line.', phase: replies.at(-1)?.phase ?? 'opening', choiceTag });
    const reply = await client.requestTurn(request, INSTALL_ID);
    request.transcript.push({ speaker: 'counterpart', text: reply.line, phase: reply.phase });
    replies.push(reply);
  }
  return { replies, debrief: await client.requestDebrief(request, INSTALL_ID) };
}

afterEach(() => jest.useRealTimers());

it('tags a typed line with the classifier', async () => {
  const reply = await createFixture().client.requestTurn(REQUEST, INSTALL_ID);
  expect(reply).toMatchObject({ choiceTag: 'soft', tactic: 'minimizing', phase: 'opening', isEnd: false });
});

it('records each request', async () => {
  const { relay, client } = createFixture();
  await client.requestTurn(REQUEST, INSTALL_ID);
  expect(relay.requests).toEqual([{ path: '/live/turn', installId: INSTALL_ID, body: REQUEST }]);
});

describe.each([
  ['clear', 'agreed'],
  ['soft', 'conceded'],
  ['vague', 'unresolved'],
  ['blaming', 'escalated'],
] as const)('a conversation of %s lines', (choiceTag, expectedOutcome) => {
  it('passes through the four phases and ends', async () => {
    const { replies } = await playConversation(choiceTag);
    expect([...new Set(replies.map((reply) => reply.phase))]).toEqual(PHASES);
    expect(replies.at(-1)?.isEnd).toBe(true);
  });

  it('never has the same reply twice in a row', async () => {
    const { replies } = await playConversation(choiceTag);
    expect(replies.filter((reply, index) => reply.line === replies[index - 1]?.line)).toEqual([]);
  });

  it(`has the outcome ${expectedOutcome}`, async () => {
    expect((await playConversation(choiceTag)).debrief.outcome).toBe(expectedOutcome);
  });
});

it('gives an all-clear conversation the best score', async () => {
  expect((await playConversation('clear')).debrief.overall).toBe(BEST_OVERALL_SCORE);
});

it.each([
  ['failing', 'errorStatus'],
  ['rateLimited', 'rateLimited'],
  ['offline', 'noResponse'],
  ['invalidScore', 'invalidResponse'],
] as const)('fails a debrief in mode %s with %s', async (mode, kind) => {
  await expect(createFixture(mode).client.requestDebrief(REQUEST, INSTALL_ID)).rejects.toMatchObject({ kind });
});

it('answers a turn in mode invalidScore', async () => {
  await expect(createFixture('invalidScore').client.requestTurn(REQUEST, INSTALL_ID)).resolves.toHaveProperty('line');
});

it.each([
  ['working', 700, { choiceTag: 'soft' }],
  ['timeout', RELAY_TIMEOUT_MS, { kind: 'noResponse' }],
] as const)('settles in mode %s after %i ms', async (mode, expectedDurationMs, expectedResult) => {
  jest.useFakeTimers();
  const onSettled = jest.fn();
  createFixture(mode, 700).client.requestTurn(REQUEST, INSTALL_ID).then(onSettled, onSettled);
  await jest.advanceTimersByTimeAsync(expectedDurationMs - 1);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining(expectedResult));
});
