import type { LayoutRecord } from '../domain/layouts/layout';
import { findRecord } from '../domain/layouts/library';
import type { Result } from '../types/result';
import { useStores } from './useStores';

/** Returns whether the edit was accepted. A refusal shows its reason. */
type RunUndoableEdit = (
  layoutId: string,
  applyEdit: () => Result<unknown>,
  message: string,
) => boolean;

/**
 * Returns a function that edits a layout and shows `message` with Undo. `undoEdit` reverts the
 * layout's latest edit, so Undo is offered only for as long as this edit is the latest.
 */
export function useUndoableEdit(): RunUndoableEdit {
  const { layouts, notices } = useStores();

  return (layoutId, applyEdit, message) => {
    const getRecord = (): LayoutRecord | undefined =>
      findRecord(layouts.getState().records, layoutId);
    const previousRecord = getRecord();
    const editResult = applyEdit();
    const editedRecord = getRecord();

    function offerUndo(): void {
      notices.showNotice(message, {
        label: 'Undo',
        onPress: () => notices.reportResult(layouts.undoEdit(layoutId)),
      });
      const noticeId = notices.getState().notice?.id;
      const unsubscribe = layouts.subscribe(() => {
        if (getRecord() !== editedRecord) {
          unsubscribe();
          notices.dismissNotice(noticeId);
        }
      });
    }

    return notices.reportSaved(editResult, () => {
      if (editedRecord === previousRecord) {
        notices.showNotice(message);
      } else if (getRecord() === editedRecord) {
        offerUndo();
      }
    });
  };
}
