import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { AppearanceContext } from '../../hooks/ui/useTheme';
import { ServicesContext } from '../../hooks/useServices';
import type { Services } from '../../types/services';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Provides `services` and the system appearance, with one subscription for all components. */
export function ServicesProvider({
  services,
  children,
}: ServicesProviderProps): ReactElement {
  const appearance = useSyncExternalStore(
    services.deviceInfo.subscribeToAppearance,
    services.deviceInfo.getAppearance,
  );
  return (
    <ServicesContext value={services}>
      <AppearanceContext value={appearance}>{children}</AppearanceContext>
    </ServicesContext>
  );
}
