export const range = (length: number) => Array.from({ length }, (_, index) => index);

export const sum = (numbers: number[]) => numbers.reduce((total, next) => total + next, 0);

export function addTo<K, T>(lists: Map<K, T[]>, key: K, item: T) {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

/** Hermes and Node 20 have no Map.groupBy. */
export function groupBy<T, K>(items: readonly T[], keyOf: (item: T, index: number) => K) {
  const lists = new Map<K, T[]>();
  items.forEach((item, index) => addTo(lists, keyOf(item, index), item));
  return lists;
}

export const inTwos = <T>(items: T[]) =>
  range(Math.ceil(items.length / 2)).map((index) => items.slice(index * 2, index * 2 + 2));

/** Returns the value of `key`, after setting it to `create()` if `map` has none. */
export function getOrCreate<K, V>(map: Map<K, V>, key: K, create: () => V): V {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create()));
  return value;
}
