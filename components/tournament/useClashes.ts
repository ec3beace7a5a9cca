import type { Tournament } from '@/core/schemas/tournament';
import { findClashes, type Clash } from '@/core/tournament/timetable/clashes';
import type { TournamentView } from '@/core/tournament/view/types';
import { useScope } from './scope';

type Clashes = ReadonlyMap<string, Clash[]>;

const NO_CLASHES: Clashes = new Map();
const cache = new WeakMap<TournamentView, Clashes>();

function getCachedClashes(tournament: Tournament, view: TournamentView) {
  const clashes = cache.get(view) ?? findClashes(tournament, view);
  cache.set(view, clashes);
  return clashes;
}

/** The clashes by fixture id, computed once for each view. Only the organizer sees any. */
export function useClashes() {
  const { tournament, view, byPass } = useScope();
  return byPass ? NO_CLASHES : getCachedClashes(tournament, view);
}
