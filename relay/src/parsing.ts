import { formatSchemaError } from '@forthright/core';
import type { ZodType } from 'zod';

import { HttpError } from './HttpError';

/** Returns undefined for invalid JSON. The SyntaxError is dropped because its message quotes `text`. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseRequestBody<Body>(schema: ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new HttpError(400, formatSchemaError(result.error));
  return result.data;
}

export function parseModelOutput<Output>(schema: ZodType<Output>, output: unknown): Output {
  const result = schema.safeParse(output);
  if (!result.success) throw new HttpError(502, `model output is invalid at ${formatSchemaError(result.error)}`);
  return result.data;
}
