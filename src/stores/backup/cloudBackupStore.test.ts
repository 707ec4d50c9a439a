import { advanceClock } from '../../../dev/fakes/fakeClock';
import { createSampleRecords } from '../../../dev/sampleData';
import { delayNextResult } from '../../../dev/testing/serviceFaults';
import {
  enterForeground,
  getRecords,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { BACKUP_RETRY_MESSAGE } from '../../domain/backup/backupMessages';
import { BACKUP_DEBOUNCE_MS } from '../startSynchronization';
import { CLOUD_TIMEOUT_MS } from './cloudBackupStore';

jest.useFakeTimers();

const [home, work] = createSampleRecords(TEST_TIMESTAMP);
let app;

function getCloudNames() {
  const backup = JSON.parse(app.device.getState().cloudFile);
  return backup?.layouts.map(layout => layout.name);
}

function renameHome(name) {
  advanceClock(app.device);
  app.layouts.renameLayout(home.layout.id, name);
  return runPendingTasks(BACKUP_DEBOUNCE_MS);
}

beforeEach(async () => {
  app = await startWithRecords([home, work]);
});

describe('Back up now', () => {
  test('writes the library and records the time', async () => {
    await app.backup.backUpNow();
    expect(getCloudNames()).toEqual(['Home', 'Work']);
    expect(app.backup.getState().settings.lastBackupAt).toBe(
      '2027-01-12T09:41:00.000Z',
    );
  });

  test('offline says that the backup will run later, and keeps the layouts', async () => {
    app.device.setState({ isAirplaneMode: true });
    await app.backup.backUpNow();
    expect(app.backup.getState().failureMessage).toBe(
      'Backup will run when online',
    );
    expect(getRecords(await restartStores(app))).toEqual([home, work]);
  });

  test('times out when the cloud does not answer', async () => {
    app.device.setState({ cloudMode: 'slow' });
    app.backup.backUpNow();
    await runPendingTasks(CLOUD_TIMEOUT_MS);
    expect(app.backup.getState()).toMatchObject({
      isBackingUp: false,
      failureMessage: BACKUP_RETRY_MESSAGE,
    });
  });

  test.each([
    ['driveUnavailable', 'iCloud Drive is off'],
    ['accessLost', 'Choose it again'],
  ])('with cloudMode %s has its own message', async (cloudMode, message) => {
    app.device.setState({ cloudMode });
    await app.backup.backUpNow();
    expect(app.backup.getState().failureMessage).toMatch(message);
  });

  test('is retried on foreground', async () => {
    app.device.setState({ isAirplaneMode: true });
    await app.backup.backUpNow();
    app.device.setState({ isAirplaneMode: false });
    await enterForeground(app);
    expect(getCloudNames()).toEqual(['Home', 'Work']);
    expect(app.backup.getState().failureMessage).toBeNull();
  });

  test('is retried after a restart', async () => {
    app.device.setState({ isAirplaneMode: true });
    await app.backup.backUpNow();
    app.device.setState({ isAirplaneMode: false });
    await restartStores(app);
    expect(getCloudNames()).toEqual(['Home', 'Work']);
  });

  test('works while storage rejects writes', async () => {
    app.device.setState({ storageMode: 'failingWrites' });
    await renameHome('Cabin');
    await app.backup.backUpNow();
    expect(getCloudNames()).toEqual(['Cabin', 'Work']);
  });

  test('during an earlier backup writes the latest state', async () => {
    const releaseWrite = delayNextResult(app.services.backupStore, 'write');
    app.backup.backUpNow();
    await runPendingTasks();
    await renameHome('Cabin');
    const request = app.backup.backUpNow();
    releaseWrite();
    await request;
    expect(getCloudNames()).toEqual(['Cabin', 'Work']);
  });
});

test('nothing is uploaded while automatic backup is off', async () => {
  await renameHome('Cabin');
  await enterForeground(app);
  expect(getCloudNames()).toBeUndefined();
});

test('nothing is uploaded when automatic backup is turned off during the cloud check', async () => {
  const releaseCheck = delayNextResult(app.services.backupStore, 'exists');
  app.backup.setAutomatic(true);
  await runPendingTasks();
  const request = app.backup.setAutomatic(false);
  releaseCheck();
  await request;
  expect(getCloudNames()).toBeUndefined();
});

describe('automatic backup', () => {
  beforeEach(() => app.backup.setAutomatic(true));

  test('runs when it is turned on', () => {
    expect(getCloudNames()).toEqual(['Home', 'Work']);
  });

  test('runs once for edits in quick succession', async () => {
    const write = jest.spyOn(app.services.backupStore, 'write');
    app.layouts.renameLayout(work.layout.id, 'Office');
    await runPendingTasks(BACKUP_DEBOUNCE_MS - 1);
    await renameHome('Cabin');
    expect(getCloudNames()).toEqual(['Cabin', 'Office']);
    expect(write).toHaveBeenCalledTimes(1);
  });

  test('does not run on foreground when nothing changed', async () => {
    const write = jest.spyOn(app.services.backupStore, 'write');
    await enterForeground(app);
    expect(write).not.toHaveBeenCalled();
  });

  test('runs after a restart that preceded the debounce', async () => {
    app.layouts.renameLayout(home.layout.id, 'Cabin');
    await restartStores(app);
    expect(getCloudNames()).toEqual(['Cabin', 'Work']);
  });

  test('runs again for an edit made during a write', async () => {
    const releaseWrite = delayNextResult(app.services.backupStore, 'write');
    await renameHome('One');
    await renameHome('Two');
    releaseWrite();
    await runPendingTasks();
    expect(getCloudNames()).toEqual(['Two', 'Work']);
  });

  test('recognizes its own write that timed out but reached the cloud', async () => {
    delayNextResult(app.services.backupStore, 'write');
    await renameHome('One');
    await runPendingTasks(CLOUD_TIMEOUT_MS);
    await renameHome('Two');
    expect(getCloudNames()).toEqual(['Two', 'Work']);
  });

  test('recognizes its own write during which the app was stopped', async () => {
    delayNextResult(app.services.backupStore, 'write');
    await renameHome('One');
    app = await restartStores(app);
    await renameHome('Two');
    expect(getCloudNames()).toEqual(['Two', 'Work']);
  });

  test('recognizes an unconfirmed write after a later one failed', async () => {
    delayNextResult(app.services.backupStore, 'write');
    await renameHome('One');
    await runPendingTasks(CLOUD_TIMEOUT_MS);
    jest
      .spyOn(app.services.backupStore, 'write')
      .mockRejectedValueOnce(new Error('write failed'));
    await renameHome('Two');
    await enterForeground(app);
    expect(getCloudNames()).toEqual(['Two', 'Work']);
  });
});

test('entering the background starts a debounced backup at once', async () => {
  await app.backup.setAutomatic(true);
  app.layouts.renameLayout(home.layout.id, 'House');
  app.device.events.background.emit();
  await runPendingTasks();
  expect(getCloudNames()).toEqual(['House', 'Work']);
});
