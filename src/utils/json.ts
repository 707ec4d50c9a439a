export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns undefined, which no JSON text represents, when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A string with a bounded number of escapes, the start of a value, or a quote that starts no such string. */
const JSON_TOKEN = /"[^"\\]*(?:\\.[^"\\]*){0,4096}"|[[{,"]/;

interface JsonLimits {
  /** Counts strings, arrays, objects and commas. */
  maxTokenCount: number;
  maxStringLength: number;
}

export type JsonShapeError =
  | 'tooManyTokens'
  | 'stringTooLong'
  | 'unterminatedString';

/** Checks `text` in constant memory. JSON.parse can allocate 30 times the size of its input. */
export function findJsonShapeError(
  text: string,
  { maxTokenCount, maxStringLength }: JsonLimits,
): JsonShapeError | null {
  const tokenPattern = new RegExp(JSON_TOKEN, 'g');
  for (let tokenCount = 0; tokenCount <= maxTokenCount; tokenCount++) {
    const token = tokenPattern.exec(text)?.[0];
    if (token === undefined) {
      return null;
    }
    if (token === '"') {
      return 'unterminatedString';
    }
    if (token.length > maxStringLength) {
      return 'stringTooLong';
    }
  }
  return 'tooManyTokens';
}

/** Like JSON.stringify, with each non-ASCII character written as a \u escape. */
export function serializeAsciiJson(value: object): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uFFFF]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
