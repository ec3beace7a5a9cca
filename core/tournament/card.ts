import { ok } from '@/core/result';
import type { Fixture, Source, Tournament, TournamentFormat } from '@/core/schemas/tournament';
import { getFinishTime } from './clock';
import { inDependencyOrder } from './dependencies';
import { pairingsOf } from './generate';
import { addTo, range, sum } from './lists';
import { type Decision } from './refusal';
import { timetable } from './timetable';

export interface FormatCard {
  /** Without heats and a possible second final. */
  matches: number;
  heats: number;
  /** The fewest matches and heats that any team plays. */
  fewest: number;
  /** When the last match is due to end. */
  endsAt: string | null;
  secondFinal: boolean;
}

const keyOf = (source: Source) =>
  'fixtureId' in source
    ? `${source.kind} ${source.fixtureId}`
    : source.kind === 'place' && `${source.group} ${source.place}`;

/** Follows the shortest way out of the tournament, from the last fixture back to the first. */
function fewestMatches(fixtures: Fixture[]): number {
  const onward = new Map<string | false, number>();
  const after = (source: Source) => onward.get(keyOf(source)) ?? 0;
  const entries = new Map<string, number[]>();
  const groups = new Map<string, number | undefined>();

  for (const { id, sides, time, group } of [...inDependencyOrder(fixtures)].reverse()) {
    const onWin = after({ kind: 'winner', fixtureId: id });
    const least = time ? 1 + Math.min(onWin, after({ kind: 'loser', fixtureId: id })) : onWin;
    for (const side of sides) {
      if (side.kind !== 'team') onward.set(keyOf(side), least);
      else {
        addTo(entries, side.teamId, least);
        groups.set(side.teamId, group);
      }
    }
  }

  const memberships = [...groups.values()];
  const afterGroup = (group: number | undefined) => {
    if (group === undefined) return 0;
    const places = range(memberships.filter((other) => other === group).length);
    return Math.min(...places.map((index) => after({ kind: 'place', group, place: index + 1 })));
  };
  const exits = new Map([...new Set(memberships)].map((group) => [group, afterGroup(group)]));
  const totals = [...entries].map(([id, counts]) => sum(counts) + (exits.get(groups.get(id)) ?? 0));
  return totals.length > 0 ? Math.min(...totals) : 0;
}

/** Summarizes the schedule that `format` would generate for `tournament`, or returns its refusal. */
export function buildFormatCard(
  tournament: Tournament,
  format: TournamentFormat,
): Decision<FormatCard> {
  const pairings = pairingsOf({ ...tournament, format }, tournament.id);
  if (!pairings.ok) return pairings;

  const all = timetable(tournament, pairings.value, { mindRest: false });
  const certain = all.filter(({ stage }) => stage !== 'secondFinal');
  const played = certain.filter(({ time }) => time);
  const heats = played.filter(({ stage }) => stage === 'heat').length;
  const last = played.at(-1);
  return ok({
    matches: played.length - heats,
    heats,
    // Swiss fixtures name no teams yet, but each plays every round except for one bye.
    fewest:
      last?.stage === 'swiss'
        ? last.round - Number(played.length < all.length)
        : fewestMatches(certain),
    endsAt: getFinishTime(tournament, all),
    secondFinal: certain.length < all.length,
  });
}
