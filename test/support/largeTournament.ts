import { minutesAfter } from '@/core/tournament/clock';
import { createSeededRandom } from '@/core/tournament/random';
import { accepted } from './api';
import type { TestDatabase } from './database';
import { publish } from './published';
import type { SignedIn } from './signIn';
import { createBadges, organize, TournamentDriver } from './tournaments';
import { putRecord } from './uploads';

/** A round-robin of 100 teams: 4,950 matches on 64 courts. */
export const organizeLargeTournament = () =>
  organize('roundRobin', 100, {
    teams: createBadges(100, 'Volleyball Club '),
    courts: 64,
    startDate: '2099-06-06',
    dayCount: 14,
  });

/**
 * Publishes the tournament with a random result for its first `resultCount` fixtures. The summaries
 * are inserted with one statement, because uploading 4,950 logs takes about a minute.
 */
export async function publishWithResults(
  { api, account }: SignedIn,
  database: TestDatabase,
  { tournament }: TournamentDriver,
  resultCount: number,
) {
  await accepted(putRecord(api, 'tournaments', tournament));
  const driver = new TournamentDriver(tournament);
  const random = createSeededRandom(1);
  const rows = driver.view.fixtures.slice(0, resultCount).map((fixture) => {
    driver.now = minutesAfter(fixture.time ?? driver.now, fixture.minutes * random());
    driver.recordRandomResult(fixture, random);
    const summary = driver.getSummary(fixture.matchId);
    return { id: fixture.matchId, fixture_id: fixture.id, summary };
  });
  await database.query(
    `insert into matches (owner_id, tournament_id, id, fixture_id, summary, updated_at, version,
       change, court, referee, remarks)
     select $1, $2, id, fixture_id, summary, now(), 1, 1, '', '', ''
     from json_to_recordset($3) as (id uuid, fixture_id uuid, summary json)`,
    [account.id, tournament.id, JSON.stringify(rows)],
  );
  return { driver, slug: await publish(api, `/tournaments/${tournament.id}`) };
}
