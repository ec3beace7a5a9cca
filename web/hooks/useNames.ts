import { useMemo } from 'react';
import type { PublicView } from '@/core/public/types';

function listNamed({ state, details }: PublicView): readonly { name: string }[] {
  if (details.kind !== 'match') {
    const { courts } = details.kind === 'court' ? details.tournament : details;
    return [...details.divisions.flatMap(({ teams }) => teams), ...courts];
  }
  return (state?.kind === 'heat' ? state.pairs : (state ?? details.draft)?.teams) ?? [];
}

/** The names of the teams and courts of `view`. The list keeps its identity until one changes. */
export function useNames(view: PublicView | null): readonly string[] {
  const json = JSON.stringify(view ? listNamed(view).flatMap(({ name }) => name || []) : []);
  return useMemo(() => JSON.parse(json), [json]);
}
