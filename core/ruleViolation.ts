import { MATCH_VIOLATION_CODES, type MatchViolation } from './log/violation';
import type { TournamentRefusal } from './tournament/refusal';

/** Why the rules do not allow an action or a command. The two sets of codes are disjoint. */
export type RuleViolation = MatchViolation | TournamentRefusal;

export const isMatchViolation = (violation: RuleViolation): violation is MatchViolation =>
  MATCH_VIOLATION_CODES.some((code) => code === violation.code);
