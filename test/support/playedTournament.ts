import { randomUUID } from 'node:crypto';
import { applyAction, type LogAction } from '@/core/log/applyAction';
import { summarize } from '@/core/log/summary';
import type { MatchLog } from '@/core/schemas/event';
import { createSetupWithoutPlay } from '@/core/tournament/matchSetup';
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

/** Stores a tournament on the server, with a typed result for each of its first fixtures. */
export async function uploadTournament(api: Api, desk: TournamentDriver, results = 0) {
  const { tournament } = desk;
  await accepted(putRecord(api, 'tournaments', tournament));
  for (let done = 0; done < results; done++) {
    const fixture = desk.view.fixtures.find(({ state }) => state === 'ready');
    const setup = fixture && createSetupWithoutPlay(tournament, fixture);
    if (!setup) return;
    const sets = [7, 11].map((cycle) => ({ A: 21, B: 19 - (done % cycle) }));
    const log = logOf(fixture.matchId, [
      { type: 'matchStart', payload: setup },
      { type: 'result', payload: { kind: 'typed', sets } },
    ]);
    await uploadMatch(api, log, { tournamentId: tournament.id, fixtureId: fixture.id });
    const summary = summarize(log);
    if (summary) desk.summaries.set(fixture.matchId, summary);
  }
}
