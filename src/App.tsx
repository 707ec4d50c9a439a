import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesProvider } from './components/screen/ServicesProvider';
import { TapGuard } from './components/screen/TapGuard';
import { ThemeProvider } from './components/screen/ThemeProvider';
import { Viewport } from './components/screen/Viewport';
import { useStoreLoader } from './hooks/useStoreLoader';
import { StoresContext } from './hooks/useStores';
import { NavigatorBoundary } from './navigation/NavigatorBoundary';
import { StartupScreen } from './screens/startup/StartupScreen';
import type { Services } from './types/services';

interface AppProps {
  services: Services;
}

/** The entry point supplies the services and, above this component, the safe area. */
export function App({ services }: AppProps): ReactElement {
  const { stores, hasFailed, retryLoad } = useStoreLoader(services);
  return (
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <TapGuard>
          <Viewport>
            <ThemeProvider>
              {stores ? (
                <StoresContext value={stores}>
                  <NavigatorBoundary />
                </StoresContext>
              ) : (
                <StartupScreen hasFailed={hasFailed} onRetry={retryLoad} />
              )}
            </ThemeProvider>
          </Viewport>
        </TapGuard>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}
