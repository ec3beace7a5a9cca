import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { RESET } from '@/core/log/applyAction';
import { openConflict } from '@/core/log/conflict';
import { mergeEvents } from '@/core/log/log';
import { summarize } from '@/core/log/summary';
import { replay } from '@/core/match/replay';
import { matchEventSchema, MAX_EVENTS_PER_MATCH } from '@/core/schemas/event';
import {
  closeMatch,
  createFullRecord,
  createSignature,
  getScoreSheet,
  reopenMatch,
  sign,
} from '@/test/support/scoreSheets';
import { fiveSetMatch, start, Table } from '@/test/support/table';

const TYPED_RESULT = { type: 'result', payload: { kind: 'typed', sets: [{ A: 3, B: 21 }] } };

const finished = start('beachSingleSet').playTo(21, 19);
const closed = closeMatch(finished);

const openOnOtherDevice = (table, eventCount = table.log.length) =>
  new Table(table.log.slice(0, eventCount));
const merge = (table, other) => new Table(mergeEvents(table.log, other.log), table.deviceId);

describe('closing', () => {
  it('covers the longest log that the server stores, in a valid event', () => {
    const { log, deviceId } = start('beachSingleSet').play('AB');
    const [matchStart, ...rally] = log;
    const points = Array.from({ length: MAX_EVENTS_PER_MATCH - 4 }, (_, index) => ({
      ...rally[index % 2],
      id: randomUUID(),
      seq: index + 2,
      createdAt: new Date(Date.parse(matchStart.createdAt) + index + 1).toISOString(),
    }));
    const longMatch = closeMatch(new Table([matchStart, ...points], deviceId).play('AA'));
    expect(matchEventSchema.safeParse(longMatch.log.at(-1)).success).toBe(true);
    expect(summarize(longMatch.log)).toMatchObject({
      isClosed: true,
      sets: [[5000, 4998]],
      eventCount: MAX_EVENTS_PER_MATCH,
    });
  });

  it('has no room for more ids than that', () => {
    const event = closed.log.at(-1);
    const covers = Buffer.alloc(16 * (MAX_EVENTS_PER_MATCH + 1)).toString('base64');
    expect(
      matchEventSchema.safeParse({ ...event, payload: { ...event.payload, covers } }).success,
    ).toBe(false);
  });

  it('is the first referee’s final signature', () => {
    expect(summarize(closed.log)).toMatchObject({ isClosed: true, sets: [[21, 19]] });
  });

  it('is no other signature', () => {
    expect(summarize(sign(finished, 'final', 'secondReferee').log).isClosed).toBeUndefined();
  });

  it('is refused before the match is over', () => {
    expect(() => closeMatch(start())).toThrow('matchNotOver');
  });

  it('is refused during a conflict', () => {
    const conflicted = merge(finished, openOnOtherDevice(finished, 5).timeout('A'));
    expect(() => closeMatch(conflicted)).toThrow('conflictUnsettled');
  });

  it('is refused if the result changed while the referee was signing', () => {
    const signature = createSignature(finished, 'final', 'firstReferee');
    expect(finished.press(TYPED_RESULT).checkAction(signature)).toEqual({
      code: 'signedResultChanged',
    });
  });

  it('fits one event for five sets and full details', () => {
    const closing = closeMatch(fiveSetMatch(), createFullRecord()).log.at(-1);
    expect(matchEventSchema.parse(closing)).toEqual(closing);
  });
});

describe('a closed match', () => {
  const CHANGES = Object.entries({
    Undo: { type: 'undo' },
    'a correction': {
      type: 'correction',
      payload: { kind: 'remove', set: 1, targetId: finished.log[1].id },
    },
    'a typed result': TYPED_RESULT,
    'a reset': RESET,
  });

  it.each(CHANGES)('refuses %s', (_, action) => {
    expect(closed.checkAction(action)).toEqual({ code: 'matchClosed' });
  });

  it.each(CHANGES)('ignores %s from another device', (_, action) => {
    expect(merge(closed, openOnOtherDevice(finished).press(action)).state).toEqual(finished.state);
  });

  it('ignores play from another device, whatever its time, and raises no conflict', () => {
    const rallies = fc.string({ unit: fc.constantFrom('A', 'B'), minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 30 }), rallies, (eventCount, winners) => {
        const merged = merge(closed, openOnOtherDevice(finished, eventCount).play(winners));
        expect(summarize(merged.log)).toMatchObject({ sets: [[21, 19]], inConflict: false });
      }),
    );
  });

  it('ignores an event that claims the closing device and an earlier seq', () => {
    const sameDevice = new Table(finished.log.slice(0, 5), finished.deviceId).play('B');
    expect(merge(closed, sameDevice).state).toEqual(finished.state);
  });

  it('lists an ignored event', () => {
    const other = openOnOtherDevice(finished, 5).play('B');
    expect(replay(merge(closed, other).log).skipped).toEqual([
      { event: other.log.at(-1), violation: { code: 'matchClosed' } },
    ]);
  });

  it('accepts a further signature', () => {
    const { signatures } = getScoreSheet(sign(closed, 'final', 'B.captain'));
    expect(signatures.map(({ signer }) => signer)).toEqual(['firstReferee', 'B.captain']);
  });
});

describe('reopening', () => {
  it('allows Undo again, which takes back the last rally and no signature', () => {
    expect(reopenMatch(closed).undo().score).toBe('20–19');
  });

  it('voids the final signatures and keeps the earlier ones', () => {
    const signed = closeMatch(sign(sign(finished, 'preMatch', 'A.captain'), 'final', 'scorer'));
    expect(getScoreSheet(reopenMatch(signed)).signatures).toMatchObject([{ stage: 'preMatch' }]);
  });

  it('needs a reason', () => {
    expect(() => reopenMatch(closed, ' ')).toThrow('unreadable');
  });

  it('raises a conflict about play that the signature did not cover', () => {
    const merged = merge(closed, openOnOtherDevice(finished).press(TYPED_RESULT));
    expect(openConflict(reopenMatch(merged).log)).not.toBeNull();
  });

  it('does not void a later closing that its device had not seen', () => {
    const closedAgain = closeMatch(reopenMatch(closed));
    const delayed = sign(sign(openOnOtherDevice(closed), 'final', 'scorer'), 'final', 'scorer');
    const { signatures } = getScoreSheet(merge(closedAgain, reopenMatch(delayed)));
    expect(signatures.map(({ signer }) => signer)).toContain('firstReferee');
  });
});

it('raises no conflict between a signature and a rally on another device', () => {
  const table = start();
  const merged = merge(table.play('A'), sign(openOnOtherDevice(table), 'preMatch', 'A.coach'));
  expect(openConflict(merged.log)).toBeNull();
});
