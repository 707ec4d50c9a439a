import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

interface StoreConsumerProps<State> {
  store: StoreApi<State>;
  children(state: State): ReactNode;
}

/** Limits the renders that a fast-changing `store` causes, as in a drag, to `children`. */
export function StoreConsumer<State>({
  store,
  children,
}: StoreConsumerProps<State>): ReactNode {
  return children(useStore(store));
}
