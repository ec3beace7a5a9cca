import { expect, type Page } from '@playwright/test';
import type { Sides } from '@/core/match/sides';
import type { TournamentFormat } from '@/core/schemas/tournament';
import { uploadTournament } from '@/test/support/playedTournament';
import type { SignedIn } from '@/test/support/signIn';
import {
  createBadge,
  organize,
  type DraftSettings,
  type TournamentDriver,
} from '@/test/support/tournaments';
import { signIn } from './account';
import { Scoreboard } from './scoreboard';
import { PLAY_DATE, TEAMS, TournamentEditor, type Plan } from './tournamentEditor';

export { TEAMS, type Plan } from './tournamentEditor';

/** Dunes meet Sandpipers in match 1, Breakers meet High Tide in match 2, and match 3 is the final. */
export const KNOCKOUT = { format: 'Single elimination', teams: 4 };

/** The tournament that `TournamentEditor.plan` creates for the first `teamCount` of TEAMS. */
export const organizeDay = (
  format: TournamentFormat,
  teamCount: number,
  settings?: DraftSettings,
) =>
  organize(format, teamCount, {
    teams: TEAMS.slice(0, teamCount).map((name) => createBadge(name)),
    timeZone: 'Europe/London',
    startDate: PLAY_DATE,
    dayCount: 1,
    ...settings,
  });

/** Runs in the browser. Scrolls the list around `item` down, or from its end back to the top. */
async function scrollListFurther(item: Element) {
  let list = item.parentElement;
  while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  if (!list) return;
  const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
  list.scrollTop = isAtEnd ? 0 : list.scrollTop + 400;
  // The scroll event fires in the first frame, and the list renders its items before the second.
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

/** The tournament screens as an organizer uses them. A fixture goes by its match number. */
export class Organizer extends TournamentEditor {
  async fromMenu(item: string) {
    await this.button('More').click();
    await this.choose(item);
  }

  /** Its card in a schedule, or its box in the bracket. */
  fixture(number: number) {
    return this.button(new RegExp(`^Match ${number} `));
  }

  /** The list holds only the cards near the screen, so this scrolls down it as a user would. */
  async reveal(number: number) {
    const card = this.fixture(number);
    const anyCard = this.button(/^Match \d+ /).first();
    const scrollToCard = async () => {
      await anyCard.waitFor();
      if (await card.isVisible()) return true;
      await anyCard.evaluate(scrollListFurther);
      return false;
    };
    const options = { message: `card of match ${number}`, intervals: [100], timeout: 60_000 };
    await expect.poll(scrollToCard, options).toBe(true);
    return card;
  }

  /** From the preview. Gives the tournament's id. */
  async openDashboard() {
    await this.button('Done').click();
    await expect(this.page).toHaveURL(/\/tournament\/[\da-f-]{36}$/);
    return this.page.url().slice(-36);
  }

  /** Ends on the dashboard, and gives the tournament's id. */
  async create(plan: Plan) {
    await this.plan(plan);
    return this.openDashboard();
  }

  /** In the preview of a custom tournament. A side is a team's name or "Winner of match 1". */
  async addFixture(first: string, second: string, { isFinal = false } = {}) {
    await this.button('Add match').click();
    await this.select('First team', first);
    await this.select('Second team', second);
    if (isFinal) await this.page.getByRole('switch', { name: 'This is the final' }).click();
    await this.finishWith('Save');
  }

  /** Two taps from the schedule to the scoreboard. */
  async start(number: number, teams: Sides<string>) {
    await (await this.reveal(number)).click();
    await this.button(/^Start/).click();
    return new Scoreboard(this.page, teams);
  }

  async openOptions(number: number) {
    await this.reveal(number);
    await this.button(`Options: Match ${number}`).click();
  }

  /** Leaves the sheet open. `score` is '21-15 18-21 15-9', or a heat's totals: '15-9-4'. */
  async fillResult(number: number, score: string) {
    await this.openOptions(number);
    await this.button(/^(Type in|Change) the result$/).click();
    for (const [index, points] of score.split(/[ -]/).entries()) {
      await this.dialog.getByRole('textbox').nth(index).fill(points);
    }
  }

  async typeResult(number: number, score = '21-15 21-18') {
    await this.fillResult(number, score);
    await this.button('Save').click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  /** Waits for an empty result form, and types `digits` without a tap. */
  async typeDigits(digits: string) {
    const firstBox = this.page.getByRole('textbox', { name: /^Set 1, / }).first();
    await expect(firstBox).toHaveValue('');
    await expect(firstBox).toBeFocused();
    await this.page.keyboard.type(digits);
  }

  /** The team listed first wins each of the last `count` open matches, entered with Save and next. */
  async typeOpenResults(count: number) {
    await this.button(/^Type in the result: /)
      .first()
      .click();
    for (let remaining = count; remaining > 0; remaining--) {
      await this.typeDigits('21152118');
      await this.button(remaining > 1 ? 'Save and next' : 'Save').click();
    }
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  /** From the dashboard, and back to it. */
  async withdraw(team: string) {
    await this.fromMenu('Teams and late entries');
    await this.button(new RegExp(`^\\d+ ${team}$`)).click();
    await this.choose('Withdraw');
    await expect(this.dialog).toContainText(`Withdraw ${team}?`, { ignoreCase: true });
    await this.finishWith('Withdraw');
    await this.button('Back').click();
  }

  /** As ['1 Dunes', '2 Breakers'] */
  async finalRanking() {
    await this.tab('Standings');
    await expect(this.page.getByRole('heading', { name: 'Final ranking' })).toBeVisible();
    const rows = await this.page
      .getByRole('group', { name: /^Place \d+: / })
      .evaluateAll((elements) =>
        elements.map((row) => ({
          top: row.getBoundingClientRect().top,
          label: row.ariaLabel ?? '',
        })),
      );
    return rows
      .sort((a, b) => a.top - b.top)
      .map(({ label }) => label.replace(/^Place (\d+):/, '$1'));
  }
}

/** Signs in on `page`, and opens the account's only tournament. */
export async function openStoredTournament(page: Page, login: string) {
  await signIn(page, login);
  await page.getByRole('tab', { name: 'Tournaments' }).click();
  const organizer = new Organizer(page);
  await organizer.button(/^Harbour Open/).click();
  return organizer;
}

/** Stores the tournament of `driver` with results for its first `resultCount` matches, and opens it. */
export async function openTournament(
  { page, account }: { page: Page; account: SignedIn },
  driver: TournamentDriver,
  resultCount = 0,
) {
  await uploadTournament(account.api, driver, resultCount);
  return openStoredTournament(page, account.login);
}
