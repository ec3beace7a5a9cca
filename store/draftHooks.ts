import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isDraft, type DraftRecord } from '@/core/match/matchStatus';
import { useStores } from './StoresProvider';

const compareScheduledAt = (a: DraftRecord, b: DraftRecord) =>
  (a.scheduledAt ?? '').localeCompare(b.scheduledAt ?? '');

/** The matches saved for later, earliest first. */
export const useDraftRecords = (): DraftRecord[] =>
  useStore(
    useStores().matches.state,
    useShallow(({ own }) =>
      [...own.values()]
        .filter(isDraft)
        .map(({ record }) => record)
        .sort(compareScheduledAt),
    ),
  );

/** Undefined once the match has started. */
export const useDraftRecord = (id: string): DraftRecord | undefined =>
  useStore(useStores().matches.state, ({ all }) => {
    const match = all.get(id);
    return match && isDraft(match) ? match.record : undefined;
  });
