import {
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS, RADII } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useAppearance, useColors } from '../../hooks/ui/useTheme';
import { checkInputLength } from '../../utils/text';
import { AppText } from './AppText';
import { FocusedFieldContext } from './ScrollColumn';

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

interface Refusal {
  reason: string;
  keptValue: string | undefined;
}

export function TextField({
  label,
  isLabelHidden,
  error: valueError,
  onChangeText,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const appearance = useAppearance();
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const [isFocused, setFocused] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const error =
    refusal && refusal.keptValue === inputProps.value
      ? refusal.reason
      : valueError;
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  useAnnouncement(error);

  /** Overlong text never reaches `onChangeText`, and the field keeps its value. */
  function changeText(text: string): void {
    const lengthResult = checkInputLength(text);
    if (lengthResult.ok) {
      setRefusal(null);
      onChangeText?.(text);
    } else {
      setRefusal({ reason: lengthResult.reason, keptValue: inputProps.value });
    }
  }

  function changeFocus(hasFocus: boolean): void {
    setFocused(hasFocus);
    setFocusedField?.(hasFocus ? fieldRef.current : null);
  }

  return (
    <View ref={fieldRef} style={styles.field}>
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
          onChangeText={changeText}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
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
    minHeight: 46,
    paddingLeft: 0,
    paddingRight: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
