import { createElement } from 'react';
import type { Services, WidgetHost } from '../../src/types/services';
import { DEVICE_MODELS } from './deviceState';
import { createFakeBackupStore } from './fakeBackupStore';
import { createFakeBilling } from './fakeBilling';
import { createFakeClock } from './fakeClock';
import { waitForever, type FakeDevice } from './fakeDevice';
import { createFakeStorage } from './fakeStorage';
import { createFakeTargetOpener } from './fakeTargetOpener';

export type ServiceViews = Pick<Services, 'LinearGradient' | 'DatePicker'>;

/** For code that renders no screen. */
const EMPTY_VIEWS: ServiceViews = {
  LinearGradient: () => null,
  DatePicker: () => null,
};

/** A widget's ID is its index on the Home Screen. */
function createFakeConfigurator(
  device: FakeDevice,
): WidgetHost['configurator'] {
  return {
    async listWidgets() {
      const { widgets, isWidgetListFailing } = device.getState();
      if (isWidgetListFailing) {
        throw new Error('query rejected because isWidgetListFailing is true');
      }
      return widgets.map((widget, widgetId) => ({ ...widget, widgetId }));
    },
    async setWidgetLayout(widgetId, layoutId) {
      const { widgets } = device.getState();
      if (widgetId >= widgets.length) {
        throw new Error(`no widget has widgetId=${widgetId}`);
      }
      device.setState({
        widgets: widgets.map((widget, index) =>
          index === widgetId ? { ...widget, layoutId } : widget,
        ),
      });
    },
  };
}

function createFakeWidgetHost(
  device: FakeDevice,
  isAndroid: boolean,
): WidgetHost {
  async function pinWidget(layoutId: string): Promise<void> {
    device.setState(state => ({
      widgets: [...state.widgets, { size: 'medium', layoutId }],
    }));
  }
  return {
    async publishSnapshot(widgetSnapshotJson) {
      if (device.getState().storageMode === 'failingSnapshot') {
        throw new Error(
          'publish rejected because storageMode is failingSnapshot',
        );
      }
      if (device.getState().storageMode === 'slowSnapshot') {
        await waitForever();
      }
      device.setState({ widgetSnapshotJson });
    },
    hasPublishedLayouts: async () =>
      JSON.parse(device.getState().widgetSnapshotJson ?? 'null')?.layouts
        .length > 0,
    getWidgetLayoutIds: async () =>
      device.getState().widgets.map(widget => widget.layoutId),
    pinWidget: isAndroid ? pinWidget : null,
    configurator: isAndroid ? createFakeConfigurator(device) : null,
  };
}

/** Returns the services for one run of the app, started by `initialUrl` if that is given. */
export function createFakeServices(
  device: FakeDevice,
  views: ServiceViews = EMPTY_VIEWS,
  initialUrl: string | null = null,
): Services {
  const { platform, isTablet } = DEVICE_MODELS[device.getState().model];
  return {
    ...views,
    DatePicker(props) {
      if (device.getState().isDatePickerFailing) {
        throw new Error('render failed because isDatePickerFailing is true');
      }
      return createElement(views.DatePicker, props);
    },
    storage: createFakeStorage(device),
    widgetHost: createFakeWidgetHost(device, platform === 'android'),
    targetOpener: createFakeTargetOpener(device),
    clock: createFakeClock(device),
    backupStore: createFakeBackupStore(device),
    billing: createFakeBilling(device),
    deviceInfo: {
      platform,
      isTablet,
      is24HourFormat: () => device.getState().is24HourFormat,
      getAppearance: () => device.getState().appearance,
      subscribeToAppearance: device.subscribe,
    },
    appLifecycle: {
      getInitialUrl: async () => initialUrl,
      subscribeToUrl: device.events.url.subscribe,
      subscribeToForeground: device.events.foreground.subscribe,
      subscribeToBackground: device.events.background.subscribe,
    },
    haptics: { playImpact() {}, playSelection() {}, playSuccess() {} },
    logger: {
      logError: (operation, cause) =>
        device.loggedErrors.push({ operation, cause }),
    },
  };
}
