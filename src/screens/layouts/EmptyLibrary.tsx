import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Footer } from '../../components/screen/Footer';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { ILLUSTRATION_LAYOUT } from '../../domain/widgets/illustrationLayout';
import { useHasUnreadableData } from '../../hooks/useHasUnreadableData';
import { useServices } from '../../hooks/useServices';
import { useIsShortScreen, useViewport } from '../../hooks/useViewport';

const PARTLY_FILLED_LAYOUT = {
  ...ILLUSTRATION_LAYOUT,
  tiles: ILLUSTRATION_LAYOUT.tiles.slice(0, 3),
};

interface EmptyLibraryProps {
  banners: ReactNode;
  onCreate(): void;
  onRestore(): void;
}

export function EmptyLibrary({
  banners,
  onCreate,
  onRestore,
}: EmptyLibraryProps): ReactElement {
  const thirdKind =
    useServices().deviceInfo.platform === 'ios' ? 'automations' : 'live tiles';
  const hasUnreadableData = useHasUnreadableData();
  const { height } = useViewport();
  const previewHeight = useIsShortScreen() ? 100 : Math.min(300, height * 0.27);
  return (
    <>
      <ScrollView contentContainerStyle={[sharedStyles.column, styles.content]}>
        {banners}
        <View style={styles.message}>
          <LayoutPreview
            layout={PARTLY_FILLED_LAYOUT}
            showsFreeCells
            style={[styles.preview, { height: previewHeight }]}
          />
          <AppText role="heading" variant="title" isCentered>
            {hasUnreadableData ? 'No layouts to show' : 'No layouts yet'}
          </AppText>
          <AppText color="onSurfaceVariant" isCentered>
            Put your apps, websites and {thirdKind} one tap away on your Home
            Screen.
          </AppText>
        </View>
      </ScrollView>
      <Footer>
        <Button label="Create" onPress={onCreate} />
        <Button
          label="Restore a backup"
          variant="plain"
          isSmall
          onPress={onRestore}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  message: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingBottom: 16 },
  preview: { marginBottom: 16 },
});
