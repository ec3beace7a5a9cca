import { getCalendarPath } from '@/core/public/addresses';
import type { TournamentExcerpt } from '@/core/public/types';
import { useIsHydrated } from '../hooks/useIsHydrated';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { useFollowedTeam } from './useSelection';

/** Offers the calendar feed of the followed team, or else of the whole tournament. */
export function CalendarLinks({ tournament }: { tournament: TournamentExcerpt }) {
  const { t, slug, language } = usePage();
  const isHydrated = useIsHydrated();
  const team = useFollowedTeam(tournament);
  // A calendar service fetches the feed without the reader's Accept-Language header.
  const path = `${getCalendarPath(slug, team?.id)}?lang=${language}`;
  return (
    <Section title={t('spectator.calendar.title')}>
      <div className="card calendar">
        <a href={isHydrated ? `webcal://${location.host}${path}` : path}>
          {t('spectator.calendar.subscribe', { name: (team ?? tournament).name })}
        </a>
        <a href={path}>{t('spectator.calendar.link')}</a>
        <p className="caption">{t('spectator.calendar.hint')}</p>
      </div>
    </Section>
  );
}
