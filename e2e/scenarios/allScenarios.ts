import { HELP_SCENARIOS } from './helpScenarios';
import { EDITOR_SCENARIOS } from './editorScenarios';
import { ITEM_EDITOR_SCENARIOS } from './itemEditorScenarios';
import { ITEM_SCENARIOS } from './itemScenarios';
import { LAYOUT_SCENARIOS } from './layoutScenarios';
import { SETTINGS_SCENARIOS } from './settingsScenarios';

export const SCENARIOS = [
  ...LAYOUT_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...ITEM_SCENARIOS,
  ...ITEM_EDITOR_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...HELP_SCENARIOS,
];
