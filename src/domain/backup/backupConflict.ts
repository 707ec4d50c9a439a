import type { Result } from '../../types/result';
import type { LayoutRecord } from '../layouts/layout';
import { findRecord } from '../layouts/library';
import type { BackupSnapshot } from './backupSchema';
import { isBackupFrom } from './backupSerialization';
import type { BackupSettings } from './backupSettings';
import { parseBackupSnapshot } from './backupSnapshot';

/** The file's text, a failure when it is too large to read, or null when there is none. */
export type CloudFile = Result<string> | null;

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

export function isCloudFileFrom(
  cloudFile: CloudFile,
  createdAt: string | null,
): boolean {
  return (
    createdAt !== null &&
    cloudFile?.ok === true &&
    isBackupFrom(cloudFile.value, createdAt)
  );
}

/** While a conflict lasts, each edit finds the same file, which is validated only once. */
function parseCloudFile(
  cloudFile: Result<string>,
  previousConflict: BackupConflict | null,
): Result<BackupSnapshot> {
  if (
    previousConflict?.cause === 'unknownBackup' &&
    previousConflict.cloudBackup.ok &&
    isCloudFileFrom(cloudFile, previousConflict.cloudBackup.value.createdAt)
  ) {
    return previousConflict.cloudBackup;
  }
  return cloudFile.ok ? parseBackupSnapshot(cloudFile.value) : cloudFile;
}

/** Returns why `cloudFile` must not be overwritten without asking, or null. */
export function findFileConflict(
  cloudFile: CloudFile,
  knownCreatedAt: string | null,
  libraryProblem: LibraryProblem | null,
  previousConflict: BackupConflict | null,
): BackupConflict | null {
  const hasKnownHeader = isCloudFileFrom(cloudFile, knownCreatedAt);
  if (cloudFile === null || (hasKnownHeader && libraryProblem === null)) {
    return null;
  }
  const cloudBackup = parseCloudFile(cloudFile, previousConflict);
  // A known file that another program has reformatted has another header.
  const isKnown =
    hasKnownHeader ||
    (cloudBackup.ok && cloudBackup.value.createdAt === knownCreatedAt);
  const cause = isKnown ? libraryProblem : 'unknownBackup';
  return cause && { cause, cloudBackup };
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

function getConflictKey(conflict: BackupConflict): string {
  if (conflict.cause === 'deletedLayouts') {
    return [conflict.cause, ...conflict.layoutNames].join();
  }
  const { cause, cloudBackup } = conflict;
  return [
    cause,
    cloudBackup.ok ? cloudBackup.value.createdAt : cloudBackup.reason,
  ].join();
}

/** The user's approval covers only the conflict and the file that were shown. */
export function isApproved(
  conflict: BackupConflict,
  approval: BackupConflict | null,
): boolean {
  return (
    approval !== null && getConflictKey(approval) === getConflictKey(conflict)
  );
}
