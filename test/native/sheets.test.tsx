/** Opens each sheet that no flow in the other test files opens. */
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from '@jest/globals';
import { screen, within } from 'expo-router/testing-library';
import { mergeEvents } from '@/core/log/log';
import { newTeam } from '@/test/support/device';
import { startHeatOf } from '@/test/support/heats';
import { start, Table } from '@/test/support/table';
import { organize } from '@/test/support/tournaments';
import { organizeWeekend } from '@/test/support/weekend';
import {
  storeMatch,
  storePass,
  storeResult,
  storeSession,
  storeTeam,
  storeTournament,
} from './storage';
import { getTopSheet, launch, pause, tap, tapInOrder, type } from './user';

describe('on the scoreboard', () => {
  const openScoreboard = async (table: Table) => launch(`/match/${await storeMatch(table)}`);

  it.each([
    { sheet: 'history', buttons: ['History'], expected: '0–1' },
    { sheet: 'sanction', buttons: ['Sanction', 'Coach'], expected: /^Yellow card/ },
    { sheet: 'late player', buttons: ['More', /Add a late player/], expected: 'Shirt number' },
    { sheet: 'match length', buttons: ['More', /Sets and points/], expected: 'Sets to win' },
    { sheet: 'injury', buttons: ['More', /^Score sheet/, /Injury time/], expected: 'Start 3:00' },
    {
      sheet: 'lineup correction',
      buttons: ['More', /Correct a mistake/, /Wrong lineup/],
      expected: 'See what will change',
    },
  ])('opens the $sheet sheet', async ({ buttons, expected }) => {
    await openScoreboard(start('indoor', { liberos: [12] }).play('B'));
    await tapInOrder(...buttons);
    expect(getTopSheet().getByText(expected)).toBeOnTheScreen();
  });

  it('opens a player’s sheet, and from it the liberos’', async () => {
    await openScoreboard(start('indoor', { liberos: [12] }));
    await tap(/^Position VI:/);
    expect(getTopSheet().getByText('Libero No. 12 comes on')).toBeOnTheScreen();
    await tapInOrder(/new libero/);
    expect(getTopSheet().getByText('CANNOT PLAY ON')).toBeOnTheScreen();
  });

  it('asks for a toss before the deciding set', async () => {
    await openScoreboard(start().winSets('ABAB'));
    await tapInOrder('Start set 5');
    expect(getTopSheet().getByText('First serve')).toBeOnTheScreen();
  });

  it('offers to fill an empty position', async () => {
    const table = start('indoor', { format: { minPlayersOnCourt: 4 } });
    await openScoreboard(
      table.press({ type: 'shortHanded', team: 'A', payload: { kind: 'leave', player: 3 } }),
    );
    await tapInOrder(/Empty/);
    expect(getTopSheet().getByText('Bring on')).toBeOnTheScreen();
  });

  it.each([
    { choice: 'Keep this device’s', A: 3, B: 0 },
    { choice: 'Keep the other’s', A: 1, B: 1 },
  ])('previews and applies $choice in a conflict', async ({ choice, A, B }) => {
    const agreed = start().play('A');
    const otherDevice = new Table(agreed.log, randomUUID());
    const log = mergeEvents(agreed.play('AA').log, otherDevice.play('B').log);
    await openScoreboard(new Table(log, agreed.deviceId));
    await tapInOrder(/Scored on two devices/);
    const card = screen.root.find(
      (view) =>
        view.type === 'View' && view.props.role === 'group' && within(view).queryByText(choice),
    );
    expect(card).toHaveTextContent(new RegExp(`Harbour City${A}Northside${B}`));

    await tapInOrder(choice);

    expect(screen.getByLabelText(new RegExp(`^Point, Harbour City\\. ${A}\\.`))).toBeOnTheScreen();
    expect(screen.getByLabelText(new RegExp(`^Point, Northside\\. ${B}\\.`))).toBeOnTheScreen();
  });

  it('gives a point in the next set for a second delay in the interval', async () => {
    await openScoreboard(start().winSets('A'));
    await tapInOrder('Sanction', 'Delay', 'Record');
    await tapInOrder('Sanction', 'Delay', 'Record');
    await tapInOrder('Start set 2');
    expect(screen.getByLabelText(/^Point, Northside\. 1\./)).toBeOnTheScreen();
  });

  it('takes the totals of a heat', async () => {
    await openScoreboard(startHeatOf(['Ants', 'Bees', 'Crabs']));
    await tapInOrder(/Type totals/);
    expect(getTopSheet().getByText('Crabs')).toBeOnTheScreen();
  });
});

