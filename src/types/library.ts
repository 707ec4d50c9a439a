import * as v from 'valibot';
import {
  ANGLE_RANGE,
  COLUMN_COUNT_RANGE,
  CORNER_RADIUS_RANGE,
  ICON_SIZE_RANGE,
  MAX_ITEM_COUNT,
  MAX_LAYOUT_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../constants/limits';
import {
  createIntegerSchema,
  createTextSchema,
  hexColorSchema,
  idSchema,
  isoDateSchema,
  isoDateTimeSchema,
} from './primitives';
import { isValidTarget } from './target';

const backgroundSchema = v.object({
  type: v.picklist(['solid', 'gradient']),
  colors: v.pipe(v.array(hexColorSchema), v.minLength(1), v.maxLength(2)),
  /** Degrees clockwise: 0 points up and 90 points right. */
  angle: createIntegerSchema(ANGLE_RANGE),
});

/** An item whose target is not checked yet. */
export const itemFieldsSchema = v.pipe(
  v.object({
    id: idSchema,
    kind: v.picklist([
      'app',
      'web',
      'automation',
      'dateTile',
      'clockTile',
      'countdownTile',
    ]),
    title: createTextSchema(0, MAX_TITLE_LENGTH),
    /** A URL, an automation's name, or null for a live tile. */
    target: v.nullable(v.string()),
    symbol: v.pipe(v.string(), v.maxLength(64)),
    symbolColor: hexColorSchema,
    background: backgroundSchema,
    cityId: v.nullable(v.pipe(v.string(), v.maxLength(64))),
    countdownDate: v.nullable(isoDateSchema),
    sourceItemId: v.nullable(idSchema),
  }),
  v.forward(
    v.check(
      item => item.kind !== 'countdownTile' || item.countdownDate !== null,
      'countdownDate is required when kind is countdownTile',
    ),
    ['countdownDate'],
  ),
);

export const itemSchema = v.pipe(
  itemFieldsSchema,
  v.check(
    item => isValidTarget(item.kind, item.target),
    'target is not valid for this kind of item',
  ),
);

const columnCountSchema = createIntegerSchema(COLUMN_COUNT_RANGE);

export const layoutSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, MAX_LAYOUT_NAME_LENGTH),
  itemIds: v.pipe(v.array(idSchema), v.maxLength(MAX_ITEM_COUNT)),
  columnsBySize: v.object({
    small: columnCountSchema,
    medium: columnCountSchema,
    large: columnCountSchema,
    extraLarge: columnCountSchema,
  }),
  iconSize: createIntegerSchema(ICON_SIZE_RANGE),
  cornerRadius: createIntegerSchema(CORNER_RADIUS_RANGE),
  showLabels: v.boolean(),
  presetId: v.pipe(v.string(), v.maxLength(64)),
  createdAt: isoDateTimeSchema,
  updatedAt: isoDateTimeSchema,
});

export type Background = v.InferOutput<typeof backgroundSchema>;
export type Item = v.InferOutput<typeof itemSchema>;
export type Layout = v.InferOutput<typeof layoutSchema>;
export type ItemKind = Item['kind'];
export type WidgetSize = keyof Layout['columnsBySize'];

/** An item that does not belong to a layout yet. */
export type ItemDraft = Omit<Item, 'id'>;
export type IconColors = Pick<Item, 'symbolColor' | 'background'>;
export type GridStyle = Pick<
  Layout,
  'columnsBySize' | 'iconSize' | 'cornerRadius' | 'showLabels'
>;
export type LayoutSettings = GridStyle & Pick<Layout, 'presetId'>;

/** A layout with the items that it owns, in `layout.itemIds` order. Never mutated. */
export interface LayoutRecord {
  layout: Layout;
  items: Item[];
}
