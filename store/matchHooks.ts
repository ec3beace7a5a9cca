import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { listMatchTeams } from '@/core/match/matchStatus';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchSummary } from '@/core/schemas/match';
import type { MatchEntry } from '@/core/schemas/sync';
import { keptIdOf } from '@/lib/storage/importing';
import type { ErrorCode } from '@/lib/errors';
import { useStores } from './StoresProvider';
import { useIsOnline } from './syncHooks';

export type MatchItem = Omit<MatchEntry, 'version'>;
export type ListedMatch = MatchItem & { summary: MatchSummary };

export type OpenedLog =
  | { status: 'ready'; log: MatchLog }
  | { status: 'loading'; log?: undefined }
  /** `keptAs`: it was deleted elsewhere, and its unsent events live on as that match. */
  | { status: 'missing'; log?: undefined; keptAs?: string }
  | { status: 'needsConnection'; log?: undefined; retry: () => void };

const isListed = (item: MatchItem): item is ListedMatch => item.summary !== null;

const inListOrder = ({ summary: a }: ListedMatch, { summary: b }: ListedMatch) =>
  Number(b.status === 'live') - Number(a.status === 'live') ||
  Number(b.lastEventAt > a.lastEventAt) - Number(b.lastEventAt < a.lastEventAt);

/** Matches in progress first, then the most recent. */
export const useMatchList = (): ListedMatch[] =>
  useStore(
    useStores().matches.state,
    useShallow(({ own }) => Array.from<MatchItem>(own.values()).filter(isListed).sort(inListOrder)),
  );

/** While the match is on screen its summary's running score stands still: read that from the log. */
export const useMatchItem = (id: string | null | undefined): MatchItem | undefined =>
  useStore(useStores().matches.state, ({ all }) => all.get(id ?? ''));

/** The list keeps its identity until a name changes, so a point renders nothing that reads it. */
export const useMatchTeamNames = (id: string) =>
  useStore(
    useStores().matches.state,
    useShallow(({ all }) => {
      const item = all.get(id);
      return item ? listMatchTeams(item).map(({ name }) => name) : [];
    }),
  );

export const useDroppedMatchCommands = (id: string) =>
  useStore(useStores().matches.state, ({ all }) => all.get(id)?.dropped);

/** Whether the server lacks an event of match `id`, or a change of its record. */
export function useHasUnsentChanges(id: string) {
  const { matches } = useStores();
  const isRecordUnsent = useStore(matches.state, ({ all }) => !!all.get(id)?.isUnsent);
  const hasUnsentEvents = useStore(matches.logs, ({ all }) => !!all.get(id)?.unsent.size);
  return isRecordUnsent || hasUnsentEvents;
}

const GONE: ErrorCode[] = ['notFound', 'deleted', 'forbidden'];

/** Reads a match's log from the device or else the server, and follows it. */
export function useMatchLog(id: string): OpenedLog {
  const { matches } = useStores();
  const log = useStore(matches.logs, ({ all }) => all.get(id)?.events);
  const isKnown = useStore(matches.state, ({ all }) => all.has(id));
  const keptAs = useMatchItem(isKnown ? null : keptIdOf(id))?.record.id;
  const online = useIsOnline();
  const [failure, setFailure] = useState<{ id: string; online: boolean; problem: ErrorCode }>();
  const problem = failure?.id === id && failure.online === online ? failure.problem : undefined;
  const mustOpen = isKnown && !log && !problem;

  useEffect(() => {
    if (!mustOpen) return;
    void matches.open(id).then((outcome) => {
      if (!outcome.ok) setFailure({ id, online, problem: outcome.error });
    });
  }, [matches, id, online, mustOpen]);

  if (log) return { status: 'ready', log };
  if (mustOpen) return { status: 'loading' };
  if (!problem || GONE.includes(problem)) return { status: 'missing', keptAs };
  return { status: 'needsConnection', retry: () => setFailure(undefined) };
}

/** Returns the open log of match `id` only while `predicate` holds, so other events render nothing. */
export const useMatchLogIf = (id: string, predicate: (log: MatchLog) => boolean) =>
  useStore(useStores().matches.logs, ({ all }) => {
    const log = all.get(id)?.events;
    return log && predicate(log) ? log : undefined;
  });

/** For the screen that scores a match: a cold start returns to it, and lists behind it stay still. */
export function useMatchOnScreen(id: string) {
  const { matches } = useStores();
  useEffect(() => matches.putOnScreen(id), [matches, id]);
}
