import type { Logger } from '../types/services';

/** React Native forwards console.error to the system log, in release builds too. */
export const logger: Logger = {
  logError: (operation, cause) => console.error(`${operation} failed:`, cause),
};
