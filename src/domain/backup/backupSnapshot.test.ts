/* eslint-disable no-script-url -- these URLs are inputs that must be refused */
import fc from 'fast-check';
import { createBackupJson } from '../../../dev/sampleData';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import backupFixture from '../../../fixtures/backup-v1.json';
import {
  FORBIDDEN_SCHEMES,
  MAX_BACKUP_BYTE_COUNT,
  MAX_CELL_COUNT,
  MAX_ITEM_COUNT,
  MAX_LAYOUT_COUNT,
  MAX_LAYOUT_NAME_LENGTH,
  MAX_TARGET_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { DEFAULT_PRESET } from '../../constants/presets';
import { serializeAsciiJson } from '../../utils/json';
import { copyIconColors, resolvePreset } from '../icons/presets';
import { createGapDraft } from '../items/itemDrafts';
import { createItem, replaceItems } from '../layouts/layoutRecord';
import { getBackupRecords, parseBackupSnapshot } from './backupSnapshot';

const backupJson = JSON.stringify(backupFixture, null, 2);

function parseEdited(editBackup) {
  const backup = JSON.parse(backupJson);
  editBackup(backup);
  return parseBackupSnapshot(JSON.stringify(backup));
}

function parseWithItem(index, fields) {
  return parseEdited(backup => Object.assign(backup.items[index], fields));
}

function parseWithLayout(index, fields) {
  return parseEdited(backup => Object.assign(backup.layouts[index], fields));
}

function stringifyObjects(transformObject) {
  return JSON.stringify(backupFixture, (_key, value) =>
    value?.constructor === Object ? transformObject(value) : value,
  );
}

const parsedFixture = parseBackupSnapshot(backupJson).value;

test('the version 1 fixture is restored with every value', () => {
  expect(parsedFixture).toMatchObject({ ...backupFixture, version: 2 });
});

test.each([
  ['a byte order mark', `\uFEFF${backupJson}`],
  ['CRLF', `${backupJson}\n`.replaceAll('\n', '\r\n')],
  ['indentation', JSON.stringify(backupFixture, null, '\t')],
  ['escaped non-ASCII text', serializeAsciiJson(backupFixture)],
  [
    'key order',
    stringifyObjects(value =>
      Object.fromEntries(Object.entries(value).reverse()),
    ),
  ],
  [
    'an unknown field',
    stringifyObjects(value => ({ ...value, note: 'extra' })),
  ],
  [
    'lower-case hex',
    backupJson.replace(/#[0-9A-F]{6}/g, color => color.toLowerCase()),
  ],
])('%s makes no difference', (_description, text) => {
  expect(parseBackupSnapshot(text).value).toEqual(parsedFixture);
});

test('itemIds decides the order, not the items array', () => {
  const [record] = getBackupRecords(
    parseEdited(backup => backup.items.reverse()).value,
  );
  expect(record.items).toEqual(parsedFixture.items.slice(0, 6));
});

test.each([
  { symbol: 'no-such-symbol' },
  { cityId: 'xx-atlantis' },
  { sourceItemId: 'deleted-item' },
])('an item with %j is kept', fields => {
  expect(parseWithItem(4, fields).value.items[4]).toMatchObject(fields);
});

test('an unknown preset is kept and resolves to the default', () => {
  const [layout] = parseWithLayout(0, { presetId: 'tartan' }).value.layouts;
  expect(layout.presetId).toBe('tartan');
  expect(resolvePreset(layout.presetId)).toBe(DEFAULT_PRESET);
});

describe('targets are validated like typed ones', () => {
  test.each([
    [0, ' Spotify://Album ', 'spotify://Album'],
    [1, 'Example.org/café', 'https://example.org/caf%C3%A9'],
    [1, 'example.org/my menu', 'https://example.org/my%20menu'],
    [2, ' Lights off ', 'Lights off'],
  ])('item %i with %p is accepted as %p', (index, target, expected) => {
    expect(parseWithItem(index, { target }).value.items[index].target).toBe(
      expected,
    );
  });

  test.each([
    ...FORBIDDEN_SCHEMES.map(scheme => [0, `${scheme}://x`]),
    [0, ' PEGBOARD://paywall'],
    [0, 'day one'],
    [0, null],
    [1, 'javascript:alert(1)'],
    [1, 'ftp://example.org'],
    [1, 'https://['],
    [1, 'https://example.org:99999'],
    [2, ' '],
  ])('item %i with %p is refused', (index, target) => {
    expect(parseWithItem(index, { target }).reason).toBe(
      `The backup is damaged: “target” of item ${index + 1} is not valid.`,
    );
  });

  test('a live tile never keeps a target', () => {
    expect(
      parseWithItem(3, { target: 'pegboard://paywall' }).value.items[3].target,
    ).toBeNull();
  });
});

test.each([
  ['id', 'a/b'],
  ['kind', 'folder'],
  ['title', 'x'.repeat(25)],
  ['title', 'a\uD83D'],
  ['symbolColor', 'red'],
  ['background', { type: 'solid', colors: [], angle: 0 }],
  ['background', { type: 'solid', colors: ['#000000'], angle: 361 }],
  ['countdownDate', '2027-02-30'],
  ['countdownDate', null],
])('an item with %s %j is refused', (field, value) => {
  expect(parseWithItem(5, { [field]: value }).reason).toBe(
    `The backup is damaged: “${field}” of item 6 is not valid.`,
  );
});

test.each([
  ['name', ' '],
  ['name', 'x'.repeat(31)],
  ['iconSize', 39],
  ['iconSize', '90'],
  ['cornerRadius', 51],
  ['columnsBySize', { small: 2, medium: 9, large: 4, extraLarge: 8 }],
  ['createdAt', 'yesterday'],
])('a layout with %s %j is refused', (field, value) => {
  expect(parseWithLayout(1, { [field]: value }).reason).toBe(
    `The backup is damaged: “${field}” of layout 2 is not valid.`,
  );
});

test.each([
  [
    'two layouts have the same ID',
    ({ layouts }) => (layouts[1].id = layouts[0].id),
  ],
  [
    'two layouts have the same name',
    ({ layouts }) => (layouts[1].name = ' HOME'),
  ],
  ['two items have the same ID', ({ items }) => items.push(items[0])],
  ['an item of “Home” is missing', ({ items }) => items.shift()],
  [
    'an item is listed twice',
    ({ layouts, items }) => layouts[1].itemIds.push(items[0].id),
  ],
  ['an item belongs to no layout', ({ layouts }) => layouts[0].itemIds.pop()],
  ['“items” is missing', backup => delete backup.items],
  ['“title” of item 1 is missing', ({ items }) => delete items[0].title],
  ['item 1 is not valid', ({ items }) => items.unshift(null)],
  [
    '“createdAt” is not valid',
    backup => (backup.createdAt = '2027-01-12T09:41:00+01'),
  ],
  [
    'it has more than 100 layouts',
    backup => (backup.layouts = Array(101).fill(backup.layouts[0])),
  ],
])('a backup is refused when %s', (cause, editBackup) => {
  expect(parseEdited(editBackup).reason).toBe(
    `The backup is damaged: ${cause}.`,
  );
});

test.each(['null', '[]', '42', '{}', '{"version":"1"}'])(
  'the JSON text %s is not a backup',
  text => {
    expect(parseBackupSnapshot(text).reason).toMatch('isn’t a Pegboard backup');
  },
);

test('a backup truncated at any position is refused as cut short', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: backupJson.length - 1 }), length => {
      expect(parseBackupSnapshot(backupJson.slice(0, length)).reason).toMatch(
        'cut short',
      );
    }),
  );
});

