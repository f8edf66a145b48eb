import { networkInterfaces } from 'node:os';

import { fastifyCors } from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import type { RelayConfig } from '../../relay/src/config';
import { createServer, type ServerOptions } from '../../relay/src/server';

/** Only the local preview, so that another site open in the browser cannot spend the model key. */
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export function createDevelopmentRelay(config: RelayConfig, options?: ServerOptions): FastifyInstance {
  const server = createServer(config, options);
  server.register(fastifyCors, { origin: PREVIEW_ORIGIN_PATTERN });
  return server;
}

/** A relay that listens on every interface is addressed by its LAN address, which a phone can reach. */
export function getReachableUrl(listenUrl: string, host: string, interfaces = networkInterfaces()): string {
  const lanInterface = Object.values(interfaces)
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  const isWildcardHost = host === '0.0.0.0' || host === '::';
  return isWildcardHost && lanInterface ? `http://${lanInterface.address}:${new URL(listenUrl).port}` : listenUrl;
}
