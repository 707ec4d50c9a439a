import * as v from 'valibot';
import {
  COLUMN_COUNT_RANGE,
  CORNER_RADIUS_RANGE,
  ICON_SIZE_RANGE,
  MAX_CELL_COUNT,
  MAX_LAYOUT_NAME_LENGTH,
  ROW_COUNT_RANGE_BY_SIZE,
} from '../../constants/limits';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  isoDateTimeSchema,
} from '../../utils/schemas';
import { iconColorsSchema, widgetBackgroundSchema } from '../icons/iconSchema';
import { itemSchema, type Item } from '../items/item';

const columnCountSchema = createIntegerSchema(COLUMN_COUNT_RANGE);

const gridStyleSchema = v.object({
  columnsBySize: v.object({
    small: columnCountSchema,
    medium: columnCountSchema,
    large: columnCountSchema,
    extraLarge: columnCountSchema,
  }),
  rowsBySize: v.object({
    small: createIntegerSchema(ROW_COUNT_RANGE_BY_SIZE.small),
    medium: createIntegerSchema(ROW_COUNT_RANGE_BY_SIZE.medium),
    large: createIntegerSchema(ROW_COUNT_RANGE_BY_SIZE.large),
    extraLarge: createIntegerSchema(ROW_COUNT_RANGE_BY_SIZE.extraLarge),
  }),
  iconSize: createIntegerSchema(ICON_SIZE_RANGE),
  cornerRadius: createIntegerSchema(CORNER_RADIUS_RANGE),
  showLabels: v.boolean(),
});

const settingsSchema = v.object({
  ...gridStyleSchema.entries,
  widgetBackground: widgetBackgroundSchema,
  presetId: v.pipe(v.string(), v.maxLength(64)),
  /** The user's own colors. They are the preset while `presetId` is CUSTOM_PRESET_ID. */
  customPreset: v.nullable(iconColorsSchema),
});

export const layoutSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, MAX_LAYOUT_NAME_LENGTH),
  itemIds: v.pipe(v.array(idSchema), v.maxLength(MAX_CELL_COUNT)),
  ...settingsSchema.entries,
  createdAt: isoDateTimeSchema,
  updatedAt: isoDateTimeSchema,
});

export const layoutRecordSchema = v.pipe(
  v.object({ layout: layoutSchema, items: v.array(itemSchema) }),
  v.check(
    ({ layout, items }) =>
      layout.itemIds.join() === items.map(item => item.id).join(),
    'items must match layout.itemIds, in order',
  ),
);

export type Layout = v.InferOutput<typeof layoutSchema>;
export type LayoutSettings = v.InferOutput<typeof settingsSchema>;
export type GridStyle = v.InferOutput<typeof gridStyleSchema>;

/** A layout with the items that it owns, gaps included, in `layout.itemIds` order. Never mutated. */
export interface LayoutRecord {
  layout: Layout;
  items: Item[];
}

const GRID_STYLE_KEYS = Object.keys(gridStyleSchema.entries);

/** Returns only the settings that decide a grid's geometry, with the same values by identity. */
export function getGridStyle(style: GridStyle): GridStyle {
  return Object.fromEntries(
    Object.entries(style).filter(([key]) => GRID_STYLE_KEYS.includes(key)),
  ) as GridStyle;
}
