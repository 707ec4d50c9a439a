import { useStore } from 'zustand';
import {
  getRemainingTrialDayCount,
  getTrialEndTimestamp,
} from '../domain/purchase/trial';
import { useStores } from './useStores';
import { useTime } from './useTime';

/** Returns 0 once the trial has ended, and null once purchased. */
export function useRemainingTrialDayCount(): number | null {
  const trialEndTimestamp = useStore(useStores().entitlement, state =>
    getTrialEndTimestamp(state.entitlement),
  );
  const { timestamp } = useTime();
  return trialEndTimestamp === null
    ? null
    : getRemainingTrialDayCount(trialEndTimestamp, timestamp);
}
