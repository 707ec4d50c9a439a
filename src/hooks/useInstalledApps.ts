import { useEffect, useState } from 'react';
import type { InstalledApp, TargetOpener } from '../types/services';
import { useServices } from './useServices';

export const NO_INSTALLED_APPS: readonly InstalledApp[] = [];

/** The latest answer, so that a list that opens again has its rows and its search index at once. */
const appsByOpener = new WeakMap<TargetOpener, readonly InstalledApp[]>();

/** Returns null until the first answer. When the system fails to answer, no app is known to be installed. */
export function useInstalledApps(): readonly InstalledApp[] | null {
  const { targetOpener, logger } = useServices();
  const [apps, setApps] = useState(appsByOpener.get(targetOpener) ?? null);

  useEffect(() => {
    targetOpener
      .listInstalledApps()
      .catch(cause => {
        logger.logError('listInstalledApps', cause);
        return NO_INSTALLED_APPS;
      })
      .then(loadedApps => {
        const knownApps = appsByOpener.get(targetOpener);
        const latestApps =
          knownApps && JSON.stringify(knownApps) === JSON.stringify(loadedApps)
            ? knownApps
            : loadedApps;
        appsByOpener.set(targetOpener, latestApps);
        setApps(latestApps);
      });
  }, [logger, targetOpener]);

  return apps;
}
