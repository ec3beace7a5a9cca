import assert from 'node:assert/strict';
import ReconnectingSocket from 'partysocket/ws';
import WebSocket from 'ws';
import { summarize } from '@/core/log/summary';
import { fixturePath } from '@/core/public/addresses';
import { publicPlay } from '@/core/public/play';
import type { PublicView, VersionedView } from '@/core/public/types';
import { publicView } from '@/core/public/view';
import type { MatchLog } from '@/core/schemas/event';
import type { Tournament } from '@/core/schemas/tournament';
import { resolveTournament } from '@/core/tournament/view/resolve';
import { Table } from '@/test/support/table';
import { feedPath, type Topic } from '@/web/address';
import { applyLiveMessage } from '@/web/applyLiveMessage';
import { openPhone } from './phone';
import type { Rig } from './rig';
import { assertSame } from './views';

/** What each match's scorer was shown, by the match's id. */
export type Shown = ReadonlyMap<string, MatchLog>;

/** Throws unless it shows what the scorers were shown. */
export type Spectator = (shown: Shown) => unknown;

/** These two are on the server's clock, and depend on when the events reached it. */
const timeless = (view: PublicView | null) => ({
  state: { ...view?.state, pause: null, endedAt: null },
  details: view?.details,
});

/** Opens a reconnecting socket on the feed of `topic`. Call it before the first fault. */
export function connectSpectator(
  rig: Rig,
  serverUrl: string,
  topic: Topic,
  record: Tournament,
): Spectator {
  const socket = new ReconnectingSocket(serverUrl.replace('http', 'ws') + feedPath(topic), [], {
    WebSocket,
    minReconnectionDelay: 500,
    maxReconnectionDelay: 2000,
  });
  rig.afterwards(() => socket.close());
  let receivedView: VersionedView | null = null;
  socket.onmessage = ({ data }) => {
    receivedView = applyLiveMessage(receivedView, JSON.parse(String(data)));
  };

  return (shown) => {
    const logOf = (id = '') => shown.get(id) ?? [];
    const view = resolveTournament(record, (id) => summarize(logOf(id)));
    const play = publicPlay(logOf(topic.matchId), false, Date.parse);
    const expected = publicView({ kind: 'tournament', record, view }, topic, play);
    assertSame(`A spectator of ${feedPath(topic)}`, timeless(receivedView), timeless(expected));
  };
}

/** A match's public page in Chromium, which is never reloaded. */
export async function watch(rig: Rig, address: string, slug: string, matchId: string) {
  const page = await openPhone(rig, {}, address);
  await page.goto(fixturePath(slug, matchId));
  return async (shown: Shown) => {
    const figures = (await page.locator('.figure').allTextContents()).join('–');
    const { score } = new Table(shown.get(matchId));
    assert.equal(figures, score, `The public page shows ${figures}, and the scorer ${score}`);
  };
}
