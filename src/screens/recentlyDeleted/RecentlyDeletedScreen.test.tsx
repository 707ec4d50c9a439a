import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { advanceClock } from '../../../dev/fakes/fakeClock';
import {
  createDeletedEntries,
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import {
  deleteLayout,
  openRecentlyDeleted,
  openSettings,
} from '../../../dev/testing/backupScreens';
import {
  advanceTime,
  changeDevice,
  getControl,
  getStoredNames,
  getStoredRecords,
  pressControl,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { createLibraryState } from '../../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { DAY_MS } from '../../constants/time';
import { insertGap } from '../../domain/layouts/arrangement';
import { BACKUP_DEBOUNCE_MS } from '../../stores/backup/startBackupScheduling';

const [home] = createSampleRecords(TEST_TIMESTAMP);
const [threeItemRecord] = createLargeRecords(1, 3, TEST_TIMESTAMP);

function renderWithDeleted(records, trialAge) {
  const { storageEntries } = createLibraryState([], trialAge);
  return renderApp({
    storageEntries: {
      ...storageEntries,
      ...createDeletedEntries(records, TEST_TIMESTAMP),
    },
  });
}

test('the empty screen says what it will hold', async () => {
  await renderWithDeleted([]);
  await openRecentlyDeleted();
  expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
});

test('a layout deleted with automatic backup on is recovered after a restart', async () => {
  let device = await openSettings();
  const originalRecords = getStoredRecords(device);
  await pressControl('Cloud backup', 'switch');
  await pressControl('Back');
  await deleteLayout('Home');
  await advanceTime(BACKUP_DEBOUNCE_MS);
  device = await restartApp(device);
  await openRecentlyDeleted();
  await pressControl(/^Home/);
  await pressControl(/^Restore/);
  expect(getStoredRecords(device)).toEqual(originalRecords);
});

test('a card counts the items without gaps, and the days left', async () => {
  const device = await renderWithDeleted([insertGap(threeItemRecord, 1).value]);
  await changeDevice(() => advanceClock(device, 7.5 * DAY_MS));
  await openRecentlyDeleted();
  expect(getControl(/, 3 items, 23 days left$/)).toBeOnTheScreen();
});

test('a layout that expires while the screen is open leaves it', async () => {
  const device = await renderWithDeleted([home]);
  await openRecentlyDeleted();
  await changeDevice(() => advanceClock(device, 30 * DAY_MS));
  expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
});

test('Restore after the trial leads to the paywall', async () => {
  const device = await renderWithDeleted([home], 31);
  await openRecentlyDeleted();
  await pressControl(/^Home/);
  await pressControl(/^Restore/);
  expect(getControl(/^Buy/)).toBeOnTheScreen();
  expect(getStoredNames(device)).toEqual([]);
});

test.each([
  ['Remove', 'No layouts'],
  ['Cancel', '1 layout'],
])(
  'Remove for good, answered with %s, leaves %s',
  async (answer, expectedSummary) => {
    const device = await renderWithDeleted([home]);
    await openRecentlyDeleted();
    await pressControl(/^Home/);
    await pressControl('Remove for good');
    await pressControl(answer);
    await restartApp(device);
    await pressControl('Settings');
    expect(getControl(/^Recently deleted/)).toHaveTextContent(
      new RegExp(expectedSummary),
    );
  },
);

test('a failed read can be repeated', async () => {
  const device = await renderWithDeleted([home]);
  device.setState({ storageMode: 'failingReads' });
  await openRecentlyDeleted();
  device.setState({ storageMode: 'working' });
  await pressControl('Try again');
  expect(getControl(/^Home/)).toBeOnTheScreen();
});

test('the end of the list loads further layouts', async () => {
  await renderWithDeleted(createLargeRecords(25, 1, TEST_TIMESTAMP));
  await openRecentlyDeleted();
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await advanceTime();
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(20);
});
