import {
  memo,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { FormSheet } from '../../components/ui/overlays/FormSheet';
import { getLayoutPreset } from '../../domain/icons/presets';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { useHasSidePanel } from '../../hooks/ui/useSidePanel';
import { useColors } from '../../hooks/ui/useTheme';
import { useIsCompactHeight } from '../../hooks/ui/useViewport';
import type { Size, WidgetSize } from '../../types/geometry';
import { AddItemFooter } from './AddItemFooter';
import { EMPTY_FORM, hasUnsavedInput, type AddItemForm } from './addItemForm';
import {
  getTab,
  hasEditedAutomationName,
  PAGE_BY_TAB,
  type Page,
} from './addItemPage';
import { AddItemTabs } from './AddItemTabs';
import { AppAutomationPage } from './AppAutomationPage';
import { AppList } from './AppList';
import { GridPreview } from './GridPreview';
import { LiveTileTab } from './LiveTileTab';
import { ReuseTab } from './ReuseTab';
import { SchemePage } from './SchemePage';
import { TargetPage } from './TargetPage';
import { useItemInsertion, type Feedback } from './useItemInsertion';

/** The height of the board above the sheet. Large is about twice as high as the other sizes. */
const PREVIEW_HEIGHT = 150;
const LARGE_PREVIEW_HEIGHT = 196;

interface AddItemSheetProps {
  record: LayoutRecord;
  size: WidgetSize;
  /** The gap or free cell that was tapped. Without it, items are added last. */
  startIndex?: number;
  onClose(): void;
}

const SheetContent = memo(
  ({ record, size, startIndex, onClose }: AddItemSheetProps) => {
    const borderColor = useColors().outline;
    const isCompact = useIsCompactHeight();
    const hasSidePanel = useHasSidePanel();
    const [page, setPage] = useState(PAGE_BY_TAB.app);
    const [form, setForm] = useState(EMPTY_FORM);
    const [feedback, setFeedback] = useState<Feedback | null>(null);
    const insertion = useItemInsertion(record, startIndex, setFeedback);

    // A message would cover the little that an opened keyboard leaves visible.
    useEffect(() => {
      if (isCompact) {
        setFeedback(null);
      }
    }, [isCompact]);

    const changeForm = useLatestCallback((changes: Partial<AddItemForm>) => {
      setForm(current => ({ ...current, ...changes }));
      setFeedback(null);
    });
    const changePage = useLatestCallback((nextPage: Page) => {
      setPage(nextPage);
      setFeedback(null);
    });
    const openSchemePage = useLatestCallback(() => {
      changeForm({ appName: form.appName || form.appQuery.trim() });
      changePage({ type: 'scheme' });
    });

    function renderPreview(bounds: Size): ReactElement {
      return <GridPreview record={record} size={size} {...bounds} />;
    }

    function renderPage(): ReactElement {
      const pageProps = {
        record,
        insertion,
        form,
        onFormChange: changeForm,
        onPageChange: changePage,
      };
      switch (page.type) {
        case 'apps':
          return (
            <AppList
              query={form.appQuery}
              preset={getLayoutPreset(record.layout)}
              insertion={insertion}
              onFormChange={changeForm}
              onPageChange={changePage}
              onNotListed={openSchemePage}
            />
          );
        case 'scheme':
          return <SchemePage {...pageProps} />;
        case 'target':
          return (
            <TargetPage
              key={page.kind}
              kind={page.kind}
              app={page.app}
              {...pageProps}
            />
          );
        case 'appAutomation':
          return <AppAutomationPage page={page} {...pageProps} />;
        case 'liveTile':
          return <LiveTileTab {...pageProps} />;
        case 'reuse':
          return <ReuseTab insertion={insertion} />;
      }
    }

    return (
      <FormSheet
        title="Add item"
        isFullHeight
        hasUnsavedInput={hasUnsavedInput(form) || hasEditedAutomationName(page)}
        discardMessage="You started an item but didn’t add it. The items that you added will stay."
        // Beside a side panel, the editor's own board shows the grid and its overflow.
        renderPreview={hasSidePanel ? undefined : renderPreview}
        previewHeight={size === 'large' ? LARGE_PREVIEW_HEIGHT : PREVIEW_HEIGHT}
        onClose={onClose}
      >
        {requestClose => (
          <>
            <AddItemTabs tab={getTab(page)} onPageChange={changePage} />
            <View style={[styles.page, { borderColor }]}>{renderPage()}</View>
            <AddItemFooter
              record={record}
              size={size}
              page={page}
              feedback={feedback}
              onPageChange={changePage}
              onNotListed={openSchemePage}
              onDone={requestClose}
            />
          </>
        )}
      </FormSheet>
    );
  },
);

/** A tapped row shows its result first. The grid and the count follow in a render that the next tap can interrupt. */
export function AddItemSheet(props: AddItemSheetProps): ReactElement {
  return <SheetContent {...props} record={useDeferredValue(props.record)} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, borderBottomWidth: StyleSheet.hairlineWidth },
});
