/** Returns a generator of numbers in [0, 1) whose sequence depends only on `seed`. */
export function createSeededRandom(seed: number) {
  let state = seed;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** `random` returns numbers in [0, 1). */
export const shuffleItems = <T>(items: readonly T[], random: () => number): T[] =>
  items
    .map((item) => ({ item, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ item }) => item);
