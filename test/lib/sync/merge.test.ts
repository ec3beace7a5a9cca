import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { generateSchedule } from '@/core/tournament/generate';
import { findMatchFixture } from '@/core/tournament/record';
import { placeFixture, setLocked } from '@/core/tournament/scheduleEdits';
import { mergeEdits } from '@/lib/sync/merge';
import { done, newTeam } from '@/test/support/device';
import { apart, elapse, fakeWorld, firstMatchOn } from '@/test/support/fakeWorld';
import { organize } from '@/test/support/tournaments';

/** Each letter is an item, and a capital one is edited. */
const list = (letters) => [...letters].map((name) => ({ id: name.toLowerCase(), name }));

test.each([
  ['edits of different items', 'abc', 'Abc', 'abC', 'AbC'],
  ['an addition each', 'ab', 'abx', 'aby', 'abyx'],
  ['an addition in the middle', 'abc', 'axbc', 'abcy', 'axbcy'],
  ['a removal each', 'abc', 'bc', 'ab', 'b'],
  ['a removal and an edit of one item', 'abc', 'ac', 'aBc', 'aBc'],
  ['a new order here and an edit there', 'abc', 'cab', 'aBc', 'caB'],
  ['an addition here and a new order there', 'abc', 'abcx', 'cba', 'cbax'],
  ['an emptied list and an addition', 'ab', '', 'aby', 'y'],
])('lists merge after %s', (_, base, mine, theirs, merged) => {
  for (const mineWins of [true, false]) {
    expect(mergeEdits(list(base), list(mine), list(theirs), mineWins)).toEqual(list(merged));
  }
});

test('a list without ids is taken whole', () => {
  const sides = (a, b) => ({ sides: [{ teamId: a }, { teamId: b }] });
  expect(mergeEdits(sides(1, 2), sides(3, 2), sides(1, 3), true)).toEqual(sides(3, 2));
});

describe('two devices', () => {
  let phone, tablet, team, tournament;
  const onBoth = (read) => {
    expect(read(tablet)).toEqual(read(phone));
    return read(phone);
  };
  const rename = (device, index, name) => {
    const { players } = device.team(team.id);
    const renamed = players.with(index, { ...players[index], name });
    return done(device.teams.save({ ...device.team(team.id), players: renamed }));
  };
  const names = (device) => device.team(team.id).players.map(({ name }) => name);
  const update = (device, edit) => done(device.tournaments.update(tournament.id, edit));
  const redraw = (device) => update(device, (now) => generateSchedule(now, randomUUID()));
  const move = (device, index, time) =>
    update(device, (now) => placeFixture(now, now.schedule.fixtures[index].id, { time }));

  beforeEach(async () => {
    const world = fakeWorld();
    [phone, tablet] = [await world.device(), await world.device()];
    [team, { tournament }] = [newTeam(), organize('roundRobin', 4)];
    await phone.teams.save(team);
    await phone.tournaments.save(tournament);
    await elapse();
  });

  test('keep edits to different players, through a restart', async () => {
    await apart([phone, tablet], async () => {
      await rename(phone, 0, 'Anna');
      await rename(tablet, 1, 'Beata');
      await tablet.restart();
    });
    expect(onBoth(names)).toEqual(['Anna', 'Beata']);
    expect([...tablet.storage.values.keys()].filter((key) => key.includes('.base'))).toEqual([]);
  });

  test.each([0, 1])('keep the later edit of one value, whichever syncs first', async (first) => {
    await apart(first ? [tablet, phone] : [phone, tablet], async () => {
      await rename(phone, 0, 'Earlier');
      await rename(tablet, 0, 'Later');
    });
    expect(onBoth(names)).toEqual(['Later', 'Bea']);
  });

  test('keep an edit taken back after its reply was lost', async () => {
    phone.api.mishap = () => 'replyLost';
    await rename(phone, 0, 'Typo');
    await elapse();
    await rename(phone, 0, 'Ana');
    phone.api.mishap = undefined;
    await elapse(10_000);
    expect(onBoth(names)).toEqual(['Ana', 'Bea']);
  });

  test('keep an edit made while the one before was on its way', async () => {
    phone.api.slow = () => 1000;
    await rename(phone, 0, 'Anna');
    await elapse(1500);
    await rename(phone, 1, 'Beata');
    await elapse(10_000);
    expect(onBoth(names)).toEqual(['Anna', 'Beata']);
  });

  test('keep edits to different fixtures', async () => {
    const times = ['2027-06-05T15:00:00.000Z', '2027-06-05T16:00:00.000Z'];
    await apart([phone, tablet], async () => {
      await move(phone, 0, times[0]);
      await move(tablet, 1, times[1]);
    });
    const { fixtures } = onBoth((device) => device.tournament(tournament.id)).schedule;
    expect(fixtures.slice(0, 2).map(({ time }) => time)).toEqual(times);
  });

  test('keep a new schedule over an edit of the old one', async () => {
    let drawn;
    await apart([phone, tablet], async () => {
      drawn = await redraw(tablet);
      await move(phone, 0, '2027-06-05T15:00:00.000Z');
    });
    expect(onBoth((device) => device.tournament(tournament.id)).schedule).toEqual(drawn.schedule);
  });

  test.each(['first', 'last'])(
    'keep a schedule whose lock syncs %s over a new one',
    async (order) => {
      await apart(order === 'first' ? [phone, tablet] : [tablet, phone], async () => {
        await update(phone, (current) => setLocked(current, true));
        await redraw(tablet);
      });
      const { schedule } = onBoth((device) => device.tournament(tournament.id));
      expect(schedule).toEqual({ ...tournament.schedule, locked: true });
    },
  );

  test('keep a schedule generated after an unlock over an edit of the locked one', async () => {
    await update(phone, (current) => setLocked(current, true));
    await elapse();
    let expected;
    await apart([phone, tablet], async () => {
      await update(tablet, (current) => setLocked(current, false));
      expected = (await redraw(tablet)).schedule;
      await update(phone, (current) => setLocked(current, false));
      await move(phone, 0, '2027-06-05T15:00:00.000Z');
      await update(phone, (current) => setLocked(current, true));
    });
    expect(onBoth((device) => device.tournament(tournament.id)).schedule).toEqual(expected);
  });

  test("keep one of two schedules whole, and the other's match as an ordinary one", async () => {
    let drawn, id;
    await apart([phone, tablet], async () => {
      drawn = await redraw(phone);
      id = await tablet.startMatch(firstMatchOn(await redraw(tablet), 1));
      await tablet.play(id, 'AA');
    });
    const standing = onBoth((device) => device.tournament(tournament.id));
    expect(standing.schedule).toEqual(drawn.schedule);
    expect([findMatchFixture(standing, id), await phone.score(id)]).toEqual([undefined, '2–0']);
    await done(phone.matches.remove(id));
  });

  test('write to one match when both start a fixture', async () => {
    const details = firstMatchOn(tournament, 1);
    await apart([phone, tablet], async () => {
      await phone.startMatch({ ...details, referee: 'Ana' });
      await tablet.startMatch({ ...details, court: 'Centre' });
    });
    expect(onBoth((device) => device.matchIds())).toEqual([details.id]);
    const record = onBoth((device) => device.match(details.id).record);
    expect(record).toMatchObject({ referee: 'Ana', court: 'Centre' });
  });
});
