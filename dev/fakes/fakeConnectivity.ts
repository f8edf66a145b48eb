import { createStore } from 'zustand';

import type { Connectivity } from '@/services/connectivity/Connectivity';

interface FakeConnectivity extends Connectivity {
  setIsOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const onlineStore = createStore(() => true);
  return {
    addListener(listener) {
      listener(onlineStore.getState());
      return onlineStore.subscribe((isOnline) => listener(isOnline));
    },
    setIsOnline: (isOnline) => onlineStore.setState(isOnline),
  };
}
