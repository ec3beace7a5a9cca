import { NIL } from 'uuid';
import type { Fixture } from '@/core/schemas/fixture';
import type { MatchSummary } from '@/core/schemas/match';
import type { Stage } from '@/core/schemas/stage';
import type { MatchEntry, Publication } from '@/core/schemas/sync';
import type { Team } from '@/core/schemas/team';
import type { Division, Entrant, Tournament } from '@/core/schemas/tournament';

// The allow-lists of what a pass reads. A field that is not named here reaches no pass.

const pickFields = <T, K extends keyof T>(source: T, keys: K[]) =>
  Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<T, K>;

export const NO_LINK: Publication = { published: false, slug: null, showNames: false };

const redactFixture = (fixture: Fixture): Fixture => ({
  ...pickFields(fixture, ['id', 'matchId', 'number', 'round', 'group', 'leg', 'position']),
  ...pickFields(fixture, ['section', 'places', 'sides', 'acceptedTeamIds']),
  ...pickFields(fixture, ['court', 'time', 'isPinned', 'duty']),
});

const redactStage = (stage: Stage): Stage => ({
  ...pickFields(stage, ['id', 'kind', 'name', 'title', 'options', 'entries']),
  ...pickFields(stage, ['matchFormat', 'finalsMatchFormat', 'matchMinutes']),
  ...pickFields(stage, ['rankingRule', 'tieOrders', 'deductions', 'walkoverScores']),
  fixtures: stage.fixtures.map(redactFixture),
});

const redactEntrant = (entrant: Entrant): Entrant => ({
  ...pickFields(entrant, ['id', 'name', 'colour', 'withdrawnAt', 'home']),
  unavailable: [],
});

function redactDivision(division: Division): Division {
  const [firstStage, ...laterStages] = division.stages;
  return {
    ...pickFields(division, ['id', 'name', 'format', 'options', 'courtIds']),
    teams: division.teams.map(redactEntrant),
    stages: [redactStage(firstStage), ...laterStages.map(redactStage)],
  };
}

/** What it takes to resolve the draw and to show the schedule. */
export const redactTournament = (tournament: Tournament): Tournament => ({
  ...pickFields(tournament, ['id', 'updatedAt', 'name', 'discipline', 'isDrawn', 'isLocked']),
  ...pickFields(tournament, ['courts', 'lastCourtNumber']),
  ...pickFields(tournament, ['timeZone', 'windows', 'season', 'delays', 'planning']),
  divisions: tournament.divisions.map(redactDivision),
  discardedMatchIds: [],
});

/** What the score sheet needs of a team that plays in a covered match. */
export const redactTeam = (team: Team): Team => ({
  ...pickFields(team, ['id', 'updatedAt', 'name', 'code', 'colour', 'staff']),
  players: team.players.map((player) =>
    pickFields(player, ['id', 'number', 'name', 'role', 'licence']),
  ),
});

/** A team pass covers a whole season, so it would otherwise read the licences of the whole league. */
export const omitLicences = ({ staff, players, ...team }: Team): Team => ({
  ...team,
  staff:
    staff && Object.fromEntries(Object.entries(staff).filter(([key]) => key.endsWith('.name'))),
  players: players.map((player) => pickFields(player, ['id', 'number', 'name', 'role'])),
});

const redactSummary = (summary: MatchSummary): MatchSummary => ({
  ...pickFields(summary, ['kind', 'discipline', 'teams', 'status', 'ending', 'ranking']),
  ...pickFields(summary, ['sets', 'setsWon', 'setsToWin', 'fixedSets', 'serving', 'inConflict']),
  ...pickFields(summary, ['startedAt', 'endedAt', 'lastEventAt', 'eventCount']),
  lastDeviceId: NIL,
});

/** The result of a match that is not covered. Version 0 keeps the blanks from being uploaded. */
export const redactMatch = ({ record, summary }: MatchEntry): MatchEntry => ({
  record: {
    ...pickFields(record, ['id', 'updatedAt', 'tournamentId', 'fixtureId']),
    court: '',
    referee: '',
    remarks: '',
    scheduledAt: null,
  },
  version: 0,
  publication: NO_LINK,
  summary: summary && redactSummary(summary),
});
