import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from '../../components/screen/Footer';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { DotBoard } from '../../components/ui/DotBoard';
import { Icon } from '../../components/ui/Icon';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { RADII } from '../../constants/theme';
import type { SymbolName } from '../../domain/icons/symbols';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useColors } from '../../hooks/ui/useTheme';

interface ErrorScreenProps {
  icon: SymbolName;
  title: string;
  message: string;
  retryLabel: string;
  onRetry(): void;
}

/** Replaces the whole app. It reads no store and no navigation state, either of which can be the cause. */
export function ErrorScreen({
  icon,
  title,
  message,
  retryLabel,
  onRetry,
}: ErrorScreenProps): ReactElement {
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top;
  useAnnouncement(title);
  return (
    <View style={[sharedStyles.fill, { paddingTop }]}>
      <ScrollColumn isCentered>
        <DotBoard style={[sharedStyles.center, styles.board]}>
          <View
            style={[
              sharedStyles.center,
              styles.tile,
              {
                backgroundColor: colors.widgetBackground,
                borderColor: colors.outline,
              },
            ]}
          >
            <Icon name={icon} size={44} color="warning" />
          </View>
        </DotBoard>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" style={sharedStyles.centeredMessage}>
          {message}
        </AppText>
      </ScrollColumn>
      <Footer>
        <Button label={retryLabel} icon="refresh" onPress={onRetry} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { height: 180, marginBottom: 10 },
  tile: {
    width: 88,
    height: 88,
    borderRadius: RADII.card,
    borderWidth: 1,
    transform: [{ rotate: '-8deg' }],
  },
});
