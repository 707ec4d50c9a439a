import type { ReactElement } from 'react';
import { RECENTLY_DELETED_DAY_COUNT } from '../../constants/time';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { countItems } from '../../domain/layouts/layoutRecord';
import { useStores } from '../../hooks/useStores';
import { useWidgetCount } from '../../hooks/useWidgetCount';
import { formatCount } from '../../utils/text';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog';

function getWidgetWarning(widgetCount: number | null): string {
  if (widgetCount === null) {
    return 'Any widget that uses this layout will show “Choose a layout”.';
  }
  const subject = `${formatCount(widgetCount, 'widget')} on your Home Screen`;
  const verb = widgetCount === 1 ? 'uses' : 'use';
  return `${subject} ${verb} this layout and will show “Choose a layout”.`;
}

function getDeleteMessage(
  itemCount: number,
  widgetCount: number | null,
): string {
  const subject =
    itemCount === 0
      ? 'This layout'
      : `This layout and its ${formatCount(itemCount, 'item')}`;
  const message = `${subject} will be deleted. You can restore it for ${RECENTLY_DELETED_DAY_COUNT} days from Recently deleted in Settings.`;
  return widgetCount === 0
    ? message
    : `${getWidgetWarning(widgetCount)}\n\n${message}`;
}

interface DeleteLayoutDialogProps {
  record: LayoutRecord;
  onClose(): void;
}

export function DeleteLayoutDialog({
  record,
  onClose,
}: DeleteLayoutDialogProps): ReactElement {
  const { layouts, notices } = useStores();
  const { id, name } = record.layout;
  const widgetCount = useWidgetCount(id);

  function deleteLayout(): void {
    onClose();
    notices.reportSaved(layouts.deleteLayout(id), entryId =>
      notices.showNotice(`Deleted “${name}”`, {
        label: 'Undo',
        onPress: () => notices.reportResult(layouts.restoreLayout(entryId)),
      }),
    );
  }

  return (
    <ConfirmDialog
      title={`Delete “${name}”?`}
      message={getDeleteMessage(countItems(record.items), widgetCount)}
      confirmLabel="Delete"
      onConfirm={deleteLayout}
      onCancel={onClose}
    />
  );
}
