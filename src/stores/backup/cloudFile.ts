import type { CloudReadResult } from '../../domain/backup/backupConflict';
import { getBackupFailureCode } from '../../domain/backup/backupMessages';
import { BACKUP_TOO_LARGE_MESSAGE } from '../../domain/backup/backupSnapshot';
import type { BackupStore } from '../../types/services';
import { createFailure, createSuccess } from '../../utils/result';
import { rejectAfterTimeout } from '../../utils/timeout';

export const CLOUD_TIMEOUT_MS = 60_000;

/** Rejects when the cloud cannot be read. */
export async function readCloudFile(
  backupStore: BackupStore,
): Promise<CloudReadResult> {
  if (!(await rejectAfterTimeout(backupStore.exists(), CLOUD_TIMEOUT_MS))) {
    return null;
  }
  try {
    return createSuccess(
      await rejectAfterTimeout(backupStore.read(), CLOUD_TIMEOUT_MS),
    );
  } catch (error) {
    if (getBackupFailureCode(error) !== 'too_large') {
      throw error;
    }
    return createFailure(BACKUP_TOO_LARGE_MESSAGE);
  }
}

export function writeCloudFile(
  backupStore: BackupStore,
  snapshotJson: string,
): Promise<void> {
  return rejectAfterTimeout(backupStore.write(snapshotJson), CLOUD_TIMEOUT_MS);
}
