import { createStateWithWidget, type Scenario } from './scenario';

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'paywall',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform, 31),
      billingMode: 'slow',
    }),
    async runSteps(preview, captureState) {
      async function reopenPaywall(billingMode) {
        await preview.selectPreviewOption('Store', billingMode);
        await preview.pressPreviewControl('Restart app');
        await preview.pressControl('Unlock');
      }
      await preview.getText('Trial ended').waitFor();
      await captureState('trial-ended');
      await preview.pressControl('Unlock');
      await captureState('loading');
      await reopenPaywall('unreachable');
      await captureState('unreachable');
      await preview.selectPreviewOption('Store', 'succeeds');
      await preview.pressControl('Restore purchase');
      await captureState('restore-without-price');
      await reopenPaywall('slowPurchase');
      await captureState('ready');
      await preview.pressControl(/^Buy for/);
      await captureState('purchasing');
      await reopenPaywall('fails');
      await preview.pressControl(/^Buy for/);
      await captureState('failed');
      await preview.pressControl('Restore purchase');
      await captureState('nothing-to-restore');
      await reopenPaywall('pending');
      await preview.pressControl(/^Buy for/);
      await captureState('pending');
      await preview.pressPreviewControl('Approve purchase');
      await captureState('unlocked');
    },
  },
  {
    name: 'settings',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform),
      documentName: 'Pegboard backup.json',
    }),
    async runSteps(preview, captureState, isIos) {
      await preview.pressControl('Settings');
      await preview.pressControl(/^Back up now/);
      await captureState('backed-up');
      await preview.controls.getByLabel('Airplane mode').check();
      await preview.pressControl(/^Back up now/);
      await captureState('offline');
      await preview.controls.getByLabel('Airplane mode').uncheck();
      await preview.pressPreviewControl('Backup from another device');
      await preview.pressControl('Cloud backup', 'switch');
      await captureState('paused');
      await preview.pressControl('Overwrite it');
      await captureState('overwrite');
      await preview.pressControl('Cancel');
      await preview.pressControl('Restore it');
      await captureState('restore');
      await preview.pressControl(/^Replace/);
      await preview.selectPreviewOption(
        'Cloud drive',
        isIos ? 'driveUnavailable' : 'accessLost',
      );
      await preview.pressControl(/^Back up now/);
      await captureState('drive-unavailable');
      await preview.selectPreviewOption('Cloud drive', 'working');
      await preview.pressPreviewControl('Truncated backup');
      await preview.pressControl(/^Restore Replace/);
      await captureState('invalid-backup');
      await preview.pressControl(isIos ? 'Credits' : /^Backup file/);
      await captureState(isIos ? 'credits' : 'document');
    },
  },

];
