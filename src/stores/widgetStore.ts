import { createStore, type StoreApi } from 'zustand/vanilla';
import { getTrialEndTimestamp } from '../domain/purchase/trial';
import { serializeWidgetSnapshot } from '../domain/widgets/widgetSnapshot';
import type { Services } from '../types/services';
import { createSerialTask } from '../utils/serialTask';
import type { EntitlementStore } from './entitlementStore';
import type { LayoutStore } from './layoutStore';
import type { RecordStorage } from './persistence/recordStorage';

interface WidgetState {
  /** One layout ID per placed widget, or null while the system has not reported them. */
  widgetLayoutIds: readonly string[] | null;
  hasPublishFailure: boolean;
}

export interface WidgetStore extends StoreApi<WidgetState> {
  /** Finishes the queued writes and, if they succeed, publishes the widget snapshot. */
  saveAndPublish(): Promise<void>;
  refreshPlacedWidgets(): Promise<void>;
}

export function createWidgetStore(
  { widgetHost, deviceInfo }: Services,
  recordStorage: RecordStorage,
  layouts: LayoutStore,
  entitlement: EntitlementStore,
): WidgetStore {
  const store = createStore<WidgetState>(() => ({
    widgetLayoutIds: null,
    hasPublishFailure: false,
  }));

  return {
    ...store,

    saveAndPublish: createSerialTask(async () => {
      if (!(await recordStorage.flushWrites())) {
        return;
      }
      const trialEndTimestamp = getTrialEndTimestamp(
        entitlement.getState().entitlement,
      );
      try {
        await widgetHost.publishSnapshot(
          serializeWidgetSnapshot(
            layouts.getState().records,
            trialEndTimestamp,
            deviceInfo.platform,
          ),
        );
        store.setState({ hasPublishFailure: false });
      } catch {
        store.setState({ hasPublishFailure: true });
      }
    }),

    async refreshPlacedWidgets() {
      store.setState({
        widgetLayoutIds: await widgetHost
          .getWidgetLayoutIds()
          .catch(() => null),
      });
    },
  };
}
