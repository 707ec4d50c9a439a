import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { useStores } from '../hooks/useStores';
import { useAppearance, useColors } from '../hooks/useTheme';
import { ItemEditorScreen } from '../screens/itemEditor/ItemEditorScreen';
import { LayoutEditorScreen } from '../screens/layoutEditor/LayoutEditorScreen';
import { LayoutsScreen } from '../screens/layouts/LayoutsScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WidgetsHelpScreen } from '../screens/widgetsHelp/WidgetsHelpScreen';
import type { RouteParams } from '../types/navigation';
import { resolveLinkRoute } from './linkRoutes';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator(): ReactElement {
  const { appLifecycle, deviceInfo } = useServices();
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
    appLifecycle.getInitialUrl().then(openLink);
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [appLifecycle, isReady, navigationRef, stores]);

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
          title: 'Pegboard',
        }}
      >
        <Stack.Screen name="Layouts" component={LayoutsScreen} />
        <Stack.Screen name="LayoutEditor" component={LayoutEditorScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="WidgetsHelp" component={WidgetsHelpScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
