import { dequal } from 'dequal';
import type { Source } from '@/core/schemas/fixture';
import type { Tournament } from '@/core/schemas/tournament';
import { addTo, groupBy } from '../lists';
import { listFixtures, mapFixtures, omitUndefined } from '../record';
import { getSourceKey, getTableKey } from '../sources';
import { compareByTimeAndCourt, isUnplayed } from '../view/queries';
import { resolveTournament } from '../view/resolve';
import { toSource } from '../view/sides';
import type { FixtureView, SideView, SummaryLookup, TournamentView } from '../view/types';
import { findDutyCandidates, isIdle, type DutyCandidate } from './dutyCandidates';
import { overlaps } from './occupiedSlots';
import { getPeriod } from './periods';
import { listUsualOrders } from './usualOrders';

/** The source key of the loser of `fixture`, or of the team that lost it. */
function getLoserKey({ id: fixtureId, sides, winner }: FixtureView): string {
  const loser = winner === null ? undefined : sides[1 - winner];
  return getSourceKey(loser ?? { kind: 'loser', fixtureId });
}

/**
 * By fixture id, the key of the customary duty team: that of a group's usual order if the group
 * plays in that order on one court, or in a bracket the loser of the court's previous match.
 */
function findCustomaryKeys(tournament: Tournament, placed: FixtureView[]): Map<string, string> {
  const keys = new Map<string, string>();
  for (const courtFixtures of groupBy(placed, ({ court }) => court).values()) {
    courtFixtures.forEach((fixture, index) => {
      const previous = courtFixtures[index - 1];
      if (previous && fixture.group === undefined) keys.set(fixture.id, getLoserKey(previous));
    });
  }
  const placedById = new Map(placed.map((fixture) => [fixture.id, fixture]));
  for (const order of listUsualOrders(tournament)) {
    const fixtures = order.flatMap(({ fixtureId }) => placedById.get(fixtureId) ?? []);
    const isFollowed = fixtures.every((fixture, index) => {
      const previous = fixtures[index - 1] ?? fixture;
      return previous.court === fixture.court && compareByTimeAndCourt(previous, fixture) <= 0;
    });
    if (fixtures.length < order.length || !isFollowed) continue;
    for (const { fixtureId, duty } of order) keys.set(fixtureId, getSourceKey(duty));
  }
  return keys;
}

/** The time between `start` and the candidate's nearest match on `court`. */
const getCourtDistance = ({ slots }: DutyCandidate, court: number | null, start: number) =>
  slots.reduce(
    (nearest, slot) =>
      slot.court === court ? Math.min(nearest, Math.abs(slot.start - start)) : nearest,
    Number.MAX_SAFE_INTEGER,
  );

/** The idle one of `candidates` with the fewest duties, and among those the one that plays nearest on that court. */
function chooseCandidate(
  fixture: FixtureView,
  candidates: DutyCandidate[] = [],
): DutyCandidate | undefined {
  const period = getPeriod(fixture);
  let best: DutyCandidate | undefined;
  let bestDistance = Infinity;
  for (const candidate of candidates) {
    if ((best && candidate.dutyCount > best.dutyCount) || !isIdle(candidate, period)) continue;
    const distance = getCourtDistance(candidate, fixture.court, period.start);
    if (candidate.dutyCount !== best?.dutyCount || distance < bestDistance)
      [best, bestDistance] = [candidate, distance];
  }
  return best;
}

