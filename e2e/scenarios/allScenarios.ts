import { EDITOR_SCENARIOS } from './editorScenarios';
import { ITEM_SCENARIOS } from './itemScenarios';
import { LAYOUT_SCENARIOS } from './layoutScenarios';
import { SETTINGS_SCENARIOS } from './settingsScenarios';

export const SCENARIOS = [
  ...LAYOUT_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...ITEM_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];
