import * as fileSystem from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../types/services';
import { createAppLifecycle } from './appLifecycle';
import { backupStore } from './backupStore';
import { billing } from './billing';
import { createClock } from './clock';
import { DatePicker } from './DatePicker';
import { deviceInfo } from './deviceInfo';
import { haptics } from './haptics';
import { LinearGradient } from './LinearGradient';
import { logger } from './logger';
import NativeClock from './specs/NativeClock';
import NativeLauncherAndroid from './specs/NativeLauncherAndroid';
import NativeWidgetHost from './specs/NativeWidgetHost';
import { createTargetOpener } from './targetOpener';
import { createWidgetHost } from './widgetHost';

export function createServices(): Services {
  return {
    storage: createAsyncStorage('pegboard'),
    widgetHost: createWidgetHost(
      fileSystem,
      NativeWidgetHost,
      NativeLauncherAndroid ?? null,
    ),
    targetOpener: createTargetOpener(NativeLauncherAndroid ?? null),
    clock: createClock(NativeClock),
    deviceInfo,
    appLifecycle: createAppLifecycle(),
    backupStore,
    billing,
    haptics,
    logger,
    LinearGradient,
    DatePicker,
  };
}
