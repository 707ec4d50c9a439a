/**
 * Rejects with the code `timeout` after `timeoutMs`, unless `promise` settles first. The operation
 * itself continues, and `onLateSettlement` runs if it settles after the timeout.
 */
export function rejectAfterTimeout<T>(
  promise: Promise<T>,
  timeoutMs: number,
  onLateSettlement?: () => void,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const error = new Error(`operation exceeded timeoutMs=${timeoutMs}`);
      reject(Object.assign(error, { code: 'timeout' }));
      const handleSettlement = (): void => onLateSettlement?.();
      promise.then(handleSettlement, handleSettlement);
    }, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
