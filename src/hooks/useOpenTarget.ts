import { useServices } from './useServices';

/** Returns a function that opens a URL and resolves whether an app accepted it. */
export function useOpenTarget(): (url: string) => Promise<boolean> {
  const { targetOpener, logger } = useServices();
  return url =>
    targetOpener.openUrl(url).then(
      () => true,
      cause => {
        logger.logError('openUrl', cause);
        return false;
      },
    );
}
