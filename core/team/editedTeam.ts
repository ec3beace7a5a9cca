import * as z from 'zod';
import { MAX_ROSTER, playerSchema, teamSchema } from '@/core/schemas/team';

const rosterSchema = z
  .array(playerSchema)
  .max(MAX_ROSTER)
  .superRefine(
    (players, context) =>
      players.forEach(({ number }, index) => {
        if (!players.slice(0, index).some((earlier) => earlier.number === number)) return;
        const params = { text: 'paste.reasons.numberTaken' };
        context.addIssue({ code: 'custom', path: [index, 'number'], params });
      }),
    // Also while another field is wrong, so that every fault shows at once.
    { when: ({ value }) => Array.isArray(value) },
  );

export const unstampedTeamSchema = teamSchema.omit({ updatedAt: true });

/** A team as its editor accepts it, which is stricter than what storage and sync keep. */
export const editedTeamSchema = unstampedTeamSchema.extend({ players: rosterSchema });

export type EditedTeam = z.infer<typeof editedTeamSchema>;

export function lowestFreeNumber(players: readonly { number: number }[]) {
  const taken = new Set(players.map(({ number }) => number));
  let number = 1;
  while (taken.has(number)) number++;
  return number;
}
