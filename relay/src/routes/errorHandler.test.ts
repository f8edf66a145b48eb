import { fastify } from 'fastify';

import { handleError } from './errorHandler';

async function requestFailingRoute() {
  const logLines: string[] = [];
  const server = fastify({ logger: { stream: { write: (line) => logLines.push(line) } } });
  server.setErrorHandler(handleError);
  server.get('/', () => {
    throw new TypeError('private text\n    at private text');
  });
  return { response: await server.inject('/'), log: logLines.join('') };
}

it('answers an unexpected error with 500 and a fixed message', async () => {
  const { response } = await requestFailingRoute();
  expect(response.statusCode).toBe(500);
  expect(response.json()).toEqual({ message: 'internal server error' });
});

it('logs the call sites of an unexpected error without its message', async () => {
  const { log } = await requestFailingRoute();
  expect(log).toContain('errorHandler.test.ts');
  expect(log).not.toContain('private text');
});
