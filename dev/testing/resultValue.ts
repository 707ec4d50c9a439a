import type { Result } from '../../src/types/result';

export function getValue<T>(result: Result<T>): T {
  if (!result.ok) {
    throw new Error(`expected a success, received reason "${result.reason}"`);
  }
  return result.value;
}
