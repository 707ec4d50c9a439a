import { removeAccents } from './text';

export function toSearchText(text: string): string {
  return removeAccents(text).toLowerCase();
}

/** Keeps the entries whose search text contains every word of `query`. */
export function filterByWords<T>(
  entries: readonly T[],
  query: string,
  getSearchText: (entry: T) => string,
): T[] {
  const words = toSearchText(query).split(/\s+/).filter(Boolean);
  return entries.filter(entry =>
    words.every(word => getSearchText(entry).includes(word)),
  );
}
