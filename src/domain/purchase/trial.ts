import { DAY_MS, TRIAL_DAY_COUNT } from '../../constants/time';
import type { Entitlement } from './entitlement';

/** Returns null once purchased. */
export function getTrialEndTimestamp(entitlement: Entitlement): number | null {
  return entitlement.purchased
    ? null
    : Date.parse(entitlement.trialStart) + TRIAL_DAY_COUNT * DAY_MS;
}

/** Swift and Kotlin implement the same function; fixtures/trial-lock.json tests all three. */
export function isLocked(
  trialEndTimestamp: number | null,
  timestamp: number,
): boolean {
  return trialEndTimestamp !== null && timestamp >= trialEndTimestamp;
}

export function getRemainingTrialDayCount(
  trialEndTimestamp: number,
  timestamp: number,
): number {
  const dayCount = Math.ceil((trialEndTimestamp - timestamp) / DAY_MS);
  return Math.min(TRIAL_DAY_COUNT, Math.max(0, dayCount));
}
