import { isMatchViolation, type RuleViolation } from '@/core/ruleViolation';
import type { ErrorCode } from '@/lib/errors';
import { getViolationText } from './matchWords';
import { getTournamentViolationText } from './tournamentWords';
import type { TextKey, Translate } from './translate';

const ERROR_TEXTS: Record<ErrorCode, TextKey> = {
  notSaved: 'common.saveFailed',
  unreachable: 'failure.unreachable',
  invalid: 'failure.invalid',
  unauthorized: 'failure.unauthorized',
  accountDeleted: 'failure.accountDeleted',
  quotaExceeded: 'failure.quotaExceeded',
  updateRequired: 'failure.updateRequired',
  unexpected: 'failure.unexpected',
  forbidden: 'failure.forbidden',
  notFound: 'failure.gone',
  deleted: 'failure.gone',
  staleVersion: 'failure.staleVersion',
  tooLarge: 'failure.tooLarge',
  rateLimited: 'failure.unavailable',
  internal: 'failure.unavailable',
  unavailable: 'failure.unavailable',
};

/** Returns the user-facing message for the `error` of a store action's result. */
export function getFailureText(t: Translate, error: ErrorCode | RuleViolation) {
  if (typeof error === 'string') return t(ERROR_TEXTS[error]);
  return isMatchViolation(error)
    ? getViolationText(t, error)
    : getTournamentViolationText(t, error);
}
