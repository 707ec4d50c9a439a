import { cityMapping } from 'city-timezones';
import { countries } from 'countries-list';
import { searchCities } from './citySearch';

test('a blank query lists well-known cities first', () => {
  const firstCities = searchCities('').slice(0, 5);
  expect(firstCities.map(city => city.name)).toEqual(
    expect.arrayContaining(['New York', 'London', 'Tokyo']),
  );
});

test('every capital is found in its country', () => {
  const missingCapitals = Object.entries(countries).filter(
    ([code, { capital }]) =>
      capital !== '' &&
      !searchCities(capital).some(({ id }) =>
        id.startsWith(code.toLowerCase()),
      ),
  );
  expect(missingCapitals).toEqual([]);
});

test.each([
  ['new delhi', 'New Delhi'],
  ['delhi', 'Delhi'],
  ['sao paulo', 'São Paulo'],
  ['lodz', 'Łódź'],
  ['tokio', 'Tokyo'],
])('%p finds %s first', (query, name) => {
  expect(searchCities(query)[0]?.name).toBe(name);
});

test.each([
  ['Bombay', 'Mumbai'],
  ['Kiev', 'Kyiv'],
  ['Saigon', 'Ho Chi Minh City'],
])('the former name %s finds %s first', (query, name) => {
  expect(searchCities(query)[0]?.name).toBe(name);
});

test('a country name finds its cities, largest first', () => {
  expect(searchCities('nepal').map(city => city.name)).toEqual([
    'Kathmandu',
    'Pokhara',
  ]);
});

test('a former country name finds its cities', () => {
  expect(searchCities('burma')[0]?.country).toBe('Myanmar');
});

test('a country name selects among cities of the same name', () => {
  expect(searchCities('hyderabad pakistan')[0]?.id).toBe('pk-hyderabad');
});

test.each(['UTC', 'utc', 'GMT', 'Zulu', 'Coordinated Universal Time'])(
  '%p finds UTC first',
  query => {
    expect(searchCities(query)[0]).toMatchObject({
      name: 'UTC',
      timeZone: 'UTC',
    });
  },
);

test('GMT also finds London', () => {
  expect(searchCities('GMT').map(city => city.name)).toEqual(['UTC', 'London']);
});

test.each([
  ['EST', 'New York'],
  ['edt', 'New York'],
  ['CST', 'Chicago'],
  ['MST', 'Denver'],
  ['PST', 'Los Angeles'],
  ['BST', 'London'],
  ['CET', 'Paris'],
  ['IST', 'New Delhi'],
  ['JST', 'Tokyo'],
  ['AEST', 'Sydney'],
])('the zone abbreviation %s finds %s first', (query, name) => {
  expect(searchCities(query)[0]?.name).toBe(name);
});

test.each([
  ['Eastern Time', 'New York'],
  ['eastern', 'New York'],
  ['Central Time', 'Chicago'],
  ['Pacific Standard Time', 'Los Angeles'],
  ['Central European Time', 'Paris'],
  ['America/New_York', 'New York'],
  ['Asia/Kolkata', 'Kolkata'],
])('the zone name %s finds %s first', (query, name) => {
  expect(searchCities(query)[0]?.name).toBe(name);
});

test.each([
  ['California', 'Los Angeles'],
  ['Texas', 'Houston'],
  ['Arizona', 'Phoenix'],
  ['Hawaii', 'Honolulu'],
  ['Wyoming', 'Cheyenne'],
  ['Austin, TX', 'Austin'],
  ['portland oregon', 'Portland'],
])('the US state in %p finds %s first', (query, name) => {
  expect(searchCities(query)[0]?.name).toBe(name);
});

test('every US state finds a US city first', () => {
  const states = new Set(
    cityMapping.filter(city => city.iso2 === 'US').map(city => city.province),
  );
  const missingStates = [...states].filter(
    state => searchCities(state)[0]?.country !== 'United States',
  );
  expect(missingStates).toEqual([]);
});
