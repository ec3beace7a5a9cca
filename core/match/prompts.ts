import type { HistoryEntry, Match } from './replay';
import { winsSet } from './setRules';
import { plusOne, type Side } from './sides';
import type { Effect, MatchState } from './state';

export interface Pause {
  kind: 'timeout' | 'technicalTimeout' | 'interval';
  team: Side | null;
  /** The `createdAt` of the event that began it. */
  since: string;
  seconds: number;
}

/** Whether the next rally can win this team the set or the match. */
export function pointAtStake(state: MatchState, side: Side): 'setPoint' | 'matchPoint' | null {
  if (state.phase !== 'playing' || !winsSet(state, plusOne(state.score, side), side)) return null;
  return state.setsWon[side] + 1 === state.format.setsToWin ? 'matchPoint' : 'setPoint';
}

const brought = ({ effects }: HistoryEntry, kind: Effect['kind']) =>
  effects.some((effect) => effect.kind === kind);

/** The last rally, or start or end of a set, and all that followed it, newest first. */
function currentStoppage({ history }: Match): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (let index = history.length - 1; index >= 0; index--) {
    const entry = history[index];
    if (!entry || entry.mark === 'struck') continue;
    entries.push(entry);
    const { type } = entry.action;
    if (type === 'point' || type === 'setStart' || brought(entry, 'setWon')) break;
  }
  return entries;
}

/** The countdown that no rally has ended yet. Whether its time is up is for the caller's clock to say. */
export function currentPause(match: Match): Pause | null {
  const { phase, format } = match.state;
  if (phase === 'over') return null;
  for (const entry of currentStoppage(match)) {
    const { event } = entry;
    const pause = { team: null, since: event.createdAt, seconds: format.timeoutSeconds };
    if (brought(entry, 'setWon'))
      return { ...pause, kind: 'interval', seconds: format.intervalSeconds };
    if (brought(entry, 'technicalTimeout')) return { ...pause, kind: 'technicalTimeout' };
    if (event.type === 'timeout') return { ...pause, kind: 'timeout', team: event.team };
  }
  return null;
}

const NOTICES: readonly Effect['kind'][] = [
  'sideSwitch',
  'liberoOff',
  'nextRallyDecides',
  'incomplete',
];

/** What the scorer must be told before the next rally. */
export const currentNotices = (match: Match): Effect[] =>
  currentStoppage(match).flatMap(({ effects }) =>
    effects.filter(({ kind }) => NOTICES.includes(kind)),
  );
