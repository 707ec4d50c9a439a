import { APP_GROUP_ID } from '../constants/appIdentity';
import type { PlacedWidget, WidgetHost } from '../types/services';
import type { Spec as AndroidLauncher } from './specs/NativeLauncherAndroid';
import type { Spec as NativeWidgetHost } from './specs/NativeWidgetHost';

/** Hermes provides this global; React Native's types omit it. */
declare function btoa(text: string): string;

const TEMPORARY_FILE_NAME = 'widget-snapshot.tmp';

interface FileSystem {
  DocumentDirectoryPath: string;
  pathForGroup(groupId: string): Promise<string>;
  writeFile(path: string, content: string, encoding: 'base64'): Promise<void>;
}

/** `androidLauncher` is null on iOS. */
export function createWidgetHost(
  fileSystem: FileSystem,
  nativeWidgetHost: NativeWidgetHost,
  androidLauncher: AndroidLauncher | null,
): WidgetHost {
  return {
    async publishSnapshot(snapshotJson) {
      const directory = androidLauncher
        ? fileSystem.DocumentDirectoryPath
        : await fileSystem.pathForGroup(APP_GROUP_ID);
      // react-native-fs would encode UTF-8 in JavaScript, byte by byte. The snapshot is ASCII,
      // so the engine's own btoa can do it.
      await fileSystem.writeFile(
        `${directory}/${TEMPORARY_FILE_NAME}`,
        btoa(snapshotJson),
        'base64',
      );
      await nativeWidgetHost.commitSnapshot();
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
