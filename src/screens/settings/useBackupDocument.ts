import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

export type DocumentAction = 'createDocument' | 'openDocument';

interface BackupDocument {
  name: string | null;
  /** Android, until the user has picked one. */
  isMissing: boolean;
  /** Opens the system's picker, and resolves whether a document was picked. */
  pickDocument(action: DocumentAction): Promise<boolean>;
}

/** The document that holds the backup on Android. iOS needs none. */
export function useBackupDocument(): BackupDocument {
  const { backupStore, logger } = useServices();
  const { documentPicker } = backupStore;
  const { backup, notices } = useStores();
  const [name, setName] = useState<string | null>(null);

  useEffect(() => {
    documentPicker
      ?.getDocumentName()
      .then(setName, cause => logger.logError('getDocumentName', cause));
  }, [documentPicker, logger]);

  async function pickDocument(action: DocumentAction): Promise<boolean> {
    try {
      if (!documentPicker || !(await documentPicker[action]())) {
        return false;
      }
      backup.handleDocumentChange();
      setName(await documentPicker.getDocumentName());
      return true;
    } catch (cause) {
      logger.logError(action, cause);
      notices.showNotice(
        'Couldn’t use that file. Choose one in your cloud drive.',
      );
      return false;
    }
  }

  return {
    name,
    isMissing: documentPicker !== null && name === null,
    pickDocument,
  };
}
