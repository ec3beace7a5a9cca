import type { MatchFormat } from '@/core/schemas/format';
import type { MatchSummary } from '@/core/schemas/match';
import type { Entrant } from '@/core/schemas/tournament';
import { isBye } from './draw/sheet';
import { range } from './lists';
import { knownTeams } from './queries';
import { toFixtureScore, sideOfTeam } from './score';
import type { FixtureState, FixtureView, SideView } from './types';

export type Outcome = Pick<FixtureView, 'state' | 'score' | 'winner'>;

const isAccountedFor = (side: SideView, { teams }: MatchSummary) =>
  side.kind === 'team'
    ? side.team.withdrawnAt || teams.some(({ id }) => id === side.team.id)
    : isBye(side);

const recordsSides = (sides: SideView[], summary: MatchSummary) =>
  sides.every((side) => isAccountedFor(side, summary)) &&
  summary.teams.every(({ id }) => sideOfTeam(sides, id) >= 0);

function stateOf(sides: SideView[], summary: MatchSummary): FixtureState {
  if (summary.inConflict) return 'conflict';
  if (!recordsSides(sides, summary)) return 'wrongTeams';
  if (summary.ending === 'void') return 'void';
  if (summary.status === 'live') return 'live';
  return summary.ranking ? 'finished' : 'noWinner';
}

export function outcomeOfMatch(sides: SideView[], summary: MatchSummary): Outcome {
  const state = stateOf(sides, summary);
  const first = state === 'finished' ? summary.ranking?.[0] : undefined;
  const winner = first === undefined ? null : sideOfTeam(sides, summary.teams[first]?.id);
  return { state, score: toFixtureScore(sides, summary), winner };
}

/** The team that has not withdrawn, or withdrew last, wins by the nominal score of `format`. */
function resolveWalkover(sides: SideView[], format: MatchFormat): Outcome {
  const teams = knownTeams(sides);
  const leftAt = (team?: Entrant) =>
    team?.withdrawnAt ? Date.parse(team.withdrawnAt) : Number.MAX_SAFE_INTEGER;
  const ranking = range(teams.length).sort((a, b) => leftAt(teams[b]) - leftAt(teams[a]));
  const [first = 0] = ranking;
  const toWinner = (amount: number) => teams.map((_, index) => (index === first ? amount : 0));
  const { setsToWin, pointsPerSet } = format;
  const sets = range(setsToWin).map(() => toWinner(pointsPerSet));
  const setsWon = toWinner(setsToWin);
  return {
    state: 'finished',
    score: {
      teams,
      sets,
      setsWon,
      setsToWin,
      serving: null,
      ranking,
      ending: 'withdrawal',
      startedAt: null,
      endedAt: null,
    },
    winner: sideOfTeam(sides, teams[first]?.id),
  };
}

export function outcomeWithoutMatch(sides: SideView[], format: MatchFormat): Outcome {
  const present = sides.filter((side) => !isBye(side));
  if (present.length < 2) {
    return { state: 'bye', score: null, winner: present[0] ? sides.indexOf(present[0]) : null };
  }
  const teams = knownTeams(sides);
  if (teams.length < present.length) return { state: 'waiting', score: null, winner: null };
  return teams.filter(({ withdrawnAt }) => !withdrawnAt).length < 2
    ? resolveWalkover(sides, format)
    : { state: 'ready', score: null, winner: null };
}
