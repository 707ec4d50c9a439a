import fc from 'fast-check';
import {
  ANGLE_RANGE,
  COLUMN_COUNT_RANGE,
  CORNER_RADIUS_RANGE,
  ICON_SIZE_RANGE,
  ROW_COUNT_RANGE_BY_SIZE,
} from '../../src/constants/limits';
import { CUSTOM_PRESET_ID, STYLE_PRESETS } from '../../src/constants/presets';
import { CITY_ROWS, createCity } from '../../src/domain/items/cities';
import { deriveTitle } from '../../src/domain/items/defaultTitle';
import type {
  ItemDraft,
  LaunchKind,
  LiveKind,
} from '../../src/domain/items/item';
import {
  createClockDraft,
  createCountdownDraft,
  createDateDraft,
  createGapDraft,
  createLaunchDraft,
} from '../../src/domain/items/itemDrafts';
import { normalizeTarget } from '../../src/domain/items/itemKinds';
import type { LayoutSettings } from '../../src/domain/layouts/layout';
import {
  createItem,
  createLayoutRecord,
  replaceItems,
} from '../../src/domain/layouts/layoutRecord';
import { resolveCollisions } from '../../src/domain/layouts/library';
import type { IconColors, WidgetBackground } from '../../src/types/icon';
import { TEST_TIMESTAMP } from './testTime';

const DIFFICULT_CHARACTERS = [
  ...[' ', '\n', '\t', '\0', '"', '\\', '%', '&', '#', '?', '/', '.', ':'],
  ...['|', '[', ']', '@', '%20'],
  ...['é', 'e\u0301', 'ß', '休', '👨‍👩‍👧', '🇯🇵', '😀'],
  ...['\u00A0', '\u200B', '\u200E', '\u2028', '\uFEFF', '\uD83D', '\uDE00'],
];

/** Anything that can be typed or pasted, including control characters and unpaired surrogates. */
export const inputArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'abcXYZ019'),
    fc.constantFrom(...DIFFICULT_CHARACTERS),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 20,
  size: 'max',
});

