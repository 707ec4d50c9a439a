import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footer } from '../../components/screen/Footer';
import { AppText, CONTROL_FONT_SCALE } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { sharedStyles } from '../../components/ui/sharedStyles';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { countItems } from '../../domain/layouts/layoutRecord';
import { getOverflowAdvice } from '../../domain/layouts/overflowAdvice';
import { getCapacity } from '../../domain/widgets/gridMetrics';
import { useIsCompactHeight } from '../../hooks/ui/useViewport';
import type { WidgetSize } from '../../types/geometry';
import { getTab, PAGE_BY_TAB, type Page } from './addItemPage';
import type { Feedback } from './useItemInsertion';

interface AddItemFooterProps {
  record: LayoutRecord;
  size: WidgetSize;
  page: Page;
  feedback: Feedback | null;
  onPageChange(page: Page): void;
  onNotListed(): void;
  onDone(): void;
}

interface AppTabButtonProps
  extends Pick<AddItemFooterProps, 'onPageChange' | 'onNotListed'> {
  isAppList: boolean;
}

/** Leads from the list of apps to the form for an unlisted app, and back from any form. */
const AppTabButton = memo(
  ({ isAppList, onPageChange, onNotListed }: AppTabButtonProps) => (
    <Button
      label={isAppList ? 'Not listed' : 'All apps'}
      variant="dashed"
      onPress={isAppList ? onNotListed : () => onPageChange(PAGE_BY_TAB.app)}
      style={styles.appTabButton}
    />
  ),
);

/** The result of the latest form, the overflow and the buttons. Only the result has room above a keyboard. */
export function AddItemFooter({
  record: { layout, items },
  size,
  page,
  feedback,
  onPageChange,
  onNotListed,
  onDone,
}: AddItemFooterProps): ReactElement | null {
  const isCompact = useIsCompactHeight();
  if (isCompact && feedback === null) {
    return null;
  }
  // A form has its own primary button.
  const isList = page.type === 'apps' || page.type === 'reuse';
  const capacity = getCapacity(layout, size);
  const shownCount = countItems(items.slice(0, capacity));
  const overflowCount = countItems(items.slice(capacity));
  return (
    <Footer>
      {feedback && <Callout {...feedback} />}
      {!isCompact && overflowCount > 0 && (
        <AppText
          variant="secondary"
          color="warning"
          isCentered
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        >
          {`No room for ${overflowCount} · ${getOverflowAdvice(layout, size)}`}
        </AppText>
      )}
      {!isCompact && (
        <View style={sharedStyles.row}>
          {getTab(page) === 'app' && (
            <AppTabButton
              isAppList={page.type === 'apps'}
              onPageChange={onPageChange}
              onNotListed={onNotListed}
            />
          )}
          <Button
            label={`Done · ${shownCount} of ${capacity}`}
            variant={isList ? 'primary' : 'neutral'}
            onPress={onDone}
            style={styles.done}
          />
        </View>
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  appTabButton: { paddingHorizontal: 14 },
  done: { flex: 1, paddingHorizontal: 4 },
});
