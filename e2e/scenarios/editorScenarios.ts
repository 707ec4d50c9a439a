import { createStateWithWidget, type Scenario } from './scenario';

export const EDITOR_SCENARIOS: Scenario[] = [
  {
    name: 'editor',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState) {
      await preview.openLayout('Home');
      await captureState('medium');
      await preview.openItemMenu('WhatsApp');
      await captureState('item-menu');
      await preview.closeSheet();
      await preview.pressControl('Small', 'tab');
      await preview.pressControl('More rows');
      await captureState('small-two-rows');
      await preview.pressControl('More columns');
      await preview.pressControl('More columns');
      await captureState('small-without-labels');
      await preview.pressControl(/Large$/, 'tab');
      await preview.pressControl('Uniform Icon Style');
      await captureState('largest-uniform');
      await preview.pressControl('Layout actions');
      await captureState('menu');
    },
  },
  {
    name: 'style',
    getDeviceState: createStateWithWidget,
    async runSteps(preview, captureState, isIos) {
      await preview.openLayout('Travel');
      await preview.dragTileTo(
        'Maps',
        preview.getControl('button', 'Free, cell 8'),
      );
      await captureState('gaps');
      await preview.pressControl('Style');
      await captureState('sheet');
      await preview.pressControl('Blush background', 'radio');
      await preview.pressControl('Custom', 'radio');
      await preview.pressControl('Apply to all');
      await captureState('custom-preset');
      await preview.pressControl('Plain', 'radio');
      await preview.pressControl('Custom background', 'radio');
      await captureState('custom-background');
      await preview.pressControl('First color');
      await captureState('color-picker');
      await preview.pressControl('Done');
      await preview.pressControl(
        isIos ? 'Navy background' : 'Transparent background',
        'radio',
      );
      await preview.closeSheet();
      await captureState('plain');
    },
  },
];
