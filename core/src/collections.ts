/** Adds a value to the list that a map keeps under a key. */
export function addTo<K, V>(lists: Map<K, V[]>, key: K, value: V): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

export function byId<T extends { id: string }>(items: readonly T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Caches the result of `compute` per argument reference, for as long as the argument is alive. */
export function memoizeByReference<Argument extends object, Result>(
  compute: (argument: Argument) => Result
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    const result = cache.get(argument) ?? compute(argument);
    cache.set(argument, result);
    return result;
  };
}
