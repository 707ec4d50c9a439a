import { screen } from '@testing-library/react-native';
import {
  createBackupJson,
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import {
  openSettings,
  OTHER_BACKUP,
  pressBackUpNow,
  pressRestore,
  SAMPLE_NAMES,
} from '../../../dev/testing/backupScreens';
import {
  changeDevice,
  getStoredNames,
  getStoredRecords,
  pressControl,
  restartApp,
} from '../../../dev/testing/renderApp';
import { createLibraryState } from '../../../dev/testing/sampleState';
import { getCloudNames } from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { DAY_MS } from '../../constants/time';
import { insertGap } from '../../domain/layouts/arrangement';

const [home, work] = createSampleRecords(TEST_TIMESTAMP);

async function openRestoreSheet(cloudFile, deviceState = {}) {
  const device = await openSettings({ cloudFile, ...deviceState });
  await pressRestore();
  return device;
}

function changeLayout(record, fields) {
  const updatedAt = new Date(TEST_TIMESTAMP + DAY_MS).toISOString();
  return { ...record, layout: { ...record.layout, ...fields, updatedAt } };
}

/** Merges `cloudFile` into a device that holds `records`, then backs that device up. */
async function mergeAndBackUp(records, cloudFile) {
  const device = await openRestoreSheet(cloudFile, createLibraryState(records));
  await pressControl(/^Merge/);
  await pressBackUpNow();
  screen.unmount();
  return device;
}

test('Restore shows the backup’s counts and date first', async () => {
  await openRestoreSheet(OTHER_BACKUP);
  expect(screen.getByText('2 layouts · 6 items')).toBeOnTheScreen();
  expect(screen.getByText('Jan 11, 2027 at 10:41')).toBeOnTheScreen();
});

test('the item count leaves gaps out', async () => {
  const [record] = createLargeRecords(1, 3, TEST_TIMESTAMP);
  await openRestoreSheet(
    createBackupJson([insertGap(record, 1).value], TEST_TIMESTAMP),
  );
  expect(screen.getByText('1 layout · 3 items')).toBeOnTheScreen();
});

test('Merge reports how many layouts it added', async () => {
  await openRestoreSheet(OTHER_BACKUP);
  await pressControl(/^Merge/);
  expect(screen.getByText('Added 2 layouts')).toBeOnTheScreen();
});

test('Merge reports no success when its write fails', async () => {
  await openRestoreSheet(OTHER_BACKUP, { storageMode: 'failingWrites' });
  await pressControl(/^Merge/);
  expect(screen.queryByText('Added 2 layouts')).toBeNull();
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('Merge takes a name that another device changed, and says so', async () => {
  const device = await openRestoreSheet(
    createBackupJson([changeLayout(work, { name: 'Office' })], TEST_TIMESTAMP),
    createLibraryState([work]),
  );
  await pressControl(/^Merge/);
  expect(screen.getByText('Renamed “Work” to “Office”')).toBeOnTheScreen();
  expect(getStoredNames(device)).toEqual(['Office']);
});

test('two devices that each edit Home and merge back and forth have two versions each', async () => {
  const firstRecords = [changeLayout(home, { iconSize: 50 })];
  const second = await mergeAndBackUp(
    [changeLayout(home, { iconSize: 60 })],
    createBackupJson(firstRecords, TEST_TIMESTAMP - DAY_MS),
  );
  const first = await mergeAndBackUp(firstRecords, second.getState().cloudFile);
  expect(
    [first, second].map(device =>
      getStoredRecords(device).map(record => record.layout.iconSize),
    ),
  ).toEqual([
    [50, 60],
    [60, 50],
  ]);
});

describe('after Replace', () => {
  let device;
  let originalRecords;

  beforeEach(async () => {
    device = await openRestoreSheet(OTHER_BACKUP);
    originalRecords = getStoredRecords(device);
    await pressControl(/^Replace/);
  });

  test('only the backup’s layouts are stored', () => {
    expect(getStoredNames(device)).toEqual(getCloudNames(device));
  });

  test('Undo in the message brings back the replaced layouts', async () => {
    await pressControl('Undo');
    expect(getStoredRecords(device)).toEqual(originalRecords);
  });

  test('Undo restore brings them back after a restart', async () => {
    device = await restartApp(device);
    await pressControl('Settings');
    await pressControl(/^Undo restore/);
    expect(getStoredRecords(device)).toEqual(originalRecords);
  });

  test('Recently deleted says that a layout was replaced', async () => {
    await pressControl(/^Recently deleted/);
    await pressControl(/^Home/);
    expect(
      screen.getByText('Replaced by a backup on Jan 12, 2027 at 10:41'),
    ).toBeOnTheScreen();
  });
});

describe('Replace with a backup that has no layouts', () => {
  let device;

  beforeEach(async () => {
    device = await openRestoreSheet(createBackupJson([], TEST_TIMESTAMP));
    await pressControl(/^Replace/);
  });

  test('warns first', () => {
    expect(screen.getByText('Replace with an empty backup?')).toBeOnTheScreen();
    expect(getStoredNames(device)).toEqual(SAMPLE_NAMES);
  });

  test('removes the layouts once confirmed', async () => {
    await pressControl('Replace');
    expect(getStoredNames(device)).toEqual([]);
  });
});

test('a truncated backup is refused with its cause', async () => {
  await openRestoreSheet(OTHER_BACKUP.slice(0, 100));
  expect(
    screen.getByText(
      'The backup file is cut short or damaged. Your layouts weren’t changed.',
    ),
  ).toBeOnTheScreen();
});

test('a failed restore’s message is cleared when the user returns to the app', async () => {
  const device = await openRestoreSheet(OTHER_BACKUP, {
    cloudMode: 'driveUnavailable',
  });
  await changeDevice(device.events.foreground.emit);
  expect(screen.queryByText(/^iCloud Drive is off/)).toBeNull();
});
