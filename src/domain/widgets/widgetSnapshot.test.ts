import fc from 'fast-check';
import {
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import { libraryArbitrary } from '../../../dev/testing/arbitraries';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { MAX_ITEM_COUNT } from '../../constants/limits';
import { DEFAULT_PRESET } from '../../constants/presets';
import { resolvePreset } from '../icons/presets';
import { getGlyphCodePoint } from '../icons/symbols';
import { createClockDraft, createDateDraft } from '../items/itemDrafts';
import {
  resolveTile,
  resolveWidgetLayout,
  serializeWidgetSnapshot,
} from './widgetSnapshot';

const [home] = createSampleRecords(TEST_TIMESTAMP);

test('the snapshot of any library is ASCII and decodes to its resolved layouts', () => {
  fc.assert(
    fc.property(libraryArbitrary, records => {
      const snapshotJson = serializeWidgetSnapshot(records, null);
      expect(snapshotJson).toMatch(/^[ -~]+$/);
      expect(JSON.parse(snapshotJson)).toEqual({
        version: 1,
        trialEndTimestamp: null,
        layouts: records.map(resolveWidgetLayout),
      });
    }),
  );
});

test('a layout publishes only its first 48 items', () => {
  const records = createLargeRecords(1, MAX_ITEM_COUNT, TEST_TIMESTAMP);
  const [{ tiles }] = JSON.parse(
    serializeWidgetSnapshot(records, null),
  ).layouts;
  expect(tiles.map(tile => tile.itemId)).toEqual(
    records[0].layout.itemIds.slice(0, 48),
  );
});

test.each(['no-such-symbol', '', 'constructor'])(
  'the unknown symbol %p resolves to the fallback glyph',
  symbol => {
    expect(resolveTile({ ...home.items[1], symbol }).codePoint).toBe(
      getGlyphCodePoint('shape'),
    );
  },
);

test('a clock with an unknown city has no time zone', () => {
  const draft = createClockDraft(
    { id: 'xx-atlantis', name: 'Atlantis' },
    DEFAULT_PRESET,
  );
  expect(resolveTile(draft).timeZone).toBeNull();
});

test.each([
  ['graphite', '#FF6B6B'],
  ['tomato', '#FFFFFF'],
])(
  'the weekday of a date tile with the preset %s is %s',
  (presetId, expected) => {
    expect(
      resolveTile(createDateDraft(resolvePreset(presetId))).accentColor,
    ).toBe(expected);
  },
);
