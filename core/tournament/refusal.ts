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

export type Decision<T> = { ok: true; value: T } | { ok: false; refusal: TournamentRefusal };

export const allow = <T>(value: T): Decision<T> => ({ ok: true, value });

export const refuse = (refusal: TournamentRefusal): Decision<never> => ({ ok: false, refusal });
