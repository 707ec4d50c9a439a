/** The localStorage key under which the preview keeps the whole fake device. */
export const DEVICE_STORAGE_KEY = 'pegboard-preview-device';
