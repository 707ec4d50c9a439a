import { screen } from '@testing-library/react-native';
import {
  deleteLayout,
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
import { getCloudNames } from '../../../dev/testing/startStores';
import { BACKUP_DEBOUNCE_MS } from '../../stores/backup/startBackupScheduling';

function openAndroidSettings(deviceState = {}) {
  return openSettings({ model: 'android', ...deviceState });
}

test('the first backup asks for a file and writes it', async () => {
  const device = await openAndroidSettings();
  await pressBackUpNow();
  await pressControl(/^Create a new file/);
  expect(getControl(/^Backup file/)).toHaveTextContent(/Pegboard backup\.json/);
  expect(getCloudNames(device)).toEqual(SAMPLE_NAMES);
});

test('the first restore opens an existing document', async () => {
  await openAndroidSettings({ cloudFile: OTHER_BACKUP });
  await pressRestore();
  expect(screen.getByText('2 layouts · 6 items')).toBeOnTheScreen();
});

test('the backup resumes when a lost document is chosen again', async () => {
  const device = await openAndroidSettings({
    documentName: 'Old.json',
    cloudMode: 'accessLost',
  });
  await pressBackUpNow();
  await pressControl('Choose a file');
  await pressControl(/^Use an existing file/);
  expect(getCloudNames(device)).toEqual(SAMPLE_NAMES);
});

test('an offline backup does not ask for another file', async () => {
  await openAndroidSettings({ documentName: 'Old.json', isAirplaneMode: true });
  await pressBackUpNow();
  expect(screen.getByText('Backup will run when online')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a file')).toBeNull();
});

describe('Create a new file, after a backup to another one', () => {
  let device;

  async function createFile() {
    await pressControl(/^Backup file/);
    await pressControl(/^Create a new file/);
  }

  beforeEach(async () => {
    device = await openAndroidSettings({ documentName: 'Old.json' });
    await pressBackUpNow();
  });

  test('writes it, although automatic backup is off', async () => {
    await createFile();
    expect(getCloudNames(device)).toEqual(SAMPLE_NAMES);
  });

  test('does not show the old date while it is unwritten', async () => {
    device.setState({ isAirplaneMode: true });
    await createFile();
    expect(screen.queryByText(/^Last backup/)).toBeNull();
  });
});

test('the start after a process that ended during a write writes the file again', async () => {
  const device = await openAndroidSettings({
    documentName: 'Old.json',
    cloudMode: 'interruptedWrite',
  });
  await pressBackUpNow();
  expect(
    getCloudNames(await restartApp(device, { cloudMode: 'working' })),
  ).toEqual(SAMPLE_NAMES);
});

describe('turning on backup on a new device', () => {
  async function chooseExistingFile(deviceState) {
    const device = await openAndroidSettings({
      cloudFile: OTHER_BACKUP,
      ...deviceState,
    });
    await pressControl('Cloud backup', 'switch');
    await pressControl(/^Use an existing file/);
    return device;
  }

  test('offers to restore the existing file into an empty library', async () => {
    await chooseExistingFile({ storageEntries: {} });
    expect(screen.getByText('2 layouts · 6 items')).toBeOnTheScreen();
  });

  test('asks what to do with the existing file when there are layouts', async () => {
    const device = await chooseExistingFile({});
    expect(getControl('Restore it')).toBeOnTheScreen();
    expect(device.getState().cloudFile).toBe(OTHER_BACKUP);
  });

  test('with a new file keeps backing up', async () => {
    const device = await openAndroidSettings();
    await pressControl('Cloud backup', 'switch');
    await pressControl(/^Create a new file/);
    await pressControl('Back');
    await deleteLayout('Home');
    await advanceTime(BACKUP_DEBOUNCE_MS);
    expect(getCloudNames(device)).toEqual(['Work', 'Travel']);
  });
});
