import fc from 'fast-check';
import { advanceClock } from '../../dev/fakes/fakeClock';
import { shareCloudFile } from '../../dev/fakes/fakeDevice';
import { libraryArbitrary } from '../../dev/testing/arbitraries';
import {
  applyEdit,
  layoutEditArbitrary,
} from '../../dev/testing/editArbitraries';
import { ModelDevice, parseCloudRecords } from '../../dev/testing/modelDevice';
import {
  delayNextCall,
  delayNextResult,
  failWritesAfter,
} from '../../dev/testing/serviceFaults';
import {
  createDeviceWithRecords,
  getNames,
  getPublishedNames,
  getRecords,
  loadDeletedRecords,
  runPendingTasks,
} from '../../dev/testing/startStores';
import { MAX_DELETED_LAYOUT_COUNT } from '../constants/limits';
import { getBackupRecords } from '../domain/backup/backupSchema';
import { isBackupFrom } from '../domain/backup/backupSerialization';
import { getLayoutContentKey } from '../domain/layouts/contentKey';
import { CLOUD_TIMEOUT_MS } from './backup/cloudFile';
import { BACKUP_DEBOUNCE_MS } from './backup/startBackupScheduling';
import { WRITE_TIMEOUT_MS } from './persistence/writeQueue';

jest.useFakeTimers();

const WORKING_SERVICES = {
  storageMode: 'working',
  cloudMode: 'working',
  isAirplaneMode: false,
};

function pickElement(elements, index) {
  return elements[index % elements.length];
}

async function listContents(app) {
  return [...getRecords(app), ...(await loadDeletedRecords(app))].map(
    getLayoutContentKey,
  );
}

/** Expects every layout to be in the library or in Recently deleted after `applyChange`, which can return changes to the checkpoint. */
async function changeLibrary(model, applyChange) {
  const { app } = model;
  const previousContents = await listContents(app);
  model.addCheckpoint(await applyChange(app));
  if (
    app.recentlyDeleted.getState().entries.length < MAX_DELETED_LAYOUT_COUNT
  ) {
    expect(await listContents(app)).toEqual(
      expect.arrayContaining(previousContents),
    );
  }
}

/** Applies the cloud file with `applyBackup`, if it can be read now. */
async function restoreBackup(model, applyBackup) {
  let readResult;
  model.app.restore.readBackup().then(result => (readResult = result));
  await runPendingTasks();
  if (readResult?.ok) {
    await changeLibrary(model, app => applyBackup(app, readResult.value));
  }
}

const getLayoutId = (app, index) =>
  pickElement(getRecords(app), index)?.layout.id;

