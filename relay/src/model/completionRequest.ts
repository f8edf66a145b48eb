import { z } from 'zod';

import type { ModelTask } from './ModelTask';
import type { RelayConfig } from '../config';

/** Omits `$schema` and `default`, which are outside the subset that strict mode accepts on some servers. */
function createJsonSchema(schema: z.ZodType): object {
  const jsonSchema = z.toJSONSchema(schema, { override: (context) => delete context.jsonSchema.default });
  return { ...jsonSchema, $schema: undefined };
}

/** Returns a function that serializes a chat-completions request whose user message is `promptData` as JSON. */
export function createRequestSerializer(config: RelayConfig, task: ModelTask<unknown>): (promptData: object) => string {
  const mergedFields = {
    model: config.MODEL_NAME,
    response_format: {
      type: 'json_schema',
      json_schema: { name: task.name, strict: true, schema: createJsonSchema(task.outputSchema) },
    },
    max_completion_tokens: task.maxTokenCount,
    store: false,
    ...config.MODEL_REQUEST_OVERRIDES,
  };
  const fields = Object.fromEntries(Object.entries(mergedFields).filter(([, value]) => value !== null));
  const systemMessage = { role: 'system', content: task.systemPrompt };
  return (promptData) =>
    JSON.stringify({ ...fields, messages: [systemMessage, { role: 'user', content: JSON.stringify(promptData) }] });
}
