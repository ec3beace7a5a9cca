import { ok } from '@/core/result';
import type { TeamBadge } from '@/core/schemas/team';
import type { Entrant, Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { fold } from '@/core/team/fold';
import { createDivision } from '../defaults';
import { groupBy } from '../lists';
import type { TournamentResult } from '../violation';
import { editDraft, getDivisionOrFirst } from './editDraft';

export const createAddDivisionEdit = (
  draft: Tournament,
  id: string,
  name: string,
): TournamentEdit => ({
  type: 'addDivision',
  division: createDivision(id, name, getDivisionOrFirst(draft).stages[0]),
});

/** A single remaining division loses its name and its choice of courts, which no screen then offers. */
export function listRemoveDivisionEdits(draft: Tournament, divisionId: string): TournamentEdit[] {
  const removal: TournamentEdit = { type: 'removeDivision', divisionId };
  const [remaining, ...others] = draft.divisions.filter(({ id }) => id !== divisionId);
  if (!remaining || others.length > 0) return [removal];
  const fields = { name: '', courtIds: null };
  return [removal, { type: 'editDivision', divisionId: remaining.id, fields }];
}

/** Moves a team to the last seed of `divisionId`, with its availability and its hall. */
export const listTransferEdits = (
  { id, name, colour, unavailable, home }: Entrant,
  divisionId: string,
): TournamentEdit[] => [
  { type: 'removeTeam', teamId: id },
  { type: 'addTeams', divisionId, teams: [{ id, name, colour }] },
  { type: 'editTeam', teamId: id, fields: { unavailable, home } },
];

export interface DivisionEntry {
  team: TeamBadge;
  divisionName?: string;
}

interface EntryOptions {
  /** The division of each entry that has no `divisionName`. */
  divisionId: string;
  /** Given to a division without a name once there are several. */
  fallbackName: string;
  newId: () => string;
}

function addToNamedDivision(
  draft: Tournament,
  name: string,
  teams: TeamBadge[],
  newId: () => string,
) {
  const existing =
    draft.divisions.find((division) => fold(division.name) === fold(name)) ??
    draft.divisions.find((division) => !division.name && division.teams.length === 0);
  const divisionId = existing?.id ?? newId();
  return editDraft(draft, [
    existing
      ? { type: 'editDivision', divisionId, fields: { name: existing.name || name } }
      : createAddDivisionEdit(draft, divisionId, name),
    { type: 'addTeams', divisionId, teams },
  ]);
}

function nameUnnamedDivision(draft: Tournament, name: string) {
  const unnamed = draft.divisions.find((division) => !division.name);
  if (!unnamed || draft.divisions.length === 1) return ok(draft);
  return editDraft(draft, [{ type: 'editDivision', divisionId: unnamed.id, fields: { name } }]);
}

/** Appends `entries`, in order, to the divisions that they name. A missing division is created. */
export function addEntries(
  draft: Tournament,
  entries: DivisionEntry[],
  { divisionId, fallbackName, newId }: EntryOptions,
): TournamentResult<Tournament> {
  const unassignedTeams = entries.filter((entry) => !entry.divisionName).map(({ team }) => team);
  let result = editDraft(draft, [{ type: 'addTeams', divisionId, teams: unassignedTeams }]);
  for (const members of groupBy(entries, ({ divisionName = '' }) => fold(divisionName)).values()) {
    const name = members[0]?.divisionName;
    const teams = members.map(({ team }) => team);
    if (name && result.ok) result = addToNamedDivision(result.value, name, teams, newId);
  }
  return result.ok ? nameUnnamedDivision(result.value, fallbackName) : result;
}
