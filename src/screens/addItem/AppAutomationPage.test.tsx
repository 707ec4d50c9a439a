import { screen } from '@testing-library/react-native';
import {
  getAddedItems,
  openAddItemSheet,
} from '../../../dev/testing/addItemSheet';
import {
  fillField,
  getControl,
  pressControl,
} from '../../../dev/testing/renderApp';
import { DEFAULT_PRESET } from '../../constants/presets';

async function selectApp(name, deviceState) {
  const device = await openAddItemSheet('App', deviceState);
  await fillField('Search apps', name);
  await pressControl(new RegExp(`^${name}, `));
  return device;
}

test('an app without a scheme becomes an automation with its name and symbol', async () => {
  const device = await openAddItemSheet();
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

test('an automation that is added after leaving Camera’s page has its own title and icon', async () => {
  const device = await selectApp('Camera');
  await pressControl('App', 'tab');
  await pressControl('Automation', 'tab');
  await fillField('Shortcut name', 'Log water');
  await pressControl('Add automation');
  expect(getAddedItems(device)).toMatchObject([
    {
      title: 'Log water',
      symbol: 'text:L',
      symbolColor: DEFAULT_PRESET.symbolColor,
    },
  ]);
});

test('Open Shortcuts starts a new shortcut', async () => {
  const device = await selectApp('Camera');
  await pressControl('Open Shortcuts');
  expect(device.getState().openedUrls).toEqual(['shortcuts://create-shortcut']);
});

test('Open Shortcuts says how to get the app when it is missing', async () => {
  await selectApp('Camera', { missingTargets: ['shortcuts://'] });
  await pressControl('Open Shortcuts');
  expect(screen.getByText(/Install it from the App Store/)).toBeOnTheScreen();
});

test.each([
  ['Phone', 'Add call'],
  ['Messages', 'Add message'],
  ['Safari', 'Add website'],
])('%s first offers %p', async (name, submitLabel) => {
  await selectApp(name);
  expect(getControl(submitLabel)).toBeOnTheScreen();
});

test('Phone itself can still be opened with an automation', async () => {
  const device = await selectApp('Phone');
  await pressControl('Open Phone with an automation');
  await pressControl('Add automation');
  expect(getAddedItems(device)).toMatchObject([
    { title: 'Phone', target: 'Open Phone' },
  ]);
});
