import type { Refusal } from '@/core/log/refusal';
import type { TournamentRefusal } from '@/core/tournament/refusal';
import type { Problem } from '@/lib/storage/outcome';
import { refusalText } from './matchWords';
import { tournamentRefusalText } from './tournamentWords';
import type { TextKey, Translate } from './translate';

const PROBLEMS: Record<Problem, TextKey> = {
  notSaved: 'common.saveFailed',
  unreachable: 'failure.unreachable',
  invalid: 'failure.invalid',
  unauthorized: 'failure.unauthorized',
  forbidden: 'failure.forbidden',
  notFound: 'failure.gone',
  deleted: 'failure.gone',
  staleVersion: 'failure.staleVersion',
  tooLarge: 'failure.tooLarge',
  rateLimited: 'failure.unavailable',
  internal: 'failure.unavailable',
  unavailable: 'failure.unavailable',
};

type Failure = { problem: Problem } | { problem: 'refused'; refusal: Refusal | TournamentRefusal };

/** Returns the user-facing message for `failure`, the outcome of a store action. */
export function getFailureText(t: Translate, failure: Failure) {
  if (failure.problem !== 'refused') return t(PROBLEMS[failure.problem]);
  const { refusal } = failure;
  return 'code' in refusal ? tournamentRefusalText(t, refusal) : refusalText(t, refusal);
}
