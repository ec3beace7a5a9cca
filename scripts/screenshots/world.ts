import { randomUUID } from 'node:crypto';
import { formatInTimeZone } from 'date-fns-tz';
import { mergeEvents } from '@/core/log/log';
import { summarize } from '@/core/log/summary';
import { PRESETS } from '@/core/match/presets';
import { passSchema } from '@/core/schemas/pass';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchFormat } from '@/core/schemas/format';
import type { MatchRecord } from '@/core/schemas/match';
import { toEntrant } from '@/core/tournament/entrants';
import { listTeamsToPlay } from '@/core/tournament/view/queries';
import { storageWith } from '@/test/e2e/support/storedMatches';
import { accepted, type Api } from '@/test/support/api';
import { openDevice, realApi } from '@/test/support/device';
import { startHeatOf } from '@/test/support/heats';
import { uploadTournament } from '@/test/support/playedTournament';
import { publish, publishTournament } from '@/test/support/published';
import { EMPTY_RECORD, signAll } from '@/test/support/scoreSheets';
import { signInAt, type SignedIn } from '@/test/support/signIn';
import { Table } from '@/test/support/table';
import { createDraft, organize } from '@/test/support/tournaments';
import { pushEvents, putRecord, uploadMatch } from '@/test/support/uploads';
import { uploadLeague } from './league';
import { begin, DEVICE_ID, endingAt, intoThirdSet, playOn } from './matches';
import type { Names } from './names';
import { uploadTiedGroup } from './tiedGroup';

export const TIME_ZONE = 'Europe/London';

/** The cup's groups are played. Of its semi-finals one is live, and the other can start. */
export const LIVE_MATCH = 13;
/** With these rallies the live match is blue against red. */
const LUCK = 50;
const HOUR_MS = 3_600_000;

const TIMED_SCORE_ONLY: MatchFormat = {
  ...PRESETS.indoorThreeSets,
  scoreOnly: true,
  timeLimit: { scope: 'match', minutes: 60, allowsDraw: true },
};
const TIMED_SHORT_HANDED: MatchFormat = {
  ...PRESETS.fourASide,
  minPlayersOnCourt: 3,
  timeLimit: { scope: 'set', minutes: 5, allowsDraw: false },
};

const upload = async (api: Api, log: MatchLog, fields?: Partial<MatchRecord>, at = Date.now()) =>
  (await uploadMatch(api, endingAt(log, at), fields)).id;

function settingsFor({ tournament, teams, courts }: Names) {
  const start = Date.now() - 7 * HOUR_MS;
  return {
    name: tournament,
    teams: teams.map(toEntrant),
    courts: courts.length,
    timeZone: TIME_ZONE,
    startDate: formatInTimeZone(start, TIME_ZONE, 'yyyy-MM-dd'),
    firstStart: formatInTimeZone(start, TIME_ZONE, 'HH:00'),
    lastStart: formatInTimeZone(+start - 3_600_000, TIME_ZONE, 'HH:00'),
  };
}

async function runCup(api: Api, names: Names) {
  const { teams, referee } = names;
  const desk = organize('playoffs', teams.length, {
    ...settingsFor(names),
    discipline: 'indoor',
    stage: { matchFormat: PRESETS.indoor, matchMinutes: 60 },
    options: { groupCount: 2, advancePerGroup: 2 },
  });
  const { tournament } = desk;
  tournament.courts = names.courts.map((name, index) => ({ ...desk.court(index + 1), name }));
  for (const team of teams) await accepted(putRecord(api, 'teams', team));
  const slug = await publishTournament(api, tournament);

  for (let number = 1; number <= LIVE_MATCH; number++) {
    const fixture = desk.match(number);
    const sides = listTeamsToPlay(fixture).flatMap(({ id }) =>
      teams.filter((team) => team.id === id),
    );
    const begun = begin('indoor', sides, fixture.matchId);
    const isLive = number === LIVE_MATCH;
    const { log } = isLive ? intoThirdSet(begun) : playOn(begun, LUCK + number);
    const fields = { tournamentId: tournament.id, fixtureId: fixture.id, referee };
    await upload(api, log, fields, isLive ? Date.now() : Date.parse(fixture.time ?? '') + HOUR_MS);
    const summary = summarize(log);
    if (summary) desk.summaries.set(fixture.matchId, summary);
  }
  async function issueSecret(target: string | undefined) {
    const pass = await accepted(api('PUT', `/tournaments/${tournament.id}/passes/${target}`));
    return passSchema.parse(pass).secret;
  }
  return {
    id: tournament.id,
    slug,
    live: desk.match(LIVE_MATCH),
    next: desk.match(LIVE_MATCH + 1),
    secret: await issueSecret('1'),
    deskSecret: await issueSecret('desk'),
    teamSecret: await issueSecret(listTeamsToPlay(desk.match(1))[0]?.id),
  };
}