test('a text above 32 MB is refused', () => {
  expect(
    parseBackupSnapshot(backupJson.padEnd(MAX_BACKUP_BYTE_COUNT + 1)).reason,
  ).toBe('The backup file is larger than 32 MB.');
});

test('the largest storable library fits in a backup that can be restored', () => {
  // JSON writes a control character as six bytes, the most for any UTF-16 unit.
  const longestText = '\u0001'.repeat(64);
  const createLongestId = serial => String(serial).padStart(64, '0');
  const createLargestItem = serial => ({
    id: createLongestId(serial),
    kind: 'automation',
    title: '😀'.repeat(MAX_TITLE_LENGTH),
    target: 'x'.repeat(MAX_TARGET_LENGTH),
    symbol: longestText,
    ...copyIconColors(DEFAULT_PRESET),
    usesAppIcon: false,
    colorsBeforeUniform: copyIconColors(DEFAULT_PRESET),
    cityId: null,
    countdownDate: null,
    sourceItemId: createLongestId(0),
  });
  const records = Array.from({ length: MAX_LAYOUT_COUNT }, (_, layoutIndex) => {
    const layout = {
      ...parsedFixture.layouts[0],
      customPreset: copyIconColors(DEFAULT_PRESET),
      id: createLongestId(layoutIndex),
      name: String.fromCodePoint(0x1f400 + layoutIndex).repeat(
        MAX_LAYOUT_NAME_LENGTH,
      ),
      presetId: longestText,
    };
    const items = Array.from({ length: MAX_ITEM_COUNT }, (__, index) =>
      createLargestItem(layoutIndex * MAX_ITEM_COUNT + index),
    );
    const gaps = Array.from({ length: MAX_CELL_COUNT - MAX_ITEM_COUNT }, () =>
      createItem(createGapDraft()),
    );
    return replaceItems({ layout }, [...gaps, ...items]);
  });
  const text = createBackupJson(records, TEST_TIMESTAMP);
  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MAX_BACKUP_BYTE_COUNT);
  expect(parseBackupSnapshot(text).value.items).toHaveLength(
    MAX_LAYOUT_COUNT * MAX_CELL_COUNT,
  );
});
