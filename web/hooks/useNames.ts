import { useMemo } from 'react';
import type { PublicView } from '@/core/public/types';
import { listShownTeams } from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';

function listNamed(t: Translate, { state, details }: PublicView): readonly { name: string }[] {
  if (details.kind === 'match') {
    return (state?.kind === 'heat' ? state.pairs : (state ?? details.draft)?.teams) ?? [];
  }
  const teams = details.divisions.flatMap((division) => division.teams);
  if (details.kind === 'tournament') return [...teams, ...details.courts];
  // A court's ticker also shortens a side such as "Winner of match 15".
  const nextSides = details.next ? listShownTeams(t, details.next) : [];
  return [...teams, ...details.tournament.courts, ...nextSides];
}

/** The names of the teams and courts of `view`. The list keeps its identity until one changes. */
export function useNames(t: Translate, view: PublicView | null): readonly string[] {
  const json = JSON.stringify(view ? listNamed(t, view).flatMap(({ name }) => name || []) : []);
  return useMemo(() => JSON.parse(json), [json]);
}
