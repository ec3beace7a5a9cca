import { dequal } from 'dequal';
import { err, ok } from '@/core/result';
import {
  MAX_DIVISIONS,
  type Division,
  type Entrant,
  type Tournament,
} from '@/core/schemas/tournament';
import { createSeededRandom, shuffleItems } from '../random';
import { findDivision, mapDivisionStages, replaceDivision } from '../record';
import { rebuildStages } from './draw';
import { checkNewTeams } from './entries';
import { redrawDivision } from './redraw';
import { updateTimetable } from './replan';
import type { CommandContext, CommandHandler, CommandResult } from './types';

export const addDivision: CommandHandler<'addDivision'> = (tournament, { division }, context) => {
  const { divisions } = tournament;
  if (findDivision(tournament, division.id)) return ok(tournament);
  if (divisions.length >= MAX_DIVISIONS)
    return err({ code: 'tooManyDivisions', count: MAX_DIVISIONS });
  const violation = checkNewTeams(tournament, division.teams, []);
  if (violation) return err(violation);
  const undrawn = mapDivisionStages(division, (stage) => ({ ...stage, fixtures: [] }));
  return redrawDivision({ ...tournament, divisions: [...divisions, undrawn] }, undrawn, context, {
    reseed: false,
  });
};

export const editDivision: CommandHandler<'editDivision'> = (
  tournament,
  { divisionId, fields },
  context,
) => {
  const division = findDivision(tournament, divisionId);
  if (!division) return err({ code: 'gone' });
  if (fields.courtIds?.length === 0) return err({ code: 'noCourts' });
  const edited = replaceDivision(tournament, { ...division, ...fields });
  return fields.courtIds === undefined ? ok(edited) : updateTimetable(edited, context);
};

export const removeDivision: CommandHandler<'removeDivision'> = (
  tournament,
  { divisionId },
  context,
) => {
  const divisions = tournament.divisions.filter(({ id }) => id !== divisionId);
  if (divisions.length === tournament.divisions.length) return ok(tournament);
  if (divisions.length === 0) return err({ code: 'lastDivision' });
  return tournament.isLocked
    ? err({ code: 'locked' })
    : updateTimetable({ ...tournament, divisions }, context);
};

/** The teams keep their groups or lines, unless the new format or options would deal them otherwise. */
export const setFormat: CommandHandler<'setFormat'> = (
  tournament,
  { divisionId, format, options },
  context,
) => {
  const division = findDivision(tournament, divisionId);
  if (!division) return err({ code: 'gone' });
  const edited = {
    ...division,
    format: format ?? division.format,
    options: { ...division.options, ...options },
  };
  function dealTeams(settings: Division) {
    const [{ id, entries }] = rebuildStages(tournament, settings, { reseed: true }).stages;
    return { id, entries };
  }
  return redrawDivision(tournament, edited, context, {
    reseed: !dequal(dealTeams(division), dealTeams(edited)),
  });
};

function reorderTeams(
  tournament: Tournament,
  divisionId: string,
  context: CommandContext,
  reorder: (teams: Entrant[]) => Entrant[],
): CommandResult {
  const division = findDivision(tournament, divisionId);
  if (!division) return err({ code: 'gone' });
  const teams = reorder(division.teams);
  return dequal(teams, division.teams)
    ? ok(tournament)
    : redrawDivision(tournament, { ...division, teams }, context, { reseed: true });
}

/** A team that `teamIds` lacks, such as one that another device added, is seeded last. */
export const setSeeding: CommandHandler<'setSeeding'> = (
  tournament,
  { divisionId, teamIds },
  context,
) => {
  const getSeed = ({ id }: Entrant) =>
    teamIds.includes(id) ? teamIds.indexOf(id) : teamIds.length;
  return reorderTeams(tournament, divisionId, context, (teams) =>
    [...teams].sort((a, b) => getSeed(a) - getSeed(b)),
  );
};

export const shuffleSeeding: CommandHandler<'shuffleSeeding'> = (
  tournament,
  { divisionId, seed },
  context,
) =>
  reorderTeams(tournament, divisionId, context, (teams) =>
    shuffleItems(teams, createSeededRandom(seed)),
  );
