import { screen } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  getStoredItems,
  openLayout,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createSampleState } from '../../../dev/testing/sampleState';
import { DEFAULT_PRESET } from '../../constants/presets';

const getAddedItems = device => getStoredItems(device, 'Travel').slice(4);

async function openSheet(tabName = 'App', deviceState = {}) {
  const device = await renderApp({ ...createSampleState(), ...deviceState });
  await openLayout('Travel');
  await pressControl('Add item');
  await pressControl(tabName, 'tab');
  return device;
}

async function openNotListed(appName) {
  const device = await openSheet();
  await fillField('Search apps', appName);
  await pressControl('Not listed');
  return device;
}

describe('App', () => {
  test('a second tap removes an app that was just added', async () => {
    const device = await openSheet();
    await pressControl(/^WhatsApp/, 'checkbox');
    expect(getAddedItems(device)).toMatchObject([{ target: 'whatsapp://' }]);
    await pressControl(/^WhatsApp/, 'checkbox');
    expect(getAddedItems(device)).toEqual([]);
  });

  test('an app that is not installed is listed after those that are', async () => {
    await openSheet('App', { missingTargets: ['whatsapp://'] });
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(
      /^Instagram/,
    );
  });

  test('an app without a scheme becomes an automation with its name and symbol', async () => {
    const device = await openSheet();
    await fillField('Search apps', 'camera');
    await pressControl('Camera, Opens with an automation');
    await pressControl('Add automation');
    expect(getAddedItems(device)).toMatchObject([
      {
        kind: 'automation',
        title: 'Camera',
        target: 'Open Camera',
        symbol: 'camera',
      },
    ]);
  });

  test('each guessed scheme shows the result of its own test', async () => {
    await openNotListed('Café Bar');
    await pressControl('Guess scheme');
    await pressControl('Test cafebar://');
    await pressControl('Test cafebarapp://');
    expect(
      screen
        .getAllByText(/^(Didn’t open|Opened an app)$/)
        .map(text => text.props.children),
    ).toEqual(['Didn’t open', 'Opened an app']);
  });

  test('a guessed scheme is added under the searched name', async () => {
    const device = await openNotListed('Café Bar');
    await pressControl('Guess scheme');
    await pressControl('Use cafebarapp://');
    expect(getAddedItems(device)).toMatchObject([
      { kind: 'app', title: 'Café Bar', target: 'cafebarapp://' },
    ]);
  });

  test('a name without Latin letters explains why nothing can be guessed', async () => {
    await openNotListed('銀行');
    await pressControl('Guess scheme');
    expect(screen.getByText(/^No scheme can be guessed/)).toBeOnTheScreen();
  });

  test('a typed scheme is normalized', async () => {
    const device = await openNotListed('Notes Pro');
    await fillField('Or type its scheme', ' NotesPro://Inbox ');
    await pressControl('Use notespro://Inbox');
    expect(getAddedItems(device)).toMatchObject([
      { target: 'notespro://Inbox' },
    ]);
  });

  test('Use automation instead switches tabs and explains the Open App shortcut', async () => {
    await openNotListed('Café Bar');
    await pressControl('Use automation instead');
    expect(getControl('Automation', 'tab')).toBeSelected();
    expect(
      screen.getByText('Add the Open App action and choose Café Bar.'),
    ).toBeOnTheScreen();
  });
});

describe('Website', () => {
  test('a new website takes the default preset', async () => {
    const device = await openSheet('Website');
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
    const device = await openSheet('Website');
    await fillField('Web address', 'ftp://example.org');
    await pressControl('Add website');
    expect(screen.getByText(/not ftp:/)).toBeOnTheScreen();
    expect(getAddedItems(device)).toEqual([]);
  });

  test('typed text survives a change of tab', async () => {
    await openSheet('Website');
    await fillField('Web address', 'example.org');
    await pressControl('Reuse', 'tab');
    await pressControl('Website', 'tab');
    expect(screen.getByLabelText('Web address')).toHaveDisplayValue(
      'example.org',
    );
  });
});

describe('Automation', () => {
  test('an empty name is refused', async () => {
    await openSheet('Automation');
    await pressControl('Add automation');
    expect(
      screen.getByText('Enter the name of the shortcut.'),
    ).toBeOnTheScreen();
  });

  test('Test opens the encoded name', async () => {
    const device = await openSheet('Automation');
    await fillField('Shortcut name', 'Tea & Toast + 1');
    await pressControl('Test');
    expect(device.getState().openedUrls).toEqual([
      'shortcuts://run-shortcut?name=Tea%20%26%20Toast%20%2B%201',
    ]);
  });
});

describe('Live tile', () => {
  test('each city shows its current time', async () => {
    await openSheet('Live tile');
    await pressControl('World clock', 'tab');
    await fillField('Search cities', 'kathmandu');
    expect(getControl('Kathmandu, Nepal')).toHaveTextContent(/15:26\+4:45 h/);
  });

  test('the countdown preview follows the picked date', async () => {
    await openSheet('Live tile');
    await pressControl('Countdown', 'tab');
    await fillField('Date', '2027-01-10');
    expect(screen.getByTestId('item-preview')).toHaveTextContent('2days ago');
  });
});

describe('Reuse', () => {
  test('an item of two layouts is listed once', async () => {
    await openSheet('Reuse');
    await fillField('Search your items', 'countdown');
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  test('the copy keeps the icon and names its source', async () => {
    const device = await openSheet('Reuse');
    await pressControl(/^Mail,/, 'checkbox');
    const { id, ...source } = getStoredItems(device, 'Home')[1];
    expect(getAddedItems(device)).toMatchObject([
      { ...source, sourceItemId: id },
    ]);
  });
});
