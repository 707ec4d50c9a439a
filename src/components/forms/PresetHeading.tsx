import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { sharedStyles } from '../ui/sharedStyles';

interface PresetHeadingProps {
  title: string;
  actionLabel: string;
  isActionDisabled: boolean;
  onAction(): void;
}

/** The heading of a `PresetPicker`, with one action beside it. */
export const PresetHeading = memo(
  ({ title, actionLabel, isActionDisabled, onAction }: PresetHeadingProps) => (
    <View style={[sharedStyles.row, styles.heading]}>
      <AppText
        role="heading"
        variant="label"
        color="onSurfaceVariant"
        style={styles.title}
      >
        {title}
      </AppText>
      <Button
        label={actionLabel}
        variant="text"
        isSmall
        isDisabled={isActionDisabled}
        onPress={onAction}
      />
    </View>
  ),
);

const styles = StyleSheet.create({
  // The button's touch target extends into the margins.
  heading: { marginTop: -8, marginBottom: -16, marginRight: -14 },
  title: { flex: 1, paddingVertical: 12 },
});
