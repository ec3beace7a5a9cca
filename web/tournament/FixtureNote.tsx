import { setsText } from '@/core/match/sides';
import { isInPlay, isUnplayed } from '@/core/tournament/queries';
import type { FixtureView } from '@/core/tournament/types';
import { stateName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { LiveMark } from '../ui/LiveMark';

/** "Live", the set scores, or what is unusual about a fixture. */
export function FixtureNote({ fixture }: { fixture: FixtureView }) {
  const { t } = usePage();
  const { state, stage, score } = fixture;
  if (isInPlay(fixture)) return <LiveMark />;
  const isUncertain = stage === 'secondFinal' && state === 'waiting';
  if (state === 'bye' || (isUnplayed(fixture) && !isUncertain)) return null;
  const wasPlayed = score?.ending === 'played' || score?.ending === 'typed';
  return (
    <span className="outcome">
      {state === 'finished' && wasPlayed && stage !== 'heat'
        ? setsText(score.sets)
        : stateName(t, fixture)}
    </span>
  );
}
