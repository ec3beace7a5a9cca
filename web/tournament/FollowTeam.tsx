import { memo } from 'react';
import type { FollowedTeam, TournamentExcerpt } from '@/core/public/types';
import { isInPlay } from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import { sortByName } from '@/lib/i18n/text';
import { getCourtName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Picker } from '../ui/Picker';
import { Section } from '../ui/Section';
import { Time } from '../ui/Time';
import { FixtureCard } from './FixtureCard';
import { useFollowedTeam } from './useSelection';

export const TeamPicker = memo(function TeamPicker({
  divisions,
}: Pick<TournamentExcerpt, 'divisions'>) {
  const { t, language, choose } = usePage();
  const team = useFollowedTeam({ divisions });
  const teams = divisions.flatMap((division) => division.teams);
  return (
    <Picker
      label={t('spectator.followTeam')}
      options={[{ id: '', name: t('spectator.allTeams') }, ...sortByName(language, teams)]}
      value={team?.id ?? ''}
      onChange={(id) => choose('team', id)}
    />
  );
});

interface NextFixturesProps {
  tournament: TournamentExcerpt;
  followed: FollowedTeam;
}

export function NextFixtures({ tournament, followed: { next, duty } }: NextFixturesProps) {
  const { t } = usePage();
  const hasNext = typeof next !== 'string';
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
        title={t(hasNext && isInPlay(next) ? 'spectator.playingNow' : 'spectator.nextMatch')}
      >
        {hasNext ? (
          renderCard(next)
        ) : (
          <p className="card muted">{t(`spectator.outlook.${next}`)}</p>
        )}
      </Section>
      {duty && <Section title={t('spectator.nextDuty')}>{renderCard(duty)}</Section>}
    </>
  );
}
