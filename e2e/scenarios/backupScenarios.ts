import {
  createBackupJson,
  createDeletedEntries,
  createLargeRecords,
  createSampleRecords,
} from '../../dev/sampleData';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { DAY_MS } from '../../src/constants/time';
import { createStateWithWidget, type Scenario } from './scenario';

const BACK_UP_NOW = /^Back up now/;
const RESTORE = /^Restore Replace/;

function createStateWithDocument(platform) {
  return {
    ...createStateWithWidget(platform),
    documentName: 'Pegboard backup.json',
  };
}

export const BACKUP_SCENARIOS: Scenario[] = [
  {
    name: 'backup',
    getDeviceState: createStateWithDocument,
    async runSteps(preview, captureState, isIos) {
      async function captureFailure(cloudMode, name) {
        await preview.selectPreviewOption('Cloud drive', cloudMode);
        await preview.pressControl(BACK_UP_NOW);
        await captureState(name);
      }
      await preview.pressControl('Settings');
      await preview.pressControl(BACK_UP_NOW);
      await captureState('backed-up');
      await captureFailure(
        isIos ? 'driveUnavailable' : 'accessLost',
        'drive-unavailable',
      );
      await captureFailure('readBackMismatch', 'read-back');
      await captureFailure('full', 'full');
      await preview.pressControl('Back');
      await captureState('full-on-list');
      if (!isIos) {
        await preview.pressControl('See options');
        await preview.pressControl('Choose a file');
        await captureState('document');
      }
    },
  },
  {
    name: 'backup-deferred',
    getDeviceState: platform => ({
      ...createStateWithDocument(platform),
      isAirplaneMode: true,
    }),
    async runSteps(preview, captureState) {
      await preview.pressControl('Settings');
      await preview.pressControl(BACK_UP_NOW);
      await captureState('offline');
      await preview.pressControl('Back');
      await preview.deleteLayout('Home');
      await preview.controls.getByLabel('Airplane mode').uncheck();
      await preview.pressPreviewControl('Restart app');
      await preview.getText('Decide what to do').waitFor();
      await captureState('list');
      await preview.pressControl('Decide what to do');
      await captureState('settings');
      await preview.pressControl('Back up anyway');
      await captureState('confirm');
    },
  },
  {
    name: 'restore',
    getDeviceState: platform => ({
      ...createStateWithDocument(platform),
      cloudFile: createBackupJson(
        createSampleRecords(TEST_TIMESTAMP, platform).slice(0, 2),
        TEST_TIMESTAMP - 2 * DAY_MS,
      ),
    }),
    async runSteps(preview, captureState) {
      await preview.pressControl('Settings');
      await preview.pressControl('Cloud backup', 'switch');
      await captureState('paused');
      await preview.pressControl('Overwrite it');
      await captureState('overwrite');
      await preview.pressControl('Cancel');
      await preview.pressControl('Restore it');
      await captureState('sheet');
      await preview.pressControl(/^Replace/);
      await captureState('replaced');
      await preview.pressControl('Cloud backup', 'switch');
      await preview.pressPreviewControl('Empty backup');
      await preview.pressControl(RESTORE);
      await captureState('empty-backup');
      await preview.pressControl(/^Replace/);
      await captureState('empty-confirm');
      await preview.pressControl('Cancel');
      await preview.closeSheet();
      await preview.pressPreviewControl('Truncated backup');
      await preview.pressControl(RESTORE);
      await captureState('invalid-backup');
      await preview.pressControl(BACK_UP_NOW);
      await captureState('overwrite-damaged');
    },
  },
  {
    name: 'recently-deleted',
    getDeviceState(platform) {
      const state = createStateWithWidget(platform);
      const records = [
        ...createSampleRecords(TEST_TIMESTAMP, platform),
        ...createLargeRecords(3, 100, TEST_TIMESTAMP),
      ];
      return {
        ...state,
        storageEntries: {
          ...state.storageEntries,
          ...createDeletedEntries(records, TEST_TIMESTAMP, 5.8 * DAY_MS),
        },
      };
    },
    async runSteps(preview, captureState) {
      await preview.pressControl('Settings');
      await preview.selectPreviewOption('Storage', 'slowReads');
      await preview.pressControl(/^Recently deleted/);
      await captureState('loading');
      await preview.pressControl('Back');
      await preview.selectPreviewOption('Storage', 'failingReads');
      await preview.pressControl(/^Recently deleted/);
      await captureState('failed');
      await preview.selectPreviewOption('Storage', 'working');
      await preview.pressControl('Try again');
      await captureState('list');
      await preview.pressControl(/^Home, .* left$/);
      await captureState('actions');
      await preview.pressControl('Remove for good');
      await captureState('remove');
      await preview.pressControl('Cancel');
      await preview.pressControl(/^Home, .* left$/);
      await preview.pressControl(/^Restore/);
      await captureState('restored');
      await preview.pressPreviewControl('Reinstall');
      await preview.pressControl('Settings');
      await preview.pressControl(/^Recently deleted/);
      await captureState('empty');
    },
  },
];
