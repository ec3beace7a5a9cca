import ReconnectingSocket from 'partysocket/ws';
import { CLOCK_HEADER, HEARTBEAT_MS, type LiveMessage } from '@/core/public/messages';

const POLL_MS = 5000;
const SILENCE_MS = HEARTBEAT_MS * 2.5;

/** `stale` holds until the next message. */
export type News = LiveMessage | { type: 'stale' };

/** Asks every few seconds until it is stopped. */
function poll(path: string, tell: (news: News) => void, first: 'now' | 'later'): () => void {
  let request: AbortController | undefined;
  let stopped = false;

  async function ask() {
    request?.abort();
    request = new AbortController();
    try {
      const reply = await fetch(path, { signal: request.signal, cache: 'no-cache' });
      const now = Number(reply.headers.get(CLOCK_HEADER));
      // A failing server, or a network's sign-in page, answers without the clock.
      if (!now) return tell({ type: 'stale' });
      tell(await reply.json());
      tell({ type: 'clock', now });
    } catch {
      if (!stopped) tell({ type: 'stale' });
    }
  }

  if (first === 'now') void ask();
  const timer = setInterval(ask, POLL_MS);
  return () => {
    stopped = true;
    clearInterval(timer);
    request?.abort();
  };
}

/** Follows a feed by socket, and by polling while there is none. Returns the way to stop. */
export function follow(path: string, tell: (news: News) => void): () => void {
  const socket = new ReconnectingSocket(location.origin.replace('http', 'ws') + path, [], {
    // Spread out, so that a whole hall does not return in the same instant.
    minReconnectionDelay: 1000 + Math.random() * 2000,
    maxReconnectionDelay: 8000 + Math.random() * 4000,
  });
  // Until the socket speaks, since a proxy may let it open and then pass nothing.
  let stopPolling: (() => void) | undefined = poll(path, tell, 'later');
  let silence: ReturnType<typeof setTimeout> | undefined;
  const startAgain = () => socket.reconnect();

  socket.onmessage = ({ data }) => {
    stopPolling?.();
    stopPolling = undefined;
    clearTimeout(silence);
    silence = setTimeout(startAgain, SILENCE_MS);
    tell(JSON.parse(data));
  };
  socket.onopen = () => {
    silence = setTimeout(startAgain, SILENCE_MS);
  };
  socket.onclose = () => {
    clearTimeout(silence);
    stopPolling ??= poll(path, tell, 'now');
  };

  // A socket can look open long after the phone slept or changed networks.
  const onWake = () => document.hidden || startAgain();
  const WAKING = ['online', 'offline', 'visibilitychange'];
  for (const type of WAKING) addEventListener(type, onWake);

  return () => {
    for (const type of WAKING) removeEventListener(type, onWake);
    socket.close();
    stopPolling?.();
  };
}
