import { z } from 'zod';

import { HttpError } from '../HttpError';
import { parseJson, parseModelOutput } from '../parsing';

const completionSchema = z.compile(
  z.object({
    choices: z.array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
      }),
    ),
  }),
);

/** A server that ignores the response format can wrap the object in prose or a code fence, or prefix its reasoning. */
function extractJsonObject(content: string): string {
  return content.slice(content.indexOf('{', content.indexOf('</think>')), content.lastIndexOf('}') + 1);
}

/** Returns the model's output from the body of a chat-completions response, or throws an HttpError with status 502. */
export function parseCompletion<Output>(responseText: string, outputSchema: z.ZodType<Output>): Output {
  const [choice] = parseModelOutput(completionSchema, parseJson(responseText)).choices;
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    throw new HttpError(502, 'model refused the request');
  }
  if (choice?.finish_reason === 'length') {
    throw new HttpError(502, 'model output was truncated at max_completion_tokens');
  }
  const content = choice?.message?.content;
  if (!content) throw new HttpError(502, 'model response has no message content');
  return parseModelOutput(outputSchema, parseJson(content) ?? parseJson(extractJsonObject(content)));
}
