import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_DELETED_LAYOUT_COUNT } from '../../constants/limits';
import {
  getBackupFailureCode,
  RESTORE_MESSAGE_BY_CODE,
} from '../../domain/backup/backupMessages';
import {
  getBackupRecords,
  type BackupSnapshot,
} from '../../domain/backup/backupSchema';
import { mergeRecords, type MergeOutcome } from '../../domain/backup/merge';
import { replaceRecords, type RestoreInput } from '../../domain/backup/restore';
import {
  createDeletedLayout,
  type DeletedLayout,
} from '../../domain/layouts/deletedLayout';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { findRecord, getLayoutIds } from '../../domain/layouts/library';
import type { Result } from '../../types/result';
import type { Services } from '../../types/services';
import { createFailure, createSuccess } from '../../utils/result';
import { idSchema } from '../../utils/schemas';
import { getIsoTimestamp } from '../isoTimestamp';
import type { LayoutStore } from '../layoutStore';
import { getUnreadableLayoutIds } from '../persistence/libraryPersistence';
import type { RecordStorage } from '../persistence/recordStorage';
import type { RecentlyDeletedStore } from '../recentlyDeletedStore';
import type { CloudBackupStore } from './cloudBackupStore';

const UNDO_KEY = 'replaceUndo';
const replaceUndoSchema = v.object({
  /** The library's order before the Replace. */
  layoutIds: v.array(idSchema),
  /** The entries of Recently deleted that hold what it removed or overwrote. */
  entryIds: v.array(v.string()),
});
const UNDO_FORMAT = {
  version: 1,
  schema: replaceUndoSchema,
  isDisposable: true,
};
const UNDO_UNAVAILABLE = createFailure('This restore can no longer be undone.');

type ReplaceUndo = v.InferOutput<typeof replaceUndoSchema>;

interface RestoreState {
  isReading: boolean;
  /** Any edit after the Replace clears it, since undoing would lose that edit. */
  replaceUndo: ReplaceUndo | null;
}

export interface RestoreStore extends StoreApi<RestoreState> {
  /** Reads and validates the cloud file, and changes nothing. */
  readBackup(): Promise<Result<BackupSnapshot>>;
  replaceWithBackup(snapshot: BackupSnapshot): Result<unknown>;
  mergeBackup(snapshot: BackupSnapshot): Result<MergeOutcome>;
  undoReplace(): Promise<Result<unknown>>;
}

interface RestoreStoreDependencies {
  recordStorage: RecordStorage;
  layouts: LayoutStore;
  recentlyDeleted: RecentlyDeletedStore;
  backup: CloudBackupStore;
}

export function createRestoreStore(
  { clock, logger }: Services,
  { recordStorage, layouts, recentlyDeleted, backup }: RestoreStoreDependencies,
): RestoreStore {
  const store = createStore<RestoreState>(() => ({
    isReading: false,
    replaceUndo: recordStorage.readRecord(UNDO_KEY, UNDO_FORMAT),
  }));
  const getRecords = (): readonly LayoutRecord[] => layouts.getState().records;

  function clearUndo(): void {
    if (store.getState().replaceUndo !== null) {
      recordStorage.removeRecord(UNDO_KEY);
      store.setState({ replaceUndo: null });
    }
  }

  layouts.subscribe((state, previousState) => {
    if (state.records !== previousState.records) {
      clearUndo();
    }
  });
  recentlyDeleted.subscribe(({ entries }) => {
    const entryIds = store.getState().replaceUndo?.entryIds ?? [];
    if (!entryIds.every(id => entries.some(entry => entry.id === id))) {
      clearUndo();
    }
  });

  function createRestoreInput(snapshot: BackupSnapshot): RestoreInput {
    return {
      backupRecords: getBackupRecords(snapshot),
      unreadableLayoutIds: getUnreadableLayoutIds(recordStorage.getState()),
      restoredAt: getIsoTimestamp(clock),
    };
  }

  /** Moves each of `previousRecords` that has left the library to Recently deleted, and returns the entry IDs. */
  function keepRemovedRecords(
    previousRecords: readonly LayoutRecord[],
    cause: DeletedLayout['cause'],
  ): string[] {
    return previousRecords
      .filter(record => !getRecords().includes(record))
      .map(record => createDeletedLayout(record, previousRecords, cause))
      .reverse()
      .map(recentlyDeleted.addEntry);
  }

  function applyUndo({ layoutIds, entryIds }: ReplaceUndo): Result<unknown> {
    const restoredRecords = getRecords();
    const replacedRecords = entryIds
      .flatMap(entryId => recentlyDeleted.getContent(entryId) ?? [])
      .map(({ layout, items }) => ({ layout, items }));
    const editResult = layouts.editRecords(() =>
      createSuccess(
        layoutIds.flatMap(
          id =>
            findRecord(replacedRecords, id) ??
            findRecord(restoredRecords, id) ??
            [],
        ),
      ),
    );
    if (editResult.ok) {
      recentlyDeleted.removeEntries(entryIds);
      keepRemovedRecords(restoredRecords, 'undoReplace');
      backup.setKnownBackup(null);
    }
    return editResult;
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
      } catch (cause) {
        logger.logError('read of the backup', cause);
        return createFailure(
          RESTORE_MESSAGE_BY_CODE[getBackupFailureCode(cause)],
        );
      } finally {
        store.setState({ isReading: false });
      }
    },

    replaceWithBackup(snapshot) {
      const previousRecords = getRecords();
      const editResult = layouts.editRecords(records =>
        records.length > MAX_DELETED_LAYOUT_COUNT
          ? createFailure(
              `Recently deleted can’t keep more than ${MAX_DELETED_LAYOUT_COUNT} layouts. Delete some before you replace them.`,
            )
          : createSuccess(
              replaceRecords(records, createRestoreInput(snapshot)),
            ),
      );
      if (editResult.ok) {
        const replaceUndo = {
          layoutIds: getLayoutIds(previousRecords),
          entryIds: keepRemovedRecords(previousRecords, 'replace'),
        };
        recordStorage.writeRecord(UNDO_KEY, UNDO_FORMAT, replaceUndo);
        store.setState({ replaceUndo });
        backup.setKnownBackup(snapshot.createdAt);
      }
      return editResult;
    },

    mergeBackup(snapshot) {
      const mergeResult = mergeRecords(
        getRecords(),
        createRestoreInput(snapshot),
      );
      const editResult = layouts.editRecords(() =>
        mergeResult.ok ? createSuccess(mergeResult.value.records) : mergeResult,
      );
      if (!editResult.ok) {
        return editResult;
      }
      backup.setKnownBackup(snapshot.createdAt);
      return mergeResult;
    },

    async undoReplace() {
      const { replaceUndo } = store.getState();
      if (replaceUndo === null) {
        return UNDO_UNAVAILABLE;
      }
      if (!(await recentlyDeleted.loadContents(replaceUndo.entryIds))) {
        return createFailure('Couldn’t read your previous layouts. Try again.');
      }
      // An edit during the read, or an unreadable entry, has cleared it.
      return store.getState().replaceUndo === replaceUndo
        ? applyUndo(replaceUndo)
        : UNDO_UNAVAILABLE;
    },
  };
}
