import {
  createLiveDebriefResponseSchema,
  INSTALL_ID_HEADER,
  LIVE_DEBRIEF_PATH,
  LIVE_TURN_PATH,
  liveTurnResponseSchema,
  formatSchemaError,
  type LiveRequest,
} from '@forthright/core';
import { create as createAxios, HttpStatusCode, isAxiosError, type AxiosAdapter } from 'axios';
import type { ZodType } from 'zod';

import { RelayError, type RelayClient } from './RelayClient';

export const RELAY_TIMEOUT_MS = 20_000;

interface RelayClientOptions {
  baseUrl: string;
  /** Replaces the platform's HTTP transport. */
  adapter?: AxiosAdapter;
}

/** An AxiosError holds the request body and the install id, so it is not attached as the cause. */
function toRelayError(path: string, error: unknown): RelayError {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (!status) return new RelayError('noResponse', `POST ${path} received no response`);
  const kind = status === HttpStatusCode.TooManyRequests ? 'rateLimited' : 'errorStatus';
  return new RelayError(kind, `POST ${path} returned status ${status}`);
}

export function createRelayClient({ baseUrl, adapter }: RelayClientOptions): RelayClient {
  const httpClient = createAxios({ baseURL: baseUrl, timeout: RELAY_TIMEOUT_MS, adapter });

  async function postRequest<Body>(
    path: string,
    request: LiveRequest,
    installId: string,
    responseSchema: ZodType<Body>,
  ): Promise<Body> {
    const response = await httpClient
      .post<unknown>(path, request, { headers: { [INSTALL_ID_HEADER]: installId } })
      .catch((error: unknown) => {
        throw toRelayError(path, error);
      });
    const result = responseSchema.safeParse(response.data);
    if (result.success) return result.data;
    throw new RelayError(
      'invalidResponse',
      `POST ${path} returned an invalid body: ${formatSchemaError(result.error)}`,
    );
  }

  return {
    requestTurn: (request, installId) => postRequest(LIVE_TURN_PATH, request, installId, liveTurnResponseSchema),
    requestDebrief: (request, installId) =>
      postRequest(LIVE_DEBRIEF_PATH, request, installId, createLiveDebriefResponseSchema(request.transcript)),
  };
}
