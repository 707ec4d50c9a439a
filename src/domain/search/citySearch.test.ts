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
