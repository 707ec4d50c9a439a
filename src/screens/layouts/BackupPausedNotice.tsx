import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Callout } from '../../components/ui/Callout';
import { BACKUP_RETRY_MESSAGE } from '../../domain/backup/backupMessages';
import { useStores } from '../../hooks/useStores';

interface BackupPausedNoticeProps {
  onOpenSettings(): void;
}

/** Shown while automatic backup cannot continue until the user acts. */
export function BackupPausedNotice({
  onOpenSettings,
}: BackupPausedNoticeProps): ReactElement | null {
  const { settings, conflict, failureMessage } = useStore(useStores().backup);
  const needsAction =
    conflict !== null ||
    (failureMessage !== null && failureMessage !== BACKUP_RETRY_MESSAGE);
  if (!settings.isAutomatic || !needsAction) {
    return null;
  }
  return (
    <Callout
      tone="warning"
      message="Your layouts aren’t being backed up."
      actions={[{ label: 'See why', onPress: onOpenSettings }]}
    />
  );
}
