import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_LAYOUT_COUNT } from '../constants/limits';
import {
  BACKUP_RETRY_MESSAGE,
  getBackupErrorCode,
  getBackupErrorMessage,
} from '../domain/backupMessages';
import {
  createBackupSnapshot,
  parseBackupSnapshot,
} from '../domain/backupSnapshot';
import { createFailure } from '../domain/result';
import type { BackupSnapshot } from '../types/backup';
import type { Result } from '../types/result';
import type { Services } from '../types/services';
import { backupSettingsSchema, type BackupSettings } from '../types/storage';
import { getIsoTimestamp } from './isoTimestamp';
import type { LayoutStore } from './layoutStore';
import type { RecordStorage } from './recordStorage';
import { createSerialTask } from './serialTask';
import { rejectAfterTimeout } from './timeout';

const SETTINGS_KEY = 'backupSettings';
export const CLOUD_TIMEOUT_MS = 60_000;

/** Why a backup needs the user's permission to overwrite the cloud file. */
export interface BackupConflict {
  cause: 'unknownBackup' | 'emptyLibrary' | 'unreadableRecords';
  /** Null when the cloud file cannot be parsed. */
  existingBackup: BackupSnapshot | null;
}

interface BackupState {
  settings: BackupSettings;
  isBackingUp: boolean;
  failureMessage: string | null;
  conflict: BackupConflict | null;
}

export interface CloudBackupStore extends StoreApi<BackupState> {
  loadSettings(): Promise<void>;
  setAutomatic(isAutomatic: boolean): Promise<void>;
  /** Records that the library changed, so that an automatic backup survives a restart. */
  markChanged(): void;
  runPendingBackup(): Promise<void>;
  backUpNow(): Promise<void>;
  /** Backs up although `conflict` was reported. */
  overwriteBackup(): Promise<void>;
  /** Sets which cloud file may be overwritten without asking; null means none. */
  setKnownBackup(createdAt: string | null): void;
  /** Resolves null when the cloud holds no backup. Rejects when the cloud cannot be read. */
  readCloudBackup(): Promise<Result<BackupSnapshot> | null>;
}

export function createBackupStore(
  { backupStore, clock }: Pick<Services, 'backupStore' | 'clock'>,
  recordStorage: RecordStorage,
  layouts: LayoutStore,
): CloudBackupStore {
  const store = createStore<BackupState>(() => ({
    settings: {
      isAutomatic: false,
      isPending: false,
      lastBackupAt: null,
      knownCreatedAt: null,
    },
    isBackingUp: false,
    failureMessage: null,
    conflict: null,
  }));
  const getSettings = (): BackupSettings => store.getState().settings;
  let isOverwriteAllowed = false;
  /** Lets a write that is in progress notice that a restore was undone meanwhile. */
  let knownBackupRevision = 0;

  function saveSettings(changes: Partial<BackupSettings>): void {
    const settings = { ...getSettings(), ...changes };
    recordStorage.writeRecord(SETTINGS_KEY, settings);
    store.setState({ settings });
  }

  function findLibraryProblem(): BackupConflict['cause'] | null {
    if (recordStorage.getState().unreadableKeys.length > 0) {
      return 'unreadableRecords';
    }
    return layouts.getState().records.length === 0 ? 'emptyLibrary' : null;
  }

  async function readCloudBackup(): Promise<Result<BackupSnapshot> | null> {
    if (!(await rejectAfterTimeout(backupStore.exists(), CLOUD_TIMEOUT_MS))) {
      return null;
    }
    try {
      return parseBackupSnapshot(
        await rejectAfterTimeout(backupStore.read(), CLOUD_TIMEOUT_MS),
      );
    } catch (error) {
      if (getBackupErrorCode(error) !== 'too_large') {
        throw error;
      }
      return createFailure(getBackupErrorMessage(error, BACKUP_RETRY_MESSAGE));
    }
  }

  function findConflict(
    cloudBackup: Result<BackupSnapshot> | null,
  ): BackupConflict | null {
    if (cloudBackup === null) {
      return null;
    }
    const existingBackup = cloudBackup.ok ? cloudBackup.value : null;
    const isKnown = existingBackup?.createdAt === getSettings().knownCreatedAt;
    const cause = isKnown ? findLibraryProblem() : 'unknownBackup';
    return cause && { cause, existingBackup };
  }

  async function writeBackup(): Promise<void> {
    const { records } = layouts.getState();
    if (records.length > MAX_LAYOUT_COUNT) {
      // Only an interrupted restore leaves this many, and their backup could not be restored.
      store.setState({
        failureMessage: `A backup holds up to ${MAX_LAYOUT_COUNT} layouts. Delete some first.`,
      });
      return;
    }
    const revision = knownBackupRevision;
    const createdAt = getIsoTimestamp(clock);
    const snapshotJson = JSON.stringify(
      createBackupSnapshot(records, createdAt),
    );
    await rejectAfterTimeout(backupStore.write(snapshotJson), CLOUD_TIMEOUT_MS);
    saveSettings({
      lastBackupAt: createdAt,
      knownCreatedAt: revision === knownBackupRevision ? createdAt : null,
      isPending:
        getSettings().isAutomatic && records !== layouts.getState().records,
    });
  }

  const runBackup = createSerialTask(async () => {
    const skipsConflictCheck = isOverwriteAllowed;
    isOverwriteAllowed = false;
    if (!getSettings().isPending && !skipsConflictCheck) {
      return;
    }
    store.setState({ isBackingUp: true, failureMessage: null, conflict: null });
    try {
      const conflict = skipsConflictCheck
        ? null
        : findConflict(await readCloudBackup());
      if (conflict) {
        store.setState({ conflict });
        saveSettings({ isPending: getSettings().isAutomatic });
      } else {
        await writeBackup();
      }
    } catch (error) {
      store.setState({
        failureMessage: getBackupErrorMessage(error, BACKUP_RETRY_MESSAGE),
      });
    } finally {
      store.setState({ isBackingUp: false });
    }
  });

  async function runPendingBackup(): Promise<void> {
    if (findLibraryProblem() === null) {
      await runBackup();
    }
  }

  function backUpNow(): Promise<void> {
    saveSettings({ isPending: true });
    return runBackup();
  }

  return {
    ...store,
    readCloudBackup,
    runPendingBackup,
    backUpNow,

    async loadSettings() {
      const settings = await recordStorage.readRecord(
        SETTINGS_KEY,
        backupSettingsSchema,
      );
      store.setState({ settings: settings ?? getSettings() });
    },

    setAutomatic(isAutomatic) {
      saveSettings({ isAutomatic, isPending: isAutomatic });
      store.setState({ failureMessage: null, conflict: null });
      return runPendingBackup();
    },

    markChanged() {
      if (getSettings().isAutomatic && !getSettings().isPending) {
        saveSettings({ isPending: true });
      }
    },

    overwriteBackup() {
      isOverwriteAllowed = true;
      return backUpNow();
    },

    setKnownBackup(knownCreatedAt) {
      knownBackupRevision++;
      saveSettings({ knownCreatedAt });
      store.setState({ conflict: null });
    },
  };
}
