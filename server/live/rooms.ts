import { LRUCache } from 'lru-cache';
import { isLargeTournament, pinSelection } from '@/core/public/excerpt';
import { HEARTBEAT_MS } from '@/core/public/messages';
import { toPublicTournament } from '@/core/public/view';
import { feedPath, type Topic } from '@/web/address';
import type { Context } from '../context';
import { createOutageFailure } from '../failure';
import { MAX_SHOWN_LOG_SIZE } from '../memoryBudget';
import type { Channel, Spectator } from './channel';
import { Room } from './room';

/** Well over the time between two polls. */
const IDLE_MS = 30_000;
/** In events and fixtures, of about a kilobyte each. */
const IDLE_CAPACITY = 100_000;
const LEAST_WEIGHT = 20;
/** The teams, the courts' fixtures and one page of the schedule. */
const EXCERPT_WEIGHT = 200;
/** The size of a point, which has a weight of 1. */
const EVENT_SIZE = 250;
const MAX_TOTAL_WEIGHT = MAX_SHOWN_LOG_SIZE / EVENT_SIZE;
const SWEEP_MS = 250;
/** Lets the change feed reconnect once or twice before every spectator is disconnected. */
const MAX_FEED_DOWNTIME_MS = 2000;

interface Place {
  slug: string;
  room: Room;
  channel: Channel;
}

function weightOf({ room, channel }: Place) {
  const { subject } = room.source;
  const fixtures = subject?.kind === 'tournament' ? subject.view.fixtures.length : 0;
  const showing = room.channels.get(channel);
  const logSize = showing?.shown?.logSize ?? 0;
  const selection = showing?.part.selection;
  const ownWeight = selection ? EXCERPT_WEIGHT + (selection.count ?? 0) : LEAST_WEIGHT;
  return ownWeight + Math.ceil(fixtures / room.channels.size + logSize / EVENT_SIZE);
}

export type Rooms = ReturnType<typeof createRooms>;

/** Keeps a channel while a socket follows it, and for a while after a page or a poll asked for it. */
export function createRooms(context: Context) {
  const rooms = new Map<string, Room>();
  const places = new Map<string, Place>();
  const idle = new LRUCache<string, Place>({
    maxSize: IDLE_CAPACITY,
    sizeCalculation: weightOf,
    ttl: IDLE_MS,
    ttlAutopurge: true,
    dispose: (place, path) => place.channel.isWatched || forget(path, place),
  });

  /** Without the change feed, any view may be out of date. */
  const isFeedDown = () => context.feed.getDowntimeMs() > MAX_FEED_DOWNTIME_MS;

  function forget(path: string, place: Place) {
    if (places.get(path) !== place) return;
    places.delete(path);
    place.room.channels.delete(place.channel);
    if (place.room.channels.size > 0) return;
    place.room.source.close();
    rooms.delete(place.slug);
  }

  /** Its spectators come back by themselves, and until then their pages say that they are stale. */
  function evacuate(path: string, place: Place) {
    place.channel.dropSpectators();
    forget(path, place);
  }

  /** Closes channels until the rest fit `MAX_TOTAL_WEIGHT`. The heaviest go first, so ordinary ones stay. */
  function evictOverBudget() {
    const weighed = [...places].map(([path, place]) => ({ path, place, weight: weightOf(place) }));
    let excess = weighed.reduce((sum, { weight }) => sum + weight, 0) - MAX_TOTAL_WEIGHT;
    if (excess <= 0) return;
    for (const { path, place, weight } of weighed.sort((a, b) => b.weight - a.weight)) {
      evacuate(path, place);
      idle.delete(path);
      excess -= weight;
      if (excess <= 0) return;
    }
  }

  function newRoom(slug: string) {
    const room: Room = new Room(context, slug, (err) => {
      context.logger.warn({ err }, 'A public view could not be made');
      for (const [path, place] of places) if (place.room === room) evacuate(path, place);
    });
    rooms.set(slug, room);
    return room;
  }

  /** Calls `callback` once the channel of `topic` reflects every change that the feed has delivered. */
  async function withChannel<T>(
    topic: Topic,
    callback: (place: Place, releaseChannel: () => void) => T,
  ): Promise<T> {
    if (isFeedDown()) throw createOutageFailure();
    const { slug, court, matchId, selection } = topic;
    const path = feedPath(topic);
    const room = rooms.get(slug) ?? newRoom(slug);
    const isNew = !places.has(path);
    const entry = places.get(path) ?? {
      slug,
      room,
      channel: room.open({ court, matchId, selection }),
    };
    places.set(path, entry);
    await room.current;
    const isRegistered = () => places.get(path) === entry;
    if (!isRegistered()) return withChannel(topic, callback);
    function releaseChannel() {
      if (isRegistered() && !entry.channel.isWatched) idle.set(path, entry);
    }
    const result = callback(entry, releaseChannel);
    releaseChannel();
    if (isNew) evictOverBudget();
    return result;
  }

  const getSubject = (slug: string) =>
    withChannel({ slug }, ({ room: { source } }) => ({
      subject: source.subject,
      recordVersion: source.tournamentVersion,
    }));

  /** Pins the selection of a large tournament, and drops that of anything that is sent whole. */
  async function resolveTopic({ selection, ...topic }: Topic): Promise<Topic> {
    if (!selection) return topic;
    const { subject } = await getSubject(topic.slug);
    if (subject?.kind !== 'tournament' || !isLargeTournament(subject.view)) return topic;
    const tournament = toPublicTournament(subject.record, subject.view);
    return { ...topic, selection: pinSelection(tournament, selection, Date.now()) };
  }

  /** A heartbeat asserts that the view is current, so without the feed the sockets are closed. */
  function sendHeartbeats() {
    const isStale = isFeedDown();
    for (const { channel } of places.values()) {
      if (isStale) channel.dropSpectators();
      else channel.beatIfSilentFor(HEARTBEAT_MS);
    }
  }

  const heartbeat = setInterval(() => {
    evictOverBudget();
    sendHeartbeats();
  }, SWEEP_MS);

  return {
    channelOf: async (topic: Topic) =>
      withChannel(await resolveTopic(topic), ({ channel }) => channel),

    getSubject,

    admit: async (topic: Topic, spectator: Spectator, since?: string) =>
      withChannel(await resolveTopic(topic), ({ channel }, releaseChannel) => {
        const { socket } = spectator;
        if (socket.readyState !== socket.OPEN) return;
        channel.join(spectator, since);
        socket.on('close', () => {
          channel.leave(spectator);
          releaseChannel();
        });
      }),

    close() {
      for (const room of rooms.values()) room.source.close();
      clearInterval(heartbeat);
      idle.clear();
    },
  };
}
