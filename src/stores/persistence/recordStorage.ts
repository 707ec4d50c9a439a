import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../types/services';
import { rejectAfterTimeout } from '../../utils/timeout';
import {
  migrateToCurrentVersion,
  type VersionedFormat,
} from '../../utils/versionedFormat';
import { createWriteQueue, TOMBSTONE } from './writeQueue';

export const READ_TIMEOUT_MS = 15_000;

interface RecordFormat<T> extends VersionedFormat<T> {
  /** An unreadable record of this format counts as missing, and can be overwritten or removed. */
  isDisposable?: boolean;
}

interface RecordStorageState {
  /** Records that are invalid or from a newer version. They are never written or removed. */
  unreadableKeys: string[];
  hasWriteFailure: boolean;
}

/** Versioned, validated JSON records. */
export interface RecordStorage extends StoreApi<RecordStorageState> {
  /** Returns the keys with `prefix` that storage held at the start. */
  listKeys(prefix: string): string[];
  /** Returns a record that was read at the start, or null when it is missing or unreadable. Call it once per key. */
  readRecord<T>(key: string, format: RecordFormat<T>): T | null;
  /** Reads deferred records, in the order of `keys`. Rejects when storage fails. */
  fetchRecords<T>(
    keys: string[],
    format: RecordFormat<T>,
  ): Promise<(T | null)[]>;
  /** The writes and removals of one synchronous run reach storage together or not at all. */
  writeRecord<T extends object>(
    key: string,
    format: RecordFormat<T>,
    record: T,
  ): void;
  removeRecord(key: string): void;
  /** Resolves whether every earlier write has reached storage. */
  flushWrites(): Promise<boolean>;
  discardUnreadableRecords(): void;
}

/** Reads every record except those whose key has `deferredKeyPrefix`. Rejects, having written nothing, when storage fails. */
export async function loadRecordStorage(
  services: Pick<Services, 'storage' | 'logger'>,
  deferredKeyPrefix: string,
): Promise<RecordStorage> {
  const { storage, logger } = services;
  const readTexts = (keys: string[]): Promise<Record<string, string | null>> =>
    rejectAfterTimeout(storage.getMany(keys), READ_TIMEOUT_MS);
  const initialKeys = await rejectAfterTimeout(
    storage.getAllKeys(),
    READ_TIMEOUT_MS,
  );
  const initialTexts = await readTexts(
    initialKeys.filter(key => !key.startsWith(deferredKeyPrefix)),
  );

  const store = createStore<RecordStorageState>(() => ({
    unreadableKeys: [],
    hasWriteFailure: false,
  }));
  const { queueWrite, flushWrites } = createWriteQueue(services, isSaved =>
    store.setState({ hasWriteFailure: !isSaved }),
  );
  /** The latest record that was withheld from each unreadable key. */
  const withheldRecords = new Map<string, object | null>();

  function parseRecord<T>(
    key: string,
    text: string | null,
    format: RecordFormat<T>,
  ): T | null {
    if (text === null) {
      return null;
    }
    // The process ended between a transaction and the removal of its tombstones.
    if (text === TOMBSTONE) {
      queueWrite(key, null);
      return null;
    }
    try {
      const json = migrateToCurrentVersion(format, JSON.parse(text));
      return v.parse(format.schema, json, { abortEarly: true });
    } catch (cause) {
      logger.logError(`parse of record ${key}`, cause);
      if (!format.isDisposable) {
        store.setState(state => ({
          unreadableKeys: [...state.unreadableKeys, key],
        }));
      }
      return null;
    }
  }

  function queueOrWithhold(key: string, record: object | null): void {
    if (store.getState().unreadableKeys.includes(key)) {
      withheldRecords.set(key, record);
    } else {
      queueWrite(key, record);
    }
  }

  return {
    ...store,
    flushWrites,
    listKeys: prefix => initialKeys.filter(key => key.startsWith(prefix)),
    writeRecord: (key, { version }, record) =>
      queueOrWithhold(key, { version, ...record }),
    removeRecord: key => queueOrWithhold(key, null),

    readRecord(key, format) {
      const text = initialTexts[key] ?? null;
      // The texts of a large library take megabytes.
      initialTexts[key] = null;
      return parseRecord(key, text, format);
    },

    async fetchRecords(keys, format) {
      const texts = await readTexts(keys);
      return keys.map(key => parseRecord(key, texts[key] ?? null, format));
    },

    discardUnreadableRecords() {
      store
        .getState()
        .unreadableKeys.forEach(key =>
          queueWrite(key, withheldRecords.get(key) ?? null),
        );
      // After queuing, so that a record written by a listener replaces the withheld one.
      store.setState({ unreadableKeys: [] });
    },
  };
}
