import fc from 'fast-check';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import {
  createBackupJson,
  createLayoutEntries,
  createSampleRecords,
} from '../../../dev/sampleData';
import { libraryArbitrary } from '../../../dev/testing/arbitraries';
import {
  applyEdit,
  libraryEditsArbitrary,
} from '../../../dev/testing/editArbitraries';
import {
  getNames,
  getRecords,
  mergeCloudFile,
  replaceWithCloudFile,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { replaceItems } from '../../domain/layouts/layoutRecord';
import { BACKUP_DEBOUNCE_MS } from '../backup/startBackupScheduling';
import { loadStores } from '../loadStores';
import { READ_TIMEOUT_MS } from './recordStorage';

jest.useFakeTimers();

const [home, work, travel] = createSampleRecords(TEST_TIMESTAMP);
const homeKey = `layout:${home.layout.id}`;

test('whatever the app writes is loaded again unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(
      libraryArbitrary,
      libraryEditsArbitrary,
      async (records, edits) => {
        const app = await startWithRecords(records);
        edits.forEach(edit => applyEdit(app, edit));
        await app.backup.backUpNow();
        await app.purchase.purchaseUnlock();
        const restarted = await restartStores(app);
        expect(restarted.recordStorage.getState().unreadableKeys).toEqual([]);
        expect(getRecords(restarted)).toEqual(getRecords(app));
        expect(restarted.backup.getState()).toEqual(app.backup.getState());
      },
    ),
  );
});

test.each([
  [
    'an item edit',
    app =>
      app.items.updateItem(home.layout.id, {
        ...home.items[0],
        title: 'Today',
      }),
  ],
  ['a reorder', app => app.items.moveItem(home.layout.id, home.items[2].id, 0)],
  [
    'a style change',
    app => app.layouts.updateSettings(home.layout.id, { iconSize: 50 }),
  ],
  ['a rename', app => app.layouts.renameLayout(home.layout.id, 'Cabin')],
  ['Uniform Icon Style', app => app.items.applyUniformStyle(home.layout.id)],
])('%s writes exactly one record', async (_name, runEdit) => {
  const app = await startWithRecords([home, work, travel]);
  const setMany = jest.spyOn(app.services.storage, 'setMany');
  runEdit(app);
  await runPendingTasks(BACKUP_DEBOUNCE_MS);
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    [homeKey],
  ]);
});

test.each([0, 1])(
  'loading rejects and writes nothing when read %i fails',
  async failingIndex => {
    const storageEntries = createLayoutEntries([home]);
    const device = createFakeDevice({ storageEntries });
    const services = createFakeServices(device);
    let callCount = 0;
    for (const methodName of ['getAllKeys', 'getMany']) {
      const method = services.storage[methodName];
      services.storage[methodName] = key =>
        callCount++ === failingIndex
          ? Promise.reject(new Error('read failed'))
          : method(key);
    }
    const error = await loadStores(services).catch(cause => cause);
    await runPendingTasks();
    expect(error.message).toBe('read failed');
    expect(device.getState().storageEntries).toBe(storageEntries);
  },
);

describe.each([
  ['is not JSON', '{"version":1,"lay'],
  ['is empty', ''],
  ['is from a newer version', JSON.stringify({ version: 99, ...home })],
  [
    'lacks an item',
    JSON.stringify({ version: 1, ...home, items: home.items.slice(1) }),
  ],
  [
    'has a value out of range',
    JSON.stringify({
      version: 1,
      ...home,
      layout: { ...home.layout, iconSize: 0 },
    }),
  ],
])('a layout record that %s', (_description, recordText) => {
  const state = { storageEntries: { [homeKey]: recordText } };

  test('is reported while the other layouts open', async () => {
    const app = await startWithRecords([home, work], state);
    expect(getRecords(app)).toEqual([work]);
    expect(app.recordStorage.getState().unreadableKeys).toEqual([homeKey]);
  });

  test('stays untouched through edits and a restore of its ID', async () => {
    const cloudFile = createBackupJson([home], TEST_TIMESTAMP);
    const app = await startWithRecords([home, work], { ...state, cloudFile });
    app.layouts.duplicateLayout(work.layout.id);
    await mergeCloudFile(app);
    await replaceWithCloudFile(app);
    await runPendingTasks();
    expect(app.device.getState().storageEntries[homeKey]).toBe(recordText);
  });
});

