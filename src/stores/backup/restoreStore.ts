import { createStore, type StoreApi } from 'zustand/vanilla';
import { getBackupErrorMessage } from '../../domain/backup/backupMessages';
import type { BackupSnapshot } from '../../domain/backup/backupSchema';
import { getBackupRecords } from '../../domain/backup/backupSnapshot';
import {
  mergeRecords,
  replaceRecords,
  type RestoreInput,
} from '../../domain/backup/restore';
import type { LayoutRecord } from '../../domain/layouts/layout';
import type { Result } from '../../types/result';
import type { Clock } from '../../types/services';
import { createFailure, createSuccess } from '../../utils/result';
import { getIsoTimestamp } from '../isoTimestamp';
import type { LayoutStore } from '../layoutStore';
import { getUnreadableLayoutIds } from '../persistence/libraryPersistence';
import type { RecordStorage } from '../persistence/recordStorage';
import type { CloudBackupStore } from './cloudBackupStore';

interface RestoreState {
  isReading: boolean;
  /** The library from before a Replace. Any later edit clears it, since undoing would lose that edit. */
  replacedRecords: readonly LayoutRecord[] | null;
}

export interface RestoreStore extends StoreApi<RestoreState> {
  /** Reads and validates the cloud file, and changes nothing. */
  readBackup(): Promise<Result<BackupSnapshot>>;
  replaceWithBackup(snapshot: BackupSnapshot): Promise<Result<unknown>>;
  /** The value is the number of layouts added. */
  mergeBackup(snapshot: BackupSnapshot): Promise<Result<number>>;
  undoReplace(): Result<unknown>;
}

export function createRestoreStore(
  clock: Clock,
  recordStorage: RecordStorage,
  layouts: LayoutStore,
  backup: CloudBackupStore,
): RestoreStore {
  const store = createStore<RestoreState>(() => ({
    isReading: false,
    replacedRecords: null,
  }));

  layouts.subscribe((state, previousState) => {
    if (state.records !== previousState.records) {
      store.setState({ replacedRecords: null });
    }
  });

  function createRestoreInput(snapshot: BackupSnapshot): RestoreInput {
    return {
      backupRecords: getBackupRecords(snapshot),
      unreadableLayoutIds: getUnreadableLayoutIds(recordStorage.getState()),
      restoredAt: getIsoTimestamp(clock),
    };
  }

  /** The cloud file may be overwritten only once its layouts are in storage and were not undone. */
  async function markRestored(snapshot: BackupSnapshot): Promise<void> {
    const { records } = layouts.getState();
    const isSaved = await recordStorage.flushWrites();
    if (isSaved && records === layouts.getState().records) {
      backup.setKnownBackup(snapshot.createdAt);
    }
  }

  return {
    ...store,

    async readBackup() {
      store.setState({ isReading: true });
      try {
        return (
          (await backup.readCloudBackup()) ??
          createFailure('There is no backup to restore yet.')
        );
      } catch (error) {
        return createFailure(
          getBackupErrorMessage(
            error,
            'Couldn’t reach your backup. Check your connection and try again.',
          ),
        );
      } finally {
        store.setState({ isReading: false });
      }
    },

    async replaceWithBackup(snapshot) {
      const replacedRecords = layouts.getState().records;
      const result = layouts.editRecords(() =>
        createSuccess(replaceRecords(createRestoreInput(snapshot))),
      );
      if (result.ok) {
        store.setState({ replacedRecords });
        await markRestored(snapshot);
      }
      return result;
    },

    async mergeBackup(snapshot) {
      const previousCount = layouts.getState().records.length;
      const result = layouts.editRecords(records =>
        mergeRecords(records, createRestoreInput(snapshot)),
      );
      if (!result.ok) {
        return result;
      }
      const addedCount = layouts.getState().records.length - previousCount;
      await markRestored(snapshot);
      return createSuccess(addedCount);
    },

    undoReplace() {
      const { replacedRecords } = store.getState();
      if (replacedRecords === null) {
        return createFailure('This restore can no longer be undone.');
      }
      return layouts.editRecords(() => {
        // Queued ahead of the layouts, so that no interruption lets them overwrite the backup.
        backup.setKnownBackup(null);
        return createSuccess(replacedRecords);
      });
    },
  };
}
