import type { MatchEvent } from '@/core/schemas/event';

export const MATCH_VIOLATION_CODES = [
  'unreadable',
  'notStarted',
  'alreadyStarted',
  'matchOver',
  'betweenSets',
  'setInPlay',
  'otherSet',
  'nothingToUndo',
  'undoLimit',
  'lineupIncomplete',
  'tooFewPlayers',
  'samePlayersEverySet',
  'courtFull',
  'belowMinimumPlayers',
  'noClock',
  'clockPaused',
  'clockRunning',
  'timeIsUp',
  'setAlreadyLonger',
  'listedTwice',
  'tooManyLiberos',
  'staysLibero',
  'notOnRoster',
  'expelled',
  'disqualified',
  'outForMatch',
  'replaceFirst',
  'noTimeoutsLeft',
  'noSubstitutions',
  'substitutionLimit',
  'alreadyOnCourt',
  'notOnCourt',
  'liberoSubstituted',
  'returnsOnlyFor',
  'leavesOnlyFor',
  'alreadySubstitutedIn',
  'alreadyLeft',
  'legalSubstitutionExists',
  'notLibero',
  'liberoBackRowOnly',
  'liberoCannotServe',
  'liberoServesElsewhere',
  'liberoNeedsRally',
  'liberoOnCourt',
  'liberoLeavesFor',
  'cannotNameLibero',
  'alreadyWarned',
  'sanctionTooLight',
  'delayWarningFirst',
  'playHasBegun',
  'levelSet',
  'noWinner',
  'setAfterTheEnd',
  'totalForEachPair',
  'numberTaken',
  'rosterFull',
  'nothingToCorrect',
  'notCurrentSet',
  'tooManyPoints',
  'breaksLaterEvents',
] as const;

/** Why an action is illegal. `code` selects the message; the other fields are its parameters. */
export interface MatchViolation {
  code: (typeof MATCH_VIOLATION_CODES)[number];
  player?: number;
  other?: number;
  limit?: number;
  set?: number;
  /** With `breaksLaterEvents`: the events that would become illegal. */
  broken?: SkippedEvent[];
}

/** An event that is illegal at its position in the log, as can happen after a merge. */
export interface SkippedEvent {
  event: MatchEvent;
  violation: MatchViolation;
}
