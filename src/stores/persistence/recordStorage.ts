import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../types/services';
import { parseJson } from '../../utils/json';
import { createSerialTask } from '../../utils/serialTask';
import {
  migrateToCurrentVersion,
  type VersionedFormat,
} from '../../utils/versionedFormat';

interface RecordStorageState {
  /** Records that are invalid or from a newer version. They are never written or removed. */
  unreadableKeys: string[];
  hasWriteFailure: boolean;
}

/** Versioned, validated JSON records with a write queue that outlasts failures. */
export interface RecordStorage extends StoreApi<RecordStorageState> {
  listKeys(): Promise<string[]>;
  /** Resolves null for a missing or unreadable record. Rejects when storage itself fails. */
  readRecord<T>(key: string, format: VersionedFormat<T>): Promise<T | null>;
  /** Queues a write, or a removal when `record` is null, and starts a flush. */
  writeRecord<T extends object>(
    key: string,
    format: VersionedFormat<T>,
    record: T | null,
  ): void;
  /** Resolves whether every queued write has reached storage. */
  flushWrites(): Promise<boolean>;
  discardUnreadableRecords(): void;
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  const store = createStore<RecordStorageState>(() => ({
    unreadableKeys: [],
    hasWriteFailure: false,
  }));
  const queue = new Map<string, object | null>();
  /** The latest record that was withheld from each unreadable key. */
  const withheldRecords = new Map<string, object | null>();

  /** Removals come last, so that an interruption never leaves fewer layouts than either state had. */
  function getNextEntry(): [string, object | null] | undefined {
    const entries = [...queue];
    return entries.find(([, record]) => record !== null) ?? entries[0];
  }

  async function writeQueue(): Promise<void> {
    for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
      const [key, record] = entry;
      await (record === null
        ? storage.removeItem(key)
        : storage.setItem(key, JSON.stringify(record)));
      if (queue.get(key) === record) {
        queue.delete(key);
      }
    }
  }

  const flushWrites = createSerialTask(async () => {
    const isSaved = await writeQueue().then(
      () => true,
      () => false,
    );
    store.setState({ hasWriteFailure: !isSaved });
    return isSaved;
  });

  function writeRecord<T extends object>(
    key: string,
    { version }: VersionedFormat<T>,
    record: T | null,
  ): void {
    const isUnreadable = store.getState().unreadableKeys.includes(key);
    (isUnreadable ? withheldRecords : queue).set(
      key,
      record && { version, ...record },
    );
    flushWrites();
  }

  return {
    ...store,
    flushWrites,
    writeRecord,
    listKeys: () => storage.getAllKeys(),

    async readRecord(key, format) {
      const text = await storage.getItem(key);
      if (text === null) {
        return null;
      }
      const json = migrateToCurrentVersion(format, parseJson(text));
      const parsed = json && v.safeParse(format.schema, json);
      if (parsed?.success) {
        return parsed.output;
      }
      store.setState(state => ({
        unreadableKeys: [...new Set([...state.unreadableKeys, key])],
      }));
      return null;
    },

    discardUnreadableRecords() {
      store
        .getState()
        .unreadableKeys.forEach(key =>
          queue.set(key, withheldRecords.get(key) ?? null),
        );
      // After queuing, so that a record written by a listener replaces the withheld one.
      store.setState({ unreadableKeys: [] });
      flushWrites();
    },
  };
}
