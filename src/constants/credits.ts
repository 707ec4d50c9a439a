export const CREDITS: readonly { title: string; text: string }[] = [
  {
    title: 'Fonts',
    text: 'Inter by The Inter Project Authors and Doto by The Doto Project Authors, under the SIL Open Font License 1.1.',
  },
  {
    title: 'Symbols',
    text: 'Material Design Icons by Pictogrammers, under the Apache License 2.0.',
  },
  {
    title: 'Cities',
    text: 'GeoNames (geonames.org, CC BY 4.0, modified), the IANA time zone database, and city-timezones, @vvo/tzdb and countries-list (MIT).',
  },
  {
    title: 'Trademarks',
    text: 'App names and logos belong to their owners, who don’t endorse Pegboard.',
  },
];