test.each(['entitlement', 'backupSettings'])(
  'an unreadable %s record is never overwritten',
  async key => {
    const app = await startWithRecords([home], {
      storageEntries: { [key]: '{"version":99}' },
    });
    app.layouts.createLayout('Desk');
    await app.purchase.purchaseUnlock();
    await app.backup.setAutomatic(true);
    expect(getNames(await restartStores(app))).toEqual(['Home', 'Desk']);
    expect(app.device.getState().storageEntries[key]).toBe('{"version":99}');
  },
);

test('discarding removes an unreadable layout record', async () => {
  const app = await startWithRecords([home], {
    storageEntries: { [homeKey]: '' },
  });
  app.recordStorage.discardUnreadableRecords();
  await runPendingTasks();
  expect(Object.keys(app.device.getState().storageEntries)).not.toContain(
    homeKey,
  );
});

test('discarding an unreadable entitlement stores the one in use', async () => {
  const app = await startWithRecords([], {
    storageEntries: { entitlement: '' },
  });
  await app.purchase.purchaseUnlock();
  app.recordStorage.discardUnreadableRecords();
  app.device.setState({ isAirplaneMode: true });
  const { entitlement } = await restartStores(app);
  expect(entitlement.getState().entitlement.purchased).toBe(true);
});

test('stored layouts that share item IDs load with unique ones', async () => {
  const app = await startWithRecords([home, replaceItems(work, home.items)]);
  const itemIds = getRecords(app).flatMap(record => record.layout.itemIds);
  expect(new Set(itemIds).size).toBe(20);
});

test('loading rejects when a read never settles', async () => {
  const services = createFakeServices(
    createFakeDevice({ storageMode: 'slowReads' }),
  );
  const errorRequest = loadStores(services).catch(error => error);
  await runPendingTasks(READ_TIMEOUT_MS);
  expect((await errorRequest).code).toBe('timeout');
});

test('the cause of an unreadable record is logged', async () => {
  const app = await startWithRecords([home], {
    storageEntries: { [homeKey]: '{' },
  });
  expect(app.device.loggedErrors).toMatchObject([
    { operation: `parse of record ${homeKey}`, cause: { name: 'SyntaxError' } },
  ]);
});

test('an unreadable layoutOrder is rebuilt', async () => {
  const app = await startWithRecords([home, work], {
    storageEntries: { layoutOrder: '{' },
  });
  expect(
    JSON.parse(app.device.getState().storageEntries.layoutOrder).layoutIds,
  ).toEqual([home.layout.id, work.layout.id]);
});

test('an unreadable editorSizes record is replaced by the next choice', async () => {
  const app = await startWithRecords([home], {
    storageEntries: { editorSizes: '{' },
  });
  app.editorSizes.setSize(home.layout.id, 'large');
  expect((await restartStores(app)).editorSizes.getSize(home.layout.id)).toBe(
    'large',
  );
});

test('the editor size of a deleted layout leaves storage', async () => {
  let app = await startWithRecords([home, work]);
  app.editorSizes.setSize(home.layout.id, 'large');
  app.layouts.deleteLayout(home.layout.id);
  app = await restartStores(app);
  app.editorSizes.setSize(work.layout.id, 'small');
  await runPendingTasks();
  expect(
    JSON.parse(app.device.getState().storageEntries.editorSizes).sizeByLayoutId,
  ).toEqual({ [work.layout.id]: 'small' });
});
