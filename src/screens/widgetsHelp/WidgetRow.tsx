import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { AppText } from '../../components/ui/AppText';
import { HighlightPressable } from '../../components/ui/HighlightPressable';
import { Icon } from '../../components/ui/Icon';
import { NameText } from '../../components/ui/NameText';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { RADII } from '../../constants/theme';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { EMPTY_WIDGET_LAYOUT } from '../../domain/widgets/illustrationLayout';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import type { WidgetSize } from '../../types/geometry';

const BOARD_SIZE = { width: 112, height: 68 };

interface WidgetRowProps {
  /** Undefined for a widget that has no layout. */
  record: LayoutRecord | undefined;
  size: WidgetSize;
  subtitle: string;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress(): void;
}

/** A layout's name beside its picture at a widget's size. */
export function WidgetRow({
  record,
  size,
  subtitle,
  isSelected,
  onPress,
}: WidgetRowProps): ReactElement {
  const name = record?.layout.name ?? 'Choose a layout';
  const radioIcon = isSelected ? 'radiobox-marked' : 'radiobox-blank';
  return (
    <HighlightPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={`${name}, ${subtitle}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[sharedStyles.row, styles.row]}
    >
      <LayoutPreview
        layout={record ? resolveWidgetLayout(record) : EMPTY_WIDGET_LAYOUT}
        size={size}
        boardSize={BOARD_SIZE}
        style={styles.preview}
      />
      <View style={sharedStyles.fill}>
        <NameText numberOfLines={2} color={record ? 'onSurface' : 'warning'}>
          {name}
        </NameText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      </View>
      <Icon
        name={isSelected === undefined ? 'chevron-right' : radioIcon}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
    </HighlightPressable>
  );
}

const styles = StyleSheet.create({
  row: { padding: 8, paddingRight: 16 },
  preview: { borderRadius: RADII.input - 2 },
});
