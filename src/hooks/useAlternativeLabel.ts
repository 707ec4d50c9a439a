import { useServices } from './useServices';

/** Returns the label of the platform's route for an app without a working scheme. */
export function useAlternativeLabel(): string {
  return useServices().deviceInfo.platform === 'ios'
    ? 'Use automation instead'
    : 'Pick an installed app';
}
