import type * as v from 'valibot';
import { isJsonObject, type JsonObject } from './json';

/** A JSON object with a `version` field, which starts at 1. */
export interface VersionedFormat<T> {
  version: number;
  schema: v.GenericSchema<unknown, T>;
  /** For each earlier version, the function that returns the next one. */
  migrations?: Record<number, (json: JsonObject) => JsonObject>;
}

/** Returns `json` in the format's current version, unvalidated, or null when its version is unknown. */
export function migrateToCurrentVersion(
  format: VersionedFormat<unknown>,
  json: unknown,
): JsonObject | null {
  if (!isJsonObject(json) || typeof json.version !== 'number') {
    return null;
  }
  if (json.version === format.version) {
    return json;
  }
  const migrate = format.migrations?.[json.version];
  return migrate ? migrateToCurrentVersion(format, migrate(json)) : null;
}
