import { advanceClock } from '../../../dev/fakes/fakeClock';
import {
  createBackupJson,
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import { delayNextResult } from '../../../dev/testing/serviceFaults';
import {
  getNames,
  getRecords,
  loadDeletedRecords,
  mergeCloudFile,
  replaceWithCloudFile,
  restartStores,
  startWithRecords,
} from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import { DAY_MS, RECENTLY_DELETED_DAY_COUNT } from '../../constants/time';
import { deleteItem } from '../../domain/layouts/arrangement';

jest.useFakeTimers();

const [home, work, travel] = createSampleRecords(TEST_TIMESTAMP);
const [desk] = createLargeRecords(1, 2, TEST_TIMESTAMP);
const olderHome = deleteItem(home, home.items[0].id);
// Replace adds Travel, keeps Work, overwrites Home and removes the fourth layout.
const cloudFile = createBackupJson([travel, work, olderHome], TEST_TIMESTAMP);
const previousRecords = [home, work, desk];

describe('after a Replace', () => {
  let app;

  beforeEach(async () => {
    app = await startWithRecords(previousRecords, {
      cloudFile,
      purchaseStatus: 'purchased',
    });
    await replaceWithCloudFile(app);
  });

  test('Recently deleted holds exactly what it removed or overwrote', async () => {
    expect(await loadDeletedRecords(await restartStores(app))).toEqual([
      home,
      desk,
    ]);
  });

  test('the undo stores the previous library again', async () => {
    await app.restore.undoReplace();
    expect(getRecords(await restartStores(app))).toEqual(previousRecords);
  });

  test('the undo works after a restart', async () => {
    app = await restartStores(app);
    await app.restore.undoReplace();
    expect(getRecords(app)).toEqual(previousRecords);
  });

  test('the undo works after its entries in Recently deleted have expired', async () => {
    advanceClock(app.device, 2 * RECENTLY_DELETED_DAY_COUNT * DAY_MS);
    app = await restartStores(app);
    await app.restore.undoReplace();
    expect(getRecords(app)).toEqual(previousRecords);
  });

  test('the undo works after a merge that changed nothing', async () => {
    await mergeCloudFile(app);
    await app.restore.undoReplace();
    expect(getRecords(app)).toEqual(previousRecords);
  });

  test('the undo leaves in Recently deleted only what it removed or overwrote itself', async () => {
    await app.restore.undoReplace();
    expect(await loadDeletedRecords(app)).toEqual([travel, olderHome]);
  });

  test('of two simultaneous undos, only the first applies', async () => {
    const results = await Promise.all([
      app.restore.undoReplace(),
      app.restore.undoReplace(),
    ]);
    expect(results.map(result => result.ok)).toEqual([true, false]);
  });

  test('an edit ends the undo, which would lose it, also across a restart', async () => {
    app.layouts.createLayout('Desk');
    app = await restartStores(app);
    expect((await app.restore.undoReplace()).ok).toBe(false);
  });

  test('an edit made while the undo reads storage is kept', async () => {
    app = await restartStores(app);
    const releaseRead = delayNextResult(app.services.storage, 'getMany');
    const request = app.restore.undoReplace();
    app.layouts.createLayout('Desk');
    releaseRead();
    await request;
    expect(getNames(app)).toEqual(['Travel', 'Work', 'Home', 'Desk']);
  });

  test('removing a replaced layout for good ends the undo', () => {
    app.recentlyDeleted.removeEntries([
      app.recentlyDeleted.getState().entries[0].id,
    ]);
    expect(app.restore.getState().replaceUndo).toBeNull();
  });

  test('an undo whose read fails can be repeated', async () => {
    app = await restartStores(app);
    jest
      .spyOn(app.services.storage, 'getMany')
      .mockRejectedValueOnce(new Error('read failed'));
    await app.restore.undoReplace();
    await app.restore.undoReplace();
    expect(getRecords(app)).toEqual(previousRecords);
  });
});

test('the Replace of a full library can be undone although Recently deleted was in use', async () => {
  const records = createLargeRecords(MAX_LAYOUT_COUNT, 1, TEST_TIMESTAMP);
  let app = await startWithRecords([...records, desk], { cloudFile });
  app.layouts.deleteLayout(desk.layout.id);
  await replaceWithCloudFile(app);
  app = await restartStores(app);
  await app.restore.undoReplace();
  expect(getRecords(app)).toEqual(records);
});

test('Replace is refused when Recently deleted could not hold the library', async () => {
  const app = await startWithRecords(
    createLargeRecords(MAX_LAYOUT_COUNT + 1, 0, TEST_TIMESTAMP),
    { cloudFile },
  );
  await expect(replaceWithCloudFile(app)).rejects.toThrow(
    'more than 100 layouts',
  );
});
