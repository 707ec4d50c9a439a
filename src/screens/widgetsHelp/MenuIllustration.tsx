import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DotBoard } from '../../components/ui/DotBoard';
import { Icon } from '../../components/ui/Icon';
import { NameText } from '../../components/ui/NameText';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { RADII } from '../../constants/theme';
import type { SymbolName } from '../../domain/icons/symbols';
import { useColors } from '../../hooks/ui/useTheme';

interface MenuIllustrationProps {
  /** The first entry is drawn as the one to tap. */
  entries: { icon: SymbolName; label: string }[];
  /** What the menu belongs to, drawn beside it. */
  subject: ReactElement;
}

/** A picture of a system menu. */
export function MenuIllustration({
  entries,
  subject,
}: MenuIllustrationProps): ReactElement {
  const colors = useColors();
  return (
    <DotBoard>
      <View aria-hidden style={styles.picture}>
        {subject}
        <View
          style={[
            styles.menu,
            {
              backgroundColor: colors.widgetBackground,
              borderColor: colors.outline,
            },
          ]}
        >
          {entries.map(({ icon, label }, index) => {
            const color = index === 0 ? 'primary' : 'onSurfaceVariant';
            return (
              <View
                key={label}
                style={[
                  styles.entry,
                  index === 0 && { backgroundColor: colors.primaryContainer },
                ]}
              >
                <NameText
                  variant="secondary"
                  color={color}
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={sharedStyles.fill}
                >
                  {label}
                </NameText>
                <Icon name={icon} size={16} color={color} />
              </View>
            );
          })}
        </View>
      </View>
    </DotBoard>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    minHeight: 140,
    padding: 14,
  },
  menu: {
    flexShrink: 1,
    width: 170,
    borderRadius: RADII.input,
    borderWidth: 1,
    overflow: 'hidden',
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: 34,
    paddingHorizontal: 12,
  },
});
