import * as z from 'zod';
import { MAX_ROSTER, playerSchema, teamSchema } from '@/core/schemas/team';
import { findDuplicateIndexes } from './shirtNumbers';

const rosterSchema = z
  .array(playerSchema)
  .max(MAX_ROSTER)
  .superRefine(
    (players, context) => {
      for (const index of findDuplicateIndexes(players.map(({ number }) => number))) {
        const params = { text: 'paste.reasons.numberTaken' };
        context.addIssue({ code: 'custom', path: [index, 'number'], params });
      }
    },
    // Runs even if another field is invalid, so that all errors are reported together.
    { when: ({ value }) => Array.isArray(value) },
  );

const unstampedTeamSchema = teamSchema.omit({ updatedAt: true, commandQueues: true });

/** A team as its editor accepts it, which is stricter than what storage and sync keep. */
export const editedTeamSchema = unstampedTeamSchema.extend({ players: rosterSchema });

export type EditedTeam = z.infer<typeof editedTeamSchema>;

export function lowestFreeNumber(players: readonly { number: number }[]) {
  const taken = new Set(players.map(({ number }) => number));
  let number = 1;
  while (taken.has(number)) number++;
  return number;
}
