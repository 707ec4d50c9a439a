import { createStateWithWidget, type Scenario } from './scenario';

export const HELP_SCENARIOS: Scenario[] = [
  {
    name: 'help',
    getDeviceState(platform) {
      const state = createStateWithWidget(platform);
      const unconfiguredWidget = { size: 'small', layoutId: '' };
      return { ...state, widgets: [...state.widgets, unconfiguredWidget] };
    },
    async runSteps(preview, captureState, isIos) {
      await preview.pressControl('Widgets help');
      await captureState('steps');
      if (!isIos) {
        await preview.pressControl(/^Home, Widget 1/);
        await captureState('widget-layout');
        await preview.pressControl(/^Work,/, 'radio');
        await captureState('widget-changed');
      }
      await preview.getText('A widget says').scrollIntoViewIfNeeded();
      await captureState('questions');
      if (!isIos) {
        await preview.controls.getByLabel('Widget list fails').check();
        await preview.pressControl('Back');
        await preview.pressControl('Widgets help');
        await captureState('list-failed');
      }
    },
  },
  {
    name: 'about',
    async runSteps(preview, captureState) {
      await preview.pressControl('Settings');
      await preview.getText(/^Pegboard \d/).scrollIntoViewIfNeeded();
      await captureState('rows');
      await preview.pressControl(/^Privacy policy/);
      await captureState('privacy');
      await preview.getText('Questions and changes').scrollIntoViewIfNeeded();
      await captureState('privacy-end');
      await preview.closeSheet();
      await preview.pressControl(/^Widgets help/);
      await captureState('help-without-layouts');
    },
  },
];
