/** `reason` is a complete sentence for the user. */
export type Result<T> = { ok: true; value: T } | { ok: false; reason: string };
