import { TRANSACTION_TIMEOUT_MS } from '../../src/stores/purchaseStore';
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
    name: 'purchase-timeout',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform),
      billingMode: 'slowPurchase',
    }),
    async runSteps(preview, captureState) {
      await preview.pressControl('Unlock');
      await captureState('during-trial');
      await preview.page.clock.install();
      await preview.pressControl(/^Buy for/);
      await preview.page.clock.fastForward(TRANSACTION_TIMEOUT_MS);
      await preview.getText('No answer from').waitFor();
      await captureState('no-answer');
    },
  },
  {
    name: 'settings',
    getDeviceState: platform => createStateWithWidget(platform, 31),
    async runSteps(preview, captureState) {
      await preview.pressControl('Settings');
      await captureState('trial-ended');
      await preview.pressPreviewControl('Approve purchase');
      await captureState('unlocked');
      await preview.pressControl('Credits');
      await captureState('credits');
    },
  },
];
