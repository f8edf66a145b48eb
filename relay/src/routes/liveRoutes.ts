import {
  debriefContentSchema,
  INSTALL_ID_HEADER,
  LIVE_DEBRIEF_PATH,
  LIVE_TURN_PATH,
  liveDebriefRequestSchema,
  liveTurnRequestSchema,
  liveTurnResponseSchema,
} from '@forthright/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { planTurn } from '../conversation/turnPlan';
import { buildTurnResponse } from '../conversation/turnResponse';
import { buildDebriefResponse } from '../debrief/debriefResponse';
import { HttpError } from '../HttpError';
import type { ModelClient } from '../model/modelClient';
import type { AbortSource } from '../model/modelRequest';
import { parseModelOutput, parseRequestBody } from '../parsing';
import { DEBRIEF_TASK } from '../prompts/debriefPrompt';
import { buildPromptData } from '../prompts/promptData';
import { buildTurnPromptData, TURN_TASK } from '../prompts/turnPrompt';
import type { RateLimiter } from '../rateLimit/rateLimiter';

/** By nginx's convention. It appears only in the log, since no client is left to receive it. */
const CLIENT_CLOSED_STATUS = 499;

const installIdSchema = z.uuid();
const turnRequestSchema = z.compile(liveTurnRequestSchema);
const turnResponseSchema = z.compile(liveTurnResponseSchema);

/** Fastify's request.signal is unsuitable: it follows the request stream, which closes once the body is read. */
function abortOnDisconnect({ raw: response }: FastifyReply): AbortSource {
  return (abortRequest) => {
    const abortIfUnanswered = (): void => {
      if (!response.writableEnded) abortRequest(new HttpError(CLIENT_CLOSED_STATUS, 'client disconnected'));
    };
    if (response.destroyed) abortIfUnanswered();
    else response.on('close', abortIfUnanswered);
  };
}

export function addLiveRoutes(server: FastifyInstance, modelClient: ModelClient, rateLimiter: RateLimiter): void {
  const runTurnTask = modelClient.createTaskRunner(TURN_TASK);
  const runDebriefTask = modelClient.createTaskRunner(DEBRIEF_TASK);

  // Runs before the body is read, so that a rejected request costs no parsing.
  async function admitRequest({ headers, ip }: FastifyRequest): Promise<void> {
    const installId = installIdSchema.safeParse(headers[INSTALL_ID_HEADER]);
    if (!installId.success) throw new HttpError(401, 'X-Install-Id is missing or is not a UUID');
    await rateLimiter.countRequest(ip, installId.data);
  }

  server.post(LIVE_TURN_PATH, { onRequest: admitRequest }, (httpRequest, reply) => {
    const request = parseRequestBody(turnRequestSchema, httpRequest.body);
    const plan = planTurn(request);
    // Only the plan outlives this call, so that the parsed transcript is freed while the model responds.
    httpRequest.body = undefined;
    return runTurnTask(buildTurnPromptData(request, plan), abortOnDisconnect(reply)).then((output) =>
      parseModelOutput(turnResponseSchema, buildTurnResponse(plan, output)),
    );
  });

  server.post(LIVE_DEBRIEF_PATH, { onRequest: admitRequest }, async ({ body }, reply) => {
    const request = parseRequestBody(liveDebriefRequestSchema, body);
    const output = await runDebriefTask(buildPromptData(request), abortOnDisconnect(reply));
    return parseModelOutput(debriefContentSchema, buildDebriefResponse(request, output));
  });
}
