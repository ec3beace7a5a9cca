import { eq } from 'drizzle-orm';
import { teamForMatch } from '@/core/match/roster';
import { getFixtureMatchFormat } from '@/core/tournament/matchSetup';
import { listTeamsToPlay } from '@/core/tournament/view/queries';
import { resolveTournament } from '@/core/tournament/view/resolve';
import { upsertAccount } from '@/server/auth/accounts';
import type { Caller } from '@/server/auth/callers';
import type { Context } from '@/server/context';
import { teams as teamTable, tournaments } from '@/server/db/schema';
import { readTournaments } from '@/server/db/tournaments';
import { storeEvents } from '@/server/sync/events';
import { setPublication } from '@/server/sync/publishing';
import { putMatch, putTeam, putTournament } from '@/server/sync/saving';
import { testIdentity } from '../localProvider';
import { TEST_LOGINS } from '../loginPage';
import { playBetween } from './play';
import { createSamplePairs, sampleTeams } from './teams';
import { createSampleWeekend } from './weekend';

async function storeSample(context: Context, caller: Caller) {
  const now = new Date(context.now());
  const updatedAt = now.toISOString();
  const { men, women } = createSamplePairs(updatedAt);
  const teams = [...sampleTeams(updatedAt), ...men, ...women];
  const tournament = createSampleWeekend(men, women, now);
  for (const record of teams) await putTeam(context, caller, { record, baseVersion: 0 });
  await putTournament(context, caller, { record: tournament, baseVersion: 0 });

  for (const fixture of resolveTournament(tournament, () => null).fixtures) {
    const { id: fixtureId, matchId, time } = fixture;
    const [A, B] = listTeamsToPlay(fixture).map((entrant) =>
      teamForMatch(
        teams.find(({ id }) => id === entrant.id) ?? entrant,
        getFixtureMatchFormat(tournament, fixture),
      ),
    );
    if (!A || !B || !time || time >= updatedAt) continue;
    const record = {
      id: matchId,
      tournamentId: tournament.id,
      fixtureId,
      court: `Court ${fixture.court}`,
      referee: '',
      remarks: '',
      scheduledAt: time,
      updatedAt,
    };
    const log = playBetween(
      matchId,
      { format: getFixtureMatchFormat(tournament, fixture), teams: { A, B } },
      Date.parse(time),
      now.getTime(),
    );
    await putMatch(context, caller, { record, baseVersion: 0 });
    await storeEvents(context, caller, { matchId, events: [...log] });
  }
  const key = { ownerId: caller.ownerId, id: tournament.id };
  await setPublication(context, 'tournament', key, { published: true, showNames: true });
}

/** Gives the first test login teams and a tournament in progress, unless it has teams. Returns a public slug. */
export async function ensureSampleData(context: Context) {
  const { db } = context;
  const ownerId = await upsertAccount(db, testIdentity(TEST_LOGINS[0]));
  if ((await db.$count(teamTable, eq(teamTable.ownerId, ownerId))) === 0) {
    await storeSample(context, {
      kind: 'account',
      ownerId,
      tokenHash: '',
      latestChange: 0,
      epoch: 0,
    });
  }
  const owned = await readTournaments(db, eq(tournaments.ownerId, ownerId));
  return owned.find(({ publication }) => publication.published)?.publication.slug;
}
