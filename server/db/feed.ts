import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import * as z from 'zod';
import type { MatchEvent } from '@/core/schemas/event';
import { Failure } from '../failure';
import { Followers } from './followers';
import { startListener } from './listener';
import type { StoredMatch } from './storedMatch';

export const CHANNEL = 'rallybook';

const id = z.string();

/** `access`: a session or a pass was revoked. `account`: the account is gone, with all it owned. */
const noticeSchema = z.union([
  z.object({
    kind: z.literal('match'),
    ownerId: id,
    id,
    tournamentId: id.nullable(),
    /** By `isPlayOnlyChange`: a point, a timeout or the like, which affects no other match. */
    isPlayOnly: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('tournament'), ownerId: id, id }),
  z.object({ kind: z.literal('team'), ownerId: id, id }),
  z.object({ kind: z.literal('ruleSet'), ownerId: id, id }),
  z.object({ kind: z.literal('access'), ownerId: id }),
  z.object({ kind: z.literal('account'), ownerId: id }),
]);

const payloadSchema = z.object({ sender: id, notice: noticeSchema });

/** What servers tell each other of a write: ids only. */
export type Notice = z.infer<typeof noticeSchema>;
export type RecordNotice = Extract<Notice, { id: string }>;

/** What the process that stored some events knows besides, so that it need not read them back. */
interface Appended {
  match: StoredMatch;
  events: readonly MatchEvent[];
}

/** `reload`: notices may have been missed, so anything may have changed. */
export type Change = (Notice & { appended?: Appended }) | { kind: 'reload' };

export type Feed = Awaited<ReturnType<typeof openFeed>>;

/** Every committed write: this process's at once, and other processes' by LISTEN/NOTIFY. */
export async function openFeed(databaseUrl: string, logger: Logger) {
  const followers = new Followers<(change: Change) => void>();
  let self = randomUUID();

  function deliver(change: Change) {
    const concerned = change.kind === 'reload' ? followers.all : followers.of(change.ownerId);
    for (const hear of [...concerned]) {
      try {
        hear(change);
      } catch (err) {
        logger.error({ err }, 'A follower failed');
      }
    }
  }

  const { close, getDowntimeMs } = await startListener(databaseUrl, CHANNEL, logger, {
    onReconnect: () => deliver({ kind: 'reload' }),
    onPayload(payload) {
      const { sender, notice } = payloadSchema.parse(JSON.parse(payload));
      if (sender !== self) deliver(notice);
    },
  });

  return {
    close,
    getDowntimeMs,

    /** `hear` gets every `reload`, and the changes of the account that is then named. */
    follow: (hear: (change: Change) => void) => followers.add(hear),

    /**
     * Runs a write that NOTIFYs with the payload as it commits, then tells this process's
     * followers what `changeOf` makes of its result.
     */
    async announce<T>(
      notice: Notice,
      write: (payload: string) => Promise<T>,
      changeOf: (result: T) => Change | null = () => notice,
    ): Promise<T> {
      const result = await write(JSON.stringify({ sender: self, notice })).catch((error) => {
        if (!(error instanceof Failure)) {
          // The commit may have gone through, or still may: its NOTIFY must not pass for our own.
          self = randomUUID();
          deliver(notice);
        }
        throw error;
      });
      const change = changeOf(result);
      if (change) deliver(change);
      return result;
    },
  };
}
