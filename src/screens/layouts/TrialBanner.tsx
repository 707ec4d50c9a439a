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
      <View style={sharedStyles.row}>
        <View accessible style={styles.text}>
          <AppText variant="note" color="onSurfaceVariant">
            <AppText variant="label">
              {hasEnded
                ? 'Trial ended'
                : `${formatCount(dayCount, 'day')} left`}
            </AppText>
            {hasEnded ? '\nYour layouts are safe.' : ' in your trial'}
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
        </View>
        <Button
          label="Unlock"
          variant={hasEnded ? 'primary' : 'tonal'}
          isSmall
          onPress={onUnlock}
        />
      </View>
      <AppText variant="secondary" color="onSurfaceVariant">
        {hasEnded
          ? 'Widgets and editing are locked.'
          : 'Then widgets and editing lock.'}
        {price !== null && ` Unlock for\u00A0${price}.`}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 2,
    padding: 12,
    paddingTop: 10,
    paddingLeft: 16,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  text: { flex: 1, gap: 5 },
  dots: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    maxWidth: 300,
  },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
