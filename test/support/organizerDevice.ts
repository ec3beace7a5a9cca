import { previewEdits } from '@/core/tournament/commands/previewEdits';
import { createHeatStart, createSetupWithoutPlay } from '@/core/tournament/matchSetup';
import { listTeamsToPlay } from '@/core/tournament/view/queries';
import { resolveTournament } from '@/core/tournament/view/resolve';
import { setupFor } from './table';

const toMatchDetails = (tournament, fixture) => ({
  id: fixture.matchId,
  tournamentId: tournament.id,
  fixtureId: fixture.id,
});

/** What the organizer's screens do with the tournament `tournamentId` on `device`. */
export function asOrganizer(device, tournamentId) {
  const getSummary = (matchId) => device.match(matchId)?.summary;
  const getRecord = () => device.tournament(tournamentId);
  const startFixture = (fixture, actions) =>
    device.matches.start(toMatchDetails(getRecord(), fixture), actions);

  return {
    device,
    getRecord,
    getSummary,
    getView: () => resolveTournament(getRecord(), getSummary),
    listDropped: () => device.tournaments.state.getState().all.get(tournamentId).dropped,
    preview: (...edits) =>
      previewEdits(getRecord(), edits, { at: new Date().toISOString(), getSummary }),
    dispatch: (...edits) => device.tournaments.dispatch(tournamentId, edits),

    /** The first side wins, unless `isReversed` is set. */
    typeResult(fixture, isReversed = false) {
      const points = [21, 15, 9, 6, 3].slice(0, listTeamsToPlay(fixture).length);
      if (isReversed) points.reverse();
      const [start, payload] =
        fixture.kind === 'heat'
          ? [createHeatStart(getRecord(), fixture), { kind: 'totals', totals: points }]
          : [
              { type: 'matchStart', payload: createSetupWithoutPlay(getRecord(), fixture) },
              { kind: 'typed', sets: Array(2).fill({ A: points[0], B: points[1] }) },
            ];
      return startFixture(fixture, [start, { type: 'result', payload }]);
    },

    startScoring(fixture) {
      const setup = setupFor('beach');
      const [A, B] = listTeamsToPlay(fixture).map(({ id, name }) => ({ id, name }));
      const teams = { A: { ...setup.teams.A, ...A }, B: { ...setup.teams.B, ...B } };
      return startFixture(fixture, { type: 'matchStart', payload: { ...setup, teams } });
    },
  };
}
