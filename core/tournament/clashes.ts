import { millisecondsInMinute } from 'date-fns/constants';
import type { Tournament } from '@/core/schemas/tournament';
import { minutesAfter } from './clock';
import { addTo } from './lists';
import { isSettled, knownTeams } from './queries';
import { fixturesOf } from './schedule';
import { toBookings } from './timetable/bookings';
import type { FixtureView, TournamentView } from './types';

/** `number` is the other match's. */
export type Clash =
  | { kind: 'court' | 'order'; number: number }
  | { kind: 'team'; number: number; team: string }
  | { kind: 'noCourt' };

const startOf = ({ time }: Pick<FixtureView, 'time'>) => Date.parse(time ?? '');

export const overlap = ({ matchMinutes }: Tournament, one: FixtureView, other: FixtureView) =>
  Math.abs(startOf(one) - startOf(other)) < matchMinutes * millisecondsInMinute;

/** Whether the match ended, or is expected to end, before its scheduled start. */
export function isPlayedInAdvance({ time, score }: FixtureView, matchMinutes: number): boolean {
  if (!time || !score?.startedAt) return false;
  return (score.endedAt ?? minutesAfter(score.startedAt, matchMinutes)) <= time;
}

/** Returns the clashes by fixture id. A fixture that is settled or played in advance has none. */
export function findClashes(tournament: Tournament, view: TournamentView): Map<string, Clash[]> {
  const clashes = new Map<string, Clash[]>();
  const open = view.fixtures.filter(
    (fixture) => !isSettled(fixture) && !isPlayedInAdvance(fixture, tournament.matchMinutes),
  );

  // The fixtures come by time, so each need only be held against the last on its court or of its team.
  const latest = new Map<string | number, FixtureView>();
  function claim(key: string | number, fixture: FixtureView, clashWith: (number: number) => Clash) {
    const before = latest.get(key);
    latest.set(key, fixture);
    if (!before || !overlap(tournament, before, fixture)) return;
    addTo(clashes, fixture.id, clashWith(before.number ?? 0));
    addTo(clashes, before.id, clashWith(fixture.number ?? 0));
  }

  for (const fixture of open) {
    const court = tournament.courts.find(({ id }) => id === fixture.court);
    if (court) claim(court.id, fixture, (number) => ({ kind: 'court', number }));
    else addTo(clashes, fixture.id, { kind: 'noCourt' });
    for (const { id, name } of knownTeams(fixture.sides)) {
      claim(id, fixture, (number) => ({ kind: 'team', number, team: name }));
    }
  }

  const openById = new Map(open.map((fixture) => [fixture.id, fixture]));
  const gates = new Set(toBookings(fixturesOf(tournament)).flatMap(({ waitsAt }) => waitsAt));
  for (const gate of gates) {
    const [sources = [], dependents] = [gate.before, gate.after].map((bookings) =>
      bookings.flatMap(({ fixture }) => openById.get(fixture.id) ?? []),
    );
    const [last] = sources.sort((a, b) => startOf(b) - startOf(a));
    for (const fixture of new Set(dependents)) {
      if (last && (startOf(fixture) < startOf(last) || overlap(tournament, last, fixture))) {
        addTo(clashes, fixture.id, { kind: 'order', number: last.number ?? 0 });
      }
    }
  }
  return clashes;
}
