import { eq, sql } from 'drizzle-orm';
import type { Subject } from '@/core/public/view';
import type { MatchSummary } from '@/core/schemas/match';
import type { Tournament } from '@/core/schemas/tournament';
import { resolveTournament } from '@/core/tournament/view/resolve';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import type { Change } from '../db/feed';
import type { Following } from '../db/followers';
import { inTournament, readMatches } from '../db/matches';
import type { StoredMatch } from '../db/storedMatch';
import type { RecordKey } from '../db/queryHelpers';
import { matches, tournaments } from '../db/schema';
import { readTournament } from '../db/tournaments';

type Owned = RecordKey & Pick<Subject, 'kind'>;

/** Matches by id. Undefined is one that is gone, or has still to be read. */
export type Copies = Map<string, StoredMatch | undefined>;

async function findSlug(db: Queries, slug: string): Promise<Owned | undefined> {
  const within = (table: typeof matches | typeof tournaments, kind: Owned['kind']) =>
    db
      .select({ kind: sql<Owned['kind']>`${kind}::text`, ownerId: table.ownerId, id: table.id })
      .from(table)
      .where(eq(table.slug, slug));
  return (await within(matches, 'match').unionAll(within(tournaments, 'tournament'))).at(0);
}

/** What one slug stands for, kept current from the change feed with as few queries as possible. */
export class Source {
  /** Null for a slug that is unknown, unpublished or deleted. */
  subject: Subject | null = null;
  showNames = false;
  /** The stored version of the tournament in `subject`. */
  tournamentVersion = 0;

  private owned?: Owned;
  /** Undefined while the match is unread, and so may be in any tournament. */
  private tournamentOfMatch?: string | null;
  private outdated: Copies | 'all' = 'all';
  private summaries = new Map<string, MatchSummary | null | undefined>();
  private readonly changeNumbers = new Map<string, number | undefined>();
  private readonly following: Following;

  /** `onChange` is called whenever `catchUp` is due. */
  constructor(
    private readonly context: Context,
    private readonly slug: string,
    onChange: () => void,
  ) {
    this.following = context.feed.follow((change) => this.note(change) && onChange());
  }

  close() {
    this.following.stop();
  }

  /** Gives the matches that it read, and whether others may have changed too. */
  async catchUp(): Promise<{ fresh: Copies; all: boolean }> {
    // The slug is looked up first, so that no change made during the reading goes unnoted.
    if (this.outdated === 'all' && !this.owned) await this.findOwner();
    const { owned, outdated, subject } = this;
    const all = outdated === 'all';
    const fresh: Copies = new Map(all ? [] : outdated);
    this.outdated = new Map();
    if (all) this.changeNumbers.clear();
    if (all && owned?.kind === 'match') fresh.set(owned.id, undefined);
    await Promise.all(
      [...fresh].map(async ([id, copy]) => fresh.set(id, await this.match(id, copy))),
    );

    if (owned?.kind === 'match' && fresh.size > 0) this.takeMatch(fresh.get(owned.id));
    else if (owned && all) await this.readTournament(owned);
    else if (subject?.kind === 'tournament' && fresh.size > 0) {
      for (const [id, match] of fresh) this.summaries.set(id, match?.summary);
      this.resolve(subject.record);
    }
    return { fresh, all };
  }

  /** `copy` saves the query, unless a later write has overtaken it. */
  async match(id: string, copy?: StoredMatch) {
    const isNewest = copy && copy.change > (this.changeNumbers.get(id) ?? Infinity);
    const key = this.owned && { ownerId: this.owned.ownerId, id };
    const match = isNewest ? copy : key && (await this.context.matchLogs.read(key));
    this.changeNumbers.set(id, match?.change);
    return match;
  }

  private async findOwner() {
    this.owned = await findSlug(this.context.db, this.slug);
    if (this.owned) this.following.account(this.owned.ownerId);
  }

  /** Whether the change concerns this slug. */
  private note(change: Change): boolean {
    const reach = this.reachOf(change);
    if (reach === 'all') this.outdated = 'all';
    else if (reach && this.outdated !== 'all') {
      const { id, appended } = reach;
      this.outdated.set(id, this.outdated.has(id) ? undefined : appended?.match);
    }
    return reach !== null;
  }

  private reachOf(change: Change) {
    const { owned } = this;
    if (change.kind === 'reload') return 'all';
    if (change.ownerId !== owned?.ownerId) return null;
    if (change.kind === 'account') return 'all';
    if (change.kind === 'match')
      return owned.id === (owned.kind === 'match' ? change.id : change.tournamentId)
        ? change
        : null;
    if (change.kind !== 'tournament') return null;
    // A deleted tournament takes its matches with it.
    const tournamentId = owned.kind === 'match' ? this.tournamentOfMatch : owned.id;
    return tournamentId === change.id || tournamentId === undefined ? 'all' : null;
  }

  private takeMatch(match: StoredMatch | undefined) {
    this.subject = match?.publication.published ? { kind: 'match', record: match.record } : null;
    this.showNames = match?.publication.showNames ?? false;
    this.tournamentOfMatch = match?.record.tournamentId ?? null;
  }

  private async readTournament(key: RecordKey) {
    const { db } = this.context;
    const entry = await readTournament(db, key);
    if (!entry?.publication.published) return void (this.subject = null);
    const played = await readMatches(db, inTournament(key));
    this.summaries = new Map(played.map(({ record, summary }) => [record.id, summary]));
    this.showNames = entry.publication.showNames;
    this.tournamentVersion = entry.version;
    this.resolve(entry.record);
  }

  private resolve(record: Tournament) {
    const view = resolveTournament(record, (id) => this.summaries.get(id));
    this.subject = { kind: 'tournament', record, view };
  }
}
