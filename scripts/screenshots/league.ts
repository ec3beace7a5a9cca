import { addDaysToDate, getDayInZone, getWeekday } from '@/core/tournament/clock';
import type { Api } from '@/test/support/api';
import { uploadTournament } from '@/test/support/playedTournament';
import { createDraft, TournamentDriver, type DraftSettings } from '@/test/support/tournaments';

const TEAM_COUNT = 4;

/** Uploads a weekly season with duty, in which one result is overdue and one match is postponed. */
export async function uploadLeague(api: Api, { name, teams, timeZone }: DraftSettings) {
  const firstDate = addDaysToDate(getDayInZone(new Date().toISOString(), timeZone), -16);
  const draft = createDraft('roundRobin', TEAM_COUNT, {
    name,
    teams: teams?.slice(0, TEAM_COUNT),
    timeZone,
    courts: 1,
    options: { legs: 2 },
    planning: { hasDuty: true },
  });
  const season = {
    firstDate,
    lastDate: addDaysToDate(firstDate, 56),
    weekdays: [getWeekday(firstDate)],
    skippedDates: [],
    firstStart: '19:00',
    lastStart: '20:00',
    usesHomeHalls: false,
  };
  const driver = new TournamentDriver(draft)
    .setClock('08:00', firstDate)
    .edit({ type: 'setSeason', season }, { type: 'generateSchedule' });
  driver.edit({ type: 'rescheduleFixture', fixtureId: driver.match(8).id, slot: null });
  await uploadTournament(api, driver, 5);
  return driver.tournament.id;
}
