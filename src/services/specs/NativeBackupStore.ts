import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Each method rejects with a `BackupErrorCode` as the error's code. */
export interface Spec extends TurboModule {
  writeBackup(snapshotJson: string): Promise<void>;
  readBackup(): Promise<string>;
  hasBackup(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PegboardBackupStore');
