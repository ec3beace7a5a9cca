import { SIDES, type Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import type { Action } from '@/core/schemas/action';
import type { EditableAction } from '@/core/schemas/correction';
import type { Sanction } from '@/core/schemas/playAction';

const DRAFT_TYPES = [
  'point',
  'timeout',
  'substitution',
  'libero',
  'sanction',
  'sideSwitch',
] as const;

/** The inputs from which a changed or a missed action is built. */
export interface ActionDraft {
  type: (typeof DRAFT_TYPES)[number];
  team: Side;
  playerOut?: number;
  playerIn?: number;
  exceptional?: boolean;
  sanction?: Sanction;
}

export interface DraftFieldsProps {
  /** The match at the moment of the action. */
  state: MatchState;
  draft: ActionDraft;
  onChange: (draft: ActionDraft) => void;
}

/** Lists the types of action that can be inserted at `state`. */
export function listInsertableTypes({ phase, format, courts }: MatchState) {
  const isPlaying = phase === 'playing';
  const hasPlayers = !format.scoreOnly;
  const isAvailable = {
    point: isPlaying,
    timeout: isPlaying && format.timeoutsPerSet > 0,
    substitution: isPlaying && hasPlayers && format.subsPerSet !== null,
    libero: isPlaying && SIDES.some((side) => courts[side].liberos.length > 0),
    sanction: hasPlayers && phase !== 'over',
    sideSwitch: isPlaying,
  };
  return DRAFT_TYPES.filter((type) => isAvailable[type]);
}

/** Returns the draft of a substitution, a libero replacement or a sanction, and otherwise null. */
export function createDraft(action: Action): ActionDraft | null {
  if (action.type === 'sanction')
    return { type: action.type, team: action.team, sanction: action.payload };
  if (action.type === 'substitution')
    return { type: action.type, team: action.team, ...action.payload };
  if (action.type !== 'libero' || action.payload.kind !== 'replace') return null;
  const { playerIn, playerOut } = action.payload;
  return { type: action.type, team: action.team, playerIn, playerOut };
}

/** Returns null while an input is missing. */
export function buildAction(draft: ActionDraft): EditableAction | null {
  const { type, team, playerIn, playerOut, exceptional, sanction } = draft;
  if (type === 'sideSwitch') return { type };
  if (type === 'point' || type === 'timeout') return { type, team };
  if (type === 'sanction') return sanction ? { type, team, payload: sanction } : null;
  if (playerIn === undefined || playerOut === undefined) return null;
  return type === 'libero'
    ? { type, team, payload: { kind: 'replace', playerIn, playerOut } }
    : { type, team, payload: { playerIn, playerOut, ...(exceptional && { exceptional }) } };
}
