import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeInstalledApp = {
  name: string;
  packageName: string;
};

export interface Spec extends TurboModule {
  /** Opens `url` exactly as a widget tap does. Rejects when no app accepts it. */
  openTarget(url: string): Promise<void>;
  listInstalledApps(): Promise<NativeInstalledApp[]>;
  isPinningSupported(): boolean;
  pinWidget(layoutId: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('PegboardLauncherAndroid');
