import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_DELETED_LAYOUT_COUNT } from '../constants/limits';
import {
  deletedLayoutSchema,
  getRemainingDayCount,
  type DeletedLayout,
} from '../domain/layouts/deletedLayout';
import { LAYOUT_VERSIONING } from '../domain/layouts/migration';
import type { Services } from '../types/services';
import type { RecordStorage } from './persistence/recordStorage';

export const DELETED_LAYOUT_KEY_PREFIX = 'deletedLayout:';
const DELETED_LAYOUT_FORMAT = {
  ...LAYOUT_VERSIONING,
  schema: deletedLayoutSchema,
  isDisposable: true,
};

/** Everything but `content` comes from the storage key, so that the start reads no deleted layout. */
export interface DeletedEntry {
  /** `<sequenceNumber>:<deletionTimestamp>` */
  id: string;
  sequenceNumber: number;
  deletionTimestamp: number;
  /** Null until `loadContents` has read it. */
  content: DeletedLayout | null;
}

interface RecentlyDeletedState {
  /** Latest first. It can hold expired entries until `removeExpiredEntries` runs. */
  entries: readonly DeletedEntry[];
}

export interface RecentlyDeletedStore extends StoreApi<RecentlyDeletedState> {
  /** Returns the new entry's ID. The oldest entry past the limit is removed. */
  addEntry(content: DeletedLayout): string;
  getContent(entryId: string): DeletedLayout | null;
  /** Resolves false when storage fails. An entry whose record is unreadable leaves the list. */
  loadContents(entryIds: readonly string[]): Promise<boolean>;
  removeEntries(entryIds: readonly string[]): void;
  removeExpiredEntries(keptIds: readonly string[]): void;
}

function getKey(entryId: string): string {
  return DELETED_LAYOUT_KEY_PREFIX + entryId;
}

function parseKey(key: string): DeletedEntry {
  const id = key.slice(DELETED_LAYOUT_KEY_PREFIX.length);
  const [sequenceNumber = 0, deletionTimestamp = 0] = id.split(':').map(Number);
  return { id, sequenceNumber, deletionTimestamp, content: null };
}

export function createRecentlyDeletedStore(
  { clock, logger }: Pick<Services, 'clock' | 'logger'>,
  recordStorage: RecordStorage,
): RecentlyDeletedStore {
  const store = createStore<RecentlyDeletedState>(() => ({
    entries: recordStorage
      .listKeys(DELETED_LAYOUT_KEY_PREFIX)
      .map(parseKey)
      .sort((first, second) => second.sequenceNumber - first.sequenceNumber),
  }));
  const getEntries = (): readonly DeletedEntry[] => store.getState().entries;
  let lastSequenceNumber = getEntries()[0]?.sequenceNumber ?? 0;

  function getContent(entryId: string): DeletedLayout | null {
    return getEntries().find(entry => entry.id === entryId)?.content ?? null;
  }

  function removeEntries(entryIds: readonly string[]): void {
    if (entryIds.length > 0) {
      entryIds.map(getKey).forEach(recordStorage.removeRecord);
      store.setState({
        entries: getEntries().filter(entry => !entryIds.includes(entry.id)),
      });
    }
  }

  async function fetchContents(entryIds: string[]): Promise<void> {
    const contents = await recordStorage.fetchRecords(
      entryIds.map(getKey),
      DELETED_LAYOUT_FORMAT,
    );
    store.setState({
      entries: getEntries().flatMap(entry => {
        const content = contents[entryIds.indexOf(entry.id)];
        if (content === null) {
          return [];
        }
        return content ? { ...entry, content } : entry;
      }),
    });
  }

  return {
    ...store,
    getContent,
    removeEntries,

    addEntry(content) {
      const key = getKey(`${++lastSequenceNumber}:${clock.getTimestamp()}`);
      const entry = { ...parseKey(key), content };
      recordStorage.writeRecord(key, DELETED_LAYOUT_FORMAT, content);
      store.setState({ entries: [entry, ...getEntries()] });
      removeEntries(
        getEntries()
          .slice(MAX_DELETED_LAYOUT_COUNT)
          .map(({ id }) => id),
      );
      return entry.id;
    },

    async loadContents(entryIds) {
      const unreadIds = entryIds.filter(id => getContent(id) === null);
      try {
        if (unreadIds.length > 0) {
          await fetchContents(unreadIds);
        }
        return true;
      } catch (cause) {
        logger.logError('read of deleted layouts', cause);
        return false;
      }
    },

    removeExpiredEntries(keptIds) {
      const timestamp = clock.getTimestamp();
      removeEntries(
        getEntries()
          .filter(
            entry =>
              getRemainingDayCount(entry.deletionTimestamp, timestamp) === 0,
          )
          .map(({ id }) => id)
          .filter(id => !keptIds.includes(id)),
      );
    },
  };
}
