import { createSampleRecords } from '../../dev/sampleData';
import { delayNextResult } from '../../dev/testing/serviceFaults';
import {
  enterForeground,
  getPublishedSnapshot,
  runPendingTasks,
  startWithRecords,
} from '../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import storageFixture from '../../fixtures/storage-v1.json';
import snapshotFixture from '../../fixtures/widget-snapshot-v1.json';

jest.useFakeTimers();

const [home, work] = createSampleRecords(TEST_TIMESTAMP);

function getPublishedNames(app) {
  return getPublishedSnapshot(app).layouts.map(layout => layout.name);
}

test('version 1 storage is published with every value of the version 1 snapshot', async () => {
  const storageEntries = Object.fromEntries(
    Object.entries(storageFixture).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  );
  const app = await startWithRecords([], { storageEntries });
  expect(getPublishedSnapshot(app)).toMatchObject(snapshotFixture);
});

test('a reorder is published', async () => {
  const app = await startWithRecords([home]);
  app.items.moveItem(home.layout.id, home.items[2].id, 0);
  await runPendingTasks();
  expect(getPublishedSnapshot(app).layouts[0].tiles[0].itemId).toBe(
    home.items[2].id,
  );
});

test('a deleted layout leaves the snapshot', async () => {
  const app = await startWithRecords([home, work]);
  app.layouts.deleteLayout(home.layout.id);
  await runPendingTasks();
  expect(getPublishedNames(app)).toEqual(['Work']);
});

test('an edit made during a publish is published after it', async () => {
  const app = await startWithRecords([home]);
  const releasePublish = delayNextResult(
    app.services.widgetHost,
    'publishSnapshot',
  );
  app.layouts.renameLayout(home.layout.id, 'One');
  await runPendingTasks();
  app.layouts.renameLayout(home.layout.id, 'Two');
  await runPendingTasks();
  expect(getPublishedNames(app)).toEqual(['One']);
  releasePublish();
  await runPendingTasks();
  expect(getPublishedNames(app)).toEqual(['Two']);
});

describe('a failed publish', () => {
  let app;

  beforeEach(async () => {
    app = await startWithRecords([home, work]);
    app.device.setState({ storageMode: 'failingSnapshot' });
    app.layouts.renameLayout(home.layout.id, 'Cabin');
    await runPendingTasks();
    app.device.setState({ storageMode: 'working' });
  });

  test('is reported and keeps the previous snapshot', () => {
    expect(app.widgets.getState().hasPublishFailure).toBe(true);
    expect(getPublishedNames(app)).toEqual(['Home', 'Work']);
  });

  test('is retried on foreground', async () => {
    await enterForeground(app);
    expect(getPublishedNames(app)).toEqual(['Cabin', 'Work']);
    expect(app.widgets.getState().hasPublishFailure).toBe(false);
  });

  test('is retried on the next save', async () => {
    app.layouts.renameLayout(work.layout.id, 'Office');
    await runPendingTasks();
    expect(getPublishedNames(app)).toEqual(['Cabin', 'Office']);
  });
});

test('placed widgets are read again on foreground', async () => {
  const app = await startWithRecords([home]);
  app.device.setState({
    widgets: [{ size: 'medium', layoutId: home.layout.id }],
  });
  await enterForeground(app);
  expect(app.widgets.getState().widgetLayoutIds).toEqual([home.layout.id]);
});

test('placed widgets are unknown when the system reports an error', async () => {
  const app = await startWithRecords([home]);
  jest
    .spyOn(app.services.widgetHost, 'getWidgetLayoutIds')
    .mockRejectedValue(new Error('unavailable'));
  await enterForeground(app);
  expect(app.widgets.getState().widgetLayoutIds).toBeNull();
});
