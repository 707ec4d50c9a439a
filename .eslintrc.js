const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

/** Forbids imports from the given sibling directories, from dev/ and of the given packages. */
function restrictImports(directory, forbiddenDirectories, packages = []) {
  const group = [...forbiddenDirectories, 'dev'].map(name => `**/${name}/**`);
  return {
    files: [`src/${directory}/**`],
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: packages, patterns: [{ group }] },
      ],
    },
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];
const REACT_PACKAGES = ['react', 'react-native'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'Pods/', '.build/', 'vendor/', 'test-results/'],
  rules: { 'no-empty': 'error', '@typescript-eslint/no-explicit-any': 'off' },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'no-restricted-imports': [
          'error',
          { patterns: ['**/services/**', '**/dev/**'] },
        ],
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'TextDecoder', 'crypto', 'Iterator'].map(
            name => ({ name, message: HERMES_MESSAGE }),
          ),
          ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
            name,
            message: 'The app makes no network request.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { property: 'groupBy' },
            { object: 'Intl', property: 'Segmenter' },
            { object: 'Intl', property: 'PluralRules' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
          ].map(member => ({ ...member, message: HERMES_MESSAGE })),
        ],
        'no-restricted-syntax': [
          'error',
          { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
          {
            // Iterator helpers, such as map.values().filter().
            selector:
              'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|take|drop|toArray|forEach|flatMap)$/][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]',
            message: HERMES_MESSAGE,
          },
        ],
      },
    },
    restrictImports('components', ['screens', 'navigation', 'services']),
    restrictImports('hooks', [
      'screens',
      'navigation',
      'components',
      'services',
    ]),
    restrictImports('stores', [...UI_LAYERS, 'services'], REACT_PACKAGES),
    restrictImports('services', [...UI_LAYERS, 'stores']),
    restrictImports(
      'domain',
      [...UI_LAYERS, 'stores', 'services'],
      REACT_PACKAGES,
    ),
    restrictImports('{utils,types,constants}', [
      ...UI_LAYERS,
      'stores',
      'services',
      'domain',
    ]),
    {
      files: ['dev/**', 'e2e/**'],
      env: { browser: true, node: true },
      rules: { 'react-native/no-inline-styles': 'off' },
    },
    { files: ['scripts/**', 'benchmarks/**'], env: { node: true } },
    { files: ['dev/testing/**', 'jest.setup.js'], env: { jest: true } },
  ],
};
