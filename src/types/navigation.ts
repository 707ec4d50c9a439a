import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RouteParams = {
  Layouts: undefined;
  LayoutEditor: { layoutId: string };
  ItemEditor: { itemId: string; hasOpenFailed?: boolean };
  Settings: undefined;
  RecentlyDeleted: undefined;
  WidgetsHelp: { layoutId: string } | undefined;
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;
