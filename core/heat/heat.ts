import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { HeatAction } from '@/core/schemas/action';
import type { HeatSetup } from '@/core/schemas/setup';
import type { TeamBadge } from '@/core/schemas/team';

export const HOLDERS = 'A';
export const CHALLENGERS = 'B';

export interface HeatPair {
  team: TeamBadge;
  /** Its index in `pairs`. */
  seed: number;
  points: number;
  longestRun: number;
  /** The rally at which it reached its total. */
  reachedAt: number;
}

export interface HeatState {
  pairs: readonly HeatPair[];
  target: number;
  /** The seed of the pair on the receiving side. */
  holder: number;
  /** The other seeds, with the serving challengers first. */
  queue: readonly number[];
  /** The holders' points since they took the side. */
  run: number;
  rallies: number;
  ending: 'played' | 'typed' | null;
}

const UNPLAYED = { points: 0, longestRun: 0, reachedAt: 0 };

export const startHeat = ({ pairs, target }: HeatSetup): HeatState => ({
  pairs: pairs.map((team, seed) => ({ team, seed, ...UNPLAYED })),
  target,
  holder: 0,
  queue: pairs.map((_, seed) => seed).slice(1),
  run: 0,
  rallies: 0,
  ending: null,
});

function playRally(state: HeatState, holdersWon: boolean): HeatState {
  const [challenger = state.holder, ...waiting] = state.queue;
  const rallies = state.rallies + 1;
  if (!holdersWon)
    return { ...state, rallies, run: 0, holder: challenger, queue: [...waiting, state.holder] };

  const run = state.run + 1;
  const pairs = state.pairs.map((pair) =>
    pair.seed === state.holder
      ? {
          ...pair,
          points: pair.points + 1,
          longestRun: Math.max(pair.longestRun, run),
          reachedAt: rallies,
        }
      : pair,
  );
  const ending = pairs.some(({ points }) => points >= state.target) ? 'played' : null;
  return { ...state, pairs, rallies, run, queue: [...waiting, challenger], ending };
}

function typeTotals(
  state: HeatState,
  totals: readonly number[],
): Result<HeatState, MatchViolation> {
  if (totals.length !== state.pairs.length) return err({ code: 'totalForEachPair' });
  const pairs = state.pairs.map((pair) => ({
    ...pair,
    ...UNPLAYED,
    points: totals[pair.seed] ?? 0,
  }));
  return ok({ ...state, pairs, ending: 'typed' });
}

export function decideInHeat(
  state: HeatState,
  action: HeatAction,
): Result<HeatState, MatchViolation> {
  if (action.type === 'matchStart') return err({ code: 'alreadyStarted' });
  if (action.type === 'result') return typeTotals(state, action.payload.totals);
  if (state.ending) return err({ code: 'matchOver' });
  return ok(
    action.type === 'point'
      ? playRally(state, action.team === HOLDERS)
      : { ...state, ending: 'played' },
  );
}

/** By points, then longest run, then who reached the total first. The seeding settles the rest. */
export const heatRanking = ({ pairs }: HeatState): HeatPair[] =>
  [...pairs].sort(
    (a, b) =>
      b.points - a.points ||
      b.longestRun - a.longestRun ||
      a.reachedAt - b.reachedAt ||
      a.seed - b.seed,
  );
