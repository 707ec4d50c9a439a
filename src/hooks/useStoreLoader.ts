import { useCallback, useEffect, useState } from 'react';
import { loadStores, type Stores } from '../stores/loadStores';
import { startSynchronization } from '../stores/startSynchronization';
import type { Services } from '../types/services';

interface StoreLoader {
  /** Null until storage has been read. */
  stores: Stores | null;
  hasFailed: boolean;
  retryLoad(): void;
}

export function useStoreLoader(services: Services): StoreLoader {
  const [stores, setStores] = useState<Stores | null>(null);
  const [hasFailed, setFailed] = useState(false);

  const startLoad = useCallback(() => {
    setFailed(false);
    loadStores(services).then(setStores, cause => {
      services.logger.logError('loadStores', cause);
      setFailed(true);
    });
  }, [services]);

  useEffect(startLoad, [startLoad]);
  useEffect(
    () => (stores ? startSynchronization(services, stores) : undefined),
    [services, stores],
  );

  return { stores, hasFailed, retryLoad: startLoad };
}
