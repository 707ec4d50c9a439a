import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import {
  findDeletionConflict,
  findFileConflict,
  findLibraryProblem,
  isApproved,
  isCloudFileFrom,
  type BackupConflict,
  type CloudReadResult,
  type LibraryProblem,
} from '../../domain/backup/backupConflict';
import {
  getBackupFailureCode,
  type BackupFailureCode,
} from '../../domain/backup/backupMessages';
import type { BackupSnapshot } from '../../domain/backup/backupSchema';
import { serializeBackup } from '../../domain/backup/backupSerialization';
import {
  backupSettingsSchema,
  confirmWrite,
  DEFAULT_BACKUP_SETTINGS,
  type BackupSettings,
} from '../../domain/backup/backupSettings';
import { parseBackupSnapshot } from '../../domain/backup/backupSnapshot';
import type { Result } from '../../types/result';
import type { Services } from '../../types/services';
import { createSerialTask } from '../../utils/serialTask';
import { rejectAfterTimeout } from '../../utils/timeout';
import { getIsoTimestamp } from '../isoTimestamp';
import type { LayoutStore } from '../layoutStore';
import { getUnreadableLayoutIds } from '../persistence/libraryPersistence';
import type { RecordStorage } from '../persistence/recordStorage';
import { readCloudFile, writeCloudFile } from './cloudFile';

const SETTINGS_KEY = 'backupSettings';
const SETTINGS_FORMAT = { version: 1, schema: backupSettingsSchema };
const ATTEMPT_RECORD_TIMEOUT_MS = 250;

/** What stopped the latest backup. Both are null after a success. */
interface BackupOutcome {
  failureCode: BackupFailureCode | null;
  conflict: BackupConflict | null;
}

const NO_PROBLEM: BackupOutcome = { failureCode: null, conflict: null };

interface BackupState extends BackupOutcome {
  settings: BackupSettings;
  isBackingUp: boolean;
}

export interface CloudBackupStore extends StoreApi<BackupState> {
  setAutomatic(isAutomatic: boolean): Promise<void>;
  /** Records that the cloud file is out of date, so that an automatic backup survives a restart. */
  markChanged(): void;
  runPendingBackup(): Promise<void>;
  backUpNow(): Promise<void>;
  /** Backs up despite the reported `conflict`. A cloud file that has changed since is reported again. */
  overwriteBackup(): Promise<void>;
  /** Withdraws a Back up now that has not succeeded. An automatic backup stays pending. */
  cancelRequest(): void;
  /** Sets which cloud file may be overwritten without asking; null means none. */
  setKnownBackup(createdAt: string | null): void;
  /** Android: clears what was recorded about the previous backup document. */
  handleDocumentChange(): void;
  /** Resolves null when the cloud holds no backup. Rejects when the cloud cannot be read. */
  readCloudBackup(): Promise<Result<BackupSnapshot> | null>;
}

