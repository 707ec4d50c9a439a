import { useEffect, useState } from 'react';
import type { BackupSnapshot } from '../../domain/backup/backupSchema';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

type BackupStep =
  | { type: 'chooseDocument' | 'confirmOverwrite' }
  | { type: 'restore'; snapshot: BackupSnapshot };
type DocumentAction = 'createDocument' | 'openDocument';

export interface BackupFlow {
  /** The sheet or dialog that is open. */
  step: BackupStep | null;
  setStep(step: BackupStep | null): void;
  /** Android only: the name of the picked backup document. */
  documentName: string | null;
  restoreError: string | null;
  setAutomatic(isAutomatic: boolean): Promise<void>;
  backUpNow(): Promise<void>;
  overwriteBackup(): Promise<void>;
  startRestore(): Promise<void>;
  changeDocument(action: DocumentAction): Promise<void>;
}

/** The steps between a tap in the Backup section and the backup or restore that it starts. */
export function useBackupFlow(): BackupFlow {
  const { documentPicker } = useServices().backupStore;
  const { backup, restore, notices, entitlement } = useStores();
  const [step, setStep] = useState<BackupStep | null>(null);
  const [documentName, setDocumentName] = useState<string | null>(null);
  const [restoreError, setRestoreError] = useState<string | null>(null);

  useEffect(() => {
    documentPicker
      ?.getDocumentName()
      .then(setDocumentName, () => setDocumentName(null));
  }, [documentPicker]);

  async function pickDocument(action: DocumentAction): Promise<boolean> {
    try {
      const isPicked = (await documentPicker?.[action]()) ?? false;
      setDocumentName((await documentPicker?.getDocumentName()) ?? null);
      return isPicked;
    } catch {
      notices.showNotice(
        'Couldn’t use that file. Choose one in your cloud drive.',
      );
      return false;
    }
  }

  async function ensureDocument(action: DocumentAction): Promise<boolean> {
    setRestoreError(null);
    notices.dismissNotice();
    return (
      documentPicker === null || documentName !== null || pickDocument(action)
    );
  }

  function reportBackupOutcome(): void {
    const { conflict, failureMessage } = backup.getState();
    if (conflict) {
      setStep({ type: 'confirmOverwrite' });
    } else if (failureMessage === null) {
      notices.showNotice('Backed up');
    }
  }

  return {
    step,
    setStep,
    documentName,
    restoreError,

    async setAutomatic(isAutomatic) {
      if (!isAutomatic || (await ensureDocument('createDocument'))) {
        await backup.setAutomatic(isAutomatic);
      }
    },

    async backUpNow() {
      if (await ensureDocument('createDocument')) {
        await backup.backUpNow();
        reportBackupOutcome();
      }
    },

    async overwriteBackup() {
      setStep(null);
      await backup.overwriteBackup();
      reportBackupOutcome();
    },

    async startRestore() {
      if (
        !entitlement.requireEditAccess() ||
        !(await ensureDocument('openDocument'))
      ) {
        return;
      }
      const snapshot = await restore.readBackup();
      if (snapshot.ok) {
        setStep({ type: 'restore', snapshot: snapshot.value });
      } else {
        setRestoreError(snapshot.reason);
      }
    },

    async changeDocument(action) {
      setStep(null);
      if (await pickDocument(action)) {
        setRestoreError(null);
        backup.markChanged();
        await backup.runPendingBackup();
      }
    },
  };
}
