import { useStore } from 'zustand';
import { getRemainingDayCount } from '../domain/layouts/deletedLayout';
import type { DeletedEntry } from '../stores/recentlyDeletedStore';
import { useStores } from './useStores';
import { useTime } from './useTime';

export interface ListedEntry extends DeletedEntry {
  remainingDayCount: number;
}

/** Returns the entries of Recently deleted that have not expired, latest first. */
export function useDeletedEntries(): ListedEntry[] {
  const entries = useStore(useStores().recentlyDeleted, state => state.entries);
  const { timestamp } = useTime();
  return entries
    .map(entry => ({
      ...entry,
      remainingDayCount: getRemainingDayCount(
        entry.deletionTimestamp,
        timestamp,
      ),
    }))
    .filter(entry => entry.remainingDayCount > 0);
}
