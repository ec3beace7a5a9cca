import { SIDES, type Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import type { MatchFormat } from '@/core/schemas/format';
import type { SheetDetails, SignatureStage, Signer } from '@/core/schemas/scoreSheet';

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

/** The name that the roster or the details give for `signer`, or an empty string. */
export function getSignerName({ teams }: MatchState, details: SheetDetails, signer: Signer) {
  if (signer !== 'A.captain' && signer !== 'B.captain') return details[`${signer}.name`] ?? '';
  const { players, captain } = signer === 'A.captain' ? teams.A : teams.B;
  return players.find(({ number }) => number === captain)?.name ?? '';
}

/** Many matches have no assistant scorer or second referee, so those are expected only if named. */
export const isSignerExpected = (details: SheetDetails, signer: Signer) =>
  (signer !== 'assistantScorer' && signer !== 'secondReferee') || !!details[`${signer}.name`];
