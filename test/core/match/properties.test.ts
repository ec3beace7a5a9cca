import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getAgreedLog } from '@/core/log/agreedLog';
import { mergeEvents } from '@/core/log/log';
import { summarize } from '@/core/log/summary';
import { replay } from '@/core/match/replay';
import { getMinPlayers } from '@/core/match/roster';
import { statisticsOf } from '@/core/match/statistics';
import { actionSchema } from '@/core/schemas/action';
import { matchEventSchema } from '@/core/schemas/event';
import { matchSummarySchema } from '@/core/schemas/match';
import { anyPlay } from '@/test/support/anyPlay';

const forEachTable = (check, numRuns = 60) =>
  fc.assert(
    fc.property(anyPlay, (tables) => tables.forEach(check)),
    { numRuns },
  );

test('random play reaches every type of action', () => {
  const types = fc
    .sample(anyPlay, 60)
    .flatMap((tables) => tables.at(-1).log.map(({ type }) => type));
  expect(new Set(types)).toEqual(
    new Set(['undo', ...actionSchema.options.map(({ shape }) => shape.type.value)]),
  );
});

test('an action and its Undo leave the match as it was', () => {
  forEachTable((table, index, tables) => {
    if (index === 0 || table.log.at(-1).type === 'undo') return;
    const [undone, before] = [table.undo().match, tables[index - 1].match];
    expect([undone.state, undone.history.length, undone.endedAt]).toEqual([
      before.state,
      before.history.length,
      before.endedAt,
    ]);
  });
});

test('reopening after any event gives the same state', () => {
  forEachTable(({ log, state }) => {
    const stored = JSON.parse(JSON.stringify(log)).map((event) => matchEventSchema.parse(event));
    const { match, skipped } = replay(mergeEvents([], stored.reverse()));
    expect([match.state, skipped]).toEqual([state, []]);
  }, 40);
});

test('a court always holds a legal number of different players, with no libero in the front row', () => {
  forEachTable((table) => {
    const { phase, format, courts } = table.state;
    if (phase !== 'playing') return;
    for (const side of ['A', 'B']) {
      const players = table.court(side);
      expect(players).toEqual([...new Set(players)]);
      expect(players.length).toBeGreaterThanOrEqual(getMinPlayers(format));
      expect(players.length).toBeLessThanOrEqual(format.playersOnCourt);
      expect(
        table
          .court(side)
          .slice(1, 4)
          .filter((player) => courts[side].liberos.includes(player)),
      ).toEqual([]);
    }
  });
});

test('no sequence of events throws, even two matches shuffled into one with events missing', () => {
  const property = fc.property(
    anyPlay,
    anyPlay,
    fc.integer({ min: 2, max: 9 }),
    (one, other, gap) => {
      const log = mergeEvents(one.at(-1).log, other.at(-1).log).filter(
        ({ type }, index) => type === 'matchStart' || index % gap !== 1,
      );
      expect(matchSummarySchema.safeParse(summarize(log)).error).toBeUndefined();
      expect(() => statisticsOf(replay(log).match)).not.toThrow();
      expect(statisticsOf(replay(getAgreedLog(log)).match).sets).toHaveLength(
        summarize(log).sets.length,
      );
    },
  );
  fc.assert(property, { numRuns: 60 });
});
