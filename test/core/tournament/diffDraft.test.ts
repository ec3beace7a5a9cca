import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { diffDraft } from '@/core/tournament/commands/diffDraft';
import { toDraft } from '@/core/tournament/commands/draw';
import {
  addDraftDivision,
  createBadge,
  createBadges,
  createDraft,
  editDraft,
  organize,
  TournamentDriver,
  unwrap,
} from '@/test/support/tournaments';

const diffAfter = ({ tournament }, ...edits) =>
  unwrap(diffDraft(tournament, editDraft(toDraft(tournament), ...edits)));

it('has no edit for another format card and back', () => {
  const driver = organize('playoffs', 12, { options: { groupCount: 2, thirdPlace: true } });
  const setFormat = (format) => ({ type: 'setFormat', divisionId: driver.division.id, format });
  expect(diffAfter(driver, setFormat('swiss'), setFormat('playoffs'))).toEqual([]);
});

it('keeps a withdrawal that arrived while the editor was open', () => {
  const driver = organize('roundRobin', 4);
  const edits = diffAfter(driver, {
    type: 'editTeam',
    teamId: driver.team('T1').id,
    fields: { name: 'Dunes' },
  });
  expect(
    driver
      .withdraw('T1')
      .edit(...edits)
      .team('Dunes').withdrawnAt,
  ).not.toBeNull();
});

it('turns a beach-only format into an indoor one with fewer teams', () => {
  const driver = organize('modifiedPool', 6);
  const edits = diffAfter(
    driver,
    { type: 'setDiscipline', discipline: 'indoor' },
    { type: 'removeTeam', teamId: driver.team('T6').id },
    { type: 'setFormat', divisionId: driver.division.id, format: 'roundRobin' },
  );
  expect(driver.edit(...edits).view.progress.total).toBe(10);
});

it('reproduces every setting of the draft', () => {
  const driver = organize('playoffs', 8);
  const [divisionId, courtId] = [driver.division.id, randomUUID()];
  const draft = editDraft(
    addDraftDivision(toDraft(driver.tournament), 'W', { format: 'singleElim', teamCount: 4 }),
    { type: 'editDetails', fields: { name: 'Cup' } },
    { type: 'addCourt', court: { id: courtId, name: 'Pier', address: '' } },
    { type: 'removeCourt', courtId: driver.court(1).id },
    { type: 'addTeams', divisionId, teams: [createBadge('Late')] },
    { type: 'shuffleSeeding', divisionId, seed: 3 },
    { type: 'editDivision', divisionId, fields: { name: 'Men', courtIds: [courtId] } },
    { type: 'editStage', stageId: driver.division.stages[1].id, fields: { matchMinutes: 30 } },
    { type: 'setFormat', divisionId, options: { knockoutCount: 2 } },
    { type: 'editPlanning', fields: { hasDuty: true, restMinutes: 10 } },
    { type: 'setWindows', windows: driver.tournament.windows.slice(1) },
  );
  expect(toDraft(driver.edit(...unwrap(diffDraft(driver.tournament, draft))).tournament)).toEqual(
    draft,
  );
});

it('lets a removed team’s name be entered again', () => {
  const driver = organize('roundRobin', 4);
  const edits = diffAfter(
    driver,
    { type: 'removeTeam', teamId: driver.team('T4').id },
    { type: 'addTeams', divisionId: driver.division.id, teams: [createBadge('T4')] },
  );
  expect(driver.edit(...edits).division.teams).toHaveLength(4);
});

it('refuses more teams than a tournament holds', () => {
  const driver = new TournamentDriver(createDraft('singleElim', 2));
  const edit = { type: 'addTeams', divisionId: driver.division.id, teams: createBadges(255, 'X') };
  expect(driver.tryEdits(edit).error).toEqual({ code: 'tooManyTeams', count: 256 });
});

it('refuses more courts than a tournament holds', () => {
  const driver = new TournamentDriver(createDraft('singleElim', 2, { courts: 64 }));
  const edit = { type: 'addCourt', court: { id: randomUUID(), name: '', address: '' } };
  expect(driver.tryEdits(edit).error).toEqual({ code: 'tooManyCourts', count: 64 });
});
