import type { Result } from '../../types/result';
import type { LayoutRecord } from '../layouts/layout';
import { findRecord } from '../layouts/library';
import type { BackupSnapshot } from './backupSchema';
import type { BackupSettings } from './backupSettings';

/** A state of the library in which a backup would hold less than the cloud file does. */
export type LibraryProblem = 'emptyLibrary' | 'unreadableLayouts';

/** Why a backup waits for the user's permission. */
export type BackupConflict =
  | {
      cause: 'unknownBackup' | LibraryProblem;
      cloudBackup: Result<BackupSnapshot>;
    }
  | { cause: 'deletedLayouts'; layoutNames: string[] };

export function findLibraryProblem(
  records: readonly LayoutRecord[],
  unreadableLayoutIds: readonly string[],
): LibraryProblem | null {
  if (unreadableLayoutIds.length > 0) {
    return 'unreadableLayouts';
  }
  return records.length === 0 ? 'emptyLibrary' : null;
}

/** With automatic backup off, the user expects the layouts that existed at the time of the request. */
export function findDeletionConflict(
  { isAutomatic, requestedLayouts }: BackupSettings,
  records: readonly LayoutRecord[],
): BackupConflict | null {
  const layoutNames = (requestedLayouts ?? [])
    .filter(({ id }) => findRecord(records, id) === undefined)
    .map(({ name }) => name);
  return isAutomatic || layoutNames.length === 0
    ? null
    : { cause: 'deletedLayouts', layoutNames };
}

/** Returns a key that is equal for conflicts that one answer of the user covers. */
export function getConflictKey(conflict: BackupConflict): string {
  if (conflict.cause === 'deletedLayouts') {
    return [conflict.cause, ...conflict.layoutNames].join();
  }
  const { cause, cloudBackup } = conflict;
  return [
    cause,
    cloudBackup.ok ? cloudBackup.value.createdAt : cloudBackup.reason,
  ].join();
}
