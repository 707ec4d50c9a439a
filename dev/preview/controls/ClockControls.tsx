import { useStore } from 'zustand';
import { DAY_MS, MINUTE_MS } from '../../../src/constants/time';
import {
  advanceClock,
  getDeviceTimestamp,
  getUtcOffsetMinutes,
  setDeviceTimestamp,
} from '../../fakes/fakeClock';
import type { FakeDevice } from '../../fakes/fakeDevice';
import { ActionButtons, CheckboxField, SelectField } from './fields';

const TIME_ZONES = Object.fromEntries(
  ['UTC', ...Intl.supportedValuesOf('timeZone')].map(zone => [zone, zone]),
);

export function ClockControls({ device }: { device: FakeDevice }) {
  const { timeZone } = useStore(device);
  const getOffsetMs = (timestamp: number): number =>
    (getUtcOffsetMinutes(timeZone, timestamp) ?? 0) * MINUTE_MS;
  const timestamp = getDeviceTimestamp(device);

  function setLocalTime(localTime: string): void {
    const wallTimestamp = Date.parse(`${localTime}Z`);
    if (!Number.isNaN(wallTimestamp)) {
      setDeviceTimestamp(device, wallTimestamp - getOffsetMs(wallTimestamp));
    }
  }

  return (
    <fieldset>
      <legend>Clock</legend>
      <label>
        Local time
        <input
          type="datetime-local"
          className="control"
          value={new Date(timestamp + getOffsetMs(timestamp))
            .toISOString()
            .slice(0, 16)}
          onChange={event => setLocalTime(event.target.value)}
        />
      </label>
      <SelectField
        device={device}
        label="Time zone"
        name="timeZone"
        options={TIME_ZONES}
        onChanged={device.events.minuteTick.emit}
      />
      <CheckboxField
        device={device}
        label="24-hour time"
        name="is24HourFormat"
        onChanged={device.events.minuteTick.emit}
      />
      <ActionButtons
        actions={{
          'Advance one day': () => advanceClock(device, DAY_MS),
          'Use real time': () => setDeviceTimestamp(device, null),
        }}
      />
    </fieldset>
  );
}
