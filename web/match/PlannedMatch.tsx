import type { PublicDraft } from '@/core/public/draft';
import { usePage } from '../pageContext';
import { UpcomingTeams } from '../screens/UpcomingTeams';
import { TeamRow } from '../ui/TeamRow';
import { Time } from '../ui/Time';

type Props = { draft: PublicDraft };

export function PlannedMatchCard({ draft: { teams, scheduledAt, timeZone } }: Props) {
  return (
    <div className="card fixture">
      <p className="caption">
        <Time time={scheduledAt} timeZone={timeZone} withDay />
      </p>
      {teams.map((team, index) => (
        <TeamRow key={index} team={team} />
      ))}
    </div>
  );
}

export function PlannedMatchTv({ draft: { teams, scheduledAt, timeZone } }: Props) {
  const { t } = usePage();
  return (
    <div className="upcoming display">
      <h2>
        {t('spectator.nextMatch')} <Time time={scheduledAt} timeZone={timeZone} />
      </h2>
      <UpcomingTeams teams={teams} />
    </div>
  );
}
