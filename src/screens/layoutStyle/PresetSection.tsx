import { useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from '../../components/forms/ColorDot';
import { PresetPicker } from '../../components/forms/PresetPicker';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { sharedStyles } from '../../components/ui/sharedStyles';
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

  return (
    <>
      <View style={[sharedStyles.row, styles.heading]}>
        <AppText
          role="heading"
          variant="label"
          color="onSurfaceVariant"
          style={styles.title}
        >
          {isUniform ? 'Preset for all icons' : 'Default preset'}
        </AppText>
        <Button
          label={isUniform ? 'Original colors' : 'Apply to all'}
          variant="text"
          isSmall
          isDisabled={record.items.length === 0}
          onPress={() =>
            isUniform
              ? items.undoUniformStyle(layout.id)
              : items.applyUniformStyle(layout.id)
          }
        />
      </View>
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

const styles = StyleSheet.create({
  // The button's touch target reaches into the margins.
  heading: { marginTop: -10, marginBottom: -16, marginRight: -14 },
  title: { flex: 1, paddingVertical: 12 },
});
