import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import privacyPolicy from '../../assets/privacyPolicy.json';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { ScrollColumn } from '../../components/ui/ScrollColumn';

interface PrivacySheetProps {
  onClose(): void;
}

export function PrivacySheet({ onClose }: PrivacySheetProps): ReactElement {
  return (
    <BottomSheet title="Privacy policy" onClose={onClose}>
      <ScrollColumn>
        <Callout tone="success" message={privacyPolicy.summary} />
        {privacyPolicy.sections.map(({ title, text }) => (
          <View key={title} style={styles.section}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            <AppText variant="note" color="onSurfaceVariant">
              {text}
            </AppText>
          </View>
        ))}
      </ScrollColumn>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4, marginTop: 4 },
});
