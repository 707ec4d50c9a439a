import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getTrialEndTimestamp } from '../domain/purchase/trial';
import { serializeWidgetSnapshot } from '../domain/widgets/widgetSnapshot';
import type { Services } from '../types/services';
import { createSerialTask } from '../utils/serialTask';
import { rejectAfterTimeout } from '../utils/timeout';
import type { EntitlementStore } from './entitlementStore';
import type { LayoutStore } from './layoutStore';
import type { RecordStorage } from './persistence/recordStorage';

export const WIDGET_HOST_TIMEOUT_MS = 5000;

interface WidgetState {
  /** One layout ID per placed widget, or null while the system has not reported them. */
  widgetLayoutIds: readonly string[] | null;
  hasPublishFailure: boolean;
}

export interface WidgetStore extends StoreApi<WidgetState> {
  /** Finishes the queued writes and, if they succeed, publishes the widget snapshot unless the widgets are current. */
  saveAndPublish(): Promise<void>;
  refreshPlacedWidgets(): Promise<void>;
}

export function createWidgetStore(
  { widgetHost, deviceInfo, clock, logger }: Services,
  recordStorage: RecordStorage,
  layouts: LayoutStore,
  entitlement: EntitlementStore,
): WidgetStore {
  const store = createStore<WidgetState>(() => ({
    widgetLayoutIds: null,
    hasPublishFailure: false,
  }));

  /** The inputs of the last publish, or null when its outcome is unknown. */
  let publishedInputs: readonly unknown[] | null = null;

  /** A publish that settles after its timeout may have replaced a newer snapshot. */
  function handleLatePublish(): void {
    publishedInputs = null;
    saveAndPublish();
  }

  async function publishSnapshot(snapshotJson: string): Promise<void> {
    // Each publish reloads every widget, and iOS allows only so many reloads a day.
    const inputs = [
      snapshotJson,
      clock.getLocalTimeZone(),
      deviceInfo.is24HourFormat(),
    ];
    if (shallow(inputs, publishedInputs)) {
      return;
    }
    publishedInputs = null;
    await rejectAfterTimeout(
      widgetHost.publishSnapshot(snapshotJson),
      WIDGET_HOST_TIMEOUT_MS,
      handleLatePublish,
    );
    publishedInputs = inputs;
  }

  function mayHavePublishedLayouts(): Promise<boolean> {
    return rejectAfterTimeout(
      widgetHost.hasPublishedLayouts(),
      WIDGET_HOST_TIMEOUT_MS,
    ).catch(cause => {
      logger.logError('widgetHost.hasPublishedLayouts', cause);
      return true;
    });
  }

  const saveAndPublish = createSerialTask(async () => {
    // Read before the flush, which does not cover later edits.
    const { records, isCleared } = layouts.getState();
    if (!(await recordStorage.flushWrites())) {
      return;
    }
    // On a new phone, the system can restore the widgets and their snapshot without the library.
    if (
      records.length === 0 &&
      !isCleared &&
      (await mayHavePublishedLayouts())
    ) {
      return;
    }
    const snapshotJson = serializeWidgetSnapshot(
      records,
      getTrialEndTimestamp(entitlement.getState().entitlement),
      deviceInfo.platform,
    );
    try {
      await publishSnapshot(snapshotJson);
      store.setState({ hasPublishFailure: false });
    } catch (cause) {
      logger.logError('widgetHost.publishSnapshot', cause);
      store.setState({ hasPublishFailure: true });
    }
  });

  return {
    ...store,
    saveAndPublish,

    async refreshPlacedWidgets() {
      const widgetLayoutIds = await rejectAfterTimeout(
        widgetHost.getWidgetLayoutIds(),
        WIDGET_HOST_TIMEOUT_MS,
      ).catch(cause => {
        logger.logError('widgetHost.getWidgetLayoutIds', cause);
        return null;
      });
      store.setState({ widgetLayoutIds });
    },
  };
}
