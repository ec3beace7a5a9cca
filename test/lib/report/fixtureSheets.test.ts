import { expect, it } from 'vitest';
import { translatorFor } from '@/lib/i18n/catalogues';
import { createFixtureSheet, getFixtureDetails } from '@/lib/report/scoreSheet/fixtureSheets';
import { addDraftDivision, createDraft, drawDraft, organize } from '@/test/support/tournaments';

const t = translatorFor('en');

it('fills in the competition, match number, division and phase', () => {
  const draft = addDraftDivision(createDraft('roundRobin', 3), 'Women', {
    format: 'singleElim',
    teamCount: 2,
  });
  const { tournament, view } = drawDraft(draft);
  const final = view.fixtures.find(({ name }) => name.kind === 'final');
  expect(getFixtureDetails(t, tournament, final)).toEqual({
    competition: 'Harbour Open',
    matchNumber: String(final.number),
    division: 'Women',
    phase: 'Final',
  });
});

it('gives a blank sheet the saved roster, staff and licences, and invents no player', () => {
  const driver = organize('singleElim', 2);
  const saved = {
    staff: { 'coach.name': 'Kim' },
    players: [{ number: 7, name: 'Ana', role: 'captain', licence: 'L7' }],
  };
  const findSavedTeam = (id) => (id === driver.team('T1').id ? saved : undefined);
  expect(createFixtureSheet(t, driver.tournament, driver.match(1), findSavedTeam)).toMatchObject({
    teams: { A: { name: 'T1', captain: 7, players: [{ name: 'Ana' }] }, B: { players: [] } },
    details: { 'A.coach.name': 'Kim', 'A.7.licence': 'L7', court: 'Court 1' },
  });
});

it('names a team that is not known yet by where it comes from', () => {
  const driver = organize('singleElim', 4, { options: { thirdPlace: false } });
  const { teams } = createFixtureSheet(t, driver.tournament, driver.match(3), () => undefined);
  expect(teams.A.name).toBe('Winner of match 1');
});
