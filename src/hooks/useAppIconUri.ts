import { useEffect, useState } from 'react';
import type { TargetOpener } from '../types/services';
import { memoizeByIdentity } from '../utils/memoize';
import { useServices } from './useServices';

/** The latest answer for each target, so that a remounted icon is drawn in its first frame. */
const getUriCache = memoizeByIdentity(
  (_targetOpener: TargetOpener) => new Map<string, string | null>(),
);

/** Returns the installed app's icon: undefined while it loads, and null when the app is missing. */
export function useAppIconUri(target: string): string | null | undefined {
  const { targetOpener, appLifecycle, logger } = useServices();
  const uriCache = getUriCache(targetOpener);
  const [uri, setUri] = useState(uriCache.get(target));

  useEffect(() => {
    function loadUri(): void {
      targetOpener
        .getAppIconUri(target)
        .catch(cause => {
          logger.logError('getAppIconUri', cause);
          return null;
        })
        .then(loadedUri => {
          uriCache.set(target, loadedUri);
          setUri(loadedUri);
        });
    }
    loadUri();
    // The user can install, update or remove the app while away.
    return appLifecycle.subscribeToForeground(loadUri);
  }, [appLifecycle, logger, target, targetOpener, uriCache]);

  return uri;
}
