import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createInterface } from 'node:readline';

import { listenOnLoopback } from '../../dev/modelServer/fakeModelServer';
import { addCleanup } from '../integration/relay/relayFixture';

export const REDIS_PASSWORD = 'test-redis-password';

async function findFreePort() {
  const server = createServer();
  const { port } = new URL(await listenOnLoopback(server));
  await once(server.close(), 'close');
  return port;
}

/** Starts the redis-server on PATH without persistence, until the end of the current test. */
export async function startRedisServer(requestedPort?: string) {
  const port = requestedPort ?? (await findFreePort());
  const options = ['--bind', '127.0.0.1', '--port', port, '--save', '', '--requirepass', REDIS_PASSWORD];
  const child = spawn('redis-server', options);
  await once(child, 'spawn');

  const exit = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await exit;
  }
  addCleanup(stop);

  for await (const line of createInterface(child.stdout)) {
    if (line.includes('Ready to accept connections')) {
      return { port, url: `redis://:${REDIS_PASSWORD}@127.0.0.1:${port}`, stop, suspend: () => child.kill('SIGSTOP') };
    }
  }
  throw new Error(`redis-server exited before it listened on port ${port}`);
}
