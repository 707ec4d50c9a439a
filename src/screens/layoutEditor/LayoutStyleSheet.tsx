import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { LabeledSlider } from '../../components/LabeledSlider';
import { PresetPicker } from '../../components/PresetPicker';
import { RowGroup } from '../../components/RowGroup';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { CORNER_RADIUS_RANGE, ICON_SIZE_RANGE } from '../../constants/limits';
import { resolvePreset } from '../../domain/presets';
import { useViewport } from '../../hooks/useViewport';
import type { LayoutSettings } from '../../types/library';

/** The rest of the screen is left to the grid. */
const MAX_HEIGHT_RATIO = 0.58;

interface LayoutStyleSheetProps {
  settings: LayoutSettings;
  onPreview(settings: Partial<LayoutSettings>): void;
  onSave(settings: Partial<LayoutSettings>): void;
  onClose(): void;
}

export function LayoutStyleSheet({
  settings,
  onPreview,
  onSave,
  onClose,
}: LayoutStyleSheetProps): ReactElement {
  const maxHeight = useViewport().height * MAX_HEIGHT_RATIO;
  return (
    <BottomSheet
      title="Style"
      hasScrim={false}
      maxHeight={maxHeight}
      onClose={onClose}
    >
      <ScrollColumn>
        <LabeledSlider
          label="Icon size"
          unit="%"
          range={ICON_SIZE_RANGE}
          value={settings.iconSize}
          onChange={iconSize => onPreview({ iconSize })}
          onComplete={iconSize => onSave({ iconSize })}
        />
        <LabeledSlider
          label="Corner radius"
          unit="%"
          range={CORNER_RADIUS_RANGE}
          value={settings.cornerRadius}
          onChange={cornerRadius => onPreview({ cornerRadius })}
          onComplete={cornerRadius => onSave({ cornerRadius })}
        />
        <SectionLabel>Default preset</SectionLabel>
        <PresetPicker
          selectedId={resolvePreset(settings.presetId).id}
          onSelect={preset => onSave({ presetId: preset.id })}
        />
        <AppText variant="secondary" color="onSurfaceVariant">
          For new items, and for all icons when you tap Uniform.
        </AppText>
        <RowGroup>
          <SwitchRow
            title="Show labels"
            isOn={settings.showLabels}
            onChange={showLabels => onSave({ showLabels })}
          />
        </RowGroup>
      </ScrollColumn>
    </BottomSheet>
  );
}
