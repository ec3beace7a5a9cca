import { nameSchema } from '@/core/schemas/common';
import type { Entrant } from '@/core/schemas/tournament';
import { fold } from '@/core/team/fold';

/** A name for `team` that tells it apart from the tournament's other teams. */
export const freeNameSchema = (team: Entrant, teams: Entrant[]) =>
  nameSchema.refine(
    (name) =>
      name === team.name ||
      !teams.some((other) => other.id !== team.id && fold(other.name) === fold(name)),
    { params: { text: 'paste.reasons.nameTaken' } },
  );
