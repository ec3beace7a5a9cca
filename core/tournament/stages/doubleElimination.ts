import type { Source } from '@/core/schemas/fixture';
import { BYE } from '../sources';
import type { FixtureBuilder } from './fixtureBuilder';
import { addElimination, getKnockoutRoundName, knockout } from './knockout';
import type { StageModule } from './types';

type Reorder = (sources: Source[]) => Source[];

const keepOrder: Reorder = (sources) => sources;
const reverseOrder: Reorder = (sources) => [...sources].reverse();
const swapHalves: Reorder = (sources) => {
  const half = Math.floor(sources.length / 2);
  return [...sources.slice(half), ...sources.slice(0, half)];
};
const reverseHalves: Reorder = (sources) => swapHalves(reverseOrder(sources));

/** How the losers of winners' rounds 2, 3 and so on enter the losers' side, to put off rematches. */
const DROP_ORDERS = [reverseOrder, reverseHalves, swapHalves, keepOrder];

/** The same in the beach tours' draws with semi-finals, by the number of lines. */
const TOUR_DROP_ORDERS: Record<number, Reorder[]> = {
  16: [swapHalves, keepOrder],
  32: [reverseOrder, reverseHalves, reverseOrder],
};

const interleave = (first: Source[], second: Source[]) =>
  first.flatMap((source, index) => [source, second[index] ?? BYE]);

/** Plays until `unbeatenCount` teams are unbeaten. Returns those, and each round's losers. */
function addWinnersSide(builder: FixtureBuilder, lines: Source[], unbeatenCount: number) {
  let unbeaten = lines;
  const losersByRound: Source[][] = [];
  while (unbeaten.length > unbeatenCount) {
    const round = losersByRound.length + 1;
    // The place of a loser that also loses its next match.
    const exitPlace = (round === 1 ? (unbeaten.length * 3) / 4 : unbeaten.length) + 1;
    const { winners, losers } = builder.addRound(
      { section: 'winners', round, places: [1, exitPlace] },
      unbeaten,
    );
    unbeaten = winners;
    losersByRound.push(losers);
  }
  return { unbeaten, losersByRound };
}

/** `drops` holds the losers of each later winners' round. Returns the teams that survive. */
function addLosersSide(
  builder: FixtureBuilder,
  firstLosers: Source[],
  drops: Source[][],
): Source[] {
  let round = 0;
  let remainingCount = firstLosers.length * 2;
  function addRound(sources: Source[]) {
    round += 1;
    remainingCount -= sources.length / 2;
    return builder.addRound({ section: 'losers', round, places: [1, remainingCount + 1] }, sources)
      .winners;
  }
  return drops.reduce(
    (survivors, losers) => addRound(interleave(losers, addRound(survivors))),
    firstLosers,
  );
}

export const doubleElimination: StageModule = {
  ...knockout,
  draw(builder, { entries: [lines = []], options }) {
    const { semiFinals, secondFinal, thirdPlace } = options;
    const { unbeaten, losersByRound } = addWinnersSide(builder, lines, semiFinals ? 2 : 1);
    const [firstLosers = [], ...laterLosers] = losersByRound;
    const orders = (semiFinals && TOUR_DROP_ORDERS[lines.length]) || DROP_ORDERS;
    const drops = laterLosers.map((losers, index) =>
      (orders[index % orders.length] ?? keepOrder)(losers),
    );
    const survivors = addLosersSide(builder, firstLosers, drops);
    const round = losersByRound.length + 1;

    if (semiFinals) {
      // An unbeaten team meets the survivor of the match that the other one's loser dropped into.
      const isLastDropInOrder = drops.at(-1)?.[0] === laterLosers.at(-1)?.[0];
      const opponents = isLastDropInOrder ? reverseOrder(survivors) : survivors;
      return addElimination(builder, interleave(unbeaten, opponents), { thirdPlace, round });
    }
    const final = builder.addRound({ section: 'final', round, places: [1, 2] }, [
      ...unbeaten,
      ...survivors,
    ]);
    if (!secondFinal) return;
    builder.addRound({ section: 'secondFinal', round: round + 1, places: [1, 2] }, [
      ...final.winners,
      ...final.losers,
    ]);
  },
  getRoundName(fixture, stage) {
    const { section, places, round } = fixture;
    if (!section) return getKnockoutRoundName(fixture, stage);
    if (section === 'final' || section === 'secondFinal') return { kind: section };
    return places?.[1] === 3 ? { kind: `${section}Final` } : { kind: `${section}Round`, round };
  },
};
