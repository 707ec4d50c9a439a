import * as v from 'valibot';
import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import { isoDateTimeSchema } from '../../utils/schemas';
import { itemSchema } from '../items/item';
import { layoutSchema } from '../layouts/layout';
import { LAYOUT_VERSIONING } from '../layouts/migration';

export const BACKUP_VERSION = LAYOUT_VERSIONING.version;

const backupSnapshotSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: isoDateTimeSchema,
  layouts: v.pipe(v.array(layoutSchema), v.maxLength(MAX_LAYOUT_COUNT)),
  items: v.array(itemSchema),
});

export const BACKUP_FORMAT = {
  ...LAYOUT_VERSIONING,
  schema: backupSnapshotSchema,
};

export type BackupSnapshot = v.InferOutput<typeof backupSnapshotSchema>;
