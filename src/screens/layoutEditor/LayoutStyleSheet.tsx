import type { ReactElement } from 'react';
import { PresetPicker } from '../../components/forms/PresetPicker';
import { AppText } from '../../components/ui/AppText';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { LabeledSlider } from '../../components/ui/LabeledSlider';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { CORNER_RADIUS_RANGE, ICON_SIZE_RANGE } from '../../constants/limits';
import { STYLE_PRESETS } from '../../constants/presets';
import { resolvePreset } from '../../domain/icons/presets';
import type { LayoutSettings } from '../../domain/layouts/layout';
import { useViewport } from '../../hooks/useViewport';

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
          presets={STYLE_PRESETS}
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
