import { screen } from '@testing-library/react-native';
import { transferToNewPhone } from '../dev/fakes/systemTransfer';
import { deleteLayout, openSettings } from '../dev/testing/backupScreens';
import {
  advanceTime,
  chooseLayoutAction,
  getControl,
  pressControl,
  renderApp,
  restartApp,
} from '../dev/testing/renderApp';
import { createSampleState } from '../dev/testing/sampleState';
import { getPublishedNames } from '../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../dev/testing/testTime';
import { DAY_MS } from './constants/time';
import { BACKUP_DEBOUNCE_MS } from './stores/backup/startBackupScheduling';
import { WRITE_TIMEOUT_MS } from './stores/persistence/writeQueue';
import { WIDGET_HOST_TIMEOUT_MS } from './stores/widgetStore';

describe.each(['iphone', 'android'])(
  'a new %s after the system’s transfer',
  model => {
    let oldPhone;

    beforeEach(async () => {
      oldPhone = await renderApp({ ...createSampleState(), model });
      await chooseLayoutAction('Home', /^Duplicate/);
    });

    test('has the layouts', async () => {
      await restartApp(oldPhone, transferToNewPhone(oldPhone.getState()));
      expect(getControl(/^Home copy, /)).toBeOnTheScreen();
    });

    test('continues the trial, and gives the widgets the same snapshot', async () => {
      const newPhone = await restartApp(oldPhone, {
        ...transferToNewPhone(oldPhone.getState()),
        fixedTimestamp: TEST_TIMESTAMP + DAY_MS,
      });
      expect(screen.getByText(/^23 days left/)).toBeOnTheScreen();
      expect(newPhone.getState().widgetSnapshotJson).toBe(
        oldPhone.getState().widgetSnapshotJson,
      );
    });

    test('keeps the restored widgets when the database was not carried', async () => {
      const newPhone = await restartApp(oldPhone, {
        ...transferToNewPhone(oldPhone.getState()),
        storageEntries: {},
      });
      expect(getPublishedNames(newPhone)).toEqual([
        'Home',
        'Home copy',
        'Work',
        'Travel',
      ]);
    });
  },
);

test('a new Android phone asks for the backup file at its first automatic backup', async () => {
  const oldPhone = await openSettings({
    model: 'android',
    documentName: 'Old.json',
  });
  await pressControl('Cloud backup', 'switch');
  await restartApp(oldPhone, transferToNewPhone(oldPhone.getState()));
  await chooseLayoutAction('Home', /^Duplicate/);
  await advanceTime(BACKUP_DEBOUNCE_MS);
  expect(
    screen.getByText(/aren’t being backed up. Choose a backup file/),
  ).toBeOnTheScreen();
});

describe.each([
  ['slowWrites', WRITE_TIMEOUT_MS, /^Couldn’t save your latest changes/],
  ['slowSnapshot', WIDGET_HOST_TIMEOUT_MS, /widgets couldn’t be updated/],
])('an edit while storageMode is %s', (storageMode, timeoutMs, message) => {
  let device;

  beforeEach(async () => {
    device = await renderApp(createSampleState());
    device.setState({ storageMode });
    await deleteLayout('Home');
    await advanceTime(timeoutMs);
  });

  test('shows the banner', () => {
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('is completed by Retry', async () => {
    device.setState({ storageMode: 'working' });
    await pressControl('Retry');
    await advanceTime(timeoutMs);
    expect(screen.queryByText(message)).toBeNull();
    expect(getPublishedNames(device)).toEqual(['Work', 'Travel']);
  });
});
