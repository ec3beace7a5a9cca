import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Column } from '@/components/ui';
import { useHasWaited } from '@/lib/hooks/useHasWaited';

const LAST_LOOK_MS = 900;

type Props = { id: string; isOver: boolean; children: ReactNode };

/** Leads to Results once the match is over and the finger has come to rest, so no tap lands there. */
export function UntilResult({ id, isOver, children }: Props) {
  const [wasOver] = useState(isOver);
  const [lateTaps, setLateTaps] = useState(0);
  const toResults = <Redirect href={`/match/${id}/result`} />;
  if (wasOver && isOver) return toResults;
  return (
    <Column grow onTouchStart={isOver ? () => setLateTaps(lateTaps + 1) : undefined}>
      {children}
      {isOver && <Later key={lateTaps}>{toResults}</Later>}
    </Column>
  );
}

function Later({ children }: { children: ReactNode }) {
  return useHasWaited(LAST_LOOK_MS) && children;
}
