import type { Score } from '@/core/match/sides';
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
  'improperRequestRepeated',
  'recoveryUsed',
  'matchClosed',
  'matchNotClosed',
  'matchNotOver',
  'conflictUnsettled',
  'signedResultChanged',
  'tooLongToClose',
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
  'breaksOtherSet',
  'setUnfinished',
  'setAlreadyOver',
  'replacementMissing',
  'lineupChangesScore',
  'pointCancelled',
  'insertionLimit',
] as const;

/** Why an action is illegal. `code` selects the message; the other fields are its parameters. */
export interface MatchViolation {
  code: (typeof MATCH_VIOLATION_CODES)[number];
  player?: number;
  other?: number;
  limit?: number;
  set?: number;
  /** With `setUnfinished`: the score at which the set would stop. */
  score?: Score;
  /** With `breaksLaterEvents` and `breaksOtherSet`: the events that would become illegal. */
  broken?: SkippedEvent[];
}

/** An event that is illegal at its position in the log, as can happen after a merge. */
export interface SkippedEvent {
  event: MatchEvent;
  violation: MatchViolation;
}

/** Lists the elements of `after` whose event is not in `before`. */
export function listNewlySkipped(before: SkippedEvent[], after: SkippedEvent[]): SkippedEvent[] {
  const knownIds = new Set(before.map(({ event }) => event.id));
  return after.filter(({ event }) => !knownIds.has(event.id));
}
