import { useState, type ReactElement } from 'react';
import { createStore } from 'zustand';
import { ColorPickerSheet } from '../../components/forms/ColorPickerSheet';
import { LabeledSlider } from '../../components/ui/LabeledSlider';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { SwitchRow } from '../../components/ui/rows/SwitchRow';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { CORNER_RADIUS_RANGE, ICON_SIZE_RANGE } from '../../constants/limits';
import type { LayoutRecord, LayoutSettings } from '../../domain/layouts/layout';
import { applyStyleSettings } from '../../domain/layouts/uniformStyle';
import { useStores } from '../../hooks/useStores';
import type { WidgetSize } from '../../types/geometry';
import { BackgroundSection } from './BackgroundSection';
import type { ColorField } from './colorFields';
import { PresetSection } from './PresetSection';
import { StylePreview } from './StylePreview';

interface LayoutStyleSheetProps {
  record: LayoutRecord;
  size: WidgetSize;
  onClose(): void;
}

export function LayoutStyleSheet({
  record,
  size,
  onClose,
}: LayoutStyleSheetProps): ReactElement {
  const { items } = useStores();
  const { layout } = record;
  const [pendingChanges] = useState(() =>
    createStore<Partial<LayoutSettings>>(() => ({})),
  );
  const [colorField, setColorField] = useState<ColorField | null>(null);

  function saveChanges(changes: Partial<LayoutSettings>): void {
    items.updateStyle(layout.id, changes);
    pendingChanges.setState({}, true);
  }

  return (
    <>
      <BottomSheet
        title="Style"
        onClose={onClose}
        renderPreview={bounds => (
          <StylePreview
            record={record}
            size={size}
            bounds={bounds}
            pendingChanges={pendingChanges}
          />
        )}
      >
        <ScrollColumn>
          <BackgroundSection
            background={layout.widgetBackground}
            onPreview={pendingChanges.setState}
            onSave={saveChanges}
            onPickColor={setColorField}
          />
          <PresetSection
            record={record}
            onSave={saveChanges}
            onPickColor={setColorField}
          />
          <LabeledSlider
            label="Icon size"
            unit="%"
            range={ICON_SIZE_RANGE}
            value={layout.iconSize}
            onChange={iconSize => pendingChanges.setState({ iconSize })}
            onComplete={iconSize => saveChanges({ iconSize })}
          />
          <LabeledSlider
            label="Corner radius"
            unit="%"
            range={CORNER_RADIUS_RANGE}
            value={layout.cornerRadius}
            onChange={cornerRadius => pendingChanges.setState({ cornerRadius })}
            onComplete={cornerRadius => saveChanges({ cornerRadius })}
          />
          <RowGroup>
            <SwitchRow
              title="Show labels"
              isOn={layout.showLabels}
              onChange={showLabels => saveChanges({ showLabels })}
            />
          </RowGroup>
        </ScrollColumn>
      </BottomSheet>
      {colorField && (
        <ColorPickerSheet
          title={colorField.title}
          color={colorField.color}
          onChange={color => {
            saveChanges(colorField.getChanges(color));
            setColorField(field => field && { ...field, color });
          }}
          onClose={() => setColorField(null)}
          renderPreview={(bounds, color) => (
            <StylePreview
              record={applyStyleSettings(record, colorField.getChanges(color))}
              size={size}
              bounds={bounds}
              pendingChanges={pendingChanges}
            />
          )}
        />
      )}
    </>
  );
}
