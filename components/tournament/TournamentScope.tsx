import { useState, type ReactNode } from 'react';
import { NotFound } from '@/components/ui';
import { useIsByPass } from '@/store/tournamentHooks';
import { FixtureSheet } from './fixture/FixtureSheet';
import { ScopeContext } from './scope';
import { useResolvedTournament } from './useResolvedTournament';

/** Resolves a tournament once for a whole screen, and holds the sheet that its fixtures open. */
export function TournamentScope({ id, children }: { id: string; children: ReactNode }) {
  const resolved = useResolvedTournament(id);
  const byPass = useIsByPass(id);
  const [fixtureId, showOptions] = useState<string>();
  if (!resolved) return <NotFound />;

  const fixture = fixtureId && resolved.view.fixtures.find((other) => other.id === fixtureId);
  return (
    <ScopeContext value={{ ...resolved, byPass, showOptions }}>
      {children}
      {!!fixture && <FixtureSheet fixture={fixture} onClose={() => showOptions(undefined)} />}
    </ScopeContext>
  );
}
