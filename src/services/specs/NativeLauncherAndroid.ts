import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeInstalledApp = {
  name: string;
  packageName: string;
  /** A fully qualified class name. Present only where the package has several launcher activities. */
  activityName?: string;
};

export type NativePlacedWidget = {
  widgetId: number;
  /** Empty for an unconfigured widget. */
  layoutId: string;
  /** A `WidgetSize`. */
  size: string;
};

export interface Spec extends TurboModule {
  /** Opens `url` exactly as a widget tap does. Rejects when no app accepts it. */
  openTarget(url: string): Promise<void>;
  listInstalledApps(): Promise<NativeInstalledApp[]>;
  /** Returns the file:// URI of an unmasked square PNG, or null when `target` is not an installed app. */
  getAppIconUri(target: string): Promise<string | null>;
  isPinningSupported(): boolean;
  pinWidget(layoutId: string): Promise<void>;
  /** Returns the placed widgets, oldest first. */
  listWidgets(): Promise<NativePlacedWidget[]>;
  /** Stores the choice and redraws the widget. Rejects when the widget has been removed. */
  setWidgetLayout(widgetId: number, layoutId: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('PegboardLauncherAndroid');
