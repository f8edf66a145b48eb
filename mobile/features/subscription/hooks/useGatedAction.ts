import { useQueryClient } from '@tanstack/react-query';

import { useAction, type Action } from '@/hooks/useAction';
import { invalidateStoredQueries } from '@/hooks/useDatabase';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { AccessDeniedError } from '../access';

/** As useAction, except that an AccessDeniedError opens the Paywall. */
export function useGatedAction<Parameters extends unknown[]>(
  handler: (...parameters: Parameters) => Promise<void>,
): Action<Parameters> {
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  return useAction(async (...parameters: Parameters) => {
    try {
      await handler(...parameters);
    } catch (error) {
      if (!(error instanceof AccessDeniedError)) throw error;
      // The displayed access can be older than the denial.
      invalidateStoredQueries(queryClient);
      navigation.navigate('Paywall');
    }
  });
}
