import type { Page } from '@playwright/test';
import { bySide } from '@/core/match/sides';
import type { Table } from '@/test/support/table';
import { Scoreboard } from './scoreboard';
import { startQuickMatch } from './setup';
import { resumeAt } from './storedMatches';

/** The scoreboard of a quick match on a fresh install. */
export async function quickBoard(page: Page, discipline?: 'Beach' | 'Snow') {
  await page.goto('/app');
  await startQuickMatch(page, discipline);
  return new Scoreboard(page);
}

/** The scoreboard of a match that was played this far before the app was launched. */
export async function boardAt(page: Page, { log, state }: Table) {
  await resumeAt(page, log);
  return new Scoreboard(
    page,
    bySide((side) => state.teams[side].name),
  );
}
