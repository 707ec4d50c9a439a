import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  createDocument(): Promise<boolean>;
  openDocument(): Promise<boolean>;
  getDocumentName(): Promise<string | null>;
}

export default TurboModuleRegistry.get<Spec>('PegboardBackupDocumentAndroid');
