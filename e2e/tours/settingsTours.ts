import { createStateWithWidget, type Tour } from './tour';

export const SETTINGS_TOURS: Tour[] = [
  {
    name: 'paywall',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform, 31),
      billingMode: 'slow',
    }),
    async visit(preview, capture) {
      async function reopenPaywall(billingMode) {
        await preview.selectPreviewOption('Store', billingMode);
        await preview.pressPreviewControl('Restart app');
        await preview.press('Unlock');
      }
      await preview.getText('Trial ended').waitFor();
      await capture('trial-ended');
      await preview.press('Unlock');
      await capture('loading');
      await reopenPaywall('unreachable');
      await capture('unreachable');
      await reopenPaywall('slowPurchase');
      await capture('ready');
      await preview.press(/^Buy for/);
      await capture('purchasing');
      await reopenPaywall('fails');
      await preview.press(/^Buy for/);
      await capture('failed');
      await preview.press('Restore purchase');
      await capture('nothing-to-restore');
      await reopenPaywall('pending');
      await preview.press(/^Buy for/);
      await capture('pending');
      await preview.pressPreviewControl('Approve purchase');
      await capture('unlocked');
    },
  },
  {
    name: 'settings',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform),
      documentName: 'Pegboard backup.json',
    }),
    async visit(preview, capture, isIos) {
      await preview.press('Settings');
      await preview.press(/^Back up now/);
      await capture('backed-up');
      await preview.controls.getByLabel('Airplane mode').check();
      await preview.press(/^Back up now/);
      await capture('offline');
      await preview.controls.getByLabel('Airplane mode').uncheck();
      await preview.pressPreviewControl('Backup from another device');
      await preview.press('Cloud backup', 'switch');
      await capture('paused');
      await preview.press('Overwrite it');
      await capture('overwrite');
      await preview.press('Cancel');
      await preview.press('Restore it');
      await capture('restore');
      await preview.press(/^Replace/);
      await preview.selectPreviewOption(
        'Cloud drive',
        isIos ? 'driveUnavailable' : 'accessLost',
      );
      await preview.press(/^Back up now/);
      await capture('drive-unavailable');
      await preview.selectPreviewOption('Cloud drive', 'working');
      await preview.pressPreviewControl('Truncated backup');
      await preview.press(/^Restore Replace/);
      await capture('invalid-backup');
      await preview.press(isIos ? 'Credits' : /^Backup file/);
      await capture(isIos ? 'credits' : 'document');
    },
  },
  {
    name: 'help',
    getDeviceState: createStateWithWidget,
    async visit(preview, capture) {
      await preview.press('Widgets help');
      await capture('steps');
      await preview.getText('A widget says').scrollIntoViewIfNeeded();
      await capture('questions');
    },
  },
];
