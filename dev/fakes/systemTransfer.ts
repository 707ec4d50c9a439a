import { INITIAL_DEVICE_STATE, type DeviceState } from './deviceState';

/**
 * Returns the state of a new phone after the system's own transfer. It carries the database, the
 * snapshot and each widget's layout, and not Android's permission for the backup document.
 */
export function transferToNewPhone(state: DeviceState): DeviceState {
  const { documentName, openedUrls, storageMode } = INITIAL_DEVICE_STATE;
  return { ...state, documentName, openedUrls, storageMode };
}
