import { z } from 'zod';

import type { ModelTask } from './ModelTask';
import { serializeNestedJson } from './nestedJson';
import type { RelayConfig } from '../config';

/** Closes the user message, the message list and the request. */
const REQUEST_SUFFIX = '}]}';
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Reused for every request, because Buffer.from() scans a text twice: once for its size and once to encode it. */
let encodingBuffer = Buffer.alloc(0);

function encodeBody(prefix: Buffer, text: string, suffix: Buffer): Buffer {
  const maxByteCount = MAX_UTF8_BYTES_PER_CODE_UNIT * text.length;
  if (encodingBuffer.length < maxByteCount) encodingBuffer = Buffer.alloc(maxByteCount);
  const byteCount = encodingBuffer.write(text);
  return Buffer.concat([prefix, encodingBuffer.subarray(0, byteCount), suffix]);
}

/** Omits `$schema` and `default`, which are outside the subset that strict mode accepts on some servers. */
function createJsonSchema(schema: z.ZodType): object {
  const jsonSchema = z.toJSONSchema(schema, { override: (context) => delete context.jsonSchema.default });
  return { ...jsonSchema, $schema: undefined };
}

/** Returns a function that serializes a chat-completions request whose user message is `promptData` as JSON. */
export function createRequestSerializer(config: RelayConfig, task: ModelTask<unknown>): (promptData: object) => Buffer {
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
  const messages = [
    { role: 'system', content: task.systemPrompt },
    { role: 'user', content: null },
  ];

  // Everything around the user message's content is constant, so it is serialized and encoded once.
  const prefix = Buffer.from(JSON.stringify({ ...fields, messages }).slice(0, -`null${REQUEST_SUFFIX}`.length));
  const suffix = Buffer.from(REQUEST_SUFFIX);
  return (promptData) => encodeBody(prefix, serializeNestedJson(promptData), suffix);
}
