import { randomUUID } from 'node:crypto';
import type { Correction } from '@/core/schemas/correction';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { start } from '@/test/support/table';

type CreateCorrection = (context: { rally: MatchEvent; previous: MatchEvent }) => Correction;

const table = start();
const opening = table.state.openings[1];
if (!opening) throw new Error('The match has no opening for set 1');

/** By kind. `rally` is a different rally each time, and `previous` is the event before. */
export const FLOOD_CORRECTIONS: Record<string, CreateCorrection> = {
  change: ({ rally }) => ({
    kind: 'change',
    set: 1,
    targetId: rally.id,
    action: { type: 'point', team: rally.team ?? 'A' },
  }),
  remove: ({ rally }) => ({ kind: 'remove', set: 1, targetId: rally.id }),
  insert: ({ previous }) => ({
    kind: 'insert',
    set: 1,
    targetId: previous.type === 'point' ? previous.id : `${previous.id}/0`,
    action: { type: 'sideSwitch' },
  }),
  missingRallies: ({ rally }) => ({
    kind: 'remove',
    set: 1,
    targetId: rally.id,
    lastEntryId: rally.id,
    missingRallies: Array<'A'>(200).fill('A'),
  }),
  reverse: ({ previous }) => ({ kind: 'reverse', set: 1, targetId: previous.id }),
  opening: () => ({ kind: 'opening', set: 1, opening }),
  rally: ({ rally }) => ({ kind: 'rally', targetId: rally.id, winner: rally.team ?? 'A' }),
  cancelPoints: ({ rally }) => ({
    kind: 'cancelPoints',
    team: rally.team ?? 'A',
    count: 1,
    pointToOpponent: false,
  }),
  addPlayer: ({ rally }) => ({
    kind: 'addPlayer',
    team: 'A',
    player: { number: rally.seq % 100, name: '', libero: false },
  }),
  conflict: ({ rally }) => ({
    kind: 'conflict',
    fromSeq: rally.seq,
    seen: { [rally.deviceId]: rally.seq },
    drop: [rally.id],
  }),
};

/** Builds a log of `eventCount` events: one endless deuce, then one correction for each rally. */
export function createCorrectionFlood(
  eventCount: number,
  createCorrection: CreateCorrection,
): MatchLog {
  const log = structuredClone([...table.log]);
  function appendEvent(
    getContent: (previous: MatchEvent) => Pick<MatchEvent, 'type' | 'team' | 'payload'>,
  ) {
    const previous = log.at(-1) as MatchEvent;
    const createdAt = new Date(Date.parse(previous.createdAt) + 1000).toISOString();
    log.push({
      ...previous,
      ...getContent(previous),
      id: randomUUID(),
      seq: previous.seq + 1,
      createdAt,
    });
  }
  while (log.length <= eventCount / 2)
    appendEvent(({ team }) => ({ type: 'point', team: team === 'A' ? 'B' : 'A', payload: {} }));
  for (const rally of log.slice(2))
    appendEvent((previous) => ({
      type: 'correction',
      team: null,
      payload: createCorrection({ rally, previous }),
    }));
  return log;
}
