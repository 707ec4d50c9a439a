import * as v from 'valibot';

/** Control characters and unpaired surrogates. Swift's JSON decoder rejects the latter. */
export const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;

/** IDs appear in pegboard:// links without encoding. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const hexColorSchema = v.pipe(
  v.string(),
  v.regex(/^#[0-9A-F]{6}$/i),
  v.toUpperCase(),
);

export const isoDateTimeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(
    // isoTimestamp also accepts forms that Date does not, such as the offset "+01".
    isoDateTime => !Number.isNaN(Date.parse(isoDateTime)),
    'Date.parse rejects this timestamp',
  ),
);

export const isoDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(
    // Date rolls 30 February over into March, or rejects it, depending on the engine.
    isoDate => new Date(isoDate).getUTCDate() === Number(isoDate.slice(8)),
    'date does not exist in the calendar',
  ),
);

export function createIntegerSchema(range: {
  min: number;
  max: number;
}): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(range.min),
    v.maxValue(range.max),
  );
}

/** Returns a schema for trimmed, printable text whose length is counted in code points. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(minLength),
    v.check(
      text => text.length <= maxLength || [...text].length <= maxLength,
      `text is longer than ${maxLength} characters`,
    ),
    v.check(
      text => !UNPRINTABLE_CHARACTER.test(text),
      'text contains an unprintable character',
    ),
  );
}
