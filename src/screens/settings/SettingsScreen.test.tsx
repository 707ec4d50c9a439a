import { screen } from '@testing-library/react-native';
import {
  changeDevice,
  getControl,
  getStoredRecords,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createBackupJson, createLargeRecords } from '../../../dev/sampleData';
import { createSampleState } from '../../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { DAY_MS } from '../../constants/time';

const OTHER_BACKUP = createBackupJson(
  createLargeRecords(2, 3, TEST_TIMESTAMP),
  TEST_TIMESTAMP - DAY_MS,
);
const RESTORE = /Replace or merge/;

async function openSettings(deviceState = {}) {
  const device = await renderApp({ ...createSampleState(), ...deviceState });
  await pressControl('Settings');
  return device;
}

test('Back up now shows the time of the backup', async () => {
  await openSettings();
  await pressControl(/^Back up now/);
  expect(
    screen.getByText('Last backup: Jan 12, 2027 at 10:41'),
  ).toBeOnTheScreen();
});

test('Back up now works after the trial', async () => {
  const device = await openSettings(createSampleState('ios', 31));
  await pressControl(/^Back up now/);
  expect(JSON.parse(device.getState().cloudFile).layouts).toHaveLength(3);
});

test('a cloud drive that is off has its own message', async () => {
  await openSettings({ cloudMode: 'driveUnavailable' });
  await pressControl(/^Back up now/);
  expect(screen.getByText(/^iCloud Drive is off/)).toBeOnTheScreen();
});

test('the offline message goes away once the retry succeeds', async () => {
  const device = await openSettings({ isAirplaneMode: true });
  await pressControl(/^Back up now/);
  expect(screen.getByText('Backup will run when online')).toBeOnTheScreen();
  device.setState({ isAirplaneMode: false });
  await changeDevice(device.events.foreground.emit);
  expect(screen.queryByText('Backup will run when online')).toBeNull();
});

test("another device's backup is overwritten only after a question", async () => {
  const device = await openSettings({ cloudFile: OTHER_BACKUP });
  await pressControl(/^Back up now/);
  expect(device.getState().cloudFile).toBe(OTHER_BACKUP);
  await pressControl('Overwrite');
  expect(JSON.parse(device.getState().cloudFile).layouts).toHaveLength(3);
});

test('the layouts list says when automatic backup is waiting for the user', async () => {
  await openSettings({ cloudFile: OTHER_BACKUP });
  await pressControl('Cloud backup', 'switch');
  await pressControl('Back');
  expect(
    screen.getByText('Your layouts aren’t being backed up.'),
  ).toBeOnTheScreen();
});

test("Restore shows the backup's counts and date first", async () => {
  await openSettings({ cloudFile: OTHER_BACKUP });
  await pressControl(RESTORE);
  expect(screen.getByText('2 layouts · 6 items')).toBeOnTheScreen();
  expect(screen.getByText('Jan 11, 2027 at 10:41')).toBeOnTheScreen();
});

test('Merge reports how many layouts it added', async () => {
  await openSettings({ cloudFile: OTHER_BACKUP });
  await pressControl(RESTORE);
  await pressControl(/^Merge/);
  expect(screen.getByText('Added 2 layouts')).toBeOnTheScreen();
});

test('Undo restore brings back the replaced layouts', async () => {
  const device = await openSettings({ cloudFile: OTHER_BACKUP });
  const originalRecords = getStoredRecords(device);
  await pressControl(RESTORE);
  await pressControl(/^Replace/);
  expect(getStoredRecords(device)).toHaveLength(2);
  await pressControl(/^Undo restore/);
  expect(getStoredRecords(device)).toEqual(originalRecords);
});

test('a truncated backup is refused with its cause', async () => {
  await openSettings({ cloudFile: OTHER_BACKUP.slice(0, 100) });
  await pressControl(RESTORE);
  expect(screen.getByText(/cut short/)).toBeOnTheScreen();
});

test('Restore purchase updates the purchase status', async () => {
  await openSettings({ purchaseStatus: 'ownedElsewhere' });
  await pressControl('Restore purchase');
  expect(screen.getByText('Unlocked forever')).toBeOnTheScreen();
});

test("Widgets help names the user's own layouts", async () => {
  await openSettings();
  await pressControl('Widgets help');
  expect(getControl('Widgets help', 'heading')).toBeOnTheScreen();
  expect(
    screen.getAllByText('Travel', { includeHiddenElements: true }),
  ).toHaveLength(2);
});

test("a deferred backup that finds another device's backup says so", async () => {
  const device = await openSettings({
    cloudFile: OTHER_BACKUP,
    isAirplaneMode: true,
  });
  await pressControl(/^Back up now/);
  device.setState({ isAirplaneMode: false });
  await changeDevice(device.events.foreground.emit);
  expect(screen.getByText(/^Nothing was backed up/)).toBeOnTheScreen();
});
