import { nameSchema } from '@/core/schemas/common';
import type { TeamBadge } from '@/core/schemas/team';
import type { Entrant } from '@/core/schemas/tournament';
import { fold } from '@/core/team/fold';

type Named = Pick<TeamBadge, 'id' | 'name'>;

export const toEntrant = ({ id, name, colour }: TeamBadge): Entrant => ({
  id,
  name,
  colour,
  withdrawnAt: null,
  unavailable: [],
  home: null,
});

/** Whether another member of `teams` has the name of `team`, ignoring case and accents. */
export const isNameTaken = (team: Named, teams: Named[]) =>
  teams.some((other) => other.id !== team.id && fold(other.name) === fold(team.name));

/** Accepts the current name of `team`, or a name that no other member of `teams` has. */
export const createEntrantNameSchema = (team: Named, teams: Named[]) =>
  nameSchema.refine((name) => name === team.name || !isNameTaken({ id: team.id, name }, teams), {
    params: { text: 'paste.reasons.nameTaken' },
  });
