import type { Result } from '../../types/result';
import type { LayoutRecord } from '../layouts/layout';
import { findRecord } from '../layouts/library';
import type { BackupSnapshot } from './backupSchema';
import { isBackupFrom } from './backupSerialization';
import type { BackupSettings } from './backupSettings';
import { parseBackupSnapshot } from './backupSnapshot';

/** The file's text, a failure when it is too large to read, or null when there is none. */
export type CloudReadResult = Result<string> | null;

/** A state of the library in which a backup would hold less than the cloud file does. */
export type LibraryProblem = 'emptyLibrary' | 'unreadableLayouts';

/** Why a backup waits for the user's permission. */
export type BackupConflict =
  | {
      cause: 'unknownBackup' | LibraryProblem;
      parseResult: Result<BackupSnapshot>;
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
  readResult: CloudReadResult,
  createdAt: string | null,
): boolean {
  return (
    createdAt !== null &&
    readResult?.ok === true &&
    isBackupFrom(readResult.value, createdAt)
  );
}

/** While a conflict lasts, each edit finds the same file, which is validated only once. */
function parseCloudFile(
  readResult: Result<string>,
  previousConflict: BackupConflict | null,
): Result<BackupSnapshot> {
  if (
    previousConflict?.cause === 'unknownBackup' &&
    previousConflict.parseResult.ok &&
    isCloudFileFrom(readResult, previousConflict.parseResult.value.createdAt)
  ) {
    return previousConflict.parseResult;
  }
  return readResult.ok ? parseBackupSnapshot(readResult.value) : readResult;
}

/** Returns why the cloud file must not be overwritten without asking, or null. */
export function findFileConflict(
  readResult: CloudReadResult,
  knownCreatedAt: string | null,
  libraryProblem: LibraryProblem | null,
  previousConflict: BackupConflict | null,
): BackupConflict | null {
  const hasKnownHeader = isCloudFileFrom(readResult, knownCreatedAt);
  if (readResult === null || (hasKnownHeader && libraryProblem === null)) {
    return null;
  }
  const parseResult = parseCloudFile(readResult, previousConflict);
  // A known file that another program has reformatted has another header.
  const isKnown =
    hasKnownHeader ||
    (parseResult.ok && parseResult.value.createdAt === knownCreatedAt);
  const cause = isKnown ? libraryProblem : 'unknownBackup';
  return cause && { cause, parseResult };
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
  const { cause, parseResult } = conflict;
  return [
    cause,
    parseResult.ok ? parseResult.value.createdAt : parseResult.reason,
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
