import type { PublicTournament } from '@/core/public/types';
import { isInPlay, findNextFixture } from '@/core/tournament/view/queries';
import { findNextDuty, getTeamOutlook } from '@/core/tournament/view/teamSchedule';
import type { FixtureView, TeamView } from '@/core/tournament/view/types';
import { sortByName } from '@/lib/i18n/text';
import { getCourtName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Picker } from '../ui/Picker';
import { Section } from '../ui/Section';
import { Time } from '../ui/Time';
import { FixtureCard } from './FixtureCard';
import { useFollowedTeam } from './useSelection';

interface Props {
  tournament: PublicTournament;
}

export function FollowTeam({ tournament }: Props) {
  const { t, language, choose } = usePage();
  const team = useFollowedTeam(tournament);
  const teams = tournament.divisions.flatMap((division) => division.teams);
  return (
    <>
      <Picker
        label={t('spectator.followTeam')}
        options={[{ id: '', name: t('spectator.allTeams') }, ...sortByName(language, teams)]}
        value={team?.id ?? ''}
        onChange={(id) => choose('team', id)}
      />
      {team && tournament.status !== 'finished' && (
        <NextFixtures tournament={tournament} team={team} />
      )}
    </>
  );
}

function NextFixtures({ tournament, team }: Props & { team: TeamView }) {
  const { t } = usePage();
  const next = findNextFixture(tournament.fixtures, team.id);
  const duty = findNextDuty(tournament.fixtures, team.id);
  const renderCard = (fixture: FixtureView) => (
    <FixtureCard fixture={fixture}>
      <b className="display court">
        {getCourtName(t, tournament.courts, fixture.court) || t('fixture.noTime')}
      </b>{' '}
      <Time time={fixture.time} timeZone={tournament.timeZone} withDay />
    </FixtureCard>
  );
  return (
    <>
      <Section
        className="next"
        title={t(next && isInPlay(next) ? 'spectator.playingNow' : 'spectator.nextMatch')}
      >
        {next ? (
          renderCard(next)
        ) : (
          <p className="card muted">{t(`spectator.outlook.${getTeamOutlook(tournament, team)}`)}</p>
        )}
      </Section>
      {duty && <Section title={t('spectator.nextDuty')}>{renderCard(duty)}</Section>}
    </>
  );
}
