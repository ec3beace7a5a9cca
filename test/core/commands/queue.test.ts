import { expect, test } from 'vitest';
import { markQueueApplied, replayQueue } from '@/core/commands/queue';
import { err, ok } from '@/core/result';
import { MAX_COMMAND_QUEUES } from '@/core/schemas/syncedRecord';

const BASE = { id: 'record', updatedAt: 'base', text: '' };

/** Each letter is a command that appends it, and `!` is one that fails. */
const createQueue = (letters) => ({
  id: 'queue',
  lastNumber: letters.length,
  commands: [...letters].map((command, index) => ({ number: index + 1, at: command, command })),
});

const appendLetter = (record, letter) =>
  letter === '!' ? err('violation') : ok({ ...record, text: record.text + letter });

test('replay skips the commands that the base includes', () => {
  const base = { ...BASE, text: 'ab', commandQueues: { queue: 2 } };
  expect(replayQueue(base, createQueue('abc'), appendLetter).record.text).toBe('abc');
});

test('replay drops a failing command and applies the rest', () => {
  expect(replayQueue(BASE, createQueue('a!c'), appendLetter)).toMatchObject({
    record: { text: 'ac', updatedAt: 'c' },
    queue: { commands: [{ number: 1 }, { number: 3 }] },
    dropped: [{ number: 2, violation: 'violation' }],
  });
});

test("the record's queue number includes dropped commands", () => {
  const { record } = replayQueue(BASE, createQueue('a!'), appendLetter);
  expect(record.commandQueues).toEqual({ queue: 2 });
});

test('each command gets the summary that a match had at its time', () => {
  const queue = createQueue('abcd');
  queue.commands[1].seenSummaries = { match: null };
  queue.commands[2].seenSummaries = { match: 'live' };
  const received = [];
  replayQueue(BASE, queue, (record, _, seenSummaries) => {
    received.push(seenSummaries);
    return ok(record);
  });
  expect(received).toEqual([{ match: null }, { match: null }, { match: 'live' }, {}]);
});

test('a dropped command passes its summaries to the command before it', () => {
  const queue = createQueue('a!');
  queue.commands[1].seenSummaries = { match: null };
  const { commands } = replayQueue(BASE, queue, appendLetter).queue;
  expect(commands).toMatchObject([{ seenSummaries: { match: null } }]);
});

test('a full map of queues evicts the least recently used', () => {
  const ids = Array.from({ length: MAX_COMMAND_QUEUES }, (_, index) => `queue${index}`);
  const { commandQueues } = [...ids, ids[0], 'new'].reduce(
    (record, id) => markQueueApplied(record, { id, lastNumber: 1 }),
    BASE,
  );
  expect(Object.keys(commandQueues)).toEqual([...ids.slice(2), ids[0], 'new']);
});
