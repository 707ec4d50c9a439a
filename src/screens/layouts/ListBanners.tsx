import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { AppNavigation } from '../../types/navigation';
import { BackupPausedNotice } from './BackupPausedNotice';
import { TrialBanner } from './TrialBanner';
import { UnreadableDataNotice } from './UnreadableDataNotice';

export const ListBanners = memo(({ onLayout }: Pick<ViewProps, 'onLayout'>) => {
  const navigation = useNavigation<AppNavigation>();
  return (
    <View onLayout={onLayout} style={styles.banners}>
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
