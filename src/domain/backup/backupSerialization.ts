import { memoizeByIdentity } from '../../utils/memoize';
import type { Item } from '../items/item';
import type { LayoutRecord } from '../layouts/layout';
import { BACKUP_VERSION } from './backupSchema';

const serializeItems = memoizeByIdentity((items: Item[]): string =>
  items.map(item => JSON.stringify(item)).join(),
);

function serializeHeader(version: number, createdAt: string): string {
  return `{"version":${version},"createdAt":"${createdAt}"`;
}

/** Returns whether `text` is the backup that was serialized at `createdAt`, whole or cut off at any position. */
export function isBackupFrom(text: string, createdAt: string): boolean {
  return Array.from({ length: BACKUP_VERSION }, (_, index) =>
    serializeHeader(index + 1, createdAt),
  ).some(header => text.startsWith(header) || header.startsWith(text));
}

/** Equals JSON.stringify of `createBackupSnapshot`, but serializes only the items of changed layouts again. */
export function serializeBackup(
  records: readonly LayoutRecord[],
  createdAt: string,
): string {
  const layoutsJson = JSON.stringify(records.map(record => record.layout));
  const itemParts = records
    .map(record => serializeItems(record.items))
    .filter(Boolean)
    .flatMap((itemsJson, index) =>
      index === 0 ? itemsJson : [',', itemsJson],
    );
  // One join copies the megabytes of a large library once.
  return [
    serializeHeader(BACKUP_VERSION, createdAt),
    `,"layouts":${layoutsJson},"items":[`,
    ...itemParts,
    ']}',
  ].join('');
}
