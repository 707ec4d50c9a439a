import { createContext } from 'react';
import { useViewport } from './useViewport';

export const SIDE_PANEL_WIDTH = 360;
/** Leaves a board as wide as a phone's beside the panel. */
const MIN_WINDOW_WIDTH = 720;

/** True inside a `Screen` that shows a side panel, in which its sheets then open. */
export const SidePanelContext = createContext(false);

export function useHasSidePanel(): boolean {
  return useViewport().width >= MIN_WINDOW_WIDTH;
}
