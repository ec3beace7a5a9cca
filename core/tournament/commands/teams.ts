import { err, ok } from '@/core/result';
import type { Source } from '@/core/schemas/fixture';
import type { Division, Entrant, Tournament } from '@/core/schemas/tournament';
import { isNameTaken, toEntrant } from '../entrants';
import { getFixtureKey } from '../ids';
import { findEntrant, mapDivisionStages, replaceDivision } from '../record';
import { toTeamSource } from '../sources';
import { createIdFactory } from './draw';
import { checkHasNotPlayed } from './entries';
import { storeAndRepair } from './redraw';
import { planInNewWindows, updateTimetable } from './replan';
import type { CommandHandler } from './types';

const patchTeam = (division: Division, teamId: string, fields: Partial<Entrant>): Division => ({
  ...division,
  teams: division.teams.map((team) => (team.id === teamId ? { ...team, ...fields } : team)),
});

/**
 * Puts each team of `substitutes` in the seed, entries and fixtures of the team whose id is its key.
 * A fixture keeps its number and slot. One that its pairing identifies takes the new pairing's ids.
 */
function substituteTeams(
  tournament: Tournament,
  division: Division,
  substitutes: Map<string, Entrant>,
): Division {
  const createIds = createIdFactory(tournament);
  function substitute(source: Source): Source {
    const team = source.kind === 'team' && substitutes.get(source.teamId);
    return team ? toTeamSource(team.id) : source;
  }
  const teams = division.teams.map((team) => substitutes.get(team.id) ?? team);
  return mapDivisionStages({ ...division, teams }, (stage) => {
    const existingByKey = new Map(
      stage.fixtures.map((fixture) => [getFixtureKey(fixture), fixture]),
    );
    const fixtures = stage.fixtures.map((fixture) => {
      const sides = fixture.sides.map(substitute);
      const key = getFixtureKey({ ...fixture, sides });
      const { id, matchId } = existingByKey.get(key) ?? createIds(stage.id, key);
      return { ...fixture, id, matchId, sides };
    });
    return { ...stage, fixtures, entries: stage.entries.map((sources) => sources.map(substitute)) };
  });
}

export const editTeam: CommandHandler<'editTeam'> = (tournament, { teamId, fields }, context) => {
  const division = findEntrant(tournament, teamId)?.division;
  if (!division) return err({ code: 'teamGone' });
  const { name, unavailable, home } = fields;
  if (name && isNameTaken({ id: teamId, name }, division.teams))
    return err({ code: 'alreadyEntered', team: name });
  const edited = replaceDivision(tournament, patchTeam(division, teamId, fields));
  if (home !== undefined) return planInNewWindows(tournament, edited, context);
  return unavailable ? updateTimetable(edited, context) : ok(edited);
};

/** The replacement takes the seed, the hall and the fixtures of a team that has not played. */
export const replaceTeam: CommandHandler<'replaceTeam'> = (
  tournament,
  { teamId, replacement },
  context,
) => {
  const { division, team } = findEntrant(tournament, teamId) ?? {};
  if (!division || !team) return err({ code: 'teamGone' });
  const violation = checkHasNotPlayed(context.getView(), team);
  if (violation) return err(violation);
  const otherTeams = division.teams.filter((other) => other !== team);
  if (findEntrant(tournament, replacement.id) || isNameTaken(replacement, otherTeams)) {
    return err({ code: 'alreadyEntered', team: replacement.name });
  }
  const substitutes = new Map([[teamId, { ...toEntrant(replacement), home: team.home }]]);
  return storeAndRepair(tournament, substituteTeams(tournament, division, substitutes), context);
};

export const swapTeams: CommandHandler<'swapTeams'> = (
  tournament,
  { teamId, otherTeamId },
  context,
) => {
  const [first, second] = [findEntrant(tournament, teamId), findEntrant(tournament, otherTeamId)];
  if (!first || !second) return err({ code: 'teamGone' });
  if (first.division !== second.division) return err({ code: 'otherDivision' });
  const violation =
    checkHasNotPlayed(context.getView(), first.team) ??
    checkHasNotPlayed(context.getView(), second.team);
  if (violation) return err(violation);
  const substitutes = new Map([
    [teamId, second.team],
    [otherTeamId, first.team],
  ]);
  return storeAndRepair(
    tournament,
    substituteTeams(tournament, first.division, substitutes),
    context,
  );
};

/** Its results stand, and its remaining opponents win by default. */
export const withdrawTeam: CommandHandler<'withdrawTeam'> = (
  tournament,
  { teamId, at },
  context,
) => {
  const { division, team } = findEntrant(tournament, teamId) ?? {};
  if (!division || !team) return err({ code: 'teamGone' });
  if (team.withdrawnAt) return ok(tournament);
  return storeAndRepair(tournament, patchTeam(division, teamId, { withdrawnAt: at }), context);
};

/** Takes back a withdrawal, and with it the walkovers that it gave. */
export const reinstateTeam: CommandHandler<'reinstateTeam'> = (tournament, { teamId }, context) => {
  const division = findEntrant(tournament, teamId)?.division;
  if (!division) return err({ code: 'teamGone' });
  return storeAndRepair(tournament, patchTeam(division, teamId, { withdrawnAt: null }), context);
};
