import { Pool } from 'undici';

import { createRequestSerializer } from './completionRequest';
import { parseCompletion } from './completionResponse';
import type { ModelTask } from './ModelTask';
import type { RelayConfig } from '../config';
import { HttpError } from '../HttpError';

/** Shorter than the app's 20 s, so that the app receives the 504. */
export const MODEL_TIMEOUT_MS = 18_000;
const MAX_RESPONSE_BYTES = 1024 * 1024;

/** Sends one model request. The caller can cancel it with `abortController`, which the timeout also aborts. */
export type TaskRunner<Output> = (promptData: object, abortController: AbortController) => Promise<Output>;

export interface ModelClient {
  createTaskRunner<Output>(task: ModelTask<Output>): TaskRunner<Output>;
  close(): Promise<void>;
}

/** Keeps only the code of a transport error, because the error object can hold the request and its headers. */
function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const { code = 'unknown' } = error as NodeJS.ErrnoException;
  return new HttpError(502, `model request failed with error code ${code}`);
}

export function createModelClient(config: RelayConfig, timeoutMs = MODEL_TIMEOUT_MS): ModelClient {
  const { origin, pathname, search } = new URL(config.MODEL_BASE_URL);
  const path = `${pathname.replace(/\/+$/, '')}/chat/completions${search}`;
  const pool = new Pool(origin, { maxResponseSize: MAX_RESPONSE_BYTES });
  const headers = {
    'content-type': 'application/json',
    authorization: config.MODEL_API_KEY && `Bearer ${config.MODEL_API_KEY}`,
  };

  async function postCompletion(body: string, abortController: AbortController): Promise<string> {
    const timer = setTimeout(
      () => abortController.abort(new HttpError(504, `no complete model response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    try {
      const response = await pool.request({ method: 'POST', path, headers, body, signal: abortController.signal });
      const responseText = await response.body.text();
      if (response.statusCode !== 200) throw new HttpError(502, `model server returned status ${response.statusCode}`);
      return responseText;
    } catch (error) {
      throw toHttpError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    createTaskRunner(task) {
      const serializeRequest = createRequestSerializer(config, task);
      return async (promptData, abortController) =>
        parseCompletion(await postCompletion(serializeRequest(promptData), abortController), task.outputSchema);
    },
    close: () => pool.close(),
  };
}
