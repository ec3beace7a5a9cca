import * as z from 'zod';
import { shirtNumberSchema, type Player } from '@/core/schemas/team';

/** Returns the index of each number that also occurs at a lower index. Nulls are ignored. */
export const findDuplicateIndexes = (numbers: readonly (number | null)[]) =>
  numbers.flatMap((number, index) =>
    number !== null && numbers.slice(0, index).includes(number) ? [index] : [],
  );

/** A team's shirt numbers for one match, in roster order. Null marks an absent player. */
export const matchShirtsSchema = z.object({
  shirts: z.array(shirtNumberSchema.nullable()).superRefine((shirts, context) => {
    for (const index of findDuplicateIndexes(shirts)) {
      const params = { text: 'refusal.numberTaken', player: shirts[index] };
      context.addIssue({ code: 'custom', path: [index], params });
    }
  }),
});

type Roster = { players: Player[]; captain: number | null };

/** Renumbers `roster` by index and removes absent players. The captain stays the same person. */
export function applyShirtNumbers(roster: Roster, shirts: readonly (number | null)[]): Roster {
  const players = roster.players.flatMap((player, index) => {
    const number = shirts[index] ?? null;
    return number === null ? [] : { ...player, number };
  });
  const captainIndex = roster.players.findIndex(({ number }) => number === roster.captain);
  return { players, captain: shirts[captainIndex] ?? null };
}
