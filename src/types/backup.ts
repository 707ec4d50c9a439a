import * as v from 'valibot';
import { MAX_LAYOUT_COUNT } from '../constants/limits';
import { itemSchema, layoutSchema } from './library';
import { isoDateTimeSchema } from './primitives';

export const BACKUP_VERSION = 1;

export const backupSnapshotSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: isoDateTimeSchema,
  layouts: v.pipe(v.array(layoutSchema), v.maxLength(MAX_LAYOUT_COUNT)),
  items: v.array(itemSchema),
});

export type BackupSnapshot = v.InferOutput<typeof backupSnapshotSchema>;
