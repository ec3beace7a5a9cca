import type { HistoryEntry, Match } from '@/core/match/replay';
import type { Side } from '@/core/match/sides';
import type { SendPress } from './usePress';

export type EndingKind = 'time' | 'matchTime' | 'incomplete' | 'default' | 'abandoned';

/** A sheet, and what is already chosen when it opens. */
export type SheetRequest =
  | { kind: 'menu' | 'toss' | 'history' | 'corrections' | 'names' | 'latePlayer' | 'rotationFault' }
  | { kind: 'substitution' | 'sanction'; side: Side; player?: number }
  | { kind: 'length' }
  | { kind: 'scoreSheet' }
  | { kind: 'liberos' | 'emptyPosition'; side: Side }
  | { kind: 'player'; side: Side; player: number }
  | { kind: 'ending'; ending: EndingKind }
  | { kind: 'opening'; set: number }
  | { kind: 'entry'; entry: HistoryEntry };

export type OpenSheet = (request: SheetRequest) => void;

/** What every sheet of the scoreboard works with. Opening one closes the one before. */
export interface Desk {
  id: string;
  match: Match;
  press: SendPress;
  open: OpenSheet;
  close: () => void;
}
