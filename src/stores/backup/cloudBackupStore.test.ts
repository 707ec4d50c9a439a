import { advanceClock } from '../../../dev/fakes/fakeClock';
import { createSampleRecords } from '../../../dev/sampleData';
import {
  delayNextResult,
  failWritesAfter,
} from '../../../dev/testing/serviceFaults';
import {
  enterForeground,
  getCloudNames,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { CLOUD_TIMEOUT_MS } from './cloudFile';
import {
  BACKUP_DEBOUNCE_MS,
  FAILURE_RETRY_DELAY_MS,
} from './startBackupScheduling';

jest.useFakeTimers();

const [home, work] = createSampleRecords(TEST_TIMESTAMP);
let app;

function renameHome(name) {
  advanceClock(app.device);
  app.layouts.renameLayout(home.layout.id, name);
  return runPendingTasks(BACKUP_DEBOUNCE_MS);
}

beforeEach(async () => {
  app = await startWithRecords([home, work]);
});
afterEach(() => jest.restoreAllMocks());

describe('Back up now', () => {
  test('writes the library and records the time', async () => {
    await app.backup.backUpNow();
    expect(getCloudNames(app.device)).toEqual(['Home', 'Work']);
    expect(app.backup.getState().settings.lastBackupAt).toBe(
      '2027-01-12T09:41:00.000Z',
    );
  });

  test('offline fails with its code', async () => {
    app.device.setState({ isAirplaneMode: true });
    await app.backup.backUpNow();
    expect(app.backup.getState().failureCode).toBe('offline');
  });

  test('times out when the cloud does not answer', async () => {
    app.device.setState({ cloudMode: 'slow' });
    app.backup.backUpNow();
    await runPendingTasks(CLOUD_TIMEOUT_MS);
    expect(app.backup.getState()).toMatchObject({
      isBackingUp: false,
      failureCode: 'timeout',
    });
  });

  test.each([
    ['driveUnavailable', 'drive_unavailable'],
    ['accessLost', 'access_lost'],
    ['full', 'storage_full'],
    ['readBackMismatch', 'verification_failed'],
  ])(
    'with cloudMode %s fails with the code %s',
    async (cloudMode, expectedCode) => {
      app.device.setState({ cloudMode });
      await app.backup.backUpNow();
      expect(app.backup.getState().failureCode).toBe(expectedCode);
    },
  );

  test('is retried on foreground', async () => {
    app.device.setState({ isAirplaneMode: true });
    await app.backup.backUpNow();
    app.device.setState({ isAirplaneMode: false });
    await enterForeground(app);
    expect(getCloudNames(app.device)).toEqual(['Home', 'Work']);
    expect(app.backup.getState().failureCode).toBeNull();
  });

  test('logs the cause of a failure', async () => {
    app.device.setState({ cloudMode: 'full' });
    await app.backup.backUpNow();
    expect(app.device.loggedErrors).toMatchObject([
      { cause: { code: 'storage_full' } },
    ]);
  });

  test('is retried while the app stays open', async () => {
    app.device.setState({ cloudMode: 'readBackMismatch' });
    await app.backup.backUpNow();
    app.device.setState({ cloudMode: 'working' });
    await runPendingTasks(FAILURE_RETRY_DELAY_MS);
    expect(getCloudNames(app.device)).toEqual(['Home', 'Work']);
  });

  test('is not retried once it is cancelled', async () => {
    app.device.setState({ isAirplaneMode: true });
    await app.backup.backUpNow();
    app.backup.cancelRequest();
    app.device.setState({ isAirplaneMode: false });
    await restartStores(app);
    expect(getCloudNames(app.device)).toBeUndefined();
  });

  test('is retried after a restart', async () => {
    app.device.setState({ isAirplaneMode: true });
    await app.backup.backUpNow();
    app.device.setState({ isAirplaneMode: false });
    await restartStores(app);
    expect(getCloudNames(app.device)).toEqual(['Home', 'Work']);
  });

  test('works while storage rejects writes', async () => {
    app.device.setState({ storageMode: 'failingWrites' });
    await renameHome('Cabin');
    await app.backup.backUpNow();
    expect(getCloudNames(app.device)).toEqual(['Cabin', 'Work']);
  });

  test('during an earlier backup writes the latest state', async () => {
    const releaseWrite = delayNextResult(app.services.backupStore, 'write');
    app.backup.backUpNow();
    await runPendingTasks();
    await renameHome('Cabin');
    const request = app.backup.backUpNow();
    releaseWrite();
    await request;
    expect(getCloudNames(app.device)).toEqual(['Cabin', 'Work']);
  });
});

test('nothing is uploaded while automatic backup is off', async () => {
  await renameHome('Cabin');
  await enterForeground(app);
  expect(getCloudNames(app.device)).toBeUndefined();
});

test('nothing is uploaded when automatic backup is turned off during the cloud check', async () => {
  const releaseCheck = delayNextResult(app.services.backupStore, 'exists');
  app.backup.setAutomatic(true);
  await runPendingTasks();
  const request = app.backup.setAutomatic(false);
  releaseCheck();
  await request;
  expect(getCloudNames(app.device)).toBeUndefined();
});

describe('automatic backup', () => {
  beforeEach(() => app.backup.setAutomatic(true));

  test('runs when it is turned on', () => {
    expect(getCloudNames(app.device)).toEqual(['Home', 'Work']);
  });

  test('runs once for edits in quick succession', async () => {
    const write = jest.spyOn(app.services.backupStore, 'write');
    app.layouts.renameLayout(work.layout.id, 'Office');
    await runPendingTasks(BACKUP_DEBOUNCE_MS - 1);
    await renameHome('Cabin');
    expect(getCloudNames(app.device)).toEqual(['Cabin', 'Office']);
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
    expect(getCloudNames(app.device)).toEqual(['Cabin', 'Work']);
  });

  test('runs at the next start when the process ends after the first write of an edit', async () => {
    await runPendingTasks();
    failWritesAfter(app.services.storage, 1);
    app.layouts.renameLayout(home.layout.id, 'Cabin');
    await restartStores(app);
    expect(getCloudNames(app.device)).toEqual(['Cabin', 'Work']);
  });

  test('does not parse a file that this install wrote, after a restart either', async () => {
    app = await restartStores(app);
    const { cloudFile } = app.device.getState();
    const parse = jest.spyOn(JSON, 'parse');
    await renameHome('Cabin');
    expect(parse).not.toHaveBeenCalledWith(cloudFile);
  });

  test.each([0, 1, 30, 400])(
    'writes again a file that its interrupted write cut off after %i characters',
    async length => {
      delayNextResult(app.services.backupStore, 'write');
      await renameHome('Cabin');
      app.device.setState(state => ({
        cloudFile: state.cloudFile.slice(0, length),
      }));
      await restartStores(app);
      expect(getCloudNames(app.device)).toEqual(['Cabin', 'Work']);
    },
  );

  test('recognizes its own file after another program reformatted it', async () => {
    app.device.setState(state => ({
      cloudFile: JSON.stringify(JSON.parse(state.cloudFile), null, 2),
    }));
    await renameHome('Cabin');
    expect(getCloudNames(app.device)).toEqual(['Cabin', 'Work']);
  });

  test('has no failure once it is paused by an empty library', async () => {
    app.device.setState({ cloudMode: 'full' });
    await renameHome('Cabin');
    app.layouts.deleteLayout(home.layout.id);
    app.layouts.deleteLayout(work.layout.id);
    await runPendingTasks(BACKUP_DEBOUNCE_MS);
    expect(app.backup.getState().failureCode).toBeNull();
  });

  test('runs again for an edit made during a write', async () => {
    const releaseWrite = delayNextResult(app.services.backupStore, 'write');
    await renameHome('One');
    await renameHome('Two');
    releaseWrite();
    await runPendingTasks();
    expect(getCloudNames(app.device)).toEqual(['Two', 'Work']);
  });

  test('recognizes its own write that timed out but reached the cloud', async () => {
    delayNextResult(app.services.backupStore, 'write');
    await renameHome('One');
    await runPendingTasks(CLOUD_TIMEOUT_MS);
    await renameHome('Two');
    expect(getCloudNames(app.device)).toEqual(['Two', 'Work']);
  });

  test('recognizes its own write during which the app was stopped', async () => {
    delayNextResult(app.services.backupStore, 'write');
    await renameHome('One');
    app = await restartStores(app);
    await renameHome('Two');
    expect(getCloudNames(app.device)).toEqual(['Two', 'Work']);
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
    expect(getCloudNames(app.device)).toEqual(['Two', 'Work']);
  });
});

test('entering the background starts a debounced backup at once', async () => {
  await app.backup.setAutomatic(true);
  app.layouts.renameLayout(home.layout.id, 'House');
  app.device.events.background.emit();
  await runPendingTasks();
  expect(getCloudNames(app.device)).toEqual(['House', 'Work']);
});
