import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { CorrectionOf } from '@/core/schemas/correction';
import type { HistoryEntry, Match } from '../replay';
import type { Side } from '../sides';
import { getLastStartedSet } from '../state';
import { listCountedPoints } from './countedPoints';

type RotationFault = CorrectionOf<'rotationFault'>;

const listLastSetEntries = ({ history, state }: Match) => {
  const set = getLastStartedSet(state);
  return history.filter((entry) => entry.set === set);
};

/** Lists the rallies of the last started set whose point `team` still has. A penalty's point stands. */
export const listCancellableRallies = (match: Match, team: Side): HistoryEntry[] =>
  listCountedPoints(listLastSetEntries(match))
    .filter((point) => point.team === team && point.entry.action.type === 'point')
    .map(({ entry }) => entry);

const isScoringEntry = ({ action, effects }: HistoryEntry) =>
  action.type === 'point' || effects.some(({ kind }) => kind === 'point');

/** Adds to `fault` the rallies that it cancels and, if its set has ended, its position in that set. */
export function locateRotationFault(
  match: Match,
  fault: RotationFault,
): Result<RotationFault, MatchViolation> {
  if (fault.set !== getLastStartedSet(match.state)) return err({ code: 'notCurrentSet' });
  const rallies = listCancellableRallies(match, fault.team);
  if (fault.count > rallies.length) return err({ code: 'tooManyPoints', limit: rallies.length });

  const pointIds = rallies.slice(rallies.length - fault.count).map(({ event }) => event.id);
  const lastPoint =
    match.state.phase === 'playing'
      ? undefined
      : listLastSetEntries(match).findLast(isScoringEntry);
  return ok({ ...fault, pointIds, lastPointId: lastPoint?.event.id });
}
