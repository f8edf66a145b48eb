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

export interface ServerOptions {
  modelTimeoutMs?: number;
  /** Receives one JSON line per log entry. The default is standard output. */
  logStream?: { write(line: string): void };
}

export function createServer(config: RelayConfig, { modelTimeoutMs, logStream }: ServerOptions = {}): FastifyInstance {
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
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

  // close() waits for every connection. One that is busy now would otherwise stay open for 72 s after its response.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });
  server.addHook('onClose', () => modelClient.close());
  return server;
}
