import { err, ok } from '@/core/result';
import type { Tournament } from '@/core/schemas/tournament';
import { BYE, teamSource } from './draw/sheet';
import { pairSwiss, type Contender } from './draw/swissPairing';
import { UNPAIRED } from './formats/swiss';
import { refusalIfBegun } from './guards';
import { knownTeams } from './queries';
import { type Decision } from './refusal';
import { changeFixtures } from './schedule';
import type { TournamentView } from './types';

/** The teams still in, in table order. */
function contendersOf({ tables, fixtures }: TournamentView): Contender[] {
  const field = new Map<string, Contender>();
  for (const { team, wins } of tables[0]?.lines ?? []) {
    const { id, withdrawnAt } = team;
    if (!withdrawnAt) field.set(id, { id, wins, opponents: new Set(), hadBye: false });
  }
  for (const { sides, state } of fixtures) {
    const teams = knownTeams(sides);
    for (const contender of teams.flatMap(({ id }) => field.get(id) ?? [])) {
      teams.forEach(({ id }) => contender.opponents.add(id));
      if (state === 'bye') contender.hadBye = true;
    }
  }
  return [...field.values()];
}

/** Pairs whose teams came off court first go on first. */
function byRest(pairs: Contender[][], { fixtures }: TournamentView): Contender[][] {
  const lastOn = new Map<string, number>();
  fixtures.forEach(({ sides, time }, order) => {
    if (time) knownTeams(sides).forEach(({ id }) => lastOn.set(id, order));
  });
  const freeAfter = (pair: Contender[]) => Math.max(...pair.map(({ id }) => lastOn.get(id) ?? 0));
  return [...pairs].sort((a, b) => freeAfter(a) - freeAfter(b));
}

/** Fills the round's waiting fixtures, so two devices that pair it apart write to the same ones. */
export function pairNextRound(tournament: Tournament, view: TournamentView): Decision<Tournament> {
  if (view.roundToPair === null) return err({ code: 'roundUnfinished' });
  const pairing = pairSwiss(contendersOf(view));
  if (!pairing) return err({ code: 'noPairing' });

  const drawn = byRest(pairing.pairs, view).map((pair) => pair.map(teamSource));
  if (pairing.bye) drawn.push([teamSource(pairing.bye), BYE]);
  const changes = new Map(
    view.fixtures
      .filter(({ round }) => round === view.roundToPair)
      // Withdrawals leave fixtures over.
      .map(({ id }, index) => [id, { sides: drawn[index] ?? [BYE, BYE] }]),
  );
  return ok(changeFixtures(tournament, ({ id }) => changes.get(id)));
}

/** Takes back the latest pairing, to make it afresh after a corrected result or a withdrawal. */
export function unpairLastRound(
  tournament: Tournament,
  view: TournamentView,
): Decision<Tournament> {
  const paired = view.fixtures.filter(({ sides }) => knownTeams(sides).length > 0);
  const last = Math.max(...paired.map(({ round }) => round));
  if (last < 2) return err({ code: 'firstRound' });
  const refusal = refusalIfBegun(paired.filter(({ round }) => round === last));
  if (refusal) return err(refusal);
  return ok(
    changeFixtures(
      tournament,
      ({ stage, round, time }) =>
        stage === 'swiss' && round >= last && { sides: [UNPAIRED, time ? UNPAIRED : BYE] },
    ),
  );
}

/** Ends the tournament on the rounds paired so far. */
export const dropUnpairedRounds = (tournament: Tournament) =>
  changeFixtures(
    tournament,
    ({ sides }) => sides.some(({ kind }) => kind === 'unpaired') && { sides: [BYE, BYE] },
  );
