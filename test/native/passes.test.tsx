import { expect, it } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { mapFixtures } from '@/core/tournament/record';
import { organize } from '@/test/support/tournaments';
import { storePass, storeResult, storeTournament } from './storage';
import { forceQuit, launch, pause, shown, tap, type } from './user';

const COURT_1 = { kind: 'court', court: 1 };

const getPassOwner = ({ id }) => `pass.${id}`;

it('lets a captain dispute a result without a connection', async () => {
  const driver = organize('singleElim', 4);
  await storePass(driver.tournament, { kind: 'team', teamId: driver.team('T4').id });
  await storeResult(driver.record(1, '21-15 21-18'), 1, { owner: getPassOwner(driver.tournament) });
  await launch();
  await tap(/Team pass · T4/);
  await tap('Options: Match 1');
  await tap(/Dispute the result/);
  await pause();
  await type('What is wrong?', 'We won set 2');
  await tap('Send to the organizer');
  expect(await screen.findByText('Disputed by T4 · Not sent yet')).toBeTruthy();
});

it('lists a dispute for the desk', async () => {
  const driver = organize('singleElim', 4);
  await storePass(driver.tournament, { kind: 'desk' });
  await storeResult(driver.record(1, '21-15 21-18'), 1, {
    owner: getPassOwner(driver.tournament),
    disputes: { [driver.team('T4').id]: 'We won set 2' },
  });
  await launch('/pass');
  expect(await shown(/Disputed by a captain · 1/)).toHaveLength(1);
});

it('says on the scoreboard that a match has moved to another court', async () => {
  const { tournament } = organize('singleElim', 4);
  await storePass(tournament, COURT_1);
  await launch('/pass');
  await tap(/Start next match/);
  await tap(/Start$/);
  await pause();
  await forceQuit();
  const moved = mapFixtures(tournament, (fixture) => ({ ...fixture, court: 2 }));
  await storeTournament(moved, getPassOwner(tournament));
  await launch();
  await tap(/Not sent: the match has moved/);
  expect(await screen.findByText(/now on Court 2/)).toBeTruthy();
});

it('refuses to start a fixture of another court', async () => {
  const driver = organize('singleElim', 4);
  await storePass(driver.tournament, COURT_1);
  await launch(`/match/new?tournament=${driver.tournament.id}&fixture=${driver.match(2).id}`);
  expect(await screen.findByText('Your pass does not cover this match.')).toBeTruthy();
});

it('tells a volunteer that the court is closed', async () => {
  const driver = organize('singleElim', 4);
  const courts = driver.tournament.courts.map((court) => ({
    ...court,
    isClosed: court.number === 1,
  }));
  await storePass({ ...driver.tournament, courts }, COURT_1);
  await launch('/pass');
  expect(await screen.findByText(/has closed this court/)).toBeTruthy();
});

it('explains each kind of pass to the organizer', async () => {
  const { tournament } = organize('singleElim', 4);
  await storeTournament(tournament);
  await launch(`/tournament/${tournament.id}/passes`);
  await tap('Desk', { role: 'tab' });
  expect(await screen.findByText(/It cannot change the draw/)).toBeTruthy();
});
