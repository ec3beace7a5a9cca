import type * as z from 'zod';
import { DEFAULT_TEAM_COLOURS, getDistinctTeamColour } from '@/constants/colours';
import { teamForMatch } from '@/core/match/roster';
import { bySide, opponentOf, type Side, type Sides } from '@/core/match/sides';
import { unstartedMatch } from '@/core/match/state';
import { sidesSchema } from '@/core/schemas/common';
import { matchFormatSchema, type MatchFormat } from '@/core/schemas/format';
import { matchRecordSchema } from '@/core/schemas/match';
import { teamEntrySchema, type TeamEntry } from '@/core/schemas/matchDraft';
import type { Player, Team, TeamBadge } from '@/core/schemas/team';
import type { Translate } from '@/lib/i18n/translate';

export const setupFormSchema = matchRecordSchema
  .pick({ court: true, referee: true })
  .extend({ format: matchFormatSchema, teams: sidesSchema(teamEntrySchema) });

export type SetupValues = z.infer<typeof setupFormSchema>;

export const typedTeam = (side: Side, id: string): TeamEntry => ({
  ...knownTeam({ id, name: '', colour: DEFAULT_TEAM_COLOURS[side] }),
  typed: true,
});

export const knownTeam = ({ id, name, colour }: TeamBadge, players: Player[] = []): TeamEntry => ({
  id,
  name,
  colour,
  players,
  captain: null,
  typed: false,
});

/** Applies the edits made to `savedTeam` since a draft stored `entry`. */
export function refreshTeamEntry(entry: TeamEntry, savedTeam: Team | undefined): TeamEntry {
  if (!savedTeam) return entry;
  const { name, colour, players } = savedTeam;
  return { ...entry, name, colour, players: entry.hasOwnRoster ? entry.players : players };
}

/** A team left unnamed is "Team A", and its captain is the roster's unless another was chosen. */
export function enteredTeam(t: Translate, side: Side, entry: TeamEntry, format: MatchFormat) {
  const team = teamForMatch(
    { ...entry, name: entry.name.trim() || t(`setup.team${side}`) },
    format,
  );
  const chosen = team.players.find(({ number }) => number === entry.captain);
  return { ...team, captain: chosen?.number ?? team.captain };
}

/** A typed team takes a colour that differs from its opponent's. */
export function enteredMatch(t: Translate, format: MatchFormat, entries: Sides<TeamEntry>) {
  const teams = bySide((side) => {
    const entry = entries[side];
    if (!entry.typed) return enteredTeam(t, side, entry, format);
    const opponent = entries[opponentOf(side)];
    const colour = opponent.typed
      ? DEFAULT_TEAM_COLOURS[side]
      : getDistinctTeamColour(side, opponent.colour);
    return enteredTeam(t, side, { ...entry, colour }, format);
  });
  return unstartedMatch({ format, teams });
}
