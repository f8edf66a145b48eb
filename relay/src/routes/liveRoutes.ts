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

import { buildTurnResponse } from '../conversation/turnResponse';
import { buildDebriefResponse } from '../debrief/debriefResponse';
import { HttpError } from '../HttpError';
import type { ModelClient } from '../model/modelClient';
import { parseModelOutput, parseRequestBody } from '../parsing';
import { DEBRIEF_TASK } from '../prompts/debriefPrompt';
import { buildPromptData } from '../prompts/promptData';
import { buildTurnPromptData, TURN_TASK } from '../prompts/turnPrompt';
import type { RateLimiter } from '../rateLimit/rateLimiter';

/** By nginx's convention. It appears only in the log, since no client is left to receive it. */
const CLIENT_CLOSED_STATUS = 499;

const installIdSchema = z.uuid();

/** Fastify's request.signal is unsuitable: it follows the request stream, which closes once the body is read. */
function createDisconnectController({ raw: response }: FastifyReply): AbortController {
  const abortController = new AbortController();
  const abortIfUnanswered = (): void => {
    if (!response.writableEnded) abortController.abort(new HttpError(CLIENT_CLOSED_STATUS, 'client disconnected'));
  };
  if (response.destroyed) abortIfUnanswered();
  else response.on('close', abortIfUnanswered);
  return abortController;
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

  server.post(LIVE_TURN_PATH, { onRequest: admitRequest }, async ({ body }, reply) => {
    const request = parseRequestBody(liveTurnRequestSchema, body);
    const output = await runTurnTask(buildTurnPromptData(request), createDisconnectController(reply));
    return parseModelOutput(liveTurnResponseSchema, buildTurnResponse(request, output));
  });

  server.post(LIVE_DEBRIEF_PATH, { onRequest: admitRequest }, async ({ body }, reply) => {
    const request = parseRequestBody(liveDebriefRequestSchema, body);
    const output = await runDebriefTask(buildPromptData(request), createDisconnectController(reply));
    return parseModelOutput(debriefContentSchema, buildDebriefResponse(request, output));
  });
}
