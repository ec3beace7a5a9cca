import { useState } from 'react';
import { confirm, toast } from '@/components/ui';
import type { PlannerCell } from '@/core/tournament/planner/grid';
import {
  createMove,
  findMoveClashes,
  toPlacements,
  type Move,
} from '@/core/tournament/planner/moves';
import { checkNotBegun } from '@/core/tournament/view/guards';
import { isUnplayed } from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import type { TournamentViolation } from '@/core/tournament/violation';
import {
  getClashText,
  getFixtureTitle,
  getTournamentViolationText,
} from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';

/** The move in progress, by drag or by taps, and the moves that Undo can take back. */
export function useMoves() {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const { applyEdits } = useTournamentEdit(tournament.id);
  const [movingId, setMovingId] = useState<string>();
  const [hoveredCell, setHoveredCell] = useState<PlannerCell | null>(null);
  const [history, setHistory] = useState<Move[]>([]);
  const movingFixture = view.fixtures.find(
    (fixture) => fixture.id === movingId && isUnplayed(fixture),
  );
  const hoveredMove = movingFixture && hoveredCell && createMove(movingFixture, hoveredCell);

  const placeFixtures = (fixtures: FixtureView[]) =>
    applyEdits([{ type: 'placeFixtures', placements: toPlacements(tournament, fixtures) }]);

  const listClashTexts = (move: Move) =>
    findMoveClashes(tournament, view, move).map(
      ({ fixture, clash }) => `${getFixtureTitle(t, fixture)}: ${getClashText(t, clash)}`,
    );

  /** Shows the reason in a toast if `fixture` cannot move. */
  function ensureMovable(fixture: FixtureView) {
    let violation: TournamentViolation | null = null;
    if (!isUnplayed(fixture)) violation = checkNotBegun([fixture]) ?? { code: 'notPlayed' };
    else if (tournament.isLocked) violation = { code: 'locked' };
    if (violation) toast(getTournamentViolationText(t, violation));
    return !violation;
  }

  /** Returns whether the move has started. */
  function startMove(fixture: FixtureView) {
    const isMovable = ensureMovable(fixture);
    if (isMovable) setMovingId(fixture.id);
    return isMovable;
  }

  function cancelMove() {
    setMovingId(undefined);
    setHoveredCell(null);
  }

  /** A move that causes a clash is applied only after a confirmation. */
  async function finishMove(target: PlannerCell) {
    setHoveredCell(null);
    if (target.kind === 'fixture' && !ensureMovable(target.fixture)) return;
    const move = movingFixture && createMove(movingFixture, target);
    if (!move) return cancelMove();

    const message = listClashTexts(move).join('\n');
    const question = {
      title: t('dashboard.planner.clashTitle'),
      message,
      confirmLabel: t('dashboard.planner.moveAnyway'),
    };
    if (message && !(await confirm(question))) return;
    cancelMove();
    if (await placeFixtures(move.after)) setHistory((moves) => [...moves, move]);
  }

  async function undoMove() {
    const move = history.at(-1);
    setHistory(history.slice(0, -1));
    if (move) await placeFixtures(move.before);
  }

  return {
    movingFixture,
    /** The cell that a drag is over, if the move can end there. */
    hoveredCell: hoveredMove ? hoveredCell : null,
    hoveredClashTexts: hoveredMove ? listClashTexts(hoveredMove) : [],
    canUndo: history.length > 0,
    setHoveredCell,
    startMove,
    finishMove,
    cancelMove,
    undoMove,
  };
}

export type Moves = ReturnType<typeof useMoves>;
