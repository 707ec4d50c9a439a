import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { AppText } from '../../components/ui/AppText';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { RECENTLY_DELETED_DAY_COUNT } from '../../constants/time';
import { EMPTY_WIDGET_LAYOUT } from '../../domain/widgets/illustrationLayout';

export function NoDeletedLayouts(): ReactElement {
  return (
    <ScrollView contentContainerStyle={[sharedStyles.column, styles.content]}>
      <LayoutPreview layout={EMPTY_WIDGET_LAYOUT} style={styles.preview} />
      <AppText role="heading" variant="title" isCentered>
        Nothing deleted
      </AppText>
      <AppText color="onSurfaceVariant" style={sharedStyles.centeredMessage}>
        {`Layouts you delete or replace stay here for ${RECENTLY_DELETED_DAY_COUNT}\u00A0days, so you can bring them back.`}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingBottom: 96 },
  preview: { height: 180, marginBottom: 16 },
});
