import type { HistoryEntry } from '@/core/match/replay';
import type { Effect } from '@/core/match/state';
import { toPublicAction } from './action';
import { pickFields } from './pickFields';
import type { HistoryLine } from './types';

/** The allow-list of effect kinds and their fields. */
function toPublicEffect(effect: Effect): Effect | null {
  switch (effect.kind) {
    case 'point':
      return {
        ...pickFields(effect, ['kind', 'team']),
        serve: effect.serve && pickFields(effect.serve, ['team', 'player']),
      };
    case 'sideSwitch':
    case 'technicalTimeout':
    case 'nextRallyDecides':
    case 'nextRallyDecidesMatch':
    case 'matchDrawn':
      return { kind: effect.kind };
    case 'liberoOff':
      return pickFields(effect, ['kind', 'team', 'libero', 'player']);
    case 'setWon':
      return { ...pickFields(effect, ['kind', 'team', 'set']), score: effect.score };
    case 'setDrawn':
      return { ...pickFields(effect, ['kind', 'set']), score: effect.score };
    case 'serveLimitRotation':
    case 'serveLimitSideOut':
    case 'incomplete':
    case 'matchWon':
      return pickFields(effect, ['kind', 'team']);
    default:
      return null;
  }
}

/** Replay shares one array among equal rallies, and this cache shares its public copy likewise. */
const publicEffectsCache = new WeakMap<readonly Effect[], readonly Effect[]>();

function toPublicEffects(effects: readonly Effect[]): readonly Effect[] {
  const cached = publicEffectsCache.get(effects);
  if (cached) return cached;
  const publicEffects = effects.flatMap((effect) => toPublicEffect(effect) ?? []);
  publicEffectsCache.set(effects, publicEffects);
  return publicEffects;
}

function toHistoryLine(entry: HistoryEntry): HistoryLine | null {
  const { set, mark, score, effects } = entry;
  const action = toPublicAction(entry.action);
  return action && { set, action, mark, score, effects: toPublicEffects(effects) };
}

/** An entry whose action is private has no line. */
export const toPublicHistory = (history: readonly HistoryEntry[]): HistoryLine[] =>
  history.map(toHistoryLine).filter((line) => line !== null);
