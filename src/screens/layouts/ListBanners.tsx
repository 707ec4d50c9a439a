import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AppNavigation } from '../../types/navigation';
import { BackupPausedNotice } from './BackupPausedNotice';
import { TrialBanner } from './TrialBanner';
import { UnreadableDataNotice } from './UnreadableDataNotice';

export const ListBanners = memo(() => {
  const navigation = useNavigation<AppNavigation>();
  return (
    <View style={styles.banners}>
      <TrialBanner onUnlock={() => navigation.navigate('Paywall')} />
      <UnreadableDataNotice />
      <BackupPausedNotice
        onOpenSettings={() => navigation.navigate('Settings')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  banners: { gap: 10, paddingBottom: 10 },
});
