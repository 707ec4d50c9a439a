import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloatingToolbar } from '../../components/screen/FloatingToolbar';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { resolvePreset } from '../../domain/icons/presets';
import type { SymbolName } from '../../domain/icons/symbols';
import type { Layout, LayoutSettings } from '../../domain/layouts/layout';
import { useStores } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';

interface ToolbarButtonProps {
  icon: SymbolName;
  label: string;
  accessibilityLabel?: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  onPress(): void;
}

function ToolbarButton({
  icon,
  label,
  accessibilityLabel = label,
  isOn,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const color = isOn ? 'primary' : 'onSurface';
  return (
    <SpringPressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={onPress}
      style={[sharedStyles.center, styles.button]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

interface EditorToolbarProps {
  layout: Layout;
  onAdd(): void;
  onStyle(): void;
  onSave(settings: Partial<LayoutSettings>): void;
}

export function EditorToolbar({
  layout,
  onAdd,
  onStyle,
  onSave,
}: EditorToolbarProps): ReactElement {
  const colors = useColors();
  const { items, notices } = useStores();

  function applyUniformStyle(): void {
    const presetName = resolvePreset(layout.presetId).name;
    const hasChanged = items.applyUniformStyle(layout.id);
    if (!notices.reportResult(hasChanged)) {
      return;
    }
    const undoAction =
      layout.itemIds.length > 0
        ? { label: 'Undo', onPress: () => items.undoUniformStyle(layout.id) }
        : undefined;
    const message = `All icons ${
      hasChanged.value ? 'now' : 'already'
    } use ${presetName}`;
    notices.showNotice(
      layout.itemIds.length === 0 ? 'Add some items first' : message,
      undoAction,
    );
  }

  return (
    <FloatingToolbar>
      <ToolbarButton icon="palette-outline" label="Style" onPress={onStyle} />
      <ToolbarButton
        icon="auto-fix"
        label="Uniform"
        accessibilityLabel="Uniform Icon Style"
        onPress={applyUniformStyle}
      />
      <ToolbarButton
        icon="format-text"
        label="Labels"
        isOn={layout.showLabels}
        onPress={() => onSave({ showLabels: !layout.showLabels })}
      />
      <View style={[styles.separator, { backgroundColor: colors.outline }]} />
      <SpringPressable
        aria-label="Add item"
        onPress={onAdd}
        style={[
          sharedStyles.center,
          styles.addButton,
          { backgroundColor: colors.primary },
        ]}
      >
        <Icon name="plus" size={28} color="onPrimary" />
      </SpringPressable>
    </FloatingToolbar>
  );
}

const styles = StyleSheet.create({
  button: { gap: 2, width: 68, height: 52 },
  separator: { width: 1, height: 34, marginLeft: 4, marginRight: 12 },
  addButton: { width: 52, height: 52, borderRadius: 26 },
});
