import { createSampleRecords } from '../../../dev/sampleData';
import { failWritesAfter } from '../../../dev/testing/serviceFaults';
import {
  enterForeground,
  getRecords,
  getValue,
  loadDeletedRecords,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { createBackupSnapshot } from '../../domain/backup/backupSchema';
import { deleteItem } from '../../domain/layouts/arrangement';
import { createLayoutRecord } from '../../domain/layouts/layoutRecord';

jest.useFakeTimers();

const [home, work, travel] = createSampleRecords(TEST_TIMESTAMP);
// The backup has an older "Home", another layout named "Work", and "Travel".
const backupRecords = [
  travel,
  deleteItem(home, home.items[0].id),
  createLayoutRecord('Work', home.layout.createdAt),
];
const snapshot = createBackupSnapshot(backupRecords, home.layout.createdAt);

const OPERATION_BY_NAME = {
  save: app => app.items.moveItem(home.layout.id, home.items[2].id, 0),
  create: app => app.layouts.createLayout('Desk'),
  duplicate: app => app.layouts.duplicateLayout(home.layout.id),
  delete: app => app.layouts.deleteLayout(home.layout.id),
  Merge: app => app.restore.mergeBackup(snapshot),
  Replace: app => app.restore.replaceWithBackup(snapshot),
};

describe.each(Object.keys(OPERATION_BY_NAME))('%s', operationName => {
  async function runInterrupted(successCount) {
    const app = await startWithRecords([home, work]);
    const workingStorage = { ...app.services.storage };
    failWritesAfter(app.services.storage, successCount);
    getValue(await OPERATION_BY_NAME[operationName](app));
    await runPendingTasks();
    Object.assign(app.services.storage, workingStorage);
    return app;
  }

  test('changes nothing in storage when its write fails', async () => {
    const restarted = await restartStores(await runInterrupted(0));
    expect(getRecords(restarted)).toEqual([home, work]);
    expect(await loadDeletedRecords(restarted)).toEqual([]);
  });

  test('is stored whole by one write', async () => {
    const app = await runInterrupted(1);
    const restarted = await restartStores(app);
    expect(getRecords(restarted)).toEqual(getRecords(app));
    expect(await loadDeletedRecords(restarted)).toEqual(
      await loadDeletedRecords(app),
    );
  });

  test('is stored by a retry', async () => {
    const app = await runInterrupted(0);
    await enterForeground(app);
    expect(getRecords(await restartStores(app))).toEqual(getRecords(app));
  });
});
