import type { SkippedEvent } from '@/core/log/violation';
import { replay, type HistoryEntry, type Match } from '@/core/match/replay';

export type HistoryItem =
  | { kind: 'set'; key: string; set: number }
  | { kind: 'entry'; key: string; entry: HistoryEntry }
  | { kind: 'skipped'; key: string; skipped: SkippedEvent };

/** Newest first under a heading for each set, with the events that count for nothing where they fell. */
export function historyItems({ log, history }: Match): HistoryItem[] {
  const entries = new Map(history.map((entry) => [entry.event.id, entry]));
  const skips = new Map(replay(log).skipped.map((skipped) => [skipped.event.id, skipped]));
  const items: HistoryItem[] = [];
  let headedSet: number | undefined;
  for (const { id: key } of [...log].reverse()) {
    const [entry, skipped] = [entries.get(key), skips.get(key)];
    if (skipped) items.push({ kind: 'skipped', key, skipped });
    if (!entry) continue;
    if (entry.set !== headedSet) items.push({ kind: 'set', key: `set/${key}`, set: entry.set });
    headedSet = entry.set;
    items.push({ kind: 'entry', key, entry });
  }
  return items;
}
