import { useState, type ReactNode } from 'react';
import { NotFound } from '@/components/ui';
import type { FixtureView } from '@/core/tournament/view/types';
import { useIsByPass } from '@/store/tournamentHooks';
import { FixtureSheet } from './fixture/FixtureSheet';
import { ScopeContext, type FixtureStep } from './scope';
import { useResolvedTournament } from './useResolvedTournament';

type Props = {
  id: string;
  /** The fixtures that Save and next goes through. By default: all for the organizer, none for a pass. */
  canScore?: (fixture: FixtureView) => boolean;
  children: ReactNode;
};

/** Resolves a tournament once for a whole screen, and holds the sheet that its fixtures open. */
export function TournamentScope({ id, canScore, children }: Props) {
  const resolved = useResolvedTournament(id);
  const byPass = useIsByPass(id);
  const [selectedDivisionId, setDivisionId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<{ fixtureId: string; step: FixtureStep }>();
  if (!resolved) return <NotFound />;

  const { divisions, fixtures } = resolved.view;
  const fixture = sheet && fixtures.find((other) => other.id === sheet.fixtureId);
  const scope = {
    ...resolved,
    byPass,
    canScore: canScore ?? (() => !byPass),
    divisionId: divisions.find((division) => division.id === selectedDivisionId)?.id ?? null,
    setDivisionId,
    showOptions: (fixtureId: string, step: FixtureStep = 'options') =>
      setSheet({ fixtureId, step }),
  };
  return (
    <ScopeContext value={scope}>
      {children}
      {fixture && (
        <FixtureSheet fixture={fixture} step={sheet.step} onClose={() => setSheet(undefined)} />
      )}
    </ScopeContext>
  );
}
