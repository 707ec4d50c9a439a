import { getUtcOffsetMinutes } from '../../../dev/fakes/fakeClock';
import liveTileVectors from '../../../fixtures/live-tiles.json';
import { MINUTE_MS } from '../../constants/time';
import {
  formatOffsetFromLocalTime,
  getCountdownDayCount,
  getIsoWeekNumber,
  getLiveTileContent,
} from './liveTiles';

test.each(liveTileVectors)('vector: $name', vector => {
  const { timestamp, is24HourFormat, localTimeZone, timeZone } = vector;
  const time = {
    timestamp,
    is24HourFormat,
    localUtcOffsetMinutes: getUtcOffsetMinutes(localTimeZone, timestamp),
  };
  const zoneOffset = timeZone && getUtcOffsetMinutes(timeZone, timestamp);
  expect(getLiveTileContent(vector, time, zoneOffset)).toEqual(vector.expected);
});

test.each([
  ['2021-01-01', 53],
  ['2027-01-03', 53],
  ['2027-01-04', 1],
  ['2025-12-28', 52],
  ['2025-12-29', 1],
])('%s is in ISO week %i', (isoDate, expected) => {
  expect(getIsoWeekNumber(isoDate)).toBe(expected);
});

test.each([
  ['2026-10-24T00:30+02:00', '2026-10-26', 2],
  ['2026-10-25T23:30+01:00', '2026-10-25', 0],
  ['2027-03-29T00:30+02:00', '2027-03-28', -1],
])(
  'in Berlin, the countdown from %s to %s is %i',
  (localTime, targetDate, expected) => {
    const timestamp = Date.parse(localTime);
    const offset = getUtcOffsetMinutes('Europe/Berlin', timestamp);
    expect(getCountdownDayCount(targetDate, timestamp, offset)).toBe(expected);
  },
);

test.each([-720, -210, 0, 345, 840])(
  'at the offset %i, a countdown changes exactly at local midnight',
  offset => {
    const midnight = Date.parse('2027-01-13') - offset * MINUTE_MS;
    expect(getCountdownDayCount('2027-01-15', midnight - 1, offset)).toBe(3);
    expect(getCountdownDayCount('2027-01-15', midnight, offset)).toBe(2);
  },
);

test.each([
  [540, '+9 h'],
  [-180, '−3 h'],
  [345, '+5:45 h'],
  [-210, '−3:30 h'],
  [0, '±0 h'],
  [1500, '+25 h'],
])('an offset of %i minutes reads %p', (offsetMinutes, expected) => {
  expect(formatOffsetFromLocalTime(offsetMinutes)).toBe(expected);
});
