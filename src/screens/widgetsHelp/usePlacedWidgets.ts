import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Layout } from '../../domain/layouts/layout';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { PlacedWidget } from '../../types/services';

interface PlacedWidgetList {
  /** Empty on iOS, where only the system configures a widget. */
  placedWidgets: readonly PlacedWidget[];
  hasListFailed: boolean;
  loadWidgets(): void;
  setWidgetLayout(widget: PlacedWidget, layout: Layout): Promise<void>;
}

export function usePlacedWidgets(): PlacedWidgetList {
  const { widgetHost, logger } = useServices();
  const { widgets, notices } = useStores();
  const { configurator } = widgetHost;
  // A new array on each foreground entry and after each pinned widget, so the effect lists again.
  const widgetLayoutIds = useStore(widgets, state => state.widgetLayoutIds);
  const [placedWidgets, setPlacedWidgets] = useState<
    readonly PlacedWidget[] | null
  >([]);

  const loadWidgets = useCallback(() => {
    configurator?.listWidgets().then(setPlacedWidgets, cause => {
      logger.logError('listWidgets', cause);
      setPlacedWidgets(null);
    });
  }, [configurator, logger]);
  useEffect(loadWidgets, [loadWidgets, widgetLayoutIds]);

  return {
    placedWidgets: placedWidgets ?? [],
    hasListFailed: placedWidgets === null,
    loadWidgets,

    async setWidgetLayout({ widgetId }, { id, name }) {
      try {
        await configurator?.setWidgetLayout(widgetId, id);
        notices.showNotice(`The widget now shows “${name}”`);
      } catch (cause) {
        logger.logError('setWidgetLayout', cause);
        notices.showNotice(
          'Couldn’t change that widget. Check that it’s still on your home screen.',
        );
      }
      await widgets.refreshPlacedWidgets();
    },
  };
}
