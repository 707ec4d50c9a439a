import { useEffect, useState } from 'react';
import type { DeletedLayout } from '../../domain/layouts/deletedLayout';
import {
  useDeletedEntries,
  type ListedEntry,
} from '../../hooks/useDeletedEntries';
import { useStores } from '../../hooks/useStores';

const PAGE_SIZE = 10;

export type LoadedEntry = ListedEntry & { content: DeletedLayout };

interface EntryPages {
  entries: LoadedEntry[];
  status: 'loading' | 'failed' | 'loaded';
  loadNextPage(): void;
  retryLoad(): void;
}

/** Reads deleted layouts from storage a page at a time, since validating all could take a second. */
export function useEntryPages(): EntryPages {
  const { recentlyDeleted } = useStores();
  const [requestedCount, setRequestedCount] = useState(PAGE_SIZE);
  const [hasFailed, setFailed] = useState(false);
  const requestedEntries = useDeletedEntries().slice(0, requestedCount);
  const entries = requestedEntries.filter(
    (entry): entry is LoadedEntry => entry.content !== null,
  );
  // Joined, so that the effect compares the IDs by value.
  const unreadIds = requestedEntries
    .filter(entry => entry.content === null)
    .map(entry => entry.id)
    .join();

  useEffect(() => {
    if (unreadIds !== '' && !hasFailed) {
      recentlyDeleted
        .loadContents(unreadIds.split(','))
        .then(isLoaded => setFailed(!isLoaded));
    }
  }, [hasFailed, recentlyDeleted, unreadIds]);

  const unreadStatus = hasFailed ? 'failed' : 'loading';
  return {
    entries,
    status: unreadIds === '' ? 'loaded' : unreadStatus,
    loadNextPage: () => setRequestedCount(entries.length + PAGE_SIZE),
    retryLoad: () => setFailed(false),
  };
}
