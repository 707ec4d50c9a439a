import {
  createFullRecords,
  createLayoutEntries,
  createSampleRecords,
} from '../../dev/sampleData';
import { createLibraryState } from '../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { createStateWithWidget, type Scenario } from './scenario';

const NON_LATIN_NAMES = [
  '毎日使うアプリとウェブサイトと仕事のツールとお気に入りの場所',
  'تطبيقات العمل والسفر والعائلة',
  'Family and friends 👨‍👩‍👧‍👦🎉🇯🇵',
];

export const LAYOUT_SCENARIOS: Scenario[] = [
  {
    name: 'first-run',
    async runSteps(preview, captureState) {
      await preview.getText('No layouts yet').waitFor();
      await captureState('empty');
      await preview.pressControl('Create');
      await preview.pressControl('Create');
      await preview.getControl('textbox', 'Name').focus();
      await captureState('name-missing');
      await preview.fillField('Name', 'Desk');
      await preview.pressControl('Create');
      await captureState('empty-editor');
      await preview.openAddTab('Reuse');
      await captureState('empty-reuse');
      await preview.pressControl(/^Done/);
      await preview.addApps('Spotify', 'Slack', 'YouTube');
      await captureState('first-items');
    },
  },
  {
    name: 'list',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState) {
      await preview.pressControl('Actions for Home');
      await captureState('actions');
      await preview.pressControl(/^Duplicate/);
      await captureState('duplicated');
      await preview.pressControl('Actions for Home');
      await preview.pressControl('Delete');
      await captureState('delete');
      await preview.pressControl('Cancel');
      await preview.pressControl('Actions for Work');
      await preview.pressControl('Rename');
      await preview.fillField('Name', 'home');
      await preview.pressControl('Save');
      await captureState('name-taken');
    },
  },
  {
    name: 'copies',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState) {
      await preview.openLayout('Home');
      await preview.pressControl('Large', 'tab');
      await preview.pressControl('Layout actions');
      await preview.pressControl('Rename');
      await preview.fillField('Name', 'Weekday morning commute');
      await preview.pressControl('Save');
      await preview.pressControl('Back');
      await preview.duplicateLayout('Weekday morning commute');
      await preview.openLayout('Weekday morning commute');
      await preview.pressControl('Layout actions');
      await preview.pressControl(/^Duplicate/);
      await captureState('editor');
      await preview.pressControl('Medium', 'tab');
      await preview.pressControl('Back');
      await captureState('cards');
      await preview.pressControl('Actions for Weekday morning commute copy 2');
      await captureState('actions');
    },
  },
  {
    name: 'non-latin-copies',
    getDeviceState: platform =>
      createLibraryState(
        createSampleRecords(TEST_TIMESTAMP, platform).map((record, index) => ({
          ...record,
          layout: { ...record.layout, name: NON_LATIN_NAMES[index] },
        })),
      ),
    async runSteps(preview, captureState) {
      for (const name of NON_LATIN_NAMES) {
        await preview.duplicateLayout(name);
        await captureState('card');
      }
      await preview.pressControl('Open');
      await captureState('editor');
      await preview.pressControl('Back');
      await preview.pressControl('Widgets help');
      await preview.getText('Good to know').scrollIntoViewIfNeeded();
      await captureState('help');
    },
  },
  {
    name: 'last-layout',
    getDeviceState: platform =>
      createLibraryState(
        createSampleRecords(TEST_TIMESTAMP, platform).slice(0, 1),
      ),
    async runSteps(preview, captureState) {
      await preview.deleteLayout('Home');
      await captureState('deleted');
      await preview.pressControl('Undo');
      await captureState('restored');
    },
  },
  {
    name: 'full',
    getDeviceState: () => ({
      storageEntries: createLayoutEntries(createFullRecords(TEST_TIMESTAMP)),
    }),
    async runSteps(preview, captureState) {
      await preview.duplicateLayout('Weekend errands and groceries!');
      await captureState('layout-limit');
      await preview.openLayout('Weekend errands and groceries!');
      await captureState('editor');
      await preview.pressControl('Add item');
      await preview.fillField('Search apps', 'strava');
      await preview.pressControl(/^Strava/, 'checkbox');
      await captureState('item-limit');
    },
  },
  {
    name: 'storage',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform),
      storageMode: 'slowReads',
    }),
    async runSteps(preview, captureState) {
      await preview.app.getByRole('progressbar').waitFor();
      await captureState('loading');
      await preview.selectPreviewOption('Storage', 'failingReads');
      await preview.pressPreviewControl('Restart app');
      await captureState('read-failure');
      await preview.selectPreviewOption('Storage', 'working');
      await preview.pressPreviewControl('Add an unreadable record');
      await captureState('unreadable-record');
      await preview.pressControl('Remove this data');
      await captureState('remove-data');
      await preview.pressControl('Cancel');
      await preview.openLayout('Home');
      await preview.selectPreviewOption('Storage', 'failingWrites');
      await preview.pressControl('Labels', 'switch');
      await captureState('write-failure');
    },
  },
  {
    name: 'render-error',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform),
      isDatePickerFailing: true,
    }),
    async runSteps(preview, captureState) {
      await preview.openLayout('Home');
      await preview.getTile('Lisbon').click();
      await preview.getText('Something went wrong').waitFor();
      await captureState('screen');
    },
  },
];
