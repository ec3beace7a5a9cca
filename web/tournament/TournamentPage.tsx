import type { PublicTournament, TournamentExcerpt } from '@/core/public/types';
import { getStatusName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { EmptyNote } from '../ui/EmptyNote';
import { Header } from '../ui/Header';
import { Picker } from '../ui/Picker';
import { Section } from '../ui/Section';
import { Tabs } from '../ui/Tabs';
import { Bracket } from './Bracket';
import { CalendarLinks } from './CalendarLinks';
import { CourtCards, useCourtsTitle } from './CourtCards';
import { NextFixtures, TeamPicker } from './FollowTeam';
import { Rankings } from './Ranking';
import { Schedule } from './Schedule';
import { StandingsTable } from './Standings';
import { useExcerpt, useScheduleRollover, useSelectedDivision } from './useSelection';

interface Props {
  details: PublicTournament | TournamentExcerpt;
  isLoading: boolean;
}

export function TournamentPage({ details, isLoading }: Props) {
  const { t, options, choose } = usePage();
  const tournament = useExcerpt(details);
  const { status, hasFixtures, divisions, followed } = tournament;
  const division = divisions.find(({ id }) => id === options.division);
  const narrowed = useSelectedDivision(tournament);
  useScheduleRollover(tournament.timeZone);
  const courtsTitle = useCourtsTitle(narrowed);
  return (
    <>
      <Header view={{ state: null, details: tournament }}>
        <span className={`badge ${status}`}>{getStatusName(t, status)}</span>
      </Header>
      {!hasFixtures ? (
        <EmptyNote title={t('spectator.noSchedule')} message={t('spectator.noScheduleText')} />
      ) : (
        <div className="columns tournament" aria-busy={isLoading}>
          <div className="stack">
            {divisions.length > 1 && (
              <Picker
                label={t('dashboard.division')}
                options={[{ id: '', name: t('dashboard.allDivisions') }, ...divisions]}
                value={division?.id ?? ''}
                onChange={(id) => choose('division', id)}
              />
            )}
            <TeamPicker divisions={narrowed.divisions} />
            {followed && narrowed.status !== 'finished' && (
              <NextFixtures tournament={narrowed} followed={followed} />
            )}
            <Rankings divisions={narrowed.divisions} />
            {narrowed.status !== 'finished' && (
              <Section title={courtsTitle}>
                <div className="cards courts">
                  <CourtCards tournament={narrowed} />
                </div>
              </Section>
            )}
          </div>
          <div className="stack">
            <Results tournament={narrowed} />
            {status !== 'finished' && <CalendarLinks tournament={narrowed} />}
          </div>
        </div>
      )}
    </>
  );
}

function Results({ tournament }: { tournament: TournamentExcerpt }) {
  const { t, options, choose } = usePage();
  const { schedule, standings, divisions } = tournament;
  const tabs = tournament.tabs.map((key) => ({ key, label: t(`tournament.${key}`) }));
  const chosen = tabs.find(({ key }) => key === options.tab)?.key ?? 'schedule';
  return (
    <Tabs tabs={tabs} chosen={chosen} onChoose={(key) => choose('tab', key)}>
      {schedule && <Schedule tournament={tournament} schedule={schedule} />}
      {standings?.map((standing) => (
        <StandingsTable
          key={`${standing.table.stageId}/${standing.table.group}`}
          standing={standing}
          divisions={divisions}
        />
      ))}
      {!schedule && !standings && <Bracket view={tournament} />}
    </Tabs>
  );
}
