import { DEFAULT_PRESET } from '../../constants/presets';
import { copyIconColors, resolvePreset } from '../icons/presets';
import { searchCatalog } from '../search/catalogSearch';
import {
  createAppDraft,
  createAutomationDraft,
  createClockDraft,
  createDateDraft,
  createWebDraft,
} from './itemDrafts';

test.each([
  ['', 'https://www.example.org/menu', 'example.org'],
  [' ', 'https://nas.local:5000/', 'nas.local'],
  ['', 'https://www2.example.org/', 'www2.example.org'],
  [
    '',
    'https://a-very-long-subdomain.example.org/',
    'a-very-long-subdomain.ex',
  ],
  ['', 'https://xn--mnchen-3ya.de/', 'münchen.de'],
  ['', 'https://xn--0.example/', 'xn--0.example'],
  [' Menu ', 'https://example.org/', 'Menu'],
])(
  'a website with the title %p and the URL %s is titled %p',
  (title, url, expected) => {
    expect(createWebDraft(title, url, DEFAULT_PRESET).title).toBe(expected);
  },
);

test('a title derived from an app, city or automation name has 24 characters', () => {
  const name = 'abcdefghijklmnopqrstuvwxyz';
  const drafts = [
    createAppDraft(name, 'letters://', DEFAULT_PRESET),
    createClockDraft({ id: 'jp-tokyo', name }, DEFAULT_PRESET),
    createAutomationDraft(name, DEFAULT_PRESET),
  ];
  expect(drafts.map(draft => draft.title)).toEqual(
    Array(3).fill(name.slice(0, 24)),
  );
});

test('an automation keeps its full name as the target', () => {
  const name = 'Turn off every light in the house';
  expect(createAutomationDraft(name, DEFAULT_PRESET).target).toBe(name);
});

test('a catalog app brings its name, symbol and colors', () => {
  const [app] = searchCatalog('Spotify', 'ios');
  expect(createAppDraft('', app.scheme, DEFAULT_PRESET)).toMatchObject({
    title: 'Spotify',
    symbol: app.symbol,
    ...copyIconColors(app),
  });
});

test('an unlisted app takes the preset and, without a name, its scheme as the title', () => {
  const preset = resolvePreset('ocean');
  expect(createAppDraft('', 'cafebar://open', preset)).toMatchObject({
    title: 'cafebar',
    ...copyIconColors(preset),
  });
});

test("a website of a known brand takes the brand's name and logo", () => {
  expect(
    createWebDraft('', 'https://youtu.be/abc', DEFAULT_PRESET),
  ).toMatchObject({ title: 'YouTube', symbol: 'logo:youtube' });
});

test('a website of a known brand keeps a typed title', () => {
  expect(
    createWebDraft('Recipes', 'https://youtu.be/abc', DEFAULT_PRESET).title,
  ).toBe('Recipes');
});

test('a link into a catalog app takes that app’s title and logo', () => {
  expect(createAppDraft('', 'spotify://album/1', DEFAULT_PRESET)).toMatchObject(
    { title: 'Spotify', symbol: 'logo:spotify' },
  );
});

test.each([
  ['carbon', 'graphite'],
  ['ocean', 'ocean'],
])(
  'in a layout with the preset %s, a date tile takes the colors of %s',
  (presetId, expectedPresetId) => {
    expect(createDateDraft(resolvePreset(presetId))).toMatchObject(
      copyIconColors(resolvePreset(expectedPresetId)),
    );
  },
);