/** Every other state of a match, in an account of their own so that Home stays as it usually is. */
async function refereeMatches(api: Api, { teams }: Names) {
  const names = teams.slice(0, 5).map(({ name }) => name);
  const heat = () => new Table(startHeatOf(names).log, DEVICE_ID).play('AABABAAAB');
  const elsewhere = (table: Table) => new Table(table.log, randomUUID()).play('BB').log;

  const player = teams[0]?.players[0]?.number ?? 0;
  const leaveCourt = {
    type: 'shortHanded',
    team: 'A',
    payload: { kind: 'leave', player },
  } as const;

  const agreed = begin('indoor', teams).play('AAB');
  const disputed = endingAt(mergeEvents(agreed.play('AAA').log, elsewhere(agreed)), Date.now());
  await uploadMatch(api, disputed.slice(0, agreed.log.length));
  await pushEvents(api, disputed);

  return {
    conflict: agreed.matchId,
    elsewhere: await upload(api, elsewhere(begin('indoor', teams))),
    closed: await upload(
      api,
      signAll(playOn(begin('indoorBestOfThree', teams), 7), EMPTY_RECORD).log,
    ),
    interval: await upload(api, begin('indoor', teams).playTo(25, 21).log),
    beach: await upload(api, begin('beach', teams).playTo(20, 15).log),
    snow: await upload(api, begin('snow', teams).winSets('AB').log),
    scoreOnly: await upload(
      api,
      begin(TIMED_SCORE_ONLY, teams).playTo(25, 21).nextSet().playTo(18, 16).log,
    ),
    shortHanded: await upload(
      api,
      begin(TIMED_SHORT_HANDED, teams).playTo(8, 6).press(leaveCourt).log,
    ),
    heat: await upload(api, heat().log),
    endedHeat: await upload(api, heat().press({ type: 'setEnd', payload: { kind: 'time' } }).log),
  };
}

/** What a device holds once it has synced with this account. */
async function storageOf(url: string, session: SignedIn) {
  const device = { api: realApi(url), session, newId: () => DEVICE_ID };
  const { sync, storage, close } = await openDevice(device);
  await sync.syncNow();
  close();
  return Object.fromEntries(storage.values);
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Puts all that the scenes show on this server, and gives its ids and each visitor's storage. */
export async function createWorld(url: string, names: Names) {
  const [organizer, referee, newcomer] = await Promise.all([
    signInAt(url),
    signInAt(url),
    signInAt(url),
  ]);
  const carded = begin('indoor', names.teams.slice(2)).play('AB').card('warning', 'A', 4);
  const { log } = playOn(carded.timeout('B').card('penalty', 'B', 'coach'), 3);
  const friendly = await upload(organizer.api, log, { referee: names.referee });

  const knockout = organize('doubleElim', names.teams.length, settingsFor(names));
  await uploadTournament(referee.api, knockout, Infinity);
  const custom = organize('custom', names.teams.length, settingsFor(names)).tournament;
  await accepted(putRecord(referee.api, 'tournaments', createDraft('swiss', 0)));
  const matches = await refereeMatches(referee.api, names);
  const tiedGroupId = await uploadTiedGroup(referee.api, settingsFor(names));
  const unattachedMatchId = await upload(
    referee.api,
    begin('indoor', names.teams).play('AAB').log,
    { tournamentId: tiedGroupId, fixtureId: randomUUID() },
  );
  const signedIn = await storageOf(url, newcomer);

  return {
    names,
    cup: await runCup(organizer.api, names),
    friendly: { id: friendly, slug: await publish(organizer.api, `/matches/${friendly}`, true) },
    matches,
    scoreOnlySlug: await publish(referee.api, `/matches/${matches.scoreOnly}`),
    heatSlug: await publish(referee.api, `/matches/${matches.heat}`),
    finished: {
      id: knockout.tournament.id,
      slug: await publish(referee.api, `/tournaments/${knockout.tournament.id}`),
    },
    tiedGroupId,
    unattachedMatchId,
    leagueId: await uploadLeague(referee.api, settingsFor(names)),
    custom: { id: custom.id, slug: await publishTournament(referee.api, custom) },
    storage: {
      guest: {},
      newcomer: signedIn,
      formerGuest: { ...(await storageWith([log])), ...signedIn },
      organizer: await storageOf(url, organizer),
      referee: await storageOf(url, referee),
    },
  };
}
