import { useServices } from './useServices';
import { useStores } from './useStores';

/** Returns null where the launcher does not let an app place a widget. */
export function usePinWidget(): ((layoutId: string) => void) | null {
  const { widgetHost, logger } = useServices();
  const { pinWidget } = widgetHost;
  const { notices, widgets } = useStores();
  if (pinWidget === null) {
    return null;
  }
  return layoutId =>
    pinWidget(layoutId).then(widgets.refreshPlacedWidgets, cause => {
      logger.logError('pinWidget', cause);
      notices.showNotice(
        'Couldn’t add the widget. Add it from your Home Screen instead.',
      );
    });
}
