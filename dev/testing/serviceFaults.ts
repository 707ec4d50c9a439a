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

/** Runs the next call of a service method at once, and withholds its result until the returned function is called. */
export function delayNextResult<Name extends string>(
  service: Record<Name, (...parameters: any[]) => Promise<any>>,
  methodName: Name,
): () => void {
  const method = service[methodName];
  let releaseResult = (): void => {};
  const release = new Promise<void>(resolve => {
    releaseResult = resolve;
  });
  service[methodName] = async (...parameters) => {
    service[methodName] = method;
    const result = await method(...parameters);
    await release;
    return result;
  };
  return releaseResult;
}
