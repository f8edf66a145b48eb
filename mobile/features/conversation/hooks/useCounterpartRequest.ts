import { useState } from 'react';

import { loadScript } from '@/features/scenarios/scriptCatalog';
import { useLiveConsent } from '@/features/settings/hooks/useLiveConsent';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { useServices } from '@/hooks/useServices';
import { RelayError } from '@/services/relay/RelayClient';
import type { AttemptDetail } from '@/types/attempt';

import type { Counterpart } from '../Counterpart';
import { createLiveCounterpart } from '../live/liveCounterpart';
import { RELAY_ERROR_MESSAGES } from '../live/relayErrorText';
import { createScriptedCounterpart } from '../scripted/scriptedCounterpart';

const CONSENT_DECLINED_MESSAGE = 'Nothing is sent until you agree.';

interface CounterpartRequest {
  /** Resolves with undefined, and sets failureMessage, when the relay fails or the user declines consent. */
  sendRequest<Result>(request: (counterpart: Counterpart) => Promise<Result>): Promise<Result | undefined>;
  failureMessage: string | undefined;
}

/** The only path to the attempt's counterpart, so no live request precedes the user's consent. */
export function useCounterpartRequest({ attempt, scenario }: AttemptDetail): CounterpartRequest {
  const { relayClient } = useServices();
  const { installId } = useSettings();
  const { requestConsent } = useLiveConsent();
  const [failureMessage, setFailureMessage] = useState<string>();

  async function sendRequest<Result>(
    request: (counterpart: Counterpart) => Promise<Result>,
  ): Promise<Result | undefined> {
    if (attempt.mode === 'scripted') return request(createScriptedCounterpart(loadScript(scenario.scriptId)));

    setFailureMessage(undefined);
    if (!(await requestConsent())) {
      setFailureMessage(CONSENT_DECLINED_MESSAGE);
      return undefined;
    }
    try {
      return await request(createLiveCounterpart(relayClient, scenario, installId));
    } catch (error) {
      if (!(error instanceof RelayError)) throw error;
      setFailureMessage(RELAY_ERROR_MESSAGES[error.kind]);
      return undefined;
    }
  }

  return { sendRequest, failureMessage };
}
