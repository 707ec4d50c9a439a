import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  changeDevice,
  fillField,
  getControl,
  getStoredItems,
  getStoredRecords,
  openLayout,
  pressControl,
  pressTile,
  renderApp,
} from '../dev/testing/renderApp';
import { createSampleState } from '../dev/testing/sampleState';

function renderAndroidApp(deviceState = {}) {
  return renderApp({
    ...createSampleState('android'),
    model: 'android',
    ...deviceState,
  });
}

async function openAddItemSheet() {
  const device = await renderAndroidApp();
  await openLayout('Travel');
  await pressControl('Add item');
  return device;
}

async function openFailingItem() {
  const device = await renderAndroidApp({
    missingTargets: ['android-app://com.ubercab'],
  });
  await openLayout('Travel');
  await pressTile('Uber');
  await pressControl('Test');
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('there is no Automation tab', async () => {
  await openAddItemSheet();
  expect(screen.queryByRole('tab', { name: 'Automation' })).toBeNull();
});

test('Apple-only apps are not in the catalog', async () => {
  await openAddItemSheet();
  await fillField('Search apps', 'GarageBand');
  expect(screen.getByText('Not in the catalog')).toBeOnTheScreen();
});

test('a catalog app opens by its package', async () => {
  const device = await openAddItemSheet();
  await pressControl(/^WhatsApp/, 'checkbox');
  expect(getStoredItems(device, 'Travel').at(-1).target).toBe(
    'android-app://com.whatsapp',
  );
});

test('the failure message names the installed apps', async () => {
  await openFailingItem();
  expect(
    screen.getByText(
      "Couldn't open this app — try Guess scheme or pick an installed app",
    ),
  ).toBeOnTheScreen();
});

test('an installed app repairs an item that did not open', async () => {
  const device = await openFailingItem();
  await pressControl('Pick an installed app');
  await fillField('Search installed apps', 'cafe');
  await pressControl('Cafebar, Installed');
  expect(getStoredItems(device, 'Travel').at(-1)).toMatchObject({
    title: 'Uber',
    target: 'android-app://org.example.cafebar',
  });
});

test('the editor pins a widget for its layout', async () => {
  const device = await renderAndroidApp();
  await openLayout('Work');
  await pressControl('Add to Home Screen');
  expect(device.getState().widgets).toMatchObject([
    { layoutId: getStoredRecords(device)[1].layout.id },
  ]);
});

test('Back closes a sheet and stays on its screen', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openAddItemSheet();
  const [, latestListener] = addListener.mock.calls.at(-1);
  await changeDevice(latestListener);
  expect(screen.queryByLabelText('Search apps')).toBeNull();
  expect(getControl('Travel', 'heading')).toBeOnTheScreen();
});

test('Widgets help does not mention iOS or automations', async () => {
  await renderAndroidApp();
  await pressControl('Widgets help');
  expect(screen.getByText(/then tap Widgets/)).toBeOnTheScreen();
  expect(screen.queryByText(/iOS|automation/i)).toBeNull();
});

test('the paywall names Google Play', async () => {
  await renderAndroidApp({ billingMode: 'unreachable' });
  await pressControl('Unlock');
  expect(screen.getByText(/^Couldn’t reach Google Play/)).toBeOnTheScreen();
});
