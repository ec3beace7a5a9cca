import { dequal } from 'dequal';
import { findClosingSignature, isApproval, packIds, partitionByClosure } from '@/core/log/closure';
import { openConflict } from '@/core/log/conflict';
import { memoizeByLog } from '@/core/log/log';
import type { MatchViolation } from '@/core/log/violation';
import { replay, type Match } from '@/core/match/replay';
import { setScores } from '@/core/match/state';
import { err, ok, type Result } from '@/core/result';
import { fitsPayloadLimit, type MatchEvent, type MatchLog } from '@/core/schemas/event';
import { approvalSchema, type Approval, type Signature } from '@/core/schemas/scoreSheet';

export type ApprovalEntry = Approval & { event: MatchEvent };

/** The readable approval events of `log`, oldest first. */
export const listApprovals = memoizeByLog((log): ApprovalEntry[] =>
  log.filter(isApproval).flatMap((event) => {
    const approval = approvalSchema.safeParse(event).data;
    return approval ? { ...approval, event } : [];
  }),
);

/** What a final signature confirms. Undefined until the match is over. */
export const getSignedResult = ({ state }: Match): Signature['result'] =>
  state.ending ? { sets: [...setScores(state)], ending: state.ending } : undefined;

export const closesMatch = ({ stage, signer }: Pick<Signature, 'stage' | 'signer'>) =>
  stage === 'final' && signer === 'firstReferee';

/** Returns the violation that a signature of `role` would cause now, or null. */
export function checkSigning(
  match: Match,
  role: Pick<Signature, 'stage' | 'signer'>,
): MatchViolation | null {
  if (role.stage === 'preMatch') return null;
  if (!match.state.ending) return { code: 'matchNotOver' };
  if (openConflict(match.log)) return { code: 'conflictUnsettled' };
  return closesMatch(role) && findClosingSignature(match.log) ? { code: 'matchClosed' } : null;
}

function completeSignature(match: Match, signature: Signature): Result<Signature, MatchViolation> {
  const violation = checkSigning(match, signature);
  if (violation) return err(violation);
  if (signature.stage === 'final' && !dequal(signature.result, getSignedResult(match))) {
    return err({ code: 'signedResultChanged' });
  }
  if (!closesMatch(signature) || !signature.strokes) return ok(signature);
  const closing = { ...signature, covers: packIds(partitionByClosure(match.log).covered) };
  return fitsPayloadLimit(closing) ? ok(closing) : err({ code: 'tooLongToClose' });
}

/** Returns the payload with which `approval` is appended to `log`, if the rules allow it. */
export function createApprovalPayload(
  log: MatchLog,
  approval: Approval,
): Result<Approval['payload'], MatchViolation> {
  const { match } = replay(log);
  if (!match) return err({ code: 'notStarted' });
  if (!approvalSchema.safeParse(approval).success) return err({ code: 'unreadable' });
  if (approval.type === 'signature') return completeSignature(match, approval.payload);
  if (approval.type === 'protestText') return ok(approval.payload);
  const isCurrent = approval.payload.closingId === findClosingSignature(log)?.id;
  return isCurrent ? ok(approval.payload) : err({ code: 'matchNotClosed' });
}

/** Only the owner of a match, or the device that closed it, may reopen it. */
export const canReopen = (closing: MatchEvent, caller: { isOwner: boolean; deviceId: string }) =>
  caller.isOwner || caller.deviceId === closing.deviceId;
