import { useMemo } from 'react';
import { buildPlannerGrid } from '@/core/tournament/planner/grid';
import { useFontScale } from '@/lib/theme/fontScale';
import { useScope } from '../scope';
import { layoutPlanner } from './layout';

/** Memoized, because a drag compares cells by identity and scrolling must not rebuild the grid. */
export function usePlannerLayout(viewportWidth: number) {
  const { tournament, view } = useScope();
  const fontScale = useFontScale();
  return useMemo(() => {
    const grid = buildPlannerGrid(tournament, view);
    const sideCount = view.fixtures.reduce((most, { sides }) => Math.max(most, sides.length), 2);
    const { hasDuty } = tournament.planning;
    return { grid, layout: layoutPlanner(grid, { viewportWidth, fontScale, sideCount, hasDuty }) };
  }, [tournament, view, viewportWidth, fontScale]);
}
