import { EventEmitter, once } from 'node:events';
import type { ServerResponse } from 'node:http';

import { INSTALL_ID_HEADER, LIVE_TURN_PATH, type LiveRequest } from '@forthright/core';

import { createRelayClient } from '@/services/relay/createRelayClient';

import { respondWithCannedOutput } from '../../../dev/modelServer/cannedResponder';
import { startFakeModelServer, type ModelRequest, type ModelResponder } from '../../../dev/modelServer/fakeModelServer';
import { createFakeModelConfig } from '../../../dev/modelServer/localRelayConfig';
import type { RelayConfig } from '../../../relay/src/config';
import { createServer } from '../../../relay/src/server';

export const INSTALL_ID = '5f0c7d52-3b0e-4c53-9a55-0d5c8a1f7e21';
export const USER_TURN = { speaker: 'user', text: 'The launch brief was due yesterday.', phase: 'opening' } as const;
export const COUNTERPART_TURN = { speaker: 'counterpart', text: 'You wanted to see me?', phase: 'opening' } as const;
export const REQUEST: LiveRequest = {
  persona: { name: 'Owen', brief: 'A product marketer.' },
  goal: 'Agree on an early warning.',
  transcript: [COUNTERPART_TURN, USER_TURN],
};
export const TURN_OUTPUT = { choiceTag: 'clear', tactic: 'minimizing', line: 'One day.', phase: 'facts', isEnd: false };

const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, before the cleanups that were added earlier. */
export function addCleanup(cleanup: () => unknown) {
  cleanups.unshift(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});

interface PostOptions {
  path?: string;
  /** A string is sent as it is. */
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Posts without the app's client, which exposes neither the status nor the headers. */
export function postRequest(relayUrl: string, options: PostOptions = {}) {
  const { path = LIVE_TURN_PATH, body = REQUEST, headers = { [INSTALL_ID_HEADER]: INSTALL_ID }, signal } = options;
  return fetch(`${relayUrl}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    signal,
  });
}

/** Returns a responder that sends nothing, and a promise of the first response that it leaves open. */
export function createDeferredResponder() {
  let respond: ModelResponder;
  const pendingResponse = new Promise<ServerResponse>((resolve) => {
    respond = (_request, response) => resolve(response);
  });
  return { respond, pendingResponse };
}

interface RelayOptions {
  respond?: ModelResponder;
  config?: Partial<RelayConfig>;
  modelTimeoutMs?: number;
}

/** Starts the relay and a fake model server on loopback ports, until the end of the current test. */
export async function startRelay({ respond = respondWithCannedOutput, config, modelTimeoutMs }: RelayOptions = {}) {
  const modelRequests: ModelRequest[] = [];
  const modelServer = await startFakeModelServer((request, response) => {
    modelRequests.push(request);
    respond(request, response);
  });

  let log = '';
  const logEvents = new EventEmitter();
  const logStream = {
    write(line: string) {
      log += line;
      logEvents.emit('line');
    },
  };

  const server = createServer(
    { ...createFakeModelConfig(modelServer.baseUrl), ...config },
    { modelTimeoutMs, shutdownTimeoutMs: 1, logStream },
  );
  addCleanup(() => Promise.all([modelServer.close(), server.close()]));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    client: createRelayClient({ baseUrl: url }),
    modelRequests,
    post: (options?: PostOptions) => postRequest(url, options),
    close: () => server.close(),
    getLog: () => log,
    async waitForLog(pattern: RegExp) {
      while (!pattern.test(log)) await once(logEvents, 'line');
    },
  };
}
