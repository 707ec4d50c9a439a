import { screen, within } from '@testing-library/react-native';
import { createLargeRecords } from '../../../dev/sampleData';
import {
  getAddedItems,
  openAddItemSheet,
} from '../../../dev/testing/addItemSheet';
import {
  changeDevice,
  fillField,
  getControl,
  openLayout,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  createLibraryState,
  createSampleState,
} from '../../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { findCatalogAppByTarget } from '../../domain/items/catalog';

const OVERLONG_TEXT = `a${' '.repeat(40000)}b`;

async function openLayoutWithItems(itemCount) {
  const records = createLargeRecords(1, itemCount, TEST_TIMESTAMP);
  const device = await renderApp(createLibraryState(records));
  await openLayout(records[0].layout.name);
  await pressControl('Add item');
  return device;
}

test('Done counts the used cells', async () => {
  await openAddItemSheet();
  await pressControl(/^WhatsApp/, 'checkbox');
  expect(getControl('Done · 5 of 8')).toBeOnTheScreen();
});

test('an app that is added to a full widget is counted, with advice', async () => {
  await openLayoutWithItems(8);
  await fillField('Search apps', 'Strava');
  await pressControl(/^Strava/, 'checkbox');
  expect(
    screen.getByText('No room for 1 · Try Large or more rows'),
  ).toBeOnTheScreen();
});

test('a widget that is exactly full has no advice', async () => {
  await openLayoutWithItems(8);
  expect(screen.queryByText(/^No room for/)).toBeNull();
});

test('the question before a discard says that added items stay', async () => {
  await openAddItemSheet('Website');
  await fillField('Web address', 'example.org');
  await pressControl(/^Done/);
  expect(screen.getByText(/items that you added will stay/)).toBeOnTheScreen();
});

test('the grid above the sheet shows an added app', async () => {
  await openAddItemSheet();
  await pressControl(/^WhatsApp/, 'checkbox');
  const options = { includeHiddenElements: true };
  expect(
    within(screen.getByTestId('sheet-preview', options)).getByText(
      'WhatsApp',
      options,
    ),
  ).toBeOnTheScreen();
});

test('a full layout refuses another item with the reason', async () => {
  await openLayoutWithItems(100);
  await pressControl('Live tile', 'tab');
  await pressControl('Add date tile');
  expect(screen.getByText(/holds up to 100 items/)).toBeOnTheScreen();
});

test('an item that was not stored is not confirmed', async () => {
  const device = await openAddItemSheet('Live tile');
  await changeDevice(() => device.setState({ storageMode: 'failingWrites' }));
  await pressControl('Add date tile');
  expect(screen.queryByText(/^Added/)).toBeNull();
});

test('a stored item is confirmed', async () => {
  await openAddItemSheet('Live tile');
  await pressControl('Add date tile');
  expect(screen.getByText('Added “Date and week”')).toBeOnTheScreen();
});

test('typed text survives a change of tab', async () => {
  await openAddItemSheet('Website');
  await fillField('Web address', 'example.org');
  await pressControl('Reuse', 'tab');
  await pressControl('Website', 'tab');
  expect(screen.getByLabelText('Web address')).toHaveDisplayValue(
    'example.org',
  );
});

test.each([
  ['App', 'Search apps'],
  ['Website', 'Web address'],
  ['Website', 'Title (optional)'],
])(
  'on the %s tab, %p refuses overlong text and keeps its value',
  async (tabName, label) => {
    await openAddItemSheet(tabName);
    await fillField(label, 'example');
    await fillField(label, OVERLONG_TEXT);
    expect(screen.getByText(/^That text is too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('example');
  },
);

describe('from a free cell', () => {
  const getCellTitles = device => getAddedItems(device).map(item => item.title);

  async function addAppsAtSixthCell() {
    const device = await renderApp(createSampleState());
    await openLayout('Travel');
    await pressControl('Free, cell 6');
    await pressControl(/^WhatsApp/, 'checkbox');
    await pressControl(/^Instagram/, 'checkbox');
    return device;
  }

  test('apps fill that cell and the next', async () => {
    const device = await addAppsAtSixthCell();
    expect(getCellTitles(device)).toEqual(['', 'WhatsApp', 'Instagram']);
  });

  test('an app that is taken back leaves its cell free', async () => {
    const device = await addAppsAtSixthCell();
    await pressControl(/^WhatsApp/, 'checkbox');
    expect(getCellTitles(device)).toEqual(['', '', 'Instagram']);
  });
});

test('adding an app draws no other row again', async () => {
  const renderedColors = [];
  function LinearGradient({ colors }) {
    renderedColors.push(colors[0]);
    return null;
  }
  await openAddItemSheet(
    'App',
    {},
    { overrideServices: () => ({ LinearGradient }) },
  );
  renderedColors.length = 0;
  await pressControl(/^WhatsApp/, 'checkbox');
  expect(new Set(renderedColors)).toEqual(
    new Set([findCatalogAppByTarget('whatsapp://').background.colors[0]]),
  );
});
