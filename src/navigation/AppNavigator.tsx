import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useAppearance, useColors } from '../hooks/ui/useTheme';
import { useServices } from '../hooks/useServices';
import { useStores } from '../hooks/useStores';
import { ItemEditorScreen } from '../screens/itemEditor/ItemEditorScreen';
import { LayoutEditorScreen } from '../screens/layoutEditor/LayoutEditorScreen';
import { LayoutsScreen } from '../screens/layouts/LayoutsScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { RecentlyDeletedScreen } from '../screens/recentlyDeleted/RecentlyDeletedScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WidgetsHelpScreen } from '../screens/widgetsHelp/WidgetsHelpScreen';
import type { RouteParams } from '../types/navigation';
import { resolveLinkRoute } from './linkRoutes';
import { usePreloadedModules } from './usePreloadedModules';

const Stack = createNativeStackNavigator<RouteParams>();

interface AppNavigatorProps {
  opensInitialUrl: boolean;
}

export function AppNavigator({
  opensInitialUrl,
}: AppNavigatorProps): ReactElement {
  const { appLifecycle, deviceInfo, logger } = useServices();
  const stores = useStores();
  const { background } = useColors();
  const isDark = useAppearance() === 'dark';
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background },
    }),
    [background, isDark],
  );

  useEffect(() => {
    if (!isReady) {
      return;
    }
    function openLink(url: string | null): void {
      if (url !== null) {
        const route = resolveLinkRoute(url, stores);
        navigationRef.reset({
          routes: [{ name: 'Layouts' }, ...(route ? [route] : [])],
        });
      }
    }
    const subscriptions = [
      appLifecycle.subscribeToUrl(openLink),
      stores.entitlement.subscribe((state, previousState) => {
        if (state.paywallRequestCount !== previousState.paywallRequestCount) {
          navigationRef.navigate('Paywall');
        }
      }),
    ];
    if (opensInitialUrl) {
      appLifecycle
        .getInitialUrl()
        .then(openLink, cause => logger.logError('getInitialUrl', cause));
    }
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [appLifecycle, isReady, logger, navigationRef, opensInitialUrl, stores]);

  usePreloadedModules();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setReady(true)}
    >
      {/* A swipe back starts at the edge only, because tiles and sliders are dragged sideways. */}
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
          orientation: deviceInfo.isTablet ? undefined : 'portrait_up',
        }}
      >
        <Stack.Screen name="Layouts" component={LayoutsScreen} />
        {/* Metro inlines requires, so each of these modules loads when its screen first opens. */}
        <Stack.Screen
          name="LayoutEditor"
          getComponent={() => LayoutEditorScreen}
        />
        <Stack.Screen name="ItemEditor" getComponent={() => ItemEditorScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen
          name="RecentlyDeleted"
          getComponent={() => RecentlyDeletedScreen}
        />
        <Stack.Screen
          name="WidgetsHelp"
          getComponent={() => WidgetsHelpScreen}
        />
        <Stack.Screen
          name="Paywall"
          getComponent={() => PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