const ACTION_BY_NAME = {
  editLayout(model, { edit }) {
    applyEdit(model.app, edit);
    model.addCheckpoint();
  },
  editAndUndo(model, { edit }) {
    const records = getRecords(model.app);
    applyEdit(model.app, { ...edit, type: 'addItem' });
    applyEdit(model.app, { ...edit, type: 'undoEdit' });
    model.addCheckpoint();
    expect(getRecords(model.app).map(getLayoutContentKey)).toEqual(
      records.map(getLayoutContentKey),
    );
  },
  duplicateLayout: (model, { index }) =>
    changeLibrary(model, app => {
      app.layouts.duplicateLayout(getLayoutId(app, index));
    }),
  deleteLayout: (model, { index }) =>
    changeLibrary(model, app => {
      app.layouts.deleteLayout(getLayoutId(app, index));
    }),
  restoreDeleted: (model, { index }) =>
    changeLibrary(model, app => {
      app.layouts.restoreLayout(
        pickElement(app.recentlyDeleted.getState().entries, index)?.id,
      );
    }),
  mergeBackup: model =>
    restoreBackup(model, (app, snapshot) => {
      app.restore.mergeBackup(snapshot);
    }),
  replaceWithBackup: model =>
    restoreBackup(model, (app, snapshot) => {
      const beforeReplace = {
        records: getRecords(app),
        seenContents: model.checkpoint.seenContents,
      };
      app.restore.replaceWithBackup(snapshot);
      return { beforeReplace };
    }),
  undoReplace: model =>
    changeLibrary(model, async app => {
      if (app.restore.getState().replaceUndo === null) {
        return {};
      }
      const { records, seenContents } = model.checkpoint.beforeReplace;
      await app.restore.undoReplace();
      expect(getRecords(app)).toEqual(records);
      return { seenContents };
    }),
  backUpNow({ app }) {
    app.backup.backUpNow();
  },
  toggleAutomatic({ app }) {
    app.backup.setAutomatic(!app.backup.getState().settings.isAutomatic);
  },
  overwriteBackup({ app, approvedContents }) {
    const { conflict } = app.backup.getState();
    if (conflict?.parseResult?.ok) {
      getBackupRecords(conflict.parseResult.value).forEach(record =>
        approvedContents.add(getLayoutContentKey(record)),
      );
    }
    app.backup.overwriteBackup();
  },
  setStorageMode: ({ device }, { index }) =>
    device.setState({
      storageMode: pickElement(
        ['failingWrites', 'slowWrites', 'failingSnapshot', 'slowSnapshot'],
        index,
      ),
    }),
  setCloudMode: ({ device }, { index }) =>
    device.setState({
      cloudMode: pickElement(
        ['slow', 'full', 'readBackMismatch', 'interruptedWrite'],
        index,
      ),
    }),
  enableAirplaneMode: ({ device }) => device.setState({ isAirplaneMode: true }),
  clearFaults: ({ device }) => device.setState(WORKING_SERVICES),
  failAfterOneWrite: ({ app }) => failWritesAfter(app.services.storage, 1),
  withholdStorageResult({ app }) {
    delayNextResult(app.services.storage, 'setMany');
  },
  withholdCloudResult({ app }, { index }) {
    delayNextResult(
      app.services.backupStore,
      pickElement(['read', 'write'], index),
    );
  },
  async completeWriteLate(model, step) {
    const startWrite = delayNextCall(model.app.services.storage, 'setMany');
    ACTION_BY_NAME.editLayout(model, step);
    await runPendingTasks(WRITE_TIMEOUT_MS);
    await ACTION_BY_NAME.deleteLayout(model, step);
    await runPendingTasks();
    startWrite();
  },
  advanceTimers: (_model, { index }) =>
    runPendingTasks(
      pickElement(
        [BACKUP_DEBOUNCE_MS, WRITE_TIMEOUT_MS, CLOUD_TIMEOUT_MS],
        index,
      ),
    ),
  restartApp: model => model.restartApp(),
};

/** These occur more often, so that a run spends most of its time with working services. */
const FREQUENT_ACTIONS = [
  'editLayout',
  'editLayout',
  'clearFaults',
  'clearFaults',
  'clearFaults',
  'restartApp',
  'advanceTimers',
  'advanceTimers',
  'backUpNow',
  'mergeBackup',
  'replaceWithBackup',
  'undoReplace',
  'overwriteBackup',
];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(...Object.keys(ACTION_BY_NAME), ...FREQUENT_ACTIONS),
  index: fc.nat(11),
  edit: layoutEditArbitrary,
});

/** Starts two devices with one library and one cloud drive. */
async function startModels(records) {
  const models = [0, 1].map(
    () => new ModelDevice(createDeviceWithRecords(records)),
  );
  for (const [index, model] of models.entries()) {
    advanceClock(model.device, index);
    await model.startApp();
  }
  shareCloudFile(models.map(model => model.device));
  return models;
}

/** With working services and a restart, the widgets and an automatic backup catch up with the library. */
async function expectRecovery(model) {
  model.device.setState(WORKING_SERVICES);
  advanceClock(model.device);
  await model.restartApp();
  const { app, device } = model;
  const { settings, conflict } = app.backup.getState();
  const { cloudFile } = device.getState();
  expect(getPublishedNames(device)).toEqual(getNames(app));
  if (
    settings.isAutomatic &&
    !conflict &&
    getRecords(app).length > 0 &&
    isBackupFrom(cloudFile, settings.knownCreatedAt)
  ) {
    expect(parseCloudRecords(cloudFile)).toEqual(getRecords(app));
  }
}

test('no saved layout or item is lost in any sequence of actions and faults on two devices', async () => {
  await fc.assert(
    fc.asyncProperty(
      libraryArbitrary,
      fc.array(stepArbitrary, { minLength: 1, maxLength: 70, size: 'max' }),
      async (records, steps) => {
        jest.clearAllTimers();
        const models = await startModels(records);
        for (const step of steps) {
          models.forEach(model => advanceClock(model.device));
          await ACTION_BY_NAME[step.action](models[step.deviceIndex], step);
          await runPendingTasks();
        }
        for (const model of models) {
          await expectRecovery(model);
        }
        expect(models.flatMap(model => model.lostContents)).toEqual([]);
      },
    ),
    { numRuns: 200, endOnFailure: true },
  );
});
