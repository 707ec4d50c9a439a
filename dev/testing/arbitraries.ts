import fc from 'fast-check';
import {
  ANGLE_RANGE,
  COLUMN_COUNT_RANGE,
  CORNER_RADIUS_RANGE,
  ICON_SIZE_RANGE,
} from '../../src/constants/limits';
import { STYLE_PRESETS } from '../../src/constants/presets';
import { CITY_ROWS, createCity } from '../../src/domain/items/cities';
import { deriveTitle } from '../../src/domain/items/defaultTitle';
import type {
  ItemDraft,
  ItemKind,
  LaunchTarget,
} from '../../src/domain/items/item';
import {
  createAppDraft,
  createAutomationDraft,
  createClockDraft,
  createCountdownDraft,
  createDateDraft,
  createLaunchDraft,
  createWebDraft,
} from '../../src/domain/items/itemDrafts';
import { normalizeTarget } from '../../src/domain/items/itemKinds';
import type {
  LayoutRecord,
  LayoutSettings,
} from '../../src/domain/layouts/layout';
import {
  createItem,
  createLayoutRecord,
  replaceItems,
} from '../../src/domain/layouts/layoutRecord';
import { resolveCollisions } from '../../src/domain/layouts/library';
import type { Stores } from '../../src/stores/loadStores';
import type { IconColors } from '../../src/types/icon';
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

const iconColorsArbitrary: fc.Arbitrary<IconColors> = fc.record({
  symbolColor: colorArbitrary,
  background: fc.record({
    type: fc.constantFrom('solid', 'gradient', 'none'),
    colors: fc.array(colorArbitrary, { minLength: 1, maxLength: 2 }),
    angle: fc.integer(ANGLE_RANGE),
  }),
});

function createTargetArbitrary(
  kind: ItemKind,
  prefix: string,
): fc.Arbitrary<string> {
  return inputArbitrary
    .map(input => normalizeTarget(kind, prefix + input))
    .map(target => (target.ok ? target.value : null))
    .filter(target => target !== null);
}

const actionTargetArbitrary: fc.Arbitrary<LaunchTarget> = fc.constantFrom(
  { kind: 'call', target: '5550100,,4821#' },
  { kind: 'message', target: '+15550100123' },
  { kind: 'email', target: 'help+app@example.org' },
  { kind: 'directions', target: '1 Main St #4 & 5' },
);

const isoDateArbitrary = fc
  .date({
    min: new Date('1900-01-01'),
    max: new Date('2200-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 10));

/** A draft of any kind, made by the functions that the Add item sheet calls. */
const draftArbitrary: fc.Arbitrary<ItemDraft> = fc
  .tuple(inputArbitrary, iconColorsArbitrary)
  .chain(([title, colors]) =>
    fc.oneof(
      createTargetArbitrary('app', 'Notes://').map(target =>
        createAppDraft(title, target, colors),
      ),
      createTargetArbitrary('web', 'example.org/').map(url =>
        createWebDraft(title, url, colors),
      ),
      createTargetArbitrary('automation', '').map(name =>
        createAutomationDraft(name, colors),
      ),
      actionTargetArbitrary.map(target =>
        createLaunchDraft(target, title, colors),
      ),
      fc.constant(createDateDraft(colors)),
      fc
        .nat(CITY_ROWS.length - 1)
        .map(index => createClockDraft(createCity(CITY_ROWS[index]!), colors)),
      isoDateArbitrary.map(date => createCountdownDraft(title, date, colors)),
    ),
  );

const columnCountArbitrary = fc.integer(COLUMN_COUNT_RANGE);

const settingsArbitrary: fc.Arbitrary<Partial<LayoutSettings>> = fc.record(
  {
    columnsBySize: fc.record({
      small: columnCountArbitrary,
      medium: columnCountArbitrary,
      large: columnCountArbitrary,
      extraLarge: columnCountArbitrary,
    }),
    iconSize: fc.integer(ICON_SIZE_RANGE),
    cornerRadius: fc.integer(CORNER_RADIUS_RANGE),
    showLabels: fc.boolean(),
    presetId: fc.constantFrom(...STYLE_PRESETS.map(preset => preset.id)),
  },
  { requiredKeys: [] },
);

const recordArbitrary = fc
  .tuple(
    fc.oneof(fc.constantFrom('Home', 'home', 'Home copy'), inputArbitrary),
    settingsArbitrary,
    fc.array(draftArbitrary, { maxLength: 6 }),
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
  .map(resolveCollisions);

const LAYOUT_EDIT_TYPES = [
  'addItem',
  'updateItem',
  'recolorItem',
  'moveItem',
  'duplicateItem',
  'deleteItem',
  'updateSettings',
  'applyUniformStyle',
  'undoUniformStyle',
  'renameLayout',
] as const;

type EditType =
  | (typeof LAYOUT_EDIT_TYPES)[number]
  | 'createLayout'
  | 'duplicateLayout'
  | 'deleteLayout';

/** Indexes are reduced modulo the number of layouts or items. */
interface Edit {
  type: EditType;
  layoutIndex: number;
  itemIndex: number;
  toIndex: number;
  name: string;
  draft: ItemDraft;
  settings: Partial<LayoutSettings>;
}

function createEditsArbitrary(
  types: readonly EditType[],
): fc.Arbitrary<Edit[]> {
  const editArbitrary = fc.record({
    type: fc.constantFrom(...types),
    layoutIndex: fc.nat(),
    itemIndex: fc.nat(),
    toIndex: fc.nat(),
    name: inputArbitrary,
    draft: draftArbitrary,
    settings: settingsArbitrary,
  });
  return fc.array(editArbitrary, { minLength: 1, maxLength: 20, size: 'max' });
}

/** Edits within one layout. */
export const layoutEditsArbitrary = createEditsArbitrary(LAYOUT_EDIT_TYPES);

/** Edits that can also add and delete layouts. */
export const libraryEditsArbitrary = createEditsArbitrary([
  ...LAYOUT_EDIT_TYPES,
  'createLayout',
  'duplicateLayout',
  'deleteLayout',
]);

function applyRecordEdit(
  { layouts, items }: Stores,
  record: LayoutRecord,
  { type, itemIndex, toIndex, name, draft, settings }: Edit,
): unknown {
  const layoutId = record.layout.id;
  const item = record.items[itemIndex % record.items.length];
  const { symbolColor, background } = draft;
  switch (type) {
    case 'addItem':
      return items.addItem(layoutId, draft);
    case 'updateItem':
      return item && items.updateItem(layoutId, { ...draft, id: item.id });
    case 'recolorItem':
      return (
        item && items.updateItem(layoutId, { ...item, symbolColor, background })
      );
    case 'moveItem':
      return (
        item && items.moveItem(layoutId, item.id, toIndex % record.items.length)
      );
    case 'duplicateItem':
      return item && items.duplicateItem(layoutId, item);
    case 'deleteItem':
      return item && items.deleteItem(layoutId, item.id);
    case 'applyUniformStyle':
    case 'undoUniformStyle':
      return items[type](layoutId);
    case 'updateSettings':
      return layouts.updateSettings(layoutId, settings);
    case 'renameLayout':
      return layouts.renameLayout(layoutId, name);
    case 'createLayout':
      return layouts.createLayout(name);
    case 'duplicateLayout':
    case 'deleteLayout':
      return layouts[type](layoutId);
  }
}

export function applyEdit(stores: Stores, edit: Edit): void {
  const { records } = stores.layouts.getState();
  const record = records[edit.layoutIndex % records.length];
  if (record) {
    applyRecordEdit(stores, record, edit);
  }
}
