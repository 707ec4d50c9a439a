import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LayoutActions } from '../../components/forms/LayoutActions';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { hasGaps } from '../../domain/layouts/arrangement';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { canUndoUniformStyle } from '../../domain/layouts/uniformStyle';
import { usePinWidget } from '../../hooks/usePinWidget';
import { useStores } from '../../hooks/useStores';
import type { AppNavigation } from '../../types/navigation';

interface EditorMenuProps {
  record: LayoutRecord;
  onClose(): void;
}

export function EditorMenu({ record, onClose }: EditorMenuProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { items } = useStores();
  const pinWidget = usePinWidget();
  const layoutId = record.layout.id;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <LayoutActions record={record} onClose={onClose}>
      <RowGroup>
        {pinWidget ? (
          <Row
            icon="view-grid-plus-outline"
            title="Add to Home Screen"
            onPress={() => closeAndRun(() => pinWidget(layoutId))}
          />
        ) : (
          <Row
            icon="view-grid-plus-outline"
            title="How to add a widget"
            onPress={() =>
              closeAndRun(() =>
                navigation.navigate('WidgetsHelp', { layoutId }),
              )
            }
          />
        )}
        {hasGaps(record) && (
          <Row
            icon="arrow-collapse-horizontal"
            title="Close gaps"
            onPress={() => closeAndRun(() => items.closeGaps(layoutId))}
          />
        )}
        {canUndoUniformStyle(record) && (
          <Row
            icon="undo"
            title="Undo Uniform Icon Style"
            onPress={() => closeAndRun(() => items.undoUniformStyle(layoutId))}
          />
        )}
      </RowGroup>
    </LayoutActions>
  );
}
