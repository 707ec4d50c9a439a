import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footer } from '../../components/screen/Footer';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { sharedStyles } from '../../components/ui/sharedStyles';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { countItems } from '../../domain/layouts/layoutRecord';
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

/** Returns "5 of 8", or "8 of 8, 2 hidden" when items lie beyond the widget's cells. */
function formatCellUsage(
  { layout, items }: LayoutRecord,
  size: WidgetSize,
): string {
  const capacity = getCapacity(layout, size);
  const usage = `${countItems(items.slice(0, capacity))} of ${capacity}`;
  const overflowCount = countItems(items.slice(capacity));
  return overflowCount === 0 ? usage : `${usage}, ${overflowCount} hidden`;
}

/** The result of the latest form, and the buttons, for which there is no room above a keyboard. */
export function AddItemFooter({
  record,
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
  const secondaryAction =
    page.type === 'apps'
      ? { label: 'Not listed', onPress: onNotListed }
      : { label: 'All apps', onPress: () => onPageChange(PAGE_BY_TAB.app) };
  return (
    <Footer>
      {feedback && <Callout {...feedback} />}
      {!isCompact && (
        <View style={sharedStyles.row}>
          {getTab(page) === 'app' && (
            <Button
              {...secondaryAction}
              variant="dashed"
              style={styles.secondaryAction}
            />
          )}
          <Button
            label={`Done · ${formatCellUsage(record, size)}`}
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
  secondaryAction: { paddingHorizontal: 16 },
  done: { flex: 1, paddingHorizontal: 12 },
});
