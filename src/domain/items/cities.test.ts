import { timeZonesNames } from '@vvo/tzdb';
import * as v from 'valibot';
import { idSchema } from '../../utils/schemas';
import { CITY_ROWS, createCity, findCity } from './cities';

const CITIES = CITY_ROWS.map(createCity);

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

test('the list has at least 1,000 cities', () => {
  expect(CITIES.length).toBeGreaterThanOrEqual(1000);
});

test('IDs are unique', () => {
  expect(new Set(CITIES.map(city => city.id)).size).toBe(CITIES.length);
});

test('every ID is valid', () => {
  expect(CITIES.filter(city => !v.is(idSchema, city.id))).toEqual([]);
});

test('every time zone is real', () => {
  expect(CITIES.filter(city => !isTimeZone(city.timeZone))).toEqual([]);
});

test('every IANA location zone has a city', () => {
  const coveredZones = new Set(CITIES.map(city => city.timeZone));
  expect(timeZonesNames.filter(zone => !coveredZones.has(zone))).toEqual([]);
});

test.each([
  ['jp-tokyo', 'Tokyo', 'Japan', 'Asia/Tokyo'],
  ['np-kathmandu', 'Kathmandu', 'Nepal', 'Asia/Kathmandu'],
  ['pt-lisbon', 'Lisbon', 'Portugal', 'Europe/Lisbon'],
  ['us-new-york', 'New York', 'United States', 'America/New_York'],
  ['ar-ushuaia', 'Ushuaia', 'Argentina', 'America/Argentina/Ushuaia'],
  ['as-pago-pago', 'Pago Pago', 'American Samoa', 'Pacific/Pago_Pago'],
  ['zz-utc', 'UTC', 'Coordinated Universal Time', 'UTC'],
])('findCity resolves %s', (id, name, country, timeZone) => {
  expect(findCity(id)).toEqual({ id, name, country, timeZone });
});

test('findCity returns undefined for an unknown ID', () => {
  expect(findCity('xx-atlantis')).toBeUndefined();
});
