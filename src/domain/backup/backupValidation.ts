import * as v from 'valibot';
import {
  MAX_CELL_COUNT,
  MAX_ITEM_COUNT,
  MAX_LAYOUT_COUNT,
} from '../../constants/limits';
import type { Result } from '../../types/result';
import { isJsonObject, type JsonObject } from '../../utils/json';
import { createFailure, createSuccess } from '../../utils/result';
import { migrateToCurrentVersion } from '../../utils/versionedFormat';
import type { Item } from '../items/item';
import type { Layout } from '../layouts/layout';
import { getStoredNameKey } from '../layouts/layoutName';
import { countItems } from '../layouts/layoutRecord';
import { parseBackupItem } from './backupItem';
import {
  BACKUP_FORMAT,
  getBackupRecords,
  type BackupSnapshot,
} from './backupSchema';

/** The user's words for the fields of layouts and items. Damage to any other field names no part. */
const PART_NAME_BY_FIELD: Record<string, string> = {
  name: 'the name',
  columnsBySize: 'the number of columns',
  rowsBySize: 'the number of rows',
  iconSize: 'the icon size',
  cornerRadius: 'the corner radius',
  widgetBackground: 'the background',
  createdAt: 'the date',
  updatedAt: 'the date',
  kind: 'the type',
  title: 'the title',
  symbol: 'the symbol',
  symbolColor: 'the color',
  background: 'the background',
  cityId: 'the city',
  countdownDate: 'the date',
} satisfies Partial<Record<keyof Layout | keyof Item, string>>;

export function createDamageFailure(cause: string): Result<never> {
  return createFailure(`The backup is damaged: ${cause}.`);
}

function hasDuplicates(values: readonly string[]): boolean {
  return new Set(values).size !== values.length;
}

function isLongerThan(value: unknown, maxLength: number): boolean {
  return Array.isArray(value) && value.length > maxLength;
}

/** Returns the first violated rule between layouts and items, or null. */
function findReferenceError(snapshot: BackupSnapshot): string | null {
  const { layouts, items } = snapshot;
  const itemIds = new Set(items.map(item => item.id));
  const referencedIds = layouts.flatMap(layout => layout.itemIds);
  const incompleteLayout = layouts.find(layout =>
    layout.itemIds.some(itemId => !itemIds.has(itemId)),
  );
  const oversizedRecord = getBackupRecords(snapshot).find(
    record => countItems(record.items) > MAX_ITEM_COUNT,
  );
  if (hasDuplicates(layouts.map(layout => layout.id))) {
    return 'a layout is in it twice';
  }
  if (hasDuplicates(layouts.map(({ name }) => getStoredNameKey(name)))) {
    return 'two layouts have the same name';
  }
  if (itemIds.size !== items.length || hasDuplicates(referencedIds)) {
    return 'an item is in it twice';
  }
  if (incompleteLayout) {
    return `an item of “${incompleteLayout.name}” is missing`;
  }
  if (oversizedRecord) {
    return `“${oversizedRecord.layout.name}” has more than ${MAX_ITEM_COUNT} items`;
  }
  return referencedIds.length === items.length
    ? null
    : 'an item belongs to no layout';
}

function describeUnreadable(subject: string, field: unknown): string {
  const partName = PART_NAME_BY_FIELD[String(field)];
  return `${partName ? `${partName} of ` : ''}${subject} can’t be read`;
}

function describeBackupIssue({ path }: v.BaseIssue<unknown>): string {
  const [field, index, layoutField] = path?.map(entry => entry.key) ?? [];
  if (typeof index === 'number') {
    return describeUnreadable(`layout ${index + 1}`, layoutField);
  }
  return field === 'createdAt'
    ? 'its date can’t be read'
    : 'its list of layouts or items can’t be read';
}

function describeItemIssue(
  { path }: v.BaseIssue<unknown>,
  item: unknown,
  layouts: readonly Layout[],
): string {
  const itemId =
    isJsonObject(item) && typeof item.id === 'string' ? item.id : '';
  const layout = layouts.find(({ itemIds }) => itemIds.includes(itemId));
  const subject = layout
    ? `item ${layout.itemIds.indexOf(itemId) + 1} of “${layout.name}”`
    : 'an item';
  const field = path?.[0].key;
  return field === 'target'
    ? `${subject} has a link that Pegboard can’t open`
    : describeUnreadable(subject, field);
}

function parseItems(
  jsonItems: readonly unknown[],
  layouts: readonly Layout[],
): Result<Item[]> {
  const items: Item[] = [];
  for (const jsonItem of jsonItems) {
    const parseResult = parseBackupItem(jsonItem);
    if (!parseResult.success) {
      return createDamageFailure(
        describeItemIssue(parseResult.issues[0], jsonItem, layouts),
      );
    }
    items.push(parseResult.output);
  }
  return createSuccess(items);
}

/** Migrates and validates the parsed content of a backup file whose version is known. */
export function validateBackup(json: JsonObject): Result<BackupSnapshot> {
  // Before the migration, which copies every entry.
  if (isLongerThan(json.layouts, MAX_LAYOUT_COUNT)) {
    return createDamageFailure(`it has more than ${MAX_LAYOUT_COUNT} layouts`);
  }
  if (isLongerThan(json.items, MAX_LAYOUT_COUNT * MAX_CELL_COUNT)) {
    return createDamageFailure('it has more items than Pegboard can hold');
  }
  const parseResult = v.safeParse(
    BACKUP_FORMAT.schema,
    migrateToCurrentVersion(BACKUP_FORMAT, json),
    { abortEarly: true },
  );
  if (!parseResult.success) {
    return createDamageFailure(describeBackupIssue(parseResult.issues[0]));
  }
  const { output } = parseResult;
  const itemsResult = parseItems(output.items, output.layouts);
  if (!itemsResult.ok) {
    return itemsResult;
  }
  const snapshot = { ...output, items: itemsResult.value };
  const referenceError = findReferenceError(snapshot);
  return referenceError === null
    ? createSuccess(snapshot)
    : createDamageFailure(referenceError);
}
