import {
  getStoredItems,
  openLayout,
  pressControl,
  renderApp,
} from './renderApp';
import { createSampleState } from './sampleState';

const TRAVEL_ITEM_COUNT = 4;

/** Opens Add item for the sample layout "Travel". */
export async function openAddItemSheet(
  tabName = 'App',
  deviceState = {},
  options = {},
) {
  const platform = deviceState.model === 'android' ? 'android' : 'ios';
  const device = await renderApp(
    { ...createSampleState(platform), ...deviceState },
    options,
  );
  await openLayout('Travel');
  await pressControl('Add item');
  await pressControl(tabName, 'tab');
  return device;
}

export function getAddedItems(device) {
  return getStoredItems(device, 'Travel').slice(TRAVEL_ITEM_COUNT);
}
