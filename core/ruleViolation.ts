import type { Refusal } from './log/refusal';
import type { TournamentRefusal } from './tournament/refusal';

/** Why the rules do not allow an action or a command. */
export type RuleViolation = Refusal | TournamentRefusal;
