import { dequal } from 'dequal';
import { contestedSeqs } from '@/core/log/conflict';
import { getResultFields } from '@/core/log/resultFields';
import { summarize } from '@/core/log/summary';
import type { MatchLog } from '@/core/schemas/event';
import type { Fixture } from '@/core/schemas/fixture';
import type { MatchSummary } from '@/core/schemas/match';
import type { PassTarget } from '@/core/schemas/pass';
import type { Tournament } from '@/core/schemas/tournament';
import { groupBy } from './lists';
import { listFixtures } from './record';
import { listTeamIds } from './sources';
import { listKnownTeams } from './view/queries';
import { resolveTournament } from './view/resolve';
import type { SideView, SummaryLookup } from './view/types';

/** Whether other results decide who plays in `fixture`. */
const dependsOnResults = ({ sides, acceptedTeamIds }: Fixture) =>
  !acceptedTeamIds && sides.some(({ kind }) => kind !== 'team');

function indexFixtures(fixtures: Fixture[]) {
  return {
    all: fixtures,
    dependent: fixtures.filter(dependsOnResults),
    byCourt: groupBy(fixtures, ({ court }) => court),
    byMatchId: new Map(fixtures.map((fixture) => [fixture.matchId, fixture])),
  };
}

const fixtureIndexes = new WeakMap<Tournament, ReturnType<typeof indexFixtures>>();

function getFixtureIndex(tournament: Tournament) {
  const index = fixtureIndexes.get(tournament) ?? indexFixtures(listFixtures(tournament));
  fixtureIndexes.set(tournament, index);
  return index;
}

export type PassCoverage = ReturnType<typeof createPassCoverage>;

/**
 * Which matches each pass covers, for the server and the app alike. It resolves the tournament at
 * most once, and only for a fixture that depends on results, so create another after a result.
 */
export function createPassCoverage(tournament: Tournament, getSummary: SummaryLookup) {
  const fixtures = getFixtureIndex(tournament);
  let sidesByFixtureId: Map<string, SideView[]> | undefined;

  /** The ids of the teams that are known to play in `fixture`. */
  function listPlayingTeamIds(fixture: Fixture) {
    if (!dependsOnResults(fixture)) return fixture.acceptedTeamIds ?? listTeamIds(fixture.sides);
    sidesByFixtureId ??= new Map(
      resolveTournament(tournament, getSummary).fixtures.map(({ id, sides }) => [id, sides]),
    );
    return listKnownTeams(sidesByFixtureId.get(fixture.id) ?? []).map(({ id }) => id);
  }

  function coversFixture(target: PassTarget, fixture: Fixture) {
    if (target.kind === 'desk') return true;
    if (target.kind === 'court') return fixture.court === target.court;
    const recordedTeams = getSummary(fixture.matchId)?.teams;
    const isBetweenOthers = recordedTeams?.every(({ id }) => id !== target.teamId);
    return !isBetweenOthers && listPlayingTeamIds(fixture).includes(target.teamId);
  }

  return {
    listPlayingTeamIds,

    listFixtures: (target: PassTarget) =>
      target.kind === 'court'
        ? (fixtures.byCourt.get(target.court) ?? [])
        : fixtures.all.filter((fixture) => coversFixture(target, fixture)),

    /** Those of `listFixtures` whose teams other results decide. */
    listDependentFixtures: (target: PassTarget) =>
      fixtures.dependent.filter((fixture) => coversFixture(target, fixture)),

    coversMatch(target: PassTarget, matchId: string) {
      const fixture = fixtures.byMatchId.get(matchId);
      return fixture !== undefined && coversFixture(target, fixture);
    },
  };
}

/** A team pass can dispute a result that another device entered last, but not change it. */
export const isReportedElsewhere = (
  { kind }: PassTarget,
  summary: MatchSummary | null | undefined,
  deviceId: string,
) =>
  kind === 'team' && !!summary?.ending && !summary.inConflict && summary.lastDeviceId !== deviceId;

/**
 * Whether `log` has settled a conflict against a result that the other devices had entered, which
 * a team pass on `deviceId` may not do.
 */
export function overridesOthersResult(log: MatchLog, deviceId: string): boolean {
  const contested = contestedSeqs(log);
  if (contested.size === 0) return false;
  const firstContestedSeq = Math.min(...contested);
  const othersLog = log.filter(
    (event) => event.deviceId !== deviceId || event.seq < firstContestedSeq,
  );
  const othersResult = getResultFields(summarize(othersLog));
  const summary = summarize(log);
  return !!othersResult && !summary?.inConflict && !dequal(getResultFields(summary), othersResult);
}
