import type { ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  message?: string;
  onDiscard(): void;
  onCancel(): void;
}

export function DiscardDialog({
  message = 'What you entered hasn’t been saved.',
  onDiscard,
  onCancel,
}: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
