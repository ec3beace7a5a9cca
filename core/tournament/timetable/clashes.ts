import { millisecondsInMinute } from 'date-fns/constants';
import type { Tournament } from '@/core/schemas/tournament';
import { addTo } from '../lists';
import { listOpenCourts } from '../record';
import { isSettled, isUnplayed, listKnownTeams, listTeamsToPlay } from '../view/queries';
import type { FixtureView, TournamentView } from '../view/types';
import { listAwaitedKeys, listOwnKeys } from './dependencies';
import { getPeriod, getUnavailableSlots, isPlayedInAdvance, listSlotHolders } from './periods';

/** `number` is the other match's. */
export type Clash =
  | { kind: 'court' | 'order'; number: number }
  | { kind: 'team' | 'rest' | 'duty'; number: number; team: string }
  | { kind: 'unavailable'; team: string }
  | { kind: 'noCourt' };

type FixtureClash = [FixtureView, Clash];

const getGap = (earlier: FixtureView, later: FixtureView) =>
  getPeriod(later).start - getPeriod(earlier).end;

/** Returns a function that gives the last fixture to end of those that it was given for a key before. */
function createLatestTracker() {
  const latestByKey = new Map<string | number | null, FixtureView>();
  return (key: string | number | null, fixture?: FixtureView) => {
    const latest = latestByKey.get(key);
    if (fixture && !(latest && getPeriod(latest).end > getPeriod(fixture).end))
      latestByKey.set(key, fixture);
    return latest;
  };
}

/** A court or a team in two of `fixtures` at once, or a team without its rest. `fixtures` are sorted by time. */
function* listOverlaps(fixtures: FixtureView[], rest: number): Generator<FixtureClash> {
  const [trackMatch, trackEngagement] = [createLatestTracker(), createLatestTracker()];
  for (const fixture of fixtures) {
    const toPair = (other: FixtureView, describe: (number: number) => Clash): FixtureClash[] => [
      [fixture, describe(other.number ?? 0)],
      [other, describe(fixture.number ?? 0)],
    ];
    const onCourt = trackMatch(fixture.court, fixture);
    if (onCourt && getGap(onCourt, fixture) < 0)
      yield* toPair(onCourt, (number) => ({ kind: 'court', number }));

    const players = listTeamsToPlay(fixture);
    for (const engaged of [...players, ...listKnownTeams(fixture.duty ? [fixture.duty] : [])]) {
      const team = engaged.name;
      const lastMatch = players.includes(engaged) ? trackMatch(engaged.id, fixture) : undefined;
      const lastEngagement = trackEngagement(engaged.id, fixture);
      if (lastMatch && lastMatch !== fixture && getGap(lastMatch, fixture) < rest) {
        const kind = getGap(lastMatch, fixture) < 0 ? 'team' : 'rest';
        yield* toPair(lastMatch, (number) => ({ kind, number, team }));
      } else if (lastEngagement && getGap(lastEngagement, fixture) < 0) {
        yield* toPair(lastEngagement, (number) => ({ kind: 'duty', number, team }));
      }
    }
  }
}

/** A fixture that starts before the end of one whose result it needs. */
function listOrderClashes(fixtures: FixtureView[]): FixtureClash[] {
  const waiting = fixtures.filter(({ state }) => state === 'waiting');
  const trackLatest = createLatestTracker();
  for (const fixture of waiting.length > 0 ? fixtures : []) {
    for (const key of listOwnKeys(fixture)) trackLatest(key, fixture);
  }
  return waiting.flatMap((fixture) =>
    listAwaitedKeys(fixture)
      .flatMap((key) => trackLatest(key) ?? [])
      .filter((prerequisite) => getGap(prerequisite, fixture) < 0)
      .map(({ number }): FixtureClash => [fixture, { kind: 'order', number: number ?? 0 }]),
  );
}

/** Returns the clashes by fixture id. A fixture that is settled, unplaced or played in advance has none. */
export function findClashes(tournament: Tournament, view: TournamentView): Map<string, Clash[]> {
  const inProgress = new Set(
    listSlotHolders(view.fixtures).filter(
      (fixture) => !isSettled(fixture) && !isPlayedInAdvance(fixture),
    ),
  );
  const fixtures = view.fixtures.filter(
    (fixture) => fixture.time && (isUnplayed(fixture) || inProgress.has(fixture)),
  );
  const rest = tournament.planning.restMinutes * millisecondsInMinute;
  const clashes = new Map<string, Clash[]>();
  for (const [{ id }, clash] of [...listOverlaps(fixtures, rest), ...listOrderClashes(fixtures)])
    addTo(clashes, id, clash);

  const openCourts = new Set<number | null>(listOpenCourts(tournament).map(({ number }) => number));
  const unavailableSlots = getUnavailableSlots(tournament);
  for (const fixture of fixtures.filter(isUnplayed)) {
    if (!openCourts.has(fixture.court)) addTo(clashes, fixture.id, { kind: 'noCourt' });
    for (const { id, name } of listTeamsToPlay(fixture)) {
      const isUnavailable = unavailableSlots.get(id)?.isFree(getPeriod(fixture)) === false;
      if (isUnavailable) addTo(clashes, fixture.id, { kind: 'unavailable', team: name });
    }
  }
  return clashes;
}
