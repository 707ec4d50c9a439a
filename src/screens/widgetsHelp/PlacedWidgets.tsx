import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { LABEL_BY_SIZE } from '../../constants/widgetSizes';
import { findRecord } from '../../domain/layouts/library';
import { useStores } from '../../hooks/useStores';
import type { PlacedWidget } from '../../types/services';
import { WidgetRow } from './WidgetRow';

interface PlacedWidgetsProps {
  widgets: readonly PlacedWidget[];
  onSelect(widget: PlacedWidget): void;
}

export function PlacedWidgets({
  widgets,
  onSelect,
}: PlacedWidgetsProps): ReactElement {
  const records = useStore(useStores().layouts, state => state.records);
  return (
    <>
      <SectionLabel>Your widgets</SectionLabel>
      <RowGroup>
        {widgets.map((widget, index) => {
          const record = findRecord(records, widget.layoutId);
          return (
            <WidgetRow
              key={widget.widgetId}
              record={record}
              size={widget.size}
              subtitle={`Widget ${index + 1} · ${LABEL_BY_SIZE[widget.size]}`}
              onPress={() => onSelect(widget)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
