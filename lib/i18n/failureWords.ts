import type { Refusal } from '@/core/log/refusal';
import type { Problem } from '@/lib/storage/outcome';
import { refusalText } from './matchWords';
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

export type Failure = { problem: Problem } | { problem: 'refused'; refusal: Refusal };

/** Why one of a store's actions did nothing. */
export const failureText = (t: Translate, failure: Failure) =>
  failure.problem === 'refused' ? refusalText(t, failure.refusal) : t(PROBLEMS[failure.problem]);
