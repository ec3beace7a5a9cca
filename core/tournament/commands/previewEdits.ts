import { dequal } from 'dequal';
import { ok } from '@/core/result';
import type { Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { getSourceKey, getTableKey } from '../sources';
import type { PlanContext } from '../timetable/plan';
import { getFinishTime, isContest, isUnplaced, isUnplayed, isWalkover } from '../view/queries';
import { resolveTournament } from '../view/resolve';
import type { FixtureView, GroupTable, TournamentView } from '../view/types';
import type { TournamentResult } from '../violation';
import { applyCommand } from './applyCommand';

export interface Change<T> {
  before: T;
  after: T;
}

/** What edits change, for the organizer to read before they are applied. */
export interface TournamentChanges {
  added: FixtureView[];
  /** Unplayed matches that are no longer needed. */
  removed: FixtureView[];
  /** Begun matches that would stop counting. */
  discarded: FixtureView[];
  /** Unplayed matches with another court or time. */
  moved: Change<FixtureView>[];
  /** Unplayed matches with other sides. */
  redrawn: Change<FixtureView>[];
  /** Matches that become walkovers. */
  walkovers: FixtureView[];
  /** Matches that do not fit the play windows, and did before or are new. */
  unplaced: FixtureView[];
  /** Tables of the same teams in another order. */
  reordered: Change<GroupTable>[];
  finish: Change<string | null>;
}

export interface EditPreview {
  /** The edits to dispatch. Each lists the begun matches that it discards. */
  edits: TournamentEdit[];
  tournament: Tournament;
  view: TournamentView;
  changes: TournamentChanges;
}

export const hasChanges = ({ finish, ...lists }: TournamentChanges) =>
  finish.before !== finish.after || Object.values(lists).some(({ length }) => length > 0);

const listSideKeys = ({ sides }: FixtureView) => sides.map(getSourceKey).sort();
const listRankedIds = ({ lines }: GroupTable) => lines.map(({ team }) => team.id);

/** Pairs the contests of two views by id, and the rest by stage and number, as after a swap of teams. */
function pairFixtures(before: TournamentView, after: TournamentView) {
  const [previous, next] = [
    new Set(before.fixtures.filter(isContest)),
    new Set(after.fixtures.filter(isContest)),
  ];
  const pairs: Change<FixtureView>[] = [];
  for (const getKey of [
    ({ id }: FixtureView) => id,
    ({ stageId, number }: FixtureView) => `${stageId}/${number}`,
  ]) {
    const previousByKey = new Map([...previous].map((fixture) => [getKey(fixture), fixture]));
    for (const fixture of next) {
      const counterpart = previousByKey.get(getKey(fixture));
      if (!counterpart) continue;
      pairs.push({ before: counterpart, after: fixture });
      previous.delete(counterpart);
      next.delete(fixture);
    }
  }
  return { pairs, onlyBefore: [...previous], onlyAfter: [...next] };
}

function listReorderedTables(before: TournamentView, after: TournamentView): Change<GroupTable>[] {
  const previousByKey = new Map(before.tables.map((table) => [getTableKey(table), table]));
  return after.tables.flatMap((table) => {
    const previous = previousByKey.get(getTableKey(table));
    if (!previous || table.lines.every(({ played }) => played === 0)) return [];
    const [previousIds, nextIds] = [listRankedIds(previous), listRankedIds(table)];
    const isReordered =
      !dequal(previousIds, nextIds) && dequal(new Set(previousIds), new Set(nextIds));
    return isReordered ? { before: previous, after: table } : [];
  });
}

function describeChanges(
  before: TournamentView,
  after: TournamentView,
  discardedIds: Set<string>,
): TournamentChanges {
  const { pairs, onlyBefore, onlyAfter } = pairFixtures(before, after);
  const unplayedPairs = pairs.filter((pair) => isUnplayed(pair.before) && isUnplayed(pair.after));
  const reinstated = pairs.filter((pair) => isWalkover(pair.before) && isUnplayed(pair.after));
  const wereUnplaced = new Set(
    pairs.filter((pair) => isUnplaced(pair.before)).map((pair) => pair.after),
  );
  return {
    added: [...onlyAfter.filter(isUnplayed), ...reinstated.map((pair) => pair.after)],
    removed: onlyBefore.filter(isUnplayed),
    discarded: before.fixtures.filter(({ matchId }) => discardedIds.has(matchId)),
    moved: unplayedPairs.filter(
      (pair) =>
        pair.after.time &&
        (pair.before.time !== pair.after.time || pair.before.court !== pair.after.court),
    ),
    redrawn: unplayedPairs.filter(
      (pair) => !dequal(listSideKeys(pair.before), listSideKeys(pair.after)),
    ),
    walkovers: pairs
      .filter((pair) => !isWalkover(pair.before) && isWalkover(pair.after))
      .map((pair) => pair.after),
    unplaced: after.fixtures.filter((fixture) => isUnplaced(fixture) && !wereUnplaced.has(fixture)),
    reordered: listReorderedTables(before, after),
    finish: { before: getFinishTime(before.fixtures), after: getFinishTime(after.fixtures) },
  };
}

/**
 * What `edits` would do to `stored`. An edit that needs begun matches to be discarded is given their
 * ids, so the caller must have the organizer confirm `changes.discarded` before it dispatches them.
 */
export function previewEdits(
  stored: Tournament,
  edits: readonly TournamentEdit[],
  { at, getSummary }: PlanContext,
): TournamentResult<EditPreview> {
  let tournament = stored;
  const confirmedEdits: TournamentEdit[] = [];
  for (let edit of edits) {
    let result = applyCommand(tournament, { ...edit, at }, getSummary);
    while (!result.ok && result.error.code === 'wouldDiscard') {
      edit = { ...edit, discards: [...(edit.discards ?? []), ...result.error.matchIds] };
      result = applyCommand(tournament, { ...edit, at }, getSummary);
    }
    if (!result.ok) return result;
    tournament = result.value;
    confirmedEdits.push(edit);
  }
  const view = resolveTournament(tournament, getSummary);
  const discardedIds = new Set(confirmedEdits.flatMap(({ discards }) => discards ?? []));
  const changes = describeChanges(resolveTournament(stored, getSummary), view, discardedIds);
  return ok({ edits: confirmedEdits, tournament, view, changes });
}
