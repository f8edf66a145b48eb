import { once } from 'node:events';

import { LIVE_DEBRIEF_PATH, LIVE_TURN_PATH } from '@forthright/core';

import { createDeferredResponder, startRelay, TURN_OUTPUT } from './relayFixture';
import { serializeCompletion } from '../../../dev/modelServer/fakeModelServer';

const TURN_JSON = JSON.stringify(TURN_OUTPUT);

const respondWithBody = (body: string) => (_request, response) => response.end(body);
const respondWithChoice = (choice: object) => respondWithBody(JSON.stringify({ choices: [choice] }));
const respondWithContent = (content: string, finishReason?: string) =>
  respondWithBody(serializeCompletion(content, finishReason));
const respondWithTurn = (overrides: object) => respondWithContent(JSON.stringify({ ...TURN_OUTPUT, ...overrides }));

describe.each([LIVE_TURN_PATH, LIVE_DEBRIEF_PATH])('%s', (path) => {
  it.each([
    ['status 500', (_request, response) => response.writeHead(500).end(), 'status 500'],
    ['status 429', (_request, response) => response.writeHead(429).end(), 'status 429'],
    ['a redirect', (_request, response) => response.writeHead(307, { location: '/v2' }).end(), 'status 307'],
    ['a closed connection', (_request, response) => response.destroy(), 'error code'],
    ['a partial body', (_request, response) => response.write('{"choices', () => response.destroy()), 'error code'],
    ['a body over 1 MiB', respondWithContent(TURN_JSON.padEnd(2 ** 20)), 'error code'],
    ['an HTML page', respondWithBody('<html>Bad gateway</html>'), 'invalid at body'],
    ['no choices', respondWithBody('{"choices":[]}'), 'no message content'],
    ['no message', respondWithChoice({ finish_reason: 'stop' }), 'no message content'],
    ['a refusal', respondWithChoice({ message: { content: null, refusal: 'No.' } }), 'refused'],
    ['filtered content', respondWithContent(TURN_JSON, 'content_filter'), 'refused'],
    ['output cut at the token limit', respondWithContent(TURN_JSON.slice(0, 40), 'length'), 'truncated'],
    ['incomplete JSON', respondWithContent(TURN_JSON.slice(0, 40)), 'invalid at body'],
    ['prose', respondWithContent('Sure, I agree.'), 'invalid at body'],
    ['an object of another shape', respondWithContent('{"reply":"No."}'), 'invalid at'],
  ])('returns 502 without a retry for %s', async (_, respond, expectedMessage) => {
    const relay = await startRelay({ respond });
    const response = await relay.post({ path });
    expect(response.status).toBe(502);
    expect((await response.json()).message).toContain(expectedMessage);
    expect(relay.modelRequests).toHaveLength(1);
  });

  it.each([
    ['sends nothing', () => undefined],
    ['never finishes its body', (_request, response) => response.write('{"choices":')],
  ])('returns 504 when the model server %s', async (_, respond) => {
    const relay = await startRelay({ respond, modelTimeoutMs: 100 });
    expect((await relay.post({ path })).status).toBe(504);
  });

  it('aborts the model request when the client disconnects', async () => {
    const { respond, pendingResponse } = createDeferredResponder();
    // The model timeout exceeds the test timeout, so only the disconnect can close the model connection.
    const relay = await startRelay({ respond, modelTimeoutMs: 600_000 });
    const abortController = new AbortController();
    relay.post({ path, signal: abortController.signal }).catch(() => undefined);
    const modelResponse = await pendingResponse;

    abortController.abort();

    await once(modelResponse, 'close');
    expect(modelResponse).toMatchObject({ destroyed: true, writableEnded: false });
  });
});

it.each([
  ['line', ' '],
  ['phase', 'closing'],
  ['choiceTag', 'kind'],
])('returns 502 and names the field when the model outputs %s %j', async (field, value) => {
  const response = await (await startRelay({ respond: respondWithTurn({ [field]: value }) })).post();
  expect(response.status).toBe(502);
  expect((await response.json()).message).toContain(`invalid at ${field}`);
});

it.each([
  ['a code fence', respondWithContent(`\`\`\`json\n${TURN_JSON}\n\`\`\``)],
  ['a reasoning prefix', respondWithContent(`<think>Maybe {"line": "Yes."}</think>${TURN_JSON}`)],
  ['an unknown finish_reason', respondWithContent(TURN_JSON, 'eos')],
  ['no isEnd', respondWithTurn({ isEnd: undefined })],
])('accepts output with %s', async (_, respond) => {
  const response = await (await startRelay({ respond })).post();
  expect(await response.json()).toEqual(TURN_OUTPUT);
});

it('omits an unknown tactic and keeps the line', async () => {
  const response = await (await startRelay({ respond: respondWithTurn({ tactic: 'sulking' }) })).post();
  expect(await response.json()).toEqual({ ...TURN_OUTPUT, tactic: undefined });
});
