import { extendScheduleWindow } from '@/core/public/scheduleWindow';
import type { ScheduleWindow, TournamentExcerpt } from '@/core/public/types';
import { groupBy } from '@/core/tournament/lists';
import { isSettled, isUnplaced } from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import { getRoundPath } from '@/lib/i18n/divisionWords';
import { formatDay } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { getCourtName, getFixtureTitle } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { Time } from '../ui/Time';
import { FixtureCard } from './FixtureCard';

interface Props {
  tournament: TournamentExcerpt;
  schedule: ScheduleWindow;
}

const EXTEND_LABELS = { earlier: 'spectator.showEarlier', later: 'spectator.showMore' } as const;

function ExtendButton({
  schedule,
  direction,
}: {
  schedule: ScheduleWindow;
  direction: 'earlier' | 'later';
}) {
  const { t, chooseRange } = usePage();
  return (
    <button
      className="card more"
      onClick={({ currentTarget }) => {
        const { range, isRestarted } = extendScheduleWindow(schedule, direction);
        chooseRange(range);
        if (isRestarted) currentTarget.parentElement?.scrollIntoView();
      }}
    >
      {t(EXTEND_LABELS[direction])}
    </button>
  );
}

/** A long list opens at its first unsettled fixture, and grows in both directions. */
export function FixtureList({ tournament, schedule }: Props) {
  const { t, language } = usePage();
  const { timeZone, courts, divisions, fixtures: shown } = tournament;
  const slots = [...groupBy(shown, ({ time }) => time)].filter(([time]) => time);
  const untimedSections = [
    { title: t('fixture.noTime'), members: shown.filter(isUnplaced) },
    {
      title: t('tournament.state.finished'),
      members: shown.filter((fixture) => !fixture.time && isSettled(fixture)),
    },
    {
      title: t('spectator.playingNow'),
      members: shown.filter((fixture) => !fixture.time && fixture.score && !isSettled(fixture)),
    },
  ].filter(({ members }) => members.length > 0);
  const getDay = (time?: string | null) => time && formatDay(language, time, timeZone);

  const renderCards = (members: FixtureView[]) => (
    <div className="cards">
      {members.map((fixture) => (
        <FixtureCard key={fixture.id} fixture={fixture}>
          {dotted(
            getFixtureTitle(t, fixture),
            getRoundPath(t, divisions, fixture),
            getCourtName(t, courts, fixture.court),
          )}
        </FixtureCard>
      ))}
    </div>
  );

  if (shown.length === 0) return <p className="card muted">{t('spectator.noNextMatch')}</p>;
  return (
    <>
      {schedule.start > 0 && <ExtendButton schedule={schedule} direction="earlier" />}
      {slots.map(([time, members], index) => (
        <div key={time} className="section">
          <h2 className="display">
            <Time
              time={time}
              timeZone={timeZone}
              withDay={getDay(time) !== getDay(slots[index - 1]?.[0])}
            />
          </h2>
          {renderCards(members)}
        </div>
      ))}
      {untimedSections.map(({ title, members }) => (
        <Section key={title} title={title}>
          {renderCards(members)}
        </Section>
      ))}
      {schedule.end < schedule.total && <ExtendButton schedule={schedule} direction="later" />}
    </>
  );
}
