import { useStore } from 'zustand';
import { useStores } from './useStores';

/** Returns the number of placed widgets that show the layout, or null if the system has not reported them. */
export function useWidgetCount(layoutId: string): number | null {
  return useStore(
    useStores().widgets,
    state =>
      state.widgetLayoutIds?.filter(id => id === layoutId).length ?? null,
  );
}
