import { expect, type Locator, type Page } from '@playwright/test';
import { SIDES, type Side, type Sides } from '@/core/match/sides';

const QUICK_MATCH_TEAMS = { A: 'Team A', B: 'Team B' };

const shirt = (player: number) => new RegExp(`(No\\. |: |L)${player}\\b`);

/** The Match screen as a scorer uses it. Teams are A and B whichever side they stand on. */
export class Scoreboard {
  readonly undoButton: Locator;
  /** The line that shows the last action or a prompt, and opens the history. */
  readonly statusLine: Locator;
  readonly setSummary: Locator;

  constructor(
    readonly page: Page,
    readonly teams: Sides<string> = QUICK_MATCH_TEAMS,
  ) {
    this.undoButton = this.button(/^Undo/).last();
    this.statusLine = page.getByRole('group', { name: 'Last action' });
    this.setSummary = page.getByRole('group', { name: 'Set summary' });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name });
  }

  sheet(name?: string) {
    return this.page.getByRole('dialog', { name });
  }

  half(team: Side) {
    return this.button(`Point, ${this.teams[team]}. `);
  }

  timeoutButton(team: Side) {
    return this.button(/^Timeout · /).and(this.button(`· ${this.teams[team]}`));
  }

  subButton(team: Side) {
    return this.button(/^Sub · /).and(this.button(`· ${this.teams[team]}`));
  }

  court(team: Side) {
    return this.page.getByRole('group', { name: `On court, ${this.teams[team]}`, exact: true });
  }

  onCourt(team: Side, player: number) {
    return this.court(team).getByRole('button', { name: shirt(player) });
  }

  /** A player in one of a sheet's pickers, such as "Goes off". */
  choice(picker: string, player: number) {
    return this.page
      .getByRole('radiogroup', { name: picker })
      .getByRole('radio', { name: shirt(player) });
  }

  /** Each letter is the winner of one rally. It waits for each point to show. */
  async play(winners: string) {
    for (const letter of winners) {
      const half = this.half(letter === 'A' ? 'A' : 'B');
      const before = (await half.getAttribute('aria-label')) ?? '';
      await half.click();
      await expect(half.and(this.page.getByLabel(before, { exact: true }))).toHaveCount(0);
    }
  }

  async undo(times = 1) {
    for (let done = 0; done < times; done++) await this.undoButton.click();
  }

  timeout(team: Side) {
    return this.timeoutButton(team).click();
  }

  async substitute(team: Side, playerIn: number, playerOut: number) {
    await this.subButton(team).click();
    await this.choice('Goes off', playerOut).click();
    await this.choice('Comes on', playerIn).click();
    await this.confirm('Substitute');
  }

  /** Without a card, it gives the one that is preselected. */
  async sanction(team: Side, person: number | 'Coach' | 'Delay', card?: string) {
    await this.button(/^Sanction$/).click();
    const sheet = this.sheet('Sanction');
    await sheet.getByRole('radio', { name: this.teams[team], exact: true }).click();
    if (typeof person === 'number') await this.choice('Players', person).click();
    else await this.confirm(person);
    if (card) await sheet.getByRole('radio', { name: new RegExp(`^${card}`) }).click();
    await this.confirm('Record');
  }

  /** Presses a button of the open sheet. */
  confirm(name: string) {
    return this.sheet().getByRole('button', { name, exact: true }).click();
  }

  async fromMenu(item: string) {
    await this.button(/^More$/).click();
    await this.confirm(item);
  }

  /** From the set summary, with the same lineups and, if there is a toss, its likely answer. */
  async startSet(set: number) {
    const hasToss = (await this.setSummary.textContent())?.includes('toss');
    await this.button(`Start set ${set}`).click();
    if (hasToss) await this.confirm(`Start set ${set}`);
    await expect(this.setSummary).toBeHidden();
  }

  async openHistory() {
    await this.statusLine.click();
    return this.sheet('History');
  }

  async expectScore(A: number, B: number) {
    const score = { A, B };
    for (const team of SIDES) {
      await expect(this.half(team)).toHaveAccessibleName(new RegExp(`\\. ${score[team]}\\. `));
    }
  }

  async expectServer(team: Side, player: number) {
    await expect(this.half(team)).toContainText(`No. ${player} serves`);
  }

  /** Shirt numbers in positions I to VI. */
  async expectRotation(team: Side, players: number[]) {
    for (const [index, position] of ['I', 'II', 'III', 'IV', 'V', 'VI'].entries()) {
      const place = this.court(team).getByRole('button', { name: `Position ${position}:` });
      await expect(place).toHaveAccessibleName(shirt(players[index] ?? NaN));
    }
  }
}
