import type { Result } from '@/core/result';

/** Why a command or a fixture's action is not allowed. `code` names the message. */
export type TournamentViolation =
  | {
      code:
        'tooFewTeams' | 'tooManyTeams' | 'tooManyCourts' | 'tooManyDivisions' | 'tooManyWindows';
      count: number;
    }
  | { code: 'tooManyFixtures'; count: number; limit: number }
  | {
      code:
        | 'dependentBegun'
        | 'begun'
        | 'awaitsMatch'
        | 'feedsAnother'
        | 'changesBegunMatch'
        | 'signedAndClosed';
      number: number;
    }
  | { code: 'hasPlayed' | 'alreadyEntered' | 'mayMeetItself' | 'teamInFixture'; team: string }
  /** The command applies only if its `discards` list `matchIds`. `count` is their number. */
  | { code: 'wouldDiscard'; count: number; matchIds: string[] }
  | {
      code:
        | 'beachOnly'
        | 'noCourts'
        | 'unknownTimeZone'
        | 'locked'
        | 'drawChanged'
        | 'gone'
        | 'teamGone'
        | 'courtClosed'
        | 'lastDivision'
        | 'groupTooSmall'
        | 'groupFull'
        | 'otherDivision'
        | 'noTablePoints'
        | 'otherTeams'
        | 'sidesUnknown'
        | 'notPlayed'
        | 'hasResult'
        | 'notCovered'
        | 'reportedElsewhere'
        | 'outsiders'
        | 'roundUnfinished'
        | 'firstRound'
        | 'noPairing'
        | 'sameSides'
        | 'circular';
    };

export type TournamentResult<T> = Result<T, TournamentViolation>;
