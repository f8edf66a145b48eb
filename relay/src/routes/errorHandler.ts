import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from '../HttpError';
import { RateLimitError } from '../rateLimit/rateLimiter';

/** Returns the call sites of `error` without its message, which can quote request or model text. */
function getStackFrames({ stack = '', message }: Error): string {
  return stack.slice(stack.indexOf(message) + message.length).trim();
}

export function handleError(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const route = request.routeOptions.url;
  const { statusCode = 500, message } = error;
  // Fastify's own 4xx errors, such as invalid JSON or an oversized body, have fixed messages.
  const isMessageSafe = error instanceof HttpError || statusCode < 500;
  if (!isMessageSafe) {
    request.log.error({ route, errorName: error.name, stack: getStackFrames(error) }, 'unexpected error');
    reply.code(500).send({ message: 'internal server error' });
    return;
  }

  request.log[statusCode < 500 ? 'info' : 'warn']({ route, statusCode }, message);
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  reply.code(statusCode).send({ message });
}
