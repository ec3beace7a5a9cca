import { Redirect } from 'expo-router';
import { getMatchDetails } from '@/components/tournament/fixture/matchDetails';
import { useResolvedTournament } from '@/components/tournament/useResolvedTournament';
import { Button, EmptyState, goBack, NotFound, ScoreCard, Screen, Text } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import { checkStart } from '@/core/tournament/view/guards';
import {
  createHeatStart,
  getFixtureMatchFormat,
  getHeatTarget,
} from '@/core/tournament/matchSetup';
import { hasBegun, listTeamsToPlay } from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import {
  getFixtureTitle,
  getRoundName,
  getTournamentViolationText,
} from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useCoveringPasses } from '@/store/passHooks';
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
  const isCovered = useCoveringPasses(tournamentId, fixture?.matchId ?? '')?.length !== 0;
  if (!resolved || !fixture) return <NotFound />;
  if (isCovered && hasBegun(fixture)) return <Redirect href={`/match/${fixture.matchId}`} />;

  const refusal = isCovered ? checkStart(fixture) : ({ code: 'notCovered' } as const);
  if (!refusal) return <ReadyFixture tournament={resolved.tournament} fixture={fixture} />;
  return (
    <Screen title={t('setup.title')} subtitle={resolved.tournament.name}>
      <EmptyState
        icon="hourglass-outline"
        title={getFixtureTitle(t, fixture)}
        message={getTournamentViolationText(t, refusal)}
      >
        <Button label={t('common.close')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

function ReadyFixture({ tournament, fixture }: { tournament: Tournament; fixture: FixtureView }) {
  const { t } = useWords();
  const startMatch = useMatchStart();
  const entrants = listTeamsToPlay(fixture);
  const [A, B] = entrants;
  const savedA = useSavedTeam(A?.id);
  const savedB = useSavedTeam(B?.id);
  if (!A || !B) return <NotFound />;

  const details = getMatchDetails(t, tournament, fixture);
  const { court } = details;
  const subtitle = dotted(getFixtureTitle(t, fixture), getRoundName(t, fixture.name), court);

  if (fixture.kind === 'heat') {
    const start = () => startMatch(details, createHeatStart(tournament, fixture));
    return (
      <Screen
        title={t('setup.title')}
        subtitle={subtitle}
        footer={<Button variant="primary" icon="flash" label={t('setup.start')} onPress={start} />}
      >
        <ScoreCard sides={entrants} />
        <Text tone="muted">
          {t('setup.heatHint', { team: A.name, points: getHeatTarget(tournament, fixture) })}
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
      initial={{ format: getFixtureMatchFormat(tournament, fixture), teams, court, referee: '' }}
    />
  );
}
