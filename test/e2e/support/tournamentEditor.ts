import { expect, type Page } from '@playwright/test';

export const TEAMS = [
  'Dunes',
  'Breakers',
  'High Tide',
  'Sandpipers',
  'Lighthouse',
  'Pier Two',
  'Driftwood',
  'Seagulls',
];

/** A Saturday in the future, so that no test depends on the time of day at which it runs. */
export const PLAY_DATE = '2037-06-06';

export interface Plan {
  name?: string;
  discipline?: 'Indoor' | 'Beach' | 'Snow';
  /** Names in seeding order, or how many of TEAMS. */
  teams: string[] | number;
  courts?: number;
  /** The first day, as yyyy-MM-dd. */
  date?: string;
  /** As on its card, such as "Single elimination". */
  format: string;
}

/** The tournament editor, and the controls that every tournament screen has. */
export class TournamentEditor {
  constructor(readonly page: Page) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  /** The topmost sheet or question. */
  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  /** Presses a button of the topmost sheet or question. */
  choose(name: string) {
    return this.dialog.getByRole('button', { name }).click();
  }

  /** The same, for a button that ends every open sheet. */
  async finishWith(name: string) {
    await this.choose(name);
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async select(label: string, option: string) {
    await this.button(new RegExp(`^${label}: `)).click();
    await this.dialog.getByRole('radio', { name: new RegExp(`^${option}`) }).click();
  }

  tab(name: 'Details' | 'Teams' | 'Format' | 'Schedule' | 'Standings' | 'Bracket') {
    return this.page.getByRole('tab', { name }).click();
  }

  radio(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  switch(name: string) {
    return this.page.getByRole('switch', { name });
  }

  /** Chooses `value` among the segments of the option `label`. */
  setOption(label: string, value: number) {
    return this.field(label)
      .getByRole('radio', { name: String(value) })
      .click();
  }

  formatCard(format: string) {
    return this.page.getByRole('radio', { name: new RegExp(`^${format} `) });
  }

  /** From Home or the list of tournaments, signed in, to the editor's first step, filled in. */
  async fillDetails({
    name = 'Harbour Open',
    discipline = 'Beach',
    courts = 2,
    date = PLAY_DATE,
  }: Partial<Plan> = {}) {
    await this.button('New tournament').click();
    await this.field('Tournament name').fill(name);
    await this.page.getByRole('radio', { name: discipline }).click();
    await this.field('Courts').fill(String(courts));
    await this.field('First day').fill(date);
  }

  async fillDraw({ teams, format }: Plan) {
    const names = typeof teams === 'number' ? TEAMS.slice(0, teams) : teams;
    await this.button('Continue').click();
    await this.field('Team names').fill(names.join('\n'));
    await this.button('Continue').click();
    await this.formatCard(format).click();
  }

  /** On the details step. `preset` is the name of a ranking rule, such as "League". */
  async setRankingRule(preset: string) {
    await this.select('Order of the standings', preset);
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async generate() {
    await this.button('Generate schedule').click();
    await expect(this.page).toHaveURL(/\/preview$/);
  }

  /** Ends on the schedule preview. */
  async plan(plan: Plan) {
    await this.fillDetails(plan);
    await this.fillDraw(plan);
    await this.generate();
  }
}
