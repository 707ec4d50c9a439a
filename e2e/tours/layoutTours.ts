import { createFullRecords, createLayoutEntries } from '../../dev/sampleData';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { createStateWithWidget, type Tour } from './tour';

export const LAYOUT_TOURS: Tour[] = [
  {
    name: 'first-run',
    async visit(preview, capture) {
      await preview.getText('No layouts yet').waitFor();
      await capture('empty');
      await preview.press('Create');
      await preview.press('Create');
      await preview.getControl('textbox', 'Name').focus();
      await capture('name-missing');
      await preview.fillField('Name', 'Desk');
      await preview.press('Create');
      await capture('empty-editor');
      await preview.openAddTab('Reuse');
      await capture('empty-reuse');
      await preview.press('Done');
      await preview.addApps('Spotify', 'Slack', 'YouTube');
      await capture('first-items');
    },
  },
  {
    name: 'list',
    getDeviceState: createStateWithWidget,
    async visit(preview, capture) {
      await preview.press('Actions for Home');
      await capture('actions');
      await preview.press(/^Duplicate/);
      await capture('duplicated');
      await preview.press('Actions for Home');
      await preview.press('Delete');
      await capture('delete');
      await preview.press('Cancel');
      await preview.press('Actions for Work');
      await preview.press('Rename');
      await preview.fillField('Name', 'home');
      await preview.press('Save');
      await capture('name-taken');
    },
  },
  {
    name: 'editor',
    getDeviceState: createStateWithWidget,
    async visit(preview, capture) {
      await preview.openLayout('Home');
      await capture('medium');
      await preview.press('Style');
      await capture('style');
      await preview.closeSheet();
      await preview.openItemMenu('WhatsApp');
      await capture('item-menu');
      await preview.closeSheet();
      await preview.press('Small', 'tab');
      await preview.press('More columns');
      await preview.press('More columns');
      await capture('small-without-labels');
      await preview.press(/Large$/, 'tab');
      await preview.press('Uniform Icon Style');
      await capture('largest-uniform');
      await preview.press('Layout actions');
      await capture('menu');
    },
  },
  {
    name: 'full',
    getDeviceState: () => ({
      storageEntries: createLayoutEntries(createFullRecords(TEST_TIMESTAMP)),
    }),
    async visit(preview, capture) {
      await preview.duplicateLayout('Weekend errands and groceries!');
      await capture('layout-limit');
      await preview.openLayout('Weekend errands and groceries!');
      await capture('editor');
      await preview.press('Add item');
      await preview.fillField('Search apps', 'strava');
      await preview.press(/^Strava/, 'checkbox');
      await capture('item-limit');
    },
  },
  {
    name: 'storage',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform),
      storageMode: 'slowReads',
    }),
    async visit(preview, capture) {
      await preview.app.getByRole('progressbar').waitFor();
      await capture('loading');
      await preview.selectPreviewOption('Storage', 'failingReads');
      await preview.pressPreviewControl('Restart app');
      await capture('read-failure');
      await preview.selectPreviewOption('Storage', 'working');
      await preview.pressPreviewControl('Add an unreadable record');
      await capture('unreadable-record');
      await preview.openLayout('Home');
      await preview.selectPreviewOption('Storage', 'failingWrites');
      await preview.press('Labels', 'switch');
      await capture('write-failure');
    },
  },
];
