import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import type { SymbolName } from '../../domain/icons/symbols';
import { useColors } from '../../hooks/ui/useTheme';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: SymbolName;
  label: string;
  onPress(): void;
  isFilled?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFilled = true,
  isDisabled = false,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        isFilled && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <Icon name={icon} color={isDisabled ? 'outlineStrong' : 'onSurface'} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
