import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import {
  BACKUP_RETRY_MESSAGE,
  getBackupErrorCode,
  getBackupErrorMessage,
} from '../../domain/backup/backupMessages';
import type { BackupSnapshot } from '../../domain/backup/backupSchema';
import {
  createBackupSnapshot,
  parseBackupSnapshot,
  serializeBackup,
} from '../../domain/backup/backupSnapshot';
import type { Result } from '../../types/result';
import type { Services } from '../../types/services';
import { createFailure, createSuccess } from '../../utils/result';
import { createSerialTask } from '../../utils/serialTask';
import { rejectAfterTimeout } from '../../utils/timeout';
import { getIsoTimestamp } from '../isoTimestamp';
import type { LayoutStore } from '../layoutStore';
import { getUnreadableLayoutIds } from '../persistence/libraryPersistence';
import type { RecordStorage } from '../persistence/recordStorage';
import { backupSettingsSchema, type BackupSettings } from './backupSettings';

const SETTINGS_KEY = 'backupSettings';
const SETTINGS_FORMAT = { version: 1, schema: backupSettingsSchema };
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
  setAutomatic(isAutomatic: boolean): Promise<void>;
  /** Records that the library changed, so that an automatic backup survives a restart. */
  markChanged(): void;
  runPendingBackup(): Promise<void>;
  backUpNow(): Promise<void>;
  /** Backs up despite the reported `conflict`. A cloud file that has changed since is reported again. */
  overwriteBackup(): Promise<void>;
  /** Sets which cloud file may be overwritten without asking; null means none. */
  setKnownBackup(createdAt: string | null): void;
  /** Resolves null when the cloud holds no backup. Rejects when the cloud cannot be read. */
  readCloudBackup(): Promise<Result<BackupSnapshot> | null>;
}

function isSameConflict(
  first: BackupConflict,
  second: BackupConflict | null,
): boolean {
  return (
    first.cause === second?.cause &&
    first.existingBackup?.createdAt === second.existingBackup?.createdAt
  );
}

export function createCloudBackupStore(
  { backupStore, clock }: Pick<Services, 'backupStore' | 'clock'>,
  recordStorage: RecordStorage,
  layouts: LayoutStore,
): CloudBackupStore {
  const store = createStore<BackupState>(() => ({
    settings: recordStorage.readRecord(SETTINGS_KEY, SETTINGS_FORMAT) ?? {
      isAutomatic: false,
      isPending: false,
      lastBackupAt: null,
      knownCreatedAt: null,
      attemptedCreatedAt: null,
    },
    isBackingUp: false,
    failureMessage: null,
    conflict: null,
  }));
  const getSettings = (): BackupSettings => store.getState().settings;
  /** Set by Back up now and Overwrite, and taken by the next run. */
  let manualRequest: { approvedConflict: BackupConflict | null } | null = null;

  /** The cloud usually returns this text again, and validating it would take several frames. */
  let lastWrite: { snapshotJson: string; snapshot: BackupSnapshot } | null =
    null;

  function saveSettings(changes: Partial<BackupSettings>): void {
    const settings = { ...getSettings(), ...changes };
    recordStorage.writeRecord(SETTINGS_KEY, SETTINGS_FORMAT, settings);
    store.setState({ settings });
  }

  function setKnownBackup(knownCreatedAt: string | null): void {
    saveSettings({ knownCreatedAt, attemptedCreatedAt: null });
    store.setState({ conflict: null });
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
      const snapshotJson = await rejectAfterTimeout(
        backupStore.read(),
        CLOUD_TIMEOUT_MS,
      );
      return snapshotJson === lastWrite?.snapshotJson
        ? createSuccess(lastWrite.snapshot)
        : parseBackupSnapshot(snapshotJson);
    } catch (error) {
      if (getBackupErrorCode(error) !== 'too_large') {
        throw error;
      }
      return createFailure(getBackupErrorMessage(error, BACKUP_RETRY_MESSAGE));
    }
  }

  /** Recognizes a write that reached the cloud although it timed out or the app was stopped. */
  function confirmAttempt(createdAt: string): void {
    // A restore or its undo clears the attempt, and so overrules a write that is in progress.
    if (createdAt === getSettings().attemptedCreatedAt) {
      saveSettings({
        lastBackupAt: createdAt,
        knownCreatedAt: createdAt,
        attemptedCreatedAt: null,
      });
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
    const createdAt = getIsoTimestamp(clock);
    const snapshot = createBackupSnapshot(records, createdAt);
    const snapshotJson = serializeBackup(records, createdAt);
    lastWrite = { snapshotJson, snapshot };
    saveSettings({ attemptedCreatedAt: createdAt });
    // A storage failure does not stop the backup, which may then be the only copy of an edit.
    await recordStorage.flushWrites();
    await rejectAfterTimeout(backupStore.write(snapshotJson), CLOUD_TIMEOUT_MS);
    confirmAttempt(createdAt);
    saveSettings({
      lastBackupAt: createdAt,
      isPending:
        getSettings().isAutomatic && records !== layouts.getState().records,
    });
  }

  const runBackup = createSerialTask(async () => {
    const request = manualRequest;
    manualRequest = null;
    const isDue = (): boolean =>
      request !== null ||
      (getSettings().isPending && findLibraryProblem() === null);
    if (!isDue()) {
      return;
    }
    if (request) {
      saveSettings({ isPending: true });
    }
    store.setState({ isBackingUp: true, failureMessage: null, conflict: null });
    try {
      const cloudBackup = await readCloudBackup();
      if (cloudBackup?.ok) {
        confirmAttempt(cloudBackup.value.createdAt);
      }
      // The read takes seconds, during which the user can turn backup off or empty the library.
      if (!isDue()) {
        return;
      }
      const conflict = findConflict(cloudBackup);
      if (
        conflict &&
        !isSameConflict(conflict, request?.approvedConflict ?? null)
      ) {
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

  function requestBackup(
    approvedConflict: BackupConflict | null,
  ): Promise<void> {
    manualRequest = { approvedConflict };
    return runBackup();
  }

  recordStorage.subscribe((state, previousState) => {
    // The backup may hold the only good copy of an unreadable layout that the user discards.
    if (
      getUnreadableLayoutIds(previousState).length > 0 &&
      getUnreadableLayoutIds(state).length === 0
    ) {
      setKnownBackup(null);
    }
  });

  return {
    ...store,
    readCloudBackup,
    setKnownBackup,
    runPendingBackup: runBackup,
    backUpNow: () => requestBackup(null),
    overwriteBackup: () => requestBackup(store.getState().conflict),

    setAutomatic(isAutomatic) {
      saveSettings({ isAutomatic, isPending: isAutomatic });
      store.setState({ failureMessage: null, conflict: null });
      return runBackup();
    },

    markChanged() {
      if (getSettings().isAutomatic && !getSettings().isPending) {
        saveSettings({ isPending: true });
      }
    },
  };
}
