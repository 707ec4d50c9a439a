import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import type { Result } from '../../types/result';
import { createFailure, createSuccess } from '../../utils/result';
import { getLayoutContentKey } from '../layouts/contentKey';
import type { LayoutRecord } from '../layouts/layout';
import { copyLayoutRecord } from '../layouts/layoutRecord';
import { resolveCollisions } from '../layouts/library';

export interface RestoreInput {
  backupRecords: readonly LayoutRecord[];
  /** IDs of stored records that cannot be read. Reusing one would overwrite that record. */
  unreadableLayoutIds: readonly string[];
  restoredAt: string;
}

/** Keeps the backup's IDs, so that configured widgets find their layouts. */
export function replaceRecords({
  backupRecords,
  unreadableLayoutIds,
  restoredAt,
}: RestoreInput): LayoutRecord[] {
  return backupRecords.map(record =>
    unreadableLayoutIds.includes(record.layout.id)
      ? copyLayoutRecord(record, record.layout.name, restoredAt)
      : record,
  );
}

/** Appends what `records` lacks and changes none of them. A second merge adds nothing. */
export function mergeRecords(
  records: readonly LayoutRecord[],
  { backupRecords, unreadableLayoutIds, restoredAt }: RestoreInput,
): Result<LayoutRecord[]> {
  const layoutIds = new Set([
    ...records.map(record => record.layout.id),
    ...unreadableLayoutIds,
  ]);
  const contentKeys = new Set(records.map(getLayoutContentKey));

  const addedRecords = backupRecords.flatMap(record => {
    if (!layoutIds.has(record.layout.id)) {
      return record;
    }
    return contentKeys.has(getLayoutContentKey(record))
      ? []
      : copyLayoutRecord(record, record.layout.name, restoredAt);
  });

  const layoutCount = records.length + addedRecords.length;
  if (layoutCount > MAX_LAYOUT_COUNT) {
    return createFailure(
      `Merging would make ${layoutCount} layouts, and the limit is ${MAX_LAYOUT_COUNT}. Delete some first, or replace.`,
    );
  }
  return createSuccess(resolveCollisions([...records, ...addedRecords]));
}
