import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { Access } from '../access';

export const AccessContext = createContext<Access | null>(null);

export function useAccess(): Access {
  return useRequiredContext(AccessContext, 'AccessContext');
}
