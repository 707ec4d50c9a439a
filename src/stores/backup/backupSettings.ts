import * as v from 'valibot';
import { isoDateTimeSchema } from '../../utils/schemas';

export const backupSettingsSchema = v.object({
  isAutomatic: v.boolean(),
  /** A backup is due and has not succeeded yet. */
  isPending: v.boolean(),
  lastBackupAt: v.nullable(isoDateTimeSchema),
  /** The `createdAt` of the last backup file that this install wrote or restored. */
  knownCreatedAt: v.nullable(isoDateTimeSchema),
  /** The `createdAt` of a write that was started and not confirmed. It may have reached the cloud. */
  attemptedCreatedAt: v.nullish(isoDateTimeSchema, null),
});

export type BackupSettings = v.InferOutput<typeof backupSettingsSchema>;
