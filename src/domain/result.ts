import type { Result } from '../types/result';

export function createSuccess<T>(value: T): Result<T> {
  return { ok: true, value };
}

export function createFailure(reason: string): Result<never> {
  return { ok: false, reason };
}
