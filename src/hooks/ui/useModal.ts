import {
  createContext,
  startTransition,
  useEffect,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { useRequiredContext } from '../useRequiredContext';
import { useAnnouncement } from './useAnnouncement';

/** The number of open sheets and dialogs on one screen. */
export interface ModalCounts {
  sheet: number;
  dialog: number;
}

export const ModalCountsContext = createContext<Dispatch<
  SetStateAction<ModalCounts>
> | null>(null);

/** Announces `title`, and counts the caller as open on its `Screen` while it is mounted. */
export function useModal(kind: keyof ModalCounts, title: string): void {
  const setCounts = useRequiredContext(
    ModalCountsContext,
    'ModalCountsContext',
  );
  useAnnouncement(title);
  useEffect(() => {
    // A transition, so that the screen's own update does not delay the modal's first frame.
    const addToCount = (delta: number): void =>
      startTransition(() =>
        setCounts(counts => ({ ...counts, [kind]: counts[kind] + delta })),
      );
    addToCount(1);
    return () => addToCount(-1);
  }, [kind, setCounts]);
}
