import * as v from 'valibot';
import { itemSchema } from '../domain/items/item';
import { layoutSchema } from '../domain/layouts/layout';
import { idSchema, isoDateTimeSchema } from '../utils/schemas';

export const layoutRecordSchema = v.pipe(
  v.object({ layout: layoutSchema, items: v.array(itemSchema) }),
  v.check(
    ({ layout, items }) =>
      layout.itemIds.join() === items.map(item => item.id).join(),
    'items must match layout.itemIds, in order',
  ),
);

export const layoutOrderSchema = v.object({ layoutIds: v.array(idSchema) });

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
