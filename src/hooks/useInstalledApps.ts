import { useEffect, useState } from 'react';
import type { InstalledApp } from '../types/services';
import { useServices } from './useServices';

const NO_APPS: readonly InstalledApp[] = [];

/** Returns null while loading. When the system does not answer, no app is known to be installed. */
export function useInstalledApps(): readonly InstalledApp[] | null {
  const { targetOpener } = useServices();
  const [apps, setApps] = useState<readonly InstalledApp[] | null>(null);
  useEffect(() => {
    targetOpener.listInstalledApps().then(setApps, () => setApps(NO_APPS));
  }, [targetOpener]);
  return apps;
}
