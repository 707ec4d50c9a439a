import { screen } from '@testing-library/react-native';
import { createDraft } from '../../../dev/testing/deskLayout';
import { renderItemEditor } from '../../../dev/testing/itemEditor';
import { fillField, pressControl } from '../../../dev/testing/renderApp';
import { copyIconColors, resolvePreset } from '../../domain/icons/presets';

const ACTIONS = [
  [
    'call',
    'Phone number',
    'phone-pad',
    '5550100',
    '+1 (555) 010-0123',
    '+15550100123',
  ],
  [
    'message',
    'Phone number',
    'phone-pad',
    '5550100',
    '555.010.0123',
    '5550100123',
  ],
  [
    'email',
    'Email address',
    'email-address',
    'a@example.org',
    ' help+app@example.org ',
    'help+app@example.org',
  ],
  [
    'directions',
    'Destination',
    undefined,
    'Home',
    ' 1 Main St #4 & 5',
    '1 Main St #4 & 5',
  ],
].map(([kind, label, keyboardType, target, input, expected]) => ({
  kind,
  label,
  keyboardType,
  target,
  input,
  expected,
}));
const WEBSITE = createDraft('web', 'https://example.org/');
const SPOTIFY_SITE = createDraft('web', 'https://open.spotify.com/');
const YOUTUBE_SITE = createDraft('web', 'https://youtu.be/');

test.each(ACTIONS)(
  '$kind has the keyboard $keyboardType',
  async ({ kind, target, label, keyboardType }) => {
    await renderItemEditor(createDraft(kind, target));
    expect(screen.getByLabelText(label).props.keyboardType).toBe(keyboardType);
  },
);

test.each(ACTIONS)(
  '$kind stores $input as $expected',
  async ({ kind, target, label, input, expected }) => {
    const { readItem } = await renderItemEditor(createDraft(kind, target));
    await fillField(label, input);
    await pressControl('Save');
    expect(readItem()).toMatchObject({ kind, target: expected });
  },
);

test('Test opens the target as typed, before it is saved', async () => {
  const { device } = await renderItemEditor(WEBSITE);
  await fillField('Web address', 'example.com');
  await pressControl('Test');
  expect(device.getState().openedUrls).toEqual(['https://example.com/']);
});

test('Test opens nothing while the typed target is invalid', async () => {
  const { device } = await renderItemEditor(WEBSITE);
  await fillField('Web address', 'wikipedia');
  await pressControl('Test');
  expect(screen.getByText(/^Add the ending/)).toBeOnTheScreen();
  expect(device.getState().openedUrls).toEqual([]);
});

describe('pasted text', () => {
  test('gives its one link', async () => {
    const { readItem } = await renderItemEditor(WEBSITE);
    await fillField('Web address', 'Have a look https://example.org/a');
    await pressControl('Save');
    expect(readItem().target).toBe('https://example.org/a');
  });

  test('keeps the words after the link on request', async () => {
    const { readItem } = await renderItemEditor(WEBSITE);
    await fillField(
      'Web address',
      'https://example.org/Shared Documents/a.pdf',
    );
    await pressControl('Keep the words after it');
    await pressControl('Save');
    expect(readItem().target).toBe(
      'https://example.org/Shared%20Documents/a.pdf',
    );
  });

  test.each([
    [
      'obsidian://open?vault=Notes',
      'Use as an app',
      'app',
      'obsidian://open?vault=Notes',
    ],
    ['tel:+15550100123', 'Use as a call', 'call', '+15550100123'],
  ])('%s changes the kind with %p', async (input, action, kind, target) => {
    const { readItem } = await renderItemEditor(WEBSITE);
    await fillField('Web address', input);
    await pressControl(action);
    await pressControl('Save');
    expect(readItem()).toMatchObject({ kind, target });
  });

  test('gives the name in a Shortcuts link', async () => {
    const { readItem } = await renderItemEditor(
      createDraft('automation', 'Lights off'),
    );
    await fillField(
      'Shortcut name',
      'shortcuts://run-shortcut?name=Log%20water',
    );
    await pressControl('Save');
    expect(readItem().target).toBe('Log water');
  });
});

