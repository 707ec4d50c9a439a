import type { BackupErrorCode } from '../../types/services';
import { BACKUP_TOO_LARGE_MESSAGE } from './backupSnapshot';

export const BACKUP_RETRY_MESSAGE = 'Backup will run when online';

/** Failures that only the user can fix. Any other one is retried. */
const MESSAGE_BY_ERROR_CODE: Partial<Record<BackupErrorCode, string>> = {
  drive_unavailable:
    'iCloud Drive is off. Sign in to iCloud and turn on iCloud Drive in the Settings app.',
  document_not_chosen: 'Choose a backup file first.',
  access_lost: 'Pegboard can no longer open the backup file. Choose it again.',
  too_large: BACKUP_TOO_LARGE_MESSAGE,
};

export function getBackupErrorCode(
  error: unknown,
): BackupErrorCode | undefined {
  return (error as { code?: BackupErrorCode } | null)?.code;
}

export function getBackupErrorMessage(
  error: unknown,
  retryMessage: string,
): string {
  return (
    MESSAGE_BY_ERROR_CODE[getBackupErrorCode(error) ?? 'io_failure'] ??
    retryMessage
  );
}
