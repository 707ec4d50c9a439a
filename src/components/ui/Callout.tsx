import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useColors } from '../../hooks/ui/useTheme';
import { AppText, CONTROL_FONT_SCALE } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { sharedStyles } from './sharedStyles';

const APPEARANCE_BY_TONE = {
  error: {
    icon: 'alert-circle-outline',
    accent: 'error',
    fill: 'errorContainer',
  },
  warning: {
    icon: 'alert-outline',
    accent: 'warning',
    fill: 'warningContainer',
  },
  success: {
    icon: 'check-circle-outline',
    accent: 'primary',
    fill: 'primaryContainer',
  },
  info: {
    icon: 'information-outline',
    accent: 'onSurfaceVariant',
    fill: 'surfaceVariant',
  },
} as const;

export interface CalloutProps {
  tone: keyof typeof APPEARANCE_BY_TONE;
  message: string;
  actions?: { label: string; isDestructive?: boolean; onPress(): void }[];
  /** Limits the font scale, for a callout outside the scrolling content. */
  isPinned?: boolean;
}

/** A message that stays beside what it is about. Screen readers announce all but `info`. */
export function Callout({
  tone,
  message,
  actions = [],
  isPinned,
}: CalloutProps): ReactElement {
  const colors = useColors();
  const { icon, accent, fill } = APPEARANCE_BY_TONE[tone];
  useAnnouncement(tone === 'info' ? undefined : message);

  return (
    <View
      style={[
        styles.callout,
        { backgroundColor: colors[fill], borderColor: `${colors[accent]}40` },
      ]}
    >
      <View style={styles.body}>
        <Icon name={icon} size={20} color={accent} />
        <AppText
          variant="note"
          maxFontSizeMultiplier={isPinned ? CONTROL_FONT_SCALE : undefined}
          style={sharedStyles.fill}
        >
          {message}
        </AppText>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, isDestructive, onPress }) => (
            <Button
              key={label}
              label={label}
              variant={isDestructive ? 'destructive' : 'text'}
              isSmall
              onPress={onPress}
              style={styles.action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { padding: 14, borderRadius: RADII.button, borderWidth: 1 },
  body: { flexDirection: 'row', gap: 10 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: 22,
    marginRight: -8,
    marginBottom: -12,
  },
  action: { maxWidth: '100%', paddingHorizontal: 8 },
});
