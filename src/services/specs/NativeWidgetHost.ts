import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Renames widget-snapshot.tmp to widget-snapshot.json atomically and reloads the widgets. */
  commitSnapshot(): Promise<void>;
  /** Returns one layout ID per placed widget; an unconfigured widget has an empty string. */
  getWidgetLayoutIds(): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PegboardWidgetHost');
