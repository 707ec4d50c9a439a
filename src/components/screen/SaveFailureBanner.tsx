import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { Callout } from '../ui/Callout';
import { sharedStyles } from '../ui/sharedStyles';

export function SaveFailureBanner(): ReactElement | null {
  const { recordStorage, widgets } = useStores();
  const hasWriteFailure = useStore(
    recordStorage,
    state => state.hasWriteFailure,
  );
  const hasPublishFailure = useStore(widgets, state => state.hasPublishFailure);
  if (!hasWriteFailure && !hasPublishFailure) {
    return null;
  }
  const message = hasWriteFailure
    ? 'Couldn’t save your latest changes. Free up some storage, then retry before you close the app.'
    : 'Your changes are saved, but your widgets couldn’t be updated.';
  return (
    <View style={[sharedStyles.column, styles.banner]}>
      <Callout
        tone="error"
        isPinned
        message={message}
        actions={[{ label: 'Retry', onPress: widgets.saveAndPublish }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 12 },
});
