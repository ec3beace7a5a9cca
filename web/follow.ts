import ReconnectingSocket from 'partysocket/ws';
import { CLOCK_HEADER, HEARTBEAT_MS, type LiveMessage } from '@/core/public/messages';
import type { VersionedView } from '@/core/public/types';
import { feedPath, type Topic } from './address';
import { applyLiveMessage } from './applyLiveMessage';

const POLL_MS = 5000;
const SILENCE_MS = HEARTBEAT_MS * 2.5;
const WAKE_EVENTS = ['online', 'offline', 'visibilitychange'];

export type FeedUpdate =
  | { type: 'view'; view: VersionedView | null }
  | { type: 'clock'; now: number }
  /** Holds until the next `view`. */
  | { type: 'stale' };

/**
 * Follows `topic` by socket, and by polling while there is none. Each request names the version of
 * the latest view, so the server sends only what changed since. With `isLoading`, `initialView` is
 * the excerpt of another selection. Returns the function that stops following.
 */
export function followFeed(
  topic: Topic,
  { view: initialView, isLoading }: { view: VersionedView | null; isLoading: boolean },
  onUpdate: (update: FeedUpdate) => void,
): () => void {
  let latestView = initialView;
  /** What the socket's patches apply to. A poll can overtake it while the socket connects. */
  let socketView = latestView;
  let pollRequest: AbortController | undefined;
  let pollCompletion: Promise<void> | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  /** An excerpt holds its selection as the server pinned it, which later requests must repeat. */
  function getPath(view: VersionedView | null) {
    if (isLoading && view === initialView) return feedPath(topic, view?.version);
    const { selection } = view && 'selection' in view.details ? view.details : topic;
    return feedPath({ ...topic, selection }, view?.version);
  }

  /** Returns `view` after `message`. */
  function receiveMessage(view: VersionedView | null, message: LiveMessage) {
    if (message.type === 'clock') onUpdate(message);
    if (message.type === 'clock' || message.type === 'event') return view;
    latestView = applyLiveMessage(view, message);
    onUpdate({ type: 'view', view: latestView });
    return latestView;
  }

  async function fetchView(signal: AbortSignal) {
    const view = latestView;
    const response = await fetch(getPath(view), { signal, cache: 'no-cache' });
    const now = Number(response.headers.get(CLOCK_HEADER));
    // A failing server, or a network's sign-in page, answers without the clock.
    if (!now) throw new Error(`The response has no ${CLOCK_HEADER} header.`);
    receiveMessage(view, await response.json());
    onUpdate({ type: 'clock', now });
  }

  function pollOnce() {
    pollRequest?.abort();
    pollRequest = new AbortController();
    pollCompletion = fetchView(pollRequest.signal).catch(() => {
      if (pollTimer) onUpdate({ type: 'stale' });
    });
  }

  function startPolling({ isImmediate }: { isImmediate: boolean }) {
    if (pollTimer) return;
    pollTimer = setInterval(pollOnce, POLL_MS);
    if (isImmediate) pollOnce();
  }

  function stopPolling() {
    clearInterval(pollTimer);
    pollTimer = undefined;
    pollRequest?.abort();
  }

  /** Waits for a pending poll, so that a whole view arrives once, and compressed. */
  async function getSocketUrl() {
    await pollCompletion;
    socketView = latestView;
    return location.origin.replace('http', 'ws') + getPath(socketView);
  }

  // Until the socket's first message, since a proxy may let it open and then pass nothing.
  startPolling({ isImmediate: isLoading });
  const socket = new ReconnectingSocket(getSocketUrl, [], {
    // Randomized, so that all spectators do not reconnect in the same instant.
    minReconnectionDelay: 1000 + Math.random() * 2000,
    maxReconnectionDelay: 8000 + Math.random() * 4000,
  });

  function restartSilenceTimer() {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => socket.reconnect(), SILENCE_MS);
  }

  socket.onopen = restartSilenceTimer;
  socket.onmessage = ({ data }) => {
    stopPolling();
    restartSilenceTimer();
    socketView = receiveMessage(socketView, JSON.parse(data));
  };
  socket.onclose = () => {
    clearTimeout(silenceTimer);
    startPolling({ isImmediate: true });
  };

  // A socket can look open long after the phone slept or changed networks.
  const onWake = () => document.hidden || socket.reconnect();
  for (const type of WAKE_EVENTS) addEventListener(type, onWake);

  return () => {
    for (const type of WAKE_EVENTS) removeEventListener(type, onWake);
    socket.onclose = null;
    socket.close();
    clearTimeout(silenceTimer);
    stopPolling();
  };
}
