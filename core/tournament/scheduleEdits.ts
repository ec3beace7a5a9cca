import { err, ok } from '@/core/result';
import type { Court, Tournament } from '@/core/schemas/tournament';
import { overlap } from './clashes';
import { minutesAfter } from './clock';
import { getCourtStatus, isInPlay, isSettled, upcomingFixtures } from './queries';
import { type Decision } from './refusal';
import { changeFixtures } from './schedule';
import type { TournamentView } from './types';

export function setLocked(tournament: Tournament, locked: boolean): Tournament {
  const { schedule } = tournament;
  return { ...tournament, schedule: schedule && { ...schedule, locked } };
}

/** A clash is allowed, since the next edit may clear it: `findClashes` shows it meanwhile. */
export function placeFixture(
  tournament: Tournament,
  fixtureId: string,
  to: { time?: string; court?: number },
): Decision<Tournament> {
  if (tournament.schedule?.locked) return err({ code: 'locked' });
  return ok(
    changeFixtures(
      tournament,
      ({ id, time, court }) =>
        id === fixtureId && { time: to.time ?? time, court: to.court ?? court },
    ),
  );
}

/** For a day that runs late, or early. The lock does not stand in its way. */
export function shiftUnplayed(tournament: Tournament, view: TournamentView, minutes: number) {
  const unplayed = new Set(upcomingFixtures(view.fixtures).map(({ id }) => id));
  return changeFixtures(
    tournament,
    ({ id, time }) => unplayed.has(id) && { time: time && minutesAfter(time, minutes) },
  );
}

/** The other courts with nothing on at the fixture's time. */
export function freeCourts(
  tournament: Tournament,
  view: TournamentView,
  fixtureId: string,
): Court[] {
  const fixture = view.fixtures.find(({ id }) => id === fixtureId);
  if (!fixture || isSettled(fixture)) return [];

  // A match that overruns its slot holds its court against any fixture that is due.
  const { live, next } = getCourtStatus(view.fixtures, fixture.court ?? 0);
  const isDue = fixture === live || fixture === next;
  const rivals = view.fixtures.filter(
    (other) =>
      !isSettled(other) && (overlap(tournament, fixture, other) || (isDue && isInPlay(other))),
  );
  return tournament.courts.filter(({ id }) => !rivals.some(({ court }) => court === id));
}

/** Like a shift, it works on a locked schedule. */
export function moveToCourt(
  tournament: Tournament,
  view: TournamentView,
  fixtureId: string,
  court: number,
): Decision<Tournament> {
  return freeCourts(tournament, view, fixtureId).some(({ id }) => id === court)
    ? ok(changeFixtures(tournament, ({ id }) => id === fixtureId && { court }))
    : err({ code: 'courtBusy' });
}
