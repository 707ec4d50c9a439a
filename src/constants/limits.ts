export const MAX_LAYOUT_COUNT = 100;
/** At least MAX_LAYOUT_COUNT, so that the Replace of a full library can be undone. */
export const MAX_DELETED_LAYOUT_COUNT = 100;
/** Per layout, not counting gaps. */
export const MAX_ITEM_COUNT = 100;
/** Per layout, counting gaps. */
export const MAX_CELL_COUNT = 164;
/** Name and title lengths are counted in code points. */
export const MAX_LAYOUT_NAME_LENGTH = 30;
export const MAX_TITLE_LENGTH = 24;
/** Counted in UTF-16 units, with the symbol's prefix. */
export const MAX_SYMBOL_LENGTH = 64;
/** Counted after percent-encoding, so that a full library always fits in a backup. */
export const MAX_TARGET_LENGTH = 2048;
/** In UTF-16 units, for any text field. It leaves room for the words around the longest link. */
export const MAX_INPUT_LENGTH = 2 * MAX_TARGET_LENGTH;
export const MAX_BACKUP_BYTE_COUNT = 32 * 1024 * 1024;

export const COLUMN_COUNT_RANGE = { min: 2, max: 8 };
export const ROW_COUNT_RANGE_BY_SIZE = {
  small: { min: 1, max: 4 },
  medium: { min: 1, max: 4 },
  large: { min: 1, max: 8 },
  extraLarge: { min: 1, max: 8 },
};
/** The number of cells in the largest grid. */
export const MAX_TILE_COUNT =
  COLUMN_COUNT_RANGE.max * ROW_COUNT_RANGE_BY_SIZE.extraLarge.max;
export const ICON_SIZE_RANGE = { min: 40, max: 100 };
export const CORNER_RADIUS_RANGE = { min: 0, max: 50 };
export const ANGLE_RANGE = { min: 0, max: 360 };

/** Schemes that would re-enter the app, run code or expose local data. */
export const FORBIDDEN_SCHEMES = [
  'pegboard',
  'javascript',
  'data',
  'file',
  'content',
  'intent',
];
