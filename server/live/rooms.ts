import { LRUCache } from 'lru-cache';
import { HEARTBEAT_MS } from '@/core/public/messages';
import { feedPath, type Topic } from '@/web/address';
import type { Context } from '../context';
import type { Channel, Spectator } from './channel';
import { Room } from './room';

/** Well over the time between two polls. */
const IDLE_MS = 30_000;
/** In events and fixtures, of about a kilobyte each. */
const IDLE_CAPACITY = 100_000;
const LEAST_WEIGHT = 20;
const SWEEP_MS = 250;

interface Place {
  slug: string;
  room: Room;
  channel: Channel;
}

function weightOf({ room, channel }: Place) {
  const { subject } = room.source;
  const fixtures = subject?.kind === 'tournament' ? subject.view.fixtures.length : 0;
  return LEAST_WEIGHT + fixtures + (room.channels.get(channel)?.shown?.log.length ?? 0);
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

  function newRoom(slug: string) {
    const room: Room = new Room(context, slug, (err) => {
      context.logger.warn({ err }, 'A public view could not be made');
      for (const [path, place] of places) if (place.room === room) evacuate(path, place);
    });
    rooms.set(slug, room);
    return room;
  }

  /** Runs `visit` on the channel once that has every write that this process has heard of. */
  async function enter<T>(
    topic: Topic,
    visit: (channel: Channel, rest: () => void) => T,
  ): Promise<T> {
    const { slug, court, matchId } = topic;
    const path = feedPath(topic);
    const room = rooms.get(slug) ?? newRoom(slug);
    const place = places.get(path) ?? { slug, room, channel: room.open({ court, matchId }) };
    places.set(path, place);
    await room.current;
    const isKept = () => places.get(path) === place;
    if (!isKept()) return enter(topic, visit);
    const rest = () => void (isKept() && !place.channel.isWatched && idle.set(path, place));
    const result = visit(place.channel, rest);
    rest();
    return result;
  }

  const heartbeat = setInterval(
    () => places.forEach(({ channel }) => channel.beatIfSilentFor(HEARTBEAT_MS)),
    SWEEP_MS,
  );

  return {
    channelOf: (topic: Topic) => enter(topic, (channel) => channel),

    admit: (topic: Topic, spectator: Spectator) =>
      enter(topic, (channel, rest) => {
        const { socket } = spectator;
        if (socket.readyState !== socket.OPEN) return;
        channel.join(spectator);
        socket.on('close', () => {
          channel.leave(spectator);
          rest();
        });
      }),

    close() {
      for (const room of rooms.values()) room.source.close();
      clearInterval(heartbeat);
      idle.clear();
    },
  };
}
