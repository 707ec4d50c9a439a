import * as v from 'valibot';
import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import { isoDateTimeSchema } from '../../utils/schemas';
import { itemFieldsSchema } from '../items/item';
import { layoutSchema } from '../layouts/layout';

export const BACKUP_VERSION = 1;

export const backupSnapshotSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: isoDateTimeSchema,
  layouts: v.pipe(v.array(layoutSchema), v.maxLength(MAX_LAYOUT_COUNT)),
  /** `parseBackupSnapshot` checks the targets, with the rules for typed ones. */
  items: v.array(itemFieldsSchema),
});

export type BackupSnapshot = v.InferOutput<typeof backupSnapshotSchema>;
