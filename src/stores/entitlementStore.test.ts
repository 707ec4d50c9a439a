import { advanceClock } from '../../dev/fakes/fakeClock';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createSampleRecords } from '../../dev/sampleData';
import {
  getPublishedSnapshot,
  getRecords,
  getValue,
  restartStores,
  runPendingTasks,
  startStores,
  startWithRecords,
} from '../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { DAY_MS, TRIAL_DAY_COUNT } from '../constants/time';
import { createBackupSnapshot } from '../domain/backup/backupSchema';
import { createReusedDraft } from '../domain/items/itemDrafts';

jest.useFakeTimers();

const [home, work] = createSampleRecords(TEST_TIMESTAMP);
const layoutId = home.layout.id;
const [item] = home.items;
const TRIAL_MS = TRIAL_DAY_COUNT * DAY_MS;
const snapshot = createBackupSnapshot([home, work], home.layout.createdAt);

test('the trial starts at the first launch, and a restart does not extend it', async () => {
  const app = await startStores(
    createFakeDevice({ fixedTimestamp: TEST_TIMESTAMP }),
  );
  advanceClock(app.device, 5 * DAY_MS);
  const restarted = await restartStores(app);
  expect(getPublishedSnapshot(restarted).trialEndTimestamp).toBe(
    TEST_TIMESTAMP + TRIAL_MS,
  );
});

test.each([
  [TRIAL_MS - 1, true],
  [TRIAL_MS, false],
])(
  'edit access %i ms after the start is %p, without a restart',
  async (ageMs, expected) => {
    const app = await startWithRecords([home]);
    advanceClock(app.device, ageMs);
    expect(app.entitlement.requireEditAccess()).toBe(expected);
  },
);

describe('after the trial', () => {
  let app;

  beforeEach(async () => {
    app = await startWithRecords([work]);
    // Leaves a Replace that can be undone.
    await app.restore.replaceWithBackup(snapshot);
    await runPendingTasks();
    advanceClock(app.device, TRIAL_MS);
  });

  test.each([
    ['layouts', 'createLayout', ['Desk']],
    ['layouts', 'duplicateLayout', [layoutId]],
    ['layouts', 'renameLayout', [layoutId, 'Desk']],
    ['layouts', 'deleteLayout', [layoutId]],
    ['layouts', 'updateSettings', [layoutId, { showLabels: false }]],
    ['items', 'addItem', [layoutId, createReusedDraft(item)]],
    ['items', 'duplicateItem', [layoutId, item]],
    ['items', 'updateItem', [layoutId, { ...item, title: 'Today' }]],
    ['items', 'moveItem', [layoutId, item.id, 3]],
    ['items', 'deleteItem', [layoutId, item.id]],
    ['items', 'clearCell', [layoutId, item.id]],
    ['items', 'insertGap', [layoutId, 0]],
    ['items', 'closeGaps', [layoutId]],
    ['items', 'updateStyle', [layoutId, { presetId: 'ocean' }]],
    ['layouts', 'undoEdit', [layoutId]],
    ['items', 'applyUniformStyle', [layoutId]],
    ['items', 'undoUniformStyle', [layoutId]],
    ['restore', 'replaceWithBackup', [snapshot]],
    ['restore', 'mergeBackup', [snapshot]],
    ['restore', 'undoReplace', []],
  ])(
    '%s.%s requests the paywall and changes nothing',
    async (storeName, action, parameters) => {
      const { storageEntries } = app.device.getState();
      const editResult = await app[storeName][action](...parameters);
      await runPendingTasks();
      expect(editResult.ok).toBe(false);
      expect(app.entitlement.getState().paywallRequestCount).toBe(1);
      expect(getRecords(app)).toEqual([home, work]);
      expect(app.device.getState().storageEntries).toBe(storageEntries);
    },
  );

  test('the layouts still load', async () => {
    expect(getRecords(await restartStores(app))).toEqual([home, work]);
  });

  test('Back up now still works', async () => {
    await app.backup.backUpNow();
    expect(getValue(await app.restore.readBackup()).layouts).toHaveLength(2);
  });

  test('a purchase allows edits again', async () => {
    await app.purchase.purchaseUnlock();
    expect(app.layouts.createLayout('Desk').ok).toBe(true);
  });
});
