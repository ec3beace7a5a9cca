import type { LayoutProps } from './hooks/useLive';
import { MatchPage } from './match/MatchPage';
import { usePage } from './pageContext';
import { TournamentPage } from './tournament/TournamentPage';
import { Ball } from './ui/Ball';
import { StaleSign } from './ui/StaleSign';
import { Unavailable } from './ui/Unavailable';

/** The layout for a phone or a laptop. */
export function Site({ view, stale, isLoading }: LayoutProps) {
  const { t, options } = usePage();
  const showsBracket = view?.details.kind === 'tournament' && options.tab === 'bracket';
  return (
    <div className="site" data-bracket={showsBracket}>
      <main>
        <StaleSign stale={stale} />
        {!view && !stale && <Unavailable />}
        {view?.details.kind === 'match' && <MatchPage state={view.state} details={view.details} />}
        {view?.details.kind === 'tournament' && (
          <TournamentPage details={view.details} isLoading={isLoading} />
        )}
      </main>
      <footer className="caption">
        <Ball />
        {t('spectator.footer')}
      </footer>
    </div>
  );
}
