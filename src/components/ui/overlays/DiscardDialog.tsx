import type { ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard(): void;
  onCancel(): void;
}

export function DiscardDialog({
  onDiscard,
  onCancel,
}: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
