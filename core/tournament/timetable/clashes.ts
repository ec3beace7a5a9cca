import { millisecondsInMinute } from 'date-fns/constants';
import type { Tournament } from '@/core/schemas/tournament';
import { addTo } from '../lists';
import { listOpenCourts } from '../record';
import { isSettled, isUnplayed, listKnownTeams, listTeamsToPlay } from '../view/queries';
import type { FixtureView, TournamentView } from '../view/types';
import { listAwaitedKeys, listOwnKeys } from './dependencies';
import type { Period } from './occupiedSlots';
import {
  getUnavailableSlots,
  isPlayedInAdvance,
  listSlotHolders,
  toBooking,
  type Booking,
} from './periods';

/** `number` is the other match's. */
export type Clash =
  | { kind: 'court' | 'order'; number: number }
  | { kind: 'team' | 'rest' | 'duty'; number: number; team: string }
  | { kind: 'unavailable'; team: string }
  | { kind: 'noCourt' };

type FixtureClash = [FixtureView, Clash];

const getGap = (earlier: Period, later: Period) => later.start - earlier.end;

/** Returns a function that gives the last booking to end of those that it was given for a key before. */
function createLatestTracker() {
  const latestByKey = new Map<string | number | null, Booking>();
  return (key: string | number | null, booking?: Booking) => {
    const latest = latestByKey.get(key);
    if (booking && !(latest && latest.end > booking.end)) latestByKey.set(key, booking);
    return latest;
  };
}

/** A court or a team in two of `bookings` at once, or a team without its rest. `bookings` are sorted by time. */
function* listOverlaps(bookings: Booking[], rest: number): Generator<FixtureClash> {
  const [trackMatch, trackEngagement] = [createLatestTracker(), createLatestTracker()];
  for (const booking of bookings) {
    const { fixture } = booking;
    const toPair = (other: Booking, describe: (number: number) => Clash): FixtureClash[] => [
      [fixture, describe(other.fixture.number ?? 0)],
      [other.fixture, describe(fixture.number ?? 0)],
    ];
    const onCourt = trackMatch(fixture.court, booking);
    if (onCourt && getGap(onCourt, booking) < 0)
      yield* toPair(onCourt, (number) => ({ kind: 'court', number }));

    const players = listTeamsToPlay(fixture);
    for (const engaged of fixture.duty
      ? [...players, ...listKnownTeams([fixture.duty])]
      : players) {
      const team = engaged.name;
      const lastMatch = players.includes(engaged) ? trackMatch(engaged.id, booking) : undefined;
      const lastEngagement = trackEngagement(engaged.id, booking);
      if (lastMatch && lastMatch !== booking && getGap(lastMatch, booking) < rest) {
        const kind = getGap(lastMatch, booking) < 0 ? 'team' : 'rest';
        yield* toPair(lastMatch, (number) => ({ kind, number, team }));
      } else if (lastEngagement && getGap(lastEngagement, booking) < 0) {
        yield* toPair(lastEngagement, (number) => ({ kind: 'duty', number, team }));
      }
    }
  }
}

/** A fixture that starts before the end of one whose result it needs. */
function listOrderClashes(bookings: Booking[]): FixtureClash[] {
  const waiting = bookings.filter(({ fixture }) => fixture.state === 'waiting');
  const trackLatest = createLatestTracker();
  for (const booking of waiting.length > 0 ? bookings : []) {
    for (const key of listOwnKeys(booking.fixture)) trackLatest(key, booking);
  }
  return waiting.flatMap((booking) =>
    listAwaitedKeys(booking.fixture)
      .flatMap((key) => trackLatest(key) ?? [])
      .filter((prerequisite) => getGap(prerequisite, booking) < 0)
      .map(({ fixture }): FixtureClash => [
        booking.fixture,
        { kind: 'order', number: fixture.number ?? 0 },
      ]),
  );
}

/** Returns the clashes by fixture id. A fixture that is settled, unplaced or played in advance has none. */
export function findClashes(tournament: Tournament, view: TournamentView): Map<string, Clash[]> {
  const inProgress = new Set(
    listSlotHolders(view.fixtures).filter(
      (fixture) => !isSettled(fixture) && !isPlayedInAdvance(fixture),
    ),
  );
  const bookings = view.fixtures
    .filter((fixture) => fixture.time && (isUnplayed(fixture) || inProgress.has(fixture)))
    .map(toBooking);
  const rest = tournament.planning.restMinutes * millisecondsInMinute;
  const clashes = new Map<string, Clash[]>();
  for (const [{ id }, clash] of [...listOverlaps(bookings, rest), ...listOrderClashes(bookings)])
    addTo(clashes, id, clash);

  const openCourts = new Set<number | null>(listOpenCourts(tournament).map(({ number }) => number));
  const unavailableSlots = getUnavailableSlots(tournament);
  for (const booking of bookings) {
    const { fixture } = booking;
    if (!isUnplayed(fixture)) continue;
    if (!openCourts.has(fixture.court)) addTo(clashes, fixture.id, { kind: 'noCourt' });
    for (const { id, name } of listTeamsToPlay(fixture)) {
      const isUnavailable = unavailableSlots.get(id)?.isFree(booking) === false;
      if (isUnavailable) addTo(clashes, fixture.id, { kind: 'unavailable', team: name });
    }
  }
  return clashes;
}
