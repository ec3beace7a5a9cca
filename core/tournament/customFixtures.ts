import { dequal } from 'dequal';
import { err, ok } from '@/core/result';
import {
  MAX_FIXTURES,
  type Fixture,
  type Source,
  type Tournament,
} from '@/core/schemas/tournament';
import { slotTimes } from './clock';
import { awaitedBy, dependentsOf, inDependencyOrder, type Milestone } from './dependencies';
import { refusalIfBegun, refusalToChange } from './guards';
import { type Decision, type TournamentRefusal } from './refusal';
import { fixturesOf, withFixtures } from './schedule';
import type { TournamentView } from './types';

export interface CustomFixture {
  /** Random, so that fixtures added on two devices both survive a merge. */
  id: string;
  sides: Source[];
  court: number | null;
  time: string;
  isFinal: boolean;
}

const hasSide = ({ sides }: Fixture, side?: Source) => sides.some((other) => dequal(other, side));

/** The first free court in the schedule's last slot if `sides` can play then, or else in the next. */
export function blankFixture(tournament: Tournament, id: string, sides: Source[] = []) {
  const fixtures = fixturesOf(tournament);
  const latest = fixtures.reduce((last, { time }) => (time && time > last ? time : last), '');
  const slot = fixtures.filter(({ time }) => time === latest);
  const free = tournament.courts.find((court) => slot.every((other) => other.court !== court.id));
  const isEngaged = sides.some((side) =>
    slot.some(
      (other) => hasSide(other, side) || ('fixtureId' in side && side.fixtureId === other.id),
    ),
  );
  if (latest && free && !isEngaged) return { id, court: free.id, time: latest };

  const times = slotTimes(tournament);
  let time = times.next().value;
  while (time <= latest) time = times.next().value;
  return { id, court: tournament.courts[0]?.id ?? null, time };
}

/** The final stands apart from the table. */
const asFinal = (
  { id, sides, court, time }: Omit<Fixture, 'stage' | 'round'>,
  isFinal: boolean,
): Fixture =>
  isFinal
    ? { id, sides, court, time, round: 1, stage: 'final', places: [1, 2] }
    : { id, sides, court, time, round: 1, stage: 'custom', group: 0 };

/** A fixture's round is the one after those of its sources. */
function withRounds(fixtures: Fixture[]): Fixture[] {
  const rounds = new Map<Milestone, number>();
  const roundOf = (id: Milestone) => rounds.get(id) ?? 0;
  for (const fixture of inDependencyOrder(fixtures)) {
    rounds.set(fixture.id, Math.max(0, ...awaitedBy(fixture).map(roundOf)) + 1);
  }
  return fixtures.map((fixture) => ({ ...fixture, round: roundOf(fixture.id) }));
}

function refusalOfSides(
  tournament: Tournament,
  { id, sides }: CustomFixture,
): TournamentRefusal | null {
  if (dequal(sides[0], sides[1])) return { code: 'sameSides' };

  const fixtures = fixturesOf(tournament);
  const later = dependentsOf(fixtures, [id]).add(id);
  const named = sides.find((side) => side.kind === 'team');
  const team = tournament.teams.find((entrant) => entrant.id === named?.teamId);
  for (const { fixtureId } of sides.filter((side) => 'fixtureId' in side)) {
    if (later.has(fixtureId)) return { code: 'circular' };
    const source = fixtures.find((fixture) => fixture.id === fixtureId);
    if (!source) return { code: 'gone' };
    if (team && hasSide(source, named)) {
      return { code: 'mayMeetItself', team: team.name };
    }
  }
  return null;
}

/** Adds the fixture, or changes the one with its id. Marking a final unmarks any other. */
export function saveCustomFixture(
  tournament: Tournament,
  view: TournamentView,
  draft: CustomFixture,
): Decision<Tournament> {
  const fixtures = fixturesOf(tournament);
  const before = fixtures.find(({ id }) => id === draft.id);
  if (tournament.schedule?.locked) return err({ code: 'locked' });
  if (!before && fixtures.length >= MAX_FIXTURES) {
    return err({ code: 'tooManyFixtures', count: fixtures.length + 1, limit: MAX_FIXTURES });
  }
  const refusal =
    !dequal(before?.sides, draft.sides) &&
    (refusalOfSides(tournament, draft) ??
      refusalIfBegun(view.fixtures.filter(({ id }) => id === draft.id)) ??
      refusalToChange(tournament, view, draft.id));
  if (refusal) return err(refusal);

  const saved = asFinal(draft, draft.isFinal);
  const others = fixtures.map((fixture) => {
    if (fixture === before) return saved;
    return draft.isFinal ? asFinal(fixture, false) : fixture;
  });
  return ok(withFixtures(tournament, withRounds(before ? others : [...others, saved])));
}

export function removeCustomFixture(
  tournament: Tournament,
  view: TournamentView,
  fixtureId: string,
): Decision<Tournament> {
  if (tournament.schedule?.locked) return err({ code: 'locked' });
  const refusal = refusalIfBegun(view.fixtures.filter(({ id }) => id === fixtureId));
  if (refusal) return err(refusal);

  const fixtures = fixturesOf(tournament);
  const dependents = dependentsOf(fixtures, [fixtureId]);
  const fed = view.fixtures.find(({ id }) => id !== fixtureId && dependents.has(id));
  if (fed) return err({ code: 'feedsAnother', number: fed.number ?? 0 });

  const kept = fixtures.filter(({ id }) => id !== fixtureId);
  return ok(withFixtures(tournament, kept));
}
