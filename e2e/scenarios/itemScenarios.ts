import { createStateWithWidget, type Scenario } from './scenario';

export const ITEM_SCENARIOS: Scenario[] = [
  {
    name: 'add-app',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState, isIos) {
      await preview.openLayout('Travel');
      await preview.pressControl('Add item');
      await preview.app.getByRole('checkbox').first().click();
      await captureState('catalog');
      await preview.fillField('Search apps', 'Café Bar');
      await captureState('no-result');
      await preview.pressControl('Add it anyway');
      if (!isIos) {
        await preview.fillField('Search installed apps', '');
        await captureState('installed');
        await preview.pressControl('Guess scheme');
      }
      await preview.pressControl('Guess scheme');
      await preview.pressControl('Test cafebar://');
      await preview.pressControl('Test cafebarapp://');
      await captureState('guess');
      if (isIos) {
        await preview.pressControl('Use automation instead');
        await captureState('automation');
      }
    },
  },
  {
    name: 'add-other',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState) {
      await preview.openLayout('Travel');
      await preview.openAddTab('Website');
      await preview.fillField('Web address', 'not a url');
      await preview.pressControl('Add website');
      await preview.getControl('textbox', 'Web address').focus();
      await captureState('website-invalid');
      await preview.pressControl('Live tile', 'tab');
      await preview.pressControl('Add date tile');
      await captureState('date');
      await preview.pressControl('World clock', 'tab');
      await captureState('cities');
      await preview.pressControl('Countdown', 'tab');
      await preview.fillField('Title', 'Ski trip');
      await captureState('countdown');
      await preview.pressControl('Reuse', 'tab');
      await captureState('reuse');
      await preview.pressControl(/^Done/);
      await captureState('discard');
    },
  },
];
