import { listTeamsToPlay } from '@/core/tournament/view/queries';
import type { Api } from '@/test/support/api';
import { uploadTournament, uploadTypedResult } from '@/test/support/playedTournament';
import { organize, type DraftSettings } from '@/test/support/tournaments';

const TEAM_COUNT = 6;

/** Uploads two groups of three. In the first each team has beaten the next, and the second is unplayed. */
export async function uploadTiedGroup(api: Api, settings: DraftSettings) {
  const driver = organize('playoffs', TEAM_COUNT, {
    ...settings,
    teams: settings.teams?.slice(0, TEAM_COUNT),
    options: { groupCount: 2, advancePerGroup: 2 },
  });
  await uploadTournament(api, driver);
  const teamIds = driver.view.tables[0]?.lines.map(({ team }) => team.id) ?? [];
  for (const fixture of driver.view.fixtures) {
    const [indexA = -1, indexB] = listTeamsToPlay(fixture).map(({ id }) => teamIds.indexOf(id));
    if (indexA < 0) continue;
    const set = (indexA + 1) % teamIds.length === indexB ? { A: 21, B: 19 } : { A: 19, B: 21 };
    await uploadTypedResult(api, driver, fixture, [set, set]);
  }
  return driver.tournament.id;
}
