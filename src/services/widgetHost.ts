import { APP_GROUP_ID } from '../constants/appIdentity';
import type { PlacedWidget, WidgetHost } from '../types/services';
import type { Spec as AndroidLauncher } from './specs/NativeLauncherAndroid';
import type { Spec as NativeWidgetHost } from './specs/NativeWidgetHost';

/** Hermes provides this global; React Native's types omit it. */
declare function btoa(text: string): string;

const TEMPORARY_FILE_NAME = 'widget-snapshot.tmp';
const SNAPSHOT_FILE_NAME = 'widget-snapshot.json';
/** Reaches past the start of the snapshot's `layouts` array. */
const SNAPSHOT_HEAD_BYTE_COUNT = 128;

interface FileSystem {
  DocumentDirectoryPath: string;
  pathForGroup(groupId: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  read(path: string, byteCount: number): Promise<string>;
  writeFile(path: string, content: string, encoding: 'base64'): Promise<void>;
}

/** `androidLauncher` is null on iOS. */
export function createWidgetHost(
  fileSystem: FileSystem,
  nativeWidgetHost: NativeWidgetHost,
  androidLauncher: AndroidLauncher | null,
): WidgetHost {
  async function getPath(fileName: string): Promise<string> {
    const directory = androidLauncher
      ? fileSystem.DocumentDirectoryPath
      : await fileSystem.pathForGroup(APP_GROUP_ID);
    return `${directory}/${fileName}`;
  }

  return {
    async publishSnapshot(snapshotJson) {
      // react-native-fs would encode UTF-8 in JavaScript, byte by byte. The snapshot is ASCII,
      // so the engine's own btoa can do it.
      await fileSystem.writeFile(
        await getPath(TEMPORARY_FILE_NAME),
        btoa(snapshotJson),
        'base64',
      );
      await nativeWidgetHost.commitSnapshot();
    },
    async hasPublishedLayouts() {
      const path = await getPath(SNAPSHOT_FILE_NAME);
      return (
        (await fileSystem.exists(path)) &&
        (await fileSystem.read(path, SNAPSHOT_HEAD_BYTE_COUNT)).includes(
          '"layouts":[{',
        )
      );
    },
    getWidgetLayoutIds: () => nativeWidgetHost.getWidgetLayoutIds(),
    pinWidget: androidLauncher?.isPinningSupported()
      ? layoutId => androidLauncher.pinWidget(layoutId)
      : null,
    configurator: androidLauncher && {
      listWidgets: () =>
        androidLauncher.listWidgets() as Promise<PlacedWidget[]>,
      setWidgetLayout: (widgetId, layoutId) =>
        androidLauncher.setWidgetLayout(widgetId, layoutId),
    },
  };
}
