import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Result, Success } from '../types/result';
import type { RecordStorage } from './persistence/recordStorage';

interface NoticeAction {
  label: string;
  onPress(): void;
}

export interface Notice {
  id: number;
  message: string;
  action?: NoticeAction;
}

interface NoticeState {
  notice: Notice | null;
}

/** The one transient message at the bottom of the screen. */
export interface NoticeStore extends StoreApi<NoticeState> {
  showNotice(message: string, action?: NoticeAction): void;
  /** Shows the reason of a failed `result`, and returns whether it succeeded. */
  reportResult<T>(result: Result<T>): result is Success<T>;
  /** Like `reportResult`, and calls `onSaved` once the edit is in storage. A failed write has its own banner. */
  reportSaved<T>(
    result: Result<T>,
    onSaved: (value: T) => void,
  ): result is Success<T>;
  /** With `id`, keeps a newer notice that has replaced that one. */
  dismissNotice(id?: number): void;
}

export function createNoticeStore(recordStorage: RecordStorage): NoticeStore {
  const store = createStore<NoticeState>(() => ({ notice: null }));
  let nextId = 0;

  function showNotice(message: string, action?: NoticeAction): void {
    store.setState({ notice: { id: nextId++, message, action } });
  }

  function reportResult<T>(result: Result<T>): result is Success<T> {
    if (!result.ok) {
      showNotice(result.reason);
    }
    return result.ok;
  }

  function reportSaved<T>(
    result: Result<T>,
    onSaved: (value: T) => void,
  ): result is Success<T> {
    if (reportResult(result)) {
      recordStorage
        .flushWrites()
        .then(isSaved => isSaved && onSaved(result.value));
    }
    return result.ok;
  }

  return {
    ...store,
    showNotice,
    reportResult,
    reportSaved,
    dismissNotice(id) {
      if (id === undefined || id === store.getState().notice?.id) {
        store.setState({ notice: null });
      }
    },
  };
}
