import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { FONTS, RADII } from '../constants/theme';
import { useAppearance, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';

/** For text that must reach the app exactly as typed. */
export const VERBATIM_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};
export const URL_INPUT_PROPS: TextInputProps = {
  ...VERBATIM_INPUT_PROPS,
  keyboardType: 'url',
};

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const appearance = useAppearance();
  const [isFocused, setFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surfaceVariant,
            borderColor: error ? colors.error : validBorderColor,
          },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={appearance}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          returnKeyType="done"
          {...inputProps}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { color: colors.onSurface }]}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <AppText variant="secondary" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: 0,
    paddingRight: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
