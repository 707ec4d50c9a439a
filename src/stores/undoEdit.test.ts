import { createSampleRecords } from '../../dev/sampleData';
import {
  getNames,
  getRecords,
  getValue,
  restartStores,
  startWithRecords,
} from '../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { createBackupSnapshot } from '../domain/backup/backupSchema';

jest.useFakeTimers();

const [home, work] = createSampleRecords(TEST_TIMESTAMP);
const layoutId = home.layout.id;
const workBackup = createBackupSnapshot([work], work.layout.createdAt);
let app;

beforeEach(async () => {
  app = await startWithRecords([home, work]);
});

test('a drop that made gaps is undone', () => {
  app.items.moveItem(layoutId, home.items[0].id, 14);
  app.layouts.undoEdit(layoutId);
  expect(getRecords(app)).toEqual([home, work]);
});

test('an undo leaves a later edit of another layout', () => {
  app.layouts.renameLayout(layoutId, 'Cabin');
  app.layouts.renameLayout(work.layout.id, 'Office');
  app.layouts.undoEdit(layoutId);
  expect(getNames(app)).toEqual(['Home', 'Office']);
});

test('an undone rename does not return to a name that another layout has taken', () => {
  app.layouts.renameLayout(layoutId, 'Cabin');
  app.layouts.renameLayout(work.layout.id, 'home');
  app.layouts.undoEdit(layoutId);
  expect(getNames(app)).toEqual(['Cabin', 'home']);
});

describe('an edit', () => {
  beforeEach(() => app.items.deleteItem(layoutId, home.items[0].id));

  test('can be undone after its layout was deleted and restored', () => {
    app.layouts.restoreLayout(getValue(app.layouts.deleteLayout(layoutId)));
    app.layouts.undoEdit(layoutId);
    expect(getRecords(app)).toEqual([home, work]);
  });

  test('can be undone after a Replace was undone', async () => {
    app.restore.replaceWithBackup(workBackup);
    await app.restore.undoReplace();
    app.layouts.undoEdit(layoutId);
    expect(getRecords(app)).toEqual([home, work]);
  });

  test('cannot be undone in a copy', () => {
    const copy = getValue(app.layouts.duplicateLayout(layoutId));
    expect(app.layouts.undoEdit(copy.id).ok).toBe(false);
  });

  test('cannot be undone after a restart', async () => {
    app = await restartStores(app);
    expect(app.layouts.undoEdit(layoutId).ok).toBe(false);
  });
});
