import type { RelayErrorKind } from '@/services/relay/RelayClient';

export const RELAY_ERROR_MESSAGES: Record<RelayErrorKind, string> = {
  noResponse: 'Nothing came back. Check your connection.',
  rateLimited: 'Too many requests right now. Wait a minute.',
  errorStatus: 'Live practice is having a problem.',
  invalidResponse: 'The answer came back garbled.',
};
