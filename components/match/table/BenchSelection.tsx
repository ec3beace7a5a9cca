import { createContext, use, useState, type ReactNode } from 'react';
import type { Side } from '@/core/match/sides';
import { useStores } from '@/store/StoresProvider';
import { useMatchSelector, useScoreboard } from '../ScoreboardContext';

/** The bench player who comes on for the next player tapped on court. */
interface BenchSelection {
  side: Side;
  player: number;
}

const BenchSelectionContext = createContext<{
  selection: BenchSelection | null;
  setSelection: (selection: BenchSelection | null) => void;
} | null>(null);

/** A selection expires with the next event of the match. */
export function BenchSelectionProvider({ children }: { children: ReactNode }) {
  const { id } = useScoreboard();
  const { matches } = useStores();
  const [selected, setSelected] = useState<BenchSelection & { eventCount?: number }>();
  const isCurrent = useMatchSelector(({ log }) => log.length === selected?.eventCount);
  const selection = isCurrent && selected ? selected : null;

  function setSelection(next: BenchSelection | null) {
    const eventCount = matches.logs.getState().all.get(id)?.events.length;
    setSelected(next ? { ...next, eventCount } : undefined);
  }

  return (
    <BenchSelectionContext value={{ selection, setSelection }}>{children}</BenchSelectionContext>
  );
}

export function useBenchSelection() {
  const context = use(BenchSelectionContext);
  if (!context) throw new Error('useBenchSelection needs a BenchSelectionProvider');
  return context;
}
