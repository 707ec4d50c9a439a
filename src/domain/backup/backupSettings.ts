import * as v from 'valibot';
import { idSchema, isoDateTimeSchema } from '../../utils/schemas';

export const backupSettingsSchema = v.object({
  isAutomatic: v.boolean(),
  /** A backup is due and has not succeeded yet. */
  isPending: v.boolean(),
  /** The layouts that existed when the user asked for the pending backup. Null for an automatic one. */
  requestedLayouts: v.nullish(
    v.array(v.object({ id: idSchema, name: v.string() })),
    null,
  ),
  lastBackupAt: v.nullable(isoDateTimeSchema),
  /** The `createdAt` of the last backup file that this install wrote or restored. */
  knownCreatedAt: v.nullable(isoDateTimeSchema),
  /** The `createdAt` of a write that was started and not confirmed. It may have reached the cloud. */
  attemptedCreatedAt: v.nullish(isoDateTimeSchema, null),
});

export type BackupSettings = v.InferOutput<typeof backupSettingsSchema>;

export const DEFAULT_BACKUP_SETTINGS: BackupSettings = {
  isAutomatic: false,
  isPending: false,
  requestedLayouts: null,
  lastBackupAt: null,
  knownCreatedAt: null,
  attemptedCreatedAt: null,
};

interface CompletedWrite extends Pick<BackupSettings, 'requestedLayouts'> {
  createdAt: string;
  /** The library changed during the write. */
  isOutdated: boolean;
}

export function confirmWrite(
  settings: BackupSettings,
  { createdAt, requestedLayouts, isOutdated }: CompletedWrite,
): BackupSettings {
  // A restore, its undo or another document clears the attempt, and takes precedence over the write.
  if (settings.attemptedCreatedAt !== createdAt) {
    return settings;
  }
  const laterRequest =
    settings.requestedLayouts === requestedLayouts
      ? null
      : settings.requestedLayouts;
  return {
    ...settings,
    isPending: laterRequest !== null || (settings.isAutomatic && isOutdated),
    requestedLayouts: laterRequest,
    lastBackupAt: createdAt,
    knownCreatedAt: createdAt,
    attemptedCreatedAt: null,
  };
}
