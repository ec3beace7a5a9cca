import { MATCH_VIOLATION_CODES, type MatchViolation } from './log/violation';
import type { TournamentViolation } from './tournament/violation';

/** Why the rules do not allow an action or a command. The two sets of codes are disjoint. */
export type RuleViolation = MatchViolation | TournamentViolation;

export const isMatchViolation = (violation: RuleViolation): violation is MatchViolation =>
  MATCH_VIOLATION_CODES.some((code) => code === violation.code);
