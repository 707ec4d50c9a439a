import * as v from 'valibot';
import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_LAYOUT_COUNT,
} from '../../constants/limits';
import type { Result } from '../../types/result';
import { parseJson } from '../../utils/json';
import { memoizeByIdentity } from '../../utils/memoize';
import { createFailure, createSuccess } from '../../utils/result';
import { migrateToCurrentVersion } from '../../utils/versionedFormat';
import type { Item } from '../items/item';
import type { LayoutRecord } from '../layouts/layout';
import { getStoredNameKey } from '../layouts/layoutName';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupSnapshot,
} from './backupSchema';
import { normalizeEditedTarget } from './editedTarget';

export const BACKUP_TOO_LARGE_MESSAGE = `The backup file is larger than ${
  MAX_BACKUP_BYTE_COUNT / 2 ** 20
} MB.`;

const versionSchema = v.object({ version: v.number() });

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

const serializeItems = memoizeByIdentity((items: Item[]): string =>
  items.map(item => JSON.stringify(item)).join(),
);

/** Equals JSON.stringify of `createBackupSnapshot`, but serializes only the items of changed layouts again. */
export function serializeBackup(
  records: readonly LayoutRecord[],
  createdAt: string,
): string {
  const layoutsJson = JSON.stringify(records.map(record => record.layout));
  const itemsJson = records
    .map(record => serializeItems(record.items))
    .filter(Boolean)
    .join();
  return `{"version":${BACKUP_VERSION},"createdAt":"${createdAt}","layouts":${layoutsJson},"items":[${itemsJson}]}`;
}

/** `snapshot` must come from `parseBackupSnapshot`, which checks that every item ID resolves. */
export function getBackupRecords(snapshot: BackupSnapshot): LayoutRecord[] {
  const itemsById = new Map(snapshot.items.map(item => [item.id, item]));
  return snapshot.layouts.map(layout => ({
    layout,
    items: layout.itemIds.flatMap(itemId => itemsById.get(itemId) ?? []),
  }));
}

function hasDuplicates(values: readonly string[]): boolean {
  return new Set(values).size !== values.length;
}

/** Returns the first violated rule between layouts and items, or null. */
function findReferenceError({ layouts, items }: BackupSnapshot): string | null {
  const itemIds = new Set(items.map(item => item.id));
  const referencedIds = layouts.flatMap(layout => layout.itemIds);
  const incompleteLayout = layouts.find(layout =>
    layout.itemIds.some(itemId => !itemIds.has(itemId)),
  );
  if (hasDuplicates(layouts.map(layout => layout.id))) {
    return 'two layouts have the same ID';
  }
  if (hasDuplicates(layouts.map(layout => getStoredNameKey(layout.name)))) {
    return 'two layouts have the same name';
  }
  if (itemIds.size !== items.length) {
    return 'two items have the same ID';
  }
  if (incompleteLayout) {
    return `an item of “${incompleteLayout.name}” is missing`;
  }
  if (hasDuplicates(referencedIds)) {
    return 'an item is listed twice';
  }
  return referencedIds.length === items.length
    ? null
    : 'an item belongs to no layout';
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const keys = issue.path?.map(entry => entry.key) ?? [];
  const [collection, index, field] = keys;
  if (
    collection === 'layouts' &&
    issue.type === 'max_length' &&
    keys.length === 1
  ) {
    return `it has more than ${MAX_LAYOUT_COUNT} layouts`;
  }
  const problem = issue.input === undefined ? 'missing' : 'not valid';
  if (typeof index !== 'number') {
    return `“${collection}” is ${problem}`;
  }
  const entry = `${collection === 'layouts' ? 'layout' : 'item'} ${index + 1}`;
  return field === undefined
    ? `${entry} is ${problem}`
    : `“${field}” of ${entry} is ${problem}`;
}

function createDamageFailure(cause: string): Result<never> {
  return createFailure(`The backup is damaged: ${cause}.`);
}

export function parseBackupSnapshot(
  snapshotJson: string,
): Result<BackupSnapshot> {
  // The native stores enforce the limit in bytes; no text has more UTF-16 units than UTF-8 bytes.
  if (snapshotJson.length > MAX_BACKUP_BYTE_COUNT) {
    return createFailure(BACKUP_TOO_LARGE_MESSAGE);
  }
  // trim() also removes a byte order mark.
  const text = snapshotJson.trim();
  if (text === '') {
    return createFailure('The backup file is empty.');
  }
  const json = parseJson(text);
  if (json === undefined) {
    return createFailure(
      text.startsWith('{')
        ? 'The backup file is cut short or damaged: it isn’t complete JSON.'
        : 'This file isn’t a Pegboard backup: it isn’t JSON.',
    );
  }
  if (!v.is(versionSchema, json)) {
    return createFailure(
      'This file isn’t a Pegboard backup: it has no version number.',
    );
  }
  const currentJson = migrateToCurrentVersion(BACKUP_FORMAT, json);
  if (currentJson === null) {
    return createFailure(
      `This backup has format version ${json.version}, which this app can’t read. Update Pegboard and try again.`,
    );
  }
  const { items } = currentJson;
  const parsed = v.safeParse(
    BACKUP_FORMAT.schema,
    {
      ...currentJson,
      items: Array.isArray(items) ? items.map(normalizeEditedTarget) : items,
    },
    { abortEarly: true },
  );
  if (!parsed.success) {
    return createDamageFailure(describeIssue(parsed.issues[0]));
  }
  const referenceError = findReferenceError(parsed.output);
  return referenceError === null
    ? createSuccess(parsed.output)
    : createDamageFailure(referenceError);
}
