import { setImmediate as endOfTurn, setTimeout as sleep } from 'node:timers/promises';
import { findMissingEvents } from '@/core/log/log';
import { getPublicTeamName, matchShown, publicView, type Part } from '@/core/public/view';
import type { Context } from '../context';
import { hasActiveQueries } from '../db/database';
import { Channel } from './channel';
import { NO_MATCH, showMatch, type ShownMatch } from './shownMatch';
import { Source, type Copies } from './source';

const MAX_WAIT_MS = 200;

interface Showing {
  part: Part;
  /** Undefined until its first view has been made. */
  shown?: ShownMatch;
}

/** The channels of one slug. They share its source, and are brought up to date together. */
export class Room {
  readonly source: Source;
  readonly channels = new Map<Channel, Showing>();
  /** Settles once every change heard so far is in the views. After one failure it always fails. */
  current = Promise.resolve();

  private isUpdateWaiting = false;
  private lastUpdateMs = 0;

  constructor(
    private readonly context: Context,
    slug: string,
    private readonly onFailure: (error: unknown) => void,
  ) {
    this.source = new Source(context, slug, () => this.queueUpdate());
  }

  open(part: Part): Channel {
    const channel = new Channel(() => (part.selection ? this.listExcerptChannels() : []));
    this.channels.set(channel, { part });
    this.queueUpdate();
    return channel;
  }

  private listExcerptChannels() {
    return [...this.channels].flatMap(([channel, { part }]) => (part.selection ? channel : []));
  }

  /** All that happens during one update goes into the next, so a busy hall never builds a backlog. */
  private queueUpdate() {
    if (this.isUpdateWaiting) return;
    this.isUpdateWaiting = true;
    this.current = this.current.then(() => this.update());
    this.current.catch(this.onFailure);
  }

  /**
   * Storing a point takes several queries, and each would wait behind a broadcast to a large crowd.
   * So they go first, for at most the time that a broadcast takes, and their points go out together.
   * Without this wait, a point takes almost twice as long in the `spectatorsTournament` benchmark.
   */
  private async waitForQueries() {
    const until = performance.now() + Math.min(this.lastUpdateMs, MAX_WAIT_MS);
    await endOfTurn();
    while (hasActiveQueries(this.context.db) && performance.now() < until) await sleep(1);
  }

  private async update() {
    await this.waitForQueries();
    this.isUpdateWaiting = false;
    const { fresh, all } = await this.source.catchUp();
    const began = performance.now();
    await this.redrawChannels(fresh, all);
    this.lastUpdateMs = performance.now() - began;
  }

  private async redrawChannels(fresh: Copies, all: boolean) {
    const due = [...this.channels].filter(([, { shown }]) => all || fresh.size > 0 || !shown);
    const excerpts = due.filter(([, { part }]) => part.selection);
    const others = due.filter(([, { part }]) => !part.selection);
    await Promise.all(
      others.map(([channel, showing]) => this.redraw(channel, showing, fresh, all)),
    );
    // Each excerpt scans the whole tournament, so the event loop gets a turn after each.
    for (const [channel, showing] of excerpts) {
      await this.redraw(channel, showing, fresh, all);
      await endOfTurn();
    }
  }

  private async redraw(channel: Channel, showing: Showing, fresh: Copies, all: boolean) {
    const { subject, showNames } = this.source;
    const { part, shown: before = NO_MATCH } = showing;
    const id = subject && matchShown(subject, part);
    let shown = id ? before : NO_MATCH;
    if (id && (all || fresh.has(id) || id !== before.id)) {
      const match = fresh.has(id) ? fresh.get(id) : await this.source.match(id);
      shown = match
        ? showMatch(before, match, showNames, (team) => getPublicTeamName(subject, team))
        : { ...NO_MATCH, id };
    }
    showing.shown = shown;
    const hasGoneOn = shown !== before && shown.id === before.id;
    channel.show(
      subject && publicView(subject, part, shown.play),
      hasGoneOn ? findMissingEvents(before.log, shown.log) : [],
    );
  }
}
