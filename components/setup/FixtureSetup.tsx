import { Redirect } from 'expo-router';
import { getMatchDetails } from '@/components/tournament/fixture/matchDetails';
import { useResolvedTournament } from '@/components/tournament/useResolvedTournament';
import { Button, EmptyState, goBack, NotFound, ScoreCard, Screen, Text } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import { refusalToStart } from '@/core/tournament/guards';
import { heatStart, heatTargetOf } from '@/core/tournament/presses';
import { hasBegun, teamsToPlay } from '@/core/tournament/queries';
import { matchFormatFor } from '@/core/tournament/stageFormat';
import type { FixtureView } from '@/core/tournament/types';
import { dotted } from '@/lib/i18n/text';
import { fixtureTitle, stageName, tournamentRefusalText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useSavedTeam } from '@/store/teamHooks';
import { knownTeam } from './setupForm';
import { SetupScreen } from './SetupScreen';
import { useMatchStart } from './useMatchStart';

export function FixtureSetup({
  tournamentId,
  fixtureId,
}: {
  tournamentId: string;
  fixtureId: string;
}) {
  const { t } = useWords();
  const resolved = useResolvedTournament(tournamentId);
  const fixture = resolved?.view.fixtures.find(({ id }) => id === fixtureId);
  if (!resolved || !fixture) return <NotFound />;
  if (hasBegun(fixture)) return <Redirect href={`/match/${fixture.matchId}`} />;

  const refusal = refusalToStart(fixture);
  if (!refusal) return <ReadyFixture tournament={resolved.tournament} fixture={fixture} />;
  return (
    <Screen title={t('setup.title')} subtitle={resolved.tournament.name}>
      <EmptyState
        icon="hourglass-outline"
        title={fixtureTitle(t, fixture)}
        message={tournamentRefusalText(t, refusal)}
      >
        <Button label={t('common.close')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

function ReadyFixture({ tournament, fixture }: { tournament: Tournament; fixture: FixtureView }) {
  const { t } = useWords();
  const startMatch = useMatchStart();
  const entrants = teamsToPlay(fixture);
  const [A, B] = entrants;
  const savedA = useSavedTeam(A?.id);
  const savedB = useSavedTeam(B?.id);
  if (!A || !B) return <NotFound />;

  const details = getMatchDetails(t, tournament, fixture);
  const { court } = details;
  const subtitle = dotted(fixtureTitle(t, fixture), stageName(t, fixture.name), court);

  if (fixture.stage === 'heat') {
    const start = () => startMatch(details, heatStart(tournament, fixture));
    return (
      <Screen
        title={t('setup.title')}
        subtitle={subtitle}
        footer={<Button variant="primary" icon="flash" label={t('setup.start')} onPress={start} />}
      >
        <ScoreCard sides={entrants} />
        <Text tone="muted">
          {t('setup.heatHint', { team: A.name, points: heatTargetOf(tournament) })}
        </Text>
      </Screen>
    );
  }

  const teams = { A: knownTeam(A, savedA?.players), B: knownTeam(B, savedB?.players) };
  return (
    <SetupScreen
      // A result or a roster that syncs in meanwhile changes who is about to play.
      key={[A.id, B.id, savedA?.updatedAt, savedB?.updatedAt].join()}
      subtitle={subtitle}
      fixture={details}
      initial={{ format: matchFormatFor(tournament, fixture), teams, court, referee: '' }}
    />
  );
}
