import type { FastifyInstance } from 'fastify';

import type { RelayConfig } from './config';

/** Holds a burst of new connections. With Node's default of 511, the excess waits a second for a retransmission. */
const LISTEN_BACKLOG = 4096;

/** Starts listening and returns the URL. On SIGINT or SIGTERM, the server finishes the requests in flight and closes. */
export function startServer(server: FastifyInstance, { HOST, PORT }: RelayConfig): Promise<string> {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      server.log.info(`received ${signal}; finishing the requests in flight`);
      server.close().catch(exitWithError);
    });
  }
  return server.listen({ host: HOST, port: PORT, backlog: LISTEN_BACKLOG });
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
