import { screen, within } from '@testing-library/react-native';
import {
  getAddedItems,
  openAddItemSheet,
} from '../../../dev/testing/addItemSheet';
import {
  fillField,
  getStoredItems,
  openLayout,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createSampleState } from '../../../dev/testing/sampleState';
import { DEFAULT_PRESET } from '../../constants/presets';
import { resolveGlyph } from '../../domain/icons/symbols';

async function addWebsite(input) {
  const device = await openAddItemSheet('Website');
  await fillField('Web address', input);
  await pressControl('Add website');
  return device;
}

describe.each([
  [
    'Call',
    'Phone number',
    'phone-pad',
    '+1 (555) 010-0123',
    'tel:+15550100123',
    'phone',
    /Calls from iPhone/,
  ],
  [
    'Message',
    'Phone number',
    'phone-pad',
    '555.010.0123',
    'sms:5550100123',
    'message',
    /that Messages is installed/,
  ],
  [
    'Email',
    'Email address',
    'email-address',
    'help+app@example.org',
    'mailto:help%2Bapp@example.org',
    'email',
    /Install a mail app/,
  ],
  [
    'Directions',
    'Destination',
    undefined,
    '1 Main St',
    'https://maps.apple.com/?daddr=1%20Main%20St',
    'navigation-variant',
    /open Maps/,
  ],
])('%s', (name, label, keyboardType, input, launchUrl, symbol, advice) => {
  async function fillAction(deviceState) {
    const device = await openAddItemSheet('App', deviceState);
    await pressControl(name);
    await fillField(label, input);
    return device;
  }

  test('has the keyboard for its target', async () => {
    await fillAction();
    expect(screen.getByLabelText(label).props.keyboardType).toBe(keyboardType);
  });

  test('is added with its title and its own icon', async () => {
    const device = await fillAction();
    await fillField('Title (optional)', 'Home');
    await pressControl(`Add ${name.toLowerCase()}`);
    expect(getAddedItems(device)).toMatchObject([
      { kind: name.toLowerCase(), title: 'Home', symbol },
    ]);
  });

  test('can be tested', async () => {
    const device = await fillAction();
    await pressControl('Test');
    expect(device.getState().openedUrls).toEqual([launchUrl]);
  });

  test('has its own advice for a failed open', async () => {
    await fillAction({ missingTargets: [launchUrl] });
    await pressControl('Test');
    expect(screen.getByText(advice)).toBeOnTheScreen();
  });
});

describe('Website', () => {
  test('a new website takes the default preset', async () => {
    const device = await openAddItemSheet('Website');
    await fillField('Web address', 'www.example.org');
    await pressControl('Add website');
    expect(getAddedItems(device)).toMatchObject([
      {
        symbolColor: DEFAULT_PRESET.symbolColor,
        background: DEFAULT_PRESET.background,
      },
    ]);
  });

  test('an invalid address is refused with the reason', async () => {
    const device = await openAddItemSheet('Website');
    await fillField('Web address', 'ftp://example.org');
    await pressControl('Add website');
    expect(screen.getByText(/not ftp:/)).toBeOnTheScreen();
    expect(getAddedItems(device)).toEqual([]);
  });

  test('a known brand gives its name, logo and colors', async () => {
    const device = await addWebsite('open.spotify.com/album/1');
    expect(getAddedItems(device)).toMatchObject([
      { title: 'Spotify', symbol: 'logo:spotify', symbolColor: '#1ED760' },
    ]);
  });

  test('the preview’s logo and default title follow the address', async () => {
    await openAddItemSheet('Website');
    await fillField('Web address', 'open.spotify.com');
    await fillField('Web address', 'youtu.be/a');
    const logo = String.fromCodePoint(
      resolveGlyph('logo:youtube', '').codePoint,
    );
    const preview = within(screen.getByTestId('item-preview'));
    expect(preview.getByText('YouTube')).toBeOnTheScreen();
    expect(
      preview.getByText(logo, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('a typed title stays when the address changes', async () => {
    const device = await openAddItemSheet('Website');
    await fillField('Title (optional)', 'Clips');
    await fillField('Web address', 'youtu.be/a');
    await pressControl('Add website');
    expect(getAddedItems(device)).toMatchObject([{ title: 'Clips' }]);
  });

  test('the preview has the colors that a uniform layout will give', async () => {
    const device = await renderApp(createSampleState());
    await openLayout('Travel');
    await pressControl(/^Uniform/);
    await pressControl('Add item');
    await pressControl('Website', 'tab');
    await fillField('Web address', 'youtu.be/a');
    const gradient = within(screen.getByTestId('item-preview')).getByTestId(
      'gradient',
    );
    expect(gradient.props.colors).toEqual(
      getStoredItems(device, 'Travel')[0].background.colors,
    );
  });

  test('the form shows the link that it takes from pasted text', async () => {
    await openAddItemSheet('Website');
    await fillField(
      'Web address',
      'https://example.org/menu Sent from my phone',
    );
    expect(
      screen.getByText('Opens https://example.org/menu'),
    ).toBeOnTheScreen();
  });

  test('one tap keeps the following words in the link', async () => {
    const device = await openAddItemSheet('Website');
    await fillField(
      'Web address',
      'https://example.org/Shared Documents/a.pdf',
    );
    await pressControl('Keep the words after it');
    await pressControl('Add website');
    expect(getAddedItems(device)).toMatchObject([
      { target: 'https://example.org/Shared%20Documents/a.pdf' },
    ]);
  });

  test.each([
    [
      'obsidian://open?vault=Notes',
      'Use as an app',
      'app',
      'obsidian://open?vault=Notes',
    ],
    ['tel:+15550100123', 'Use as a call', 'call', '+15550100123'],
    ['sms:5550100', 'Use as a message', 'message', '5550100'],
    ['mailto:a@example.org', 'Use as an email', 'email', 'a@example.org'],
  ])('%s is added through %p', async (input, offerLabel, kind, target) => {
    const device = await addWebsite(input);
    await pressControl(offerLabel);
    await pressControl(`Add ${kind}`);
    expect(getAddedItems(device)).toMatchObject([{ kind, target }]);
  });
});

describe('Automation', () => {
  test('an empty name is refused', async () => {
    await openAddItemSheet('Automation');
    await pressControl('Add automation');
    expect(
      screen.getByText('Enter the name of the shortcut.'),
    ).toBeOnTheScreen();
  });

  test('Test opens the encoded name', async () => {
    const device = await openAddItemSheet('Automation');
    await fillField('Shortcut name', 'Tea & Toast + 1');
    await pressControl('Test');
    expect(device.getState().openedUrls).toEqual([
      'shortcuts://run-shortcut?name=Tea%20%26%20Toast%20%2B%201',
    ]);
  });

  test('a runner link is added as its name', async () => {
    const device = await openAddItemSheet('Automation');
    await fillField(
      'Shortcut name',
      'shortcuts://run-shortcut?name=Log%20water',
    );
    await pressControl('Add automation');
    expect(getAddedItems(device)).toMatchObject([
      { title: 'Log water', target: 'Log water' },
    ]);
  });

  test('a failed test says to install Shortcuts', async () => {
    await openAddItemSheet('Automation', { missingTargets: ['shortcuts://'] });
    await fillField('Shortcut name', 'Log water');
    await pressControl('Test');
    expect(screen.getByText(/Install it from the App Store/)).toBeOnTheScreen();
  });
});
