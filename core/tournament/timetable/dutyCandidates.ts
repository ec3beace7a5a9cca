import type { Tournament } from '@/core/schemas/tournament';
import { addTo, getOrCreate } from '../lists';
import { listFixtures } from '../record';
import { getSourceKey, getTableKey, listOutcomeKeys } from '../sources';
import { getAwaitedKey } from '../view/guards';
import { isSettled, sortInQualifyingOrder } from '../view/queries';
import type { FixtureView, GroupTable, SideView, TournamentView } from '../view/types';
import { listOwnKeys } from './dependencies';
import { OccupiedSlots, type Period } from './occupiedSlots';
import { getPeriod, getUnavailableSlots } from './periods';

/**
 * A team, or a source that stands for one during `lifetime`: from the result that decides it until
 * the match or table that passes it on under another name. Candidates whose lifetimes overlap are
 * therefore different teams.
 */
export interface DutyCandidate {
  side: SideView;
  divisionId: string;
  lifetime: Period;
  /** Its matches and its duties. */
  occupied: OccupiedSlots;
  /** The unavailability of each team that it can turn out to be. */
  unavailable: OccupiedSlots[];
  /** The court and start of each of its matches. */
  slots: { court: number | null; start: number }[];
  tableKeys: Set<string>;
  dutyCount: number;
}

export const isIdle = ({ lifetime, occupied, unavailable }: DutyCandidate, period: Period) =>
  lifetime.start <= period.start &&
  period.end <= lifetime.end &&
  occupied.isFree(period) &&
  unavailable.every((slots) => slots.isFree(period));

const listPlaceSides = ({ stageId, kind, group, letter, lines, pending }: GroupTable): SideView[] =>
  [...lines, ...pending].map((_, index) => ({
    kind: 'place',
    stageId,
    table: kind,
    group,
    letter,
    place: index + 1,
  }));

/** The period of a fixture that is still to be decided. It never comes if the fixture has no time. */
const getOpenPeriod = (fixture: FixtureView) =>
  getPeriod(fixture, fixture.time ? Date.parse(fixture.time) : Infinity);

/** Every team and source that could be on duty, by source key. */
export function findDutyCandidates(
  tournament: Tournament,
  view: TournamentView,
): Map<string, DutyCandidate> {
  const fixturesById = new Map(view.fixtures.map((fixture) => [fixture.id, fixture]));
  const inDependencyOrder = listFixtures(tournament).flatMap(
    ({ id }) => fixturesById.get(id) ?? [],
  );
  const openFixtures = inDependencyOrder.filter((fixture) => !isSettled(fixture));
  const openByKey = new Map<string | undefined, FixtureView[]>();
  for (const fixture of openFixtures)
    for (const key of listOwnKeys(fixture)) addTo(openByKey, key, fixture);
  const completions = new Map<string | undefined, number>();
  const getCompletion = (key: string | undefined) =>
    getOrCreate(completions, key, () =>
      (openByKey.get(key) ?? []).reduce(
        (latest, fixture) => Math.max(latest, getOpenPeriod(fixture).end),
        0,
      ),
    );

  const unavailableSlots = getUnavailableSlots(tournament);
  const candidates = new Map<string, DutyCandidate>();
  const listPlayers = ({ sides }: FixtureView) =>
    sides.flatMap((side) => candidates.get(getSourceKey(side)) ?? []);
  function addCandidate(side: SideView, divisionId: string) {
    const [key, awaitedKey] = [getSourceKey(side), getAwaitedKey(side)];
    if (candidates.has(key)) return;
    const origins =
      unavailableSlots.size > 0 ? (openByKey.get(awaitedKey) ?? []).flatMap(listPlayers) : [];
    const ownSlots = unavailableSlots.get(key);
    candidates.set(key, {
      side,
      divisionId,
      lifetime: { start: getCompletion(awaitedKey), end: Infinity },
      occupied: new OccupiedSlots(),
      unavailable: ownSlots
        ? [ownSlots]
        : [...new Set(origins.flatMap((origin) => origin.unavailable))],
      slots: [],
      tableKeys: new Set(),
      dutyCount: 0,
    });
  }
  function endLifetime(candidate: DutyCandidate | undefined, end: number) {
    if (candidate) candidate.lifetime.end = Math.min(candidate.lifetime.end, end);
  }

  for (const { id, teams } of view.divisions) {
    for (const team of teams) if (!team.withdrawnAt) addCandidate({ kind: 'team', team }, id);
  }
  for (const { id: fixtureId, number, divisionId, sides, places } of openFixtures) {
    for (const side of sides.filter(getAwaitedKey)) addCandidate(side, divisionId);
    if (places) addCandidate({ kind: 'loser', fixtureId, number: number ?? 0 }, divisionId);
  }
  const feederTables = view.tables.filter(({ advancing, complete }) => advancing > 0 && !complete);
  for (const table of feederTables)
    for (const side of listPlaceSides(table)) addCandidate(side, table.divisionId);

  const feederKeys = new Set(feederTables.map(getTableKey));
  const all = [...candidates.values()];
  for (const fixture of inDependencyOrder) {
    const [tableKey, period] = [getTableKey(fixture), getOpenPeriod(fixture)];
    const outcomes = listOutcomeKeys(fixture.id).flatMap((key) => candidates.get(key) ?? []);
    // Any team of the division can be in a match that is still to be paired.
    const isUnpaired = fixture.sides.some(({ kind }) => kind === 'undecided');
    const players = isUnpaired
      ? all.filter(({ divisionId }) => divisionId === fixture.divisionId)
      : listPlayers(fixture);
    for (const candidate of [...players, ...outcomes]) {
      if (fixture.group !== undefined) candidate.tableKeys.add(tableKey);
      if (fixture.time) {
        candidate.occupied.add(period);
        candidate.slots.push({ court: fixture.court, start: period.start });
      }
      if (feederKeys.has(tableKey)) endLifetime(candidate, getCompletion(tableKey));
    }
    if (outcomes.length > 0) for (const player of players) endLifetime(player, period.start);
  }

  // Once its stage is complete, a place that is compared across groups goes by its rank there.
  for (const { side } of all) {
    if (side.kind !== 'best') continue;
    for (const table of view.tables.filter(({ stageId }) => stageId === side.stageId)) {
      const placeSide = listPlaceSides(table)[side.place - 1];
      const key = table.complete
        ? sortInQualifyingOrder(table)[side.place - 1]?.team.id
        : placeSide && getSourceKey(placeSide);
      endLifetime(candidates.get(key ?? ''), getCompletion(side.stageId));
    }
  }
  return candidates;
}
