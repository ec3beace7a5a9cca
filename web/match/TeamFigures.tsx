import { SIDES, type Sides } from '@/core/match/sides';
import type { PublicStatistics } from '@/core/public/statistics';
import type { PublicTeam } from '@/core/public/types';
import { formatDuration } from '@/lib/i18n/format';
import { TEAM_FIGURES, teamFigures } from '@/lib/i18n/statisticsWords';
import { dotted } from '@/lib/i18n/text';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { TeamRow } from '../ui/TeamRow';

interface Props {
  statistics: PublicStatistics;
  teams: Sides<PublicTeam>;
}

export function TeamFigures({ statistics, teams }: Props) {
  const { t, language } = usePage();
  const duration = statistics.durationMs !== null && formatDuration(t, statistics.durationMs);
  return (
    <Section title={dotted(t('spectator.statistics'), duration)}>
      <div className="card flush">
        <table className="totals">
          <thead>
            <tr>
              <th>{t('tournament.column.team')}</th>
              {TEAM_FIGURES.map((name) => (
                <th key={name}>{t(`stats.${name}`)}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {SIDES.map((side) => {
              const figures = teamFigures(language, statistics.teams[side]);
              return (
                <tr key={side}>
                  <th scope="row">
                    <TeamRow team={teams[side]} />
                  </th>
                  {TEAM_FIGURES.map((name) => (
                    <td key={name}>{figures[name]}</td>
                  ))}
                </tr>
              );
            })}
          </tbody>
        </table>
      </div>
    </Section>
  );
}
