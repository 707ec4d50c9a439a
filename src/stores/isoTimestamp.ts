import type { Clock } from '../types/services';

export function getIsoTimestamp(clock: Clock): string {
  return new Date(clock.getTimestamp()).toISOString();
}
