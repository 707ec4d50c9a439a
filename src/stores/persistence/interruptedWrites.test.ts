import { createSampleRecords } from '../../../dev/sampleData';
import { failWritesAfter } from '../../../dev/testing/serviceFaults';
import {
  enterForeground,
  getRecords,
  getValue,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import {
  createBackupSnapshot,
  getBackupRecords,
} from '../../domain/backup/backupSnapshot';
import { deleteItem } from '../../domain/layouts/arrangement';
import { getLayoutContentKey } from '../../domain/layouts/contentKey';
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
  'Replace and Undo': async app => {
    await app.restore.replaceWithBackup(snapshot);
    return app.restore.undoReplace();
  },
};

/** Runs the operation once per storage call, with that call and all later ones failing. */
async function* generateInterruptedRuns(operationName) {
  for (let successCount = 0; ; successCount++) {
    const app = await startWithRecords([home, work]);
    const workingStorage = { ...app.services.storage };
    failWritesAfter(app.services.storage, successCount);
    getValue(await OPERATION_BY_NAME[operationName](app));
    await runPendingTasks();
    if (!app.recordStorage.getState().hasWriteFailure) {
      return;
    }
    Object.assign(app.services.storage, workingStorage);
    yield app;
  }
}

function getContentKeys(records) {
  return records.map(record => record.layout.id + getLayoutContentKey(record));
}

describe.each(Object.keys(OPERATION_BY_NAME))(
  'a failure at each storage call of %s',
  operationName => {
    test('leaves every layout of the previous or of the next library after a restart', async () => {
      expect.hasAssertions();
      for await (const app of generateInterruptedRuns(operationName)) {
        const loaded = getRecords(await restartStores(app));
        const loadedIds = loaded.map(record => record.layout.id);
        const libraries = [[home, work], getRecords(app), backupRecords];
        const completeLibraries = libraries.filter(library =>
          library.every(record => loadedIds.includes(record.layout.id)),
        );
        expect(completeLibraries).not.toEqual([]);
        expect(getContentKeys(libraries.flat())).toEqual(
          expect.arrayContaining(getContentKeys(loaded)),
        );
      }
    });

    test('leaves a library whose backup can be restored', async () => {
      expect.hasAssertions();
      for await (const app of generateInterruptedRuns(operationName)) {
        const restarted = await restartStores(app);
        await restarted.backup.backUpNow();
        expect(
          getBackupRecords(getValue(await restarted.restore.readBackup())),
        ).toEqual(getRecords(restarted));
      }
    });

    test('is repaired by a retry', async () => {
      expect.hasAssertions();
      for await (const app of generateInterruptedRuns(operationName)) {
        await enterForeground(app);
        expect(getRecords(await restartStores(app))).toEqual(getRecords(app));
      }
    });
  },
);
