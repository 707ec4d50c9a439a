import * as v from 'valibot';
import { isoDateTimeSchema } from '../../utils/schemas';
import type { Item } from '../items/item';
import {
  layoutSchema,
  type Layout,
  type LayoutRecord,
} from '../layouts/layout';
import { LAYOUT_VERSIONING } from '../layouts/migration';

export const BACKUP_VERSION = LAYOUT_VERSIONING.version;

export interface BackupSnapshot {
  version: number;
  createdAt: string;
  layouts: Layout[];
  items: Item[];
}

export const BACKUP_FORMAT = {
  ...LAYOUT_VERSIONING,
  schema: v.object({
    version: v.number(),
    createdAt: isoDateTimeSchema,
    layouts: v.array(layoutSchema),
    /** `parseBackupItem` validates each. */
    items: v.array(v.unknown()),
  }),
};

export function createBackupSnapshot(
  records: readonly LayoutRecord[],
  createdAt: string,
): BackupSnapshot {
  return {
    version: BACKUP_VERSION,
    createdAt,
    layouts: records.map(record => record.layout),
    items: records.flatMap(record => record.items),
  };
}

/** `snapshot` must come from `parseBackupSnapshot`, which checks that every item ID resolves. */
export function getBackupRecords(snapshot: BackupSnapshot): LayoutRecord[] {
  const itemsById = new Map(snapshot.items.map(item => [item.id, item]));
  return snapshot.layouts.map(layout => ({
    layout,
    items: layout.itemIds.flatMap(itemId => itemsById.get(itemId) ?? []),
  }));
}
