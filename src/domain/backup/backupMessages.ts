import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import type { BackupErrorCode } from '../../types/services';
import type { BackupConflict } from './backupConflict';
import { BACKUP_TOO_LARGE_MESSAGE } from './backupSnapshot';

export type BackupFailureCode = BackupErrorCode | 'too_many_layouts';

export const BACKUP_MESSAGE_BY_CODE: Record<BackupFailureCode, string> = {
  offline: 'Backup will run when online',
  timeout:
    'Your cloud drive took too long to answer. Pegboard will try again; a better connection may help.',
  drive_unavailable:
    'iCloud Drive is off. Sign in to iCloud and turn on iCloud Drive in the Settings app.',
  document_not_chosen: 'Choose a backup file first.',
  access_lost: 'Pegboard can no longer open the backup file. Choose it again.',
  too_large: BACKUP_TOO_LARGE_MESSAGE,
  storage_full:
    'There’s no room for the backup. Free up some storage on this device or in your cloud drive, then try again.',
  verification_failed:
    'The backup wasn’t saved correctly, so don’t rely on it yet. Try again.',
  io_failure:
    'The backup couldn’t be saved. Check that your cloud drive is working, then try again.',
  too_many_layouts: `A backup holds up to ${MAX_LAYOUT_COUNT} layouts. Delete some first.`,
};

export const RESTORE_MESSAGE_BY_CODE: Record<BackupFailureCode, string> = {
  ...BACKUP_MESSAGE_BY_CODE,
  offline: 'Couldn’t reach your backup. Check your connection and try again.',
  timeout:
    'Your cloud drive took too long to answer. Check your connection and try again.',
  storage_full:
    'There’s no room to download the backup. Free up some storage, then try again.',
  io_failure:
    'The backup couldn’t be read. Check that your cloud drive is working, then try again.',
};

/** An error without a known code counts as `io_failure`. */
export function getBackupFailureCode(error: unknown): BackupFailureCode {
  const code = (error as { code?: string } | null)?.code ?? '';
  return code in BACKUP_MESSAGE_BY_CODE
    ? (code as BackupFailureCode)
    : 'io_failure';
}

export function describeConflict(conflict: BackupConflict): string {
  switch (conflict.cause) {
    case 'unknownBackup':
      return conflict.parseResult.ok
        ? 'Your cloud has a backup that may hold layouts this device doesn’t have.'
        : 'Your cloud has a file that Pegboard can’t open.';
    case 'emptyLibrary':
      return 'This device has no layouts, so a new backup would be empty.';
    case 'unreadableLayouts':
      return 'Some layouts on this device can’t be opened, so a new backup would lack them.';
    case 'deletedLayouts':
      return conflict.layoutNames.length === 1
        ? `“${conflict.layoutNames[0]}” was deleted after you tapped Back up now, so the backup would lack it.`
        : `${conflict.layoutNames.length} layouts were deleted after you tapped Back up now, so the backup would lack them.`;
  }
}
