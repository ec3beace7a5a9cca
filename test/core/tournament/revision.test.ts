import { describe, expect, it } from 'vitest';
import { addCourt } from '@/core/tournament/settingsEdits';
import { teamSource } from '@/core/tournament/draw/sheet';
import { areUsualTotals } from '@/core/tournament/matchSetup';
import { isInCustomFixture, revisionFor } from '@/core/tournament/revision';
import { organize } from '@/test/support/tournaments';

describe('an edit of the settings', () => {
  const { tournament } = organize('singleElim', 4);
  const { teams } = tournament;

  it.each([
    ['a new name', { name: 'Cup' }, null],
    ['renamed teams', { teams: teams.map((team) => ({ ...team, name: `${team.name}!` })) }, null],
    ['a later start', { startTime: '11:00' }, 'retime'],
    ['one more court', addCourt(tournament), 'retime'],
    ['another seeding', { teams: [...teams].reverse() }, 'redraw'],
    ['a team fewer', { teams: teams.slice(1) }, 'redraw'],
    ['a match for third place', { options: { thirdPlace: true } }, 'redraw'],
    ['another format', { format: 'roundRobin' }, 'redraw'],
  ])('%s', (_, changes, revision) => {
    expect(revisionFor(tournament, { ...tournament, ...changes })).toBe(revision);
  });

  it('keeps fixtures made by hand when a team without one leaves', () => {
    const desk = organize('custom', 3);
    const playing = desk.tournament.teams.slice(0, 2);
    desk.addFixture(playing.map(teamSource));
    const custom = desk.tournament;
    expect(custom.teams.map(({ id }) => isInCustomFixture(custom, id))).toEqual([
      true,
      true,
      false,
    ]);
    expect(revisionFor(custom, { ...custom, teams: playing })).toBeNull();
  });
});

it.each([
  [[15, 9, 4], true],
  [[12, 9, 4], false],
  [[15, 15, 4], false],
  [[15, 91, 4], false],
])('totals of %j in a heat to 15 are usual: %s', (totals, usual) => {
  expect(areUsualTotals(totals, 15)).toBe(usual);
});
