import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { advanceClock } from '../../dev/fakes/fakeClock';
import { createLargeRecords, createSampleRecords } from '../../dev/sampleData';
import {
  enterForeground,
  getNames,
  getPublishedSnapshot,
  getRecords,
  getValue,
  loadDeletedRecords,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import {
  MAX_DELETED_LAYOUT_COUNT,
  MAX_LAYOUT_COUNT,
} from '../constants/limits';
import { DAY_MS, RECENTLY_DELETED_DAY_COUNT } from '../constants/time';
import { createBackupSnapshot } from '../domain/backup/backupSchema';
import { getLayoutContentKey } from '../domain/layouts/contentKey';
import { loadStores } from './loadStores';
import { DELETED_LAYOUT_KEY_PREFIX } from './recentlyDeletedStore';

jest.useFakeTimers();

const [home, work, travel] = createSampleRecords(TEST_TIMESTAMP);
const RETENTION_MS = RECENTLY_DELETED_DAY_COUNT * DAY_MS;

function getDeletedKeys(app) {
  return Object.keys(app.device.getState().storageEntries).filter(key =>
    key.startsWith(DELETED_LAYOUT_KEY_PREFIX),
  );
}

describe('a deleted layout', () => {
  let app;
  let entryId;

  beforeEach(async () => {
    app = await startWithRecords([home, work, travel]);
    entryId = getValue(app.layouts.deleteLayout(work.layout.id));
    await runPendingTasks();
  });

  test('is whole after a restart', async () => {
    expect(await loadDeletedRecords(await restartStores(app))).toEqual([work]);
  });

  test('is restored unchanged at its index', async () => {
    app.layouts.restoreLayout(entryId);
    expect(getRecords(await restartStores(app))).toEqual([home, work, travel]);
  });

  test('is published under its own ID when restored, so that its widgets return', async () => {
    app.layouts.restoreLayout(entryId);
    await runPendingTasks();
    expect(getPublishedSnapshot(app).layouts[1].id).toBe(work.layout.id);
  });

  test('leaves Recently deleted when it is restored', async () => {
    app.layouts.restoreLayout(entryId);
    await runPendingTasks();
    expect(getDeletedKeys(app)).toEqual([]);
  });

  test('cannot be restored twice', () => {
    app.layouts.restoreLayout(entryId);
    expect(app.layouts.restoreLayout(entryId).reason).toMatch(
      'no longer in Recently deleted',
    );
  });

  test('takes the copy name when its name is in use', () => {
    app.layouts.renameLayout(travel.layout.id, 'work');
    app.layouts.restoreLayout(entryId);
    expect(getNames(app)).toEqual(['Home', 'Work copy', 'work']);
  });

  test('is restored as a copy when its ID is in use', () => {
    app.restore.mergeBackup(
      createBackupSnapshot([work], work.layout.createdAt),
    );
    app.layouts.restoreLayout(entryId);
    const copy = getRecords(app)[1];
    expect(copy.layout.id).not.toBe(work.layout.id);
    expect(getLayoutContentKey(copy)).toBe(getLayoutContentKey(work));
  });

  test('leaves storage when it is removed for good', async () => {
    app.recentlyDeleted.removeEntries([entryId]);
    await runPendingTasks();
    expect(getDeletedKeys(app)).toEqual([]);
  });

  test.each([
    [RETENTION_MS - 1, 1],
    [RETENTION_MS, 0],
    [-RETENTION_MS, 1],
  ])('after %i ms has %i records in storage', async (ageMs, expectedCount) => {
    advanceClock(app.device, ageMs);
    await enterForeground(app);
    expect(getDeletedKeys(app)).toHaveLength(expectedCount);
  });

  test('is not read at the start', async () => {
    const services = createFakeServices(app.device);
    const getMany = jest.spyOn(services.storage, 'getMany');
    await loadStores(services);
    expect(getMany.mock.calls.flat(2)).not.toContain(getDeletedKeys(app)[0]);
  });

  test('is not written again by an edit', async () => {
    const setMany = jest.spyOn(app.services.storage, 'setMany');
    app.layouts.renameLayout(home.layout.id, 'Cabin');
    await runPendingTasks();
    expect(setMany.mock.calls.flat().flatMap(Object.keys)).toEqual([
      `layout:${home.layout.id}`,
    ]);
  });

  test('whose record is unreadable leaves the list without counting as an unreadable layout', async () => {
    app.device.setState(state => ({
      storageEntries: {
        ...state.storageEntries,
        [getDeletedKeys(app)[0]]: '{',
      },
    }));
    app = await restartStores(app);
    await loadDeletedRecords(app);
    expect(app.recentlyDeleted.getState().entries).toEqual([]);
    expect(app.recordStorage.getState().unreadableKeys).toEqual([]);
  });
});

test('only the latest 100 layouts are kept, also across a restart', async () => {
  const records = createLargeRecords(
    MAX_DELETED_LAYOUT_COUNT,
    0,
    TEST_TIMESTAMP,
  );
  let app = await startWithRecords([...records, home]);
  records.forEach(record => app.layouts.deleteLayout(record.layout.id));
  app = await restartStores(app);
  app.layouts.deleteLayout(home.layout.id);
  expect(await loadDeletedRecords(await restartStores(app))).toEqual(
    [...records.slice(1), home].reverse(),
  );
});

test('a restore past the layout limit is refused and keeps the entry', async () => {
  const app = await startWithRecords([
    ...createLargeRecords(MAX_LAYOUT_COUNT - 1, 0, TEST_TIMESTAMP),
    home,
  ]);
  const entryId = getValue(app.layouts.deleteLayout(home.layout.id));
  app.layouts.createLayout('Desk');
  expect(app.layouts.restoreLayout(entryId).reason).toMatch(
    'up to 100 layouts',
  );
  expect(await loadDeletedRecords(app)).toEqual([home]);
});
