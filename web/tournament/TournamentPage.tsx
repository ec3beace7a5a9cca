import type { PublicTournament } from '@/core/public/types';
import { getStatusName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { EmptyNote } from '../ui/EmptyNote';
import { Header } from '../ui/Header';
import { Picker } from '../ui/Picker';
import { Section } from '../ui/Section';
import { Tabs } from '../ui/Tabs';
import { Bracket, layoutPageBracket } from './Bracket';
import { CalendarLinks } from './CalendarLinks';
import { CourtCards, useCourtsTitle } from './CourtCards';
import { FollowTeam } from './FollowTeam';
import { Rankings } from './Ranking';
import { Schedule } from './Schedule';
import { Standings } from './Standings';
import { useSelectedDivision } from './useSelection';

interface Props {
  tournament: PublicTournament;
}

export function TournamentPage({ tournament }: Props) {
  const { t, choose } = usePage();
  const { status, fixtures, divisions } = tournament;
  const { division, narrowed } = useSelectedDivision(tournament);
  const courtsTitle = useCourtsTitle(narrowed);
  return (
    <>
      <Header view={{ state: null, details: tournament }}>
        <span className={`badge ${status}`}>{getStatusName(t, status)}</span>
      </Header>
      {fixtures.length === 0 ? (
        <EmptyNote title={t('spectator.noSchedule')} message={t('spectator.noScheduleText')} />
      ) : (
        <div className="columns tournament">
          <div className="stack">
            {divisions.length > 1 && (
              <Picker
                label={t('dashboard.division')}
                options={[{ id: '', name: t('dashboard.allDivisions') }, ...divisions]}
                value={division?.id ?? ''}
                onChange={(id) => choose('division', id)}
              />
            )}
            <FollowTeam tournament={narrowed} />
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

function Results({ tournament }: Props) {
  const { t, options, choose } = usePage();
  const sections = layoutPageBracket(tournament);
  const panels = {
    schedule: <Schedule key={`${options.division}/${options.team}`} tournament={tournament} />,
    standings: tournament.tables.length > 0 && <Standings view={tournament} />,
    bracket: sections.length > 0 && <Bracket sections={sections} view={tournament} />,
  };
  const tabs = (['schedule', 'standings', 'bracket'] as const)
    .filter((key) => panels[key])
    .map((key) => ({ key, label: t(`tournament.${key}`) }));
  const chosen = tabs.find(({ key }) => key === options.tab)?.key ?? 'schedule';
  return (
    <Tabs tabs={tabs} chosen={chosen} onChoose={(key) => choose('tab', key)}>
      {panels[chosen]}
    </Tabs>
  );
}
