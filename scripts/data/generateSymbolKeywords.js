// Writes src/assets/symbolKeywords.json from the aliases of Material Design Icons.
const fs = require('node:fs');
const path = require('node:path');
const icons = require('@mdi/svg/meta.json');
const glyphMap = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');

const OUTPUT_PATH = path.join(
  __dirname,
  '../../src/assets/symbolKeywords.json',
);
const STOP_WORDS = ['and', 'for', 'outline', 'the', 'variant', 'with'];

/** A variant, such as "home-outline", would repeat the keywords of its base icon. */
function isVariant({ name }) {
  const baseName = name.replace(
    /-(outline|off|box|circle|plus|minus|variant|multiple)$/,
    '',
  );
  return baseName !== name && baseName in glyphMap;
}

/** Returns the words of the icon's aliases that its name lacks. */
function getKeywords({ name, aliases }) {
  const nameWords = name.split('-');
  const aliasWords = aliases.join(' ').match(/[a-z]{3,}/g) ?? [];
  return [...new Set(aliasWords)].filter(
    word => !nameWords.includes(word) && !STOP_WORDS.includes(word),
  );
}

const entries = icons
  .filter(icon => icon.name in glyphMap && !isVariant(icon))
  .map(icon => [icon.name, getKeywords(icon).join(' ')])
  .filter(([, keywords]) => keywords !== '');

fs.writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
);
