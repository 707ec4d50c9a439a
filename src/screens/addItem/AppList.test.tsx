import { screen, within } from '@testing-library/react-native';
import {
  getAddedItems,
  openAddItemSheet,
} from '../../../dev/testing/addItemSheet';
import {
  changeDevice,
  fillField,
  getControl,
  pressControl,
} from '../../../dev/testing/renderApp';

test('a tap adds an app under its short title', async () => {
  const device = await openAddItemSheet();
  await fillField('Search apps', 'chrome');
  await pressControl(/^Google Chrome/, 'checkbox');
  expect(getAddedItems(device)).toMatchObject([
    { title: 'Chrome', target: 'googlechrome://' },
  ]);
});

test('a second tap removes an app that was just added', async () => {
  const device = await openAddItemSheet();
  await pressControl(/^WhatsApp/, 'checkbox');
  await pressControl(/^WhatsApp/, 'checkbox');
  expect(getAddedItems(device)).toEqual([]);
});

test('an app that is not installed is listed after those that are', async () => {
  await openAddItemSheet('App', { missingTargets: ['whatsapp://'] });
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(/^Instagram/);
});

test('an app that was installed meanwhile moves up on the return to Pegboard', async () => {
  const device = await openAddItemSheet('App', {
    missingTargets: ['whatsapp://'],
  });
  device.setState({ missingTargets: [] });
  await changeDevice(device.events.foreground.emit);
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(/^WhatsApp/);
});

test.each(['Garmin', 'Ring', 'Zara'])(
  'a search for %s lists no other app and leads to Add it anyway',
  async name => {
    await openAddItemSheet();
    await fillField('Search apps', name);
    expect(screen.queryAllByRole('checkbox')).toEqual([]);
    expect(getControl('Add it anyway')).toBeOnTheScreen();
  },
);

test('Add it anyway precedes apps whose names are only similar', async () => {
  await openAddItemSheet();
  await fillField('Search apps', 'Lime');
  expect(
    screen
      .getAllByText(/^(Add it anyway|LINE)$/)
      .map(text => text.props.children),
  ).toEqual(['Add it anyway', 'LINE']);
});

test('Add it anyway follows apps whose names match', async () => {
  await openAddItemSheet();
  await fillField('Search apps', 'Nike');
  expect(
    screen
      .getAllByText(/^(Add it anyway|Nike .*)$/)
      .map(text => text.props.children),
  ).toEqual(['Nike Run Club', 'Add it anyway']);
});

test.each([
  ['call', 'Call'],
  ['text', 'Message'],
  ['mail', 'Email'],
  ['navigate', 'Directions'],
])('a search for %p offers only the action %s', async (query, name) => {
  await openAddItemSheet();
  await fillField('Search apps', query);
  expect(
    screen.getByRole('button', { name: /^(Call|Message|Email|Directions)$/ }),
  ).toHaveAccessibleName(name);
});

test('a failed listing of the installed apps leaves the catalog usable', async () => {
  await openAddItemSheet(
    'App',
    {},
    {
      overrideServices: ({ targetOpener }) => ({
        targetOpener: {
          ...targetOpener,
          listInstalledApps: () => Promise.reject(new Error('no answer')),
        },
        logger: { logError: jest.fn() },
      }),
    },
  );
  expect(getControl('WhatsApp, Messaging', 'checkbox')).toBeOnTheScreen();
});

describe('on Android', () => {
  const CAMERA_TARGET = 'android-app://org.example.camera';
  const ANDROID_STATE = { model: 'android', extraTargets: [CAMERA_TARGET] };

  async function addCamera() {
    const device = await openAddItemSheet('App', ANDROID_STATE);
    await fillField('Search apps', 'Camera');
    await pressControl('Camera, Installed', 'checkbox');
    return device;
  }

  test('the search finds an installed app that the catalog lacks', async () => {
    const device = await addCamera();
    expect(getAddedItems(device)).toMatchObject([
      { title: 'Camera', target: CAMERA_TARGET, usesAppIcon: true },
    ]);
  });

  test('an installed app’s row shows its own icon', async () => {
    await addCamera();
    expect(
      within(getControl('Camera, Installed', 'checkbox')).getByTestId(
        'app-icon',
      ),
    ).toBeOnTheScreen();
  });

  test('an installed app that is already in the layout is marked and cannot be added again', async () => {
    await addCamera();
    await pressControl(/^Done/);
    await pressControl('Add item');
    await fillField('Search apps', 'Camera');
    const row = getControl('Camera, Already in this layout', 'checkbox');
    expect(row).toBeChecked();
    expect(row).toBeDisabled();
  });
});
