import type { City } from '../../types/catalog';
import { CITY_ROWS, createCity, getCountryRow } from '../items/cities';
import { createSearch, type SearchDocument } from './searchIndex';

export function createCityDocuments(): SearchDocument<City>[] {
  return CITY_ROWS.map(row => {
    const [id, name, , ...aliases] = row;
    return {
      value: createCity(row),
      names: [name],
      keywords: [...aliases, ...getCountryRow(id)],
    };
  });
}

/** Matches cities, countries, US states and time zones. A blank query returns well-known cities first. */
export const searchCities = createSearch(createCityDocuments);
