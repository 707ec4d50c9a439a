import { isJsonObject, type JsonObject } from '../../utils/json';

function migrateLayout(layout: JsonObject): JsonObject {
  return {
    ...layout,
    rowsBySize: { small: 1, medium: 2, large: 4, extraLarge: 6 },
    widgetBackground: { type: 'system' },
    customPreset: null,
  };
}

function migrateItem(item: JsonObject): JsonObject {
  // Version 1 allowed a city or a date on any kind, and a clock without a city.
  const clockCityId = item.cityId === null ? '' : item.cityId;
  return {
    ...item,
    usesAppIcon: false,
    colorsBeforeUniform: null,
    cityId: item.kind === 'clockTile' ? clockCityId : null,
    countdownDate: item.kind === 'countdownTile' ? item.countdownDate : null,
  };
}

/** Applies `migrate` to an object or to each object of an array. The schema refuses anything else. */
function migrateObjects(
  value: unknown,
  migrate: (object: JsonObject) => JsonObject,
): unknown {
  const migrateEntry = (entry: unknown): unknown =>
    isJsonObject(entry) ? migrate(entry) : entry;
  return Array.isArray(value) ? value.map(migrateEntry) : migrateEntry(value);
}

/** Returns version 2 of an unvalidated layout record (`layout`, `items`) or backup (`layouts`, `items`). */
function migrateFromVersion1(json: JsonObject): JsonObject {
  return {
    ...json,
    version: 2,
    layout: migrateObjects(json.layout, migrateLayout),
    layouts: migrateObjects(json.layouts, migrateLayout),
    items: migrateObjects(json.items, migrateItem),
  };
}

/** Every format that holds layouts and items has this version. */
export const LAYOUT_VERSIONING = {
  version: 2,
  migrations: { 1: migrateFromVersion1 },
};
