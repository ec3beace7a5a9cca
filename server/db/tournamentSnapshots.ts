import { and, eq, gt, max, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { isPlayOnlyChange } from '@/core/log/playOnlyChange';
import type { MatchEntry, TournamentEntry } from '@/core/schemas/sync';
import { createPassCoverage, type PassCoverage } from '@/core/tournament/passCoverage';
import { listFixtures } from '@/core/tournament/record';
import type { Queries } from './database';
import { inTournament, toMatchEntry } from './matches';
import { hasKey, KEY_PLACEHOLDERS, type RecordKey } from './queryHelpers';
import { accounts, fixtures, matches, teams, tournaments } from './schema';
import { whyMissing } from './tombstones';
import { fixturesOf, readTournament } from './tournaments';

/** Fixtures and matches, at about 1 KB each. */
const MAX_CACHED_ROWS = 30_000;
const MAX_CACHED_TOURNAMENTS = 200;

/** A tournament and the matches of its fixtures. Each number is a change number of its account. */
export interface TournamentSnapshot {
  /** Every change up to this one is included. */
  cursor: number;
  epoch: number;
  tournamentChange: number;
  /** The last change of any saved team of the account. */
  teamChange: number;
  tournament: TournamentEntry;
  matches: ReadonlyMap<string, { change: number; entry: MatchEntry }>;
  coverage: PassCoverage;
}

export type TournamentSnapshots = ReturnType<typeof createTournamentSnapshots>;

const createCoverage = ({ record }: TournamentEntry, played: TournamentSnapshot['matches']) =>
  createPassCoverage(record, (id) => played.get(id)?.entry.summary);

/** A cache that a tournament's passes share, so that each change is read and resolved once. */
export function createTournamentSnapshots(db: Queries) {
  const lastTeamChange = db
    .select({ change: max(teams.change) })
    .from(teams)
    .where(and(eq(teams.ownerId, KEY_PLACEHOLDERS.ownerId), sql`${teams.change} > 0`));

  const selectChangeNumbers = db
    .select({
      cursor: accounts.change,
      epoch: accounts.epoch,
      tournamentChange: tournaments.change,
      teamChange: sql`coalesce(${lastTeamChange}, 0)`.mapWith(Number),
    })
    .from(tournaments)
    .innerJoin(accounts, eq(accounts.id, tournaments.ownerId))
    .where(hasKey(tournaments, KEY_PLACEHOLDERS))
    .prepare('select_change_numbers');

  const selectScheduled = db
    .select({ match: matches })
    .from(matches)
    .innerJoin(fixtures, and(fixturesOf(KEY_PLACEHOLDERS), eq(fixtures.matchId, matches.id)))
    .where(and(inTournament(KEY_PLACEHOLDERS), gt(matches.change, sql.placeholder('since'))))
    .prepare('select_scheduled');

  async function readChangedMatches(key: RecordKey, since: number) {
    const rows = await selectScheduled.execute({ ...key, since });
    return rows.map(
      ({ match }) => [match.id, { change: match.change, entry: toMatchEntry(match) }] as const,
    );
  }

  /** Reads only what has changed since `cached`. */
  async function loadSnapshot(key: RecordKey, cached?: TournamentSnapshot) {
    // The numbers come first, so that what changes during the other queries is read again.
    const [numbers] = await selectChangeNumbers.execute({ ...key });
    const isSameDraw =
      cached?.tournamentChange === numbers?.tournamentChange && cached?.epoch === numbers?.epoch;
    const base = isSameDraw ? cached : undefined;
    const tournament = base?.tournament ?? (await readTournament(db, key));
    if (!numbers || !tournament) throw await whyMissing(db, 'tournament', key);

    const changed = await readChangedMatches(key, base?.cursor ?? 0);
    const allMatches = new Map([...(base?.matches ?? []), ...changed]);
    const hasSameResults = changed.every(([id, { entry }]) =>
      isPlayOnlyChange(base?.matches.get(id)?.entry.summary, entry.summary),
    );
    const coverage =
      base && hasSameResults ? base.coverage : createCoverage(tournament, allMatches);
    return { ...numbers, tournament, matches: allMatches, coverage };
  }

  const cache = new LRUCache<string, TournamentSnapshot, RecordKey>({
    max: MAX_CACHED_TOURNAMENTS,
    maxSize: MAX_CACHED_ROWS,
    sizeCalculation: (snapshot) =>
      1 + listFixtures(snapshot.tournament.record).length + snapshot.matches.size,
    ignoreFetchAbort: true,
    fetchMethod: (_name, cached, { context }) => loadSnapshot(context, cached),
  });

  return {
    /** A snapshot that includes change number `minChange`. Concurrent calls share one load. */
    async read(key: RecordKey, minChange: number) {
      const name = `${key.ownerId}/${key.id}`;
      const refresh = (snapshot?: TournamentSnapshot) =>
        snapshot && snapshot.cursor >= minChange
          ? snapshot
          : cache.forceFetch(name, { context: key, forceRefresh: true });
      // The first call can join a load that began before `minChange`. The second cannot.
      return refresh(await refresh(cache.get(name)));
    },
  };
}
