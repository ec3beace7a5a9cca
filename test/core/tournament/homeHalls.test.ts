import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { Tournament } from '@/core/schemas/tournament';
import { listHomeHallEdits } from '@/core/tournament/homeHalls';
import { listTeams } from '@/core/tournament/record';
import { createDraft, editDraft } from '@/test/support/tournaments';

function setHall(draft: Tournament, teamIndex: number, name: string, address = '') {
  const hall = { name, address, weekday: 2, time: '19:30' };
  return editDraft(
    draft,
    ...listHomeHallEdits(draft, listTeams(draft)[teamIndex], hall, randomUUID()),
  );
}

const listCourtNames = ({ courts }: Tournament) => courts.map(({ name }) => name);

const draft = setHall(createDraft('roundRobin', 4, { courts: 1 }), 0, 'North', '1 Quay Road');

it('gives the first hall an unnamed court', () => {
  expect(listCourtNames(draft)).toEqual(['North']);
});

it('adds a court for another hall', () => {
  expect(listCourtNames(setHall(draft, 1, 'South'))).toEqual(['North', 'South']);
});

it('shares a hall of the same name, and keeps its address', () => {
  expect(setHall(draft, 1, 'North').courts).toEqual(draft.courts);
});

it('renames a hall that only one team uses', () => {
  expect(listCourtNames(setHall(draft, 0, 'South'))).toEqual(['South']);
});

it('does not rename a shared hall that one team leaves', () => {
  expect(listCourtNames(setHall(setHall(draft, 1, 'North'), 0, 'South'))).toEqual([
    'North',
    'South',
  ]);
});
