import { createSampleRecords } from '../../../dev/sampleData';
import {
  delayNextCall,
  delayNextResult,
  failWritesAfter,
} from '../../../dev/testing/serviceFaults';
import {
  enterForeground,
  getNames,
  getRecords,
  getValue,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { WRITE_TIMEOUT_MS } from './writeQueue';

jest.useFakeTimers();

const [home, work] = createSampleRecords(TEST_TIMESTAMP);
const homeKey = `layout:${home.layout.id}`;
let app;

async function renameHome(name) {
  app.layouts.renameLayout(home.layout.id, name);
  await runPendingTasks();
}

beforeEach(async () => {
  app = await startWithRecords([home, work]);
});

test('edits made during a write share the next one, with the latest state', async () => {
  const setMany = jest.spyOn(app.services.storage, 'setMany');
  const releaseWrite = delayNextResult(app.services.storage, 'setMany');
  for (const name of ['One', 'Two', 'Three']) {
    await renameHome(name);
  }
  releaseWrite();
  await runPendingTasks();
  expect(
    setMany.mock.calls.map(
      ([entries]) => JSON.parse(entries[homeKey]).layout.name,
    ),
  ).toEqual(['One', 'Three']);
});

test.each([1, 2, 3])(
  'an item deleted from a duplicated layout is in one of the two when the process ends after %i slow writes',
  async successCount => {
    failWritesAfter(app.services.storage, successCount);
    const releaseWrite = delayNextResult(app.services.storage, 'setMany');
    await renameHome('Cabin');
    app.layouts.renameLayout(home.layout.id, 'House');
    app.layouts.duplicateLayout(home.layout.id);
    app.items.deleteItem(home.layout.id, home.items[1].id);
    releaseWrite();
    const records = getRecords(await restartStores(app)).filter(
      record => record.layout.id !== work.layout.id,
    );
    expect(records.map(record => record.items.length)).toContain(
      home.items.length,
    );
  },
);

describe('a failed write', () => {
  beforeEach(async () => {
    app.device.setState({ storageMode: 'failingWrites' });
    await renameHome('Cabin');
    app.device.setState({ storageMode: 'working' });
  });

  test('is reported', () => {
    expect(app.recordStorage.getState().hasWriteFailure).toBe(true);
  });

  test('is logged', () => {
    expect(app.device.loggedErrors[0].operation).toBe('storage.setMany');
  });

  test('is no longer reported after a retry', async () => {
    await app.widgets.saveAndPublish();
    expect(app.recordStorage.getState().hasWriteFailure).toBe(false);
  });

  test('is retried on foreground', async () => {
    await enterForeground(app);
    expect(getNames(await restartStores(app))).toEqual(['Cabin', 'Work']);
  });

  test('is retried with the next edit of another layout', async () => {
    app.layouts.renameLayout(work.layout.id, 'Office');
    expect(getNames(await restartStores(app))).toEqual(['Cabin', 'Office']);
  });
});

describe('a write that completes after its timeout', () => {
  let startWrite;

  beforeEach(async () => {
    startWrite = delayNextCall(app.services.storage, 'setMany');
    await renameHome('One');
    await runPendingTasks(WRITE_TIMEOUT_MS);
  });

  test('does not block later writes', async () => {
    await renameHome('Two');
    expect(getNames(await restartStores(app))).toEqual(['Two', 'Work']);
  });

  test('does not replace a later edit', async () => {
    await renameHome('Two');
    startWrite();
    expect(getNames(await restartStores(app))).toEqual(['Two', 'Work']);
  });
});

test('a removal that completes after its timeout does not take a restored layout', async () => {
  const startRemoval = delayNextCall(app.services.storage, 'removeMany');
  const entryId = getValue(app.layouts.deleteLayout(home.layout.id));
  await runPendingTasks(WRITE_TIMEOUT_MS);
  app.layouts.restoreLayout(entryId);
  await runPendingTasks();
  startRemoval();
  expect(getRecords(await restartStores(app))).toEqual([home, work]);
});

describe('when the process ends between a deletion and the removal of its key', () => {
  beforeEach(async () => {
    failWritesAfter(app.services.storage, 1);
    app.layouts.deleteLayout(home.layout.id);
    app = await restartStores(app);
  });

  test('the layout is deleted, not unreadable', () => {
    expect(getNames(app)).toEqual(['Work']);
    expect(app.recordStorage.getState().unreadableKeys).toEqual([]);
  });

  test('the next start removes the key', () => {
    expect(Object.keys(app.device.getState().storageEntries)).not.toContain(
      homeKey,
    );
  });
});
