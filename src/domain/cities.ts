import cities from '../assets/cities.json';
import type { City } from '../types/catalog';

export function findCity(cityId: string): City | undefined {
  return cities.find(city => city.id === cityId);
}
