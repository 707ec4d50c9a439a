import { screen } from '@testing-library/react-native';
import {
  getStoredItems,
  getStoredRecords,
  openLayout,
  renderApp,
} from './renderApp';
import { createSampleState } from './sampleState';

/** Starts the app with the sample layouts, and opens "Home" in the editor. */
export async function openHome(deviceState = {}) {
  const device = await renderApp({ ...createSampleState(), ...deviceState });
  await openLayout('Home');
  return device;
}

/** Ends the app, starts it again with the same storage, and opens "Home". */
export function restartAndOpenHome(device) {
  screen.unmount();
  return openHome({ storageEntries: device.getState().storageEntries });
}

export function getHomeLayout(device) {
  return getStoredRecords(device)[0].layout;
}

/** Returns the stored titles of "Home", with "_" for a gap. */
export function getHomeTitles(device) {
  return getStoredItems(device, 'Home').map(item =>
    item.kind === 'spacer' ? '_' : item.title,
  );
}
