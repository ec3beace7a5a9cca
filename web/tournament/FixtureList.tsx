import { useState } from 'react';
import type { PublicTournament } from '@/core/public/types';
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

const PAGE_SIZE = 72;

interface Props {
  tournament: PublicTournament;
  fixtures: FixtureView[];
}

/** A long list opens at its first unsettled fixture, and grows in both directions. */
export function FixtureList({ tournament, fixtures }: Props) {
  const { t, language } = usePage();
  const { timeZone, courts, divisions } = tournament;
  const [range, setRange] = useState(() => ({
    start: fixtures.findIndex((fixture) => !isSettled(fixture)),
    length: PAGE_SIZE,
  }));
  // Clamped on every render, because a redraw can shorten `fixtures`.
  const start = Math.max(0, Math.min(range.start, fixtures.length - PAGE_SIZE));
  const shown = fixtures.slice(start, start + range.length);
  const extendRange = (earlierCount: number, laterCount: number) =>
    setRange({ start: start - earlierCount, length: earlierCount + range.length + laterCount });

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

  if (fixtures.length === 0) return <p className="card muted">{t('spectator.noNextMatch')}</p>;
  return (
    <>
      {start > 0 && (
        <button className="card more" onClick={() => extendRange(Math.min(start, PAGE_SIZE), 0)}>
          {t('spectator.showEarlier')}
        </button>
      )}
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
      {start + range.length < fixtures.length && (
        <button className="card more" onClick={() => extendRange(0, PAGE_SIZE)}>
          {t('spectator.showMore')}
        </button>
      )}
    </>
  );
}
