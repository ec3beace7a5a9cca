import type { MatchSummary } from '@/core/schemas/match';
import { range } from '../lists';
import { isBye } from '../sources';
import { listKnownTeams } from './queries';
import { findSideIndex, toFixtureScore } from './score';
import type { FixtureState, FixtureView, SideView, TeamView } from './types';

export type FixtureOutcome = Pick<FixtureView, 'state' | 'score' | 'winner'>;

/** Returns the winner's points in each set of a walkover that `loser` gives. */
type NominalSetsLookup = (loser: TeamView) => number[];

const isAccountedFor = (side: SideView, { teams }: MatchSummary) =>
  side.kind === 'team'
    ? side.team.withdrawnAt || teams.some(({ id }) => id === side.team.id)
    : isBye(side);

/** Whether the teams that `summary` recorded are those of `sides`. */
export const recordsSides = (sides: SideView[], summary: MatchSummary) =>
  sides.every((side) => isAccountedFor(side, summary)) &&
  summary.teams.every(({ id }) => findSideIndex(sides, id) >= 0);

function getMatchState(
  sides: SideView[],
  summary: MatchSummary,
  allowsDraws: boolean,
): FixtureState {
  const { inConflict, ending, status, ranking } = summary;
  if (inConflict) return 'conflict';
  if (!recordsSides(sides, summary)) return 'wrongTeams';
  if (ending === 'void') return 'void';
  if (status === 'live') return 'live';
  return ranking || ending === 'doubleDefault' || (ending === 'draw' && allowsDraws)
    ? 'finished'
    : 'noWinner';
}

export function getMatchOutcome(
  sides: SideView[],
  summary: MatchSummary,
  allowsDraws: boolean,
): FixtureOutcome {
  const state = getMatchState(sides, summary, allowsDraws);
  const first = state === 'finished' ? summary.ranking?.[0] : undefined;
  const winner = first === undefined ? null : findSideIndex(sides, summary.teams[first]?.id);
  return { state, score: toFixtureScore(sides, summary), winner };
}

/** The team that has not withdrawn, or withdrew last, wins by the nominal score. */
function getWalkoverOutcome(sides: SideView[], getNominalSets: NominalSetsLookup): FixtureOutcome {
  const teams = listKnownTeams(sides);
  const getExitTime = (team?: TeamView) =>
    team?.withdrawnAt ? Date.parse(team.withdrawnAt) : Number.MAX_SAFE_INTEGER;
  const ranking = range(teams.length).sort((a, b) => getExitTime(teams[b]) - getExitTime(teams[a]));
  const [winner, loser] = ranking.map((index) => teams[index]);
  const giveToWinner = (amount: number) => teams.map((team) => (team === winner ? amount : 0));
  const nominalSets = loser ? getNominalSets(loser) : [];
  return {
    state: 'finished',
    score: {
      teams,
      sets: nominalSets.map(giveToWinner),
      setsWon: giveToWinner(nominalSets.length),
      setsToWin: nominalSets.length,
      serving: null,
      ranking,
      ending: 'withdrawal',
      startedAt: null,
      endedAt: null,
      lastEventAt: null,
    },
    winner: findSideIndex(sides, winner?.id),
  };
}

export function getUnplayedOutcome(
  sides: SideView[],
  getNominalSets: NominalSetsLookup,
): FixtureOutcome {
  const present = sides.filter((side) => !isBye(side));
  if (present.length < 2) {
    return { state: 'bye', score: null, winner: present[0] ? sides.indexOf(present[0]) : null };
  }
  const teams = listKnownTeams(sides);
  if (teams.length < present.length) return { state: 'waiting', score: null, winner: null };
  return teams.filter(({ withdrawnAt }) => !withdrawnAt).length < 2
    ? getWalkoverOutcome(sides, getNominalSets)
    : { state: 'ready', score: null, winner: null };
}
