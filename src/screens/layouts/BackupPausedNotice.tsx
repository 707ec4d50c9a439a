import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Callout } from '../../components/ui/Callout';
import {
  BACKUP_MESSAGE_BY_CODE,
  describeConflict,
} from '../../domain/backup/backupMessages';
import { useStores } from '../../hooks/useStores';

interface BackupPausedNoticeProps {
  onOpenSettings(): void;
}

/** Says why a pending backup cannot run, unless going online is all that it needs. */
export function BackupPausedNotice({
  onOpenSettings,
}: BackupPausedNoticeProps): ReactElement | null {
  const { settings, conflict, failureCode } = useStore(useStores().backup);
  const failureMessage =
    failureCode === null || failureCode === 'offline'
      ? null
      : BACKUP_MESSAGE_BY_CODE[failureCode];
  const cause = conflict ? describeConflict(conflict) : failureMessage;
  if (cause === null) {
    return null;
  }
  const problem = settings.isAutomatic
    ? 'Your layouts aren’t being backed up.'
    : 'Your backup is on hold.';
  return (
    <Callout
      tone="warning"
      message={`${problem} ${cause}`}
      actions={[
        {
          label: conflict ? 'Decide what to do' : 'See options',
          onPress: onOpenSettings,
        },
      ]}
    />
  );
}
