import { useStores } from '../../hooks/useStores';

/** Returns a function that undoes the latest Replace and reports the outcome. */
export function useUndoReplace(): () => Promise<void> {
  const { restore, notices } = useStores();
  return async () => {
    notices.reportSaved(await restore.undoReplace(), () =>
      notices.showNotice('Your previous layouts are back'),
    );
  };
}
