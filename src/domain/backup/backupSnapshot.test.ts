/* eslint-disable no-script-url -- these URLs are inputs that must be refused */
import fc from 'fast-check';
import backupFixture from '../../../fixtures/backup-v1.json';
import { FORBIDDEN_SCHEMES } from '../../constants/limits';
import { DEFAULT_PRESET } from '../../constants/presets';
import { serializeAsciiJson } from '../../utils/json';
import { resolvePreset } from '../icons/presets';
import { getBackupRecords } from './backupSchema';
import { parseBackupSnapshot } from './backupSnapshot';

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

test.each([
  [0, 'notes://Open?x=[1]'],
  [1, 'https://wikipedia/'],
  [1, 'https://example.org/a%20b%20sent%20from%20my%20phone'],
  [2, 'shortcuts://run-shortcut?name=Log%20water'],
  [2, 'Tea\u200B & Toast'],
])(
  'item %i with the version 1 target %p is restored unchanged',
  (index, target) => {
    expect(parseWithItem(index, { target }).value.items[index].target).toBe(
      target,
    );
  },
);

describe('targets that were edited by hand are validated like typed ones', () => {
  test.each([
    [0, ' Spotify://Album ', 'spotify://Album'],
    [1, 'Example.org/café', 'https://example.org/caf%C3%A9'],
    [1, 'HTTP://nas.local:5000?q=é', 'http://nas.local:5000/?q=%C3%A9'],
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
    [1, 'mailto:a@example.org'],
    [1, 'https://example.org/\uD83D'],
    [1, 'https://['],
    [1, 'https://example.org:99999'],
    [2, ' '],
  ])('item %i with %p is refused', (index, target) => {
    expect(parseWithItem(index, { target }).reason).toBe(
      `The backup is damaged: item ${
        index + 1
      } of “Home” has a link that Pegboard can’t open.`,
    );
  });

  test('a live tile never keeps a target', () => {
    expect(
      parseWithItem(3, { target: 'pegboard://paywall' }).value.items[3].target,
    ).toBeNull();
  });
});

test.each([
  ['kind', 'folder', 'type'],
  ['title', 'x'.repeat(25), 'title'],
  ['title', 'a\uD83D', 'title'],
  ['title', undefined, 'title'],
  ['symbolColor', 'red', 'color'],
  ['background', { type: 'solid', colors: [], angle: 0 }, 'background'],
  [
    'background',
    { type: 'solid', colors: ['#000000'], angle: 361 },
    'background',
  ],
  ['countdownDate', '2027-02-30', 'date'],
  ['countdownDate', '04/02/2027', 'date'],
  ['countdownDate', null, 'date'],
])('an item with %s %j is refused for its %s', (field, value, partName) => {
  expect(parseWithItem(5, { [field]: value }).reason).toBe(
    `The backup is damaged: the ${partName} of item 6 of “Home” can’t be read.`,
  );
});

test.each([
  ['name', ' ', 'name'],
  ['name', 'x'.repeat(31), 'name'],
  ['iconSize', 39, 'icon size'],
  ['iconSize', '90', 'icon size'],
  ['cornerRadius', 51, 'corner radius'],
  [
    'columnsBySize',
    { small: 2, medium: 9, large: 4, extraLarge: 8 },
    'number of columns',
  ],
  ['createdAt', 'yesterday', 'date'],
])('a layout with %s %j is refused for its %s', (field, value, partName) => {
  expect(parseWithLayout(1, { [field]: value }).reason).toBe(
    `The backup is damaged: the ${partName} of layout 2 can’t be read.`,
  );
});

test.each([
  ['a layout is in it twice', ({ layouts }) => (layouts[1].id = layouts[0].id)],
  [
    'two layouts have the same name',
    ({ layouts }) => (layouts[1].name = ' HOME'),
  ],
  ['an item is in it twice', ({ items }) => items.push(items[0])],
  ['an item of “Home” is missing', ({ items }) => items.shift()],
  [
    'an item is in it twice',
    ({ layouts, items }) => layouts[1].itemIds.push(items[0].id),
  ],
  ['an item belongs to no layout', ({ layouts }) => layouts[0].itemIds.pop()],
  ['its list of layouts or items can’t be read', backup => delete backup.items],
  [
    'item 1 of “Home” can’t be read',
    ({ items }) => delete items[0].sourceItemId,
  ],
  ['an item can’t be read', ({ items }) => items.unshift(null)],
  ['an item can’t be read', ({ items }) => (items[0].id = 'a/b')],
  [
    'its date can’t be read',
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

test.each(['null', '[]', '42', '{}', '{"version":"1"}', '{"version":0}'])(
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

test('a version 1 backup with names that differ only in the kind of space is valid', () => {
  const parseResult = parseEdited(({ layouts }) => {
    layouts[0].name = 'My home';
    layouts[1].name = 'My\u00A0home';
  });
  expect(parseResult.ok).toBe(true);
});
