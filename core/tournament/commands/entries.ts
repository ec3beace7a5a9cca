import { dequal } from 'dequal';
import { err, ok } from '@/core/result';
import { MAX_TEAMS, type Stage } from '@/core/schemas/stage';
import type { TeamBadge } from '@/core/schemas/team';
import type { Division, Tournament } from '@/core/schemas/tournament';
import { isNameTaken, toEntrant } from '../entrants';
import { findEntrant, listTeams } from '../record';
import { getSourceKey, listTeamIds, toTeamSource } from '../sources';
import { STAGE_MODULES } from '../stages';
import { pinOptions } from '../templates/options';
import { hasBegun } from '../view/queries';
import type { TournamentView } from '../view/types';
import type { TournamentViolation } from '../violation';
import { checkTransition } from './checkTransition';
import { rebuildStages } from './draw';
import { hasStageBegun, redrawDivision, storeDivision } from './redraw';
import { updateTimetable } from './replan';
import type { CommandContext, CommandHandler, CommandResult } from './types';

/** Why `teams` cannot join `tournament`, in a division that already has `divisionTeams`. */
export function checkNewTeams(
  tournament: Tournament,
  teams: TeamBadge[],
  divisionTeams: TeamBadge[],
): TournamentViolation | null {
  const enteredIds = new Set(listTeams(tournament).map(({ id }) => id));
  for (const team of teams) {
    if (enteredIds.has(team.id) || isNameTaken(team, divisionTeams))
      return { code: 'alreadyEntered', team: team.name };
    enteredIds.add(team.id);
  }
  return enteredIds.size > MAX_TEAMS ? { code: 'tooManyTeams', count: MAX_TEAMS } : null;
}

export function checkHasNotPlayed(
  { fixtures }: TournamentView,
  team: TeamBadge,
): TournamentViolation | null {
  const hasPlayed = fixtures.some(
    (fixture) => hasBegun(fixture) && fixture.score?.teams.some(({ id }) => id === team.id),
  );
  return hasPlayed ? { code: 'hasPlayed', team: team.name } : null;
}

export const withFirstStage = (division: Division, stage: Stage): Division => ({
  ...division,
  stages: [stage, ...division.stages.slice(1)],
});

const findTeamGroup = ({ entries }: Stage, teamId: string) =>
  entries.findIndex((sources) => listTeamIds(sources).includes(teamId));

/**
 * Whether a change of teams must leave the other teams of `division` where they are: once it has
 * begun or is due, when it is locked, or when the organizer has moved teams by hand.
 */
function mustKeepDraw(
  tournament: Tournament,
  division: Division,
  { at, getSummary }: CommandContext,
) {
  const [stage] = division.stages;
  const [dealtStage] = rebuildStages(tournament, division, { reseed: true }).stages;
  const isDue = stage.fixtures.some(({ time }) => time && time <= at);
  return (
    tournament.isLocked ||
    isDue ||
    hasStageBegun(stage, getSummary) ||
    !dequal(stage.entries, dealtStage.entries)
  );
}

/** `division` with `teamId` in its first stage, in a way that changes no begun match, or undefined. */
function findLateEntry(
  tournament: Tournament,
  division: Division,
  { teamId, group }: { teamId: string; group?: number },
  context: CommandContext,
): Division | undefined {
  const [stage] = division.stages;
  const fixtures = context.getView().fixtures.filter(({ stageId }) => stageId === stage.id);
  function keepsBegunMatches(candidate: Division) {
    if (!fixtures.some(hasBegun)) return true;
    const drawn = storeDivision(
      tournament,
      rebuildStages(tournament, candidate, { reseed: false }),
      context,
    );
    return !drawn.ok || !checkTransition(tournament, drawn.value, context.getSummary, []);
  }
  return STAGE_MODULES[stage.kind]
    .listLateEntries(stage, toTeamSource(teamId), fixtures)
    .filter((candidate) => group === undefined || findTeamGroup(candidate, teamId) === group)
    .map((candidate) => withFirstStage(division, candidate))
    .find(keepsBegunMatches);
}

function storeAndPlan(
  tournament: Tournament,
  division: Division,
  context: CommandContext,
): CommandResult {
  const rebuilt = rebuildStages(tournament, division, { reseed: false });
  const drawn = storeDivision(tournament, rebuilt, context);
  return drawn.ok ? updateTimetable(drawn.value, context) : drawn;
}

/** Where the draw must be kept, each team only gets its own fixtures. Otherwise all are dealt afresh. */
export const addTeams: CommandHandler<'addTeams'> = (
  tournament,
  { divisionId, teams, group },
  context,
) => {
  const division = tournament.divisions.find(({ id }) => id === divisionId);
  if (!division) return err({ code: 'gone' });
  const violation = checkNewTeams(tournament, teams, division.teams);
  if (violation) return err(violation);

  const extended = { ...division, teams: [...division.teams, ...teams.map(toEntrant)] };
  if (group !== undefined || mustKeepDraw(tournament, division, context)) {
    const withLateEntries = teams.reduce<Division | undefined>(
      (current, { id }) =>
        current && findLateEntry(tournament, current, { teamId: id, group }, context),
      { ...extended, options: pinOptions(division) },
    );
    if (withLateEntries) return storeAndPlan(tournament, withLateEntries, context);
    if (group !== undefined) return err({ code: 'groupFull' });
  }
  return redrawDivision(tournament, extended, context, { reseed: true });
};

/** `division` without `teamId` in its first stage, or undefined if its group cannot spare a team. */
function removeEntry(division: Division, teamId: string): Division | undefined {
  const [stage] = division.stages;
  const { minGroupSize = Infinity } = STAGE_MODULES[stage.kind];
  const entries = stage.entries.map((sources) =>
    sources.filter((source) => getSourceKey(source) !== teamId),
  );
  if (entries.some(({ length }) => length < minGroupSize)) return undefined;
  return withFirstStage({ ...division, options: pinOptions(division) }, { ...stage, entries });
}

export const removeTeam: CommandHandler<'removeTeam'> = (tournament, { teamId }, context) => {
  const { division, team } = findEntrant(tournament, teamId) ?? {};
  if (!division || !team) return ok(tournament);
  const violation = checkHasNotPlayed(context.getView(), team);
  if (violation) return err(violation);
  const [stage] = division.stages;
  const isNamedByHand =
    STAGE_MODULES[stage.kind].pairing === 'byHand' &&
    stage.fixtures.some(({ sides }) => listTeamIds(sides).includes(teamId));
  if (isNamedByHand) return err({ code: 'teamInFixture', team: team.name });

  const teams = division.teams.filter((other) => other !== team);
  const kept = mustKeepDraw(tournament, division, context)
    ? removeEntry(division, teamId)
    : undefined;
  return redrawDivision(tournament, { ...(kept ?? division), teams }, context, { reseed: !kept });
};

export const moveTeam: CommandHandler<'moveTeam'> = (tournament, { teamId, group }, context) => {
  const { division, team } = findEntrant(tournament, teamId) ?? {};
  if (!division || !team) return err({ code: 'teamGone' });
  if (findTeamGroup(division.stages[0], teamId) === group) return ok(tournament);
  const violation = checkHasNotPlayed(context.getView(), team);
  if (violation) return err(violation);

  const reduced = removeEntry(division, teamId);
  if (!reduced) return err({ code: 'groupTooSmall' });
  const moved = findLateEntry(tournament, reduced, { teamId, group }, context);
  return moved ? storeAndPlan(tournament, moved, context) : err({ code: 'groupFull' });
};
