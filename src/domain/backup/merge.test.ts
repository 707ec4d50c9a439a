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
import { describeMerge, mergeRecords } from './merge';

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

function renameRecord(record, name) {
  return {
    ...record,
    layout: { ...record.layout, name, updatedAt: restoredAt },
  };
}

test('a layout with a new ID is added as it is', () => {
  expect(mergeBackup([home], [work]).value.records).toEqual([home, work]);
});

test('a layout with a new ID is added although its content exists', () => {
  const copy = copyLayoutRecord(home, 'Home copy', restoredAt);
  expect(mergeBackup([home], [home, copy]).value.records).toEqual([home, copy]);
});

test('a known layout that differs only in an older name, timestamps, item IDs and sourceItemId is skipped', () => {
  const renamed = replaceItems(
    { layout: { ...home.layout, name: 'Cabin', updatedAt: restoredAt } },
    home.items.map(item => createItem(createReusedDraft(item))),
  );
  expect(mergeBackup([renamed], [home]).value.records).toEqual([renamed]);
});

test.each([
  ['a deleted item', editedHome],
  ['another order', moveItem(home, home.items[2].id, 0).value],
  ['other colors', applyUniformStyle(home)],
  ['another icon size', { ...home, layout: { ...home.layout, iconSize: 41 } }],
])('a known layout with %s is added as a copy', (_description, localRecord) => {
  const [local, copy] = mergeBackup([localRecord], [home]).value.records;
  expect(local).toBe(localRecord);
  expect(copy.layout.name).toBe('Home copy');
  expect(copy.layout.id).not.toBe(home.layout.id);
  expect(getLayoutContentKey(copy)).toBe(getLayoutContentKey(home));
});

test('a known layout with other content is skipped when an equal copy exists', () => {
  const records = [editedHome, copyLayoutRecord(home, 'Old home', restoredAt)];
  expect(mergeBackup(records, [home]).value.records).toEqual(records);
});

test('a name collision takes a copy name that no other layout of the backup has', () => {
  const backupRecords = ['HOME', 'Home copy'].map(name =>
    createLayoutRecord(name, restoredAt),
  );
  expect(
    getLayoutNames(mergeBackup([home], backupRecords).value.records),
  ).toEqual(['Home', 'HOME copy 2', 'Home copy']);
});

test('an added item whose ID is in use gets a new one', () => {
  const records = mergeBackup([home], [replaceItems(work, home.items)]).value
    .records;
  expect(new Set(records.flatMap(record => record.layout.itemIds)).size).toBe(
    20,
  );
});

test('a layout whose stored record is unreadable is added under a new ID', () => {
  const [{ layout }] = mergeBackup([], [home], [home.layout.id]).value.records;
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

describe('a layout that differs only in its name', () => {
  test('takes the backup’s name if that is more recent', () => {
    const office = renameRecord(work, 'Office');
    expect(mergeBackup([work, home], [office]).value.records).toEqual([
      office,
      home,
    ]);
  });

  test('can swap names with another', () => {
    const backupRecords = [
      renameRecord(home, 'Work'),
      renameRecord(work, 'Home'),
    ];
    expect(mergeBackup([home, work], backupRecords).value.records).toEqual(
      backupRecords,
    );
  });

  test('takes the copy name when a later layout has the backup’s name', () => {
    const { records } = mergeBackup(
      [home, work],
      [renameRecord(home, 'Work')],
    ).value;
    expect(getLayoutNames(records)).toEqual(['Work copy', 'Work']);
  });

  test('keeps that copy name in a second merge', () => {
    const backupRecords = [renameRecord(home, 'Work')];
    const { records } = mergeBackup([home, work], backupRecords).value;
    expect(mergeBackup(records, backupRecords).value.records).toBe(records);
  });
});

test.each([
  ['You already have everything in this backup', [home], [home]],
  ['Added 1 layout', [home], [work]],
  ['Renamed “Work” to “Office”', [work], [renameRecord(work, 'Office')]],
  ['Kept your newer name “Office”', [renameRecord(work, 'Office')], [work]],
  [
    'Renamed 2 layouts',
    [home, work],
    [renameRecord(home, 'Cabin'), renameRecord(work, 'Office')],
  ],
  [
    'Added 1 layout. Renamed “Work” to “Office”',
    [work],
    [home, renameRecord(work, 'Office')],
  ],
])('a merge is described as %p', (expected, records, backupRecords) => {
  expect(describeMerge(mergeBackup(records, backupRecords).value)).toBe(
    expected,
  );
});

test('update times are compared as instants, whatever their offsets', () => {
  const updatedAt = '2027-01-12T15:00:00+05:30';
  const backupRecord = {
    ...work,
    layout: { ...work.layout, name: 'Office', updatedAt },
  };
  expect(mergeBackup([work], [backupRecord]).value.keptNames).toEqual(['Work']);
});
