import { useStore } from 'zustand';
import { useStores } from './useStores';

/** Returns whether any stored record is invalid or from a newer version. */
export function useHasUnreadableData(): boolean {
  return useStore(
    useStores().recordStorage,
    state => state.unreadableKeys.length > 0,
  );
}
