import type { ZodType } from 'zod';

/** One kind of model request. Everything but the user message is constant, so that a provider can cache the prefix. */
export interface ModelTask<Output> {
  /** The name of the JSON schema in the request. */
  name: string;
  systemPrompt: string;
  outputSchema: ZodType<Output>;
  maxTokenCount: number;
}
