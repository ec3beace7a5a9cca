import { memo, useContext, type CSSProperties, type ReactNode } from 'react';
import { fixturePath } from '@/core/public/addresses';
import { showsDuty } from '@/core/public/excerpt';
import { isContest, listKnownTeams } from '@/core/tournament/view/queries';
import { isDutyOf } from '@/core/tournament/view/teamSchedule';
import type { FixtureView } from '@/core/tournament/view/types';
import { getDutyText } from '@/lib/i18n/divisionWords';
import { formatQuery } from '../address';
import { usePage } from '../pageContext';
import { Name, RowWidthContext } from '../ui/Name';
import { FixtureNote } from './FixtureNote';
import { FixtureTeams } from './FixtureTeams';

interface Props {
  fixture: FixtureView;
  /** What the line above the teams begins with. */
  children: ReactNode;
  style?: CSSProperties;
}

/** Memoized, because a patch keeps the identity of every fixture that it does not change. */
export const FixtureCard = memo(function FixtureCard({ fixture, children, style }: Props) {
  const { t, slug, options } = usePage();
  const rowWidth = useContext(RowWidthContext);
  return (
    <a
      className="card fixture"
      style={style}
      href={
        isContest(fixture) ? fixturePath(slug, fixture.matchId) + formatQuery(options) : undefined
      }
      data-followed={listKnownTeams(fixture.sides).some(({ id }) => id === options.team)}
    >
      <p className="caption">
        <span className="grow">{children}</span> <FixtureNote fixture={fixture} />
      </p>
      <FixtureTeams fixture={fixture} />
      {showsDuty(fixture) && (
        <p className="caption name duty" data-followed={isDutyOf(fixture, options.team)}>
          <Name isSentence width={rowWidth}>
            {getDutyText(t, fixture)}
          </Name>
        </p>
      )}
    </a>
  );
});
