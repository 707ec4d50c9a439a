import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import privacyPolicy from '../../assets/privacyPolicy.json';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { useServices } from '../../hooks/useServices';

interface PrivacySheetProps {
  onClose(): void;
}

/** Shows only this platform's text, since App Review refuses an app that names another platform. */
export function PrivacySheet({ onClose }: PrivacySheetProps): ReactElement {
  const { platform } = useServices().deviceInfo;
  return (
    <BottomSheet title="Privacy policy" onClose={onClose}>
      <ScrollColumn>
        <Callout tone="success" message={privacyPolicy.summary} />
        {privacyPolicy.sections.map(({ title, text, textByPlatform }) => (
          <View key={title} style={styles.section}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            <AppText variant="note" color="onSurfaceVariant">
              {textByPlatform ? `${text} ${textByPlatform[platform]}` : text}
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
