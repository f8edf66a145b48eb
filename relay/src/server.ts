import { setTimeout } from 'node:timers/promises';

import { fastify, LogController, type FastifyInstance } from 'fastify';

import type { RelayConfig } from './config';
import { createModelClient } from './model/modelClient';
import { createRateLimiter } from './rateLimit/rateLimiter';
import { createRedisConnection } from './rateLimit/redisConnection';
import { handleError } from './routes/errorHandler';
import { addLiveRoutes } from './routes/liveRoutes';
import { addPageRoutes } from './routes/pageRoutes';

const MAX_BODY_BYTES = 128 * 1024;
const UPLOAD_TIMEOUT_MS = 20_000;
/** The app's own timeout: after it, no client waits for a request that was in flight. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Receives one JSON line per log entry. */
export interface LogStream {
  write(line: string): void;
}

export interface ServerOptions {
  modelTimeoutMs?: number;
  shutdownTimeoutMs?: number;
  /** The default is standard output. */
  logStream?: LogStream;
}

export function createServer(config: RelayConfig, options: ServerOptions = {}): FastifyInstance {
  const { modelTimeoutMs, shutdownTimeoutMs = SHUTDOWN_TIMEOUT_MS, logStream } = options;
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    // The request schemas copy only known keys, so a scan of the body for prototype keys would be redundant.
    onProtoPoisoning: 'ignore',
    onConstructorPoisoning: 'ignore',
    trustProxy: config.TRUSTED_PROXIES,
    logger: { stream: logStream },
    // Fastify's request log holds the client's address and the URL.
    logController: new LogController({ disableRequestLogging: true }),
  });
  const modelClient = createModelClient(config, modelTimeoutMs);
  const redis = config.REDIS_URL ? createRedisConnection(server, config.REDIS_URL) : undefined;

  server.setErrorHandler(handleError);
  server.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'route not found' }));
  server.get('/health', async () => ({ status: 'ok' }));
  addPageRoutes(server);
  addLiveRoutes(server, modelClient, createRateLimiter(config, redis));

  // close() waits for every connection. Without this hook, one that is busy now would stay open for 72 s after its
  // response, and one that never completes a request would stay open indefinitely.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
    void setTimeout(shutdownTimeoutMs, undefined, { ref: false }).then(() => server.server.closeAllConnections());
  });
  server.addHook('onClose', () => modelClient.close());
  return server;
}
