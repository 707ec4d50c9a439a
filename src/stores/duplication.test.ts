import { advanceClock } from '../../dev/fakes/fakeClock';
import { createLargeRecords, createSampleRecords } from '../../dev/sampleData';
import {
  getNames,
  getPublishedSnapshot,
  getRecords,
  getValue,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { MAX_ITEM_COUNT, MAX_LAYOUT_COUNT } from '../constants/limits';
import { createReusedDraft } from '../domain/items/itemDrafts';
import { findRecord } from '../domain/layouts/library';

jest.useFakeTimers();

const [home, work] = createSampleRecords(TEST_TIMESTAMP);

function duplicateLayout(app, layoutId) {
  const { id } = getValue(app.layouts.duplicateLayout(layoutId));
  return findRecord(getRecords(app), id);
}

function omitIds(items) {
  return items.map(item => ({ ...item, id: undefined }));
}

function collectObjects(value) {
  return typeof value === 'object' && value !== null
    ? [value, ...Object.values(value).flatMap(collectObjects)]
    : [];
}

test('the copy is named "<name> copy" and follows its source', async () => {
  const app = await startWithRecords([home, work]);
  duplicateLayout(app, home.layout.id);
  expect(getNames(app)).toEqual(['Home', 'Home copy', 'Work']);
});

test('repeated duplication numbers the copies, each directly after the source', async () => {
  const app = await startWithRecords([home]);
  duplicateLayout(app, home.layout.id);
  duplicateLayout(app, home.layout.id);
  duplicateLayout(app, home.layout.id);
  expect(getNames(app)).toEqual([
    'Home',
    'Home copy 3',
    'Home copy 2',
    'Home copy',
  ]);
});

test('a copy can be duplicated', async () => {
  const app = await startWithRecords([home]);
  duplicateLayout(app, duplicateLayout(app, home.layout.id).layout.id);
  expect(getNames(app)).toEqual(['Home', 'Home copy', 'Home copy copy']);
});

test('the copy has the settings of its source', async () => {
  const settings = {
    columnsBySize: { small: 3, medium: 5, large: 6, extraLarge: 7 },
    iconSize: 55,
    cornerRadius: 50,
    showLabels: false,
    presetId: 'ocean',
  };
  const app = await startWithRecords([home]);
  app.layouts.updateSettings(home.layout.id, settings);
  expect(duplicateLayout(app, home.layout.id).layout).toMatchObject(settings);
});

test('the copy has equal items of all six kinds, in order', async () => {
  const copy = duplicateLayout(await startWithRecords([home]), home.layout.id);
  expect(new Set(copy.items.map(item => item.kind)).size).toBe(6);
  expect(omitIds(copy.items)).toEqual(omitIds(home.items));
});

test('the copy includes the items that overflow every widget size', async () => {
  const [source] = createLargeRecords(1, MAX_ITEM_COUNT, TEST_TIMESTAMP);
  const copy = duplicateLayout(
    await startWithRecords([source]),
    source.layout.id,
  );
  expect(omitIds(copy.items)).toEqual(omitIds(source.items));
});

test('a reused item keeps its sourceItemId in the copy', async () => {
  const app = await startWithRecords([home, work]);
  app.items.addItem(home.layout.id, createReusedDraft(work.items[0]));
  const copy = duplicateLayout(app, home.layout.id);
  expect(copy.items.at(-1).sourceItemId).toBe(work.items[0].id);
});

test('the copy of an empty layout is empty', async () => {
  const app = await startWithRecords([]);
  const { id } = getValue(app.layouts.createLayout('Desk'));
  expect(duplicateLayout(app, id)).toMatchObject({
    layout: { name: 'Desk copy', itemIds: [] },
    items: [],
  });
});

test('the copy and its items have new IDs', async () => {
  const copy = duplicateLayout(await startWithRecords([home]), home.layout.id);
  const ids = [home, copy].flatMap(({ layout }) => [
    layout.id,
    ...layout.itemIds,
  ]);
  expect(new Set(ids).size).toBe(22);
  expect(copy.layout.itemIds).toEqual(copy.items.map(item => item.id));
});

test('the copy has new timestamps', async () => {
  const app = await startWithRecords([home]);
  advanceClock(app.device);
  expect(duplicateLayout(app, home.layout.id).layout).toMatchObject({
    createdAt: '2027-01-12T09:42:00.000Z',
    updatedAt: '2027-01-12T09:42:00.000Z',
  });
});

test('the copy shares no object with its source', async () => {
  const app = await startWithRecords([home]);
  const copy = duplicateLayout(app, home.layout.id);
  const sourceObjects = new Set(collectObjects(getRecords(app)[0]));
  expect(
    collectObjects(copy).filter(object => sourceObjects.has(object)),
  ).toEqual([]);
});

test('duplication leaves the source unchanged', async () => {
  const app = await startWithRecords([home]);
  advanceClock(app.device);
  duplicateLayout(app, home.layout.id);
  expect(getRecords(app)[0]).toEqual(home);
});

test('the copy is marked for highlighting', async () => {
  const app = await startWithRecords([home]);
  const copy = duplicateLayout(app, home.layout.id);
  expect(app.layouts.getState().highlightedLayoutId).toBe(copy.layout.id);
});

test('the copy keeps its content and position after a restart', async () => {
  const app = await startWithRecords([home, work]);
  const copy = duplicateLayout(app, home.layout.id);
  expect(getRecords(await restartStores(app))).toEqual([home, copy, work]);
});

test('a deleted layout cannot be duplicated', async () => {
  const app = await startWithRecords([home]);
  expect(app.layouts.duplicateLayout(work.layout.id)).toEqual({
    ok: false,
    reason: 'This layout no longer exists.',
  });
});

describe('when the write of the copy fails', () => {
  let app;

  beforeEach(async () => {
    app = await startWithRecords([home, work], {
      storageMode: 'failingWrites',
    });
    duplicateLayout(app, home.layout.id);
    await runPendingTasks();
  });

  test('the failure is reported and the copy stays in the list', () => {
    expect(app.recordStorage.getState().hasWriteFailure).toBe(true);
    expect(getNames(app)).toEqual(['Home', 'Home copy', 'Work']);
  });

  test('widgets are not offered the unsaved copy', () => {
    expect(getPublishedSnapshot(app).layouts).toHaveLength(2);
  });

  test('the other layouts are intact after a restart', async () => {
    expect(getRecords(await restartStores(app))).toEqual([home, work]);
  });

  test('a retry saves the copy', async () => {
    app.device.setState({ storageMode: 'working' });
    await app.widgets.saveAndPublish();
    expect(getNames(await restartStores(app))).toEqual([
      'Home',
      'Home copy',
      'Work',
    ]);
  });
});

describe('the layout limit', () => {
  test('a layout can be duplicated up to the limit', async () => {
    const app = await startWithRecords([home]);
    for (let count = 1; count < MAX_LAYOUT_COUNT; count++) {
      duplicateLayout(app, home.layout.id);
    }
    expect(new Set(getNames(await restartStores(app))).size).toBe(
      MAX_LAYOUT_COUNT,
    );
  });

  test('duplication past the limit is refused and changes nothing', async () => {
    const records = createLargeRecords(MAX_LAYOUT_COUNT, 1, TEST_TIMESTAMP);
    const app = await startWithRecords(records);
    const { storageEntries } = app.device.getState();
    const copyResult = app.layouts.duplicateLayout(records[0].layout.id);
    await runPendingTasks();
    expect(copyResult.reason).toBe(
      'You can have up to 100 layouts. Delete one to add another.',
    );
    expect(app.layouts.getState()).toMatchObject({
      records,
      highlightedLayoutId: null,
    });
    expect(app.device.getState().storageEntries).toBe(storageEntries);
  });
});

describe('the widget snapshot', () => {
  test('a widget on the source is unaffected by the copy and its edits', async () => {
    const app = await startWithRecords([home]);
    const [publishedSource] = getPublishedSnapshot(app).layouts;
    const copy = duplicateLayout(app, home.layout.id);
    app.items.deleteItem(copy.layout.id, copy.items[0].id);
    await runPendingTasks();
    expect(getPublishedSnapshot(app).layouts[0]).toEqual(publishedSource);
  });

  test('the copy can be chosen by name, and shows equal tiles under its own item IDs', async () => {
    const app = await startWithRecords([home]);
    const { layout } = duplicateLayout(app, home.layout.id);
    await runPendingTasks();
    const [source, copy] = getPublishedSnapshot(app).layouts;
    expect(copy).toEqual({
      ...source,
      id: layout.id,
      name: 'Home copy',
      tiles: source.tiles.map((tile, index) => ({
        ...tile,
        itemId: layout.itemIds[index],
      })),
    });
  });
});