export function createCloudBackupStore(
  { backupStore, clock, logger }: Services,
  recordStorage: RecordStorage,
  layouts: LayoutStore,
): CloudBackupStore {
  const store = createStore<BackupState>(() => ({
    ...NO_PROBLEM,
    settings:
      recordStorage.readRecord(SETTINGS_KEY, SETTINGS_FORMAT) ??
      DEFAULT_BACKUP_SETTINGS,
    isBackingUp: false,
  }));
  const getSettings = (): BackupSettings => store.getState().settings;
  /** Set by Overwrite, and taken by the next run. */
  let approvedConflict: BackupConflict | null = null;

  function saveSettings(changes: Partial<BackupSettings>): void {
    const settings = { ...getSettings(), ...changes };
    recordStorage.writeRecord(SETTINGS_KEY, SETTINGS_FORMAT, settings);
    store.setState({ settings });
  }

  function markChanged(): void {
    if (getSettings().isAutomatic && !getSettings().isPending) {
      saveSettings({ isPending: true });
    }
  }

  function setKnownBackup(knownCreatedAt: string | null): void {
    markChanged();
    saveSettings({ knownCreatedAt, attemptedCreatedAt: null });
    store.setState({ conflict: null });
  }

  function getLibraryProblem(): LibraryProblem | null {
    return findLibraryProblem(
      layouts.getState().records,
      getUnreadableLayoutIds(recordStorage.getState()),
    );
  }

  /** A library problem pauses an automatic backup, and makes a requested one ask. */
  function isBackupDue(): boolean {
    const { isPending, requestedLayouts } = getSettings();
    return (
      isPending && (requestedLayouts !== null || getLibraryProblem() === null)
    );
  }

  function findConflict(readResult: CloudReadResult): BackupConflict | null {
    const { attemptedCreatedAt } = getSettings();
    // That write reached the cloud, whole or in part, although it failed or the process ended.
    if (isCloudFileFrom(readResult, attemptedCreatedAt)) {
      saveSettings({
        knownCreatedAt: attemptedCreatedAt,
        attemptedCreatedAt: null,
      });
    }
    const { settings, conflict } = store.getState();
    return (
      findFileConflict(
        readResult,
        settings.knownCreatedAt,
        getLibraryProblem(),
        conflict,
      ) ?? findDeletionConflict(settings, layouts.getState().records)
    );
  }

  /** Resolves false when storage was slow and another device has replaced the file of `readResult` meanwhile. */
  async function recordAttempt(
    createdAt: string,
    readResult: CloudReadResult,
  ): Promise<boolean> {
    saveSettings({ attemptedCreatedAt: createdAt });
    // A storage failure does not stop the backup, which may then be the only copy of an edit.
    return rejectAfterTimeout(
      recordStorage.flushWrites(),
      ATTEMPT_RECORD_TIMEOUT_MS,
    ).then(
      () => true,
      async () => shallow(await readCloudFile(backupStore), readResult),
    );
  }

  async function attemptBackup(
    approval: BackupConflict | null,
  ): Promise<BackupOutcome> {
    const readResult = await readCloudFile(backupStore);
    // The read takes seconds, during which the user can turn backup off or empty the library.
    if (!isBackupDue()) {
      return NO_PROBLEM;
    }
    const conflict = findConflict(readResult);
    if (conflict && !isApproved(conflict, approval)) {
      return { ...NO_PROBLEM, conflict };
    }
    const { records } = layouts.getState();
    // Records that become readable after an update can exceed the limit, and Restore would refuse them.
    if (records.length > MAX_LAYOUT_COUNT) {
      return { ...NO_PROBLEM, failureCode: 'too_many_layouts' };
    }
    const { requestedLayouts } = getSettings();
    const createdAt = getIsoTimestamp(clock);
    if (!(await recordAttempt(createdAt, readResult))) {
      return attemptBackup(approval);
    }
    await writeCloudFile(backupStore, serializeBackup(records, createdAt));
    const isOutdated = records !== layouts.getState().records;
    saveSettings(
      confirmWrite(getSettings(), { createdAt, requestedLayouts, isOutdated }),
    );
    return NO_PROBLEM;
  }

  const runPendingBackup = createSerialTask(async () => {
    const approval = approvedConflict;
    approvedConflict = null;
    if (!isBackupDue()) {
      store.setState(NO_PROBLEM);
      return;
    }
    store.setState({ isBackingUp: true });
    const outcome = await attemptBackup(approval).catch(cause => {
      logger.logError('backup', cause);
      return { ...NO_PROBLEM, failureCode: getBackupFailureCode(cause) };
    });
    store.setState({ ...outcome, isBackingUp: false });
  });

  function requestBackup(approval: BackupConflict | null): Promise<void> {
    approvedConflict = approval;
    saveSettings({
      isPending: true,
      requestedLayouts: layouts
        .getState()
        .records.map(({ layout: { id, name } }) => ({ id, name })),
    });
    store.setState(NO_PROBLEM);
    return runPendingBackup();
  }

  return {
    ...store,
    markChanged,
    setKnownBackup,
    runPendingBackup,
    backUpNow: () => requestBackup(null),
    overwriteBackup: () => requestBackup(store.getState().conflict),

    setAutomatic(isAutomatic) {
      saveSettings({
        isAutomatic,
        isPending: isAutomatic,
        requestedLayouts: null,
      });
      store.setState(NO_PROBLEM);
      return runPendingBackup();
    },

    cancelRequest() {
      saveSettings({
        isPending: getSettings().isAutomatic,
        requestedLayouts: null,
      });
      if (!isBackupDue()) {
        store.setState(NO_PROBLEM);
      }
    },

    handleDocumentChange() {
      markChanged();
      saveSettings({ lastBackupAt: null, attemptedCreatedAt: null });
      store.setState(NO_PROBLEM);
    },

    async readCloudBackup() {
      const readResult = await readCloudFile(backupStore);
      // The cloud has answered. A failure that still holds returns with the next retry.
      store.setState({ failureCode: null });
      return readResult?.ok
        ? parseBackupSnapshot(readResult.value)
        : readResult;
    },
  };
}
