import type { FastifyInstance } from 'fastify';
import { Redis } from 'ioredis';

/** Three commands and the model timeout together stay within the app's 20 s. */
const COMMAND_TIMEOUT_MS = 250;
/** Drops the connection to a server that stopped answering, so that later requests do not wait for each command. */
const SOCKET_TIMEOUT_MS = 2000;

/** Returns a client that connects and disconnects with `server`, and whose commands fail at once while it is down. */
export function createRedisConnection(server: FastifyInstance, redisUrl: string): Redis {
  const redis = new Redis(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: COMMAND_TIMEOUT_MS,
    disconnectTimeout: COMMAND_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  // Every reconnection attempt emits an error. Only the first error of an outage is logged.
  let isOutageLogged = false;
  redis.on('ready', () => {
    isOutageLogged = false;
    server.log.info('Redis is connected; rate limits are shared');
  });
  // The error object of a failed AUTH command holds the password, so only the message is read.
  redis.on('error', ({ message }) => {
    if (!isOutageLogged) server.log.warn(`Redis is unavailable; rate limits are per instance: ${message}`);
    isOutageLogged = true;
  });

  server.addHook('onReady', async () => {
    // The error listener has logged the failure, and the client keeps reconnecting.
    await redis.connect().catch(() => undefined);
  });
  server.addHook('onClose', async () => redis.disconnect());
  return redis;
}
