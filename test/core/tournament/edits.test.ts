import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { removeCustomFixture, saveCustomFixture } from '@/core/tournament/customFixtures';
import { shuffleItems } from '@/core/tournament/random';
import { teamSource } from '@/core/tournament/draw/sheet';
import { discardedBy, generateSchedule, isOutdated } from '@/core/tournament/generate';
import { createSeededRandom } from '@/core/tournament/random';
import { listFreeCourts } from '@/core/tournament/timetable/freeSlots';
import {
  moveToCourt,
  placeFixture,
  setLocked,
  shiftUnplayed,
} from '@/core/tournament/scheduleEdits';
import { replaceTeam } from '@/core/tournament/teamEdits';
import { createBadge, organize } from '@/test/support/tournaments';

function locked(desk) {
  desk.tournament = setLocked(desk.tournament, true);
  return desk;
}

const place = (desk, number, to) =>
  desk.edit((tournament) => placeFixture(tournament, desk.match(number).id, to));
const clashesOf = (desk, number) =>
  findClashes(desk.tournament, desk.view).get(desk.match(number).id);

describe('clashes', () => {
  it('show on both fixtures that share a court, until one is over', () => {
    const desk = place(organize('singleElim', 4), 2, { court: 1 });
    expect([clashesOf(desk, 1), clashesOf(desk, 2)]).toEqual([
      [{ kind: 'court', number: 2 }],
      [{ kind: 'court', number: 1 }],
    ]);
    expect(clashesOf(desk.win('T1'), 2)).toBeUndefined();
  });

  it('name a team whose matches overlap', () => {
    const desk = place(organize('roundRobin', 3), 2, {
      court: 2,
      time: '2027-06-05T07:49:00.000Z',
    });
    expect(clashesOf(desk, 2)).toEqual([{ kind: 'team', team: 'T1', number: 1 }]);
  });

  it('name the source that a fixture would precede', () => {
    const desk = place(organize('singleElim', 3), 2, { time: '2027-06-05T05:00:00.000Z' });
    expect(clashesOf(desk, 2)).toEqual([{ kind: 'order', number: 1 }]);
  });

  it('include a court that was removed', () => {
    const desk = organize('singleElim', 4);
    desk.tournament = { ...desk.tournament, courts: desk.tournament.courts.slice(0, 1) };
    expect(clashesOf(desk, 2)).toEqual([{ kind: 'noCourt' }]);
  });
});

describe('a locked schedule', () => {
  it('refuses new times and a new draw', () => {
    const desk = locked(organize('singleElim', 4));
    expect(() => place(desk, 1, { court: 2 })).toThrow('locked');
    expect(generateSchedule(desk.tournament, randomUUID()).error).toEqual({ code: 'locked' });
  });

  it('lets a team that has not played be replaced', () => {
    const desk = locked(organize('singleElim', 4)).begin(1);
    const replace = (name, newcomer) =>
      desk.edit((tournament, view) => replaceTeam(tournament, view, desk.team(name).id, newcomer));
    expect(replace('T2', createBadge('Reserves')).sides(2)).toBe('Reserves v T3');
    expect(isOutdated(desk.tournament)).toBe(false);
    expect(() => replace('T1', createBadge('Latecomers'))).toThrow('hasPlayed');
    expect(() => replace('T3', desk.team('T4'))).toThrow('alreadyEntered');
  });

  it('shifts what is unplayed, and nothing else', () => {
    const desk = locked(organize('singleElim', 4)).win('T1').begin(2);
    desk.tournament = shiftUnplayed(desk.tournament, desk.view, 15);
    expect(desk.view.fixtures.map(({ time }) => time.slice(11, 16))).toEqual([
      '07:00',
      '07:00',
      '08:05',
    ]);
  });

  it('moves a fixture to a court only once that is free', () => {
    const desk = locked(organize('singleElim', 4, { courts: 3 })).begin(1);
    const { id } = desk.match(2);
    const move = () => desk.edit((tournament, view) => moveToCourt(tournament, view, id, 1));
    expect(listFreeCourts(desk.tournament, desk.view, id)).toMatchObject([{ id: 3 }]);
    expect(move).toThrow('courtBusy');
    desk.record(1, '21-3 21-3');
    expect(move().match(2).court).toBe(1);
  });
});

it('says what generating again would discard', () => {
  const desk = organize('singleElim', 8, { courts: 4 })
    .record(1, '21-3 21-3')
    .begin(2)
    .withdraw('T3');
  expect(discardedBy(desk.view).map(({ number }) => number)).toEqual([1, 2]);
});

it('knows a schedule that no longer follows the seeding, the teams or the options', () => {
  const { tournament } = organize('singleElim', 8);
  const { teams } = tournament;
  const changes = [
    { name: 'Renamed' },
    { teams: shuffleItems(teams, createSeededRandom(3)) },
    { teams: teams.slice(0, 7) },
    { options: { thirdPlace: true } },
  ];
  expect(changes.map((change) => isOutdated({ ...tournament, ...change }))).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

describe('custom fixtures', () => {
  function ladder() {
    const desk = organize('custom', 4);
    const [a, b, c, d] = desk.tournament.teams.map(teamSource);
    const first = desk.addFixture([a, b]);
    const second = desk.addFixture([{ kind: 'loser', fixtureId: first }, c]);
    const final = desk.addFixture([{ kind: 'loser', fixtureId: second }, d], true);
    const change = (number, changes) =>
      desk.edit((tournament, view) =>
        saveCustomFixture(tournament, view, {
          ...tournament.schedule.fixtures[number - 1],
          isFinal: false,
          ...changes,
        }),
      );
    return { desk, change, a, c, first, final };
  }

  it('rank by the table, under the two teams of the final', () => {
    expect(ladder().desk.win('T1', 'T2', 'T4').ranking).toEqual(['1 T4', '2 T3', '3 T1', '4 T2']);
  });

  it('refuse a circle, and a team that would meet itself', () => {
    const { change, a, first, final } = ladder();
    expect(() => change(1, { sides: [a, { kind: 'winner', fixtureId: final }] })).toThrow(
      'circular',
    );
    expect(() => change(1, { sides: [a, { kind: 'winner', fixtureId: first }] })).toThrow(
      'circular',
    );
    expect(() => change(1, { sides: [a, a] })).toThrow('sameSides');
    expect(() => change(2, { sides: [a, { kind: 'winner', fixtureId: first }] })).toThrow(
      'mayMeetItself',
    );
  });

  it('keep their sides once begun, but can still move', () => {
    const { desk, change, a, c } = ladder();
    desk.begin(1);
    expect(() => change(1, { sides: [a, c] })).toThrow('begun');
    expect(change(1, { court: 2 }).match(1).court).toBe(2);
  });

  it('have one final at most', () => {
    const { fixtures } = ladder().change(2, { isFinal: true }).tournament.schedule;
    expect(fixtures.map(({ stage }) => stage)).toEqual(['custom', 'final', 'custom']);
  });

  it('can be removed unless another needs the result', () => {
    const { desk, first, final } = ladder();
    const remove = (id) => removeCustomFixture(desk.tournament, desk.view, id);
    expect(remove(first).error).toEqual({ code: 'feedsAnother', number: 2 });
    expect(remove(final).value.schedule.fixtures).toHaveLength(2);
  });
});
