import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '../../components/screen/Screen';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { sharedStyles } from '../../components/ui/sharedStyles';
import type { SymbolName } from '../../domain/icons/symbols';
import { getIllustrationLayout } from '../../domain/widgets/illustrationLayout';
import { useIsShortScreen, useViewport } from '../../hooks/ui/useViewport';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useRemainingTrialDayCount } from '../../hooks/useTrial';
import type { ScreenProps } from '../../types/navigation';
import { PurchaseControls } from './PurchaseControls';

const FEATURES: { icon: SymbolName; text: string }[] = [
  { icon: 'view-grid-outline', text: 'Layouts and widgets in every size' },
  { icon: 'clock-outline', text: 'Live dates, clocks and countdowns' },
  { icon: 'palette-outline', text: 'Every symbol, color and preset' },
  { icon: 'cloud-outline', text: 'Backup to your own cloud' },
  { icon: 'shield-check-outline', text: 'No account, no tracking' },
];

/** On a higher screen, the content starts lower. Centering it would move it with each message. */
const PHONE_HEIGHT = 860;

export function PaywallScreen({
  navigation,
}: ScreenProps<'Paywall'>): ReactElement {
  const { layouts, purchase, notices } = useStores();
  const { haptics } = useServices();
  const records = useStore(layouts, state => state.records);
  const dayCount = useRemainingTrialDayCount();
  const isPurchased = dayCount === null;
  const isShortScreen = useIsShortScreen();
  const { height } = useViewport();
  const previewStyle = {
    height: height * 0.2,
    marginTop: Math.max(0, (height - PHONE_HEIGHT) / 2),
  };

  useEffect(() => {
    notices.dismissNotice();
    purchase.clearProblem();
    purchase.loadPrice();
  }, [notices, purchase]);

  useEffect(() => {
    if (isPurchased) {
      haptics.playSuccess();
      navigation.goBack();
      notices.showNotice('Pegboard is unlocked. Thank you!');
    }
  }, [haptics, isPurchased, navigation, notices]);

  const header = (
    <View style={styles.header}>
      <IconButton icon="close" label="Close" onPress={navigation.goBack} />
    </View>
  );
  return (
    <Screen header={header}>
      <ScrollColumn>
        {!isShortScreen && (
          <LayoutPreview
            layout={getIllustrationLayout(records)}
            showsFreeCells
            style={previewStyle}
          />
        )}
        <View style={styles.headline}>
          <AppText role="heading" variant="display" allowFontScaling={false}>
            Yours forever
          </AppText>
          <AppText color="onSurfaceVariant">
            One purchase. No subscription.
          </AppText>
        </View>
        {FEATURES.map(({ icon, text }) => (
          <View key={icon} style={sharedStyles.row}>
            <Icon name={icon} color="primary" />
            <AppText
              variant={isShortScreen ? 'note' : 'body'}
              style={sharedStyles.fill}
            >
              {text}
            </AppText>
          </View>
        ))}
      </ScrollColumn>
      <PurchaseControls trialDayCount={dayCount} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-end',
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: 12,
  },
  headline: { marginTop: 6, marginBottom: 4 },
});
