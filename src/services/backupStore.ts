import type { BackupStore } from '../types/services';
import NativeBackupDocumentAndroid from './specs/NativeBackupDocumentAndroid';
import NativeBackupStore from './specs/NativeBackupStore';

export const backupStore: BackupStore = {
  write: snapshotJson => NativeBackupStore.writeBackup(snapshotJson),
  read: () => NativeBackupStore.readBackup(),
  exists: () => NativeBackupStore.hasBackup(),
  documentPicker: NativeBackupDocumentAndroid ?? null,
};
