import { SIDES } from '@/core/match/sides';
import type { MatchRecord } from '@/core/schemas/match';
import { pickFields } from './pickFields';

export type PublicDraft = NonNullable<ReturnType<typeof toPublicDraft>>;

/** The allow-list of a match that is published before it starts. Rosters and lineups stay private. */
export function toPublicDraft({ draft, scheduledAt }: MatchRecord) {
  if (!draft) return null;
  return {
    discipline: draft.format.discipline,
    teams: SIDES.map((side) => pickFields(draft.teams[side], ['name', 'colour'])),
    scheduledAt,
    timeZone: draft.timeZone,
  };
}
