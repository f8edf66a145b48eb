import type { DebriefContent, LiveRequest, LiveTurnResponse } from '@forthright/core';

/** `noResponse` covers a timeout as well as a missing connection: the platforms report them with different codes. */
export type RelayErrorKind = 'noResponse' | 'rateLimited' | 'errorStatus' | 'invalidResponse';

export class RelayError extends Error {
  readonly kind: RelayErrorKind;

  constructor(kind: RelayErrorKind, message: string) {
    super(message);
    this.name = 'RelayError';
    this.kind = kind;
  }
}

/** Each method sends one HTTP request, validates the response, and rejects with a RelayError. */
export interface RelayClient {
  requestTurn(request: LiveRequest, installId: string): Promise<LiveTurnResponse>;
  requestDebrief(request: LiveRequest, installId: string): Promise<DebriefContent>;
}
