/** Caches the result for each argument object, which must never be mutated. */
export function memoizeByIdentity<Input extends object, Output>(
  computeValue: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return input => {
    const value = cache.get(input) ?? computeValue(input);
    cache.set(input, value);
    return value;
  };
}
