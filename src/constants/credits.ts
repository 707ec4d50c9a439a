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
    title: 'Logos',
    text: 'Simple Icons (CC0; simpleicons.org names the source and license of each logo that has its own) and Font Awesome Free by Fonticons, Inc. (fontawesome.com, CC BY 4.0), scaled and converted to a font.',
  },
  {
    title: 'Cities',
    text: 'GeoNames (geonames.org, CC BY 4.0, modified), the IANA time zone database, and city-timezones, @vvo/tzdb and countries-list (MIT).',
  },
  {
    title: 'Trademarks',
    text: 'App names and logos belong to their owners, who don’t endorse Pegboard. A logo only identifies the app or site that a tile opens.',
  },
];
