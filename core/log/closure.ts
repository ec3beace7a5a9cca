import { base64, hex } from '@scure/base';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import type { Approval } from '@/core/schemas/scoreSheet';
import { memoizeByLog } from './log';

const APPROVAL_TYPES: readonly string[] = [
  'signature',
  'protestText',
  'reopen',
  'duplicateClosing',
] satisfies Approval['type'][];

/** Whether `event` approves the score sheet. Every other event is an event of play. */
export const isApproval = ({ type }: { type: string }) => APPROVAL_TYPES.includes(type);

const toHex = (id: string) => id.replaceAll('-', '');

/** Encodes the ids of `events` in 16 bytes each, as base64. */
export const packIds = (events: MatchLog) =>
  base64.encode(hex.decode(events.map(({ id }) => toHex(id)).join('')));

/** Returns the ids in `packed` without hyphens, or null if it is not valid base64. */
function unpackIds(packed: string): Set<string> | null {
  try {
    return new Set(hex.encode(base64.decode(packed)).match(/.{32}/g));
  } catch {
    return null;
  }
}

export const isClosingSignature = ({ type, payload }: MatchEvent) =>
  type === 'signature' && typeof payload.covers === 'string';

/** The id of the closing signature that `event` voids, or undefined if it voids none. */
export const getVoidedClosingId = ({ type, payload }: MatchEvent) =>
  type === 'reopen' || type === 'duplicateClosing' ? payload.closingId : undefined;

/** The signature that has closed the match: the first that is not void. Null while it is open. */
export function findClosingSignature(log: MatchLog): MatchEvent | null {
  const approvals = log.filter(isApproval);
  const voidedIds = new Set(approvals.map(getVoidedClosingId));
  return approvals.find((event) => isClosingSignature(event) && !voidedIds.has(event.id)) ?? null;
}

/**
 * Splits the events of play in `log` into those that the closing signature covers and the rest.
 * While the match is open, all are `covered`.
 */
export const partitionByClosure = memoizeByLog(
  (log): { covered: MatchLog; uncovered: MatchLog } => {
    if (!log.some(isApproval)) return { covered: log, uncovered: [] };
    const play = log.filter((event) => !isApproval(event));
    const closing = findClosingSignature(log);
    const coveredIds = closing && unpackIds(String(closing.payload.covers));
    const isCovered = ({ id }: MatchEvent) => !coveredIds || coveredIds.has(toHex(id));
    return {
      covered: play.filter(isCovered),
      uncovered: play.filter((event) => !isCovered(event)),
    };
  },
);

/**
 * The events that can be in conflict. A closed match has none. A void closing signature is one, so
 * that play which it did not cover raises a conflict once the match is reopened.
 */
export const listContestableEvents = (log: MatchLog): MatchLog =>
  findClosingSignature(log)
    ? []
    : log.filter((event) => !isApproval(event) || isClosingSignature(event));
