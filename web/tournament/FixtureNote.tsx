import { setsText } from '@/core/match/sides';
import { isInPlay, needsStateLabel } from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import { getStateName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { LiveMark } from '../ui/LiveMark';

/** The live mark, the state label or the set scores of `fixture`. */
export function FixtureNote({ fixture }: { fixture: FixtureView }) {
  const { t } = usePage();
  const { kind, score } = fixture;
  if (isInPlay(fixture)) return <LiveMark />;
  // A heat has no set scores to show.
  if (needsStateLabel(fixture) || (score && kind === 'heat')) {
    return <span className="outcome">{getStateName(t, fixture)}</span>;
  }
  return score && <span className="outcome">{setsText(score.sets)}</span>;
}
