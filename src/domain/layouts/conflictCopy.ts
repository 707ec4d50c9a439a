import { validate as isUuid, version as getUuidVersion } from 'uuid';
import type { LayoutRecord } from './layout';
import { copyLayoutRecord } from './layoutRecord';

// A conflict copy holds another version of a layout whose ID is in use. Its ID is a UUID of
// version 8, which RFC 9562 leaves to applications, so that every device can tell it from a
// duplicate that the user made.
const CONFLICT_UUID_VERSION = 8;
const VERSION_DIGIT_INDEX = 14;

export function createConflictCopy(
  source: LayoutRecord,
  createdAt: string,
): LayoutRecord {
  const { layout, items } = copyLayoutRecord(
    source,
    source.layout.name,
    createdAt,
  );
  const id =
    layout.id.slice(0, VERSION_DIGIT_INDEX) +
    CONFLICT_UUID_VERSION +
    layout.id.slice(VERSION_DIGIT_INDEX + 1);
  return { layout: { ...layout, id }, items };
}

export function isConflictCopy({ layout }: LayoutRecord): boolean {
  return (
    isUuid(layout.id) && getUuidVersion(layout.id) === CONFLICT_UUID_VERSION
  );
}
