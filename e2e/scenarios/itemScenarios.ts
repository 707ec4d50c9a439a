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
  {
    name: 'item',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform),
      missingTargets: ['whatsapp://', 'android-app://com.whatsapp'],
    }),
    async runSteps(preview, captureState) {
      await preview.openLayout('Home');
      await preview.getTile('WhatsApp').click();
      await preview.pressControl('Test');
      await captureState('open-failed');
      await preview.pressControl('Guess scheme');
      await captureState('repair');
      await preview.closeSheet();
      await preview.pressControl('Symbol');
      await captureState('symbols');
      await preview.closeSheet();
      await preview.pressControl('First color');
      await captureState('color');
      await preview.pressControl('Done');
      await preview
        .getControl('button', 'Delete item')
        .scrollIntoViewIfNeeded();
      await captureState('appearance');
      await preview.fillField('Opens', 'whats app');
      await preview.pressControl('Save');
      await preview.getControl('textbox', 'Opens').focus();
      await captureState('invalid');
      await preview.pressControl('Back');
      await preview.pressControl('Discard');
      await preview.getTile('Tokyo').click();
      await captureState('clock');
      await preview.pressControl(/^City/);
      await preview.fillField('Search cities', 'san');
      await captureState('city');
      await preview.closeSheet();
      await preview.pressControl('Back');
      await preview.getTile('Lisbon').click();
      await preview.pressControl('Solid', 'tab');
      await captureState('countdown');
    },
  },
];
