import fc from 'fast-check';
import { createBackupJson, createSampleRecords } from '../../../dev/sampleData';
import { libraryArbitrary } from '../../../dev/testing/arbitraries';
import {
  applyEdit,
  libraryEditsArbitrary,
} from '../../../dev/testing/editArbitraries';
import {
  getPublishedSnapshot,
  getRecords,
  mergeCloudFile,
  replaceWithCloudFile,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import backupFixture from '../../../fixtures/backup-v1.json';
import { parseBackupSnapshot } from '../../domain/backup/backupSnapshot';
import { getLayoutContentKey } from '../../domain/layouts/contentKey';
import { CLOUD_TIMEOUT_MS } from './cloudFile';

jest.useFakeTimers();

const [home, work, travel] = createSampleRecords(TEST_TIMESTAMP);
const cloudFile = createBackupJson([travel, work], TEST_TIMESTAMP);

test('a backup with a duplicated layout restores deeply equal on an empty install', async () => {
  const oldApp = await startWithRecords([home, work]);
  oldApp.layouts.duplicateLayout(home.layout.id);
  await oldApp.backup.backUpNow();
  const newApp = await startWithRecords([], {
    cloudFile: oldApp.device.getState().cloudFile,
  });
  await replaceWithCloudFile(newApp);
  expect(getRecords(await restartStores(newApp))).toStrictEqual(
    getRecords(oldApp),
  );
});

test('the round trip is exact for any edited library', async () => {
  await fc.assert(
    fc.asyncProperty(
      libraryArbitrary,
      libraryEditsArbitrary,
      async (records, edits) => {
        const oldApp = await startWithRecords(records);
        edits.forEach(edit => applyEdit(oldApp, edit));
        await oldApp.backup.backUpNow();
        const newApp = await startWithRecords([], {
          cloudFile: oldApp.device.getState().cloudFile,
        });
        await replaceWithCloudFile(newApp);
        expect(getRecords(await restartStores(newApp))).toEqual(
          getRecords(oldApp),
        );
      },
    ),
  );
});

test('Replace publishes the backup’s IDs, so that configured widgets resolve', async () => {
  const app = await startWithRecords([home], { cloudFile });
  await replaceWithCloudFile(app);
  await runPendingTasks();
  expect(getPublishedSnapshot(app).layouts.map(layout => layout.id)).toEqual([
    travel.layout.id,
    work.layout.id,
  ]);
});

test('a restore never changes the entitlement', async () => {
  const app = await startWithRecords([], {
    cloudFile: JSON.stringify({
      ...backupFixture,
      entitlement: { purchased: true },
    }),
  });
  const { entitlement } = app.device.getState().storageEntries;
  await replaceWithCloudFile(app);
  await mergeCloudFile(app);
  expect(app.device.getState().storageEntries.entitlement).toBe(entitlement);
});

test('Merge reports the number of added layouts', async () => {
  const app = await startWithRecords([home, work], { cloudFile });
  expect((await mergeCloudFile(app)).addedCount).toBe(1);
});

describe('Merge of any backup into a library that was edited since', () => {
  function assertMergeProperty(checkMerge) {
    return fc.assert(
      fc.asyncProperty(
        libraryArbitrary,
        libraryEditsArbitrary,
        async (backupRecords, edits) => {
          const app = await startWithRecords(backupRecords);
          await app.backup.backUpNow();
          edits.forEach(edit => applyEdit(app, edit));
          const localRecords = getRecords(app);
          await mergeCloudFile(app);
          await checkMerge({
            app,
            backupRecords,
            localRecords,
            mergedRecords: getRecords(app),
          });
        },
      ),
      { numRuns: 60 },
    );
  }

  test('keeps every local layout unchanged', () =>
    assertMergeProperty(({ localRecords, mergedRecords }) => {
      expect(mergedRecords.slice(0, localRecords.length)).toEqual(localRecords);
    }));

  test('holds the content of every layout of the backup', () =>
    assertMergeProperty(({ backupRecords, mergedRecords }) => {
      expect(mergedRecords.map(getLayoutContentKey)).toEqual(
        expect.arrayContaining(backupRecords.map(getLayoutContentKey)),
      );
    }));

  test('is idempotent', () =>
    assertMergeProperty(async ({ app, mergedRecords }) => {
      await mergeCloudFile(app);
      expect(getRecords(app)).toEqual(mergedRecords);
    }));

  test('yields a library that can be backed up', () =>
    assertMergeProperty(({ mergedRecords }) => {
      expect(
        parseBackupSnapshot(createBackupJson(mergedRecords, TEST_TIMESTAMP))
          .reason,
      ).toBeUndefined();
    }));
});

test.each([
  ['truncated', { cloudFile: cloudFile.slice(0, -40) }, 'cut short'],
  ['empty', { cloudFile: '' }, 'is empty'],
  ['not JSON', { cloudFile: 'Shopping list' }, 'isn’t a Pegboard backup'],
  [
    'of the wrong shape',
    { cloudFile: JSON.stringify({ ...backupFixture, layouts: {} }) },
    'list of layouts or items can’t be read',
  ],
  [
    'of an unknown version',
    { cloudFile: JSON.stringify({ ...backupFixture, version: 99 }) },
    'newer version',
  ],
  [
    'missing an item',
    {
      cloudFile: JSON.stringify({
        ...backupFixture,
        items: backupFixture.items.slice(1),
      }),
    },
    'an item of “Home” is missing',
  ],
  ['oversized', { cloudFile, cloudMode: 'tooLarge' }, 'larger than 32 MB'],
  ['absent', {}, 'no backup to restore'],
  ['offline', { cloudFile, isAirplaneMode: true }, 'Check your connection'],
  ['slow', { cloudFile, cloudMode: 'slow' }, 'Check your connection'],
  [
    'in a drive that is off',
    { cloudFile, cloudMode: 'driveUnavailable' },
    'iCloud Drive is off',
  ],
])(
  'a backup that is %s is refused with its cause, and storage is unchanged',
  async (_description, state, cause) => {
    const app = await startWithRecords([home], state);
    const storedJson = JSON.stringify(app.device.getState().storageEntries);
    const request = app.restore.readBackup();
    await runPendingTasks(CLOUD_TIMEOUT_MS);
    expect((await request).reason).toMatch(cause);
    expect(JSON.stringify(app.device.getState().storageEntries)).toBe(
      storedJson,
    );
  },
);
