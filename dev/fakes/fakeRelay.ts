import {
  formatSchemaError,
  INSTALL_ID_HEADER,
  LIVE_TURN_PATH,
  liveDebriefRequestSchema,
  liveTurnRequestSchema,
  type LiveRequest,
} from '@forthright/core';
import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

import { planTurn } from '../../relay/src/conversation/turnPlan';
import { buildTurnResponse } from '../../relay/src/conversation/turnResponse';
import { buildDebriefResponse } from '../../relay/src/debrief/debriefResponse';
import { createCannedDebriefOutput } from '../modelServer/cannedDebrief';
import { createCannedTurnOutput } from '../modelServer/cannedTurn';

export const FAKE_RELAY_MODES = ['working', 'failing', 'rateLimited', 'timeout', 'invalidScore', 'offline'] as const;
export type FakeRelayMode = (typeof FAKE_RELAY_MODES)[number];

export interface FakeRelayRequest {
  path: string;
  installId: string;
  body: LiveRequest;
}

export interface FakeRelay {
  adapter: AxiosAdapter;
  getMode(): FakeRelayMode;
  setMode(mode: FakeRelayMode): void;
  /** Every request that the adapter received, in any mode, oldest first. */
  requests: FakeRelayRequest[];
}

const INVALID_SCORE = 150;

/** Sets no timer for a duration of 0, so that a test with fake timers does not have to advance them. */
async function waitForDuration(durationMs = 0): Promise<void> {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Passes canned model output through the real relay's rules, which import nothing from Node. */
function createResponse({ path, body }: FakeRelayRequest, mode: FakeRelayMode): Pick<AxiosResponse, 'status' | 'data'> {
  if (mode === 'failing') return { status: 502, data: { message: 'model server returned status 500' } };
  if (mode === 'rateLimited') return { status: 429, data: { message: 'install rate limit reached' } };

  const isTurn = path === LIVE_TURN_PATH;
  const { data: request, error } = (isTurn ? liveTurnRequestSchema : liveDebriefRequestSchema).safeParse(body);
  if (error) return { status: 400, data: { message: formatSchemaError(error) } };
  if (isTurn) return { status: 200, data: buildTurnResponse(planTurn(request), createCannedTurnOutput(request)) };

  const debrief = buildDebriefResponse(request, createCannedDebriefOutput(request));
  return { status: 200, data: mode === 'invalidScore' ? { ...debrief, overall: INVALID_SCORE } : debrief };
}

export function createFakeRelay({ latencyMs = 0 }: { latencyMs?: number } = {}): FakeRelay {
  const requests: FakeRelayRequest[] = [];
  let currentMode: FakeRelayMode = 'working';

  const adapter: AxiosAdapter = async (config) => {
    const mode = currentMode;
    const request: FakeRelayRequest = {
      path: String(config.url),
      installId: String(config.headers.get(INSTALL_ID_HEADER)),
      body: JSON.parse(config.data),
    };
    requests.push(request);

    if (mode === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (mode === 'timeout') {
      await waitForDuration(config.timeout);
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED, config);
    }

    await waitForDuration(latencyMs);
    const { status, data } = createResponse(request, mode);
    const response: AxiosResponse = { status, statusText: '', data: JSON.stringify(data), headers: {}, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Request failed with status code ${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  return {
    adapter,
    getMode: () => currentMode,
    setMode: (mode) => {
      currentMode = mode;
    },
    requests,
  };
}
