import { INSTALL_ID_HEADER, LIVE_DEBRIEF_PATH, LIVE_TURN_PATH } from '@forthright/core';

import { COUNTERPART_TURN, INSTALL_ID, REQUEST, startRelay, USER_TURN } from './relayFixture';

const MAX_BODY_BYTES = 128 * 1024;

describe.each([LIVE_TURN_PATH, LIVE_DEBRIEF_PATH])('%s', (path) => {
  it.each([
    [400, 'a missing field', { body: { ...REQUEST, goal: undefined } }, 'goal'],
    [400, '41 turns', { body: { ...REQUEST, transcript: Array(41).fill(USER_TURN) } }, 'transcript'],
    [400, 'no user turn', { body: { ...REQUEST, transcript: [COUNTERPART_TURN] } }, 'user turn'],
    [400, 'invalid JSON', { body: '{"goal":' }, 'JSON'],
    [400, 'an empty body', { body: '' }, 'empty'],
    [401, 'no install id', { headers: {} }, 'X-Install-Id'],
    [401, 'an install id that is not a UUID', { headers: { [INSTALL_ID_HEADER]: 'phone-1' } }, 'X-Install-Id'],
    [413, 'a body over 128 KiB', { body: JSON.stringify(REQUEST).padEnd(MAX_BODY_BYTES + 1) }, 'too large'],
  ])('returns %i for %s without calling the model', async (expectedStatus, _, options, expectedMessage) => {
    const relay = await startRelay();
    const response = await relay.post({ path, ...options });
    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toEqual({ message: expect.stringContaining(expectedMessage) });
    expect(relay.modelRequests).toEqual([]);
  });

  it('accepts a body of exactly 128 KiB', async () => {
    const relay = await startRelay();
    expect((await relay.post({ path, body: JSON.stringify(REQUEST).padEnd(MAX_BODY_BYTES) })).status).toBe(200);
  });
});

it.each(['RATE_LIMIT_IP_PER_HOUR', 'RATE_LIMIT_INSTALL_PER_MINUTE', 'RATE_LIMIT_GLOBAL_PER_DAY'])(
  'returns 429 with Retry-After beyond %s without calling the model',
  async (variableName) => {
    const relay = await startRelay({ config: { [variableName]: 1 } });
    await relay.post();
    const response = await relay.post();
    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toMatch(/^[1-9]\d*$/);
    expect(relay.modelRequests).toHaveLength(1);
  },
);

it.each([
  ['ignores it without TRUSTED_PROXIES', undefined, '192.0.2.2', 429],
  ['ignores it from an untrusted address', ['198.51.100.1'], '192.0.2.2', 429],
  ['counts its address from a trusted proxy', ['127.0.0.1'], '192.0.2.2', 200],
  ['ignores an address that the client prepended', ['127.0.0.1'], '192.0.2.2, 192.0.2.1', 429],
])('X-Forwarded-For: %s', async (_, trustedProxies, secondHeader, expectedStatus) => {
  const relay = await startRelay({ config: { RATE_LIMIT_IP_PER_HOUR: 1, TRUSTED_PROXIES: trustedProxies } });
  const postForwarded = (header: string) =>
    relay.post({ headers: { [INSTALL_ID_HEADER]: INSTALL_ID, 'x-forwarded-for': header } });
  await postForwarded('192.0.2.1');
  expect((await postForwarded(secondHeader)).status).toBe(expectedStatus);
});
