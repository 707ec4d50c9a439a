import { ADD_ITEM_SCENARIOS } from './addItemScenarios';
import { BACKUP_SCENARIOS } from './backupScenarios';
import { EDITOR_SCENARIOS } from './editorScenarios';
import { HELP_SCENARIOS } from './helpScenarios';
import { ITEM_EDITOR_SCENARIOS } from './itemEditorScenarios';
import { LAYOUT_SCENARIOS } from './layoutScenarios';
import { SETTINGS_SCENARIOS } from './settingsScenarios';

export const SCENARIOS = [
  ...LAYOUT_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...ADD_ITEM_SCENARIOS,
  ...ITEM_EDITOR_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...HELP_SCENARIOS,
];
