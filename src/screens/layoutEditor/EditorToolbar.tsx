import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloatingToolbar } from '../../components/screen/FloatingToolbar';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { SpringPressable } from '../../components/ui/SpringPressable';
import type { SymbolName } from '../../domain/icons/symbols';
import { useColors } from '../../hooks/ui/useTheme';
import { useViewport } from '../../hooks/ui/useViewport';
import { useEditorTools } from './useEditorTools';

interface ToolbarButtonProps {
  icon: SymbolName;
  label: string;
  accessibilityLabel?: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  onPress(): void;
}

const ToolbarButton = memo(
  ({
    icon,
    label,
    accessibilityLabel = label,
    isOn,
    isDisabled,
    isRepeatable,
    onPress,
  }: ToolbarButtonProps) => {
    const enabledColor = isOn ? 'primary' : 'onSurface';
    const color = isDisabled ? 'outlineStrong' : enabledColor;
    const width = useViewport().width < 360 ? 54 : 62;
    return (
      <SpringPressable
        role={isOn === undefined ? 'button' : 'switch'}
        aria-label={accessibilityLabel}
        aria-checked={isOn}
        disabled={isDisabled}
        isRepeatable={isRepeatable}
        onPress={onPress}
        style={[sharedStyles.center, styles.button, { width }]}
      >
        <Icon name={icon} color={color} />
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </SpringPressable>
    );
  },
);

export interface EditorToolbarProps {
  layoutId: string;
  showLabels: boolean;
  canUndo: boolean;
  onOpenSheet(type: 'addItem' | 'style'): void;
}

export const EditorToolbar = memo(
  ({ layoutId, showLabels, canUndo, onOpenSheet }: EditorToolbarProps) => {
    const colors = useColors();
    const tools = useEditorTools(layoutId);
    const openStyleSheet = useCallback(
      () => onOpenSheet('style'),
      [onOpenSheet],
    );
    const toggleLabels = useCallback(
      () => tools.setLabelsShown(!showLabels),
      [showLabels, tools],
    );

    return (
      <FloatingToolbar>
        <ToolbarButton
          icon="undo"
          label="Undo"
          accessibilityLabel="Undo last edit"
          isDisabled={!canUndo}
          isRepeatable
          onPress={tools.undoEdit}
        />
        <ToolbarButton
          icon="palette-outline"
          label="Style"
          onPress={openStyleSheet}
        />
        <ToolbarButton
          icon="auto-fix"
          label="Uniform"
          accessibilityLabel="Uniform Icon Style"
          onPress={tools.applyUniformStyle}
        />
        <ToolbarButton
          icon="format-text"
          label="Labels"
          isOn={showLabels}
          isRepeatable
          onPress={toggleLabels}
        />
        <View style={[styles.separator, { backgroundColor: colors.outline }]} />
        <SpringPressable
          aria-label="Add item"
          onPress={() => onOpenSheet('addItem')}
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
  },
);

const styles = StyleSheet.create({
  button: { gap: 2, height: 52 },
  separator: { width: 1, height: 34, marginLeft: 4, marginRight: 12 },
  addButton: { width: 52, height: 52, borderRadius: 26 },
});
