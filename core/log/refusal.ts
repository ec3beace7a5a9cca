import type { MatchEvent } from '@/core/schemas/event';

type RefusalCode =
  | 'unreadable'
  | 'notStarted'
  | 'alreadyStarted'
  | 'matchOver'
  | 'betweenSets'
  | 'setInPlay'
  | 'otherSet'
  | 'nothingToUndo'
  | 'undoLimit'
  | 'lineupIncomplete'
  | 'listedTwice'
  | 'tooManyLiberos'
  | 'staysLibero'
  | 'notOnRoster'
  | 'expelled'
  | 'disqualified'
  | 'outForMatch'
  | 'replaceFirst'
  | 'noTimeoutsLeft'
  | 'noSubstitutions'
  | 'substitutionLimit'
  | 'alreadyOnCourt'
  | 'notOnCourt'
  | 'liberoSubstituted'
  | 'returnsOnlyFor'
  | 'leavesOnlyFor'
  | 'alreadyEntered'
  | 'alreadyLeft'
  | 'legalSubstitutionExists'
  | 'notLibero'
  | 'liberoBackRowOnly'
  | 'liberoCannotServe'
  | 'liberoServesElsewhere'
  | 'liberoNeedsRally'
  | 'liberoOnCourt'
  | 'liberoLeavesFor'
  | 'cannotNameLibero'
  | 'alreadyWarned'
  | 'sanctionTooLight'
  | 'delayWarningFirst'
  | 'playHasBegun'
  | 'levelSet'
  | 'noWinner'
  | 'setAfterTheEnd'
  | 'totalForEachPair'
  | 'numberTaken'
  | 'rosterFull'
  | 'nothingToCorrect'
  | 'notCurrentSet'
  | 'tooManyPoints'
  | 'breaksLaterEvents';

/** Why an action is not allowed. The code names the message, and the rest fills it in. */
export interface Refusal {
  refused: RefusalCode;
  player?: number;
  other?: number;
  limit?: number;
  set?: number;
  /** With `breaksLaterEvents`: the events that would become illegal. */
  broken?: SkippedEvent[];
}

/** An event that is illegal where it stands, as can happen after a merge. */
export interface SkippedEvent {
  event: MatchEvent;
  refusal: Refusal;
}

export const isRefusal = (outcome: object): outcome is Refusal => 'refused' in outcome;
