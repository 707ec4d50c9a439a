import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import type { Result } from '../../types/result';
import { createFailure, createSuccess } from '../../utils/result';
import { formatCount } from '../../utils/text';
import { createConflictCopy, isConflictCopy } from '../layouts/conflictCopy';
import { getLayoutContentKey } from '../layouts/contentKey';
import type { LayoutRecord } from '../layouts/layout';
import {
  findRecord,
  getLayoutIds,
  getLayoutNames,
  resolveCollisions,
} from '../layouts/library';
import type { RestoreInput } from './restore';

export interface MergeOutcome {
  /** The same array as before when the merge changes nothing. */
  records: readonly LayoutRecord[];
  addedCount: number;
  /** Layouts that took the backup's more recent name. */
  renames: { previousName: string; name: string }[];
  /** Names that stay because they are more recent than the backup's. */
  keptNames: string[];
}

/** Returns the layouts and the versions of layouts that `records` lacks. */
function findMissingRecords(
  records: readonly LayoutRecord[],
  { backupRecords, unreadableLayoutIds, restoredAt }: RestoreInput,
): LayoutRecord[] {
  const usedIds = new Set([...getLayoutIds(records), ...unreadableLayoutIds]);
  const contentKeys = new Set(records.map(getLayoutContentKey));
  return backupRecords.flatMap(record => {
    const isIdUsed = usedIds.has(record.layout.id);
    // A layout that the user created or duplicated is restored even if another one is equal.
    if (!isIdUsed && !isConflictCopy(record)) {
      return record;
    }
    const contentKey = getLayoutContentKey(record);
    if (contentKeys.has(contentKey)) {
      return [];
    }
    contentKeys.add(contentKey);
    return isIdUsed ? createConflictCopy(record, restoredAt) : record;
  });
}

interface NameDifference {
  record: LayoutRecord;
  backupRecord: LayoutRecord;
}

function findNameDifferences(
  records: readonly LayoutRecord[],
  backupRecords: readonly LayoutRecord[],
): NameDifference[] {
  return records.flatMap(record => {
    const backupRecord = findRecord(backupRecords, record.layout.id);
    return backupRecord &&
      backupRecord.layout.name !== record.layout.name &&
      getLayoutContentKey(backupRecord) === getLayoutContentKey(record)
      ? { record, backupRecord }
      : [];
  });
}

function isUpdatedLater(first: LayoutRecord, second: LayoutRecord): boolean {
  return (
    Date.parse(first.layout.updatedAt) > Date.parse(second.layout.updatedAt)
  );
}

function takeBackupName({
  record,
  backupRecord,
}: NameDifference): LayoutRecord {
  const { name, updatedAt } = backupRecord.layout;
  return { ...record, layout: { ...record.layout, name, updatedAt } };
}

/** Appends what `records` lacks, and changes no more than their names. A second merge changes nothing. */
export function mergeRecords(
  records: readonly LayoutRecord[],
  input: RestoreInput,
): Result<MergeOutcome> {
  const addedRecords = findMissingRecords(records, input);
  const layoutCount = records.length + addedRecords.length;
  if (layoutCount > MAX_LAYOUT_COUNT) {
    return createFailure(
      `Merging would make ${layoutCount} layouts, and the limit is ${MAX_LAYOUT_COUNT}. Delete some first, or replace.`,
    );
  }
  const differences = findNameDifferences(records, input.backupRecords);
  const renames = differences.filter(({ record, backupRecord }) =>
    isUpdatedLater(backupRecord, record),
  );
  // In a collision, the name goes to the layout that already had it.
  const uniqueRecords = resolveCollisions(
    [
      ...records.filter(
        record => !renames.some(rename => rename.record === record),
      ),
      ...renames.map(takeBackupName),
      ...addedRecords,
    ],
    [records, input.backupRecords].map(getLayoutNames),
  );
  const getMergedRecord = ({ layout }: LayoutRecord): LayoutRecord =>
    findRecord(uniqueRecords, layout.id)!;

  return createSuccess({
    records:
      renames.length + addedRecords.length === 0
        ? records
        : [...records, ...addedRecords].map(getMergedRecord),
    addedCount: addedRecords.length,
    renames: renames.map(({ record }) => ({
      previousName: record.layout.name,
      name: getMergedRecord(record).layout.name,
    })),
    keptNames: differences
      .filter(({ record, backupRecord }) =>
        isUpdatedLater(record, backupRecord),
      )
      .map(({ record }) => record.layout.name),
  });
}

/** Returns what the user is told after a merge. */
export function describeMerge({
  addedCount,
  renames,
  keptNames,
}: MergeOutcome): string {
  const [rename] = renames;
  const sentences = [
    addedCount > 0 && `Added ${formatCount(addedCount, 'layout')}`,
    rename &&
      (renames.length === 1
        ? `Renamed “${rename.previousName}” to “${rename.name}”`
        : `Renamed ${renames.length} layouts`),
    keptNames.length === 1 && `Kept your newer name “${keptNames[0]}”`,
    keptNames.length > 1 &&
      `Kept your newer names for ${keptNames.length} layouts`,
  ].filter(Boolean);
  return sentences.join('. ') || 'You already have everything in this backup';
}
