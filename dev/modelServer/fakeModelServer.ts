import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface ModelRequest {
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export type ModelResponder = (request: ModelRequest, response: ServerResponse) => void;

export interface FakeModelServer {
  /** The value for MODEL_BASE_URL. */
  baseUrl: string;
  close(): Promise<void>;
}

/** Returns the server's URL. Port 0 selects a free port. */
export async function listenOnLoopback(server: Server, port = 0): Promise<string> {
  await once(server.listen({ host: '127.0.0.1', port, backlog: 4096 }), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Returns the body of a chat-completions response. */
export function serializeCompletion(content: string, finishReason = 'stop'): string {
  return JSON.stringify({
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content, refusal: null } }],
  });
}

export async function startFakeModelServer(respond: ModelResponder, port?: number): Promise<FakeModelServer> {
  const server = createServer({ keepAliveTimeout: 60_000 }, (request, response) => {
    const chunks: Buffer[] = [];
    request.on('data', (chunk: Buffer) => chunks.push(chunk));
    request.on('end', () => {
      response.setHeader('content-type', 'application/json');
      respond({ url: request.url, headers: request.headers, body: Buffer.concat(chunks) }, response);
    });
  });
  return {
    baseUrl: `${await listenOnLoopback(server, port)}/v1`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
