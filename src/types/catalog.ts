import type { IconColors } from './icon';

export interface CatalogApp extends IconColors {
  id: string;
  /** The full name, for search and lists. */
  name: string;
  /** The short name, which fits a tile's label. */
  title: string;
  /** The iOS URL, or null for an app that opens only through an automation. */
  scheme: string | null;
  androidPackage: string | null;
  /** Shown below the name, for example "Built in" or "Music". */
  category: string;
  symbol: string;
  aliases: string[];
  /** Each covers its subdomains, and has a path where products share a host: "google.com/maps". */
  domains: string[];
}

export interface City {
  id: string;
  name: string;
  country: string;
  /** An IANA zone name. */
  timeZone: string;
}

export interface StylePreset extends IconColors {
  id: string;
  name: string;
}
