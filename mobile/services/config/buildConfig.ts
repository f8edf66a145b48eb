import { z } from 'zod';

export interface BuildConfig {
  /** An https URL without a trailing slash. */
  relayUrl: string;
  /** Displayed in the consent sheet that precedes the first live request. */
  modelProviderName: string;
}

const environmentSchema = z.object({
  relayUrl: z
    .url({ protocol: /^https$/, error: 'EXPO_PUBLIC_RELAY_URL must be set to an https URL' })
    // Callers append paths to the URL.
    .regex(/^[^?#]*$/, 'EXPO_PUBLIC_RELAY_URL must have no query string or fragment')
    .transform((url) => url.replace(/\/+$/, '')),
  modelProviderName: z
    .string("EXPO_PUBLIC_MODEL_PROVIDER_NAME must be set to the name of the relay's model provider")
    .trim()
    .min(1),
});

/** Throws an error that names each invalid variable. app.config.ts calls it too, so the build fails first. */
export function getBuildConfig(): BuildConfig {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` member expressions.
  const result = environmentSchema.safeParse({
    relayUrl: process.env.EXPO_PUBLIC_RELAY_URL,
    modelProviderName: process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME,
  });
  if (!result.success) {
    const messages = result.error.issues.map((issue) => issue.message);
    throw new Error(`${messages.join('; ')}. See mobile/.env.example.`);
  }
  return result.data;
}
