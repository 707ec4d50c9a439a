import {
  getNames,
  getPublishedSnapshot,
  getRecords,
  replaceWithCloudFile,
  restartStores,
  serializeEntries,
  startWithRecords,
} from '../../../dev/testing/startStores';
import backupVersion1 from '../../../fixtures/backup-v1.json';
import backupVersion2 from '../../../fixtures/backup-v2.json';
import storageVersion1 from '../../../fixtures/storage-v1.json';
import storageVersion2 from '../../../fixtures/storage-v2.json';
import extendedSnapshot from '../../../fixtures/widget-snapshot-v1-extended.json';
import snapshotVersion1 from '../../../fixtures/widget-snapshot-v1.json';
import { getBackupRecords } from '../../domain/backup/backupSchema';
import { itemSchema } from '../../domain/items/item';
import { createDefaultSettings } from '../../domain/layouts/layoutRecord';

jest.useFakeTimers();

function startWithFixture(fixture) {
  return startWithRecords([], { storageEntries: serializeEntries(fixture) });
}

function getFixtureRecords(fixture) {
  return fixture.layoutOrder.layoutIds
    .map(layoutId => fixture[`layout:${layoutId}`])
    .map(({ layout, items }) => ({ layout, items }));
}

/** Returns the path of every field, with the elements of an array counted as one. */
function getFieldPaths(value, path = '') {
  if (typeof value !== 'object' || value === null) {
    return new Set([path]);
  }
  return new Set(
    Object.entries(value).flatMap(([key, child]) => [
      ...getFieldPaths(child, Array.isArray(value) ? path : `${path}.${key}`),
    ]),
  );
}

describe.each([
  [1, storageVersion1, backupVersion1],
  [2, storageVersion2, backupVersion2],
])('version %i', (_version, storageFixture, backupFixture) => {
  test('storage loads with every value', async () => {
    const app = await startWithFixture(storageFixture);
    expect(getRecords(app)).toMatchObject(getFixtureRecords(storageFixture));
    expect({ version: 1, ...app.backup.getState().settings }).toMatchObject(
      storageFixture.backupSettings,
    );
    expect({ version: 1, ...app.entitlement.getState().entitlement }).toEqual(
      storageFixture.entitlement,
    );
    expect(app.device.loggedErrors).toEqual([]);
  });

  test('the backup is restored with every value', async () => {
    const app = await startWithRecords([], {
      cloudFile: JSON.stringify(backupFixture),
    });
    await replaceWithCloudFile(app);
    expect(getRecords(await restartStores(app))).toMatchObject(
      getBackupRecords(backupFixture),
    );
  });
});

test('a version 1 layout gets the default of each later setting', async () => {
  const { rowsBySize, widgetBackground, customPreset } =
    createDefaultSettings();
  const [{ layout }] = getRecords(await startWithFixture(storageVersion1));
  expect(layout).toMatchObject({ rowsBySize, widgetBackground, customPreset });
});

test('version 1 storage is published with every value of the version 1 snapshot', async () => {
  expect(
    getPublishedSnapshot(await startWithFixture(storageVersion1)),
  ).toMatchObject(snapshotVersion1);
});

test('the version 2 fixtures have every kind', () => {
  expect(new Set(backupVersion2.items.map(item => item.kind))).toEqual(
    new Set(itemSchema.options.map(option => option.entries.kind.literal)),
  );
});

test('a backup of version 2 storage equals the version 2 backup', async () => {
  const app = await startWithFixture(storageVersion2);
  await app.backup.backUpNow();
  expect(JSON.parse(app.device.getState().cloudFile)).toEqual({
    ...backupVersion2,
    createdAt: expect.any(String),
  });
});

test('the Replace in version 2 storage can be undone', async () => {
  const app = await startWithFixture(storageVersion2);
  await app.restore.undoReplace();
  expect(getNames(app)).toEqual(['Home', 'Travel']);
});

test('the published snapshot has exactly the fields of the extended fixture', async () => {
  const snapshot = getPublishedSnapshot(
    await startWithFixture(storageVersion2),
  );
  expect(getFieldPaths(snapshot)).toEqual(getFieldPaths(extendedSnapshot));
});
