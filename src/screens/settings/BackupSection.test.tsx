import { screen } from '@testing-library/react-native';
import {
  deleteLayout,
  openRecentlyDeleted,
  openSettings,
  OTHER_BACKUP,
  pressBackUpNow,
  pressRestore,
  SAMPLE_NAMES,
} from '../../../dev/testing/backupScreens';
import {
  advanceTime,
  getControl,
  pressControl,
  restartApp,
} from '../../../dev/testing/renderApp';
import { createSampleState } from '../../../dev/testing/sampleState';
import { getCloudNames } from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { DAY_MS } from '../../constants/time';
import { CLOUD_TIMEOUT_MS } from '../../stores/backup/cloudFile';
import {
  BACKUP_DEBOUNCE_MS,
  OFFLINE_RETRY_DELAY_MS,
} from '../../stores/backup/startBackupScheduling';

const OFFLINE_MESSAGE = 'Backup will run when online';

async function requestOfflineBackup(deviceState = {}) {
  const device = await openSettings({ isAirplaneMode: true, ...deviceState });
  await pressBackUpNow();
  return device;
}

async function restoreConnection(device) {
  device.setState({ isAirplaneMode: false });
  await advanceTime(OFFLINE_RETRY_DELAY_MS);
}

test('Back up now shows the time of the backup', async () => {
  await openSettings();
  await pressBackUpNow();
  expect(
    screen.getByText('Last backup: Jan 12, 2027 at 10:41'),
  ).toBeOnTheScreen();
});

test('Back up now works after the trial', async () => {
  const device = await openSettings(createSampleState('ios', 31));
  await pressBackUpNow();
  expect(getCloudNames(device)).toEqual(SAMPLE_NAMES);
});

test.each([
  ['driveUnavailable', /^iCloud Drive is off/],
  ['full', /^There’s no room for the backup. Free up/],
  ['readBackMismatch', /^The backup wasn’t saved correctly/],
  ['slow', /^Your cloud drive took too long/],
])(
  'cloudMode %s has its own message and next step',
  async (cloudMode, message) => {
    await openSettings({ cloudMode });
    await pressBackUpNow();
    await advanceTime(CLOUD_TIMEOUT_MS);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getControl('Try again')).toBeOnTheScreen();
  },
);

test('the layouts list says why a requested backup cannot run', async () => {
  await openSettings({ cloudMode: 'full' });
  await pressBackUpNow();
  await pressControl('Back');
  expect(screen.getByText(/on hold. There’s no room/)).toBeOnTheScreen();
});

test('a failure message is cleared when Restore reaches the cloud', async () => {
  const device = await openSettings({ cloudMode: 'driveUnavailable' });
  await pressBackUpNow();
  device.setState({ cloudMode: 'working', cloudFile: OTHER_BACKUP });
  await pressRestore();
  expect(
    screen.queryByText(/^iCloud Drive is off/, { includeHiddenElements: true }),
  ).toBeNull();
});

describe('Back up now while offline', () => {
  test('says that it will run later', async () => {
    await requestOfflineBackup();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('runs when the device goes online with the app open', async () => {
    const device = await requestOfflineBackup();
    await restoreConnection(device);
    expect(getCloudNames(device)).toEqual(SAMPLE_NAMES);
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });
});

describe('a deferred backup that finds another device’s file', () => {
  let device;

  beforeEach(async () => {
    device = await requestOfflineBackup({ cloudFile: OTHER_BACKUP });
    await pressControl('Back');
    await restoreConnection(device);
  });

  test('makes the list ask for a decision', () => {
    expect(getControl('Decide what to do')).toBeOnTheScreen();
  });

  test('still asks after a restart', async () => {
    await restartApp(device);
    expect(getControl('Decide what to do')).toBeOnTheScreen();
  });

  test('runs after a merge', async () => {
    await pressControl('Decide what to do');
    await pressControl('Restore it');
    await pressControl(/^Merge/);
    await advanceTime(BACKUP_DEBOUNCE_MS);
    expect(getCloudNames(device)).toHaveLength(5);
  });

  test('asks no more once the user declines it', async () => {
    await pressControl('Decide what to do');
    await pressControl('Don’t back up');
    await restartApp(device);
    expect(screen.queryByText('Decide what to do')).toBeNull();
  });
});

describe('a deferred backup a week after Home was deleted, with automatic backup off', () => {
  let device;

  beforeEach(async () => {
    device = await openSettings();
    await pressBackUpNow();
    device.setState({ isAirplaneMode: true });
    await pressBackUpNow();
    await pressControl('Back');
    await deleteLayout('Home');
    device = await restartApp(device, {
      isAirplaneMode: false,
      fixedTimestamp: TEST_TIMESTAMP + 7 * DAY_MS,
    });
  });

  test('asks before the backup loses Home', () => {
    expect(
      screen.getByText(/“Home” was deleted after you tapped/),
    ).toBeOnTheScreen();
    expect(getCloudNames(device)).toEqual(SAMPLE_NAMES);
  });

  test('runs without Home once the user confirms', async () => {
    await pressControl('Decide what to do');
    await pressControl('Back up anyway');
    await pressControl('Back up');
    expect(getCloudNames(device)).toEqual(['Work', 'Travel']);
  });

  test('runs once Home is restored', async () => {
    await openRecentlyDeleted();
    await pressControl(/^Home/);
    await pressControl(/^Restore/);
    await advanceTime(BACKUP_DEBOUNCE_MS);
    expect(JSON.parse(device.getState().cloudFile).createdAt).toMatch(
      '2027-01-19',
    );
  });
});

describe('Back up now over another device’s backup', () => {
  let device;

  beforeEach(async () => {
    device = await openSettings({ cloudFile: OTHER_BACKUP });
    await pressBackUpNow();
  });

  test('asks first', () => {
    expect(
      screen.getByText(/backup from Jan 11, 2027 at 10:41 with 2 layouts/),
    ).toBeOnTheScreen();
    expect(device.getState().cloudFile).toBe(OTHER_BACKUP);
  });

  test('writes after Overwrite', async () => {
    await pressControl('Overwrite');
    expect(getCloudNames(device)).toEqual(SAMPLE_NAMES);
  });

  test('leaves nothing pending after Cancel', async () => {
    await pressControl('Cancel');
    await restartApp(device);
    expect(screen.queryByText('Decide what to do')).toBeNull();
  });
});

test('the question about a damaged file does not blame a newer version', async () => {
  await openSettings({ cloudFile: OTHER_BACKUP.slice(0, 100) });
  await pressBackUpNow();
  expect(
    screen.getByText(/can’t open. The backup file is cut short or damaged.$/),
  ).toBeOnTheScreen();
});

test('the layouts list says when automatic backup is waiting for the user', async () => {
  await openSettings({ cloudFile: OTHER_BACKUP });
  await pressControl('Cloud backup', 'switch');
  await pressControl('Back');
  expect(
    screen.getByText(/^Your layouts aren’t being backed up. Your cloud has/),
  ).toBeOnTheScreen();
});

test('an unreadable layoutOrder neither shows a notice nor pauses automatic backup', async () => {
  const { storageEntries } = createSampleState();
  const device = await openSettings({
    storageEntries: { ...storageEntries, layoutOrder: '{' },
  });
  await pressControl('Cloud backup', 'switch');
  await pressControl('Back');
  expect(screen.queryByText(/couldn’t be opened/)).toBeNull();
  expect(getCloudNames(device)).toEqual(SAMPLE_NAMES);
});
