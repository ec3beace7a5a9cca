import type { Fixture } from '@/core/schemas/fixture';
import type { Stage } from '@/core/schemas/stage';
import type { Division, Tournament } from '@/core/schemas/tournament';

type Divisions = Pick<Tournament, 'divisions'>;

export const listTeams = ({ divisions }: Divisions) => divisions.flatMap(({ teams }) => teams);

export const listStages = ({ divisions }: Divisions) => divisions.flatMap(({ stages }) => stages);

/** Uses `concat`, which copies long arrays many times faster than `flatMap`. */
export const listFixtures = (tournament: Divisions) =>
  new Array<Fixture>().concat(...listStages(tournament).map(({ fixtures }) => fixtures));

export const listOpenCourts = ({ courts }: Pick<Tournament, 'courts'>) =>
  courts.filter(({ isClosed }) => !isClosed);

/** The match ids that a new fixture cannot have. */
export const getTakenMatchIds = (tournament: Tournament) =>
  new Set([
    ...tournament.discardedMatchIds,
    ...listFixtures(tournament).map(({ matchId }) => matchId),
  ]);

export const findDivision = ({ divisions }: Divisions, divisionId: string) =>
  divisions.find(({ id }) => id === divisionId);

export function findEntrant({ divisions }: Divisions, teamId: string) {
  for (const division of divisions) {
    const team = division.teams.find(({ id }) => id === teamId);
    if (team) return { division, team };
  }
  return undefined;
}

export const findStage = (tournament: Divisions, stageId: string) =>
  listStages(tournament).find(({ id }) => id === stageId);

/** Undefined for a match that was discarded, or whose fixture has gone. */
export const findMatchFixture = (tournament: Divisions, matchId: string) =>
  listFixtures(tournament).find((fixture) => fixture.matchId === matchId);

export const replaceDivision = (tournament: Tournament, division: Division): Tournament => ({
  ...tournament,
  divisions: tournament.divisions.map((other) => (other.id === division.id ? division : other)),
});

export function mapDivisionStages(division: Division, update: (stage: Stage) => Stage): Division {
  const [firstStage, ...laterStages] = division.stages;
  return { ...division, stages: [update(firstStage), ...laterStages.map(update)] };
}

export const mapStages = (tournament: Tournament, update: (stage: Stage) => Stage): Tournament => ({
  ...tournament,
  divisions: tournament.divisions.map((division) => mapDivisionStages(division, update)),
});

export const replaceStage = (tournament: Tournament, stage: Stage) =>
  mapStages(tournament, (other) => (other.id === stage.id ? stage : other));

export const mapFixtures = (tournament: Tournament, update: (fixture: Fixture) => Fixture) =>
  mapStages(tournament, (stage) => ({ ...stage, fixtures: stage.fixtures.map(update) }));

/** Drops the keys whose value is undefined, so that a record equals its own JSON. */
export const omitUndefined = <T extends object>(fields: T) =>
  Object.values(fields).includes(undefined)
    ? (Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T)
    : fields;

/** Sets the fields that `changes` holds for each fixture's id. An undefined value removes its field. */
export const patchFixtures = (
  tournament: Tournament,
  changes: ReadonlyMap<string, Partial<Fixture>>,
) =>
  changes.size === 0
    ? tournament
    : mapFixtures(tournament, (fixture) =>
        changes.has(fixture.id)
          ? omitUndefined({ ...fixture, ...changes.get(fixture.id) })
          : fixture,
      );
