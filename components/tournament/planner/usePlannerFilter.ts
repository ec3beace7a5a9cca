import { useState } from 'react';
import { findNextFixture, isSettled } from '@/core/tournament/view/queries';
import { involvesTeam } from '@/core/tournament/view/teamSchedule';
import type { FixtureView } from '@/core/tournament/view/types';
import { usePlayDates } from '../dashboard/usePlayDates';
import { useScope } from '../scope';

/** The planner's team filter, and the fixture that it scrolls to: at first the next one to be decided. */
export function usePlannerFilter() {
  const { view, divisionId } = useScope();
  const { openingGroup } = usePlayDates(view.fixtures);
  const [teamId, setTeamId] = useState<string>();
  const [revealedId, setRevealedId] = useState(() => {
    const fixtures = openingGroup?.fixtures ?? [];
    return (fixtures.find((fixture) => !isSettled(fixture)) ?? fixtures.at(-1))?.id;
  });

  function selectTeam(id: string | undefined) {
    setTeamId(id);
    if (id) setRevealedId(findNextFixture(view.fixtures, id)?.id);
  }

  const matchesFilter = (fixture: FixtureView) =>
    teamId ? involvesTeam(fixture, teamId) : !divisionId || fixture.divisionId === divisionId;

  return { teamId, selectTeam, revealedId, setRevealedId, matchesFilter };
}
