import { SIDES, type Side } from '@/core/match/sides';
import type { MatchFormat } from '@/core/schemas/format';
import type { SignatureStage, Signer } from '@/core/schemas/scoreSheet';

const FINAL_SIGNERS: Signer[] = [
  'assistantScorer',
  'scorer',
  'A.captain',
  'B.captain',
  'secondReferee',
  'firstReferee',
];

/** Who signs for `side` before the match. */
export const listTeamSigners = ({ discipline }: MatchFormat, side: Side): Signer[] =>
  discipline === 'indoor' ? [`${side}.captain`, `${side}.coach`] : [`${side}.captain`];

/** Who signs at `stage`, in the suggested order. */
export const listSigners = (format: MatchFormat, stage: SignatureStage): Signer[] =>
  stage === 'final' ? FINAL_SIGNERS : SIDES.flatMap((side) => listTeamSigners(format, side));

/** The team that `signer` signs for. Null for an official. */
export const getSignerSide = (signer: Signer): Side | null =>
  SIDES.find((side) => signer.startsWith(`${side}.`)) ?? null;
