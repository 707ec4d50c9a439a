export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const TRIAL_DAY_COUNT = 30;
export const RECENTLY_DELETED_DAY_COUNT = 30;
