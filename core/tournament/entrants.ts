import { nameSchema } from '@/core/schemas/common';
import type { TeamBadge } from '@/core/schemas/team';
import type { Entrant } from '@/core/schemas/tournament';
import { fold } from '@/core/team/fold';

export const toEntrant = ({ id, name, colour }: TeamBadge): Entrant => ({
  id,
  name,
  colour,
  withdrawnAt: null,
});

/** Accepts the current name of `entrant`, or a name that no other member of `entrants` has. */
export const createEntrantNameSchema = (entrant: Entrant, entrants: Entrant[]) =>
  nameSchema.refine(
    (name) =>
      name === entrant.name ||
      !entrants.some((other) => other.id !== entrant.id && fold(other.name) === fold(name)),
    { params: { text: 'paste.reasons.nameTaken' } },
  );

/** `random` returns numbers in [0, 1). */
export const shuffleSeeding = <T>(teams: T[], random: () => number): T[] =>
  teams
    .map((team) => ({ team, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ team }) => team);
