import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADII } from '../../../constants/theme';
import { useModal } from '../../../hooks/ui/useModal';
import { useColors } from '../../../hooks/ui/useTheme';
import { useViewport } from '../../../hooks/ui/useViewport';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useGuardedPress } from '../useGuardedPress';

const MAX_WIDTH = 400;
const WIDTH_RATIO = 0.88;
const MAX_HEIGHT_RATIO = 0.85;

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
  const viewport = useViewport();
  const handleDismiss = useGuardedPress(onCancel);
  useModal('dialog', title);
  useEffect(() => Keyboard.dismiss(), []);
  // On iOS, Paper applies `width` and `maxWidth` to different views, which moves the dialog off center.
  const size = {
    width: Math.min(MAX_WIDTH, viewport.width * WIDTH_RATIO),
    maxHeight: viewport.height * MAX_HEIGHT_RATIO,
  };
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={handleDismiss}
        style={[
          styles.dialog,
          size,
          { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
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
