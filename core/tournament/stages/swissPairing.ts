import blossom from 'edmonds-blossom-fixed';

export interface Contender {
  id: string;
  wins: number;
  opponents: Set<string>;
  hadBye: boolean;
}

/**
 * Every pair that may meet, as [index, index, weight]. A gap in wins outweighs everything else.
 * Among equal records the top half meets the bottom half, and an odd team out meets its neighbour.
 */
function possiblePairs(field: Contender[]): number[][] {
  const records = field.map(({ wins }) => wins);
  const blocks = field.map(({ wins }) => ({
    first: records.indexOf(wins),
    last: records.lastIndexOf(wins),
  }));
  // Past meetings cannot push a team this far from its natural opponent, and fewer pairs match faster.
  const reach = Math.max(...field.map(({ opponents }) => opponents.size)) * 2 + 2;
  const pairs: number[][] = [];
  field.forEach((upper, from) => {
    const { first = 0, last = 0 } = blocks[from] ?? {};
    const natural = from + Math.floor((last - first + 1) / 2);
    field.forEach((lower, to) => {
      if (to <= from) return;
      const gap = upper.wins - lower.wins;
      const stray =
        gap === 0 ? Math.abs(to - natural) : last - from + to - (blocks[to]?.first ?? 0);
      if (stray > reach || upper.opponents.has(lower.id)) return;
      pairs.push([from, to, -((gap * field.length) ** 2 + stray)]);
    });
  });
  return pairs;
}

/** Null when some team would be left without a new opponent. */
function pairAll(field: Contender[]): Contender[][] | null {
  const mates = blossom(possiblePairs(field), true);
  const pairs = field.flatMap((upper, index) => {
    const mate = mates[index] ?? -1;
    const lower = field[mate];
    return lower && mate > index ? [[upper, lower]] : [];
  });
  return pairs.length * 2 === field.length ? pairs : null;
}

/**
 * Pairs a field, given in table order, by maximum-weight matching. The bye goes to the lowest team
 * that has had none and leaves the others a pairing. Null when a pairing would have to repeat.
 */
export function pairSwiss(field: Contender[]): { pairs: Contender[][]; bye?: Contender } | null {
  const isOdd = field.length % 2 === 1;
  const candidates = isOdd ? field.filter(({ hadBye }) => !hadBye).reverse() : [undefined];
  for (const bye of candidates) {
    const pairs = pairAll(field.filter((contender) => contender !== bye));
    if (pairs?.length) return { pairs, bye };
  }
  return null;
}
