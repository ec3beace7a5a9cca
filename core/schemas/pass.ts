import * as z from 'zod';
import { idSchema, instantSchema } from './common';
import { courtNumberSchema } from './fixture';

/** The matches that a pass covers: a court's, a team's, or at the results desk all of them. */
const passTargetSchema = z.union([
  // A pass of stored format 1 has no `kind`.
  z.object({ kind: z.literal('court').default('court'), court: courtNumberSchema }),
  z.object({ kind: z.literal('team'), teamId: idSchema }),
  z.object({ kind: z.literal('desk') }),
]);

/** `GET /pass`: what the calling pass covers. */
export const passScopeSchema = passTargetSchema.and(
  z.object({ tournamentId: idSchema, expiresAt: instantSchema }),
);

/** A pass as its organizer and its holder see it. `secret` is the holder's bearer token. */
export const passSchema = passScopeSchema.and(z.object({ secret: z.string() }));

export type PassTarget = z.infer<typeof passTargetSchema>;
export type PassKind = PassTarget['kind'];
export type PassScope = z.infer<typeof passScopeSchema>;
export type Pass = z.infer<typeof passSchema>;

export const PASS_KINDS: PassKind[] = ['court', 'team', 'desk'];

/** Names `target` in a path and in the database: a court's number, a team's id, or `desk`. */
export function getTargetKey(target: PassTarget): string {
  if (target.kind === 'desk') return 'desk';
  return target.kind === 'court' ? String(target.court) : target.teamId;
}

/** Parses the result of `getTargetKey`. */
export const targetKeySchema: z.ZodType<PassTarget, string> = z.union(
  [
    z
      .string()
      .regex(/^\d+$/)
      .transform(Number)
      .pipe(courtNumberSchema)
      .transform((court) => ({ kind: 'court' as const, court })),
    idSchema.transform((teamId) => ({ kind: 'team' as const, teamId })),
    z.literal('desk').transform((kind) => ({ kind })),
  ],
  "Expected a court's number, a team's id or desk",
);

export const isSameTarget = (a: PassTarget, b: PassTarget) => getTargetKey(a) === getTargetKey(b);
