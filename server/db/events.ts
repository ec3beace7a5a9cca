import { and, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';
import type { MatchEvent } from '@/core/schemas/event';
import type { MatchSummary } from '@/core/schemas/match';
import { columnArrays, unnested } from './bulk';
import { buildCounterCte } from './changeNumbers';
import type { Queries } from './database';
import { hasKey, KEY_PLACEHOLDERS, type RecordKey } from './queryHelpers';
import { events, matches } from './schema';
import type { ReportedResult } from './storedMatch';
import { notify } from './write';

const { ownerId, matchId, change, ...ownColumns } = getTableColumns(events);

/** A match's events that were stored after one change number, up to another. */
export const readEvents = (
  db: Queries,
  key: RecordKey,
  after: number,
  upTo: number,
): Promise<MatchEvent[]> =>
  db
    .select({ matchId, ...ownColumns })
    .from(events)
    .where(and(eq(ownerId, key.ownerId), eq(matchId, key.id), gt(change, after), lte(change, upTo)))
    .orderBy(events.createdAt, events.id);

interface Insertion {
  /** The match's change number when its log was read. */
  expected: number;
  added: readonly MatchEvent[];
  summary: MatchSummary | null;
  reportedResult: ReportedResult | null;
  storedAt: string;
  logSize: number;
  payload: string;
}

/**
 * A point is one prepared statement: it numbers the change, saves the summary, inserts the events
 * and notifies. It gives the new change number, or nothing if the match has changed meanwhile.
 */
export function prepareEventInsert(db: Queries) {
  const counter = buildCounterCte(db, KEY_PLACEHOLDERS.ownerId);
  const match = db.$with('match').as(
    db
      .update(matches)
      .set({
        change: sql`(select change from ${counter})`,
        summary: sql`${sql.placeholder('summary')}`,
        reportedResult: sql`${sql.placeholder('reportedResult')}`,
        logSize: sql`${sql.placeholder('logSize')}`,
        storedAt: sql`${sql.placeholder('storedAt')}`,
      })
      .where(
        and(hasKey(matches, KEY_PLACEHOLDERS), eq(matches.change, sql.placeholder('expected'))),
      )
      .returning({ ownerId: matches.ownerId, id: matches.id, change: matches.change }),
  );
  const inserted = db.$with('inserted').as(
    db
      .insert(events)
      .select(sql`select * from ${match}, ${unnested(ownColumns)}`)
      .returning({ id: events.id }),
  );
  const statement = db
    .with(counter, match, inserted)
    .select({ change: match.change, notified: notify(sql.placeholder('payload')) })
    .from(match)
    .prepare('insert_events');

  return async (matchKey: RecordKey, { added, summary, reportedResult, ...rest }: Insertion) => {
    const [row] = await statement.execute({
      ...matchKey,
      ...rest,
      ...columnArrays(ownColumns, added),
      summary: summary && JSON.stringify(summary),
      reportedResult: reportedResult && JSON.stringify(reportedResult),
    });
    return row?.change;
  };
}
