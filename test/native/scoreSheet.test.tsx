import { expect, it } from '@jest/globals';
import { printToFileAsync } from 'expo-print';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { organize } from '@/test/support/tournaments';
import { storeResult, storeTournament } from './storage';
import { launch, pause, shown, tap, type } from './user';

async function tapAndWait(...args) {
  await tap(...args);
  await pause();
}

async function startQuickMatch() {
  await launch();
  await tapAndWait(/Quick match/);
  await tapAndWait(/Start/);
}

async function startFromSetup() {
  await tapAndWait('Beach', { role: 'radio' });
  await tapAndWait('Lineups and toss');
  await tapAndWait('Continue to the toss');
  await tapAndWait('Start set 1');
}

async function openSheetEntry(name) {
  await tapAndWait('More');
  await tapAndWait(/Score sheet/);
  await tapAndWait(name);
}

async function readScoreSheet() {
  await openSheetEntry(/View the score sheet/);
  const previews = await screen.findAllByLabelText('Score sheet');
  return previews.find(({ props }) => props.source).props.source.html;
}

it('prints a typed official and remark', async () => {
  await startQuickMatch();
  await openSheetEntry(/Match details/);
  await tapAndWait('Officials', { role: 'tab' });
  await type('Scorer', 'Işık Demir');
  await tapAndWait('Save');
  await openSheetEntry(/Remark/);
  fireEvent.changeText(await screen.findByDisplayValue(''), 'Wet floor');
  await tapAndWait('Record');

  const html = await readScoreSheet();
  expect(html).toContain('Işık Demir');
  expect(html).toContain('Set 1, 0:0 · Remark: Wet floor');
});

it('copies a saved team’s staff to the sheet', async () => {
  await launch('/team/new');
  await type('Team name', 'Lakeside');
  await tapAndWait('Add staff');
  await type('Coach', 'Kim Lee');
  await tapAndWait('Save');
  await tapAndWait(/New match/);
  await tapAndWait(/Pick a saved team/);
  await tapAndWait(/Lakeside/, { role: 'radio' });
  await type('Name of team A', 'Old Town');
  await startFromSetup();

  expect(await readScoreSheet()).toContain('Kim Lee');
});

it('prints details that were typed in match setup', async () => {
  await launch('/match/new');
  await tapAndWait(/Match details/);
  await type('Competition', 'County League');
  await type('First referee', 'Maria Rossi');
  await tapAndWait('Done');
  await startFromSetup();

  expect(await readScoreSheet()).toMatch(/County League.*Maria Rossi/s);
});

it('offers a delay warning for a second improper request', async () => {
  await startQuickMatch();
  await openSheetEntry(/Improper request/);
  await tapAndWait('Record');
  await openSheetEntry(/Improper request/);
  await tapAndWait('Delay warning');

  expect(await shown(/^Undo.*Delay warning, Team A/)).toHaveLength(1);
});

it('saves a signature drawn with a pan gesture', async () => {
  await startQuickMatch();
  await openSheetEntry(/Signatures/);
  await tapAndWait('Next to sign: Captain');
  const points = [20, 60, 100, 140].map((x) => ({ x, y: x / 2 }));
  await act(async () => fireGestureHandler(getByGestureTestId('signature'), points));
  await tapAndWait('Sign');

  expect(await shown(/^Signed at/)).toHaveLength(1);
});

it('asks expo-print for a landscape page', async () => {
  await startQuickMatch();
  await readScoreSheet();
  await tapAndWait(/Share/);

  const [{ width, height }] = printToFileAsync.mock.lastCall;
  expect(width).toBeGreaterThan(height);
});

it('previews a sheet for each unplayed match of the chosen court', async () => {
  const driver = organize('roundRobin', 4, { discipline: 'indoor' }).begin(1);
  await storeResult(driver, 1);
  await launch(`/report/sheets/${await storeTournament(driver.tournament)}`);
  await tapAndWait(/Court/);
  await tap(/Court 1/, { role: 'radio' });

  const { html } = (await screen.findByLabelText('Score sheets')).props.source;
  expect(html.match(/Court \d(?=<)/g)).toEqual(['Court 1', 'Court 1']);
});
