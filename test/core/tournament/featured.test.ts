import { expect, it } from 'vitest';
import type { Tournament } from '@/core/schemas/tournament';
import { listFeaturedTournaments } from '@/core/tournament/featured';
import { createDraft, drawDraft, NOW, START_DATE } from '@/test/support/tournaments';

const createDay = (name: string, startDate: string) =>
  createDraft('roundRobin', 3, { name, startDate, dayCount: 1 });

const listFeaturedNames = (...tournaments: Tournament[]) =>
  listFeaturedTournaments(tournaments, NOW, 2).map(({ name }) => name);

const july = createDay('July', '2027-07-03');
const august = createDay('August', '2027-08-07');

it('puts today’s tournament before later ones', () => {
  expect(listFeaturedNames(august, july, createDay('Today', START_DATE))).toEqual([
    'Today',
    'July',
  ]);
});

it('lists every tournament that plays today', () => {
  const tournaments = ['A', 'B', 'C'].map((name) => createDay(name, START_DATE));
  expect(listFeaturedNames(july, ...tournaments)).toEqual(['A', 'B', 'C']);
});

it('counts a match that was postponed to today', () => {
  const { tournament } = drawDraft(createDay('January', '2027-01-09')).place(1, '18:00');
  expect(listFeaturedNames(august, july, tournament)).toEqual(['January', 'July']);
});
