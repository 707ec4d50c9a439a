import { MINUTE_MS } from '../../src/constants/time';
import type { Clock } from '../../src/types/services';
import type { FakeDevice } from './fakeDevice';

const formatterByZone = new Map<string, Intl.DateTimeFormat>();

/** Returns null for a zone that Intl does not know. */
export function getUtcOffsetMinutes(
  timeZone: string,
  timestamp: number,
): number | null {
  try {
    const formatter =
      formatterByZone.get(timeZone) ??
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        timeZoneName: 'longOffset',
      });
    formatterByZone.set(timeZone, formatter);
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d+):(\d+)/.exec(formatter.format(timestamp)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  } catch {
    return null;
  }
}

export function getDeviceTimestamp(device: FakeDevice): number {
  return device.getState().fixedTimestamp ?? Date.now();
}

export function setDeviceTimestamp(
  device: FakeDevice,
  fixedTimestamp: number | null,
): void {
  device.setState({ fixedTimestamp });
  device.events.minuteTick.emit();
}

export function advanceClock(
  device: FakeDevice,
  durationMs: number = MINUTE_MS,
): void {
  setDeviceTimestamp(device, getDeviceTimestamp(device) + durationMs);
}

export function createFakeClock(device: FakeDevice): Clock {
  return {
    getTimestamp: () => getDeviceTimestamp(device),
    getLocalTimeZone: () => device.getState().timeZone,
    getLocalUtcOffsetMinutes: timestamp =>
      getUtcOffsetMinutes(device.getState().timeZone, timestamp) ?? 0,
    getZoneUtcOffsetMinutes: getUtcOffsetMinutes,
    subscribeToMinuteTick: device.events.minuteTick.subscribe,
  };
}
