import { randomUUID } from 'node:crypto';
import { putRecord } from '@/test/support/uploads';
import { signIn } from './support/account';
import { expect, expectAccessible, test } from './support/test';
import { Organizer, TEAMS } from './support/tournament';

const heading = (page, name) => page.getByRole('heading', { name });

test('a guest is shown what tournaments offer, and asked to sign in', async ({ page }) => {
  for (const path of ['/app/tournaments', '/app/tournament/new']) {
    await page.goto(path);
    await expect(page.getByText('A scorer on every court')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  }
  await expectAccessible(page);
});

test('a schedule across the change to summer time shows the venue’s clock', async ({
  anotherDevice,
  account,
}) => {
  const page = await anotherDevice({ timezoneId: 'America/Los_Angeles' });
  await signIn(page, account.login);
  const organizer = new Organizer(page);
  await organizer.fillDetails({ courts: 1 });
  await organizer.field('First day').fill('2037-03-29');
  await organizer.field('Start time').fill('00:30');
  await organizer.field('Minutes a match').fill('60');
  await organizer.button('Time zone: America/Los Angeles').click();
  await organizer.field('Search').fill('hamburg');
  await page.getByRole('radio', { name: 'Europe/Berlin' }).click();
  await organizer.fillDraw({ format: 'Round-robin', teams: 3 });
  await organizer.generate();

  for (const [index, time] of [/00:30/, /01:30/, /03:30/].entries()) {
    await expect(organizer.fixture(index + 1)).toHaveAccessibleName(time);
  }
  await organizer.fixture(3).click();
  await organizer.button('Another time').click();
  await expect(organizer.field('Day')).toHaveValue('2037-03-29');
  await organizer.field('Time').fill('04:00');
  await organizer.finishWith('Save');
  await organizer.openDashboard();
  await expect(page.getByText('Times are the venue’s: Europe/Berlin.')).toBeVisible();

  const storedTimes = async () =>
    JSON.stringify((await account.api('GET', '/sync/changes?since=0')).body)
      .match(/(?<="time":")[^"]+/g)
      ?.sort();
  await expect
    .poll(storedTimes)
    .toEqual(['2037-03-28T23:30:00.000Z', '2037-03-29T00:30:00.000Z', '2037-03-29T02:00:00.000Z']);
});

test.describe('signed in', () => {
  let organizer: Organizer;

  test.beforeEach(async ({ page, account }) => {
    await signIn(page, account.login);
    organizer = new Organizer(page);
  });

  test('acceptance 7: a round-robin of 6 teams on 2 courts has 15 fixtures, and no team twice in a slot', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 390, height: 2600 });
    await organizer.create({ format: 'Round-robin', teams: 6, courts: 2 });
    await expect(organizer.button(/^Match \d+ /)).toHaveCount(15);

    const [, ...slots] = (await page.getByRole('main').innerText()).split(/^\d\d:\d\d\b/m);
    const teamsBySlot = slots.map((slot) =>
      slot.split('\n').filter((line) => TEAMS.includes(line)),
    );
    expect(teamsBySlot).toHaveLength(8);
    expect(teamsBySlot.flat()).toHaveLength(30);
    for (const teams of teamsBySlot) expect(new Set(teams).size).toBe(teams.length);
  });

  test('acceptance 8: single elimination for 5 teams is a draw of 8 with 3 byes', async ({
    page,
  }) => {
    await organizer.plan({ format: 'Single elimination', teams: 5 });
    await expect(page.getByText('4 matches · 3 byes')).toBeVisible();
    await organizer.tab('Bracket');
    const slots = page.getByRole('main').getByText(new RegExp(`^(Bye|${TEAMS.join('|')})$`));
    await expect(slots.first()).toBeVisible();
    expect((await slots.allInnerTexts()).slice(0, 8).join()).toBe(
      'Dunes,Bye,Sandpipers,Lighthouse,Breakers,Bye,High Tide,Bye',
    );
    await expectAccessible(page);
  });

  test('wrong values and limits are explained, and what was typed stays', async ({ page }) => {
    await organizer.fillDetails({ name: ' ', courts: 65, discipline: 'Indoor' });
    await organizer.button('Continue').click();
    await expect(page.getByRole('alert')).toHaveText(['Fill this in.', 'The highest is 64.']);
    await expect(organizer.field('Courts')).toHaveValue('65');
    await expectAccessible(page);
    await organizer.field('Tournament name').fill('Cup');
    await organizer.field('Courts').fill('4');
    await organizer.button('Continue').click();

    const names = Array.from({ length: 257 }, (_, index) => `Club ${index + 1}`);
    await organizer.field('Team names').fill(names.join('\n'));
    await organizer.button('Continue').click();
    await expect(page.getByRole('alert')).toHaveText('A tournament holds at most 256 teams.');
    await organizer.field('Team names').fill(names.slice(0, 101).join('\n'));
    await organizer.button('Continue').click();
    await expect(organizer.formatCard('Round-robin')).toContainText(
      /5,?050 matches, and the limit is 5,?000/,
    );
    await expect(organizer.formatCard('Modified pools')).toContainText(
      'For beach tournaments only.',
    );
    await organizer.formatCard('Playoffs').click();
    await expectAccessible(page);

    await organizer.button('Back').click();
    await organizer.finishWith('Keep editing');
    await organizer.button('Save').click();
    await organizer.button(/^Cup Draft/).click();
    await expect(page.getByText('Indoor · 101 teams · 4 courts')).toBeVisible();
  });

  test('teams are picked, pasted and seeded', async ({ page, account }) => {
    const updatedAt = new Date().toISOString();
    await putRecord(account.api, 'teams', {
      id: randomUUID(),
      name: 'Old Town',
      code: '',
      colour: '#1F66E0',
      players: [],
      updatedAt,
    });
    await organizer.fillDetails();
    await organizer.tab('Teams');
    await organizer.button('Saved teams').click();
    await page.getByRole('checkbox', { name: 'Old Town' }).click();
    await organizer.finishWith('Done');
    await organizer.field('Team names').fill('1. Dunes\n\n2. old town\n3. Breakers\n4. Seagulls');
    await expect(page.getByText('This name is already in the list.')).toBeVisible();
    await organizer.button('Add 3 teams').click();
    await organizer.button('Move up: Dunes').click();
    await organizer.button('4 Seagulls').click();
    await organizer.field('Seed').fill('1');
    await organizer.finishWith('Done');
    await organizer.button('4 Breakers').click();
    await organizer.finishWith('Remove');
    await expectAccessible(page);

    await organizer.tab('Format');
    await organizer.formatCard('Single elimination').click();
    await organizer.generate();
    await expect(organizer.fixture(1)).toHaveAccessibleName(/Dunes – Old Town ·/);
    await expect(organizer.fixture(2)).toHaveAccessibleName(/Seagulls – Winner of match 1 ·/);
  });

  test('a clash shows as it arises, and a locked schedule still lets a team be replaced', async ({
    page,
  }) => {
    await organizer.plan({ format: 'Single elimination', teams: 4 });
    await organizer.fixture(2).click();
    await organizer.button('Another time').click();
    await organizer.select('Court', 'Court 1');
    await expect(organizer.dialog).toContainText('Match 1 is on this court at the same time.');
    await organizer.finishWith('Save');
    await expect(organizer.button('Clashes · 2')).toBeVisible();
    await expectAccessible(page);
    await organizer.fixture(1).click();
    await organizer.button('Another time').click();
    await organizer.field('Time').fill('08:00');
    await organizer.finishWith('Save');
    await expect(organizer.button(/^Clashes/)).toHaveCount(0);

    await organizer.switch('Lock the schedule').click();
    await expect(organizer.switch('Lock the schedule')).toBeChecked();
    await organizer.fixture(1).click();
    await expect(page.getByText('The schedule is locked.')).toBeVisible();

    await organizer.button('Teams and late entries').click();
    await organizer.button('4 Sandpipers').click();
    await organizer.choose('Replace the team');
    await organizer.field('New team').fill('Latecomers');
    await organizer.choose('Continue');
    await organizer.finishWith('Save');
    await organizer.button('Back').click();
    await expect(organizer.fixture(1)).toHaveAccessibleName(/Dunes – Latecomers ·/);
  });

  test('editing keeps results, and another format asks before it discards them', async ({
    page,
  }) => {
    await organizer.create({ format: 'Single elimination', teams: 4 });
    await organizer.typeResult(1);

    await organizer.fromMenu('Edit tournament');
    await organizer.field('Start time').fill('11:00');
    await organizer.button('Save').click();
    await expect(organizer.dialog).toContainText('2 matches move.');
    await organizer.finishWith('Save');
    await expect(heading(page, '11:00 · Semi-final')).toBeVisible();
    await expect(organizer.fixture(1)).toContainText('21–15, 21–18');

    await organizer.fromMenu('Edit tournament');
    await organizer.tab('Format');
    await organizer.formatCard('Round-robin').click();
    await organizer.button('Save').click();
    await expect(organizer.dialog).toContainText('1 match that has begun would no longer count.');
    await organizer.finishWith('Save');
    await expect(organizer.fixture(1)).toContainText('Start');

    await organizer.fromMenu('Delete tournament');
    await organizer.button('Delete').click();
    await expect(page.getByText('No tournaments yet')).toBeVisible();
  });

  test('a start at 20:30 says how many matches do not fit, and offers remedies', async ({
    page,
  }) => {
    await organizer.fillDetails({ discipline: 'Indoor' });
    await organizer.field('Start time').fill('20:30');
    await organizer.fillDraw({ format: 'Round-robin', teams: 5 });
    await expect(organizer.formatCard('Round-robin')).toHaveAccessibleName(/ 6 do not fit/);

    await organizer.button('Generate schedule').click();
    await expect(organizer.dialog).toContainText('6 matches are left without a time.');
    await organizer.radio(/^Play on until Mon/).click();
    await organizer.finishWith('Generate schedule');
    await expect(page.getByText(/Due to finish: Mon.* 21:45/)).toBeVisible();
  });

  test('a draft that does not fit can be corrected after cancelling', async ({ page }) => {
    await organizer.fillDetails({ discipline: 'Indoor' });
    await organizer.field('Start time').fill('20:30');
    await organizer.fillDraw({ format: 'Round-robin', teams: 5 });
    await organizer.button('Generate schedule').click();
    await organizer.finishWith('Cancel');

    await organizer.tab('Details');
    await organizer.field('Start time').fill('10:00');
    await organizer.tab('Format');
    await organizer.generate();
    await expect(page.getByText(/Due to finish: .*16:15/)).toBeVisible();
  });

  test('a format keeps its options while another card is chosen', async () => {
    await organizer.fillDetails();
    await organizer.fillDraw({ format: 'Playoffs', teams: 8 });
    await organizer.setOption('Teams that advance from each', 3);
    await organizer.switch('Match for third place').click();
    await organizer.formatCard('Swiss').click();
    await organizer.formatCard('Playoffs').click();
    await expect(organizer.switch('Match for third place')).toBeChecked();
    await expect(organizer.formatCard('Playoffs')).toHaveAccessibleName(/ 18 matches /);
  });

  test('the double-elimination card follows the second-final switch', async () => {
    await organizer.fillDetails();
    await organizer.fillDraw({ format: 'Double elimination', teams: 4 });
    const card = organizer.formatCard('Double elimination');
    await expect(card).toContainText('A second final may follow.');
    await organizer.switch('Second final').click();
    await expect(card).toContainText('One match decides the final');
    await expect(card).not.toContainText('A second final may follow.');
  });

  test('court 1 of 3 is removed during play, and its played match keeps it', async () => {
    await organizer.create({ format: 'Single elimination', teams: 4, courts: 3 });
    await organizer.typeResult(1);
    await organizer.fromMenu('Edit tournament');
    await organizer.button('Name or remove').click();
    await organizer.field('Court 2').fill('Centre');
    await organizer.choose('Remove: Court 1');
    await organizer.finishWith('Done');
    await expect(organizer.field('Courts')).toHaveValue('2');

    await organizer.button('Save').click();
    await expect(organizer.dialog).toContainText('1 match moves.');
    await organizer.finishWith('Save');
    await expect(await organizer.reveal(1)).toContainText('Court 1');
    await expect(await organizer.reveal(3)).toContainText('Centre');
  });

  test('retyping the number of courts keeps their names', async () => {
    await organizer.fillDetails();
    await organizer.button('Name or remove').click();
    await organizer.field('Court 2').fill('Centre');
    await organizer.finishWith('Done');
    await organizer.field('Courts').fill('1');
    await organizer.field('Courts').fill('12');
    await organizer.button('Name or remove').click();
    await expect(organizer.field('Court 2')).toHaveValue('Centre');
  });

  test('a season in home halls plays on each home team’s weekday', async ({ page }) => {
    await organizer.fillDetails({ discipline: 'Indoor' });
    await organizer.radio('League season').click();
    await organizer.radio('Home halls').click();
    await organizer.tab('Teams');
    await organizer.field('Team names').fill('Dunes\nBreakers');
    await organizer.button('Add 2 teams').click();
    for (const [team, hall, weekday] of [
      ['1 Dunes', 'North Hall', 'Monday'],
      ['2 Breakers', 'South Hall', 'Thursday'],
    ]) {
      await organizer.button(`${team} No home hall`).click();
      await organizer.choose('Home hall');
      await organizer.field('Name of the hall').fill(hall);
      await organizer.select('Weekday', weekday);
      await organizer.choose('Done');
      await expect(organizer.field('Name of the hall')).toHaveCount(0);
      await organizer.finishWith('Done');
    }
    await organizer.tab('Format');
    await organizer.setOption('Times that teams meet', 2);
    await expect(organizer.formatCard('Round-robin')).toHaveAccessibleName(
      /2 evenings 18 Jun last date/,
    );
    await organizer.generate();
    await organizer.openDashboard();
    await expect(organizer.fixture(1)).toContainText(/(North|South) Hall/);
    await expectAccessible(page);
  });
});
