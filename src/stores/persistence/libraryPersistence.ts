import * as v from 'valibot';
import {
  layoutRecordSchema,
  type LayoutRecord,
} from '../../domain/layouts/layout';
import {
  getLayoutIds,
  getLayoutNames,
  resolveCollisions,
  sortRecords,
} from '../../domain/layouts/library';
import { LAYOUT_VERSIONING } from '../../domain/layouts/migration';
import { idSchema } from '../../utils/schemas';
import type { RecordStorage } from './recordStorage';

const LAYOUT_KEY_PREFIX = 'layout:';
const LAYOUT_FORMAT = { ...LAYOUT_VERSIONING, schema: layoutRecordSchema };
const ORDER_KEY = 'layoutOrder';
const ORDER_FORMAT = {
  version: 1,
  schema: v.object({ layoutIds: v.array(idSchema) }),
  isDisposable: true,
};

export interface StoredLibrary {
  records: readonly LayoutRecord[];
  /** The user removed the last layout. A library that is new, lost or unreadable has no records either. */
  isCleared: boolean;
}

export function getUnreadableLayoutIds({
  unreadableKeys,
}: {
  unreadableKeys: readonly string[];
}): string[] {
  return unreadableKeys
    .filter(key => key.startsWith(LAYOUT_KEY_PREFIX))
    .map(key => key.slice(LAYOUT_KEY_PREFIX.length));
}

function saveOrder(recordStorage: RecordStorage, layoutIds: string[]): void {
  recordStorage.writeRecord(ORDER_KEY, ORDER_FORMAT, { layoutIds });
}

/** Finds layouts by their keys, and rebuilds an order record that is missing or unreadable. */
export function loadLibrary(recordStorage: RecordStorage): StoredLibrary {
  const order = recordStorage.readRecord(ORDER_KEY, ORDER_FORMAT);
  const readableRecords = recordStorage
    .listKeys(LAYOUT_KEY_PREFIX)
    .flatMap(key => recordStorage.readRecord(key, LAYOUT_FORMAT) ?? []);
  // A record that becomes readable after an update can have another layout's name or item IDs.
  const records = resolveCollisions(
    sortRecords(readableRecords, order?.layoutIds ?? []),
    [getLayoutNames(readableRecords)],
  );
  if (order === null && records.length > 0) {
    saveOrder(recordStorage, getLayoutIds(records));
  }
  return {
    records,
    isCleared: records.length === 0 && order?.layoutIds.length === 0,
  };
}

/** Queues only what differs between the two lists. */
export function saveLibrary(
  recordStorage: RecordStorage,
  records: readonly LayoutRecord[],
  previousRecords: readonly LayoutRecord[],
): void {
  const layoutIds = getLayoutIds(records);
  const previousLayoutIds = getLayoutIds(previousRecords);
  records
    .filter(record => !previousRecords.includes(record))
    .forEach(record =>
      recordStorage.writeRecord(
        LAYOUT_KEY_PREFIX + record.layout.id,
        LAYOUT_FORMAT,
        record,
      ),
    );
  if (layoutIds.join() !== previousLayoutIds.join()) {
    saveOrder(recordStorage, layoutIds);
    previousLayoutIds
      .filter(layoutId => !layoutIds.includes(layoutId))
      .forEach(layoutId =>
        recordStorage.removeRecord(LAYOUT_KEY_PREFIX + layoutId),
      );
  }
}
