import cityData from '../../assets/cities.json';
import type { City } from '../../types/catalog';

type CityRow = [
  id: string,
  name: string,
  timeZone: string,
  ...aliases: string[],
];
type CountryRow = [name: string, ...aliases: string[]];

/** Well-known cities first, then by population. */
export const CITY_ROWS = cityData.cities as CityRow[];
const COUNTRY_ROW_BY_CODE: Record<string, string[]> = cityData.countries;

/** A city ID starts with its country's ISO 3166 code. UTC has the user-assigned code "zz". */
export function getCountryRow(cityId: string): CountryRow {
  return COUNTRY_ROW_BY_CODE[cityId.slice(0, 2)] as CountryRow;
}

export function createCity([id, name, timeZone]: CityRow): City {
  const [country] = getCountryRow(id);
  return { id, name, country, timeZone };
}

export function findCity(cityId: string): City | undefined {
  const cityRow = CITY_ROWS.find(row => row[0] === cityId);
  return cityRow && createCity(cityRow);
}
