import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from './components/screen/ThemeProvider';
import { Viewport } from './components/screen/Viewport';
import { ServicesContext } from './hooks/useServices';
import { useStoreLoader } from './hooks/useStoreLoader';
import { StoresContext } from './hooks/useStores';
import { AppNavigator } from './navigation/AppNavigator';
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
      <ServicesContext value={services}>
        <Viewport>
          <ThemeProvider>
            {stores ? (
              <StoresContext value={stores}>
                <AppNavigator />
              </StoresContext>
            ) : (
              <StartupScreen hasFailed={hasFailed} onRetry={retryLoad} />
            )}
          </ThemeProvider>
        </Viewport>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
