import { isEdit } from '@/core/schemas/correction';
import type { InjuryKind } from '@/core/schemas/scoreSheet';
import { closeSet } from './endings';
import { getInjurySeconds } from './notes';
import type { HistoryEntry, Match } from './replay';
import { winsSet } from './setRules';
import { plusOne, type Side } from './sides';
import { updated, type Effect, type MatchState } from './state';

export interface Pause {
  kind: 'timeout' | 'technicalTimeout' | 'interval' | InjuryKind;
  team: Side | null;
  /** The injured player's shirt number. */
  player?: number;
  /** The `createdAt` of the event that began it. */
  since: string;
  seconds: number;
}

/** Whether the next rally can win this team the set or the match. */
export function pointAtStake(state: MatchState, side: Side): 'setPoint' | 'matchPoint' | null {
  if (state.phase !== 'playing') return null;
  if (state.nextRallyDecidesMatch) return 'matchPoint';
  const score = plusOne(state.score, side);
  if (!winsSet(state, score, side)) return null;
  return closeSet(updated(state, { score }), side).winner === side ? 'matchPoint' : 'setPoint';
}

const brought = ({ effects }: HistoryEntry, kind: Effect['kind']) =>
  effects.some((effect) => effect.kind === kind);

const endedSet = (entry: HistoryEntry) => brought(entry, 'setWon') || brought(entry, 'setDrawn');

/** The last rally, or start or end of a set, and all that followed it, newest first. */
function currentStoppage({ history }: Match): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (let index = history.length - 1; index >= 0; index--) {
    const entry = history[index];
    if (!entry || entry.mark === 'struck') continue;
    entries.push(entry);
    const { type } = entry.action;
    if (type === 'point' || type === 'setStart' || endedSet(entry)) break;
  }
  return entries;
}

/** The countdown that no rally has ended yet. Whether its time is up is for the caller's clock to say. */
export function currentPause(match: Match): Pause | null {
  const { phase, format } = match.state;
  if (phase === 'over') return null;
  for (const entry of currentStoppage(match)) {
    const { event, action } = entry;
    const pause = { team: null, since: event.createdAt, seconds: format.timeoutSeconds };
    if (endedSet(entry)) return { ...pause, kind: 'interval', seconds: format.intervalSeconds };
    if (brought(entry, 'technicalTimeout')) return { ...pause, kind: 'technicalTimeout' };
    if (event.type === 'timeout') return { ...pause, kind: 'timeout', team: event.team };
    if (action.type === 'note' && 'player' in action.payload)
      return { ...pause, ...action.payload, seconds: getInjurySeconds(format) };
  }
  return null;
}

const NOTICES: readonly Effect['kind'][] = [
  'sideSwitch',
  'liberoOff',
  'nextRallyDecides',
  'incomplete',
  'serveLimitRotation',
  'serveLimitSideOut',
];

/** A `liberoOff` notice is obsolete once a libero or a substitute has replaced the returning player. */
function isObsolete({ courts }: MatchState, effect: Effect): boolean {
  if (effect.kind !== 'liberoOff') return false;
  const { actingLibero, slots } = courts[effect.team];
  return actingLibero !== null || !slots.includes(effect.player);
}

/** An edit states for itself whether a side switch is due, and so supersedes those before it. */
function listCurrentEffects(match: Match): Effect[] {
  const entries = currentStoppage(match);
  const editIndex = entries.findIndex(
    ({ action }) => action.type === 'correction' && isEdit(action.payload),
  );
  return entries.flatMap(({ effects }, index) =>
    editIndex >= 0 && index > editIndex
      ? effects.filter(({ kind }) => kind !== 'sideSwitch')
      : effects,
  );
}

/** What the scorer must be told before the next rally. */
export function currentNotices(match: Match): Effect[] {
  const { state } = match;
  const notices = listCurrentEffects(match).filter(
    (effect) => NOTICES.includes(effect.kind) && !isObsolete(state, effect),
  );
  const isDecidingRally = state.nextRallyDecidesMatch && state.phase !== 'over';
  return isDecidingRally ? [{ kind: 'nextRallyDecidesMatch' }, ...notices] : notices;
}
