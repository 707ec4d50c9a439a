export interface Success<T> {
  ok: true;
  value: T;
}

/** `reason` is a complete sentence for the user. */
export type Result<T> = Success<T> | { ok: false; reason: string };
