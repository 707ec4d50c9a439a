import { createConflictCopy } from '../layouts/conflictCopy';
import { areRecordsEqual } from '../layouts/contentKey';
import type { LayoutRecord } from '../layouts/layout';
import { findRecord } from '../layouts/library';

export interface RestoreInput {
  backupRecords: readonly LayoutRecord[];
  /** IDs of stored records that cannot be read. Reusing one would overwrite that record. */
  unreadableLayoutIds: readonly string[];
  restoredAt: string;
}

/** Keeps the backup's IDs, so that configured widgets find their layouts, and each of `records` that the backup has unchanged. */
export function replaceRecords(
  records: readonly LayoutRecord[],
  { backupRecords, unreadableLayoutIds, restoredAt }: RestoreInput,
): LayoutRecord[] {
  return backupRecords.map(backupRecord => {
    if (unreadableLayoutIds.includes(backupRecord.layout.id)) {
      return createConflictCopy(backupRecord, restoredAt);
    }
    const record = findRecord(records, backupRecord.layout.id);
    return record && areRecordsEqual(record, backupRecord)
      ? record
      : backupRecord;
  });
}
