import type { Fixture, Source } from '@/core/schemas/fixture';
import type { Stage } from '@/core/schemas/stage';
import { isBye } from '../sources';
import { listBracketPlaces } from '../standings/finalRanking';
import type { RoundName } from '../view/types';
import type { FixtureBuilder, Heading } from './fixtureBuilder';
import { listByeReplacements } from './lateEntries';
import type { StageModule } from './types';

/** Adds the rounds in which only winners play on. `lines` is a draw padded to a power of 2. */
export function addElimination(
  builder: FixtureBuilder,
  lines: Source[],
  { thirdPlace = false, round = 1 },
) {
  if (lines.length < 2) return;
  const { winners, losers } = builder.addRound({ round, places: [1, lines.length / 2 + 1] }, lines);
  if (thirdPlace && lines.length === 4)
    builder.addRound({ round: round + 1, places: [3, 4] }, losers);
  addElimination(builder, winners, { thirdPlace, round: round + 1 });
}

/** Adds rounds in which winners and losers both play on, until each place from `best` has a team. */
export function addPlacement(
  builder: FixtureBuilder,
  lines: Source[],
  heading: Heading,
  best: number,
) {
  if (lines.length < 2) return;
  const lower = best + lines.length / 2;
  const { winners, losers } = builder.addRound({ ...heading, places: [best, lower] }, lines);
  const nextHeading = { ...heading, round: heading.round + 1 };
  addPlacement(builder, losers, nextHeading, lower);
  addPlacement(builder, winners, nextHeading, best);
}

export function getKnockoutRoundName({ places }: Fixture, { entries, options }: Stage): RoundName {
  const [best, lower] = places ?? [1, 2];
  const teams = (lower - best) * 2;
  if (best === 1) {
    if (teams > 8) return { kind: 'roundOf', teams };
    return { kind: teams === 8 ? 'quarterFinal' : teams === 4 ? 'semiFinal' : 'final' };
  }
  if (teams === 2) return best === 3 ? { kind: 'thirdPlace' } : { kind: 'forPlace', place: best };
  const entryCount = entries.flat().filter((entry) => !isBye(entry)).length;
  const lastPlace = (options.firstPlace ?? 1) + entryCount - 1;
  return { kind: 'places', from: best, to: Math.min(best + teams - 1, lastPlace) };
}

export const knockout: StageModule = {
  contestKind: 'match',
  allowsDraws: false,
  usesRankingRule: false,
  pairing: 'drawn',
  draw(builder, { entries: [lines = []], options }) {
    if (options.allPlaces) addPlacement(builder, lines, { round: 1 }, options.firstPlace ?? 1);
    else addElimination(builder, lines, options);
  },
  listLateEntries: listByeReplacements,
  listFinalPlaces: listBracketPlaces,
  getRoundName: getKnockoutRoundName,
  listBracketFixtures: ({ fixtures }) => fixtures,
};
