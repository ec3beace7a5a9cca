import { err, ok } from '@/core/result';
import type { Stage } from '@/core/schemas/stage';
import type { Division } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { hasBegun, isSettled, listKnownTeams } from '../view/queries';
import type { FixtureView, TournamentView } from '../view/types';
import type { TournamentResult } from '../violation';
import { getLastPairedRound } from './swiss';
import { pairSwiss, type Contender } from './swissPairing';

export interface SwissStatus {
  stageId: string;
  lastPairedRound: number;
  /** The next round, once every match before it is settled. */
  roundToPair: number | null;
  /** Whether `lastPairedRound` is a later round in which no match has begun. */
  canUnpair: boolean;
  /** Whether that round can be paired again, and a result or the field has changed since. */
  isStale: boolean;
}

const listEarlierFixtures = ({ fixtures }: TournamentView, stage: Stage, round: number) =>
  fixtures.filter((fixture) => fixture.stageId === stage.id && fixture.round < round);

/** The teams of `division` that are still in, with their records in `fixtures`, in seeding order. */
function listContenders({ teams }: Division, fixtures: FixtureView[]): Contender[] {
  const contenders = new Map<string, Contender>();
  for (const { id, withdrawnAt } of teams) {
    if (!withdrawnAt) contenders.set(id, { id, wins: 0, opponents: new Set(), hadBye: false });
  }
  for (const { sides, state, score, winner } of fixtures) {
    sides.forEach((side, index) => {
      const contender = side.kind === 'team' && contenders.get(side.team.id);
      if (!contender) return;
      for (const { id } of listKnownTeams(sides)) contender.opponents.add(id);
      contender.wins += score?.ending === 'draw' ? 0.5 : Number(index === winner);
      contender.hadBye ||= state === 'bye';
    });
  }
  return [...contenders.values()];
}

/** Changes when a team's record changes, or a team joins or leaves. */
const getPairingBasis = (contenders: Contender[]) => contenders.map(({ wins }) => wins).join(' ');

/** Null unless `division` has a Swiss stage that is drawn. */
export function getSwissStatus(division: Division, view: TournamentView): SwissStatus | null {
  const [stage] = division.stages;
  if (stage.kind !== 'swiss' || stage.fixtures.length === 0) return null;

  const lastPairedRound = getLastPairedRound(stage);
  const paired = listEarlierFixtures(view, stage, lastPairedRound + 1);
  const hasNextRound = view.fixtures.some(
    (fixture) =>
      fixture.stageId === stage.id && fixture.round > lastPairedRound && !isSettled(fixture),
  );
  const canUnpair =
    lastPairedRound > 1 &&
    !paired.some((fixture) => fixture.round === lastPairedRound && hasBegun(fixture));
  const basis = getPairingBasis(
    listContenders(division, listEarlierFixtures(view, stage, lastPairedRound)),
  );
  return {
    stageId: stage.id,
    lastPairedRound,
    roundToPair: hasNextRound && paired.every(isSettled) ? lastPairedRound + 1 : null,
    canUnpair,
    isStale: canUnpair && basis !== (stage.pairingBasis ?? basis),
  };
}

/** Puts first the pairs whose teams finished first. `fixtures` are sorted by time. */
function sortByRest(pairs: Contender[][], fixtures: FixtureView[]): Contender[][] {
  const lastIndexes = new Map<string, number>();
  fixtures.forEach(({ sides, time }, index) => {
    if (time) listKnownTeams(sides).forEach(({ id }) => lastIndexes.set(id, index));
  });
  const getLastIndex = (pair: Contender[]) =>
    Math.max(...pair.map(({ id }) => lastIndexes.get(id) ?? 0));
  return [...pairs].sort((a, b) => getLastIndex(a) - getLastIndex(b));
}

/**
 * The command that pairs `round` of the Swiss stage of `division`, or pairs it again. It carries
 * the pairs, so that a result that is mended later does not change them on replay.
 */
export function proposePairing(
  division: Division,
  view: TournamentView,
  round: number,
): TournamentResult<TournamentEdit> {
  const [stage] = division.stages;
  const earlier = listEarlierFixtures(view, stage, round);
  if (!earlier.every(isSettled)) return err({ code: 'roundUnfinished' });

  const contenders = listContenders(division, earlier);
  const lines = view.tables.find(({ stageId }) => stageId === stage.id)?.lines ?? [];
  const places = new Map(lines.map(({ team, place }) => [team.id, place]));
  const getPlace = ({ id }: Contender) => places.get(id) ?? 0;
  const pairing = pairSwiss(
    [...contenders].sort((a, b) => b.wins - a.wins || getPlace(a) - getPlace(b)),
  );
  if (!pairing) return err({ code: 'noPairing' });

  const pairs = sortByRest(pairing.pairs, earlier).map((pair) => pair.map(({ id }) => id));
  if (pairing.bye) pairs.push([pairing.bye.id]);
  return ok({
    type: 'pairRound',
    stageId: stage.id,
    round,
    pairs,
    basis: getPairingBasis(contenders),
  });
}
