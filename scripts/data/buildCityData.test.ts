import cityData from '../../src/assets/cities.json';
import { buildCityData } from './buildCityData';

test('cities.json equals the output of the generator', () => {
  expect(buildCityData(cityData.cities)).toEqual(cityData);
});

test('a released city that no source lists keeps its row', () => {
  const releasedRow = ['pt-sintra', 'Sintra', 'Europe/Lisbon'];
  expect(buildCityData([releasedRow]).cities).toContainEqual(releasedRow);
});

test('a released city with an unknown time zone stops the generator', () => {
  const releasedRow = ['pt-sintra', 'Sintra', 'Europe/Sintra'];
  expect(() => buildCityData([releasedRow])).toThrow('pt-sintra');
});
