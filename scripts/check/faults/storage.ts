import assert from 'node:assert/strict';
import { done, newTeam, openDevice, pressesOf, realApi } from '@/test/support/device';
import type { SignedIn } from '@/test/support/signIn';
import { start } from '@/test/support/table';
import {
  boardOf,
  handOver,
  openPhone,
  readStorage,
  storedIn,
  tapPoint,
  waitForScore,
} from './phone';
import { eventually, type Checks, type Rig } from './rig';
import { assertOnDevice, assertOnServer, assertSame, matchIdIn } from './views';

/** Takes up the browser's real quota, to the last character. */
const FILL_UP = `for (let size = 2 ** 23; size >= 1; size /= 2) {
  try {
    localStorage.ballast = (localStorage.ballast ?? '') + 'x'.repeat(size);
  } catch {}
}`;

const RECORDS = ['team', 'liveEntry', 'finishedEntry', 'finishedLog', 'settings'] as const;

/** A phone's storage with a team, a finished match, and a match in play that is on screen. */
async function stock({ server }: Rig, session?: SignedIn) {
  const device = await openDevice({ api: realApi(server.url), session });
  const team = newTeam();
  await done(device.teams.save(team));
  const finishedId = await done(
    device.matches.start({}, pressesOf(start('beach').winSets('AA').log)),
  );
  const liveId = await device.startMatch();
  await device.sync.syncNow();
  device.setOnline(false);
  await device.play(liveId, 'AAB');
  return {
    team: device.team(team.id) ?? team,
    finished: await device.log(finishedId),
    live: await device.log(liveId),
    stored: { ...(await handOver(device, liveId)), settings: '{"state":{"theme":"dark"}}' },
    keyEnds: {
      team: `team/${team.id}`,
      liveEntry: `match/${liveId}`,
      finishedEntry: `match/${finishedId}`,
      finishedLog: `log/${finishedId}`,
      settings: 'settings',
    },
  };
}

async function launchFull(rig: Rig, session?: SignedIn) {
  const { stored, live, finished } = await stock(rig, session);
  const page = await openPhone(rig, stored);
  await page.evaluate(FILL_UP);
  await page.goto('/app/');
  await waitForScore(page, live);
  return { page, live, finished };
}

async function refuseWhenFull(rig: Rig) {
  const { page, live, finished } = await launchFull(rig);
  await boardOf(page, live).half('A').click();
  await page.getByRole('alert').getByText('could not be saved').waitFor();
  await waitForScore(page, live);
  await page.evaluate('delete localStorage.ballast');
  const log = await tapPoint(page, live);
  await page.reload();
  await waitForScore(page, log);
  await assertOnDevice('the phone', await readStorage(await storedIn(page)), finished);
}

async function makeRoomWhenFull(rig: Rig) {
  const session = await rig.server.signIn();
  const { page, live, finished } = await launchFull(rig, session);
  const log = await tapPoint(page, live);
  for (const each of [log, finished]) await eventually(() => assertOnServer(session.api, each));
}

async function damage(rig: Rig, record: (typeof RECORDS)[number], session?: SignedIn) {
  const { stored, keyEnds, team, live, finished } = await stock(rig, session);
  const [key, text] =
    Object.entries(stored).find(([each]) => each.endsWith(keyEnds[record])) ??
    assert.fail(`No key ends in ${keyEnds[record]}`);
  const torn = text.slice(0, 1 + rig.below(text.length - 1));
  const page = await openPhone(rig, { ...stored, [key]: torn });

  await page.goto('/app/');
  const log = await tapPoint(page, live);
  await page.goto(`/app/match/${matchIdIn(finished)}/result`);
  await page.getByRole('heading').first().waitFor();

  // An account gets the damaged record back from the server. A guest loses that one and no other.
  await eventually(async () => {
    const now = await storedIn(page);
    const device = await readStorage(now);
    await assertOnDevice('the phone', device, log);
    if (session || record !== 'finishedLog') await assertOnDevice('the phone', device, finished);
    if (session || record !== 'team') assertSame('The team', [device.team(team.id)], [team]);
    if (session) await assertOnServer(session.api, log);
    assert.ok(Object.values(now).includes(torn), `The damaged ${record} was overwritten`);
  });
  await page.close();
}

async function damageEach(rig: Rig, signIn?: () => Promise<SignedIn>) {
  const first = rig.below(RECORDS.length);
  for (const record of rig.short ? RECORDS.slice(first, first + 1) : RECORDS) {
    await damage(rig, record, await signIn?.());
  }
}

export const STORAGE_CHECKS: Checks = {
  "storage full: a guest's point is refused, and counts once there is room": refuseWhenFull,
  'storage full: an account makes room from what the server holds': makeRoomWhenFull,
  "a guest's stored record damaged": (rig) => damageEach(rig),
  "an account's stored record damaged": (rig) => damageEach(rig, () => rig.server.signIn()),
};
