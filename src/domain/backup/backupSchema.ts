import * as v from 'valibot';
import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import { isoDateTimeSchema } from '../../utils/schemas';
import { itemSchema } from '../items/item';
import { layoutSchema } from '../layouts/layout';
import { migrateFromVersion1 } from '../layouts/migration';

export const BACKUP_VERSION = 2;

const backupSnapshotSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: isoDateTimeSchema,
  layouts: v.pipe(v.array(layoutSchema), v.maxLength(MAX_LAYOUT_COUNT)),
  items: v.array(itemSchema),
});

export const BACKUP_FORMAT = {
  version: BACKUP_VERSION,
  schema: backupSnapshotSchema,
  migrations: { 1: migrateFromVersion1 },
};

export type BackupSnapshot = v.InferOutput<typeof backupSnapshotSchema>;
