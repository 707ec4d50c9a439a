import { useMemo } from 'react';
import { useStore } from 'zustand';
import { ServicesProvider } from '../../../src/components/screen/ServicesProvider';
import {
  DIMENSIONS_BY_SIZE,
  LABEL_BY_SIZE,
} from '../../../src/constants/widgetSizes';
import { isLocked } from '../../../src/domain/purchase/trial';
import type {
  WidgetSnapshot,
  WidgetTile,
} from '../../../src/domain/widgets/snapshotFormat';
import type { WidgetSize } from '../../../src/types/geometry';
import { createFakeServices } from '../../fakes/createFakeServices';
import { DEVICE_MODELS, type PlacedWidget } from '../../fakes/deviceState';
import { getDeviceTimestamp } from '../../fakes/fakeClock';
import type { FakeDevice } from '../../fakes/fakeDevice';
import { BROWSER_VIEWS } from '../browserViews';
import { decodeSnapshot } from './decodeSnapshot';
import { SimulatedWidget } from './SimulatedWidget';

const HORIZONTAL_PADDING = 52;

interface HomeScreenProps {
  device: FakeDevice;
  onOpenLink(url: string): void;
}

/** Stands in for the native widgets. Like them, it reads only the published snapshot. */
export function HomeScreen({ device, onOpenLink }: HomeScreenProps) {
  const { model, widgets, widgetSnapshotJson, openedUrls } = useStore(device);
  const { isTablet, platform } = DEVICE_MODELS[model];
  const services = useMemo(
    () => createFakeServices(device, BROWSER_VIEWS),
    [device],
  );
  const snapshot = useMemo<WidgetSnapshot | null>(
    () =>
      widgetSnapshotJson === null ? null : decodeSnapshot(widgetSnapshotJson),
    [widgetSnapshotJson],
  );
  const layouts = snapshot?.layouts ?? [];
  const sizes: WidgetSize[] = isTablet
    ? ['small', 'medium', 'large', 'extraLarge']
    : ['small', 'medium', 'large'];
  const width =
    DIMENSIONS_BY_SIZE[isTablet ? 'extraLarge' : 'large'].width +
    HORIZONTAL_PADDING;

  function setWidgets(nextWidgets: PlacedWidget[]): void {
    device.setState({ widgets: nextWidgets });
    // On a phone, the user leaves the app to change widgets, and then returns.
    device.events.foreground.emit();
  }

  function launchTile({ itemId, launchUrl }: WidgetTile): void {
    if (launchUrl === null) {
      onOpenLink('pegboard://layouts');
    } else {
      services.targetOpener
        .openUrl(launchUrl)
        .catch(() => onOpenLink(`pegboard://item/${itemId}?failed=1`));
    }
  }

  return (
    <section aria-label="Home Screen" className="home-screen" style={{ width }}>
      <header>
        <h2>Simulated Home Screen</h2>
        <div className="buttons">
          {sizes.map(size => (
            <button
              key={size}
              className="control"
              aria-label={`Add ${LABEL_BY_SIZE[size]} widget`}
              onClick={() =>
                setWidgets([
                  ...widgets,
                  { size, layoutId: layouts[0]?.id ?? '' },
                ])
              }
            >
              + {LABEL_BY_SIZE[size]}
            </button>
          ))}
        </div>
        <p role="status" className="opened-url">
          {openedUrls.length > 0
            ? `Opened ${openedUrls.at(-1)}`
            : 'Add a widget, then tap a tile.'}
        </p>
      </header>
      <ServicesProvider services={services}>
        {widgets.map((widget, index) => (
          <div
            key={index}
            role="group"
            aria-label={`Widget ${index + 1}`}
            className="widget"
          >
            <SimulatedWidget
              size={widget.size}
              layout={layouts.find(layout => layout.id === widget.layoutId)}
              isLocked={isLocked(
                snapshot?.trialEndTimestamp ?? null,
                getDeviceTimestamp(device),
              )}
              platform={platform}
              onLaunch={launchTile}
              onOpenLink={onOpenLink}
            />
            <footer>
              <select
                className="control"
                aria-label="Layout"
                value={widget.layoutId}
                onChange={event =>
                  setWidgets(
                    widgets.map(other =>
                      other === widget
                        ? { ...widget, layoutId: event.target.value }
                        : other,
                    ),
                  )
                }
              >
                <option value="">No layout</option>
                {layouts.map(({ id, name }) => (
                  <option key={id} value={id}>
                    {name}
                  </option>
                ))}
              </select>
              <button
                className="control"
                onClick={() =>
                  setWidgets(widgets.filter(other => other !== widget))
                }
              >
                Remove
              </button>
            </footer>
          </div>
        ))}
      </ServicesProvider>
    </section>
  );
}
