import { dequal } from 'dequal';
import { findClosingSignature, isClosingSignature } from '@/core/log/closure';
import type { Match } from '@/core/match/replay';
import type { MatchEvent } from '@/core/schemas/event';
import type { SheetDetails, Signature } from '@/core/schemas/scoreSheet';
import { getSignedResult, listApprovals } from './approvals';
import { filterDetails, getDetailSide, getRecordDetails, type SheetRecord } from './details';

export type SigningRole = Pick<Signature, 'stage' | 'signer'>;

type StoredSignature = Signature & { event: MatchEvent };

/** `voided`: the match was reopened since. `outdated`: what was signed has changed since. */
export type SignatureEntry = StoredSignature & { status: 'valid' | 'voided' | 'outdated' };

export const hasSameRole = (a: SigningRole, b: SigningRole) =>
  a.stage === b.stage && a.signer === b.signer;

/** The reopenings that took effect, oldest first. One after the current closing came too late. */
export function listReopenings({ log }: Match) {
  const closing = findClosingSignature(log);
  return listApprovals(log)
    .filter((approval) => approval.type === 'reopen')
    .filter(({ event }) => !closing || event.createdAt < closing.createdAt);
}

/** The latest signature of each role since the match's start, oldest first. */
function listLatestSignatures({ log, history }: Match): StoredSignature[] {
  const closing = findClosingSignature(log);
  const startIndex = log.findIndex(({ id }) => id === history[0]?.event.id);
  const signatures = listApprovals(log)
    .filter((approval) => approval.type === 'signature')
    .filter(({ event }) => log.indexOf(event) > startIndex)
    .filter(({ event }) => !closing || event === closing || !isClosingSignature(event))
    .map(({ event, payload }) => ({ ...payload, event }));
  return signatures.filter(
    (signature) => signature === signatures.findLast((other) => hasSameRole(other, signature)),
  );
}

function getStatus(
  match: Match,
  { stage, result, event }: StoredSignature,
): SignatureEntry['status'] {
  if (stage === 'preMatch') return 'valid';
  if (isClosingSignature(event))
    return event === findClosingSignature(match.log) ? 'valid' : 'voided';
  if (listReopenings(match).some((reopening) => reopening.event.createdAt > event.createdAt)) {
    return 'voided';
  }
  return dequal(result, getSignedResult(match)) ? 'valid' : 'outdated';
}

const listSignatureEntries = (match: Match): SignatureEntry[] =>
  listLatestSignatures(match).map((signature) => ({
    ...signature,
    status: getStatus(match, signature),
  }));

/** Signed values override those of `record`, the newest last. A closed match has only signed ones. */
function mergeSignedDetails(record: SheetRecord, signatures: SignatureEntry[]): SheetDetails {
  const valid = signatures.filter(({ status }) => status === 'valid');
  const closing = valid.find(({ event }) => isClosingSignature(event));
  if (closing) return closing.details;
  return valid.reduce(
    (merged, { details }) => ({ ...merged, ...details }),
    getRecordDetails(record),
  );
}

/** The details that the sheet prints, and each role's latest signature. */
export function getSignedSheet(match: Match, record: SheetRecord) {
  const entries = listSignatureEntries(match);
  const details = mergeSignedDetails(record, entries);
  const signatures = entries.map((entry): SignatureEntry => {
    const isOverridden = !dequal({ ...details, ...entry.details }, details);
    return entry.status === 'valid' && isOverridden ? { ...entry, status: 'outdated' } : entry;
  });
  return { details, signatures };
}

/**
 * What `role` signs now. Before the match that is one team's staff and licences. After it, it is the
 * result and all details, with each team's as that team signed them.
 */
export function getSigningContent(
  match: Match,
  record: SheetRecord,
  { stage, signer }: SigningRole,
): Pick<Signature, 'details' | 'result'> {
  const binding = listSignatureEntries(match).filter(
    (entry) => isClosingSignature(entry.event) || (stage === 'final' && entry.stage === 'preMatch'),
  );
  const details = mergeSignedDetails(record, binding);
  if (stage === 'final') return { details, result: getSignedResult(match) };
  return { details: filterDetails(details, (key) => getDetailSide(key) === getDetailSide(signer)) };
}
