import type { BackupErrorCode, BackupStore } from '../../src/types/services';
import { DEVICE_MODELS } from './deviceState';
import { waitForever, type FakeDevice } from './fakeDevice';

const DOCUMENT_NAME = 'Pegboard backup.json';

function createError(code: BackupErrorCode): Error {
  return Object.assign(new Error(`backup store rejected with code ${code}`), {
    code,
  });
}

export function createFakeBackupStore(device: FakeDevice): BackupStore {
  const isAndroid =
    DEVICE_MODELS[device.getState().model].platform === 'android';

  async function checkConnection(): Promise<void> {
    const { cloudMode, documentName, isAirplaneMode } = device.getState();
    if (isAndroid && documentName === null) {
      throw createError('document_not_chosen');
    }
    if (cloudMode === 'driveUnavailable' || cloudMode === 'accessLost') {
      throw createError(
        cloudMode === 'accessLost' ? 'access_lost' : 'drive_unavailable',
      );
    }
    if (isAirplaneMode) {
      throw createError('offline');
    }
    if (cloudMode === 'slow') {
      await waitForever();
    }
  }

  async function pickDocument(cloudFile: string | null): Promise<boolean> {
    device.setState({
      documentName: DOCUMENT_NAME,
      cloudMode: 'working',
      cloudFile,
    });
    return true;
  }

  const documentPicker = {
    createDocument: () => pickDocument(null),
    openDocument: () => pickDocument(device.getState().cloudFile),
    getDocumentName: async () => device.getState().documentName,
  };

  return {
    documentPicker: isAndroid ? documentPicker : null,
    async exists() {
      await checkConnection();
      return device.getState().cloudFile !== null;
    },
    async read() {
      await checkConnection();
      const { cloudFile, cloudMode } = device.getState();
      if (cloudFile === null || cloudMode === 'tooLarge') {
        throw createError(cloudFile === null ? 'io_failure' : 'too_large');
      }
      return cloudFile;
    },
    async write(cloudFile) {
      await checkConnection();
      const { cloudMode } = device.getState();
      if (cloudMode === 'full') {
        throw createError('storage_full');
      }
      const partialFile = cloudFile.slice(0, cloudFile.length / 2);
      if (cloudMode === 'readBackMismatch') {
        device.setState({ cloudFile: partialFile });
        throw createError('verification_failed');
      }
      if (cloudMode === 'interruptedWrite') {
        device.setState({ cloudFile: partialFile });
        await waitForever();
      }
      device.setState({ cloudFile });
    },
  };
}
