import { and, eq, ne, sql } from 'drizzle-orm';
import type { MatchRecord } from '@/core/schemas/match';
import type { MatchEntry, Publication, TournamentEntry } from '@/core/schemas/sync';
import type { TournamentView } from '@/core/tournament/view/types';
import type { Queries } from '../db/database';
import type { Notice } from '../db/feed';
import { KEY_PLACEHOLDERS, memoizeStatement, type RecordKey } from '../db/queryHelpers';
import { fixtures } from '../db/schema';
import { fixturesOf } from '../db/tournaments';
import { Failure } from '../failure';
import type { AccountCaller, Caller, PassCaller } from './callers';

// What a caller may read and write, over HTTP and on a socket. Every key holds the caller's
// account, so an account may do anything with what it can name. The rules here are for passes.

const beyondCourt = () =>
  new Failure('forbidden', "A court pass covers only its own court's matches.");

export function asAccount(caller: Caller): AccountCaller {
  if (caller.kind === 'pass') throw beyondCourt();
  return caller;
}

export function asPass(caller: Caller): PassCaller {
  if (caller.kind !== 'pass') throw new Failure('forbidden', 'The token is not a court pass.');
  return caller;
}

export const tournamentKeyOf = (pass: PassCaller): RecordKey => ({
  ownerId: pass.ownerId,
  id: pass.tournamentId,
});

/** The key of a record that only the account itself may use. */
export const ownKey = (caller: Caller, id: string): RecordKey => ({
  ownerId: asAccount(caller).ownerId,
  id,
});

const selectCourts = memoizeStatement((db) =>
  db
    .select({ court: fixtures.court })
    .from(fixtures)
    .where(and(fixturesOf(KEY_PLACEHOLDERS), eq(fixtures.matchId, sql.placeholder('matchId'))))
    .prepare('select_courts'),
);

/** The key of a match to read or score. For a pass, its fixture must be on that court right now. */
export async function matchKey(db: Queries, caller: Caller, id: string): Promise<RecordKey> {
  if (caller.kind === 'pass') {
    const courts = await selectCourts(db).execute({ ...tournamentKeyOf(caller), matchId: id });
    if (!courts.some(({ court }) => court === caller.court)) throw beyondCourt();
  }
  return { ownerId: caller.ownerId, id };
}

/** A pass cannot take a match out of its tournament, nor name the fixture of another match. */
export async function checkMatchRecord(
  db: Queries,
  caller: Caller,
  { id, tournamentId, fixtureId }: MatchRecord,
) {
  if (caller.kind === 'account') return;
  if (tournamentId !== caller.tournamentId || !fixtureId) throw beyondCourt();
  const isOfOtherMatch = and(
    fixturesOf(tournamentKeyOf(caller)),
    eq(fixtures.id, fixtureId),
    ne(fixtures.matchId, id),
  );
  if (await db.$count(fixtures, isOfOtherMatch)) throw beyondCourt();
}

/** Whether a write to the caller's account may have changed what the caller reads. */
export function concerns(caller: Caller, notice: Notice) {
  if (caller.kind === 'account') return true;
  if (notice.kind === 'match') return notice.tournamentId === caller.tournamentId;
  return notice.kind !== 'tournament' || notice.id === caller.tournamentId;
}

const NO_LINK: Publication = { published: false, slug: null, showNames: false };

/** A link that is switched off stays the owner's secret. */
export const entryFor = <T extends MatchEntry | TournamentEntry>(caller: Caller, entry: T): T =>
  caller.kind === 'account' || entry.publication.published
    ? entry
    : { ...entry, publication: NO_LINK };

/** Of another court's match, a pass gets the summary. Version 0 keeps the blanks from being saved. */
export function matchForPass(
  pass: PassCaller,
  match: MatchEntry,
  court: number | null,
): MatchEntry {
  if (court === pass.court) return entryFor(pass, match);
  const record = { ...match.record, referee: '', remarks: '', details: undefined };
  return { record, version: 0, publication: NO_LINK, summary: match.summary };
}

/** The teams whose rosters a pass may read: those due on its court. */
export const teamIdsForPass = (pass: PassCaller, view: TournamentView) => [
  ...new Set(
    view.fixtures
      .filter(({ court }) => court === pass.court)
      .flatMap(({ sides }) => sides.flatMap((side) => (side.kind === 'team' ? side.team.id : []))),
  ),
];
