import { describe, expect, test } from 'vitest';
import { RESET } from '@/core/log/applyAction';
import { findOverruledChoice, openConflict, settleConflict } from '@/core/log/conflict';
import { appendEvent, mergeEvents } from '@/core/log/log';
import { summarize } from '@/core/log/summary';
import { replay } from '@/core/match/replay';
import { publicPlay } from '@/core/public/play';
import { setupFor, start, Table } from '@/test/support/table';

const merged = (mine, theirs) => new Table(mergeEvents(mine.log, theirs.log), mine.deviceId);
const keep = (table, ...kept) =>
  table.press(
    settleConflict(
      openConflict(table.log),
      kept.map(({ deviceId }) => deviceId),
    ),
  );
const stamp = { id: 'id', matchId: 'match', deviceId: 'device', now: 0 };

test('a clock that is behind cannot reorder play', () => {
  const { log } = start();
  const [first, second] = appendEvent(
    log,
    { type: 'point', set: 1, team: 'A', payload: {} },
    stamp,
  );
  expect(Date.parse(second.createdAt) - Date.parse(first.createdAt)).toBe(1);
});

test('an event of an unknown type is kept, reported, and can be undone', () => {
  const table = new Table(
    appendEvent(
      start().log,
      { type: 'challenge', set: 1, team: 'A', payload: { won: true } },
      stamp,
    ),
  );
  expect(table.play('A').score).toBe('1–0');
  expect(replay(table.log).skipped).toMatchObject([{ violation: { code: 'unreadable' } }]);
  expect(replay(table.undo().log).skipped).toEqual([]);
});

test('continuing on another device is no conflict', () => {
  const phone = start().play('AB');
  const table = merged(phone, new Table(phone.log).play('BB'));
  expect([table.score, openConflict(table.log)]).toEqual(['1–3', null]);
  expect(mergeEvents(table.log, phone.log)).toBe(table.log);
});

test('a point counts in its own set only', () => {
  const setPoint = start().playTo(24, 0);
  const phone = setPoint.play('A').nextSet();
  const tablet = new Table(setPoint.log).timeout('B').timeout('B').play('B');
  const table = merged(phone, tablet);
  expect([table.state.set, table.score]).toEqual([2, '0–0']);
  expect(replay(table.log).skipped.at(-1)).toEqual({
    event: tablet.log.at(-1),
    violation: { code: 'otherSet' },
  });
});

describe('two devices that scored apart', () => {
  const common = start().play('AB');
  const phone = common.play('AAAA').undo();
  const tablet = new Table(common.log).play('BB');
  const both = merged(phone, tablet);

  test('see the same log, and what each recorded', () => {
    expect(merged(tablet, phone).log).toEqual(both.log);
    expect(openConflict(both.log).devices).toEqual(
      expect.arrayContaining([
        { deviceId: phone.deviceId, events: phone.log.slice(3) },
        { deviceId: tablet.deviceId, events: tablet.log.slice(3) },
      ]),
    );
    expect(summarize(both.log).inConflict).toBe(true);
  });

  test.each([
    ['both', [phone, tablet], '4–3'],
    ["the phone's", [phone], '4–1'],
    ["the tablet's", [tablet], '1–3'],
  ])('keep %s', (_, kept, score) => {
    const table = keep(both, ...kept);
    expect([table.score, summarize(table.play('A').log).inConflict]).toEqual([score, false]);
    expect(openConflict(table.undo().log)).toEqual(openConflict(both.log));
  });

  test('of two choices the later stands', () => {
    const table = merged(keep(both, phone), keep(merged(tablet, phone), tablet));
    expect(table.score).toBe(table.log.at(-1).deviceId === phone.deviceId ? '4–1' : '1–3');
    expect(openConflict(table.log)).toBeNull();
  });

  test('rallies scored after both logs met are kept, whichever device is chosen', () => {
    expect(keep(both.play('AA'), tablet).score).toBe('3–3');
  });

  test('those rallies stay undisputed when the devices part again', () => {
    const shared = both.play('AA');
    const table = merged(shared.play('A'), new Table(shared.log, tablet.deviceId).play('B'));
    expect(keep(table, tablet).score).toBe('3–4');
  });

  test('a rally is disputed if its device had seen only part of the other log', () => {
    expect(keep(merged(both.play('A'), tablet.play('B')), tablet).score).toBe('1–4');
  });

  test('a reset ends the conflict', () => {
    const { log } = both.press(RESET).press({ type: 'matchStart', payload: setupFor() });
    expect(summarize(log)).toMatchObject({ inConflict: false, sets: [[0, 0]] });
  });

  test('only the device whose choice was overruled is told', () => {
    const { log } = merged(keep(both, phone), keep(merged(tablet, phone), tablet));
    const [earlier, later] = log.slice(-2);
    expect(findOverruledChoice(log, earlier.deviceId)).toEqual({
      choiceId: earlier.id,
      conflict: openConflict(both.log),
    });
    expect(findOverruledChoice(log, later.deviceId)).toBeNull();
  });

  test('the same choice on both devices overrules nobody', () => {
    const { log } = merged(keep(both, phone), keep(merged(tablet, phone), phone));
    expect(findOverruledChoice(log, log.at(-2).deviceId)).toBeNull();
  });

  test('a point that arrives after the choice opens the whole conflict again', () => {
    const table = merged(keep(both, phone), tablet.play('B'));
    expect(openConflict(table.log).fromSeq).toBe(4);
    expect(keep(table, tablet).score).toBe('1–4');
  });
});

test('of two starts the earlier stands, unless a choice drops it', () => {
  const phone = start('indoor').play('A');
  const tablet = new Table([], undefined, phone.matchId)
    .press({ type: 'matchStart', payload: setupFor('beach') })
    .play('B');
  const table = merged(phone, tablet);
  expect([table.score, table.state.format]).toEqual(['1–1', table.log[0].payload.format]);
  expect(summarize(keep(table, tablet).log)).toMatchObject({ discipline: 'beach', sets: [[0, 1]] });
  expect(summarize(keep(table, phone).log)).toMatchObject({ discipline: 'indoor', sets: [[1, 0]] });
});

describe('after two devices record the same three rallies from 21–19 in set 3', () => {
  const agreed = start().winSets('AA').nextSet().playTo(21, 19);
  const { log } = merged(agreed.play('AAA'), new Table(agreed.log).play('AAA'));

  test('the summary gives the last agreed score, and no winner', () => {
    const { sets } = summarize(agreed.log);
    expect(summarize(log)).toMatchObject({ sets, status: 'live', ranking: null, inConflict: true });
  });

  test('the public board gives the last agreed score, marked', () => {
    const { board } = publicPlay(log, false, Date.parse);
    expect(board).toMatchObject({ scores: [21, 19], winner: null, inConflict: true });
  });
});
