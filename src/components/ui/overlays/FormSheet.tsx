import { useState, type ReactElement, type ReactNode } from 'react';
import { useLeaveGuard } from '../../../hooks/ui/useLeaveGuard';
import type { Size } from '../../../types/geometry';
import { BottomSheet } from './BottomSheet';
import { DiscardDialog } from './DiscardDialog';

interface FormSheetProps {
  title: string;
  hasUnsavedInput: boolean;
  isFullHeight?: boolean;
  renderPreview?(size: Size): ReactNode;
  onClose(): void;
  /** Receives the guarded close, for a Done button. */
  children(requestClose: () => void): ReactNode;
}

/** A sheet that asks before it, or the screen beneath it, closes on typed text. */
export function FormSheet({
  title,
  hasUnsavedInput,
  isFullHeight,
  renderPreview,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const [isConfirming, setConfirming] = useState(false);
  const leaveGuard = useLeaveGuard(hasUnsavedInput);
  const requestClose = (): void =>
    hasUnsavedInput ? setConfirming(true) : onClose();
  return (
    <>
      <BottomSheet
        title={title}
        isFullHeight={isFullHeight}
        renderPreview={renderPreview}
        onClose={requestClose}
      >
        {children(requestClose)}
      </BottomSheet>
      {isConfirming && !leaveGuard.isConfirming && (
        <DiscardDialog
          onDiscard={onClose}
          onCancel={() => setConfirming(false)}
        />
      )}
      {leaveGuard.isConfirming && (
        <DiscardDialog
          onDiscard={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </>
  );
}
