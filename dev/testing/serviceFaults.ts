import type { KeyValueStorage } from '../../src/types/services';

/** Lets `successCount` more writes and removals succeed, and rejects every later one. */
export function failWritesAfter(
  storage: KeyValueStorage,
  successCount: number,
): void {
  const { setMany, removeMany } = storage;
  let callCount = 0;
  async function countCall(): Promise<void> {
    if (++callCount > successCount) {
      throw new Error(`call ${callCount} exceeds successCount=${successCount}`);
    }
  }
  storage.setMany = entries => countCall().then(() => setMany(entries));
  storage.removeMany = keys => countCall().then(() => removeMany(keys));
}

type AsyncMethod = (...parameters: any[]) => Promise<any>;

/** Passes the next call of a service method to `handleCall`, with a promise that the returned function resolves. */
function interceptNextCall<Name extends string>(
  service: Record<Name, AsyncMethod>,
  methodName: Name,
  handleCall: (
    runCall: () => Promise<unknown>,
    delay: Promise<void>,
  ) => Promise<unknown>,
): () => void {
  const method = service[methodName];
  let endDelay = (): void => {};
  const delay = new Promise<void>(resolve => {
    endDelay = resolve;
  });
  service[methodName] = (...parameters) => {
    service[methodName] = method;
    return handleCall(() => method(...parameters), delay);
  };
  return endDelay;
}

/** Runs the next call at once, and withholds its result until the returned function is called. */
export function delayNextResult<Name extends string>(
  service: Record<Name, AsyncMethod>,
  methodName: Name,
): () => void {
  return interceptNextCall(service, methodName, (runCall, delay) =>
    runCall().finally(() => delay),
  );
}

/** Starts the next call only when the returned function is called. */
export function delayNextCall<Name extends string>(
  service: Record<Name, AsyncMethod>,
  methodName: Name,
): () => void {
  return interceptNextCall(service, methodName, (runCall, delay) =>
    delay.then(runCall),
  );
}
