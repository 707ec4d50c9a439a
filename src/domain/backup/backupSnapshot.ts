import * as v from 'valibot';
import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_TARGET_LENGTH,
} from '../../constants/limits';
import type { Result } from '../../types/result';
import {
  findJsonShapeError,
  parseJson,
  type JsonShapeError,
} from '../../utils/json';
import { createFailure } from '../../utils/result';
import { BACKUP_VERSION, type BackupSnapshot } from './backupSchema';
import { createDamageFailure, validateBackup } from './backupValidation';

export const BACKUP_TOO_LARGE_MESSAGE = `The backup file is larger than ${
  MAX_BACKUP_BYTE_COUNT / 2 ** 20
} MB.`;

/** The largest library has about a million tokens, and JSON writes a character as six at most. */
const JSON_LIMITS = {
  maxTokenCount: 1_500_000,
  maxStringLength: 8 * MAX_TARGET_LENGTH,
};
const NOT_A_BACKUP = createFailure(
  'This file isn’t a Pegboard backup, or it is damaged.',
);
const CUT_SHORT = createFailure('The backup file is cut short or damaged.');
const FAILURE_BY_SHAPE_ERROR: Record<JsonShapeError, Result<never>> = {
  tooManyTokens: createDamageFailure('it has far more parts than any backup'),
  stringTooLong: createDamageFailure('a link or a name in it is far too long'),
  unterminatedString: CUT_SHORT,
};

const versionSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export function parseBackupSnapshot(
  snapshotJson: string,
): Result<BackupSnapshot> {
  // The native stores enforce the limit in bytes; no text has more UTF-16 units than UTF-8 bytes.
  if (snapshotJson.length > MAX_BACKUP_BYTE_COUNT) {
    return createFailure(BACKUP_TOO_LARGE_MESSAGE);
  }
  // trim() also removes a byte order mark.
  const text = snapshotJson.trim();
  if (text === '') {
    return createFailure('The backup file is empty.');
  }
  if (!text.startsWith('{')) {
    return NOT_A_BACKUP;
  }
  const shapeError = findJsonShapeError(text, JSON_LIMITS);
  if (shapeError !== null) {
    return FAILURE_BY_SHAPE_ERROR[shapeError];
  }
  const json = parseJson(text);
  if (json === undefined) {
    return CUT_SHORT;
  }
  if (!v.is(versionSchema, json)) {
    return NOT_A_BACKUP;
  }
  return json.version > BACKUP_VERSION
    ? createFailure(
        'This backup is from a newer version of Pegboard. Update the app and try again.',
      )
    : validateBackup(json);
}
