import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { BackupSnapshot } from '../../domain/backup/backupSchema';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useBackupDocument, type DocumentAction } from './useBackupDocument';

/** What the user was doing when a document had to be chosen. */
type DocumentPurpose = 'enableAutomatic' | 'backUpNow' | 'changeDocument';

type BackupStep =
  | { type: 'chooseDocument'; purpose: DocumentPurpose }
  /** `cancelsRequest` is true when Cancel answers Back up now itself. */
  | { type: 'confirmOverwrite'; cancelsRequest: boolean }
  | { type: 'restore'; snapshot: BackupSnapshot };

export interface BackupFlow {
  /** The sheet or dialog that is open. */
  step: BackupStep | null;
  setStep(step: BackupStep | null): void;
  /** Android only: the name of the picked backup document. */
  documentName: string | null;
  restoreError: string | null;
  setAutomatic(isAutomatic: boolean): void;
  backUpNow(): void;
  overwriteBackup(): Promise<void>;
  startRestore(): Promise<void>;
  restoreFromOtherDocument(): Promise<void>;
  chooseDocument(
    action: DocumentAction,
    purpose: DocumentPurpose,
  ): Promise<void>;
}

/** The steps between a tap in the Backup section and the backup or restore that it starts. */
export function useBackupFlow(): BackupFlow {
  const { appLifecycle } = useServices();
  const { backup, restore, notices, entitlement, layouts } = useStores();
  const backupDocument = useBackupDocument();
  const lastBackupAt = useStore(backup, state => state.settings.lastBackupAt);
  const [step, setStep] = useState<BackupStep | null>(null);
  const [restoreError, setRestoreError] = useState<string | null>(null);

  // A new backup, or a change that the user made outside the app, can have removed the cause.
  useEffect(() => setRestoreError(null), [lastBackupAt]);
  useEffect(
    () => appLifecycle.subscribeToForeground(() => setRestoreError(null)),
    [appLifecycle],
  );

  function clearMessages(): void {
    setRestoreError(null);
    notices.dismissNotice();
  }

  async function reportBackup(request: Promise<void>): Promise<void> {
    await request;
    const { conflict, failureCode } = backup.getState();
    if (conflict) {
      setStep({ type: 'confirmOverwrite', cancelsRequest: true });
    } else if (failureCode === null) {
      notices.showNotice('Backed up');
    }
  }

  async function readBackup(): Promise<void> {
    clearMessages();
    const readResult = await restore.readBackup();
    if (readResult.ok) {
      setStep({ type: 'restore', snapshot: readResult.value });
    } else {
      setRestoreError(readResult.reason);
    }
  }

  async function restoreFromOtherDocument(): Promise<void> {
    if (await backupDocument.pickDocument('openDocument')) {
      await readBackup();
    }
  }

  return {
    step,
    setStep,
    documentName: backupDocument.name,
    restoreError,
    restoreFromOtherDocument,

    setAutomatic(isAutomatic) {
      clearMessages();
      if (isAutomatic && backupDocument.isMissing) {
        setStep({ type: 'chooseDocument', purpose: 'enableAutomatic' });
      } else {
        backup.setAutomatic(isAutomatic);
      }
    },

    backUpNow() {
      clearMessages();
      if (backupDocument.isMissing) {
        setStep({ type: 'chooseDocument', purpose: 'backUpNow' });
      } else {
        reportBackup(backup.backUpNow());
      }
    },

    overwriteBackup() {
      setStep(null);
      return reportBackup(backup.overwriteBackup());
    },

    async startRestore() {
      if (entitlement.requireEditAccess()) {
        await (backupDocument.isMissing
          ? restoreFromOtherDocument()
          : readBackup());
      }
    },

    async chooseDocument(action, purpose) {
      setStep(null);
      if (!(await backupDocument.pickDocument(action))) {
        return;
      }
      clearMessages();
      if (purpose === 'enableAutomatic') {
        backup.setAutomatic(true);
      }
      if (action === 'createDocument' || purpose === 'backUpNow') {
        await reportBackup(backup.backUpNow());
      } else if (layouts.getState().records.length === 0) {
        await readBackup();
      } else {
        await backup.runPendingBackup();
      }
    },
  };
}
