import { expect, type Locator, type Page } from '@playwright/test';
import { POSITION_NAMES } from '@/core/match/court';
import type { Side } from '@/core/match/sides';

/** From Home to a live scoreboard between "Team A", who serve, and "Team B". */
export async function startQuickMatch(page: Page, discipline?: 'Indoor' | 'Beach' | 'Snow') {
  await page.getByRole('button', { name: 'Quick match' }).first().click();
  const sheet = page.getByRole('dialog', { name: 'Quick match' });
  if (discipline) await sheet.getByRole('radio', { name: discipline }).click();
  await sheet.getByRole('button', { name: 'Start' }).click();
  await expect(page).toHaveURL(/\/match\/[\da-f-]{36}$/);
}

/** From the Lineup screen into play, accepting the toss if one is asked for. */
export async function startSet(page: Page, set: number) {
  const toss = page.getByRole('button', { name: 'Continue to the toss' });
  const start = page.getByRole('button', { name: `Start set ${set}` });
  await expect(toss.or(start)).toBeVisible();
  if (await toss.isVisible()) await toss.click();
  await start.click();
  await expect(start).toBeHidden();
}

/** On Match setup. */
export async function pickTeam(page: Page, side: Side, name: string) {
  await page.getByRole('button', { name: `Team ${side}: ` }).click();
  await page.getByRole('radio', { name }).click();
}

/** The Lineup screen, showing one team at a time. */
export class Lineup {
  constructor(readonly page: Page) {}

  showTeam(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  position(numeral: string) {
    return this.page.getByRole('button', { name: `Position ${numeral}:` });
  }

  onBench(player: number) {
    const name = new RegExp(`^No\\. ${player}\\b`);
    return this.page.getByRole('group', { name: 'Bench' }).getByRole('button', { name });
  }

  async fill(players: number[]) {
    for (const player of players) await this.onBench(player).click();
  }

  async drag(from: Locator, to: Locator, { steps = 20 } = {}) {
    await from.hover();
    const box = await to.boundingBox();
    if (!box) throw new Error('There is nowhere to drop');
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps });
    await this.page.mouse.up();
  }

  /** Positions I to VI. Null is an empty one. */
  async expectPositions(players: (number | null)[]) {
    for (const [index, numeral] of POSITION_NAMES.entries()) {
      const player = players[index] ?? null;
      const name = player === null ? /Empty/ : new RegExp(`No\\. ${player}\\b`);
      await expect(this.position(numeral)).toHaveAccessibleName(name);
    }
  }
}

export const reportPreview = (page: Page) => page.frameLocator('iframe').locator('body');

/** On Match setup or Quick match, for a format that has no chip. */
export async function pickFormat(page: Page, name: string) {
  await page.getByRole('button', { name: 'More formats' }).click();
  await page.getByRole('dialog', { name: 'Match format' }).getByRole('radio', { name }).click();
}
