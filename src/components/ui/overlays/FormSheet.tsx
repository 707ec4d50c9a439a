import { useState, type ReactElement, type ReactNode } from 'react';
import { useLeaveGuard } from '../../../hooks/ui/useLeaveGuard';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { DiscardDialog } from './DiscardDialog';

interface FormSheetProps extends Omit<BottomSheetProps, 'children'> {
  hasUnsavedInput: boolean;
  /** Replaces the default message of the dialog. */
  discardMessage?: string;
  /** Receives the guarded close, for a Done button. */
  children(requestClose: () => void): ReactNode;
}

/** A sheet that asks before it, or the screen beneath it, closes on typed text. */
export function FormSheet({
  hasUnsavedInput,
  discardMessage,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setConfirming] = useState(false);
  const leaveGuard = useLeaveGuard(hasUnsavedInput);
  const requestClose = (): void =>
    hasUnsavedInput ? setConfirming(true) : onClose();
  return (
    <>
      <BottomSheet {...sheetProps} onClose={requestClose}>
        {children(requestClose)}
      </BottomSheet>
      {isConfirming && !leaveGuard.isConfirming && (
        <DiscardDialog
          message={discardMessage}
          onDiscard={onClose}
          onCancel={() => setConfirming(false)}
        />
      )}
      {leaveGuard.isConfirming && (
        <DiscardDialog
          message={discardMessage}
          onDiscard={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </>
  );
}
