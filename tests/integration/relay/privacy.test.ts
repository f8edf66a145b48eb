import { INSTALL_ID_HEADER, LIVE_DEBRIEF_PATH } from '@forthright/core';

import { createDeferredResponder, INSTALL_ID, startRelay, TURN_OUTPUT, USER_TURN } from './relayFixture';
import { serializeCompletion } from '../../../dev/modelServer/fakeModelServer';

/** Short enough to fit the excerpt that a JSON SyntaxError quotes. */
const PRIVATE_TEXT = 'Zanzibar';
const API_KEY = 'test-api-key';
const PRIVATE_PATTERN = new RegExp([PRIVATE_TEXT, INSTALL_ID, API_KEY, '127\\.0\\.0\\.1'].join('|'));
const PRIVATE_REQUEST = {
  persona: { name: PRIVATE_TEXT, brief: PRIVATE_TEXT },
  goal: PRIVATE_TEXT,
  transcript: [{ ...USER_TURN, text: PRIVATE_TEXT }],
};

/** The returned log omits the startup entry, which holds the relay's own address. */
async function startPrivateRelay({ config = {}, ...options } = {}) {
  const relay = await startRelay({ ...options, config: { MODEL_API_KEY: API_KEY, ...config } });
  const startupLogLength = relay.getLog().length;
  return {
    ...relay,
    post: (postOptions = {}) => relay.post({ body: PRIVATE_REQUEST, ...postOptions }),
    getLog: () => relay.getLog().slice(startupLogLength),
  };
}

const echoRequest = (status: number) => (request, response) =>
  response.writeHead(status).end(`${PRIVATE_TEXT} ${request.headers.authorization} ${request.body}`);
const respondWithContent = (content: string) => (_request, response) => response.end(serializeCompletion(content));

it('logs nothing for a successful turn and debrief', async () => {
  const relay = await startPrivateRelay();
  expect((await relay.post()).status).toBe(200);
  expect((await relay.post({ path: LIVE_DEBRIEF_PATH })).status).toBe(200);
  expect(relay.getLog()).toBe('');
});

it.each([
  [400, 'invalid JSON', {}, { body: `{"goal":${PRIVATE_TEXT}}` }],
  [400, 'an invalid field', {}, { body: { ...PRIVATE_REQUEST, difficulty: PRIVATE_TEXT } }],
  [401, 'an invalid install id', {}, { headers: { [INSTALL_ID_HEADER]: `${INSTALL_ID}0` } }],
  [415, 'a media type', {}, { headers: { [INSTALL_ID_HEADER]: INSTALL_ID, 'content-type': `text/${PRIVATE_TEXT}` } }],
  [429, 'a rate limit', { config: { RATE_LIMIT_INSTALL_PER_MINUTE: 0 } }, {}],
  [502, 'a model error that echoes the request', { respond: echoRequest(401) }, {}],
  [502, 'a model body that echoes the request', { respond: echoRequest(200) }, {}],
  [502, 'a response that is not HTTP', { respond: (_request, response) => response.socket.end(PRIVATE_TEXT) }, {}],
  [502, 'prose', { respond: respondWithContent(PRIVATE_TEXT) }, {}],
  [502, 'invalid output', { respond: respondWithContent(JSON.stringify({ ...TURN_OUTPUT, phase: PRIVATE_TEXT })) }, {}],
  [504, 'a timeout', { respond: () => undefined, modelTimeoutMs: 100 }, {}],
])('logs and returns %i for %s without private data', async (expectedStatus, _, relayOptions, postOptions) => {
  const relay = await startPrivateRelay(relayOptions);
  const response = await relay.post(postOptions);
  expect(await response.text()).not.toMatch(PRIVATE_PATTERN);
  expect(relay.getLog()).toContain(`"statusCode":${expectedStatus}`);
  expect(relay.getLog()).not.toMatch(PRIVATE_PATTERN);
});

it('neither logs nor echoes an unknown URL', async () => {
  const relay = await startPrivateRelay();
  const response = await relay.post({ path: `/${PRIVATE_TEXT}` });
  expect(response.status).toBe(404);
  expect(relay.getLog() + (await response.text())).not.toMatch(PRIVATE_PATTERN);
});

it('logs a client disconnect without private data', async () => {
  const { respond, pendingResponse } = createDeferredResponder();
  const relay = await startPrivateRelay({ respond });
  const abortController = new AbortController();
  relay.post({ signal: abortController.signal }).catch(() => undefined);
  await pendingResponse;

  abortController.abort();

  await relay.waitForLog(/client disconnected/);
  expect(relay.getLog()).not.toMatch(PRIVATE_PATTERN);
});
