import { advanceClock } from '../../../dev/fakes/fakeClock';
import {
  createBackupJson,
  createLargeRecords,
  createLayoutEntries,
  createSampleRecords,
} from '../../../dev/sampleData';
import {
  delayNextResult,
  failWritesAfter,
} from '../../../dev/testing/serviceFaults';
import {
  enterForeground,
  getCloudNames,
  getValue,
  mergeCloudFile,
  replaceWithCloudFile,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { MAX_LAYOUT_COUNT } from '../../constants/limits';
import { DAY_MS } from '../../constants/time';
import { CLOUD_TIMEOUT_MS } from './cloudFile';
import { BACKUP_DEBOUNCE_MS } from './startBackupScheduling';

jest.useFakeTimers();

const [home, work, travel] = createSampleRecords(TEST_TIMESTAMP);
const foreignFile = createBackupJson([travel], TEST_TIMESTAMP - DAY_MS);
const homeKey = `layout:${home.layout.id}`;

function getCloudFile(app) {
  return app.device.getState().cloudFile;
}

/** Makes an edit, then triggers automatic backup by its timer and by a foreground entry. */
async function triggerBackup(app) {
  advanceClock(app.device);
  app.layouts.createLayout('Desk');
  await runPendingTasks(BACKUP_DEBOUNCE_MS);
  await enterForeground(app);
}

async function startWithAutomaticBackup(records, state = {}) {
  const app = await startWithRecords(records, state);
  await app.backup.setAutomatic(true);
  return app;
}

describe('automatic backup keeps the cloud file', () => {
  test('on a fresh install', async () => {
    const app = await startWithAutomaticBackup([], { cloudFile: foreignFile });
    await triggerBackup(app);
    expect(getCloudFile(app)).toBe(foreignFile);
    expect(app.backup.getState().conflict.cause).toBe('unknownBackup');
  });

  test('after a second device wrote it', async () => {
    const app = await startWithAutomaticBackup([home]);
    app.device.setState({ cloudFile: foreignFile });
    await triggerBackup(app);
    expect(getCloudFile(app)).toBe(foreignFile);
  });

  test.each([
    [{ cloudFile: '{"version":99}' }],
    [{ cloudFile: foreignFile.slice(0, 200) }],
    [{ cloudFile: foreignFile, cloudMode: 'tooLarge' }],
  ])('when it cannot be parsed (case %#)', async state => {
    const app = await startWithAutomaticBackup([home], state);
    expect(getCloudFile(app)).toBe(state.cloudFile);
    expect(app.backup.getState().conflict).toMatchObject({
      cause: 'unknownBackup',
      parseResult: { ok: false },
    });
  });

  test.each(['exists', 'read'])('when %s fails', async methodName => {
    const app = await startWithRecords([home], { cloudFile: foreignFile });
    jest
      .spyOn(app.services.backupStore, methodName)
      .mockRejectedValue(new Error('cloud failed'));
    await app.backup.setAutomatic(true);
    expect(getCloudFile(app)).toBe(foreignFile);
  });

  test('when a second device writes it while storage is slow', async () => {
    const app = await startWithAutomaticBackup([home]);
    app.device.setState({ storageMode: 'slowWrites' });
    app.layouts.createLayout('Desk');
    await runPendingTasks(BACKUP_DEBOUNCE_MS);
    app.device.setState({ cloudFile: foreignFile });
    await runPendingTasks(CLOUD_TIMEOUT_MS);
    expect(getCloudFile(app)).toBe(foreignFile);
  });

  test('while the library is empty', async () => {
    const app = await startWithAutomaticBackup([home]);
    app.layouts.deleteLayout(home.layout.id);
    await runPendingTasks(BACKUP_DEBOUNCE_MS);
    await restartStores(app);
    expect(getCloudNames(app.device)).toEqual(['Home']);
  });

  test('when the library is emptied during the cloud check', async () => {
    const app = await startWithAutomaticBackup([home, work]);
    const releaseRead = delayNextResult(app.services.backupStore, 'read');
    app.layouts.deleteLayout(home.layout.id);
    await runPendingTasks(BACKUP_DEBOUNCE_MS);
    app.layouts.deleteLayout(work.layout.id);
    releaseRead();
    await runPendingTasks(BACKUP_DEBOUNCE_MS);
    expect(getCloudNames(app.device)).toEqual(['Home', 'Work']);
  });

  test('after an undone restore, also across a restart', async () => {
    const app = await startWithAutomaticBackup([home], {
      cloudFile: foreignFile,
    });
    await replaceWithCloudFile(app);
    await app.restore.undoReplace();
    await triggerBackup(app);
    await restartStores(app);
    expect(getCloudFile(app)).toBe(foreignFile);
  });

  test.each(['read', 'write'])(
    'when a restore is undone during the cloud %s',
    async methodName => {
      const app = await startWithAutomaticBackup([home], {
        cloudFile: foreignFile,
      });
      await replaceWithCloudFile(app);
      const releaseResult = delayNextResult(
        app.services.backupStore,
        methodName,
      );
      await runPendingTasks(BACKUP_DEBOUNCE_MS);
      await app.restore.undoReplace();
      releaseResult();
      await triggerBackup(app);
      expect(getCloudNames(app.device)).toEqual(['Travel']);
    },
  );

  test('when a restore is undone before it is saved', async () => {
    const app = await startWithAutomaticBackup([home], {
      cloudFile: foreignFile,
    });
    app.restore.replaceWithBackup(getValue(await app.restore.readBackup()));
    await app.restore.undoReplace();
    await triggerBackup(app);
    expect(getCloudFile(app)).toBe(foreignFile);
  });

  test.each([0, 1, 2, 3])(
    'or its layouts when the app stops after %i writes of a restore and its undo',
    async successCount => {
      const app = await startWithAutomaticBackup([home], {
        cloudFile: foreignFile,
      });
      await runPendingTasks();
      failWritesAfter(app.services.storage, successCount);
      await replaceWithCloudFile(app);
      await app.restore.undoReplace();
      await triggerBackup(await restartStores(app));
      expect(getCloudNames(app.device)).toContain('Travel');
    },
  );

  test('when the library exceeds the layout limit', async () => {
    const app = await startWithAutomaticBackup([home]);
    await runPendingTasks();
    const extraRecords = createLargeRecords(
      MAX_LAYOUT_COUNT,
      0,
      TEST_TIMESTAMP,
    );
    app.device.setState(state => ({
      storageEntries: {
        ...state.storageEntries,
        ...createLayoutEntries(extraRecords),
      },
    }));
    const restarted = await restartStores(app);
    restarted.layouts.renameLayout(home.layout.id, 'Cabin');
    await runPendingTasks(BACKUP_DEBOUNCE_MS);
    expect(getCloudNames(app.device)).toEqual(['Home']);
    expect(restarted.backup.getState().failureCode).toBe('too_many_layouts');
  });
});

describe('with a stored layout that became unreadable', () => {
  let app;

  beforeEach(async () => {
    app = await startWithAutomaticBackup([home, work]);
    await runPendingTasks();
    app.device.setState(state => ({
      storageEntries: { ...state.storageEntries, [homeKey]: '{' },
    }));
    app = await restartStores(app);
  });

  test('automatic backup pauses', async () => {
    await triggerBackup(app);
    expect(getCloudNames(app.device)).toEqual(['Home', 'Work']);
  });

  test('Back up now asks first', async () => {
    await app.backup.backUpNow();
    expect(app.backup.getState().conflict.cause).toBe('unreadableLayouts');
    expect(getCloudNames(app.device)).toEqual(['Home', 'Work']);
  });

  test('automatic backup keeps the good copy after the record is discarded', async () => {
    app.recordStorage.discardUnreadableRecords();
    await triggerBackup(app);
    await restartStores(app);
    expect(getCloudNames(app.device)).toEqual(['Home', 'Work']);
  });
});

test('Back up now asks before it replaces a backup with an empty one', async () => {
  const app = await startWithAutomaticBackup([home]);
  app.layouts.deleteLayout(home.layout.id);
  await app.backup.backUpNow();
  expect(app.backup.getState().conflict.cause).toBe('emptyLibrary');
  expect(getCloudNames(app.device)).toEqual(['Home']);
});

test.each([foreignFile, 'not JSON'])(
  'Overwrite replaces the reported file and resumes automatic backup (case %#)',
  async cloudFile => {
    const app = await startWithAutomaticBackup([home], { cloudFile });
    await app.backup.overwriteBackup();
    await triggerBackup(app);
    expect(getCloudNames(app.device)).toEqual(['Home', 'Desk']);
  },
);

test('Overwrite asks again when the file changed after it was reported', async () => {
  const app = await startWithAutomaticBackup([home], {
    cloudFile: foreignFile,
  });
  app.device.setState({
    cloudFile: createBackupJson([work], TEST_TIMESTAMP - 1),
  });
  await app.backup.overwriteBackup();
  expect(getCloudNames(app.device)).toEqual(['Work']);
  expect(app.backup.getState().conflict.parseResult.value.layouts).toEqual([
    work.layout,
  ]);
});

test('an Overwrite that failed gives no permission to a later automatic backup', async () => {
  const app = await startWithAutomaticBackup([home], {
    cloudFile: foreignFile,
  });
  app.device.setState({ isAirplaneMode: true });
  await app.backup.overwriteBackup();
  app.device.setState({ isAirplaneMode: false });
  await triggerBackup(app);
  expect(getCloudFile(app)).toBe(foreignFile);
});

test.each([
  ['replaceWithBackup', ['Travel']],
  ['mergeBackup', ['Home', 'Travel']],
])('%s resumes automatic backup', async (action, expectedNames) => {
  const app = await startWithAutomaticBackup([home], {
    cloudFile: foreignFile,
  });
  await app.restore[action](getValue(await app.restore.readBackup()));
  await triggerBackup(app);
  expect(getCloudNames(app.device)).toEqual([...expectedNames, 'Desk']);
});

test('a merge that adds nothing resumes automatic backup without a further edit', async () => {
  const app = await startWithAutomaticBackup([home, travel], {
    cloudFile: foreignFile,
  });
  await mergeCloudFile(app);
  await runPendingTasks(BACKUP_DEBOUNCE_MS);
  expect(getCloudNames(app.device)).toEqual(['Home', 'Travel']);
});

test.each(['layoutOrder', 'editorSizes', 'entitlement'])(
  'an unreadable %s record does not pause automatic backup',
  async key => {
    const app = await startWithAutomaticBackup([home], {
      storageEntries: { [key]: '{' },
    });
    expect(getCloudNames(app.device)).toEqual(['Home']);
  },
);
