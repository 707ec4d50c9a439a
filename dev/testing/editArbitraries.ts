import fc from 'fast-check';
import type { ItemDraft } from '../../src/domain/items/item';
import type {
  LayoutRecord,
  LayoutSettings,
} from '../../src/domain/layouts/layout';
import type { Stores } from '../../src/stores/loadStores';
import {
  draftArbitrary,
  inputArbitrary,
  settingsArbitrary,
} from './arbitraries';

const LAYOUT_EDIT_TYPES = [
  'addItem',
  'updateItem',
  'recolorItem',
  'moveItem',
  'duplicateItem',
  'deleteItem',
  'clearCell',
  'insertGap',
  'removeGap',
  'closeGaps',
  'updateSettings',
  'updateStyle',
  'undoEdit',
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
export interface Edit {
  type: EditType;
  layoutIndex: number;
  itemIndex: number;
  toIndex: number;
  name: string;
  draft: ItemDraft;
  settings: Partial<LayoutSettings>;
}

function createEditArbitrary(types: readonly EditType[]): fc.Arbitrary<Edit> {
  return fc.record({
    type: fc.constantFrom(...types),
    layoutIndex: fc.nat(),
    itemIndex: fc.nat(),
    toIndex: fc.nat(),
    name: inputArbitrary,
    draft: draftArbitrary,
    settings: settingsArbitrary,
  });
}

const SEQUENCE_CONSTRAINTS = {
  minLength: 1,
  maxLength: 20,
  size: 'max',
} as const;

/** An edit within one layout. */
export const layoutEditArbitrary = createEditArbitrary(LAYOUT_EDIT_TYPES);
export const layoutEditsArbitrary = fc.array(
  layoutEditArbitrary,
  SEQUENCE_CONSTRAINTS,
);

/** Edits that can also add and delete layouts. */
export const libraryEditsArbitrary = fc.array(
  createEditArbitrary([
    ...LAYOUT_EDIT_TYPES,
    'createLayout',
    'duplicateLayout',
    'deleteLayout',
  ]),
  SEQUENCE_CONSTRAINTS,
);

function applyRecordEdit(
  { layouts, items }: Stores,
  record: LayoutRecord,
  { type, itemIndex, toIndex, name, draft, settings }: Edit,
): unknown {
  const layoutId = record.layout.id;
  const item = record.items[itemIndex % record.items.length];
  // A drop can land on a free cell, which leaves gaps.
  const cellCount = record.items.length + 3;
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
      return item && items.moveItem(layoutId, item.id, toIndex % cellCount);
    case 'duplicateItem':
      return item && items.duplicateItem(layoutId, item);
    case 'deleteItem':
    case 'clearCell':
    case 'removeGap':
      return item && items[type](layoutId, item.id);
    case 'insertGap':
      return items.insertGap(layoutId, toIndex % cellCount);
    case 'updateStyle':
      return items.updateStyle(layoutId, settings);
    case 'closeGaps':
    case 'applyUniformStyle':
    case 'undoUniformStyle':
      return items[type](layoutId);
    case 'updateSettings':
      return layouts.updateSettings(layoutId, settings);
    case 'renameLayout':
      return layouts.renameLayout(layoutId, name);
    case 'createLayout':
      return layouts.createLayout(name);
    case 'undoEdit':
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
