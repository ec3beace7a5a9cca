import type { HistoryEntry } from '@/core/match/replay';
import { hasEffect } from './transitions';

/** Whether a scorer would write `entry` in a paper sheet's remarks. */
export function isIncident(entry: HistoryEntry): boolean {
  const { action, mark } = entry;
  if (mark === 'struck') return false;
  if (hasEffect(entry, 'incomplete')) return true;
  switch (action.type) {
    case 'libero':
      return action.payload.kind !== 'replace';
    case 'substitution':
      return !!action.payload.exceptional;
    case 'correction':
      return action.payload.kind !== 'names';
    default:
      return ['setEnd', 'result', 'shortHanded', 'lengthChange'].includes(action.type);
  }
}
