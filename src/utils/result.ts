import type { Result } from '../types/result';

export function createSuccess<T>(value: T): Result<T> {
  return { ok: true, value };
}

export function createFailure(reason: string): Result<never> {
  return { ok: false, reason };
}

export function getFailureReason(result: Result<unknown>): string | undefined {
  return result.ok ? undefined : result.reason;
}
