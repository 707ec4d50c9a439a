import { useEffect } from 'react';
import { searchApps } from '../../domain/search/appSearch';
import { loadInstalledApps } from '../../hooks/useInstalledApps';
import { useServices } from '../../hooks/useServices';

/** The editor has opened by then. */
const PRELOAD_DELAY_MS = 500;

function preloadModules(): void {
  require('../../components/ui/overlays/FormSheet');
  require('../../components/ui/rows/ListRow');
  require('../../components/ui/rows/SearchList');
  require('../../components/ui/TextField');
  require('../../domain/items/actions');
  require('./ActionChips');
  require('./AddItemFooter');
  require('./AddItemSheet');
  require('./AddItemTabs');
  require('./AppList');
  require('./AppRow');
}

/** Loads the sheet's modules and its list of apps, so that it opens with its rows in one frame. */
export function useAddItemPreload(): void {
  const services = useServices();
  useEffect(() => {
    const timeoutId = setTimeout(async () => {
      preloadModules();
      const installedApps = await loadInstalledApps(services);
      searchApps('', services.deviceInfo.platform, installedApps);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [services]);
}
