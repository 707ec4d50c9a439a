import { useEffect, useState } from 'react';
import type { InstalledApp, Services, TargetOpener } from '../types/services';
import { useServices } from './useServices';

export const NO_INSTALLED_APPS: readonly InstalledApp[] = [];

/** The latest answer, so that a list has its rows and its search index in its first frame. */
const appsByOpener = new WeakMap<TargetOpener, readonly InstalledApp[]>();

/**
 * Resolves the same array for as long as the apps stay the same. When the system fails to answer,
 * no app is known to be installed.
 */
export async function loadInstalledApps({
  targetOpener,
  logger,
}: Services): Promise<readonly InstalledApp[]> {
  const loadedApps = await targetOpener.listInstalledApps().catch(cause => {
    logger.logError('listInstalledApps', cause);
    return NO_INSTALLED_APPS;
  });
  const knownApps = appsByOpener.get(targetOpener);
  if (knownApps && JSON.stringify(knownApps) === JSON.stringify(loadedApps)) {
    return knownApps;
  }
  appsByOpener.set(targetOpener, loadedApps);
  return loadedApps;
}

/** Returns null until the system's first answer. */
export function useInstalledApps(): readonly InstalledApp[] | null {
  const services = useServices();
  const [apps, setApps] = useState(appsByOpener.get(services.targetOpener));
  useEffect(() => {
    function loadApps(): void {
      loadInstalledApps(services).then(setApps);
    }
    loadApps();
    // The user can install or remove an app while away.
    return services.appLifecycle.subscribeToForeground(loadApps);
  }, [services]);
  return apps ?? null;
}
