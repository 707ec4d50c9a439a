import fc from 'fast-check';
import {
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import { libraryArbitrary } from '../../../dev/testing/arbitraries';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { MAX_ITEM_COUNT } from '../../constants/limits';
import { DEFAULT_PRESET } from '../../constants/presets';
import { findLogo } from '../icons/logos';
import { resolvePreset } from '../icons/presets';
import { resolveGlyph } from '../icons/symbols';
import { createClockDraft, createDateDraft } from '../items/itemDrafts';
import { resolveTile } from './tileContent';
import { resolveWidgetLayout, serializeWidgetSnapshot } from './widgetSnapshot';

const [home] = createSampleRecords(TEST_TIMESTAMP);

test('the snapshot of any library is ASCII and decodes to its resolved layouts', () => {
  fc.assert(
    fc.property(libraryArbitrary, records => {
      const snapshotJson = serializeWidgetSnapshot(records, null, 'ios');
      expect(snapshotJson).toMatch(/^[ -~]+$/);
      expect(JSON.parse(snapshotJson)).toMatchObject({
        version: 1,
        trialEndTimestamp: null,
        layouts: records.map(resolveWidgetLayout),
      });
    }),
  );
});

test('a layout publishes only its first 64 items', () => {
  const records = createLargeRecords(1, MAX_ITEM_COUNT, TEST_TIMESTAMP);
  const [{ tiles }] = JSON.parse(
    serializeWidgetSnapshot(records, null, 'ios'),
  ).layouts;
  expect(tiles.map(tile => tile.itemId)).toEqual(
    records[0].layout.itemIds.slice(0, 64),
  );
});

test.each(['no-such-symbol', '', 'constructor'])(
  'the unknown symbol %p resolves to the fallback glyph',
  symbol => {
    expect(resolveTile({ ...home.items[1], symbol }).codePoint).toBe(
      resolveGlyph('shape', '').codePoint,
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

test('an unknown logo shows the title’s initial', () => {
  const item = {
    ...home.items[1],
    title: 'éclair',
    symbol: 'logo:no-such-brand',
  };
  expect(resolveTile(item).text).toBe('É');
});

test('a logo is a glyph of the logo font', () => {
  expect(
    resolveTile({ ...home.items[1], symbol: 'logo:tiktok' }),
  ).toMatchObject({
    glyphFont: 'logos',
    codePoint: findLogo('tiktok').codePoint,
    text: null,
  });
});

test.each([
  ['text:W', 'W'],
  ['text:👨‍👩‍👧', '👨‍👩‍👧'],
  ['text:Wiki', 'Wi'],
  ['text:\uD83D', null],
])('the symbol %p draws the text %p', (symbol, expected) => {
  expect(resolveTile({ ...home.items[1], symbol }).text).toBe(expected);
});
