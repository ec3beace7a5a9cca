import { useState } from 'react';
import { usePress } from '@/components/match/usePress';
import type { Heat } from '@/core/heat/replay';
import { HeatBoard } from './HeatBoard';
import { HeatResult } from './HeatResult';
import { TotalsSheet } from './TotalsSheet';

export function HeatScreen({ id, heat }: { id: string; heat: Heat }) {
  const press = usePress(id);
  const [isTyping, setTyping] = useState(false);
  const Stage = heat.state.ending ? HeatResult : HeatBoard;

  return (
    <>
      <Stage id={id} heat={heat} press={press} onTypeTotals={() => setTyping(true)} />
      {isTyping && (
        <TotalsSheet
          pairs={heat.state.pairs}
          target={heat.state.target}
          press={press}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
