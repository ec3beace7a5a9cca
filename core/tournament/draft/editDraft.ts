import type { Division, Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { applyEdits } from '../commands/applyCommand';
import { NO_SUMMARIES } from '../view/resolve';

/** Applies `edits` to a tournament that is not drawn, so nothing is planned. */
export const editDraft = (draft: Tournament, edits: readonly TournamentEdit[]) =>
  applyEdits(draft, edits, { at: draft.updatedAt, getSummary: NO_SUMMARIES });

/** The division with `divisionId`, or the first one if there is none. */
export function getDivisionOrFirst(
  { divisions }: Tournament,
  divisionId?: string | null,
): Division {
  const division = divisions.find(({ id }) => id === divisionId) ?? divisions[0];
  if (!division) throw new Error('tournament.divisions is empty');
  return division;
}
