import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADII } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';

interface ConfirmDialogProps {
  title: string;
  message: string;
  /** The destructive action. */
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const colors = useColors();
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={[
          styles.dialog,
          { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button label={cancelLabel} variant="plain" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant="destructive"
            onPress={onConfirm}
          />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
  content: { gap: 10, paddingHorizontal: 24 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: 8,
    paddingTop: 12,
  },
});
