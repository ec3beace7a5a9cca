/** Numbers from 0 up to 1, the same for the same seed: a search that uses them is still pure. */
export function seededLots(seed: number) {
  let state = seed;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}
