import type { Dispatcher } from 'undici';

import { HttpError } from '../HttpError';

/** Receives the function that aborts a model request. */
export type AbortSource = (abortRequest: (reason: HttpError) => void) => void;

/**
 * Sends one request and returns the response body, or rejects with an HttpError. It uses undici's dispatch(), because
 * the stream and the AbortSignal that request() needs per call measurably lower the throughput.
 */
export function sendModelRequest(
  dispatcher: Dispatcher,
  options: Dispatcher.DispatchOptions,
  timeoutMs: number,
  abortSource?: AbortSource,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let statusCode: number | undefined;
    let controller: Dispatcher.DispatchController | undefined;
    let abortReason: HttpError | undefined;

    function abortRequest(reason: HttpError): void {
      abortReason = reason;
      clearTimeout(timer);
      reject(reason);
      controller?.abort(reason);
    }

    const timer = setTimeout(
      () => abortRequest(new HttpError(504, `no complete model response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    abortSource?.(abortRequest);

    dispatcher.dispatch(options, {
      // The controller exists only once the connection is established, which can be after the abort.
      onRequestStart(requestController) {
        controller = requestController;
        if (abortReason) controller.abort(abortReason);
      },
      onResponseStart(_controller, responseStatusCode) {
        statusCode = responseStatusCode;
      },
      onResponseData(_controller, chunk) {
        chunks.push(chunk);
      },
      onResponseEnd() {
        clearTimeout(timer);
        if (statusCode === 200) resolve(Buffer.concat(chunks).toString());
        else reject(new HttpError(502, `model server returned status ${statusCode}`));
      },
      // Only the code is kept, because the error object can hold request or response data.
      onResponseError(_controller, { code = 'unknown' }: NodeJS.ErrnoException) {
        clearTimeout(timer);
        reject(new HttpError(502, `model request failed with error code ${code}`));
      },
    });
  });
}
