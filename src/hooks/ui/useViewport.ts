import { createContext } from 'react';
import type { Size } from '../../types/geometry';
import { useRequiredContext } from '../useRequiredContext';

export const ViewportContext = createContext<Size | null>(null);

/** Returns the size of the part of the window that the keyboard does not cover. */
export function useViewport(): Size {
  return useRequiredContext(ViewportContext, 'ViewportContext');
}

/** Returns whether the viewport is so low, as above a keyboard, that optional content is hidden. */
export function useIsCompactHeight(): boolean {
  return useViewport().height < 560;
}

/** Returns whether the screen is too short for large illustrations, as on the smallest phones. */
export function useIsShortScreen(): boolean {
  return useViewport().height < 640;
}
