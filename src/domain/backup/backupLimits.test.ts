import { createBackupJson } from '../../../dev/sampleData';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import backupFixture from '../../../fixtures/backup-v1.json';
import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_CELL_COUNT,
  MAX_ITEM_COUNT,
  MAX_LAYOUT_COUNT,
  MAX_LAYOUT_NAME_LENGTH,
  MAX_TARGET_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { DEFAULT_PRESET } from '../../constants/presets';
import { copyIconColors } from '../icons/presets';
import { createGapDraft } from '../items/itemDrafts';
import { createItem, replaceItems } from '../layouts/layoutRecord';
import { parseBackupSnapshot } from './backupSnapshot';

const backupJson = JSON.stringify(backupFixture, null, 2);

const parsedFixture = parseBackupSnapshot(backupJson).value;

function createLayoutBackup(gapCount, itemCount) {
  const drafts = [
    ...Array(gapCount).fill(createGapDraft()),
    ...Array(itemCount).fill(parsedFixture.items[0]),
  ];
  const record = replaceItems(
    { layout: parsedFixture.layouts[0] },
    drafts.map(createItem),
  );
  return createBackupJson([record], TEST_TIMESTAMP);
}

test('gaps do not count against the limit of 100 items', () => {
  expect(parseBackupSnapshot(createLayoutBackup(5, MAX_ITEM_COUNT)).ok).toBe(
    true,
  );
});

test('a layout with more than 100 items is refused', () => {
  expect(
    parseBackupSnapshot(createLayoutBackup(0, MAX_ITEM_COUNT + 1)).reason,
  ).toBe('The backup is damaged: “Home” has more than 100 items.');
});

test.each([
  ['nested arrays', '['.repeat(2e6) + ']'.repeat(2e6), 'far more parts'],
  ['many numbers', `[${'0,'.repeat(2e6)}0]`, 'far more parts'],
  ['many items', `[${'{},'.repeat(2e4)}{}]`, 'more items than'],
  ['a huge target', `[{"target":"${'x'.repeat(1e6)}"}]`, 'far too long'],
])(
  'a backup of %s is refused with its cause',
  (_description, itemsJson, cause) => {
    expect(
      parseBackupSnapshot(`{"version":1,"items":${itemsJson}}`).reason,
    ).toMatch(cause);
  },
);

test('brackets, commas and quotes inside text do not count as parts', () => {
  const text = '",[{\\'.repeat(1000);
  const json = JSON.stringify({
    ...backupFixture,
    notes: Array(1000).fill(text),
  });
  expect(parseBackupSnapshot(json).value).toEqual(parsedFixture);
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
