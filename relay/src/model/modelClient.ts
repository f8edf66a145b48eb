import { Pool } from 'undici';
import { z } from 'zod';

import { createRequestSerializer } from './completionRequest';
import { parseCompletion } from './completionResponse';
import { sendModelRequest, type AbortSource } from './modelRequest';
import type { ModelTask } from './ModelTask';
import type { RelayConfig } from '../config';

/** Shorter than the app's 20 s, so that the app receives the 504. */
const MODEL_TIMEOUT_MS = 18_000;
const MAX_RESPONSE_BYTES = 1024 * 1024;

/** Sends one model request and returns the validated output, or rejects with an HttpError. */
type TaskRunner<Output> = (promptData: object, abortSource?: AbortSource) => Promise<Output>;

export interface ModelClient {
  createTaskRunner<Output>(task: ModelTask<Output>): TaskRunner<Output>;
  close(): Promise<void>;
}

export function createModelClient(config: RelayConfig, timeoutMs = MODEL_TIMEOUT_MS): ModelClient {
  const { origin, pathname, search } = new URL(config.MODEL_BASE_URL);
  const path = `${pathname.replace(/\/+$/, '')}/chat/completions${search}`;
  const pool = new Pool(origin, { maxResponseSize: MAX_RESPONSE_BYTES });
  const headers = {
    'content-type': 'application/json',
    authorization: config.MODEL_API_KEY && `Bearer ${config.MODEL_API_KEY}`,
  };

  return {
    createTaskRunner(task) {
      const serializeRequest = createRequestSerializer(config, task);
      const outputSchema = z.compile(task.outputSchema);
      // Not an async function, whose frame would keep promptData alive until the model responds.
      return (promptData, abortSource) => {
        const options = { method: 'POST', path, headers, body: serializeRequest(promptData) };
        return sendModelRequest(pool, options, timeoutMs, abortSource).then((text) =>
          parseCompletion(text, outputSchema),
        );
      };
    },
    close: () => pool.destroy(),
  };
}
