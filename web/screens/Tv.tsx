import type { PublicView } from '@/core/public/types';
import type { LayoutProps } from '../hooks/useLive';
import { useWakeLock } from '../hooks/useWakeLock';
import { PlannedMatchTv } from '../match/PlannedMatch';
import { usePage } from '../pageContext';
import { EmptyNote } from '../ui/EmptyNote';
import { StaleSign } from '../ui/StaleSign';
import { Unavailable } from '../ui/Unavailable';
import { pageHeading } from '../words';
import { CourtTv } from './CourtTv';
import { TvBoard } from './TvBoard';
import { TvControls } from './TvControls';
import { Venue } from './Venue';

/** The layout for a screen that is read from across a hall. */
export function Tv({ view, stale }: LayoutProps) {
  useWakeLock();
  return (
    <main className="tv">
      <StaleSign stale={stale} />
      {view ? <Programme view={view} /> : !stale && <Unavailable />}
      <TvControls canMirror={!!view && view.details.kind !== 'tournament'} />
    </main>
  );
}

function Programme({ view }: { view: PublicView }) {
  const { t } = usePage();
  const { state, details } = view;
  if (details.kind === 'tournament') return <Venue details={details} />;
  return (
    <>
      <h1 className="spoken">{pageHeading(t, view)}</h1>
      {details.kind === 'court' && <CourtTv board={state} details={details} />}
      {details.kind === 'match' && state && <TvBoard board={state} />}
      {details.kind === 'match' && !state && details.draft && (
        <PlannedMatchTv draft={details.draft} />
      )}
      {details.kind === 'match' && !state && !details.draft && (
        <EmptyNote title={t('spectator.notStarted')} message={t('spectator.notStartedText')} />
      )}
    </>
  );
}
