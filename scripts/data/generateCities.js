// Rewrites src/assets/cities.json with one country or city on each line.
const fs = require('node:fs');
const { buildCityData } = require('./buildCityData');

const OUTPUT_PATH = require.resolve('../../src/assets/cities.json');

const { countries, cities } = buildCityData(require(OUTPUT_PATH).cities);
const countryLines = Object.entries(countries).map(
  ([code, row]) => `"${code}":${JSON.stringify(row)}`,
);
const cityLines = cities.map(row => JSON.stringify(row));

fs.writeFileSync(
  OUTPUT_PATH,
  `{"countries":{
${countryLines.join(',\n')}
},"cities":[
${cityLines.join(',\n')}
]}
`,
);
