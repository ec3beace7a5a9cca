import { randomUUID } from 'node:crypto';
import type { Duplex } from 'node:stream';
import { dequal } from 'dequal';
import type { WebSocket } from 'ws';
import { toPublicEvent } from '@/core/public/event';
import type { LiveMessage } from '@/core/public/messages';
import type { PublicView } from '@/core/public/types';
import type { MatchEvent } from '@/core/schemas/event';
import { createDetailsPatch } from './patch';

/** What may wait unsent for one spectator, besides a whole view: about sixty points. */
const MAX_BACKLOG_BYTES = 128 * 1024;
/** An offline match can arrive all at once, and `state` tells where it led. */
const MAX_EVENTS_AT_ONCE = 10;
/** A longer patch would cost a phone more than the whole view. */
const MAX_PATCH_LENGTH = 2000;
const AS_TEXT = { binary: false };

export interface Spectator {
  socket: WebSocket;
  connection: Duplex;
}

const encode = (message: LiveMessage) => Buffer.from(JSON.stringify(message));
const clock = () => encode({ type: 'clock', now: Date.now() });

/** Corked, so that the messages cost one system call together. */
function send({ socket, connection }: Spectator, messages: Buffer[]) {
  connection.cork();
  for (const message of messages) socket.send(message, AS_TEXT);
  connection.uncork();
}

/** One public view and the sockets that follow it. Each message is serialized once for them all. */
export class Channel {
  view: PublicView | null = null;
  /** Changes with the view. */
  version = randomUUID();

  private readonly spectators = new Set<Spectator>();
  private encoded?: Buffer;
  private largestSnapshot = 0;
  private spokeAt = Date.now();

  get isWatched() {
    return this.spectators.size > 0;
  }

  /** The message that a newcomer or a poll gets. */
  snapshot(): Buffer {
    this.encoded ??= encode(this.view ? { type: 'state', ...this.view } : { type: 'unavailable' });
    this.largestSnapshot = Math.max(this.largestSnapshot, this.encoded.length);
    return this.encoded;
  }

  join(spectator: Spectator) {
    this.spectators.add(spectator);
    send(spectator, [this.snapshot(), clock()]);
  }

  leave(spectator: Spectator) {
    this.spectators.delete(spectator);
  }

  /** Tells everyone of the new events and of the view that they led to. */
  show(view: PublicView | null, events: readonly MatchEvent[]) {
    const before = this.view;
    const latestEvents = view ? events.slice(-MAX_EVENTS_AT_ONCE) : [];
    const publicEvents = latestEvents.flatMap((event) => toPublicEvent(event) ?? []);
    if (publicEvents.length === 0 && dequal(before, view)) return;
    this.view = view;
    this.version = randomUUID();
    this.encoded = undefined;
    if (!this.isWatched) return;
    this.broadcast([
      ...publicEvents.map((event) => encode({ type: 'event', event })),
      before && view ? this.encodeUpdate(before, view) : this.snapshot(),
    ]);
  }

  beatIfSilentFor(milliseconds: number) {
    if (this.isWatched && Date.now() - this.spokeAt >= milliseconds) this.broadcast([clock()]);
  }

  dropSpectators() {
    for (const { socket } of this.spectators) socket.terminate();
  }

  private encodeUpdate(previous: PublicView, { state, details }: PublicView): Buffer {
    const patch = createDetailsPatch(previous.details, details);
    return patch.length > MAX_PATCH_LENGTH
      ? this.snapshot()
      : encode({ type: 'state', state, patch });
  }

  private broadcast(messages: Buffer[]) {
    this.spokeAt = Date.now();
    const allowance = this.largestSnapshot + MAX_BACKLOG_BYTES;
    for (const spectator of this.spectators) {
      if (spectator.socket.bufferedAmount > allowance) spectator.socket.terminate();
      else send(spectator, messages);
    }
  }
}
