import { randomUUID } from 'node:crypto';
import { applyAction, type LogAction } from '@/core/log/applyAction';
import { summarize } from '@/core/log/summary';
import type { Score } from '@/core/match/sides';
import type { MatchLog } from '@/core/schemas/event';
import { createSetupWithoutPlay } from '@/core/tournament/matchSetup';
import type { FixtureView } from '@/core/tournament/view/types';
import { accepted, type Api } from './api';
import type { TournamentDriver } from './tournaments';
import { putRecord, uploadMatch } from './uploads';

function logOf(matchId: string, presses: LogAction[]) {
  const deviceId = randomUUID();
  return presses.reduce<MatchLog>((log, pressed) => {
    const next = applyAction(log, pressed, {
      id: randomUUID(),
      matchId,
      deviceId,
      now: Date.now(),
    });
    if (!next.ok) throw new Error(next.error.code);
    return next.value;
  }, []);
}

/** Stores `sets` as the typed result of `fixture`, on the server and in `driver`. */
export async function uploadTypedResult(
  api: Api,
  driver: TournamentDriver,
  fixture: FixtureView,
  sets: Score[],
) {
  const { tournament } = driver;
  const setup = createSetupWithoutPlay(tournament, fixture);
  if (!setup) throw new Error(`The teams of fixture ${fixture.number} are not known`);
  const log = logOf(fixture.matchId, [
    { type: 'matchStart', payload: setup },
    { type: 'result', payload: { kind: 'typed', sets } },
  ]);
  await uploadMatch(api, log, { tournamentId: tournament.id, fixtureId: fixture.id });
  const summary = summarize(log);
  if (summary) driver.summaries.set(fixture.matchId, summary);
}

/** Stores a tournament on the server, with a typed result for each of its first fixtures. */
export async function uploadTournament(api: Api, driver: TournamentDriver, resultCount = 0) {
  await accepted(putRecord(api, 'tournaments', driver.tournament));
  for (let index = 0; index < resultCount; index++) {
    const fixture = driver.view.fixtures.find(({ state }) => state === 'ready');
    if (fixture?.kind !== 'match') return;
    const sets = [7, 11].map((cycle) => ({ A: 21, B: 19 - (index % cycle) }));
    await uploadTypedResult(api, driver, fixture, sets);
  }
}
