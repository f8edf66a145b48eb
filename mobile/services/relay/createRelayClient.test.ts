import { inspect } from 'node:util';

import { mapPhases, type LiveRequest } from '@forthright/core';
import { AxiosError } from 'axios';

import { createRelayClient } from './createRelayClient';

const INSTALL_ID = '5f0c7d52-3b0e-4c53-9a55-0d5c8a1f7e21';
const USER_LINE = 'The launch brief was due yesterday.';
const REQUEST: LiveRequest = {
  persona: { name: 'Owen', brief: 'A product marketer.' },
  goal: 'Agree on an early warning.',
  transcript: [
    { speaker: 'counterpart', text: 'You wanted to see me?', phase: 'opening' },
    { speaker: 'user', text: USER_LINE, phase: 'opening' },
  ],
};
const TURN = { line: 'It is one day.', phase: 'facts', choiceTag: 'clear', tactic: 'minimizing', isEnd: false };
const DEBRIEF = {
  overall: 59,
  phaseScores: mapPhases(() => 59),
  peoplePleasing: 0,
  clarity: 100,
  keyTurnIndex: 1,
  keyTurnDirection: 'won',
  explanation: 'You named the date.',
  suggestedLine: 'The brief is a day late.',
  phaseNotes: mapPhases(() => 'A note.'),
};

function createClient(data: unknown, status = 200) {
  const adapter = jest.fn(async (config) => {
    const response = { data, status, statusText: '', headers: {}, config };
    if (status !== 200) throw new AxiosError('Request failed', undefined, config, {}, response);
    return response;
  });
  return { adapter, client: createRelayClient({ baseUrl: 'https://relay.example', adapter }) };
}

describe('requestTurn', () => {
  it('posts the request with the install id and a 20 s timeout', async () => {
    const { adapter, client } = createClient(TURN);
    await client.requestTurn(REQUEST, INSTALL_ID);
    expect(adapter.mock.calls[0]?.[0]).toMatchObject({
      method: 'post',
      baseURL: 'https://relay.example',
      url: '/live/turn',
      timeout: 20_000,
      headers: { 'x-install-id': INSTALL_ID },
      data: JSON.stringify(REQUEST),
    });
  });

  it.each([TURN, { line: 'Go on.', phase: 'opening' }])('returns the valid response %j', async (turn) => {
    await expect(createClient(turn).client.requestTurn(REQUEST, INSTALL_ID)).resolves.toEqual(turn);
  });

  it.each([
    ['a line of 81 words', { ...TURN, line: 'no '.repeat(81) }],
    ['an unknown phase', { ...TURN, phase: 'closing' }],
    ['an HTML page', '<html>Sign in to Wi-Fi</html>'],
  ])('rejects %s as invalidResponse', async (_, data) => {
    await expect(createClient(data).client.requestTurn(REQUEST, INSTALL_ID)).rejects.toMatchObject({
      name: 'RelayError',
      kind: 'invalidResponse',
    });
  });

  it.each([
    [429, 'rateLimited'],
    [400, 'errorStatus'],
    [502, 'errorStatus'],
  ])('maps status %i to %s', async (status, kind) => {
    await expect(createClient({}, status).client.requestTurn(REQUEST, INSTALL_ID)).rejects.toMatchObject({ kind });
  });

  it.each(['ERR_NETWORK', 'ECONNABORTED'])('maps %s to noResponse', async (code) => {
    const { adapter, client } = createClient(TURN);
    adapter.mockRejectedValue(new AxiosError('No response', code));
    await expect(client.requestTurn(REQUEST, INSTALL_ID)).rejects.toMatchObject({ kind: 'noResponse' });
  });

  it.each([200, 500])('omits the transcript and the install id from the error for status %i', async (status) => {
    const { client } = createClient({ line: USER_LINE, phase: USER_LINE }, status);
    const errorText = inspect(await client.requestTurn(REQUEST, INSTALL_ID).catch((error) => error), { depth: null });
    expect(errorText).toContain('RelayError');
    expect(errorText).not.toContain(USER_LINE);
    expect(errorText).not.toContain(INSTALL_ID);
  });
});

describe('requestDebrief', () => {
  it('returns a valid debrief', async () => {
    await expect(createClient(DEBRIEF).client.requestDebrief(REQUEST, INSTALL_ID)).resolves.toEqual(DEBRIEF);
  });

  it.each([
    ['overall', 150],
    ['clarity', 50.5],
    ['keyTurnIndex', 0],
    ['keyTurnIndex', 2],
  ])('rejects %s %d after a single request', async (field, value) => {
    const { adapter, client } = createClient({ ...DEBRIEF, [field]: value });
    await expect(client.requestDebrief(REQUEST, INSTALL_ID)).rejects.toMatchObject({
      kind: 'invalidResponse',
      message: expect.stringContaining(field),
    });
    expect(adapter).toHaveBeenCalledTimes(1);
  });
});
