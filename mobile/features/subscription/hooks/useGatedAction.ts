import { useAction, type Action } from '@/hooks/useAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { AccessDeniedError } from '../access';

/** As useAction, except that an AccessDeniedError opens the Paywall. */
export function useGatedAction<Parameters extends unknown[]>(
  handler: (...parameters: Parameters) => Promise<void>,
): Action<Parameters> {
  const navigation = useStackNavigation();
  return useAction(async (...parameters: Parameters) => {
    try {
      await handler(...parameters);
    } catch (error) {
      if (!(error instanceof AccessDeniedError)) throw error;
      navigation.navigate('Paywall');
    }
  });
}
