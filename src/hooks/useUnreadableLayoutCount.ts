import { useStore } from 'zustand';
import { getUnreadableLayoutIds } from '../stores/persistence/libraryPersistence';
import { useStores } from './useStores';

/** Returns the number of stored layouts that are invalid or from a newer version. */
export function useUnreadableLayoutCount(): number {
  return useStore(
    useStores().recordStorage,
    state => getUnreadableLayoutIds(state).length,
  );
}
