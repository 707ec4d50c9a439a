import * as v from 'valibot';
import { DAY_MS, RECENTLY_DELETED_DAY_COUNT } from '../../constants/time';
import { createConflictCopy } from './conflictCopy';
import { layoutRecordSchema, type LayoutRecord } from './layout';
import { getLayoutIds, resolveCollisions } from './library';

export const deletedLayoutSchema = v.intersect([
  layoutRecordSchema,
  v.object({
    /** Where the layout was in the list. */
    index: v.pipe(v.number(), v.integer(), v.minValue(0)),
    cause: v.picklist(['delete', 'replace', 'undoReplace']),
  }),
]);

export type DeletedLayout = v.InferOutput<typeof deletedLayoutSchema>;

/** Returns for how many more days a deleted layout is kept, rounded up. It has expired at 0. */
export function getRemainingDayCount(
  deletionTimestamp: number,
  timestamp: number,
): number {
  const ageInDays = Math.max(0, timestamp - deletionTimestamp) / DAY_MS;
  return Math.max(0, Math.ceil(RECENTLY_DELETED_DAY_COUNT - ageInDays));
}

/** Returns `record` with an ID, a name and item IDs that no layout of the library has. */
export function prepareRestoredRecord(
  record: LayoutRecord,
  records: readonly LayoutRecord[],
  unreadableLayoutIds: readonly string[],
  restoredAt: string,
): LayoutRecord {
  const usedIds = [...getLayoutIds(records), ...unreadableLayoutIds];
  const candidate = usedIds.includes(record.layout.id)
    ? createConflictCopy(record, restoredAt)
    : record;
  return resolveCollisions([...records, candidate]).at(-1)!;
}
