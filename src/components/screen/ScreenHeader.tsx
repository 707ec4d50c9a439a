import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { CONTROL_FONT_SCALE } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { NameText } from '../ui/NameText';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  action,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon="chevron-left"
          label="Back"
          onPress={navigation.goBack}
        />
      </View>
      <NameText
        role="heading"
        variant="header"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </NameText>
      <View style={[styles.side, styles.trailing]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: 12,
  },
  // Equal sides center the title, whatever the action's width.
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE + 8 },
  title: { flexShrink: 1 },
  trailing: { alignItems: 'flex-end' },
});
