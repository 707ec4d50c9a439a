import {
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import { createReusedDraft } from '../items/itemDrafts';
import { deleteItem, moveItem } from '../layouts/arrangement';
import { getLayoutContentKey } from '../layouts/contentKey';
import {
  copyLayoutRecord,
  createItem,
  createLayoutRecord,
  replaceItems,
} from '../layouts/layoutRecord';
import { getLayoutNames } from '../layouts/library';
import { applyUniformStyle } from '../layouts/uniformStyle';
import { mergeRecords } from './restore';

const [home, work] = createSampleRecords(TEST_TIMESTAMP);
const editedHome = deleteItem(home, home.items[0].id);
const restoredAt = '2027-02-01T00:00:00.000Z';

function mergeBackup(records, backupRecords, unreadableLayoutIds = []) {
  return mergeRecords(records, {
    backupRecords,
    unreadableLayoutIds,
    restoredAt,
  });
}

test('a layout with a new ID is added as it is', () => {
  expect(mergeBackup([home], [work]).value).toEqual([home, work]);
});

test('a layout with a new ID is added although its content exists', () => {
  const copy = copyLayoutRecord(home, 'Home copy', restoredAt);
  expect(mergeBackup([home], [home, copy]).value).toEqual([home, copy]);
});

test('a known layout that differs only in name, timestamps, item IDs and sourceItemId is skipped', () => {
  const renamed = replaceItems(
    { layout: { ...home.layout, name: 'Cabin', updatedAt: restoredAt } },
    home.items.map(item => createItem(createReusedDraft(item))),
  );
  expect(mergeBackup([renamed], [home]).value).toEqual([renamed]);
});

test.each([
  ['a deleted item', editedHome],
  ['another order', moveItem(home, home.items[2].id, 0).value],
  ['other colors', applyUniformStyle(home)],
  ['another icon size', { ...home, layout: { ...home.layout, iconSize: 41 } }],
])('a known layout with %s is added as a copy', (_description, localRecord) => {
  const [local, copy] = mergeBackup([localRecord], [home]).value;
  expect(local).toBe(localRecord);
  expect(copy.layout.name).toBe('Home copy');
  expect(copy.layout.id).not.toBe(home.layout.id);
  expect(getLayoutContentKey(copy)).toBe(getLayoutContentKey(home));
});

test('a known layout with other content is skipped when an equal copy exists', () => {
  const records = [editedHome, copyLayoutRecord(home, 'Old home', restoredAt)];
  expect(mergeBackup(records, [home]).value).toEqual(records);
});

test('a name collision takes a copy name that no other layout of the backup has', () => {
  const backupRecords = ['HOME', 'Home copy'].map(name =>
    createLayoutRecord(name, restoredAt),
  );
  expect(getLayoutNames(mergeBackup([home], backupRecords).value)).toEqual([
    'Home',
    'HOME copy 2',
    'Home copy',
  ]);
});

test('an added item whose ID is in use gets a new one', () => {
  const records = mergeBackup([home], [replaceItems(work, home.items)]).value;
  expect(new Set(records.flatMap(record => record.layout.itemIds)).size).toBe(
    20,
  );
});

test('a layout whose stored record is unreadable is added under a new ID', () => {
  const [{ layout }] = mergeBackup([], [home], [home.layout.id]).value;
  expect(layout).toMatchObject({
    name: 'Home',
    id: expect.not.stringMatching(home.layout.id),
  });
});

test('a merge past the layout limit is refused', () => {
  const records = createLargeRecords(MAX_LAYOUT_COUNT, 0, TEST_TIMESTAMP);
  expect(mergeBackup(records, [home]).reason).toMatch(
    '101 layouts, and the limit is 100',
  );
});
