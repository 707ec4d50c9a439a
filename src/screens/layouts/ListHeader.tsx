import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { SCREEN_MARGIN } from '../../constants/theme';
import type { AppNavigation } from '../../types/navigation';

export const LIST_HEADER_HEIGHT = 70;

export const ListHeader = memo(() => {
  const navigation = useNavigation<AppNavigation>();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="display"
        allowFontScaling={false}
        style={sharedStyles.fill}
      >
        Pegboard
      </AppText>
      <IconButton
        icon="help"
        label="Widgets help"
        onPress={() => navigation.navigate('WidgetsHelp')}
      />
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: LIST_HEADER_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
