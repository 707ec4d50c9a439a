import type { Services } from '../../types/services';
import { createSerialTask } from '../../utils/serialTask';
import { rejectAfterTimeout } from '../../utils/timeout';

export const WRITE_TIMEOUT_MS = 5000;
/** The value of a removed key until `removeMany` has run. Only `setMany` can join the transaction. */
export const TOMBSTONE = 'null';

/** Writes everything that is pending in one transaction, and keeps it pending until that succeeds. */
export interface WriteQueue {
  /** Null removes the key. Writes that are queued in one synchronous run share a transaction. */
  queueWrite(key: string, record: object | null): void;
  /** Resolves whether every write that was queued before the call has reached storage. */
  flushWrites(): Promise<boolean>;
}

export function createWriteQueue(
  { storage, logger }: Pick<Services, 'storage' | 'logger'>,
  onFlush: (isSaved: boolean) => void,
): WriteQueue {
  const latestRecords = new Map<string, object | null>();
  const pendingKeys = new Set<string>();

  function markPending(keys: readonly string[]): void {
    keys.forEach(key => pendingKeys.add(key));
  }

  /** A call that settles after its timeout may have overwritten newer values, so they are written again. */
  function awaitWrite(write: Promise<void>, keys: string[]): Promise<void> {
    return rejectAfterTimeout(write, WRITE_TIMEOUT_MS, () => {
      markPending(keys);
      flushWrites();
    });
  }

  async function removeTombstones(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await awaitWrite(storage.removeMany(keys), keys).catch(cause =>
        logger.logError('storage.removeMany', cause),
      );
    }
  }

  async function writeKeys(keys: string[]): Promise<boolean> {
    const entries = Object.fromEntries(
      keys.map(key => {
        const record = latestRecords.get(key);
        return [key, record ? JSON.stringify(record) : TOMBSTONE];
      }),
    );
    try {
      await awaitWrite(storage.setMany(entries), keys);
    } catch (cause) {
      logger.logError('storage.setMany', cause);
      markPending(keys);
      return false;
    }
    await removeTombstones(keys.filter(key => entries[key] === TOMBSTONE));
    return true;
  }

  const flushWrites = createSerialTask(async () => {
    const keys = [...pendingKeys];
    pendingKeys.clear();
    const isSaved = keys.length === 0 || (await writeKeys(keys));
    onFlush(isSaved);
    return isSaved;
  });

  return {
    flushWrites,
    queueWrite(key, record) {
      latestRecords.set(key, record);
      pendingKeys.add(key);
      flushWrites();
    },
  };
}
