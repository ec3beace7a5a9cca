import type { ServerMessage } from '@/core/schemas/sync';
import { toResult } from '@/lib/errors';
import type { SyncContext } from './context';
import { acknowledgeEvents, canAppend, queueOf } from './events';

const REPLY_TIMEOUT_MS = 2000;
const POLL_MS = 5000;
/** A socket can die without a word, so even with one the device asks once a minute. */
const POLLS_SKIPPED_WITH_SOCKET = 11;

interface LinkHandlers {
  /** The server may have something new. */
  onChanged: () => void;
  /** The server is back after the socket was down. */
  onReconnected: () => void;
  /** An event has left the socket's care, stored or not. */
  onSettled: () => void;
}

/** Carries each new event to the server at once, and hears of other devices' changes. */
export function openLiveLink(
  context: SyncContext,
  { onChanged, onReconnected, onSettled }: LinkHandlers,
) {
  const awaited = new Map<string, ReturnType<typeof setTimeout>>();
  /** Each event gets one try here, and is then left to the queue. */
  const tried = new WeakSet<object>();
  let isReady = false;
  let wasDown = false;
  let skipped = 0;

  function settle(id: string) {
    clearTimeout(awaited.get(id));
    awaited.delete(id);
    onSettled();
  }

  async function onMessage(message: ServerMessage) {
    if (message.type === 'ready') isReady = true;
    if (message.type === 'stored') {
      await toResult(acknowledgeEvents(context, message.reply));
      message.reply.stored.forEach(settle);
    } else if (message.type === 'refused' && message.eventId) {
      settle(message.eventId);
    } else if (message.type === 'ready' && wasDown) {
      onReconnected();
    } else {
      // A refused token leads here too: the request that follows gets the 401.
      onChanged();
    }
  }

  function onDown() {
    isReady = false;
    wasDown = true;
  }

  const socket = context.api.connect({ onMessage, onDown });
  const poll = setInterval(() => {
    skipped = isReady && skipped < POLLS_SKIPPED_WITH_SOCKET ? skipped + 1 : 0;
    if (skipped === 0) onChanged();
  }, POLL_MS);

  return {
    isCarrying: (eventId: string) => awaited.has(eventId),

    /** Sends an event that was just saved. A backlog is left to the queue, which sends it whole. */
    sendNew() {
      if (!isReady) return;
      for (const [id, log] of context.repository.log.entries) {
        const { events } = queueOf(log);
        const event = events.find((each) => !awaited.has(each.id));
        const isNew = event && event === events.at(-1) && !tried.has(event);
        if (!isNew || !canAppend(context, id)) continue;
        tried.add(event);
        awaited.set(
          event.id,
          setTimeout(() => settle(event.id), REPLY_TIMEOUT_MS),
        );
        socket.send(event);
      }
    },

    close() {
      clearInterval(poll);
      awaited.forEach((timer) => clearTimeout(timer));
      socket.close();
    },
  };
}
