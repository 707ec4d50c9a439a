import { ITEM_TOURS } from './itemTours';
import { LAYOUT_TOURS } from './layoutTours';
import { SETTINGS_TOURS } from './settingsTours';

export const TOURS = [...LAYOUT_TOURS, ...ITEM_TOURS, ...SETTINGS_TOURS];
