import { createContext } from 'react';
import type { Size } from '../types/geometry';
import { useRequiredContext } from './useRequiredContext';

export const ViewportContext = createContext<Size | null>(null);

/** Returns the size of the part of the window that the keyboard does not cover. */
export function useViewport(): Size {
  return useRequiredContext(ViewportContext, 'ViewportContext');
}

/** Returns whether height is so scarce, as above a keyboard, that only essentials should show. */
export function useIsCompactHeight(): boolean {
  return useViewport().height < 560;
}

/** Returns whether the screen is too short for large illustrations, as on the smallest phones. */
export function useIsShortScreen(): boolean {
  return useViewport().height < 640;
}
