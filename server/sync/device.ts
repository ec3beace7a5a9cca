import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { RawData, WebSocket } from 'ws';
import * as z from 'zod';
import { idSchema } from '@/core/schemas/common';
import { FAILURE_STATUS } from '@/core/schemas/failure';
import { appMessageSchema, type ServerMessage } from '@/core/schemas/sync';
import { asPass, concerns, readCoveredMatchIds } from '../auth/access';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import type { Change } from '../db/feed';
import { asFailure } from '../failure';
import { parseInput, parseJson } from '../validation';
import { storeEvents } from './events';

/** However many courts are scoring, a device is told to fetch changes at most this often. */
const NUDGE_GAP_MS = 500;
const MAX_UNSENT_BYTES = 16_000_000;
const POLICY_VIOLATION = 1008;

const namedEventSchema = z.object({ event: z.object({ id: idSchema }) });

export type Device = ReturnType<typeof serveDevice>;

/** One open socket. Its token is checked again for every event, and after every revocation. */
export function serveDevice(
  context: Context,
  identify: (token: string | undefined) => Promise<Caller>,
  socket: WebSocket,
) {
  const inTurn = pLimit(1);
  const following = context.feed.follow(hear);
  let greeted: { token: string; caller: Caller } | undefined;
  let protocol = 1;
  let eventInHand: string | null = null;
  let answering = true;
  let nudges: 'none' | 'sent' | 'due' = 'none';
  /** For a pass. It is read at the first point after any other change. */
  let coveredMatchIds: Promise<Set<string>> | undefined;

  function send(message: ServerMessage) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(message));
  }

  /** Reads no further until the work is done, so a fast sender queues in its own memory. */
  async function attend(work: () => Promise<unknown>) {
    socket.pause();
    await inTurn(async () => {
      eventInHand = null;
      if (socket.readyState === socket.OPEN) await work().catch(refuse);
      if (inTurn.pendingCount === 0) socket.resume();
    });
  }

  function refuse(error: unknown) {
    const failure = asFailure(error, context.logger);
    send({ type: 'refused', eventId: eventInHand, ...failure.toBody(protocol) });
    if (FAILURE_STATUS[failure.code] === FAILURE_STATUS.unauthorized || !greeted)
      socket.close(POLICY_VIOLATION);
  }

  async function admit(token: string) {
    try {
      greeted = { token, caller: await identify(token) };
      following.account(greeted.caller.ownerId);
    } catch (error) {
      greeted = undefined;
      throw error;
    }
  }

  async function answer(data: RawData) {
    const json = parseJson(data.toString());
    eventInHand = namedEventSchema.safeParse(json).data?.event.id ?? null;
    const message = parseInput(appMessageSchema, json);
    if (message.type === 'hello') {
      protocol = message.protocol;
      coveredMatchIds = undefined;
      await admit(message.token);
      answering = true;
      return send({ type: 'ready' });
    }
    const push = { matchId: message.event.matchId, events: [message.event] };
    send({
      type: 'stored',
      reply: await storeEvents(context, await identify(greeted?.token), push),
    });
  }

  async function nudge() {
    const resting = nudges !== 'none';
    nudges = 'due';
    if (resting) return;
    while (nudges === 'due') {
      nudges = 'sent';
      send({ type: 'changed' });
      await sleep(NUDGE_GAP_MS, null, { ref: false });
    }
    nudges = 'none';
  }

  async function nudgeIfCovered(token: string, matchId: string) {
    coveredMatchIds ??= identify(token).then((pass) => readCoveredMatchIds(context, asPass(pass)));
    try {
      if (!(await coveredMatchIds).has(matchId)) return;
    } catch {
      // The pull that follows reports the error.
      coveredMatchIds = undefined;
    }
    await nudge();
  }

  function hear(change: Change) {
    if (!greeted) return;
    const { token, caller } = greeted;
    const isPlayOnly = change.kind === 'match' && change.isPlayOnly;
    if (!isPlayOnly) coveredMatchIds = undefined;
    if (change.kind === 'reload') return void attend(() => admit(token).then(() => void nudge()));
    if (change.kind === 'access' || change.kind === 'account')
      return void attend(() => admit(token));
    const isOwn = change.appended?.events.every(({ id }) => id === eventInHand);
    if (isOwn || !concerns(caller, change)) return;
    if (isPlayOnly && caller.kind === 'pass') void nudgeIfCovered(token, change.id);
    else void nudge();
  }

  socket.on('close', following.stop);
  socket.on('message', (data) => void attend(() => answer(data)));
  socket.on('pong', () => (answering = greeted !== undefined));
  // ws has already closed the socket, with a code that names the cause.
  socket.on('error', (err) => context.logger.debug({ err }, 'A socket broke the protocol'));

  return {
    /** Drops a socket that has gone silent, or that never said hello. */
    checkPulse() {
      if (!answering) return socket.terminate();
      answering = false;
      socket.ping();
    },
  };
}