const colorArbitrary = fc.stringMatching(/^#[0-9A-F]{6}$/);

const fillArbitraries = {
  colors: fc.array(colorArbitrary, { minLength: 1, maxLength: 2 }),
  angle: fc.integer(ANGLE_RANGE),
};

const iconColorsArbitrary: fc.Arbitrary<IconColors> = fc.record({
  symbolColor: colorArbitrary,
  background: fc.record({
    type: fc.constantFrom('solid', 'gradient', 'none'),
    ...fillArbitraries,
  }),
});

function createTargetArbitrary(
  kind: LaunchKind,
  prefix: string,
): fc.Arbitrary<string> {
  return inputArbitrary
    .map(input => normalizeTarget(kind, prefix + input))
    .filter(targetResult => targetResult.ok)
    .map(targetResult => targetResult.value);
}

const TARGET_ARBITRARY_BY_KIND: Record<LaunchKind, fc.Arbitrary<string>> = {
  app: createTargetArbitrary('app', 'Notes://'),
  web: createTargetArbitrary('web', 'example.org/'),
  automation: createTargetArbitrary('automation', ''),
  call: fc.constant('5550100,,4821#'),
  message: fc.constant('+15550100123'),
  email: fc.constant('help+app@example.org'),
  directions: createTargetArbitrary('directions', '1 Main St'),
};

const isoDateArbitrary = fc
  .date({
    min: new Date('1900-01-01'),
    max: new Date('2200-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 10));

function createLiveDraftArbitraries(
  title: string,
  colors: IconColors,
): Record<LiveKind, fc.Arbitrary<ItemDraft>> {
  return {
    dateTile: fc.constant(createDateDraft(colors)),
    clockTile: fc
      .nat(CITY_ROWS.length - 1)
      .map(index => createClockDraft(createCity(CITY_ROWS[index]!), colors)),
    countdownTile: isoDateArbitrary.map(date =>
      createCountdownDraft(title, date, colors),
    ),
  };
}

/** A draft of any kind, made by the functions that the Add item sheet calls. */
const newDraftArbitrary: fc.Arbitrary<ItemDraft> = fc
  .tuple(inputArbitrary, iconColorsArbitrary)
  .chain(([title, colors]) =>
    fc.oneof(
      ...Object.entries(TARGET_ARBITRARY_BY_KIND).map(([kind, targets]) =>
        targets.map(target =>
          createLaunchDraft(
            { kind: kind as LaunchKind, target },
            title,
            colors,
          ),
        ),
      ),
      ...Object.values(createLiveDraftArbitraries(title, colors)),
    ),
  );

const symbolArbitrary = fc.constantFrom(
  'star',
  'logo:spotify',
  'text:AB',
  'text:🍵',
);

/** A draft of any kind but a gap, with the fields that later edits change. */
export const draftArbitrary: fc.Arbitrary<ItemDraft> = fc
  .tuple(
    newDraftArbitrary,
    fc.record(
      {
        symbol: symbolArbitrary,
        usesAppIcon: fc.boolean(),
        colorsBeforeUniform: iconColorsArbitrary,
        sourceItemId: fc.uuid(),
      },
      { requiredKeys: [], noNullPrototype: true },
    ),
  )
  .map(([draft, fields]) => ({ ...draft, ...fields }));

const cellArbitrary = fc.oneof(
  { arbitrary: draftArbitrary, weight: 5 },
  { arbitrary: fc.constant(createGapDraft()), weight: 1 },
);

const widgetBackgroundArbitrary: fc.Arbitrary<WidgetBackground> = fc.oneof(
  fc.record({ type: fc.constantFrom('system', 'transparent') }),
  fc.record({ type: fc.constantFrom('solid', 'gradient'), ...fillArbitraries }),
);

const columnCountArbitrary = fc.integer(COLUMN_COUNT_RANGE);

export const settingsArbitrary: fc.Arbitrary<Partial<LayoutSettings>> =
  fc.record(
    {
      columnsBySize: fc.record({
        small: columnCountArbitrary,
        medium: columnCountArbitrary,
        large: columnCountArbitrary,
        extraLarge: columnCountArbitrary,
      }),
      rowsBySize: fc.record({
        small: fc.integer(ROW_COUNT_RANGE_BY_SIZE.small),
        medium: fc.integer(ROW_COUNT_RANGE_BY_SIZE.medium),
        large: fc.integer(ROW_COUNT_RANGE_BY_SIZE.large),
        extraLarge: fc.integer(ROW_COUNT_RANGE_BY_SIZE.extraLarge),
      }),
      iconSize: fc.integer(ICON_SIZE_RANGE),
      cornerRadius: fc.integer(CORNER_RADIUS_RANGE),
      showLabels: fc.boolean(),
      presetId: fc.constantFrom(
        CUSTOM_PRESET_ID,
        ...STYLE_PRESETS.map(preset => preset.id),
      ),
      customPreset: fc.option(iconColorsArbitrary),
      widgetBackground: widgetBackgroundArbitrary,
    },
    { requiredKeys: [] },
  );

export const recordArbitrary = fc
  .tuple(
    fc.oneof(fc.constantFrom('Home', 'home', 'Home copy'), inputArbitrary),
    settingsArbitrary,
    fc.array(cellArbitrary, { maxLength: 6 }),
  )
  .map(([name, settings, drafts]) => {
    const { layout } = createLayoutRecord(
      deriveTitle(name) || 'Work',
      new Date(TEST_TIMESTAMP).toISOString(),
    );
    return replaceItems(
      { layout: { ...layout, ...settings }, items: [] },
      drafts.map(createItem),
    );
  });

export const libraryArbitrary = fc
  .array(recordArbitrary, { minLength: 1, maxLength: 4 })
  .map(records => resolveCollisions(records, []));
