import { createDeskRecord, createDraft } from '../../dev/testing/deskLayout';
import { createLibraryState } from '../../dev/testing/sampleState';
import { createStateWithWidget, type Scenario } from './scenario';

const PEACH_BACKGROUND = {
  type: 'gradient',
  colors: ['#FFE3D3', '#F8C4D0'],
  angle: 160,
};

export const ITEM_EDITOR_SCENARIOS: Scenario[] = [
  {
    name: 'item-icon',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState) {
      await preview.openLayout('Home');
      await preview.getTile('WhatsApp').click();
      await captureState('start');
      await preview.pressControl('More presets');
      await preview.pressControl('Slate', 'radio');
      await captureState('all-presets');
      await preview.pressControl('Fewer presets');
      await preview.pressControl('Symbol');
      await captureState('logos');
      await preview.pressControl('Symbols', 'tab');
      await captureState('symbols');
      await preview.fillField('Search symbols and logos', 'music');
      await captureState('search');
      await preview.fillField('Search symbols and logos', 'qqqzzz');
      await captureState('no-result');
      await preview.pressControl('Text', 'tab');
      await preview.fillField('Letters or emoji', 'MOM');
      await captureState('text-invalid');
      await preview.fillField('Letters or emoji', 'MW');
      await captureState('text');
      await preview.pressControl('Use text');
      await preview.pressControl('Gradient', 'tab');
      await preview.pressControl('First color');
      await preview.pressControl('Teal', 'radio');
      await captureState('color');
      await preview.fillField('Hex color', '1DB95');
      await preview.getControl('textbox', 'Hex color').press('Enter');
      await captureState('color-invalid');
      await preview.closeSheet();
      await preview
        .getControl('button', 'Delete item')
        .scrollIntoViewIfNeeded();
      await captureState('background');
    },
  },
  {
    name: 'item-target',
    getDeviceState: platform => ({
      ...createStateWithWidget(platform),
      missingTargets: ['whatsapp://', 'android-app://com.whatsapp'],
    }),
    async runSteps(preview, captureState, isIos) {
      await preview.openLayout('Home');
      await preview.getTile('WhatsApp').click();
      await preview.pressControl('Test');
      await captureState('open-failed');
      await preview.pressControl('Guess scheme');
      await captureState('repair');
      await preview.closeSheet();
      await preview.fillField('Opens', 'whats app');
      await preview.pressControl('Save');
      await preview.getControl('textbox', 'Opens').focus();
      await captureState('invalid');
      if (isIos) {
        await preview.fillField('Opens', 'whatsapp://');
        await preview.pressControl('Test');
        await preview.pressControl('Use automation instead');
        await preview.pressControl('Use automation');
        await captureState('repaired');
      }
    },
  },
  {
    name: 'item-kinds',
    getDeviceState: () => ({
      ...createLibraryState([
        createDeskRecord(
          [
            createDraft('call', '+15550100123', 'Mom'),
            createDraft('web', 'https://example.org/'),
            createDraft('directions', '1 Main St', 'Home'),
          ],
          { widgetBackground: PEACH_BACKGROUND },
        ),
      ]),
      missingTargets: ['tel:'],
    }),
    async runSteps(preview, captureState) {
      await preview.openLayout('Desk');
      await preview.getTile('Mom').click();
      await preview.pressControl('Test');
      await preview.getControl('textbox', 'Phone number').focus();
      await captureState('call-failed');
      await preview.pressControl('Back');
      await preview.getTile('Home').click();
      await preview.pressControl('Plain', 'radio');
      await preview
        .getControl('button', 'Delete item')
        .scrollIntoViewIfNeeded();
      await captureState('plain');
      await preview.pressControl('Save');
      await preview.getTile('example.org').click();
      await preview.fillField(
        'Web address',
        'https://youtu.be/a sent from my phone',
      );
      await captureState('pasted-link');
    },
  },
  {
    name: 'item-live',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState) {
      await preview.openLayout('Home');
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
