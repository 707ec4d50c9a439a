import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { RADII } from '../../constants/theme';
import { TRIAL_DAY_COUNT } from '../../constants/time';
import { useColors } from '../../hooks/ui/useTheme';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useRemainingTrialDayCount } from '../../hooks/useTrial';
import { formatCount } from '../../utils/text';

/** Larger text would push every card off a small screen. */
const MAX_FONT_SCALE = 1.5;

interface TrialBannerProps {
  onUnlock(): void;
}

export function TrialBanner({
  onUnlock,
}: TrialBannerProps): ReactElement | null {
  const dayCount = useRemainingTrialDayCount();
  const colors = useColors();
  const { appLifecycle } = useServices();
  const { purchase } = useStores();
  const price = useStore(purchase, state => state.price);
  const isPurchased = dayCount === null;

  useEffect(() => {
    if (isPurchased) {
      return;
    }
    purchase.loadMissingPrice();
    return appLifecycle.subscribeToForeground(purchase.loadMissingPrice);
  }, [appLifecycle, isPurchased, purchase]);

  if (isPurchased) {
    return null;
  }
  const hasEnded = dayCount === 0;
  return (
    <Surface
      elevation={0}
      style={[
        styles.banner,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <View accessible style={styles.text}>
        <AppText
          variant="note"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {hasEnded ? 'Trial ended' : `${formatCount(dayCount, 'day')} left`}
          </AppText>
          {!hasEnded && ' in your trial'}
        </AppText>
        {!hasEnded && (
          <View style={styles.dots}>
            {Array.from({ length: TRIAL_DAY_COUNT }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  {
                    backgroundColor:
                      index < dayCount ? colors.primary : colors.outline,
                  },
                ]}
              />
            ))}
          </View>
        )}
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {hasEnded
            ? 'Widgets and editing are locked.\nYour layouts are safe.'
            : 'Then widgets and editing lock.'}
        </AppText>
      </View>
      <View style={styles.offer}>
        <Button
          label="Unlock"
          variant={hasEnded ? 'primary' : 'tonal'}
          isSmall
          onPress={onUnlock}
        />
        {price !== null && (
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {`${price} once`}
          </AppText>
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...sharedStyles.row,
    // The cards below do not move when the price arrives.
    minHeight: 86,
    paddingVertical: 10,
    paddingRight: 12,
    paddingLeft: 16,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  text: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: 4,
    paddingTop: 3,
  },
  offer: { gap: 2 },
  dots: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    maxWidth: 300,
  },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
