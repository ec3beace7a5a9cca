import type { PublicTournament } from '@/core/public/types';
import { isInPlay, findNextFixture } from '@/core/tournament/view/queries';
import { sortByName } from '@/lib/i18n/text';
import { getCourtName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { Time } from '../ui/Time';
import { FixtureCard } from './FixtureCard';

/** A link may name a team that has since been replaced. */
export function useFollowedTeam({ divisions }: PublicTournament) {
  const { options } = usePage();
  return divisions.flatMap(({ teams }) => teams).find(({ id }) => id === options.team);
}

export function FollowTeam({ tournament }: { tournament: PublicTournament }) {
  const { t, language, choose } = usePage();
  const team = useFollowedTeam(tournament);
  const next = team && findNextFixture(tournament.fixtures, team.id);
  return (
    <>
      <div className="picker">
        <label className="caption" htmlFor="team">
          {t('spectator.followTeam')}
        </label>
        <select
          id="team"
          value={team?.id ?? ''}
          onChange={({ target }) => choose('team', target.value)}
        >
          <option value="">{t('spectator.allTeams')}</option>
          {sortByName(
            language,
            tournament.divisions.flatMap(({ teams }) => teams),
          ).map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </div>
      {team && tournament.status !== 'finished' && (
        <Section
          className="next"
          title={t(next && isInPlay(next) ? 'spectator.playingNow' : 'spectator.nextMatch')}
        >
          {next ? (
            <FixtureCard fixture={next}>
              <b className="display court">{getCourtName(t, tournament.courts, next.court)}</b>{' '}
              <Time time={next.time} timeZone={tournament.timeZone} withDay />
            </FixtureCard>
          ) : (
            <p className="card muted">{t('spectator.noNextMatch')}</p>
          )}
        </Section>
      )}
    </>
  );
}
