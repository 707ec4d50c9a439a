import { createStateWithWidget, type Tour } from './tour';

export const ITEM_TOURS: Tour[] = [
  {
    name: 'add-app',
    getDeviceState: createStateWithWidget,
    async visit(preview, capture, isIos) {
      await preview.openLayout('Travel');
      await preview.press('Add item');
      await preview.app.getByRole('checkbox').first().click();
      await capture('catalog');
      await preview.fillField('Search apps', 'Café Bar');
      await capture('no-result');
      await preview.press('Add it anyway');
      if (!isIos) {
        await preview.fillField('Search installed apps', '');
        await capture('installed');
        await preview.press('Guess scheme');
      }
      await preview.press('Guess scheme');
      await preview.press('Test cafebar://');
      await preview.press('Test cafebarapp://');
      await capture('guess');
      if (isIos) {
        await preview.press('Use automation instead');
        await capture('automation');
      }
    },
  },
  {
    name: 'add-other',
    getDeviceState: createStateWithWidget,
    async visit(preview, capture) {
      await preview.openLayout('Travel');
      await preview.openAddTab('Website');
      await preview.fillField('Web address', 'not a url');
      await preview.press('Add website');
      await preview.getControl('textbox', 'Web address').focus();
      await capture('website-invalid');
      await preview.press('Live tile', 'tab');
      await preview.press('Add date tile');
      await capture('date');
      await preview.press('World clock', 'tab');
      await capture('cities');
      await preview.press('Countdown', 'tab');
      await preview.fillField('Title', 'Ski trip');
      await capture('countdown');
      await preview.press('Reuse', 'tab');
      await capture('reuse');
      await preview.press(/^Done/);
      await capture('discard');
    },
  },
  {
    name: 'item',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform),
      missingTargets: ['whatsapp://', 'android-app://com.whatsapp'],
    }),
    async visit(preview, capture) {
      await preview.openLayout('Home');
      await preview.getTile('WhatsApp').click();
      await preview.press('Test');
      await capture('open-failed');
      await preview.press('Guess scheme');
      await capture('repair');
      await preview.closeSheet();
      await preview.press('Symbol');
      await capture('symbols');
      await preview.closeSheet();
      await preview.press('First color');
      await capture('color');
      await preview.press('Done');
      await preview
        .getControl('button', 'Delete item')
        .scrollIntoViewIfNeeded();
      await capture('appearance');
      await preview.fillField('Opens', 'whats app');
      await preview.press('Save');
      await preview.getControl('textbox', 'Opens').focus();
      await capture('invalid');
      await preview.press('Back');
      await preview.press('Discard');
      await preview.getTile('Tokyo').click();
      await capture('clock');
      await preview.press(/^City/);
      await preview.fillField('Search cities', 'san');
      await capture('city');
      await preview.closeSheet();
      await preview.press('Back');
      await preview.getTile('Lisbon').click();
      await preview.press('Solid', 'tab');
      await capture('countdown');
    },
  },
];
