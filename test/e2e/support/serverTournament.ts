import { changesSchema } from '@/core/schemas/sync';
import { listTeams } from '@/core/tournament/record';
import { listTeamsToPlay } from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import { accepted, type Api } from '@/test/support/api';
import { uploadTypedResult } from '@/test/support/playedTournament';
import { parseSets, TournamentDriver } from '@/test/support/tournaments';
import { expect } from './test';

const downloadChanges = async (api: Api) =>
  changesSchema.parse(await accepted(api('GET', '/sync/changes?since=0')));

/** The account's only tournament with its results, once the server's copy satisfies `isSynced`. */
export async function downloadTournament(
  api: Api,
  isSynced: (driver: TournamentDriver) => boolean = ({ tournament }) => tournament.isDrawn,
) {
  let driver: TournamentDriver;
  await expect(async () => {
    const { tournaments, matches } = await downloadChanges(api);
    driver = new TournamentDriver(tournaments[0].record);
    for (const { record, summary } of matches) driver.summaries.set(record.id, summary);
    expect(isSynced(driver)).toBe(true);
  }).toPass({ timeout: 20_000 });
  return driver;
}

/** In each of `fixtures`, the better seed wins by `score`, such as '21-15 21-18'. */
export async function uploadWinsBySeed(
  api: Api,
  driver: TournamentDriver,
  fixtures: FixtureView[],
  score: string,
) {
  const seededIds = listTeams(driver.tournament).map(({ id }) => id);
  for (const fixture of fixtures) {
    const [firstSeed, secondSeed] = listTeamsToPlay(fixture).map(({ id }) => seededIds.indexOf(id));
    const sets = parseSets(score).map(([won, lost]) =>
      firstSeed < secondSeed ? { A: won, B: lost } : { A: lost, B: won },
    );
    await uploadTypedResult(api, driver, fixture, sets);
  }
}
