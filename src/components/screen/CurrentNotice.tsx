import { useDeferredValue, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { NoticeSnackbar } from './NoticeSnackbar';

interface CurrentNoticeProps {
  bottomOffset: number;
}

/** Apart from the snackbar's module, which Paper makes slow to load, so that the start does not need it. */
export function CurrentNotice({
  bottomOffset,
}: CurrentNoticeProps): ReactElement | null {
  // The snackbar fades in, so it renders after the change that it reports.
  const notice = useDeferredValue(
    useStore(useStores().notices, state => state.notice),
  );
  return (
    notice && (
      <NoticeSnackbar
        key={notice.id}
        notice={notice}
        bottomOffset={bottomOffset}
      />
    )
  );
}
