import type { Division, Entrant, Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';

/** For a sheet that changes a team of the tournament in scope. */
export type EntrantProps = { division: Division; team: Entrant; onClose: () => void };

/** For a control that works on a draft as well as on a stored tournament. */
export type SchedulingProps = {
  tournament: Tournament;
  team: Entrant;
  /** Returns whether `edits` were applied. */
  onSave: (edits: TournamentEdit[]) => boolean | Promise<boolean>;
};
