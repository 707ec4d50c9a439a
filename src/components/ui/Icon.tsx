import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import type { ColorToken } from '../../constants/theme';
import type { SymbolName } from '../../domain/icons/symbols';
import { useColors } from '../../hooks/ui/useTheme';

interface IconProps {
  name: SymbolName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(
  ({ name, size = 22, color = 'onSurface' }: IconProps) => {
    return (
      <MaterialDesignIcons
        aria-hidden
        name={name}
        size={size}
        color={useColors()[color]}
      />
    );
  },
);
