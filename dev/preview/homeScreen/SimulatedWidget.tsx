import { WidgetGrid } from '../../../src/components/tiles/WidgetGrid';
import { WidgetSurface } from '../../../src/components/tiles/WidgetSurface';
import { Icon } from '../../../src/components/ui/Icon';
import { DIMENSIONS_BY_SIZE } from '../../../src/constants/widgetSizes';
import type { SymbolName } from '../../../src/domain/icons/symbols';
import { getItemName } from '../../../src/domain/items/itemDescription';
import { isGap } from '../../../src/domain/layouts/layoutRecord';
import {
  getCapacity,
  getCellFrame,
  getGridMetrics,
} from '../../../src/domain/widgets/gridMetrics';
import type {
  WidgetLayout,
  WidgetTile,
} from '../../../src/domain/widgets/snapshotFormat';
import { useColors } from '../../../src/hooks/ui/useTheme';
import type { WidgetSize } from '../../../src/types/geometry';
import type { PlatformName } from '../../../src/types/services';

interface SimulatedWidgetProps {
  size: WidgetSize;
  layout: WidgetLayout<WidgetTile> | undefined;
  isLocked: boolean;
  platform: PlatformName;
  onLaunch(tile: WidgetTile): void;
  onOpenLink(url: string): void;
}

/** Follows the table of states in docs/widgets.md. */
export function SimulatedWidget({
  size,
  layout,
  isLocked,
  platform,
  onLaunch,
  onOpenLink,
}: SimulatedWidgetProps) {
  const colors = useColors();

  function renderMessage(
    symbol: SymbolName,
    title: string,
    hint: string,
    url: string,
  ) {
    return (
      <div className="widget-body">
        <WidgetSurface size={size} scale={1} />
        <button
          className="widget-message"
          style={{ color: colors.onSurfaceVariant }}
          onClick={() => onOpenLink(url)}
        >
          <Icon name={symbol} size={32} color="primary" />
          <strong style={{ color: colors.onSurface }}>{title}</strong> {hint}
        </button>
      </div>
    );
  }

  if (isLocked) {
    return renderMessage(
      'lock-outline',
      'Trial ended',
      'Tap to unlock',
      'pegboard://paywall',
    );
  }
  if (!layout) {
    const hint =
      platform === 'ios' ? 'Touch and hold to edit' : 'Tap to choose';
    return renderMessage(
      'view-grid-plus-outline',
      'Choose a layout',
      hint,
      'pegboard://layouts',
    );
  }
  if (layout.tiles.length === 0) {
    return renderMessage(
      'plus-circle-outline',
      'Add items',
      layout.name,
      `pegboard://layout/${layout.id}`,
    );
  }
  const metrics = getGridMetrics(layout, size, DIMENSIONS_BY_SIZE[size]);
  return (
    <div
      className="widget-body"
      data-transparent={layout.isTransparent && platform === 'android'}
    >
      <WidgetGrid layout={layout} size={size} scale={1} />
      {layout.tiles
        .slice(0, getCapacity(layout, size))
        .map(
          (tile, index) =>
            !isGap(tile) && (
              <button
                key={tile.itemId}
                role="link"
                aria-label={getItemName(tile)}
                className="widget-link"
                style={getCellFrame(metrics, index, 1)}
                onClick={() => onLaunch(tile)}
              />
            ),
        )}
    </div>
  );
}
