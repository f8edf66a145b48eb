import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { addCleanup, createDeferredResponder, postRequest, startRelay, TURN_OUTPUT } from './relayFixture';
import { serializeCompletion, startFakeModelServer } from '../../../dev/modelServer/fakeModelServer';

async function spawnRelay(environmentOverrides = {}) {
  const { respond, pendingResponse } = createDeferredResponder();
  const modelServer = await startFakeModelServer(respond);
  addCleanup(() => modelServer.close());

  const child = spawn(process.execPath, ['--require', 'tsx/cjs', require.resolve('../../../relay/src/main')], {
    // The empty variables keep the values in a developer's relay/.env from being used.
    env: {
      MODEL_BASE_URL: modelServer.baseUrl,
      MODEL_NAME: 'fake',
      MODEL_API_KEY: '',
      REDIS_URL: '',
      HOST: '',
      PORT: '0',
      ...environmentOverrides,
    },
  });
  addCleanup(() => child.kill('SIGKILL'));
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logLines = createInterface(child.stdout);

  async function waitForLog(pattern: RegExp) {
    for await (const [line] of on(logLines, 'line')) {
      if (pattern.test(line)) return line.match(pattern)[0];
    }
  }
  return { child, exitCode, pendingResponse, waitForLog, waitForUrl: () => waitForLog(/http:[^"]+/) };
}

it('exits with code 1 and names an invalid variable', async () => {
  const relay = await spawnRelay({ PORT: 'eighty' });
  expect(await text(relay.child.stderr)).toMatch(/^PORT: /);
  expect(await relay.exitCode).toBe(1);
});

it.each(['SIGTERM', 'SIGINT'] as const)('finishes a request in flight after %s, then exits', async (signal) => {
  const relay = await spawnRelay();
  const response = postRequest(await relay.waitForUrl());
  const modelResponse = await relay.pendingResponse;

  relay.child.kill(signal);
  await relay.waitForLog(/finishing the requests in flight/);
  modelResponse.end(serializeCompletion(JSON.stringify(TURN_OUTPUT)));

  expect(await (await response).json()).toEqual(TURN_OUTPUT);
  expect(await relay.exitCode).toBe(0);
});

it('closes a connection that has sent no request at the shutdown timeout', async () => {
  const relay = await startRelay();
  const { hostname, port } = new URL(relay.url);
  const socket = connect(Number(port), hostname);
  await once(socket, 'connect');
  // Connections are accepted in order, so this response shows that the relay has accepted the first one.
  await relay.post();

  await Promise.all([once(socket, 'close'), relay.close()]);

  expect(socket.destroyed).toBe(true);
});
