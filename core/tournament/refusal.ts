import type { Result } from '@/core/result';

export type TournamentRefusal =
  | { code: 'tooFewTeams' | 'tooManyTeams' | 'tooManyCourts'; count: number }
  | { code: 'tooManyFixtures'; count: number; limit: number }
  | {
      code: 'dependentBegun' | 'begun' | 'awaitsMatch' | 'feedsAnother' | 'courtRemoved';
      number: number;
    }
  | { code: 'hasPlayed' | 'alreadyEntered' | 'mayMeetItself'; team: string }
  | {
      code:
        | 'beachOnly'
        | 'noCourts'
        | 'unknownTimeZone'
        | 'locked'
        | 'gone'
        | 'courtBusy'
        | 'sidesUnknown'
        | 'notPlayed'
        | 'hasResult'
        | 'outsiders'
        | 'roundUnfinished'
        | 'firstRound'
        | 'noPairing'
        | 'sameSides'
        | 'circular';
    };

export type Decision<T> = Result<T, TournamentRefusal>;