describe('in match setup', () => {
  it('lists the shirt numbers of a saved team', async () => {
    await storeTeam(newTeam('Dunes', ['Ana', 'Bea', 'Cai', 'Dia', 'Eva', 'Fay']));
    await launch('/match/new');
    await tap(/Pick a saved team/);
    await tap(/Dunes/, { role: 'radio' });
    await tapInOrder(/Shirt numbers/);
    expect(getTopSheet().getByLabelText('Bea')).toHaveDisplayValue('1');
  });

  it('takes another shirt number for a team without a roster', async () => {
    await launch('/match/new');
    await tapInOrder('Lineups and toss', /Add a shirt number/);
    expect(getTopSheet().getByText('Team A')).toBeOnTheScreen();
  });
});

describe('in the tournament editor', () => {
  it('lists the saved teams', async () => {
    await storeSession();
    await storeTeam(newTeam('Dunes'));
    await launch('/tournament/new');
    await type('Tournament name', 'Harbour Open');
    await tapInOrder('Continue', /Saved teams/);
    expect(getTopSheet().getByRole('checkbox', { name: 'Dunes' })).not.toBeChecked();
  });

  it('lists the dates of a season', async () => {
    await storeSession();
    await launch('/tournament/new');
    await tap('League season', { role: 'radio' });
    await tapInOrder(/Dates to play or skip/);
    expect(getTopSheet().getAllByRole('checkbox', { checked: true }).length).toBeGreaterThan(1);
  });
});

describe('in a drawn tournament', () => {
  const SETTINGS = { startDate: '2037-06-06', lastStart: '09:00' };

  it.each([
    { sheet: 'entrant', path: '/teams', buttons: ['T1'], expected: 'Withdraw' },
    { sheet: 'rename', path: '/teams', buttons: ['T1', /Rename/], expected: /^The name changes/ },
    {
      sheet: 'replacement',
      path: '/teams',
      buttons: ['T1', /Replace/],
      expected: /takes its seed/,
    },
    { sheet: 'swap', path: '/teams', buttons: ['T1', /Swap/], expected: 'T2' },
    {
      sheet: 'deduction',
      path: '/teams',
      buttons: ['T1', /Deduct/],
      expected: /not use match points/,
    },
    { sheet: 'late entry', path: '/teams', buttons: [/Add a late entry/], expected: 'New team' },
    {
      sheet: 'postponed day',
      path: '',
      buttons: ['More', /Postpone a whole day/],
      expected: 'No date yet',
    },
    {
      sheet: 'match time',
      path: '',
      buttons: ['Options: Match 1', /Postpone/, /Another time/],
      expected: 'Time',
    },
  ])('opens the $sheet sheet', async ({ path, buttons, expected }) => {
    const id = await storeTournament(organize('roundRobin', 4, SETTINGS).tournament);
    await launch(`/tournament/${id}${path}`);
    await tapInOrder(...buttons);
    expect(getTopSheet().getByText(expected)).toBeOnTheScreen();
  });

  it('offers to order tied teams', async () => {
    const driver = organize('roundRobin', 2, { ...SETTINGS, options: { legs: 2 } }).win('T1', 'T2');
    await storeResult(driver, 1);
    await storeResult(driver, 2);
    await launch(`/tournament/${await storeTournament(driver.tournament)}/standings`);
    await tapInOrder(/Order of tied teams/);
    expect(getTopSheet().getByText(/^Record a coin toss/)).toBeOnTheScreen();
  });

  it('offers to attach a result whose fixture was removed', async () => {
    const driver = organize('roundRobin', 4, SETTINGS).record(1, '21-15 21-18');
    await storeResult(driver, 1, { id: randomUUID(), fixtureId: randomUUID() });
    await launch(`/tournament/${await storeTournament(driver.tournament)}`);
    await tapInOrder(/Scored, but not in the schedule/);
    expect(getTopSheet().getByText(/^Count as match 1/)).toBeOnTheScreen();
  });

  it('shows the table of the chosen division', async () => {
    await launch(`/tournament/${await storeTournament(organizeWeekend().tournament)}/standings`);
    await tap('Women', { role: 'radio' });
    await pause();
    expect(screen.getByText('Women1')).toBeOnTheScreen();
    expect(screen.queryByText('T1')).toBeNull();
  });

  it('opens the menu of a pass', async () => {
    await storePass(organize('roundRobin', 4, SETTINGS).tournament, { kind: 'court', court: 1 });
    await launch('/pass');
    await tapInOrder('More');
    expect(getTopSheet().getByText('Remove this pass')).toBeOnTheScreen();
  });
});
