import type { HistoryEntry } from '../replay';
import { bySide } from '../sides';
import type { Effect } from '../state';

export type CountedPoint = Extract<Effect, { kind: 'point' }> & { entry: HistoryEntry };

/** Lists the points of `entries`, which belong to one set, less those that `cancelPoints` deducted. */
export function listCountedPoints(entries: readonly HistoryEntry[]): CountedPoint[] {
  const points = new Set<CountedPoint>();
  const pointsByTeam = bySide((): CountedPoint[] => []);
  for (const entry of entries) {
    const { action, effects, mark } = entry;
    if (
      action.type === 'correction' &&
      action.payload.kind === 'cancelPoints' &&
      mark !== 'struck'
    ) {
      const { team, count } = action.payload;
      for (const point of pointsByTeam[team].splice(-count)) points.delete(point);
    }
    for (const effect of effects) {
      if (effect.kind !== 'point') continue;
      const point = { ...effect, entry };
      points.add(point);
      pointsByTeam[point.team].push(point);
    }
  }
  return [...points];
}
