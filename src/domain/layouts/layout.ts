import * as v from 'valibot';
import {
  COLUMN_COUNT_RANGE,
  CORNER_RADIUS_RANGE,
  ICON_SIZE_RANGE,
  MAX_ITEM_COUNT,
  MAX_LAYOUT_NAME_LENGTH,
} from '../../constants/limits';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  isoDateTimeSchema,
} from '../../utils/schemas';
import type { Item } from '../items/item';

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

export type Layout = v.InferOutput<typeof layoutSchema>;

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
