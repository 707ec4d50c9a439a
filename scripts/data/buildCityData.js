const { rawTimeZones, timeZonesNames } = require('@vvo/tzdb');
const { cityMapping } = require('city-timezones');
const { countries } = require('countries-list');
const overrides = require('./cityOverrides.json');
const zoneNamesByCityId = require('./zoneNames.json');

const MIN_POPULATION = 500000;
const TIME_ZONES = [...timeZonesNames, 'UTC'];
const US_CITIES = cityMapping
  .filter(city => city.state_ansi !== undefined)
  .sort((first, second) => second.pop - first.pop);

/** Retired zone names that city-timezones still uses. */
const CURRENT_ZONE_BY_LINK = {
  'America/Montreal': 'America/Toronto',
  'Asia/Chongqing': 'Asia/Shanghai',
  'Asia/Harbin': 'Asia/Shanghai',
  'Asia/Rangoon': 'Asia/Yangon',
  'Europe/Zaporozhye': 'Europe/Kyiv',
};

function createCityId(countryCode, name) {
  const slug = name
    .toLowerCase()
    .replaceAll('ø', 'o')
    .replaceAll('ł', 'l')
    .replaceAll('ı', 'i')
    .normalize('NFD')
    .replace(/[\p{M}'‘’ʻ]/gu, '')
    .match(/[a-z\d]+/g)
    .join('-');
  return `${countryCode.toLowerCase()}-${slug}`;
}

/** Resolves a source's spelling to the current name, so that the sources agree on the ID. */
function identifyCity(countryCode, sourceName) {
  const name =
    overrides.nameBySourceId[createCityId(countryCode, sourceName)] ??
    sourceName;
  return { id: createCityId(countryCode, name), name };
}

/** Returns the cities of city-timezones, largest first. */
function getPopulatedCities() {
  return cityMapping
    .filter(({ iso2 }) => iso2 in countries)
    .sort((first, second) => second.pop - first.pop)
    .map(({ iso2, city, pop, timezone }) => ({
      ...identifyCity(iso2, city),
      timeZone: CURRENT_ZONE_BY_LINK[timezone] ?? timezone,
      population: pop,
    }));
}

/** Returns the four largest cities of each group of zones, with their GeoNames spelling. */
function getMainCities() {
  return rawTimeZones.flatMap(({ name, countryCode, mainCities }) =>
    mainCities.map(cityName => ({
      ...identifyCity(countryCode, cityName),
      timeZone: name,
    })),
  );
}

function getCapitals(knownCities) {
  return Object.entries(countries)
    .filter(([, { capital }]) => capital !== '')
    .map(([countryCode, { capital }]) => {
      const city = identifyCity(countryCode, capital);
      const timeZone =
        knownCities.find(({ id }) => id === city.id)?.timeZone ??
        rawTimeZones.find(zone => zone.countryCode === countryCode)?.name;
      return { ...city, timeZone };
    });
}

/** Returns the city that `timeZone` is named after or, for a region, its largest city. */
function getZoneCity(timeZone) {
  const group =
    rawTimeZones.find(zone => zone.name === timeZone) ??
    rawTimeZones.find(zone => zone.group.includes(timeZone));
  const zoneName = timeZone.split('/').at(-1).replaceAll('_', ' ');
  const namesake = identifyCity(group.countryCode, zoneName);
  const mainCities = group.mainCities.map(name =>
    identifyCity(group.countryCode, name),
  );
  const fallback = group.name === timeZone ? mainCities[0] : namesake;
  const city = mainCities.find(({ id }) => id === namesake.id) ?? fallback;
  return { ...city, timeZone };
}

function collectCities(releasedRows) {
  const populatedCities = getPopulatedCities();
  const mainCities = getMainCities();
  const cityById = new Map();
  const addCity = city =>
    cityById.set(city.id, { ...city, ...cityById.get(city.id) });
  const updateCity = city =>
    cityById.set(city.id, { ...cityById.get(city.id), ...city });

  populatedCities
    .filter(city => city.population >= MIN_POPULATION)
    .filter(city => !overrides.excludedIds.includes(city.id))
    .forEach(addCity);
  getCapitals([...populatedCities, ...mainCities]).forEach(addCity);
  // city-timezones omits most accents.
  mainCities
    .filter(({ id }) => cityById.has(id))
    .forEach(({ id, name }) => updateCity({ id, name }));
  for (const timeZone of timeZonesNames) {
    const zoneCity = getZoneCity(timeZone);
    const isCovered = [...cityById.values()].some(
      city => city.timeZone === timeZone,
    );
    if (!isCovered || cityById.has(zoneCity.id)) {
      addCity(zoneCity);
      updateCity({ id: zoneCity.id, timeZone });
    }
  }
  // Saved clock tiles refer to these IDs, so a city stays when its source drops it.
  releasedRows.forEach(([id, name, timeZone]) =>
    addCity({ id, name, timeZone }),
  );
  Object.entries(overrides.cities).forEach(([id, fields]) =>
    updateCity({ id, ...fields }),
  );
  return cityById;
}

/** Returns, for Austin, "Texas" and "Austin, TX". Among namesakes, the largest city counts. */
function getStateAliases({ name, timeZone }) {
  const source = US_CITIES.find(
    city => city.city === name && city.timezone === timeZone,
  );
  return source ? [source.province, `${name}, ${source.state_ansi}`] : [];
}

/** Returns the IANA name of `city`'s zone if it is the zone's namesake, or else its first city. */
function getIanaAliases(city, cities) {
  const zoneCities = cities.filter(
    ({ timeZone }) => timeZone === city.timeZone,
  );
  const mainCity =
    zoneCities.find(({ name }) =>
      city.timeZone.endsWith(`/${name.replaceAll(' ', '_')}`),
    ) ?? zoneCities[0];
  return city === mainCity ? [city.timeZone] : [];
}

function createCityRow(city, cities) {
  const { id, name, timeZone, aliases = [] } = city;
  return [
    id,
    name,
    timeZone,
    ...new Set([
      ...aliases,
      ...getStateAliases(city),
      ...(zoneNamesByCityId[id] ?? []),
      ...getIanaAliases(city, cities),
    ]),
  ];
}

function validateCity({ id, name, timeZone }) {
  if (name === undefined || !TIME_ZONES.includes(timeZone)) {
    throw new Error(
      `City ${id} needs a name and a current timeZone in cityOverrides.json, received ${name} and ${timeZone}`,
    );
  }
}

function createCountryRow(countryCode) {
  const { name = countries[countryCode.toUpperCase()].name, aliases = [] } =
    overrides.countries[countryCode] ?? {};
  return [name, ...aliases];
}

/** Returns the content of cities.json. Every ID in `releasedRows` is kept. */
function buildCityData(releasedRows) {
  const cityById = collectCities(releasedRows);
  const ids = [...new Set([...overrides.featuredIds, ...cityById.keys()])];
  const cities = ids.map(id => ({ id, ...cityById.get(id) }));
  cities.forEach(validateCity);
  const countryCodes = [...new Set(ids.map(id => id.slice(0, 2)))].sort();
  return {
    countries: Object.fromEntries(
      countryCodes.map(code => [code, createCountryRow(code)]),
    ),
    cities: cities.map(city => createCityRow(city, cities)),
  };
}

module.exports = { buildCityData };
