import { createSampleRecords } from '../../dev/sampleData';
import {
  delayNextCall,
  delayNextResult,
} from '../../dev/testing/serviceFaults';
import {
  enterForeground,
  getPublishedNames,
  getPublishedSnapshot,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { WIDGET_HOST_TIMEOUT_MS } from './widgetStore';

jest.useFakeTimers();

const [home, work] = createSampleRecords(TEST_TIMESTAMP);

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
  expect(getPublishedNames(app.device)).toEqual(['Work']);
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
  releasePublish();
  await runPendingTasks();
  expect(getPublishedNames(app.device)).toEqual(['Two']);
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
    expect(getPublishedNames(app.device)).toEqual(['Home', 'Work']);
  });

  test('is retried on foreground', async () => {
    await enterForeground(app);
    expect(getPublishedNames(app.device)).toEqual(['Cabin', 'Work']);
    expect(app.widgets.getState().hasPublishFailure).toBe(false);
  });

  test('is retried on the next save', async () => {
    app.layouts.renameLayout(work.layout.id, 'Office');
    await runPendingTasks();
    expect(getPublishedNames(app.device)).toEqual(['Cabin', 'Office']);
  });
});

describe('a publish that completes after its timeout', () => {
  let app;
  let startPublish;

  beforeEach(async () => {
    app = await startWithRecords([home]);
    startPublish = delayNextCall(app.services.widgetHost, 'publishSnapshot');
    app.layouts.renameLayout(home.layout.id, 'One');
    await runPendingTasks(WIDGET_HOST_TIMEOUT_MS);
  });

  test('is reported', () => {
    expect(app.widgets.getState().hasPublishFailure).toBe(true);
  });

  test('does not block later ones', async () => {
    app.layouts.renameLayout(home.layout.id, 'Two');
    await runPendingTasks();
    expect(getPublishedNames(app.device)).toEqual(['Two']);
  });

  test('does not replace a later one', async () => {
    app.layouts.renameLayout(home.layout.id, 'Two');
    await runPendingTasks();
    startPublish();
    await runPendingTasks();
    expect(getPublishedNames(app.device)).toEqual(['Two']);
  });
});

test.each([
  ['nothing', {}, 0],
  ['the time zone', { timeZone: 'Europe/Paris' }, 1],
  ['the hour cycle', { is24HourFormat: false }, 1],
])(
  'a foreground entry after %s changed (%j) publishes %i times',
  async (_description, changes, expectedCount) => {
    const app = await startWithRecords([home]);
    const publishSnapshot = jest.spyOn(
      app.services.widgetHost,
      'publishSnapshot',
    );
    app.device.setState(changes);
    await enterForeground(app);
    expect(publishSnapshot).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ['is lost', () => ({})],
  [
    'is unreadable',
    entries => ({ ...entries, [`layout:${home.layout.id}`]: '{' }),
  ],
])(
  'the snapshot keeps its layouts when the library %s',
  async (_description, damageEntries) => {
    const app = await startWithRecords([home]);
    app.device.setState(state => ({
      storageEntries: damageEntries(state.storageEntries),
    }));
    await restartStores(await restartStores(app));
    expect(getPublishedNames(app.device)).toEqual(['Home']);
  },
);

test('the deletion of the last layout is published after a restart that preceded its publish', async () => {
  const app = await startWithRecords([home]);
  delayNextCall(app.services.widgetHost, 'publishSnapshot');
  app.layouts.deleteLayout(home.layout.id);
  await restartStores(app);
  expect(getPublishedNames(app.device)).toEqual([]);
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
