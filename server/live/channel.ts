import { createHash } from 'node:crypto';
import type { Duplex } from 'node:stream';
import { dequal } from 'dequal';
import type { JSONPatchDocument } from 'immutable-json-patch';
import type { WebSocket } from 'ws';
import { toPublicEvent } from '@/core/public/event';
import type { LiveMessage } from '@/core/public/messages';
import type { PublicView, VersionedView } from '@/core/public/types';
import type { MatchEvent } from '@/core/schemas/event';
import { createDetailsPatch } from './patch';
import { PatchHistory } from './patchHistory';

/** What may wait unsent for one spectator, besides a whole view: about sixty points. */
const MAX_BACKLOG_BYTES = 128 * 1024;
/** An offline match can arrive all at once, and `state` tells where it led. */
const MAX_EVENTS_AT_ONCE = 10;
/** A longer patch would cost a phone more than the whole view. */
const MAX_PATCH_LENGTH = 2000;
const VERSION_LENGTH = 16;
const AS_TEXT = { binary: false };

export interface Spectator {
  socket: WebSocket;
  connection: Duplex;
}

const encode = (message: LiveMessage) => Buffer.from(JSON.stringify(message));
const clock = () => encode({ type: 'clock', now: Date.now() });

const encodePatch = ({ state, version }: VersionedView, patch: JSONPatchDocument) =>
  encode({ type: 'state', state, patch, version });

function addVersion(view: PublicView): VersionedView {
  const hash = createHash('sha1').update(JSON.stringify(view)).digest('base64url');
  return { ...view, version: hash.slice(0, VERSION_LENGTH) };
}

/** Corked, so that the messages cost one system call together. */
function send({ socket, connection }: Spectator, messages: Buffer[]) {
  connection.cork();
  for (const message of messages) socket.send(message, AS_TEXT);
  connection.uncork();
}

/** One public view and the sockets that follow it. Each message is serialized once for them all. */
export class Channel {
  private view: PublicView | null = null;
  /** Undefined until a client reads the view. Until then a change needs no hash and no patch. */
  private sentView?: VersionedView | null;
  private readonly patchHistory = new PatchHistory();
  private readonly spectators = new Set<Spectator>();
  private encoded?: Buffer;
  private largestSnapshot = 0;
  private spokeAt = Date.now();

  constructor(private readonly listSiblings: () => Channel[] = () => []) {}

  get isWatched() {
    return this.spectators.size > 0;
  }

  getView(): VersionedView | null {
    this.sentView ??= this.view && addVersion(this.view);
    return this.sentView;
  }

  /** The message with the whole view. */
  snapshot(): Buffer {
    const view = this.getView();
    this.encoded ??= encode(view ? { type: 'state', ...view } : { type: 'unavailable' });
    this.largestSnapshot = Math.max(this.largestSnapshot, this.encoded.length);
    return this.encoded;
  }

  /**
   * The message with what changed after the view `version`, or null if that version is unknown. It
   * may be a version of a sibling, as when a reader turns from one excerpt to another.
   */
  encodeChangesSince(version?: string): Buffer | null {
    const view = this.getView();
    if (!view || !version) return null;
    for (const channel of [this, ...this.listSiblings()]) {
      const patch = channel.createPatch(version, view);
      if (patch) return patch.length > MAX_PATCH_LENGTH ? null : encodePatch(view, patch);
    }
    return null;
  }

  /** `since` is the version of the view that the spectator already has. */
  join(spectator: Spectator, since?: string) {
    this.spectators.add(spectator);
    const message = this.encodeChangesSince(since) ?? this.snapshot();
    this.largestSnapshot = Math.max(this.largestSnapshot, message.length);
    send(spectator, [message, clock()]);
  }

  leave(spectator: Spectator) {
    this.spectators.delete(spectator);
  }

  /** Tells everyone of the new events and of the view that they led to. */
  show(view: PublicView | null, events: readonly MatchEvent[]) {
    const { view: previous, sentView } = this;
    this.view = view;
    if (sentView === undefined) return;
    const latestEvents = view ? events.slice(-MAX_EVENTS_AT_ONCE) : [];
    const publicEvents = latestEvents.flatMap((event) => toPublicEvent(event) ?? []);
    if (publicEvents.length === 0 && dequal(previous, view)) return;
    this.sentView = view && addVersion(view);
    this.encoded = undefined;
    const update = this.recordPatch(sentView, this.sentView);
    if (!this.isWatched) return;
    this.broadcast([
      ...publicEvents.map((event) => encode({ type: 'event', event })),
      update ?? this.snapshot(),
    ]);
  }

  beatIfSilentFor(milliseconds: number) {
    if (this.isWatched && Date.now() - this.spokeAt >= milliseconds) this.broadcast([clock()]);
  }

  dropSpectators() {
    for (const { socket } of this.spectators) socket.terminate();
  }

  /** Returns the patch from this channel's view `version` to `target`, or null if it has no such view. */
  private createPatch(version: string, target: PublicView): JSONPatchDocument | null {
    const { sentView } = this;
    if (!sentView) return null;
    const missed = version === sentView.version ? [] : this.patchHistory.getPatchSince(version);
    return missed && [...missed, ...createDetailsPatch(sentView.details, target.details)];
  }

  /** Returns the message that patches `previous` to `next`, or null if a client needs the whole view. */
  private recordPatch(previous: VersionedView | null, next: VersionedView | null): Buffer | null {
    const patch = previous && next && createDetailsPatch(previous.details, next.details);
    if (!patch || patch.length > MAX_PATCH_LENGTH) {
      this.patchHistory.clear();
      return null;
    }
    this.patchHistory.add(previous.version, patch);
    return encodePatch(next, patch);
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
