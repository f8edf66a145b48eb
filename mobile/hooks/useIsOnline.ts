import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.addListener(setIsOnline), [connectivity]);
  return isOnline;
}
