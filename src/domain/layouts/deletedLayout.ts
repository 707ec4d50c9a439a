import * as v from 'valibot';
import { DAY_MS, RECENTLY_DELETED_DAY_COUNT } from '../../constants/time';
import { createConflictCopy } from './conflictCopy';
import { layoutRecordSchema, type LayoutRecord } from './layout';
import { getNameKey } from './layoutName';
import { getLayoutIds, getLayoutNames, resolveCollisions } from './library';

export const deletedLayoutSchema = v.intersect([
  layoutRecordSchema,
  v.object({
    /** Where the layout was in the list. */
    index: v.pipe(v.number(), v.integer(), v.minValue(0)),
    /** The names in that list that differed from the layout's only in the kind of space. */
    similarNames: v.optional(v.array(v.string()), []),
    cause: v.picklist(['delete', 'replace', 'undoReplace']),
  }),
]);

export type DeletedLayout = v.InferOutput<typeof deletedLayoutSchema>;

/** `records` is the library before the removal of `record`. */
export function createDeletedLayout(
  record: LayoutRecord,
  records: readonly LayoutRecord[],
  cause: DeletedLayout['cause'],
): DeletedLayout {
  const key = getNameKey(record.layout.name);
  const similarNames = getLayoutNames(
    records.filter(other => other !== record),
  ).filter(name => getNameKey(name) === key);
  return { ...record, index: records.indexOf(record), similarNames, cause };
}

/** Returns for how many more days a deleted layout is kept, rounded up. It has expired at 0. */
export function getRemainingDayCount(
  deletionTimestamp: number,
  timestamp: number,
): number {
  const ageInDays = Math.max(0, timestamp - deletionTimestamp) / DAY_MS;
  return Math.max(0, Math.ceil(RECENTLY_DELETED_DAY_COUNT - ageInDays));
}

/** Returns the deleted layout with an ID, a name and item IDs that no layout of the library has. */
export function prepareRestoredRecord(
  { layout, items, similarNames }: DeletedLayout,
  records: readonly LayoutRecord[],
  unreadableLayoutIds: readonly string[],
  restoredAt: string,
): LayoutRecord {
  const usedIds = [...getLayoutIds(records), ...unreadableLayoutIds];
  const candidate = usedIds.includes(layout.id)
    ? createConflictCopy({ layout, items }, restoredAt)
    : { layout, items };
  return resolveCollisions(
    [...records, candidate],
    [getLayoutNames(records), [layout.name, ...similarNames]],
  ).at(-1)!;
}
