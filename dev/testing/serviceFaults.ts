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

function createGate(): { gate: Promise<void>; openGate(): void } {
  let openGate = (): void => {};
  const gate = new Promise<void>(resolve => {
    openGate = resolve;
  });
  return { gate, openGate };
}

/** Runs the next call of a service method at once, and withholds its result until the returned function is called. */
export function delayNextResult<Name extends string>(
  service: Record<Name, (...parameters: any[]) => Promise<any>>,
  methodName: Name,
): () => void {
  const method = service[methodName];
  const { gate, openGate } = createGate();
  service[methodName] = async (...parameters) => {
    service[methodName] = method;
    const result = await method(...parameters);
    await gate;
    return result;
  };
  return openGate;
}

/** Holds the next call of a service method before it has any effect, until the returned function is called. */
export function delayNextCall<Name extends string>(
  service: Record<Name, (...parameters: any[]) => Promise<any>>,
  methodName: Name,
): () => void {
  const method = service[methodName];
  const { gate, openGate } = createGate();
  service[methodName] = async (...parameters) => {
    service[methodName] = method;
    await gate;
    return method(...parameters);
  };
  return openGate;
}
