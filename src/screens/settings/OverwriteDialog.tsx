import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ui/overlays/ConfirmDialog';
import type { BackupConflict } from '../../domain/backup/backupConflict';
import { describeConflict } from '../../domain/backup/backupMessages';
import { useTimestampFormatter } from '../../hooks/useTimestampFormatter';
import { formatCount } from '../../utils/text';

interface OverwriteDialogProps {
  conflict: BackupConflict;
  onConfirm(): void;
  onCancel(): void;
}

export function OverwriteDialog({
  conflict,
  onConfirm,
  onCancel,
}: OverwriteDialogProps): ReactElement {
  const formatTimestamp = useTimestampFormatter();
  const isAboutDeletion = conflict.cause === 'deletedLayouts';

  function getMessage(): string {
    if (isAboutDeletion) {
      return `${describeConflict(
        conflict,
      )} To keep what was deleted, cancel and restore it from Recently deleted.`;
    }
    const { cause, parseResult } = conflict;
    if (!parseResult.ok) {
      return `${describeConflict(conflict)} ${parseResult.reason}`;
    }
    const { createdAt, layouts } = parseResult.value;
    const explanation =
      cause === 'unknownBackup'
        ? 'It may hold layouts that aren’t on this device. To keep them, cancel and use Restore.'
        : describeConflict(conflict);
    return `Your cloud has a backup from ${formatTimestamp(
      createdAt,
    )} with ${formatCount(layouts.length, 'layout')}. ${explanation}`;
  }

  return (
    <ConfirmDialog
      title={isAboutDeletion ? 'Back up anyway?' : 'Overwrite the backup?'}
      message={getMessage()}
      confirmLabel={isAboutDeletion ? 'Back up' : 'Overwrite'}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
