import type { Source } from '@/core/schemas/fixture';
import { groupBy, range } from '../lists';
import { BYE, isBye } from '../sources';

/** The pairs of each round. */
export type Rounds = Source[][][];

const getOnCircle = (circle: Source[], position: number) =>
  circle[circle.length - 1 - ((position + circle.length) % circle.length)] ?? BYE;

/**
 * The circle method: the top seed is the centre and the others form a circle. Entries that are
 * mirrored in an axis meet, one on the axis meets the centre, and the axis rotates.
 *
 * With an odd count the axis rotates by half steps, which spreads each team's rest evenly. Either
 * way, any run of pairs shorter than a round holds no team twice, so a timetable fills every slot.
 */
export function listCircleRounds(entries: Source[]): Rounds {
  const [centre = BYE, ...circle] = entries;
  const step = circle.length % 2 === 1 ? 1 : 0.5;
  const pairs: Source[][] = [];
  for (let axis = 0; axis < circle.length * step; axis += step) {
    for (let offset = axis % 1; offset <= circle.length / 2; offset++) {
      const [first, second] = [
        getOnCircle(circle, axis + offset),
        getOnCircle(circle, axis - offset),
      ];
      pairs.push([first === second ? centre : first, second]);
    }
  }
  const pairsPerRound = Math.floor(entries.length / 2);
  return [...groupBy(pairs, (_, index) => Math.floor(index / pairsPerRound)).values()];
}

/**
 * The circle method with the home team first in each pair, and the fewest breaks (de Werra, 1981).
 * The centre's last three matches are reversed. That moves the breaks away from the last round, so
 * a mirrored leg gives no team three home or away matches in a row, from five teams up.
 */
export function listHomeAndAwayRounds(entries: Source[]): Rounds {
  const [centre = BYE, ...circle] = entries.length % 2 === 0 ? entries : [BYE, ...entries];
  return range(circle.length).map((axis) => {
    const isReversed = axis >= circle.length - 3;
    const isCentreAtHome = (axis % 2 === 1) !== isReversed;
    const pairs = range((circle.length + 1) / 2).map((offset) => {
      const first = offset === 0 ? centre : getOnCircle(circle, axis + offset);
      const second = getOnCircle(circle, axis - offset);
      const isFirstAtHome = offset === 0 ? isCentreAtHome : offset % 2 === 1;
      return isFirstAtHome ? [first, second] : [second, first];
    });
    return pairs.filter((pair) => !pair.some(isBye));
  });
}
