import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Footer } from '../../components/screen/Footer';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { useServices } from '../../hooks/useServices';
import { useUnreadableLayoutCount } from '../../hooks/useUnreadableLayoutCount';
import { FirstRunPicture } from './FirstRunPicture';
import { ListBanners } from './ListBanners';

/** The height of the two buttons and their spacing, which a notice must not cover. */
export const EMPTY_LIBRARY_FOOTER_HEIGHT = 122;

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
  return (
    <>
      <ScrollView contentContainerStyle={[sharedStyles.column, styles.content]}>
        <ListBanners />
        <View style={styles.message}>
          <FirstRunPicture />
          <AppText
            role="heading"
            variant="title"
            isCentered
            style={styles.title}
          >
            {hasUnreadableLayouts ? 'No layouts to show' : 'No layouts yet'}
          </AppText>
          <AppText
            color="onSurfaceVariant"
            style={sharedStyles.centeredMessage}
          >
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
  // paddingBottom reserves the height of the notice after the last layout is deleted.
  message: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingBottom: 64 },
  title: { marginTop: 12 },
});
