import {
  layoutRecordSchema,
  type LayoutRecord,
} from '../../domain/layouts/layout';
import { resolveCollisions, sortRecords } from '../../domain/layouts/library';
import { migrateFromVersion1 } from '../../domain/layouts/migration';
import { layoutOrderSchema } from '../backup/backupSettings';
import type { RecordStorage } from './recordStorage';

const LAYOUT_KEY_PREFIX = 'layout:';
const ORDER_KEY = 'layoutOrder';
const LAYOUT_FORMAT = {
  version: 2,
  schema: layoutRecordSchema,
  migrations: { 1: migrateFromVersion1 },
};
const ORDER_FORMAT = { version: 1, schema: layoutOrderSchema };

function getLayoutIds(records: readonly LayoutRecord[]): string[] {
  return records.map(record => record.layout.id);
}

export function isLayoutKey(key: string): boolean {
  return key.startsWith(LAYOUT_KEY_PREFIX);
}

export function getUnreadableLayoutIds(recordStorage: RecordStorage): string[] {
  return recordStorage
    .getState()
    .unreadableKeys.filter(isLayoutKey)
    .map(key => key.slice(LAYOUT_KEY_PREFIX.length));
}

/** Finds layouts by their keys, so that one which the order record lacks still opens. */
export async function loadRecords(
  recordStorage: RecordStorage,
): Promise<LayoutRecord[]> {
  const keys = (await recordStorage.listKeys()).filter(isLayoutKey);
  const [order, records] = await Promise.all([
    recordStorage.readRecord(ORDER_KEY, ORDER_FORMAT),
    Promise.all(keys.map(key => recordStorage.readRecord(key, LAYOUT_FORMAT))),
  ]);
  const readableRecords = records.filter(record => record !== null);
  // An interrupted restore can leave an old and a restored layout with the same name or item ID.
  return resolveCollisions(
    sortRecords(readableRecords, order?.layoutIds ?? []),
  );
}

/** Queues only what differs between the two lists. */
export function saveRecords(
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
    recordStorage.writeRecord(ORDER_KEY, ORDER_FORMAT, { layoutIds });
  }
  previousLayoutIds
    .filter(layoutId => !layoutIds.includes(layoutId))
    .forEach(layoutId =>
      recordStorage.writeRecord(
        LAYOUT_KEY_PREFIX + layoutId,
        LAYOUT_FORMAT,
        null,
      ),
    );
}
