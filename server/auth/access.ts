import { and, eq, ne, sql } from 'drizzle-orm';
import type { MatchRecord } from '@/core/schemas/match';
import type { PassTarget } from '@/core/schemas/pass';
import type { MatchEntry, TournamentEntry } from '@/core/schemas/sync';
import type { PassCoverage } from '@/core/tournament/passCoverage';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import type { Notice } from '../db/feed';
import { KEY_PLACEHOLDERS, memoizeStatement, type RecordKey } from '../db/queryHelpers';
import { fixtures } from '../db/schema';
import { fixturesOf } from '../db/tournaments';
import { Failure } from '../failure';
import type { AccountCaller, Caller, PassCaller } from './callers';
import { NO_LINK, redactMatch } from './passFields';

// What a caller may read and write, over HTTP and on a socket. Every key holds the caller's
// account, so an account may do anything with what it can name. The rules here are for passes.

const createNotCoveredFailure = () =>
  new Failure('forbidden', 'A pass only reads and scores the matches that it covers.');

export function asAccount(caller: Caller): AccountCaller {
  if (caller.kind === 'pass') throw createNotCoveredFailure();
  return caller;
}

export function asPass(caller: Caller): PassCaller {
  if (caller.kind !== 'pass') throw new Failure('forbidden', 'The token is not a pass.');
  return caller;
}

const getTournamentKey = (pass: PassCaller): RecordKey => ({
  ownerId: pass.ownerId,
  id: pass.tournamentId,
});

/** The key of a record that only the account itself may use. */
export const ownKey = (caller: Caller, id: string): RecordKey => ({
  ownerId: asAccount(caller).ownerId,
  id,
});

/** The tournament of `pass`, no older than the start of its call. */
export const readPassSnapshot = ({ tournamentSnapshots }: Context, pass: PassCaller) =>
  tournamentSnapshots.read(getTournamentKey(pass), pass.latestChange);

const selectCourts = memoizeStatement((db) =>
  db
    .select({ court: fixtures.court })
    .from(fixtures)
    .where(and(fixturesOf(KEY_PLACEHOLDERS), eq(fixtures.matchId, sql.placeholder('matchId'))))
    .prepare('select_courts'),
);

async function coversMatch(context: Context, pass: PassCaller, matchId: string) {
  const { target } = pass;
  if (target.kind !== 'court') {
    return (await readPassSnapshot(context, pass)).coverage.coversMatch(target, matchId);
  }
  // Nearly every point comes by a court pass, for which one row gives the answer.
  const courts = await selectCourts(context.db).execute({ ...getTournamentKey(pass), matchId });
  return courts.some(({ court }) => court === target.court);
}

/** The key of a match to read or score. A pass must cover it right now. */
export async function matchKey(context: Context, caller: Caller, id: string): Promise<RecordKey> {
  if (caller.kind === 'pass' && !(await coversMatch(context, caller, id))) {
    throw createNotCoveredFailure();
  }
  return { ownerId: caller.ownerId, id };
}

export async function readCoveredMatchIds(context: Context, pass: PassCaller) {
  const { coverage } = await readPassSnapshot(context, pass);
  return new Set(coverage.listFixtures(pass.target).map(({ matchId }) => matchId));
}

/** A pass cannot take a match out of its tournament, nor name the fixture of another match. */
export async function checkMatchRecord(
  db: Queries,
  caller: Caller,
  { id, tournamentId, fixtureId }: MatchRecord,
) {
  if (caller.kind === 'account') return;
  if (tournamentId !== caller.tournamentId || !fixtureId) throw createNotCoveredFailure();
  const isOfOtherMatch = and(
    fixturesOf(getTournamentKey(caller)),
    eq(fixtures.id, fixtureId),
    ne(fixtures.matchId, id),
  );
  if (await db.$count(fixtures, isOfOtherMatch)) throw createNotCoveredFailure();
}

/**
 * `sent` with the disputes of `stored` that `caller` may not change. A team pass sets or removes its
 * team's, a desk pass removes any, and a court pass changes none.
 */
export function keepProtectedDisputes(
  caller: Caller,
  stored: MatchRecord | undefined,
  sent: MatchRecord,
): MatchRecord {
  if (caller.kind === 'account' || !(stored?.disputes || sent.disputes)) return sent;
  const { target } = caller;
  const entries = Object.keys({ ...stored?.disputes, ...sent.disputes }).flatMap((teamId) => {
    const sentReason = sent.disputes?.[teamId];
    const isAllowed =
      target.kind === 'team' ? teamId === target.teamId : target.kind === 'desk' && !sentReason;
    const reason = isAllowed ? sentReason : stored?.disputes?.[teamId];
    return reason ? [[teamId, reason] as const] : [];
  });
  return { ...sent, disputes: Object.fromEntries(entries) };
}

/** Whether a write to the caller's account may have changed what the caller reads. */
export function concerns(caller: Caller, notice: Notice) {
  if (caller.kind === 'account') return true;
  if (notice.kind === 'match') return notice.tournamentId === caller.tournamentId;
  if (notice.kind === 'tournament') return notice.id === caller.tournamentId;
  return notice.kind !== 'ruleSet';
}

/** A link that is switched off stays the owner's secret. */
export const entryFor = <T extends MatchEntry | TournamentEntry>(
  { kind }: Pick<Caller, 'kind'>,
  entry: T,
): T =>
  kind === 'account' || entry.publication.published ? entry : { ...entry, publication: NO_LINK };

/** A pass reads the whole of a match that it covers, and the result of any other. */
export const matchForPass = (target: PassTarget, coverage: PassCoverage, match: MatchEntry) =>
  coverage.coversMatch(target, match.record.id)
    ? entryFor({ kind: 'pass' }, match)
    : redactMatch(match);
