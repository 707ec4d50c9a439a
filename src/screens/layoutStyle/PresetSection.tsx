import { useContext, useMemo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ColorDot } from '../../components/forms/ColorDot';
import { PresetHeading } from '../../components/forms/PresetHeading';
import { PresetPicker } from '../../components/forms/PresetPicker';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import {
  CUSTOM_PRESET_ID,
  INITIAL_CUSTOM_PRESET,
  STYLE_PRESETS,
} from '../../constants/presets';
import {
  createCustomPreset,
  getLayoutPreset,
} from '../../domain/icons/presets';
import type { LayoutRecord, LayoutSettings } from '../../domain/layouts/layout';
import { hasUniformStyle } from '../../domain/layouts/uniformStyle';
import { SidePanelContext } from '../../hooks/ui/useSidePanel';
import { useStores } from '../../hooks/useStores';
import { createPresetColorFields, type ColorField } from './colorFields';

interface PresetSectionProps {
  record: LayoutRecord;
  onSave(changes: Partial<LayoutSettings>): void;
  onPickColor(field: ColorField): void;
}

export function PresetSection({
  record,
  onSave,
  onPickColor,
}: PresetSectionProps): ReactElement {
  const { items } = useStores();
  const isInPanel = useContext(SidePanelContext);
  const { layout } = record;
  const customPreset = layout.customPreset ?? INITIAL_CUSTOM_PRESET;
  const presets = useMemo(
    () => [createCustomPreset(customPreset), ...STYLE_PRESETS],
    [customPreset],
  );
  const selectedId = getLayoutPreset(layout).id;
  const isUniform = hasUniformStyle(record);
  const toggleUniformStyle = useLatestCallback(() =>
    isUniform
      ? items.undoUniformStyle(layout.id)
      : items.applyUniformStyle(layout.id),
  );

  return (
    <>
      <PresetHeading
        title={isUniform ? 'Preset for all icons' : 'Default preset'}
        actionLabel={isUniform ? 'Original colors' : 'Apply to all'}
        isActionDisabled={record.items.length === 0}
        onAction={toggleUniformStyle}
      />
      <PresetPicker
        isGrid={isInPanel}
        presets={presets}
        selectedId={selectedId}
        onSelect={({ id }) =>
          onSave(
            id === CUSTOM_PRESET_ID
              ? { presetId: id, customPreset }
              : { presetId: id },
          )
        }
      />
      {selectedId === CUSTOM_PRESET_ID && (
        <RowGroup>
          {createPresetColorFields(customPreset).map(field => (
            <Row
              key={field.title}
              title={field.title}
              trailing={<ColorDot color={field.color} />}
              hasChevron
              onPress={() => onPickColor(field)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
