export const removeItem = <T>(items: readonly T[], index: number) =>
  items.filter((_, each) => each !== index);

/** Replaces the item at `index`, or appends `item` if `index` is the length of `items`. */
export const putItem = <T>(items: readonly T[], index: number, item: T) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index + 1),
];

export function moveItem<T>(items: readonly T[], fromIndex: number, toIndex: number): T[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}

export const toggleItem = <T>(items: readonly T[], item: T) =>
  items.includes(item) ? items.filter((each) => each !== item) : [...items, item];
