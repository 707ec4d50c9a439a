import { MINUTE_MS } from '../constants/time';
import type { Clock } from '../types/services';
import type { Spec as NativeClock } from './specs/NativeClock';

/** Offsets come from the system, because Hermes caches the local zone and rejects some zone names. */
export function createClock(nativeClock: NativeClock): Clock {
  return {
    getTimestamp: Date.now,
    getLocalTimeZone: () => nativeClock.getLocalTimeZone(),
    getLocalUtcOffsetMinutes: timestamp =>
      nativeClock.getLocalUtcOffsetMinutes(timestamp),
    getZoneUtcOffsetMinutes: (timeZone, timestamp) =>
      nativeClock.getZoneUtcOffsetMinutes(timeZone, timestamp) ?? null,

    subscribeToMinuteTick(listener) {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        timer = setTimeout(() => {
          scheduleTick();
          listener();
        }, MINUTE_MS - (Date.now() % MINUTE_MS));
      }
      scheduleTick();
      return () => clearTimeout(timer);
    },
  };
}
