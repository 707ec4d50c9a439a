import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from '../../components/screen/Footer';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { useColumnWidth } from '../../hooks/ui/useColumnWidth';
import { useViewport } from '../../hooks/ui/useViewport';
import { useServices } from '../../hooks/useServices';
import { useUnreadableLayoutCount } from '../../hooks/useUnreadableLayoutCount';
import { FirstRunPicture } from './FirstRunPicture';
import { ListBanners } from './ListBanners';

/** The height of the two buttons and their spacing, which a notice must not cover. */
export const EMPTY_LIBRARY_FOOTER_HEIGHT = 122;
/** The height of everything but the picture, on a phone at the default font scale. */
const OCCUPIED_HEIGHT = 462;
const PICTURE_HEIGHT_RANGE = { min: 110, max: 420 };

interface EmptyLibraryProps {
  onCreate(): void;
  onRestore(): void;
}

export function EmptyLibrary({
  onCreate,
  onRestore,
}: EmptyLibraryProps): ReactElement {
  const thirdKind =
    useServices().deviceInfo.platform === 'ios' ? 'automations' : 'live tiles';
  const hasUnreadableLayouts = useUnreadableLayoutCount() > 0;
  const { height } = useViewport();
  const insets = useSafeAreaInsets();
  const pictureSize = {
    width: useColumnWidth(),
    height: Math.min(
      PICTURE_HEIGHT_RANGE.max,
      Math.max(
        PICTURE_HEIGHT_RANGE.min,
        height - insets.top - insets.bottom - OCCUPIED_HEIGHT,
      ),
    ),
  };
  return (
    <>
      <ScrollView contentContainerStyle={[sharedStyles.column, styles.content]}>
        <ListBanners />
        <View style={styles.message}>
          <FirstRunPicture size={pictureSize} />
          <AppText
            role="heading"
            variant="title"
            isCentered
            style={styles.title}
          >
            {hasUnreadableLayouts ? 'No layouts to show' : 'No layouts yet'}
          </AppText>
          <AppText color="onSurfaceVariant" isCentered style={styles.text}>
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
  message: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingBottom: 52 },
  text: { alignSelf: 'center', maxWidth: 400 },
  title: { marginTop: 12 },
});
