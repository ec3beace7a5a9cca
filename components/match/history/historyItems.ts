import type { SkippedEvent } from '@/core/log/violation';
import { replay, type HistoryEntry, type Match } from '@/core/match/replay';

export type HistoryItem =
  | { kind: 'set'; key: string; set: number }
  | { kind: 'entry'; key: string; entry: HistoryEntry }
  | { kind: 'skipped'; key: string; skipped: SkippedEvent };

/** Newest first under a heading for each set, with the events that count for nothing where they fell. */
export function historyItems({ log, history }: Match): HistoryItem[] {
  const rows = [...history, ...replay(log).skipped].sort(
    ({ event: a }, { event: b }) =>
      Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt),
  );
  const items: HistoryItem[] = [];
  let headingSet = Infinity;
  for (const row of rows.reverse()) {
    const key = row.event.id;
    if ('violation' in row) {
      items.push({ kind: 'skipped', key, skipped: row });
      continue;
    }
    // A correction between the struck rallies of a set counts in the next set, but gets no heading.
    const isInsideEarlierSet = row.action.type === 'correction' && row.set > headingSet;
    if (row.set !== headingSet && !isInsideEarlierSet) {
      headingSet = row.set;
      items.push({ kind: 'set', key: `set/${key}`, set: row.set });
    }
    items.push({ kind: 'entry', key, entry: row });
  }
  return items;
}
