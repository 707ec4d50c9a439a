import { useStore } from 'zustand';
import { useStores } from './useStores';

/** Returns the number of placed widgets that show the layout. */
export function useWidgetCount(layoutId: string): number {
  return useStore(
    useStores().widgets,
    state => state.widgetLayoutIds?.filter(id => id === layoutId).length ?? 0,
  );
}
