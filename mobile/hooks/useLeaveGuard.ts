import { usePreventRemove, type NavigationAction } from '@react-navigation/native';

import { useAction } from './useAction';
import { useStackNavigation } from './useStackNavigation';

/** GO_BACK is the header's button and Android's back action; POP is the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, the user goes back only if `confirmLeave` resolves with true. Other navigation passes. */
export function useLeaveGuard(isEnabled: boolean, confirmLeave: () => Promise<boolean>): void {
  const navigation = useStackNavigation();
  const leaveAction = useAction(async (action: NavigationAction) => {
    if (await confirmLeave()) navigation.dispatch(action);
  });

  // React Navigation does not intercept the same action object twice.
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) leaveAction.run(action);
    else navigation.dispatch(action);
  });
}
