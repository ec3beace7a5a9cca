import { expect, test } from 'vitest';
import { RESET } from '@/core/log/applyAction';
import { createSetupWithoutPlay } from '@/core/tournament/matchSetup';
import { listFixtures } from '@/core/tournament/record';
import { proposePairing } from '@/core/tournament/stages/swissRounds';
import { resolveTournament } from '@/core/tournament/view/resolve';
import { done } from '@/test/support/device';
import { elapse, fakeWorld } from '@/test/support/fakeWorld';
import { organize, START_DATE, unwrap } from '@/test/support/tournaments';

/** A device that has synced a new tournament of `format`, and has then gone offline. */
async function createOfflineOrganizer(format) {
  const world = fakeWorld();
  const phone = await world.device();
  const { tournament } = organize(format, 6);
  await done(phone.tournaments.create(tournament));
  await elapse();
  phone.setOnline(false);

  const getRecord = () => phone.tournament(tournament.id);
  return {
    getRecord,
    getView: () => resolveTournament(getRecord(), (id) => phone.match(id)?.summary),
    dispatch: (edit) => done(phone.tournaments.dispatch(tournament.id, [edit])),

    recordDefault: (fixture, loser) =>
      done(
        phone.matches.start(
          { id: fixture.matchId, tournamentId: tournament.id, fixtureId: fixture.id },
          [
            ...(phone.match(fixture.matchId) ? [RESET] : []),
            { type: 'matchStart', payload: createSetupWithoutPlay(getRecord(), fixture) },
            { type: 'result', payload: { kind: 'default', loser } },
          ],
        ),
      ),

    /** Restarts the device, which replays its queue, and returns the server's record after a sync. */
    async restartAndSync() {
      await phone.restart({ online: true });
      await elapse();
      return world.ask('changes', 0, Infinity).tournaments[0].record;
    },
  };
}

test('a delay still moves a match that the same device played after it', async () => {
  const organizer = await createOfflineOrganizer('roundRobin');
  const expected = await organizer.dispatch({ type: 'runLate', date: START_DATE, minutes: 20 });
  await organizer.recordDefault(organizer.getView().fixtures[0], 'B');
  expect(listFixtures(await organizer.restartAndSync())).toEqual(listFixtures(expected));
});

test('a Swiss pairing stands although the same device then reversed an earlier result', async () => {
  const organizer = await createOfflineOrganizer('swiss');
  const listRound = (number) =>
    organizer.getView().fixtures.filter(({ round }) => round === number);
  for (const fixture of listRound(1)) await organizer.recordDefault(fixture, 'B');
  const pairing = proposePairing(organizer.getRecord().divisions[0], organizer.getView(), 2);
  const expected = await organizer.dispatch(unwrap(pairing));
  await organizer.recordDefault(listRound(2)[0], 'B');
  await organizer.recordDefault(listRound(1)[0], 'A');
  expect(listFixtures(await organizer.restartAndSync())).toEqual(listFixtures(expected));
});
