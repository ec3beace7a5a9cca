import type { PublicTournament } from '@/core/public/types';
import { getStatusName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { EmptyNote } from '../ui/EmptyNote';
import { Header } from '../ui/Header';
import { Section } from '../ui/Section';
import { Tabs } from '../ui/Tabs';
import { Bracket, bracketOf } from './Bracket';
import { CourtCards } from './CourtCards';
import { FollowTeam } from './FollowTeam';
import { Ranking } from './Ranking';
import { Schedule } from './Schedule';
import { Standings } from './Standings';

interface Props {
  tournament: PublicTournament;
}

export function TournamentPage({ tournament }: Props) {
  const { t } = usePage();
  const { status, fixtures } = tournament;
  const ranking = tournament.divisions[0]?.ranking;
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
            <FollowTeam tournament={tournament} />
            {ranking ? (
              <Ranking ranking={ranking} />
            ) : (
              <Section title={t('spectator.courtsNow')}>
                <div className="cards courts">
                  <CourtCards tournament={tournament} />
                </div>
              </Section>
            )}
          </div>
          <div className="stack">
            <Results tournament={tournament} />
          </div>
        </div>
      )}
    </>
  );
}

function Results({ tournament }: Props) {
  const { t, options, choose } = usePage();
  const sections = bracketOf(tournament);
  const panels = {
    schedule: <Schedule key={options.team} tournament={tournament} />,
    standings: tournament.tables.length > 0 && <Standings tables={tournament.tables} />,
    bracket: sections.length > 0 && <Bracket sections={sections} />,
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
