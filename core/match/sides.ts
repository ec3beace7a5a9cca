export const SIDES = ['A', 'B'] as const;

export type Side = (typeof SIDES)[number];

/** A value for each team. */
export type Sides<T> = Readonly<Record<Side, T>>;

export type Score = Sides<number>;

export const NIL_ALL: Score = { A: 0, B: 0 };

export const opponentOf = (side: Side): Side => (side === 'A' ? 'B' : 'A');

export const bySide = <T>(valueOf: (side: Side) => T): Sides<T> => ({
  A: valueOf('A'),
  B: valueOf('B'),
});

export const withSide = <T>(sides: Sides<T>, side: Side, value: T): Sides<T> =>
  side === 'A' ? { A: value, B: sides.B } : { A: sides.A, B: value };

export const plusOne = (score: Score, side: Side): Score => withSide(score, side, score[side] + 1);

export function leaderOf({ A, B }: Score): Side | null {
  if (A === B) return null;
  return A > B ? 'A' : 'B';
}

/** "25–21", with the points of `first` in front. */
export const scoreText = (score: Score, first: Side = 'A') =>
  `${score[first]}–${score[opponentOf(first)]}`;

/** "25–21, 19–25", from the sets of a summary or a fixture. */
export const setsText = (sets: number[][]) => sets.map((points) => points.join('–')).join(', ');
