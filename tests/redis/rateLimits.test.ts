import { Redis } from 'ioredis';

import { REDIS_PASSWORD, startRedisServer } from './redisServer';
import { addCleanup, INSTALL_ID, startRelay } from '../integration/relay/relayFixture';

/** Sends one request to each relay in order, and returns the statuses. */
async function collectStatuses(...relays) {
  const statuses = [];
  for (const relay of relays) statuses.push((await relay.post()).status);
  return statuses;
}

async function startRelayPair(limits) {
  const redisServer = await startRedisServer();
  const config = { REDIS_URL: redisServer.url, ...limits };
  return { redisServer, first: await startRelay({ config }), second: await startRelay({ config }) };
}

describe.each(['RATE_LIMIT_IP_PER_HOUR', 'RATE_LIMIT_INSTALL_PER_MINUTE', 'RATE_LIMIT_GLOBAL_PER_DAY'])(
  '%s',
  (variableName) => {
    it('is shared by two instances', async () => {
      const { first, second } = await startRelayPair({ [variableName]: 2 });
      expect(await collectStatuses(first, second, first, second)).toEqual([200, 200, 429, 429]);
    });

    it('holds in each instance after Redis stops', async () => {
      const { redisServer, first, second } = await startRelayPair({ [variableName]: 1 });
      await redisServer.stop();
      expect(await collectStatuses(first, first, second, second)).toEqual([200, 429, 200, 429]);
    });
  },
);

it('holds the limit while Redis keeps its connections open and does not answer', async () => {
  const { redisServer, first } = await startRelayPair({ RATE_LIMIT_INSTALL_PER_MINUTE: 1 });
  redisServer.suspend();
  expect(await collectStatuses(first, first)).toEqual([200, 429]);
});

it('starts and holds the limit while Redis is down', async () => {
  const redisServer = await startRedisServer();
  await redisServer.stop();
  const relay = await startRelay({ config: { REDIS_URL: redisServer.url, RATE_LIMIT_INSTALL_PER_MINUTE: 1 } });
  expect(await collectStatuses(relay, relay)).toEqual([200, 429]);
});

it('shares the limit again after Redis restarts', async () => {
  const { redisServer, first, second } = await startRelayPair({ RATE_LIMIT_INSTALL_PER_MINUTE: 1 });
  await redisServer.stop();
  await startRedisServer(redisServer.port);
  for (const relay of [first, second]) await relay.waitForLog(/Redis is connected.*Redis is connected/s);
  expect(await collectStatuses(first, second)).toEqual([200, 429]);
});

it('logs a rejected password without its value', async () => {
  const { url } = await startRedisServer();
  const relay = await startRelay({ config: { REDIS_URL: url.replace(REDIS_PASSWORD, 'incorrect-secret') } });
  await relay.waitForLog(/Redis is unavailable/);
  expect(relay.getLog()).not.toContain('incorrect-secret');
});

describe('stored counters', () => {
  async function readCounters() {
    const { redisServer, first } = await startRelayPair({});
    await first.post();
    const redis = new Redis(redisServer.url);
    addCleanup(() => redis.disconnect());
    const keys = await redis.keys('*');
    return { keys, ttls: await Promise.all(keys.map((key) => redis.ttl(key))) };
  }

  it('have keys without the address or the install id', async () => {
    const { keys } = await readCounters();
    expect(keys).toHaveLength(3);
    expect(keys.filter((key) => key.includes(INSTALL_ID) || key.includes('127.0.0.1'))).toEqual([]);
  });

  it('expire', async () => {
    expect((await readCounters()).ttls.map((ttl) => ttl > 0)).toEqual([true, true, true]);
  });
});
