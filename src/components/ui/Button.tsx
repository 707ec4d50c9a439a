import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE, RADII, type ColorToken } from '../../constants/theme';
import type { SymbolName } from '../../domain/icons/symbols';
import { useColors } from '../../hooks/ui/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface ButtonColors {
  content: ColorToken;
  fill?: ColorToken;
  border?: ColorToken;
}

const COLORS_BY_VARIANT = {
  primary: { content: 'onPrimary', fill: 'primary' },
  tonal: { content: 'primary', fill: 'primaryContainer' },
  neutral: {
    content: 'onSurface',
    fill: 'surfaceVariant',
    border: 'outlineStrong',
  },
  dashed: { content: 'onSurface', border: 'outlineStrong' },
  text: { content: 'primary' },
  plain: { content: 'onSurface' },
  destructive: { content: 'error' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: SymbolName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isDisabled = false,
  isRepeatable,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const variantColors: ButtonColors = COLORS_BY_VARIANT[variant];
  const { content, fill, border }: ButtonColors = isDisabled
    ? {
        content: variantColors.fill ? 'onSurfaceVariant' : 'outlineStrong',
        fill: variantColors.fill && 'surfaceVariant',
      }
    : variantColors;
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isRepeatable={isRepeatable}
      onPress={onPress}
      pressedScale={0.96}
      style={[
        styles.button,
        isSmall && styles.small,
        fill && { backgroundColor: colors[fill] },
        border && [styles.bordered, { borderColor: colors[border] }],
        variant === 'dashed' && styles.dashed,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isSmall ? 18 : 22} color={content} />
      )}
      <AppText
        variant={isSmall ? 'label' : 'button'}
        color={content}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  small: {
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  bordered: { borderWidth: 1 },
  dashed: { borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
