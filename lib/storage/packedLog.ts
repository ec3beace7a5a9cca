import * as z from 'zod';
import { matchEventSchema, type MatchLog } from '@/core/schemas/event';
import { matchRecordSchema, type MatchRecord } from '@/core/schemas/match';
import { cursorSchema } from '@/core/schemas/sync';

/** A match's log with all that must be saved in the same write. */
export interface StoredLog {
  /** As of the last event, so that a log can stand in for a missing or damaged list entry. */
  record: MatchRecord;
  events: MatchLog;
  /** The ids of the events that the server has not acknowledged. */
  unsent: ReadonlySet<string>;
  /** Those of them that it refused as invalid. */
  rejected: ReadonlySet<string>;
  /** The server's events up to this cursor are all here. */
  cursor: number;
}

export const emptyLog = (record: MatchRecord): StoredLog => ({
  record,
  events: [],
  unsent: new Set(),
  rejected: new Set(),
  cursor: 0,
});

const UNSENT = 1;
const REJECTED = 2;

/** A row an event, without field names or repeated ids, takes under a third of plain JSON. */
export function packLog({ record, events, unsent, rejected, cursor }: StoredLog) {
  const devices = [...new Set(events.map(({ deviceId }) => deviceId))];
  let time = 0;
  const rows = events.map(({ id, seq, type, set, team, payload, createdAt, deviceId }) => {
    const elapsed = Date.parse(createdAt) - time;
    time += elapsed;
    const mark = rejected.has(id) ? REJECTED : unsent.has(id) ? UNSENT : 0;
    return [id, mark, elapsed, devices.indexOf(deviceId), seq, type, set, team, payload];
  });
  return { record, cursor, devices, rows };
}

export const packedLogSchema: z.ZodType<StoredLog> = z
  .object({
    record: matchRecordSchema,
    cursor: cursorSchema,
    devices: z.array(z.string()),
    rows: z.array(z.tuple([z.string(), z.int(), z.int(), z.int()], z.unknown())),
  })
  .transform(({ record, cursor, devices, rows }, context) => {
    let time = 0;
    const events = z.array(matchEventSchema).safeParse(
      rows.map(([id, , elapsed, device, seq, type, set, team, payload]) => {
        const createdAt = new Date((time += elapsed)).toJSON();
        const deviceId = devices[device];
        return { id, matchId: record.id, seq, type, set, team, payload, createdAt, deviceId };
      }),
    );
    if (!events.success) {
      context.addIssue('An event cannot be read');
      return z.NEVER;
    }
    const markedFrom = (least: number) =>
      new Set(rows.filter(([, mark]) => mark >= least).map(([id]) => id));
    const [unsent, rejected] = [markedFrom(UNSENT), markedFrom(REJECTED)];
    return { record, cursor, events: events.data, unsent, rejected };
  });
