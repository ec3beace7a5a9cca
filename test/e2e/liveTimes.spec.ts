import { publishTournament } from '@/test/support/published';
import { organize } from '@/test/support/tournaments';
import { getStableToday } from './support/clock';
import { expect, test } from './support/test';

const CASES = [
  { reader: 'in the same zone today', timezoneId: 'Europe/Paris', expected: '09:00' },
  { reader: 'in another zone', timezoneId: 'America/New_York', expected: /^09:00 CES?T$/ },
  {
    reader: 'on another day',
    timezoneId: 'Europe/Berlin',
    startDate: '2026-06-06',
    expected: /^Sat,? 6 Jun · 09:00$/,
  },
];

for (const { reader, timezoneId, startDate, expected } of CASES) {
  test(`a match's time is unambiguous for a reader ${reader}`, async ({
    anotherDevice,
    account,
  }) => {
    const { tournament } = organize('roundRobin', 4, {
      startDate: startDate ?? (await getStableToday('Europe/Berlin')),
    });
    const slug = await publishTournament(account.api, tournament);
    const page = await anotherDevice({ timezoneId });
    await Promise.all([page.waitForEvent('websocket'), page.goto(`/t/${slug}`)]);
    const courts = page.getByRole('group', { name: 'On court now' });
    await expect(courts.locator('time').first()).toHaveText(expected);
  });
}
