import { useState, type ReactNode } from 'react';
import { NotFound, TeamNamesProvider } from '@/components/ui';
import type { PassTarget } from '@/core/schemas/pass';
import { createPassCoverage } from '@/core/tournament/passCoverage';
import { listTeams } from '@/core/tournament/record';
import type { FixtureView } from '@/core/tournament/view/types';
import { useIsByPass } from '@/store/tournamentHooks';
import { FixtureSheet } from './fixture/FixtureSheet';
import { ScopeContext, type FixtureStep } from './scope';
import { useResolvedTournament } from './useResolvedTournament';

type Props = {
  id: string;
  /** For a pass's screen, where only the fixtures that it covers are scored. */
  pass?: PassTarget;
  children: ReactNode;
};

/** Resolves a tournament once for a whole screen, and holds the sheet that its fixtures open. */
export function TournamentScope({ id, pass, children }: Props) {
  const resolved = useResolvedTournament(id);
  const byPass = useIsByPass(id);
  const [selectedDivisionId, setDivisionId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<{ fixtureId: string; step: FixtureStep }>();
  if (!resolved) return <NotFound />;

  const { divisions, fixtures } = resolved.view;
  const fixture = sheet && fixtures.find((other) => other.id === sheet.fixtureId);
  const coverage = createPassCoverage(resolved.tournament, (matchId) =>
    resolved.summaries.get(matchId),
  );
  const scope = {
    ...resolved,
    byPass,
    pass: byPass ? pass : undefined,
    canScore: ({ matchId }: FixtureView) => (pass ? coverage.coversMatch(pass, matchId) : !byPass),
    divisionId: divisions.find((division) => division.id === selectedDivisionId)?.id ?? null,
    setDivisionId,
    showOptions: (fixtureId: string, step: FixtureStep = 'options') =>
      setSheet({ fixtureId, step }),
  };
  // Courts and the tournament are shortened like teams, in tiles and titles.
  const named = [
    ...listTeams(resolved.tournament),
    ...resolved.tournament.courts,
    resolved.tournament,
  ];
  return (
    <ScopeContext value={scope}>
      <TeamNamesProvider teams={named}>
        {children}
        {fixture && (
          <FixtureSheet fixture={fixture} step={sheet.step} onClose={() => setSheet(undefined)} />
        )}
      </TeamNamesProvider>
    </ScopeContext>
  );
}
