import { beforeEach, expect, it } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { storeSession } from './storage';
import { launch, shown, tap, tapInOrder, type } from './user';

async function enterTeams() {
  await tap('Continue');
  await type('Team names', 'Dunes\nBreakers\nHigh Tide\nSeagulls');
  await tap(/Add 4 teams/);
}

beforeEach(async () => {
  await storeSession();
  await launch('/tournament/new');
  await type('Tournament name', 'Harbour Open');
});

it('removes the first court', async () => {
  await tapInOrder('Name or remove', 'Remove: Court 1', 'Done');
  expect(await screen.findByText('Indoor · 0 teams · 1 court')).toBeTruthy();
});

it('adds a lunch break and a second day', async () => {
  await tapInOrder(/Breaks and daily hours/, /Add a break/, 'Add', /Add a session/, 'Done', 'Done');
  expect(await screen.findByText(/09:00–11:15, 13:30–20:00\s.*09:00–20:00/)).toBeTruthy();
});

it('switches duty on', async () => {
  await tapInOrder(/Duty, courts and rest/);
  await tap('Teams referee', { role: 'switch' });
  await tapInOrder('Done');
  expect(await shown('Teams referee')).toHaveLength(1);
});

it('reorders and removes ranking criteria', async () => {
  await tapInOrder(/^Order of the standings/, /Edit the points/, 'Move up: Head-to-head');
  await tapInOrder('Set ratio', 'Remove', 'Done');
  expect(await screen.findByText('Wins · Head-to-head · Point ratio')).toBeTruthy();
});

it('gives a second division a court of its own', async () => {
  await enterTeams();
  await tapInOrder('Add a division');
  await type('Name of the current division', 'Men');
  await type('Name of the new division', 'Women');
  await tapInOrder('Add', /^Division: Women/);
  await tap('Court 2', { role: 'checkbox' });
  await tapInOrder('Done');
  expect(await screen.findByText('0 teams · Court 2')).toBeTruthy();
});

it('gives a team a home hall and a date on which it cannot play', async () => {
  await tap('League season', { role: 'radio' });
  await tap('Home halls', { role: 'radio' });
  await enterTeams();
  await tapInOrder('Dunes', /Home hall/);
  await type('Name of the hall', 'North Hall');
  await tapInOrder('Done', /When it cannot play/, /Add a time/, 'Done', 'Done');
  expect(await screen.findByText(/^North Hall · \w+ 19:00 · Cannot play: /)).toBeTruthy();
});

it('names a stage', async () => {
  await enterTeams();
  await tapInOrder('Continue', /Stages and their rules/, /Group stage/);
  await type('Name', 'Pool play');
  await tapInOrder('Done');
  expect(await shown(/^Pool play/)).toHaveLength(1);
});