/** By fixture id, the duty of each unplayed fixture for which the organizer chose none. */
function chooseDuties(
  tournament: Tournament,
  view: TournamentView,
  afresh: boolean,
): Map<string, Source> {
  const candidates = findDutyCandidates(tournament, view);
  const byDivision = groupBy([...candidates.values()], ({ divisionId }) => divisionId);
  const chosen = new Map<FixtureView, DutyCandidate>();
  const byTable = new Map<string, DutyCandidate[]>();
  for (const candidate of candidates.values())
    for (const key of candidate.tableKeys) addTo(byTable, key, candidate);
  const findBest = (fixture: FixtureView) =>
    chooseCandidate(fixture, byTable.get(getTableKey(fixture))) ??
    chooseCandidate(fixture, byDivision.get(fixture.divisionId));
  const findCurrent = ({ duty }: FixtureView) =>
    duty ? candidates.get(getSourceKey(duty)) : undefined;

  function addDuty(fixture: FixtureView, candidate: DutyCandidate) {
    candidate.occupied.add(getPeriod(fixture));
    candidate.dutyCount += 1;
  }
  function tryAssign(fixture: FixtureView, candidate?: DutyCandidate) {
    if (chosen.has(fixture) || candidate?.divisionId !== fixture.divisionId) return;
    if (!isIdle(candidate, getPeriod(fixture))) return;
    addDuty(fixture, candidate);
    chosen.set(fixture, candidate);
  }
  /** Passes the duty of `fixture` to a team that has at least two duties fewer. */
  function tryRebalance(fixture: FixtureView): boolean {
    const [holder, successor] = [chosen.get(fixture), findBest(fixture)];
    if (!holder || !successor || successor.dutyCount > holder.dutyCount - 2) return false;
    const tableKey = getTableKey(fixture);
    if (holder.tableKeys.has(tableKey) && !successor.tableKeys.has(tableKey)) return false;
    holder.occupied.remove(getPeriod(fixture));
    holder.dutyCount -= 1;
    chosen.delete(fixture);
    tryAssign(fixture, successor);
    return true;
  }

  const pinnedIds = new Set(
    listFixtures(tournament).flatMap(({ id, isDutyPinned }) => (isDutyPinned ? id : [])),
  );
  const placed = view.fixtures.filter(({ time }) => time);
  const isOpen = (fixture: FixtureView) => isUnplayed(fixture) && !pinnedIds.has(fixture.id);
  for (const fixture of placed.filter((each) => !isOpen(each))) {
    const holder = findCurrent(fixture);
    if (holder) addDuty(fixture, holder);
  }
  if (!afresh)
    for (const fixture of placed.filter(isOpen)) tryAssign(fixture, findCurrent(fixture));

  const customaryKeys = findCustomaryKeys(tournament, placed);
  for (const fixture of placed.filter(isOpen))
    tryAssign(fixture, candidates.get(customaryKeys.get(fixture.id) ?? ''));

  const remaining = placed.filter((fixture) => isOpen(fixture) && !chosen.has(fixture));
  for (const fixture of remaining) tryAssign(fixture, findBest(fixture));
  while (remaining.filter(tryRebalance).length > 0);
  return new Map([...chosen].map(([{ id }, { side }]) => [id, toSource(side)]));
}

/**
 * Gives each unplayed fixture a duty team that is certain to be idle, or none if there is no such
 * team. A duty that still holds is kept, unless `afresh` is set. With duty off, it removes them all.
 */
export function assignDuties(
  tournament: Tournament,
  getSummary: SummaryLookup,
  { afresh = false } = {},
): Tournament {
  if (!tournament.planning.hasDuty) {
    const hasDuties = listFixtures(tournament).some(
      ({ duty, isDutyPinned }) => duty ?? isDutyPinned,
    );
    return hasDuties
      ? mapFixtures(tournament, ({ duty, isDutyPinned, ...fixture }) => fixture)
      : tournament;
  }
  const duties = chooseDuties(tournament, resolveTournament(tournament, getSummary), afresh);
  return mapFixtures(tournament, (fixture) => {
    const duty = duties.get(fixture.id);
    if (fixture.isDutyPinned || getSummary(fixture.matchId) || dequal(duty, fixture.duty))
      return fixture;
    return omitUndefined({ ...fixture, duty });
  });
}

/** The teams and sources that are idle during `fixture`, for the organizer to choose from. */
export function listDutyChoices(
  tournament: Tournament,
  view: TournamentView,
  fixture: FixtureView,
): SideView[] {
  const period = getPeriod(fixture);
  const onDutyKeys = view.fixtures.flatMap((other) =>
    other.duty && other !== fixture && overlaps(getPeriod(other), period)
      ? getSourceKey(other.duty)
      : [],
  );
  return [...findDutyCandidates(tournament, view)]
    .filter(
      ([key, candidate]) =>
        candidate.divisionId === fixture.divisionId &&
        !onDutyKeys.includes(key) &&
        isIdle(candidate, period),
    )
    .map(([, { side }]) => side);
}