describe.each([
  [
    'web',
    'https://wa.me/%E2%80%AD15550100123|x',
    'https://wa.me/%E2%80%AD15550100123|x',
  ],
  ['automation', 'tel:123', 'shortcuts://run-shortcut?name=tel%3A123'],
  [
    'automation',
    'shortcuts://run-shortcut?name=A',
    'shortcuts://run-shortcut?name=shortcuts%3A%2F%2Frun-shortcut%3Fname%3DA',
  ],
])(
  'the stored %s target %p, which typed input would not give,',
  (kind, target, expectedUrl) => {
    const draft = createDraft(kind, target, 'Old');

    test('survives a Save', async () => {
      const { readItem } = await renderItemEditor(draft);
      await fillField('Title', 'Older');
      await pressControl('Save');
      expect(readItem()).toMatchObject({ title: 'Older', target });
    });

    test('is opened unchanged by Test', async () => {
      const { device } = await renderItemEditor(draft);
      await pressControl('Test');
      expect(device.getState().openedUrls).toEqual([expectedUrl]);
    });
  },
);

describe('after a change of address', () => {
  async function saveYoutubeAddress(draft) {
    const { readItem } = await renderItemEditor(draft);
    await fillField('Web address', 'youtu.be');
    await pressControl('Save');
    return readItem();
  }

  test('the form shows the new default title at once', async () => {
    await renderItemEditor(SPOTIFY_SITE);
    await fillField('Web address', 'youtu.be');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('YouTube');
  });

  test('the default title and icon are those of the new site', async () => {
    expect(await saveYoutubeAddress(SPOTIFY_SITE)).toMatchObject(YOUTUBE_SITE);
  });

  test('a host that version 1 gave as the title follows too', async () => {
    const item = await saveYoutubeAddress({
      ...SPOTIFY_SITE,
      title: 'open.spotify.com',
    });
    expect(item.title).toBe('YouTube');
  });

  test('a typed title stays', async () => {
    const item = await saveYoutubeAddress({ ...SPOTIFY_SITE, title: 'Songs' });
    expect(item.title).toBe('Songs');
  });

  test('a chosen symbol stays, with its colors', async () => {
    const item = await saveYoutubeAddress({ ...SPOTIFY_SITE, symbol: 'star' });
    expect(item).toMatchObject({
      symbol: 'star',
      ...copyIconColors(SPOTIFY_SITE),
    });
  });

  test('chosen colors stay under the new logo', async () => {
    const colors = copyIconColors(resolvePreset('paper'));
    const item = await saveYoutubeAddress({ ...SPOTIFY_SITE, ...colors });
    expect(item).toMatchObject({ symbol: YOUTUBE_SITE.symbol, ...colors });
  });

  test('Uniform colors stay, and their undo returns to the new brand', async () => {
    const colors = copyIconColors(resolvePreset('paper'));
    const item = await saveYoutubeAddress({
      ...SPOTIFY_SITE,
      ...colors,
      colorsBeforeUniform: copyIconColors(SPOTIFY_SITE),
    });
    expect(item).toMatchObject({
      ...colors,
      colorsBeforeUniform: copyIconColors(YOUTUBE_SITE),
    });
  });

  test('a title and a preset from the same edit stay', async () => {
    const { readItem } = await renderItemEditor(SPOTIFY_SITE);
    await fillField('Title', 'Clips');
    await pressControl('Paper', 'radio');
    await fillField('Web address', 'youtu.be');
    await pressControl('Save');
    expect(readItem()).toMatchObject({
      title: 'Clips',
      ...copyIconColors(resolvePreset('paper')),
    });
  });

  test('a catalog app with an unlisted scheme keeps its title and icon', async () => {
    const { original, readItem } = await renderItemEditor(
      createDraft('app', 'spotify://'),
    );
    await fillField('Opens', 'spotify://playlist/1');
    await pressControl('Save');
    expect(readItem()).toEqual({ ...original, target: 'spotify://playlist/1' });
  });
});

test.each([
  ['Payroll', 'text:P'],
  ['', 'text:E'],
])(
  'with the title %p, a default initial becomes %s',
  async (title, expected) => {
    const { readItem } = await renderItemEditor(
      createDraft('web', 'https://example.org/', 'Wiki'),
    );
    await fillField('Title', title);
    await pressControl('Save');
    expect(readItem().symbol).toBe(expected);
  },
);
