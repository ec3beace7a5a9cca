import assert from 'node:assert/strict';
import type { Page } from '@playwright/test';
import { bySide } from '@/core/match/sides';
import type { MatchLog } from '@/core/schemas/event';
import { Scoreboard } from '@/test/e2e/support/scoreboard';
import { fillStorage } from '@/test/e2e/support/storedMatches';
import { openDevice, type Device } from '@/test/support/device';
import { Table } from '@/test/support/table';
import { eventually, PATIENCE_MS, type Rig } from './rig';
import { assertSame } from './views';

export type Stored = Record<string, string>;

/** A phone-sized browser of its own that holds `stored`, and has not yet launched the app. */
export async function openPhone(rig: Rig, stored: Stored = {}, baseURL = rig.server.url) {
  const context = await rig.browser.newContext({
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    reducedMotion: 'reduce',
  });
  rig.afterwards(() => context.close());
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();
  await fillStorage(page, stored);
  return page;
}

/** Closes the device on this match's scoreboard, and gives its storage for a browser to go on with. */
export async function handOver(device: Device, matchId: string): Promise<Stored> {
  await device.device.setOnScreen(matchId);
  device.close();
  return Object.fromEntries(device.storage.values);
}

export const storedIn = (page: Page) => page.evaluate<Stored>('({ ...localStorage })');

/** What the app's stores make of a copy of this storage, with no server. */
export const readStorage = (stored: Stored) =>
  openDevice({ values: new Map(Object.entries(stored)) });

export function boardOf(page: Page, log: MatchLog) {
  const { teams } = new Table(log).state;
  return new Scoreboard(
    page,
    bySide((side) => teams[side].name),
  );
}

export function waitForScore(page: Page, log: MatchLog) {
  const { A, B } = new Table(log).state.score;
  return eventually(() => page.isClosed() || boardOf(page, log).expectScore(A, B));
}

/** Gives the trailing team a point, so that the set never ends. One event must have been added. */
export async function tapPoint(page: Page, log: MatchLog): Promise<MatchLog> {
  const table = new Table(log);
  const team = table.state.score.A > table.state.score.B ? 'B' : 'A';
  await boardOf(page, log).half(team).click();
  await waitForScore(page, table.play(team).log);
  const saved = await (await readStorage(await storedIn(page))).log(table.matchId);
  assert.equal(saved.length, log.length + 1, 'A point that is shown was not saved once');
  assertSame("The browser's log", saved.slice(0, -1), log);
  return saved;
}
