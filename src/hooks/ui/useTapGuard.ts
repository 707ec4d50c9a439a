import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';

export const TapGuardContext = createContext<(() => void) | null>(null);

/** Returns a function that blocks a second tap near the current one. Call it from a press handler. */
export function useTapGuard(): () => void {
  return useRequiredContext(TapGuardContext, 'TapGuardContext');
}
