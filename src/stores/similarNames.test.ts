import { getValue } from '../../dev/testing/resultValue';
import {
  getNames,
  loadDeletedRecords,
  restartStores,
  startWithRecords,
} from '../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { createBackupSnapshot } from '../domain/backup/backupSchema';
import { createLayoutRecord } from '../domain/layouts/layoutRecord';

jest.useFakeTimers();

const CREATED_AT = new Date(TEST_TIMESTAMP).toISOString();
const NAME = 'My home';
const SIMILAR_NAME = 'My\u00A0home';
const [home, similarHome, work] = [NAME, SIMILAR_NAME, 'Work'].map(name =>
  createLayoutRecord(name, CREATED_AT),
);

function mergeBackupRecords(app, records) {
  getValue(app.restore.mergeBackup(createBackupSnapshot(records, CREATED_AT)));
}

describe('a name that differs from another only in the kind of space', () => {
  test('takes the copy name when Merge adds its layout', async () => {
    const app = await startWithRecords([home]);
    mergeBackupRecords(app, [similarHome]);
    expect(getNames(app)).toEqual([NAME, `${SIMILAR_NAME} copy`]);
  });

  test('takes the copy name when Merge renames a layout to it', async () => {
    const app = await startWithRecords([work, home]);
    const layout = {
      ...work.layout,
      name: SIMILAR_NAME,
      updatedAt: '2027-02-01T00:00:00.000Z',
    };
    mergeBackupRecords(app, [{ ...work, layout }]);
    expect(getNames(app)).toEqual([`${SIMILAR_NAME} copy`, NAME]);
  });

  test('takes the copy name when its layout leaves Recently deleted', async () => {
    const app = await startWithRecords([similarHome]);
    const entryId = getValue(app.layouts.deleteLayout(similarHome.layout.id));
    app.layouts.createLayout(NAME);
    app.layouts.restoreLayout(entryId);
    expect(getNames(app)).toEqual([`${SIMILAR_NAME} copy`, NAME]);
  });
});

describe('two such names that version 1 stored', () => {
  test('load unchanged', async () => {
    const app = await startWithRecords([home, similarHome]);
    expect(getNames(app)).toEqual([NAME, SIMILAR_NAME]);
  });

  test('stay when Merge adds another layout', async () => {
    const app = await startWithRecords([home, similarHome]);
    mergeBackupRecords(app, [work]);
    expect(getNames(app)).toEqual([NAME, SIMILAR_NAME, 'Work']);
  });

  test.each([
    ['both', []],
    ['the second', [home]],
  ])('stay when Merge adds %s', async (_description, records) => {
    const app = await startWithRecords(records);
    mergeBackupRecords(app, [home, similarHome]);
    expect(getNames(app)).toEqual([NAME, SIMILAR_NAME]);
  });

  test('stay when one is deleted, and restored after a restart', async () => {
    let app = await startWithRecords([home, similarHome]);
    const entryId = getValue(app.layouts.deleteLayout(home.layout.id));
    app = await restartStores(app);
    await loadDeletedRecords(app);
    app.layouts.restoreLayout(entryId);
    expect(getNames(app)).toEqual([NAME, SIMILAR_NAME]);
  });
});
